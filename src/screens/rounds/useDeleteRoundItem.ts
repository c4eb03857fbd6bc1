import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import {
  useDialogs,
  type MenuItem,
} from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { deleteRound } from '../../data/rounds/roundActions';
import { useAppNavigation } from '../../navigation/hooks';

/** The menu item that deletes `round` after a confirmation and leaves its screen. */
export function useDeleteRoundItem(round: Round): MenuItem {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { requestConfirmation } = useDialogs();
  const navigation = useAppNavigation();

  return {
    label: t('rounds.delete.action'),
    icon: Trash,
    isDestructive: true,
    async onPress() {
      // `round` can be a render behind the saved arrows.
      const savedRound = await store.records.getRecord('round', round.id);
      if (!savedRound) return;
      const isConfirmed = await requestConfirmation({
        title: t('rounds.delete.title'),
        message: t('rounds.delete.message', { count: savedRound.arrowCount }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteRound(store, savedRound);
      navigation.goBack();
    },
  };
}
