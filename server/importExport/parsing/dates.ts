import { TZDate } from '@date-fns/tz';
import { addDays, isValid, parse } from 'date-fns';
import { memoize } from 'es-toolkit';
import { toCalendarDate } from '../../../core/calendarDate';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/durations';
import { isInRange } from '../../../core/isInRange';
import { DATE_ORDERS, type DateOrder } from '../../../core/protocol/imports';
import { getCell, type CsvRow } from './csvTable';
import { ImportError, LineRejection } from './parseErrors';

const MAX_DATE_LENGTH = 60;
const YEAR_RANGE = { min: 1950, max: 2099 };
/** A two-digit year is read as the one within 50 years of this date. */
const REFERENCE_DATE = new Date(2020, 0, 1);
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

const TIME_PATTERN =
  /(?:^|[t\s])(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(?:z|utc|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'yyyy MMMM d',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
  'MMMM d yy',
];
const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ['d M yyyy', 'd M yy'],
  monthFirst: ['M d yyyy', 'M d yy'],
};

/** The calendar date under each order; null where the text is not a date. */
type DateReadings = Record<DateOrder, string | null>;

/** "Fri, 4th Nov. 2022 19:46" becomes "4 nov 2022". */
function normalizeDate(text: string): string {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .match(/\d+|\p{L}+/gu);
  return words?.join(' ') ?? '';
}

function toPlausibleDate(date: Date): string | null {
  return isValid(date) && isInRange(date.getFullYear(), YEAR_RANGE)
    ? toCalendarDate(date)
    : null;
}

function parseWithFormats(text: string, formats: string[]): string | null {
  for (const format of formats) {
    const date = toPlausibleDate(parse(text, format, REFERENCE_DATE));
    if (date) return date;
  }
  return null;
}

function listDateReadings(cell: string): DateReadings {
  const text = cell.length > MAX_DATE_LENGTH ? '' : normalizeDate(cell);
  if (!/^(\d{5}|\d{8}|\w+ \w+ \d+)$/.test(text))
    return { dayFirst: null, monthFirst: null };
  const date = /^\d{5}$/.test(text)
    ? toPlausibleDate(addDays(SPREADSHEET_EPOCH, Number(text)))
    : parseWithFormats(text, UNAMBIGUOUS_FORMATS);
  return {
    dayFirst: date ?? parseWithFormats(text, FORMATS_BY_ORDER.dayFirst),
    monthFirst: date ?? parseWithFormats(text, FORMATS_BY_ORDER.monthFirst),
  };
}

/**
 * Returns a function that reads a cell of the column as `yyyy-MM-dd`. A date that is valid
 * in only one order settles the order of the others; without one, `dateOrder` must.
 */
export function createDateParser(
  rows: readonly CsvRow[],
  columnIndex: number,
  dateOrder: DateOrder | null,
): (cell: string) => string {
  const getReadings = memoize(listDateReadings);
  const provenOrders = new Set<DateOrder>();
  let ambiguousRow: CsvRow | undefined;
  for (const row of rows) {
    const { dayFirst, monthFirst } = getReadings(getCell(row, columnIndex));
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguousRow ??= row;
    else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const order = DATE_ORDERS.find(candidate =>
    provenOrders.size === 1
      ? provenOrders.has(candidate)
      : candidate === dateOrder,
  );
  if (ambiguousRow && !order) {
    throw new ImportError({
      cause: 'ambiguousDates',
      line: ambiguousRow.line,
      value: getCell(ambiguousRow, columnIndex),
    });
  }

  return cell => {
    const readings = getReadings(cell);
    const date =
      (order && readings[order]) ?? readings.dayFirst ?? readings.monthFirst;
    if (!date) throw new LineRejection('date', cell);
    return date;
  };
}

/** The time that `cell` ends with, in milliseconds after midnight; null if it has none. */
export function findTimeOfDayMs(cell: string): number | null {
  const match = TIME_PATTERN.exec(cell.slice(-MAX_DATE_LENGTH));
  if (!match) return null;
  const [, hours, minutes, seconds = '0', period] = match;
  const hourOfDay = period
    ? (Number(hours) % 12) + (period.toLowerCase() === 'p' ? 12 : 0)
    : Number(hours);
  if (hourOfDay > 23 || Number(minutes) > 59) return null;
  return (
    hourOfDay * HOUR_MS +
    Number(minutes) * MINUTE_MS +
    Math.round(Number(seconds.replace(',', '.')) * SECOND_MS)
  );
}

/** The instant at which clocks in `timeZone` show `timeOfDayMs` on `calendarDate`. */
export function toTimestamp(
  calendarDate: string,
  timeOfDayMs: number,
  timeZone: string,
): string {
  const [year = 0, month = 1, day = 1] = calendarDate.split('-').map(Number);
  const date = new TZDate(year, month - 1, day, 0, 0, 0, timeOfDayMs, timeZone);
  return new Date(date.getTime()).toISOString();
}
