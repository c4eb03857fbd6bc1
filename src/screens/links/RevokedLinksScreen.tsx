import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  listRevokedLinksEndpoint,
  type RevokedLink,
} from '../../../core/protocol/links';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useApiQuery } from '../../data/useApiQuery';
import { joinParts } from '../../format/text';
import { PeerRow } from './PeerRow';
import { useLinkMenuItems } from './useLinkMenuItems';

export function RevokedLinksScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('links.revoked.title')} layout="fixed">
      <QueryContent query={useApiQuery(listRevokedLinksEndpoint, {})}>
        {({ links }) => (
          <List
            data={links}
            renderItem={({ item }) => <RevokedLinkRow link={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={ShieldCheck}
                title={t('links.revoked.emptyTitle')}
                message={t('links.revoked.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function RevokedLinkRow({ link }: { link: RevokedLink }) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { report, block, unblock } = useLinkMenuItems(link);
  const { peer, peerRole, isBlocked } = link;
  return (
    <PeerRow
      name={peer.name}
      subtitle={joinParts(
        t(`links.roles.${peerRole}`),
        t(isBlocked ? 'links.revoked.blocked' : 'links.revoked.removed'),
      )}
      onPress={() => showMenu(peer.name, [report, isBlocked ? unblock : block])}
    />
  );
}
