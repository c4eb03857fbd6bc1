import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';
import { toCalendarDate } from '../../core/calendarDate';

const MY_TARGETS_ROW = {
  Title: 'Club night',
  Date: '2024-03-14',
  'Standard round': 'Practice',
  Indoor: 'Indoor',
  Bow: '',
  Arrow: '',
  Round: '1',
  Distance: '18m',
  Target: 'WA Full (40cm)',
  End: '1',
  Timestamp: '',
  Points: '9',
  'Arrow numbers': '',
  x: '0.0',
  y: '0.0',
};

type MyTargetsColumn = keyof typeof MY_TARGETS_ROW;

export const MY_TARGETS_COLUMNS = Object.keys(
  MY_TARGETS_ROW,
) as MyTargetsColumn[];

/** A file as MyTargets writes it: every field is quoted, and no quote is escaped. */
export function createMyTargetsCsv(
  rows: Partial<Record<MyTargetsColumn, string | number>>[],
  columns = MY_TARGETS_COLUMNS,
): string {
  const records = rows.map(row =>
    columns.map(column => row[column] ?? MY_TARGETS_ROW[column]),
  );
  return [columns, ...records]
    .map(cells => `"${cells.join('";"')}"\n`)
    .join('');
}

function listRoundDates(roundCount: number): string[] {
  return range(roundCount).map(index =>
    toCalendarDate(addDays(new Date(2005, 0, 1), index)),
  );
}

/** A hand-kept sheet of rounds of 72 nines at 70 m, one a day. */
export function createNinesSheet(roundCount: number): string {
  const rows = listRoundDates(roundCount).map(date =>
    `${date},70 m,9,9,9,9,9,9\n`.repeat(12),
  );
  return `Date,Distance,1,2,3,4,5,6\n${rows.join('')}`;
}

/** The rounds of `createNinesSheet`, as MyTargets exports them. */
export function createNinesExport(roundCount: number): string {
  return createMyTargetsCsv(
    listRoundDates(roundCount).flatMap(date =>
      range(72).map(index => ({
        Date: date,
        Indoor: 'Outdoor',
        Distance: '70m',
        Target: 'WA Full (122cm)',
        End: Math.floor(index / 6) + 1,
        x: 0.15,
      })),
    ),
  );
}
