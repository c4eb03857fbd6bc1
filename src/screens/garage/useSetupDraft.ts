import { isEqual, omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BLANK_SETUP_FIELDS,
  type BowSetup,
} from '../../../core/protocol/entities/garage';
import type { FieldBinding } from '../../components/form/useForm';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../data/contexts';
import {
  getSetupValues,
  setupValuesSchema,
  type SetupValues,
} from '../../data/garage/setupActions';

/** The values of `setup`, or blank values with the profile's bow type. */
export function useSetupValues(setup: BowSetup | null): SetupValues {
  const { bowType } = useProfile();
  return setup
    ? getSetupValues(setup)
    : { ...BLANK_SETUP_FIELDS, name: '', bowType };
}

/** A calculator's inputs: the values of `setup` under edits that are stored only on request. */
export function useSetupDraft(setup: BowSetup | null) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useToast();
  const storedValues = useSetupValues(setup);
  const [editsBySetupId, setEditsBySetupId] = useState<
    Record<string, Partial<SetupValues>>
  >({});
  const setupId = setup?.id ?? '';
  const edits = editsBySetupId[setupId] ?? {};
  const values = { ...storedValues, ...edits };

  function bindField<Name extends keyof SetupValues>(
    name: Name,
  ): FieldBinding<SetupValues[Name]> {
    return {
      value: values[name],
      onChange: value =>
        setEditsBySetupId(current => ({
          ...current,
          [setupId]: { ...current[setupId], [name]: value },
        })),
    };
  }

  async function saveEdits() {
    if (!setup) return;
    await store.updateRecord('bowSetup', setup, edits);
    // Retained edits would mask, and at the next save revert, changes from another phone.
    setEditsBySetupId(current => omit(current, [setupId]));
    showToast({ message: t('garage.selector.saved', { name: setup.name }) });
  }

  const canSave =
    setup !== null &&
    !isEqual(values, storedValues) &&
    setupValuesSchema.safeParse(values).success;
  return { values, bindField, canSave, saveEdits };
}

export type SetupDraft = ReturnType<typeof useSetupDraft>;
