import type { BowSetup } from '../../../../core/protocol/entities/garage';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useAccount } from '../../../data/contexts';
import {
  createSetup,
  setupValuesSchema,
} from '../../../data/garage/setupActions';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';
import { useSetupValues } from '../useSetupDraft';

/** Creates a setup if `setup` is null, also when another phone deleted it during the edit. */
export function useSetupForm(setup: BowSetup | null) {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();

  const form = useForm({
    schema: setupValuesSchema,
    initialValues: useSetupValues(setup),
    async onSubmit(values, changedFields) {
      if (setup) await store.updateRecord('bowSetup', setup, changedFields);
      else await createSetup(store, values, clock.getNow());
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  // The form is longer than the screen, so a field's own error may be out of view.
  const invalidNames = setupValuesSchema
    .keyof()
    .options.filter(name => form.bindField(name).error);
  return { ...form, invalidNames };
}
