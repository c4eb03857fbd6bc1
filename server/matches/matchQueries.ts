import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  lt,
  ne,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import type { OpponentType } from '../../core/protocol/matches';
import { getProfile } from '../account/profileQueries';
import { getOnlyRow, type Queryable } from '../db/database';
import { matches } from '../db/schema/matches';
import { profiles } from '../db/schema/profiles';
import { createMatchNotFoundError, type MatchRecord } from './matchRecord';

const HISTORY_PAGE_SIZE = 20;
const MAX_OPEN_MATCH_COUNT = 50;

export const NEWEST_FIRST = [desc(matches.createdAt), desc(matches.id)];

function selectName(accountId: Column): SQL {
  return sql`(select ${profiles.name} from ${profiles} where ${profiles.ownerId} = ${accountId})`;
}

export function hasPlayer(accountId: string) {
  return or(eq(matches.hostId, accountId), eq(matches.guestId, accountId));
}

/** Names come from the profiles, so a match keeps no name of a deleted account. */
export function selectMatches(database: Queryable, condition: SQL | undefined) {
  return database
    .select({
      ...getTableColumns(matches),
      names: {
        a: sql<string | null>`${selectName(matches.hostId)}`,
        b: sql<
          string | null
        >`coalesce(${matches.aiOpponent} ->> 'name', ${selectName(matches.guestId)})`,
      },
    })
    .from(matches)
    .where(condition);
}

export async function listMatchIds(
  database: Queryable,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await database
    .select({ id: matches.id })
    .from(matches)
    .where(condition);
  return rows.map(row => row.id);
}

export async function getOwnMatch(
  database: Queryable,
  accountId: string,
  matchId: string,
): Promise<MatchRecord> {
  const [match] = await selectMatches(
    database,
    and(eq(matches.id, matchId), hasPlayer(accountId)),
  );
  if (!match) throw createMatchNotFoundError(matchId);
  return match;
}

export async function getRoomMatchId(
  database: Queryable,
  roomCode: string,
): Promise<string> {
  const [matchId] = await listMatchIds(
    database,
    eq(matches.roomCode, roomCode),
  );
  if (!matchId)
    throw new ServiceError('room_not_found', 'No duel has this roomCode');
  return matchId;
}

export function listOverdueMatchIds(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  return listMatchIds(database, lt(matches.deadlineAt, now.toISOString()));
}

export function listOpenMatches(
  database: Queryable,
  accountId: string,
): Promise<MatchRecord[]> {
  return selectMatches(
    database,
    and(hasPlayer(accountId), inArray(matches.status, ['waiting', 'live'])),
  )
    .orderBy(...NEWEST_FIRST)
    .limit(MAX_OPEN_MATCH_COUNT);
}

/** `cursor` is the id of the last match of the previous page. */
export async function listMatchHistory(
  database: Queryable,
  accountId: string,
  { opponentType, cursor }: { opponentType: OpponentType; cursor?: string },
) {
  const previous = cursor
    ? await getOwnMatch(database, accountId, cursor)
    : undefined;
  const rows = await selectMatches(
    database,
    and(
      hasPlayer(accountId),
      eq(matches.opponentType, opponentType),
      or(
        eq(matches.status, 'abandoned'),
        ne(matches.finishReason, 'cancelled'),
      ),
      previous &&
        sql`(${matches.createdAt}, ${matches.id}) < (${previous.createdAt}, ${previous.id})`,
    ),
  )
    .orderBy(...NEWEST_FIRST)
    .limit(HISTORY_PAGE_SIZE + 1);
  const page = rows.slice(0, HISTORY_PAGE_SIZE);
  const lastMatch = rows.length > page.length ? page.at(-1) : undefined;
  return { page, nextCursor: lastMatch?.id ?? null };
}

export function countWinsAndLosses(
  database: Queryable,
  accountId: string,
  opponentType: OpponentType,
) {
  const ownSide = sql`case when ${matches.hostId} = ${accountId} then 'a' else 'b' end`;
  return database
    .select({
      winCount:
        sql`count(*) filter (where ${matches.winner} = ${ownSide})`.mapWith(
          Number,
        ),
      lossCount:
        sql`count(*) filter (where ${matches.winner} <> ${ownSide})`.mapWith(
          Number,
        ),
    })
    .from(matches)
    .where(
      and(
        hasPlayer(accountId),
        eq(matches.opponentType, opponentType),
        isNotNull(matches.winner),
      ),
    )
    .then(getOnlyRow);
}

export async function getPlayer(database: Queryable, accountId: string) {
  const { name, bowType, level } = await getProfile(
    database,
    accountId,
    'missing_record',
  );
  return { accountId, name, bowType, level };
}
