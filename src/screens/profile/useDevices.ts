import { useTranslation } from 'react-i18next';
import {
  listSessionsEndpoint,
  revokeSessionEndpoint,
  type DeviceSession,
} from '../../../core/protocol/account';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { useApiQuery } from '../../data/useApiQuery';
import { useSignOut } from './useSignOut';

export function useDevices() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { requestConfirmation } = useDialogs();
  const confirmOwnSignOut = useSignOut();
  const query = useApiQuery(listSessionsEndpoint, {});

  const getDeviceName = (session: DeviceSession) =>
    session.deviceName || t('profile.devices.unnamed');

  async function confirmSignOut(session: DeviceSession) {
    if (session.isCurrent) return confirmOwnSignOut();
    const isConfirmed = await requestConfirmation({
      title: t('profile.devices.signOutTitle', {
        name: getDeviceName(session),
      }),
      message: t('profile.devices.signOutMessage'),
      confirmLabel: t('profile.signOut.action'),
    });
    if (!isConfirmed) return;
    await api
      .callEndpoint(revokeSessionEndpoint, { params: { id: session.id } })
      .finally(query.refetch);
  }

  return { query, getDeviceName, confirmSignOut };
}
