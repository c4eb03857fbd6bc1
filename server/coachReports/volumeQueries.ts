import { and, between, eq } from 'drizzle-orm';
import { getDateAtOffset } from '../../core/calendarDate';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import {
  calculateRecentWeeklyCounts,
  getRecentStartDate,
  RECENT_DAY_COUNT,
} from '../../core/statistics';
import type { Queryable } from '../db/database';
import { arrowLogs } from '../db/schema/dashboard';
import { rounds } from '../db/schema/rounds';
import { planSessions } from '../db/schema/training';
import { isLiveRecordOf } from '../sync/liveRecords';

export interface ArcherContext {
  accountId: string;
  now: Date;
  utcOffsetMin: number;
}

/** The arrows of each of the four weeks that end today, oldest first. */
export async function selectWeeklyArrowCounts(
  database: Queryable,
  { accountId, now, utcOffsetMin }: ArcherContext,
): Promise<number[]> {
  const today = getDateAtOffset(now, utcOffsetMin);
  const firstDate = getRecentStartDate(today);
  const scoredRounds = await database
    .select({ startedAt: rounds.startedAt, arrowCount: rounds.arrowCount })
    .from(rounds)
    .where(
      and(
        isLiveRecordOf(rounds, accountId),
        between(
          rounds.startedAt,
          getOffsetTimestamp(now, -RECENT_DAY_COUNT * DAY_MS),
          getOffsetTimestamp(now, DAY_MS),
        ),
      ),
    );
  const logs = await database
    .select({ date: arrowLogs.date, arrowCount: arrowLogs.arrowCount })
    .from(arrowLogs)
    .where(
      and(
        isLiveRecordOf(arrowLogs, accountId),
        between(arrowLogs.date, firstDate, today),
      ),
    );
  const sessions = await database
    .select({ date: planSessions.date, arrowCount: planSessions.arrowCount })
    .from(planSessions)
    .where(
      and(
        isLiveRecordOf(planSessions, accountId),
        eq(planSessions.status, 'done'),
        between(planSessions.date, firstDate, today),
      ),
    );

  const recordedCounts = [
    ...logs,
    ...scoredRounds.map(({ startedAt, arrowCount }) => ({
      date: getDateAtOffset(new Date(startedAt), utcOffsetMin),
      arrowCount,
    })),
  ];
  return calculateRecentWeeklyCounts(recordedCounts, sessions, today);
}
