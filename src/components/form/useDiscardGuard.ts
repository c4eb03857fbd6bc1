import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../overlays/DialogProvider';

/** Requests confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
