import { pick } from 'es-toolkit';
import type { z } from 'zod';
import {
  bowSetupFieldsSchema,
  GARAGE_SETTINGS_ID,
  type BowSetup,
} from '../../../core/protocol/entities/garage';
import type { LocalStore } from '../store/localStore';

/** The fields that the archer edits, and that a duplicate copies. */
export const setupValuesSchema = bowSetupFieldsSchema.omit({ createdAt: true });

export type SetupValues = z.infer<typeof setupValuesSchema>;

export function getSetupValues(setup: BowSetup): SetupValues {
  return pick(setup, setupValuesSchema.keyof().options);
}

/** A `setupId` of null leaves the account without a default. */
export async function setDefaultSetup(
  store: LocalStore,
  setupId: string | null,
): Promise<void> {
  await store.createRecord(
    'garageSettings',
    { defaultSetupId: setupId },
    GARAGE_SETTINGS_ID,
  );
}

/** Returns the id of the new setup. The first setup becomes the default. */
export async function createSetup(
  store: LocalStore,
  values: SetupValues,
  now: Date,
): Promise<string> {
  const isFirst = (await store.records.listRecords('bowSetup')).length === 0;
  const setupId = await store.createRecord('bowSetup', {
    ...values,
    createdAt: now.toISOString(),
  });
  if (isFirst) await setDefaultSetup(store, setupId);
  return setupId;
}
