import { and, desc, eq } from 'drizzle-orm';
import { groupComparableRounds } from '../../core/mental/comparableRounds';
import { calculateProgrammeProgress } from '../../core/mental/programme';
import { getMaxScore } from '../../core/scoring';
import { countDaysBetween } from '../../core/training';
import type { Queryable } from '../db/database';
import { programmeSessions } from '../db/schema/mental';
import { profiles } from '../db/schema/profiles';
import { rounds } from '../db/schema/rounds';
import { plans } from '../db/schema/training';
import type { SyncedTable } from '../sync/entityStorage';
import type { ArcherContext } from './dialogues/dialogue';

const SCANNED_ROUND_COUNT = 20;
const RECENT_TOTAL_COUNT = 5;

export async function readArcherContext(
  database: Queryable,
  accountId: string,
  today: string,
): Promise<ArcherContext> {
  const matchLiveRows = (table: SyncedTable) =>
    and(eq(table.ownerId, accountId), eq(table.isDeleted, false));
  const [profile] = await database
    .select({ bowType: profiles.bowType })
    .from(profiles)
    .where(matchLiveRows(profiles));
  const latestRounds = await database
    .select()
    .from(rounds)
    .where(matchLiveRows(rounds))
    .orderBy(desc(rounds.startedAt))
    .limit(SCANNED_ROUND_COUNT);
  const sessions = await database
    .select()
    .from(programmeSessions)
    .where(matchLiveRows(programmeSessions));
  const [plan] = await database
    .select({ eventDate: plans.eventDate })
    .from(plans)
    .where(matchLiveRows(plans))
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
