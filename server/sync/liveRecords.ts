import { sql, type SQL } from 'drizzle-orm';
import type { SyncedTable } from './entityStorage';

/** Matches the rows of `table` that belong to `accountId` and are not tombstones. */
export function isLiveRecordOf(table: SyncedTable, accountId: string): SQL {
  return sql`(${table.ownerId} = ${accountId} and not ${table.isDeleted})`;
}
