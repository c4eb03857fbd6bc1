import { useTranslation } from 'react-i18next';
import type { ClientFieldsOf } from '../../../core/protocol/entities/registry';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount } from '../../data/contexts';

/** Returns a function that saves unscored arrows and offers to undo it. */
export function useLogArrows() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useToast();

  return async (fields: ClientFieldsOf<'arrowLog'>) => {
    const id = await store.createRecord('arrowLog', fields);
    showToast({
      message: t('dashboard.volume.logged', { count: fields.arrowCount }),
      action: {
        label: t('common.undo'),
        onPress: () => store.deleteRecord('arrowLog', { id, version: 0 }),
      },
    });
  };
}
