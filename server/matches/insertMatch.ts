import { randomInt } from 'node:crypto';
import { and, eq, ne, or } from 'drizzle-orm';
import { HOUR_MS } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import { generateShortCode } from '../../core/shortCode';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import { matches } from '../db/schema/matches';
import type { ServerDependencies } from '../dependencies';
import { hasPlayer, selectMatches } from './matchQueries';
import type { MatchRecord } from './matchRecord';

const MAX_INSERT_ATTEMPT_COUNT = 5;

const MATCHES_PER_ACCOUNT: RateLimit = {
  name: 'matchesPerAccount',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};

type NewMatchRow = typeof matches.$inferInsert & { hostId: string };

export type MatchSettings = Pick<
  NewMatchRow,
  'id' | 'hostId' | 'format' | 'target' | 'rematchOfId'
>;

/**
 * Inserts `row`, retrying if its room code is taken. If the host already plays in a match
 * with this id, or in an open rematch of the same match, it returns that one.
 */
export async function insertMatch(
  dependencies: ServerDependencies,
  row: NewMatchRow,
): Promise<MatchRecord> {
  const { database } = dependencies;
  await enforceRateLimit(dependencies, MATCHES_PER_ACCOUNT, row.hostId);
  const isOpenRematch = row.rematchOfId
    ? and(
        eq(matches.rematchOfId, row.rematchOfId),
        ne(matches.status, 'finished'),
      )
    : undefined;

  for (let index = 0; index < MAX_INSERT_ATTEMPT_COUNT; index += 1) {
    const roomCode =
      row.opponentType === 'friend' ? generateShortCode(randomInt) : null;
    await database
      .insert(matches)
      .values({ ...row, roomCode })
      .onConflictDoNothing();
    const [match] = await selectMatches(
      database,
      and(hasPlayer(row.hostId), or(eq(matches.id, row.id), isOpenRematch)),
    );
    if (match) return match;
  }
  throw new ServiceError('invalid_request', `id ${row.id} is in use`);
}
