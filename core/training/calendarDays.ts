import { DAY_MS, getOffsetTimestamp, MINUTE_MS } from '../durations';

// Arithmetic on `yyyy-MM-dd` dates is done in UTC, so it is the same in every time zone.

export const DAYS_PER_WEEK = 7;

function getUtcDate(date: Date, offsetMs: number): string {
  return getOffsetTimestamp(date, offsetMs).slice(0, 'yyyy-MM-dd'.length);
}

/** The calendar date of `instant` in the time zone `utcOffsetMin` ahead of UTC. */
export function getDateAtOffset(instant: Date, utcOffsetMin: number): string {
  return getUtcDate(instant, utcOffsetMin * MINUTE_MS);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(date), dayCount * DAY_MS);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Includes both bounds. */
export function listDatesBetween(startDate: string, endDate: string): string[] {
  return Array.from(
    { length: countDaysBetween(startDate, endDate) + 1 },
    (_value, index) => addCalendarDays(startDate, index),
  );
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || DAYS_PER_WEEK;
}
