import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import {
  ENTITY_NAMES,
  getEntityDefinition,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { RECENT_ROUND_COUNT } from '../../core/protocol/entities/round';
import type { Queryable } from '../db/database';
import { rounds } from '../db/schema/rounds';
import { getEntityStorage } from './entities';
import {
  getColumn,
  selectRows,
  selectRowsWhere,
  type EntityRow,
} from './rowQueries';

/** Tombstones are left out, and an entity with no date is ordered by its last change. */
async function selectNewestRows(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  limit: number,
  condition?: SQL,
): Promise<EntityRow[]> {
  const isLive = not(getEntityStorage(entity).table.isDeleted);
  const sortField =
    getEntityDefinition(entity).partitioning?.field ?? 'version';
  const rows = await selectRowsWhere(
    database,
    accountId,
    entity,
    sql`${and(isLive, condition)} order by ${desc(getColumn(entity, sortField))} limit ${limit}`,
  );
  return rows.map(row => ({ entity, row }));
}

async function selectHomeRounds(
  database: Queryable,
  accountId: string,
): Promise<EntityRow[]> {
  const roundRows: EntityRow[] = [];
  for (const status of rounds.status.enumValues) {
    roundRows.push(
      ...(await selectNewestRows(
        database,
        accountId,
        'round',
        RECENT_ROUND_COUNT,
        eq(rounds.status, status),
      )),
    );
  }
  const roundIds = roundRows.map(({ row }) => row.id);
  const ends = await selectRows(
    database,
    accountId,
    'end',
    'roundId',
    roundIds,
  );
  return [...ends.map(row => ({ entity: 'end' as const, row })), ...roundRows];
}

/** The rounds that Home shows, with their ends, and the newest `limit` rows of each other entity. */
export async function selectLatestRows(
  database: Queryable,
  accountId: string,
  limit: number,
): Promise<EntityRow[]> {
  const rows = await selectHomeRounds(database, accountId);
  for (const entity of ENTITY_NAMES) {
    if (entity === 'round' || entity === 'end') continue;
    rows.push(...(await selectNewestRows(database, accountId, entity, limit)));
  }
  return rows;
}
