import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/DialogProvider';

/** Returns a function that calls `deleteSubject` once the archer has confirmed. */
export function useConfirmedDelete(
  area: 'journal' | 'journalDraft' | 'routines' | 'chat',
) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  return async (deleteSubject: () => Promise<unknown>) => {
    const isConfirmed = await requestConfirmation({
      title: t(`mental.${area}.deleteTitle`),
      message: t('mental.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSubject();
  };
}
