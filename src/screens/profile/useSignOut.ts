import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount, useDevice } from '../../data/contexts';

/** Returns a function that signs out after a confirmation that reports pending mutations. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { authSession } = useDevice();
  const { store } = useAccount();
  const { requestConfirmation } = useDialogs();

  return async () => {
    const isSynced = store.state.getState().pendingCount === 0;
    const isConfirmed = await requestConfirmation({
      title: t('profile.signOut.title'),
      message: t(
        isSynced
          ? 'profile.signOut.message'
          : 'profile.signOut.unsyncedMessage',
      ),
      confirmLabel: t('profile.signOut.action'),
    });
    if (isConfirmed) await authSession.signOut();
  };
}
