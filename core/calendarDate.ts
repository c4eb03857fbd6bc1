import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import {
  DAY_MS,
  DAYS_PER_WEEK,
  getOffsetTimestamp,
  MINUTE_MS,
} from './durations';

/** The `yyyy-MM-dd` of `date` in the local time zone. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Local midnight of a `yyyy-MM-dd` date; `new Date` would give midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** The same local time of day as `date`, on another calendar date. */
export function moveToCalendarDate(date: Date, calendarDate: string): Date {
  return addDays(
    date,
    differenceInCalendarDays(parseCalendarDate(calendarDate), date),
  );
}

// Arithmetic on `yyyy-MM-dd` dates is done in UTC, so it is the same in every time zone.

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
