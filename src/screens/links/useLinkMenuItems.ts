import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import {
  blockPeerEndpoint,
  listLinksEndpoint,
  listRevokedLinksEndpoint,
  revokeLinkEndpoint,
  unblockPeerEndpoint,
  type RevokedLink,
} from '../../../core/protocol/links';
import {
  useDialogs,
  type MenuItem,
} from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { useRefreshEndpoints } from '../../data/useRefreshEndpoints';
import { useAppNavigation } from '../../navigation/hooks';

export function useLinkMenuItems({
  id: linkId,
  peer: { name },
  peerRole,
}: Omit<RevokedLink, 'isBlocked'>) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();
  const refreshEndpoints = useRefreshEndpoints();
  const params = { linkId };
  const refreshLinks = () =>
    refreshEndpoints(listLinksEndpoint, listRevokedLinksEndpoint);

  function createConfirmedItem(
    textKey: 'links.block' | `links.remove.${typeof peerRole}`,
    icon: MenuItem['icon'],
    sendRequest: () => Promise<unknown>,
  ): MenuItem {
    const label = t(`${textKey}.label`);
    return {
      label,
      icon,
      isDestructive: true,
      async onPress() {
        const isConfirmed = await requestConfirmation({
          title: t(`${textKey}.title`, { name }),
          message: t(`${textKey}.message`),
          confirmLabel: label,
          isDestructive: true,
        });
        if (isConfirmed) await sendRequest().then(refreshLinks);
      },
    };
  }

  return {
    remove: createConfirmedItem(`links.remove.${peerRole}`, Unlink, () =>
      api.callEndpoint(revokeLinkEndpoint, { params }),
    ),
    block: createConfirmedItem('links.block', Ban, () =>
      api.callEndpoint(blockPeerEndpoint, { params, body: {} }),
    ),
    unblock: {
      label: t('links.revoked.unblock'),
      icon: Undo2,
      onPress: () =>
        api.callEndpoint(unblockPeerEndpoint, { params }).then(refreshLinks),
    },
    report: {
      label: t('links.report.label'),
      icon: Flag,
      onPress: () => navigation.navigate('ReportPeer', { linkId, name }),
    },
  } satisfies Record<string, MenuItem>;
}
