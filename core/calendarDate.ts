import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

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
