import { desc } from 'drizzle-orm';
import { countDaysBetween } from '../../core/calendarDate';
import { groupComparableRounds } from '../../core/mental/comparableRounds';
import { calculateProgrammeProgress } from '../../core/mental/programme';
import { getMaxScore } from '../../core/scoring';
import { findProfile } from '../account/profileQueries';
import type { Queryable } from '../db/database';
import { programmeSessions } from '../db/schema/mental';
import { rounds } from '../db/schema/rounds';
import { plans } from '../db/schema/training';
import { isLiveRecordOf } from '../sync/liveRecords';
import type { ArcherContext } from './dialogues/dialogue';

const SCANNED_ROUND_COUNT = 20;
const RECENT_TOTAL_COUNT = 5;

export async function readArcherContext(
  database: Queryable,
  accountId: string,
  today: string,
): Promise<ArcherContext> {
  const profile = await findProfile(database, accountId);
  const latestRounds = await database
    .select()
    .from(rounds)
    .where(isLiveRecordOf(rounds, accountId))
    .orderBy(desc(rounds.startedAt))
    .limit(SCANNED_ROUND_COUNT);
  const sessions = await database
    .select()
    .from(programmeSessions)
    .where(isLiveRecordOf(programmeSessions, accountId));
  const [plan] = await database
    .select({ eventDate: plans.eventDate })
    .from(plans)
    .where(isLiveRecordOf(plans, accountId))
    .orderBy(desc(plans.createdAt))
    .limit(1);
  // Open practice has no fixed length, so its totals are not comparable.
  const [recentRounds = []] = groupComparableRounds(
    latestRounds.filter(({ stages }) => getMaxScore(stages) !== null),
  );

  return {
    bowType: profile?.bowType ?? 'recurve',
    recentTotals: recentRounds
      .slice(0, RECENT_TOTAL_COUNT)
      .map(round => round.total),
    daysToEvent:
      plan && plan.eventDate >= today
        ? countDaysBetween(today, plan.eventDate)
        : null,
    programme: calculateProgrammeProgress(sessions),
  };
}
