import { useTranslation } from 'react-i18next';
import { getArcherRoundEndpoint } from '../../../core/protocol/archers';
import { QueryContent } from '../../components/QueryContent';
import { RoundCompletionLabel } from '../../components/RoundCompletionLabel';
import { RoundReport } from '../../components/scorecard/RoundReport';
import { Screen } from '../../components/Screen';
import { useApiQuery } from '../../data/useApiQuery';
import { formatRoundTitle } from '../../format/rounds';
import { useRouteParams } from '../../navigation/hooks';
import { ArcherLabel } from './ArcherLabel';

/** A student's round or a shared one, read-only. */
export function ArcherRoundScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'ArcherRound'>();
  const query = useApiQuery(getArcherRoundEndpoint, { params });

  return (
    <Screen
      title={
        query.data
          ? formatRoundTitle(query.data.round)
          : t('chat.attachments.round')
      }
      layout="fixed"
    >
      <QueryContent query={query}>
        {({ round, ends }) => (
          <RoundReport round={round} ends={ends}>
            <ArcherLabel archerId={params.archerId} />
            <RoundCompletionLabel round={round} />
          </RoundReport>
        )}
      </QueryContent>
    </Screen>
  );
}
