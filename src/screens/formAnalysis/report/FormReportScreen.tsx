import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../data/contexts';
import { useFormSessionQuery } from '../../../data/formAnalysis/sessionQueries';
import {
  useLocalUploads,
  type DisplayedSession,
} from '../../../data/formAnalysis/useLocalUploads';
import { useRouteParams } from '../../../navigation/hooks';
import { SendButton } from '../../chat/SendButton';
import { ArcherLabel } from '../../links/ArcherLabel';
import { SessionContent } from './SessionContent';
import { StatusActions } from './StatusActions';
import { useOwnerActions } from './useOwnerActions';

/** Another archer's session is read-only. */
export function FormReportScreen() {
  const { t } = useTranslation();
  const { accountId } = useAccount();
  const { sessionId } = useRouteParams<'FormReport'>();
  const { sessions: uploads, cancelledIds } = useLocalUploads();
  const upload = uploads.find(({ id }) => id === sessionId);
  const query = useFormSessionQuery(sessionId, {
    isEnabled: !upload && !cancelledIds.includes(sessionId),
  });
  const session = upload ?? (query.error ? undefined : query.data);

  if (session?.ownerId === accountId) return <OwnSession session={session} />;
  return (
    <Screen title={t('formAnalysis.report.title')}>
      <QueryContent query={query}>
        {data => (
          <>
            <ArcherLabel archerId={data.ownerId} />
            <SessionContent session={data} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function OwnSession({ session }: { session: DisplayedSession }) {
  const { t } = useTranslation();
  const actions = useOwnerActions(session);
  const hasReport = session.summary !== null;

  return (
    <Screen
      title={t('formAnalysis.report.title')}
      headerActions={
        <>
          {hasReport && (
            <IconButton
              icon={Share}
              label={t('formAnalysis.report.share')}
              onPress={actions.shareReplay}
            />
          )}
          <IconButton
            icon={Trash}
            label={t('formAnalysis.report.delete')}
            onPress={actions.deleteClip}
          />
        </>
      }
      footer={
        hasReport ? (
          <SendButton attachment={{ type: 'formReport', id: session.id }} />
        ) : (
          <StatusActions
            session={session}
            onRetry={actions.retrySession}
            onFilmAgain={actions.openCapture}
          />
        )
      }
    >
      <SessionContent session={session} onMoveRelease={actions.moveRelease} />
    </Screen>
  );
}
