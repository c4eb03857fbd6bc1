import { desc, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import {
  calculateRating,
  isRatedRound,
  RATED_ROUND_COUNT,
  type Rating,
  type RatingRound,
} from '../../core/matches';
import type { Queryable } from '../db/database';
import { rounds } from '../db/schema/rounds';
import { isLiveRecordOf } from '../sync/liveRecords';
import { getPlayer } from './matchQueries';

const FIRST_PAGE_SIZE = 20;

/** Reads pages of doubling size, newest first, until they hold enough rated rounds. */
async function listRatedRounds(
  database: Queryable,
  accountId: string,
): Promise<RatingRound[]> {
  const ratedRounds: RatingRound[] = [];
  let offset = 0;
  while (ratedRounds.length < RATED_ROUND_COUNT) {
    const pageSize = offset + FIRST_PAGE_SIZE;
    const page = await database
      .select(
        pick(getTableColumns(rounds), [
          'stages',
          'status',
          'isOverfull',
          'arrowCount',
          'total',
        ]),
      )
      .from(rounds)
      .where(isLiveRecordOf(rounds, accountId))
      .orderBy(desc(rounds.startedAt), desc(rounds.id))
      .offset(offset)
      .limit(pageSize);
    ratedRounds.push(...page.filter(isRatedRound));
    if (page.length < pageSize) break;
    offset += pageSize;
  }
  return ratedRounds;
}

export async function getArenaRating(
  database: Queryable,
  accountId: string,
): Promise<Rating> {
  const { level } = await getPlayer(database, accountId);
  return calculateRating(await listRatedRounds(database, accountId), level);
}
