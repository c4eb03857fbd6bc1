import type { Queryable } from '../db/database';
import { bowSetups } from '../db/schema/garage';
import { isLiveRecordOf } from '../sync/liveRecords';

export function listSetups(database: Queryable, accountId: string) {
  const { id, name, bowType } = bowSetups;
  return database
    .select({ id, name, bowType })
    .from(bowSetups)
    .where(isLiveRecordOf(bowSetups, accountId));
}

/** A CSV refers to a setup by its name, in any letter case. */
export async function createSetupFinder(
  database: Queryable,
  accountId: string,
) {
  const setups = await listSetups(database, accountId);
  const setupsByName = new Map(
    setups.map(setup => [setup.name.toLowerCase(), setup]),
  );
  return (name = '') => setupsByName.get(name.toLowerCase());
}
