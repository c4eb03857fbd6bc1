import { and, desc, eq, sql } from 'drizzle-orm';
import type { ScoredRound } from '../../core/protocol/archers';
import type { Round } from '../../core/protocol/entities/round';
import { assertFound, getReadAccess } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import { rounds } from '../db/schema/rounds';
import { isLiveRecordOf } from '../sync/liveRecords';

const PAGE_SIZE = 30;

/** Selects a `ScoredRound` in a query on `rounds`, so that a round and its ends share a snapshot. */
export const SCORED_ROUND_COLUMNS = {
  round: rounds,
  ends: sql<ScoredRound['ends']>`(
    select coalesce(json_agg(json_build_object('id', id, 'index', index, 'arrows', arrows) order by index), '[]')
    from ends
    where owner_id = rounds.owner_id and round_id = rounds.id and not is_deleted
  )`,
};

/** The round as a reader with `shared` access sees it. */
export function removePrivateFields(round: Round): Round {
  return { ...round, notes: '', setupId: null };
}

export async function getReadableRound(
  database: Queryable,
  readerId: string,
  { archerId, roundId }: Record<'archerId' | 'roundId', string>,
): Promise<ScoredRound> {
  const access = await getReadAccess(database, readerId, {
    type: 'round',
    id: roundId,
    ownerId: archerId,
  });
  const [row] = await database
    .select(SCORED_ROUND_COLUMNS)
    .from(rounds)
    .where(and(isLiveRecordOf(rounds, archerId), eq(rounds.id, roundId)));
  assertFound(row);
  return access === 'full'
    ? row
    : { ...row, round: removePrivateFields(row.round) };
}

/** `cursor` is the id of the previous page's last round. */
export async function listRounds(
  database: Queryable,
  archerId: string,
  cursor?: string,
) {
  const isAfterCursor = sql`(${rounds.startedAt}, ${rounds.id}) < (
    select started_at, id from rounds where owner_id = ${archerId} and id = ${cursor}
  )`;
  const page = await database
    .select()
    .from(rounds)
    .where(and(isLiveRecordOf(rounds, archerId), isAfterCursor.if(cursor)))
    .orderBy(desc(rounds.startedAt), desc(rounds.id))
    .limit(PAGE_SIZE);
  return { rounds: page, nextCursor: page[PAGE_SIZE - 1]?.id ?? null };
}
