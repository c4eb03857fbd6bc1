import { randomUUID } from 'node:crypto';
import {
  BLANK_SETUP_FIELDS,
  GARAGE_SETTINGS_ID,
} from '../../core/protocol/entities/garage';
import { convertToMetres, getDisplayUnit } from '../../core/units';
import type { BaseDependencies } from '../../server/dependencies';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import type { DemoArcher } from './demoArchers';
import { DEMO_SETUPS } from './demoSetups';

/** Returns the id of the setup that the archer's rounds were shot with. */
export async function seedGarage(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { profile: { bowType, units } }: DemoArcher,
): Promise<string> {
  const setupId = randomUUID();
  const { fields, marks } = DEMO_SETUPS[bowType];
  const createdAt = getNow().toISOString();
  const distanceUnit = getDisplayUnit('m', units);

  await writeRecords(database, accountId, async writer => {
    await upsertRecord(writer, 'bowSetup', setupId, {
      ...BLANK_SETUP_FIELDS,
      ...fields,
      name: 'Target bow',
      bowType,
      createdAt,
    });
    await upsertRecord(writer, 'garageSettings', GARAGE_SETTINGS_ID, {
      defaultSetupId: setupId,
    });
    for (const [distance, mark] of Object.entries(marks)) {
      await upsertRecord(writer, 'sightMark', randomUUID(), {
        setupId,
        distanceM: convertToMetres(Number(distance), distanceUnit),
        distanceUnit,
        mark,
        createdAt,
      });
    }
  });
  return setupId;
}
