import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

// Each `isoValue` is a timestamp or a calendar date, shown in the phone's time zone.

export function formatDate(isoValue: string): string {
  return format(parseISO(isoValue), 'd MMM yyyy');
}

export function formatMonth(isoValue: string): string {
  return format(parseISO(isoValue), 'MMMM yyyy');
}

export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

export function formatWeekdayTime(timestamp: string): string {
  return format(parseISO(timestamp), 'EEE HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", a weekday within the last week, or the date. */
export function formatRelativeDay(isoValue: string, now: Date): string {
  const date = parseISO(isoValue);
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === -1) return i18n.t('common.tomorrow');
  if (daysAgo === 0) return i18n.t('common.today');
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return daysAgo > 1 && daysAgo < 7
    ? format(date, 'EEEE')
    : formatDate(isoValue);
}

/** Formats chart ticks as "4 Jan", or as "Jan ’26" if `isoValues`, oldest first, span a year. */
export function createDateTickFormatter(
  isoValues: readonly string[],
): (isoValue: string) => string {
  const dayCount = differenceInCalendarDays(
    parseISO(isoValues.at(-1) ?? ''),
    parseISO(isoValues[0] ?? ''),
  );
  const pattern = dayCount >= 365 ? 'MMM ’yy' : 'd MMM';
  return isoValue => format(parseISO(isoValue), pattern);
}
