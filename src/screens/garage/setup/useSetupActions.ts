import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import { nameSchema } from '../../../../core/protocol/entities/profile';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import {
  createSetup,
  getSetupValues,
  setDefaultSetup,
} from '../../../data/garage/setupActions';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';

export function useSetupActions(setup: BowSetup) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { clock } = usePlatform();
  const { showMenu, requestConfirmation } = useDialogs();
  const showToast = useToast();
  const navigation = useAppNavigation();

  async function duplicateSetup() {
    // A name at the length limit has no room for the suffix.
    const { data: name = setup.name } = nameSchema.safeParse(
      t('garage.setup.copyName', { name: setup.name }),
    );
    const setupId = await createSetup(
      store,
      { ...getSetupValues(setup), name },
      clock.getNow(),
    );
    navigation.replace('Setup', { setupId });
    showToast({ message: t('garage.setup.duplicated') });
  }

  async function deleteSetup() {
    const isConfirmed = await requestConfirmation({
      title: t('garage.setup.delete.title'),
      message: t('garage.setup.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.deleteRecord('bowSetup', setup);
    navigation.goBack();
  }

  return {
    editSetup: () => navigation.navigate('SetupForm', { setupId: setup.id }),
    setIsDefault: (isDefault: boolean) =>
      setDefaultSetup(store, isDefault ? setup.id : null),
    openMenu: () =>
      showMenu(setup.name, [
        {
          label: t('garage.setup.duplicate'),
          icon: Copy,
          onPress: duplicateSetup,
        },
        {
          label: t('garage.setup.delete.action'),
          icon: Trash,
          isDestructive: true,
          onPress: deleteSetup,
        },
      ]),
  };
}
