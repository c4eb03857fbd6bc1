import { eq, sql } from 'drizzle-orm';
import { ENTITY_NAMES } from '../../core/protocol/entities/registry';
import { ServiceError } from '../../core/protocol/errors';
import { getOnlyRow, type Queryable } from '../db/database';
import { memoizeQuery } from '../db/memoizeQuery';
import { accounts } from '../db/schema/accounts';
import { getEntityStorage } from './entities';

export interface Cursor {
  epoch: string;
  version: number;
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}:${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = /^([\da-f-]{36}):(\d{1,15})$/.exec(text) ?? [];
  if (!epoch) throw new ServiceError('invalid_request', 'cursor is malformed');
  return { epoch, version: Number(version) };
}

const getCursorQuery = memoizeQuery(database =>
  database
    .select({ epoch: accounts.syncEpoch, version: accounts.version })
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('accountId')))
    .prepare('select_cursor'),
);

/** The cursor of a phone that has pulled everything. */
export function getLatestCursor(
  database: Queryable,
  accountId: string,
): Promise<Cursor> {
  return getCursorQuery(database).execute({ accountId }).then(getOnlyRow);
}

/**
 * The last step of restoring a backup: it makes every phone send back what it holds.
 * Returns the number of accounts.
 */
export function resetSyncEpochs(
  database: Queryable,
  now: Date,
): Promise<number> {
  return database.transaction(async transaction => {
    for (const entity of ENTITY_NAMES) {
      await transaction.execute(
        sql`update ${getEntityStorage(entity).table} set recovered_version = version`,
      );
    }
    // The time in milliseconds exceeds every version that the restore lost.
    const { rowCount } = await transaction.update(accounts).set({
      syncEpoch: sql`gen_random_uuid()`,
      version: sql`greatest(${accounts.version}, ${now.getTime()})`,
    });
    return rowCount ?? 0;
  });
}
