import type { Queryable } from '../db/database';
import { bowSetups } from '../db/schema/garage';
import { isLiveRecordOf } from '../sync/liveRecords';

/** A CSV refers to a setup by its name. */
export function selectSetupNames(database: Queryable, accountId: string) {
  return database
    .select({ id: bowSetups.id, name: bowSetups.name })
    .from(bowSetups)
    .where(isLiveRecordOf(bowSetups, accountId));
}
