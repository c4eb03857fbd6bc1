import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Link } from '../../../core/protocol/links';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useLinksQuery } from '../../data/links/linkQueries';
import { useRouteParams } from '../../navigation/hooks';
import { EnterCodeButton } from '../links/EnterCodeButton';
import { PeerPicker } from '../links/PeerPicker';
import { useShareForm } from './useShareForm';

export function ShareAttachmentScreen() {
  const { t } = useTranslation();
  const { peerRole } = useRouteParams<'ShareAttachment'>();
  const query = useLinksQuery(peerRole);

  if (query.data?.length) return <ShareForm links={query.data} />;
  return (
    <Screen title={t(`chat.share.${peerRole}.title`)}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={Users}
            title={t(`chat.share.${peerRole}.emptyTitle`)}
            message={t(`chat.share.${peerRole}.emptyMessage`)}
          >
            <EnterCodeButton />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}

function ShareForm({ links }: { links: Link[] }) {
  const { t } = useTranslation();
  const { attachment, peerRole } = useRouteParams<'ShareAttachment'>();
  const { form, recipientCount: count } = useShareForm(attachment, links);

  return (
    <Screen
      title={t(`chat.share.${peerRole}.title`)}
      layout="fixed"
      footer={
        <Button
          label={t('chat.share.submit', { count })}
          isDisabled={count === 0}
          onPress={form.submitForm}
        />
      }
    >
      <PeerPicker
        {...form.bindField('linkIds')}
        links={links}
        title={t('chat.share.recipients')}
      >
        {peerRole === 'friend' && (
          <Notice
            tone="info"
            message={t(`chat.share.friendHints.${attachment.type}`)}
          />
        )}
        <TextField
          {...form.bindField('body')}
          label={t('chat.share.message')}
        />
      </PeerPicker>
    </Screen>
  );
}
