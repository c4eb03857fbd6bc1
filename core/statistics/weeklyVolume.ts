import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { chunk, groupBy, mapValues, range, sum, sumBy } from 'es-toolkit';
import {
  addCalendarDays,
  listDatesBetween,
  toCalendarDate,
} from '../calendarDate';
import { DAYS_PER_WEEK } from '../durations';
import type { ArrowLog } from '../protocol/entities/dashboard';
import type { Round } from '../protocol/entities/round';

const WEEK_COUNT = 12;
export const RECENT_DAY_COUNT = 4 * DAYS_PER_WEEK;

export type DatedArrowCount = Pick<ArrowLog, 'date' | 'arrowCount'>;

export interface WeekVolume {
  /** The calendar date of the Monday. */
  startDate: string;
  scoredCount: number;
  unscoredCount: number;
}

/** Local midnight on the first day that `calculateWeeklyVolume` covers. */
export function getVolumeStart(now: Date): Date {
  return addWeeks(startOfISOWeek(now), 1 - WEEK_COUNT);
}

/** The first of the `RECENT_DAY_COUNT` dates that end on `today`. */
export function getRecentStartDate(today: string): string {
  return addCalendarDays(today, 1 - RECENT_DAY_COUNT);
}

/** Dates `round` in the local time zone. */
export function toDatedArrowCount({
  startedAt,
  arrowCount,
}: Pick<Round, 'startedAt' | 'arrowCount'>): DatedArrowCount {
  return { date: toCalendarDate(new Date(startedAt)), arrowCount };
}

function sumArrowsByDate(
  entries: readonly DatedArrowCount[],
): Record<string, number> {
  return mapValues(
    groupBy(entries, entry => entry.date),
    dateEntries => sumBy(dateEntries, entry => entry.arrowCount),
  );
}

/** The arrows of `doneSessions` beyond those that were scored or logged on the same date. */
function listUnrecordedArrows(
  doneSessions: readonly DatedArrowCount[],
  recordedCounts: readonly DatedArrowCount[],
): DatedArrowCount[] {
  const countsByDate = sumArrowsByDate(recordedCounts);
  return Object.entries(sumArrowsByDate(doneSessions)).map(
    ([date, arrowCount]) => ({
      date,
      arrowCount: Math.max(0, arrowCount - (countsByDate[date] ?? 0)),
    }),
  );
}

/** The arrows of each of the four weeks that end on `today`, oldest first. */
export function calculateRecentWeeklyCounts(
  recordedCounts: readonly DatedArrowCount[],
  doneSessions: readonly DatedArrowCount[],
  today: string,
): number[] {
  const countsByDate = sumArrowsByDate([
    ...recordedCounts,
    ...listUnrecordedArrows(doneSessions, recordedCounts),
  ]);
  const dailyCounts = listDatesBetween(getRecentStartDate(today), today).map(
    date => countsByDate[date] ?? 0,
  );
  return chunk(dailyCounts, DAYS_PER_WEEK).map(sum);
}

/** The arrows shot in each of the 12 weeks up to `now`, in unfinished rounds too. */
export function calculateWeeklyVolume(
  rounds: readonly Pick<Round, 'startedAt' | 'arrowCount'>[],
  arrowLogs: readonly DatedArrowCount[],
  now: Date,
  doneSessions: readonly DatedArrowCount[] = [],
): WeekVolume[] {
  const start = getVolumeStart(now);
  const startTimestamp = start.toISOString();
  const roundLogs = rounds
    .filter(round => round.startedAt >= startTimestamp)
    .map(toDatedArrowCount);
  const unscoredLogs = [
    ...arrowLogs,
    ...listUnrecordedArrows(doneSessions, [...roundLogs, ...arrowLogs]),
  ];

  return range(WEEK_COUNT).map(weekIndex => {
    const startDate = toCalendarDate(addWeeks(start, weekIndex));
    const endDate = toCalendarDate(addWeeks(start, weekIndex + 1));
    const countArrows = (logs: typeof arrowLogs) =>
      sumBy(logs, ({ date, arrowCount }) =>
        date >= startDate && date < endDate ? arrowCount : 0,
      );
    return {
      startDate,
      scoredCount: countArrows(roundLogs),
      unscoredCount: countArrows(unscoredLogs),
    };
  });
}
