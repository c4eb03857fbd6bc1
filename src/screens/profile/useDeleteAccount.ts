import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount, useDevice } from '../../data/contexts';

/** Returns a function that deletes the account after a last confirmation. */
export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const { authSession } = useDevice();
  const { accountId } = useAccount();
  const { requestConfirmation } = useDialogs();

  return async () => {
    const { email } = authSession.getCredentials(accountId);
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage', { email }),
      confirmLabel: t('profile.deletion.confirm'),
      cancelLabel: t('profile.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await authSession.deleteAccount(accountId);
  };
}
