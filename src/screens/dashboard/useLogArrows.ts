import { useTranslation } from 'react-i18next';
import type { ClientFieldsOf } from '../../../core/protocol/entities/registry';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';

/** Returns a function that saves unscored arrows, calls `onSaved`, and offers to undo the save. */
export function useLogArrows(onSaved?: () => void) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useToast();

  return async (fields: ClientFieldsOf<'arrowLog'>) => {
    const id = await store.createRecord('arrowLog', fields);
    onSaved?.();
    showToast({
      message: t('dashboard.volume.logged', { count: fields.arrowCount }),
      action: {
        label: t('common.undo'),
        onPress: () => store.deleteRecord('arrowLog', { id, version: 0 }),
      },
    });
  };
}
