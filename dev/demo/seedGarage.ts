import { randomUUID } from 'node:crypto';
import type { BaseDependencies } from '../../server/dependencies';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import type { DemoArcher } from './demoArchers';

/** Returns the id of the setup that the archer's rounds were shot with. */
export async function seedGarage(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { profile: { bowType } }: DemoArcher,
): Promise<string> {
  const setupId = randomUUID();
  const fields = {
    name: 'Target bow',
    bowType,
    createdAt: getNow().toISOString(),
  };
  await writeRecords(database, accountId, writer =>
    upsertRecord(writer, 'bowSetup', setupId, fields),
  );
  return setupId;
}
