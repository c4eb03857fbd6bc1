import { pick } from 'es-toolkit';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useAccount, useProfile } from '../../data/contexts';
import { useAppNavigation } from '../../navigation/hooks';
import { archerSchema, type ArcherValues } from './ArcherFields';

export function useEditProfile() {
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const initialValues: ArcherValues = pick(
    profile,
    archerSchema.keyof().options,
  );
  const form = useForm({
    schema: archerSchema,
    initialValues,
    async onSubmit(_archer, changedFields) {
      await store.updateRecord('profile', profile, changedFields);
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  return form;
}
