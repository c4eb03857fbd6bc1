import { groupBy, mapValues, range, sortBy } from 'es-toolkit';
import { findLengthUnit } from './cellValues';
import { createOccurrenceCounter } from './occurrenceCounter';

/** Each pattern matches a header's `normalizeLabel`. */
const COLUMN_PATTERNS = {
  date: /^(date|datum|fecha)|date$/,
  distance:
    /^(distance|distanz|distancia|dist|range|entfernung|afstand|(?=(yards|yds|metres|meters)$))/,
  unit: /^units?$/,
  face: /^(face|facesize|targetface|targetsize)(cm)?$/,
  scoring: /^scoring(system|style)?$/,
  name: /^(round|roundname|title|session|event)$/,
  end: /^end(no|nr|number)?$/,
  total: /^(end)?(total|score|sum)$/,
  archer: /^(archer|archername|name|shooter|athlete)$/,
  setup: /^(bow|setup)$/,
  notes: /^(notes?|comments?)$/,
};
const NUMBERED_ARROW_PATTERN =
  /^(arrow|arr|a|shot|score|pfeil|fleche|flecha)?(no)?(\d{1,2})(st|nd|rd|th)?(arrow)?$/;
const ARROW_LIST_PATTERNS = [
  /^(scores|arrowscores|arrowvalues)$/,
  /^(arrows|shots)$/,
];

/**
 * The columns headed 1, 2, 3 and so on, in shooting order, for each end of a row.
 * Equal runs of numbers are separate ends, as on a scoresheet with a dozen a row.
 * A bare "10" without a "9" counts tens, and is not an arrow.
 */
function findNumberedColumns(labels: string[]): number[][] {
  const numbers = labels.map(label =>
    Number(NUMBERED_ARROW_PATTERN.exec(label)?.[3]),
  );
  const countOccurrence = createOccurrenceCounter();
  const columns = numbers.flatMap((number, index) =>
    number > 0 ? { index, number, repeatIndex: countOccurrence(number) } : [],
  );
  const keys = new Set(
    columns.map(({ repeatIndex, number }) => `${repeatIndex}/${number}`),
  );
  const arrowColumns = sortBy(columns, ['repeatIndex', 'number']).filter(
    ({ index, number, repeatIndex }) =>
      labels[index] !== String(number) ||
      range(1, number).every(other => keys.has(`${repeatIndex}/${other}`)),
  );
  const runs = Object.values(
    groupBy(arrowColumns, column => column.repeatIndex),
  ).map(run => run.map(column => column.index));
  return runs.every(run => run.length === runs[0]?.length)
    ? runs
    : [runs.flat()];
}

/** An "Arrows" column, and the unlabelled ones that follow it. */
function findListColumns(labels: string[], columnCount: number): number[] {
  const firstIndex = ARROW_LIST_PATTERNS.map(pattern =>
    labels.findIndex(label => pattern.test(label)),
  ).find(index => index >= 0);
  if (firstIndex === undefined) return [];
  const nextIndex = labels.findIndex(
    (label, index) => index > firstIndex && label !== '',
  );
  return range(firstIndex, nextIndex < 0 ? columnCount : nextIndex);
}

/** Unlabelled arrow columns may extend this far past the last header. */
const MAX_UNLABELLED_COLUMN_COUNT = 36;

/** The index of each column; -1 if the sheet lacks it. */
export function findSheetColumns(labels: string[]) {
  const columns = mapValues(COLUMN_PATTERNS, pattern =>
    labels.findIndex(label => pattern.test(label)),
  );
  const numberedColumns = findNumberedColumns(labels);
  const isArrowList = numberedColumns.length === 0;
  const arrowsByEnd = isArrowList
    ? [findListColumns(labels, labels.length + MAX_UNLABELLED_COLUMN_COUNT)]
    : numberedColumns;
  const distanceSuffix = (labels[columns.distance] ?? '')
    .replace(COLUMN_PATTERNS.distance, '')
    .replace(/^in(?=.)/, '');
  return {
    ...columns,
    date: columns.date < 0 ? labels.indexOf('day') : columns.date,
    arrowsByEnd,
    /** Whether one cell may hold several arrows. */
    isArrowList,
    columnCount: Math.max(labels.length, (arrowsByEnd.flat().at(-1) ?? 0) + 1),
    /** The unit in a header such as "Distance (yd)". */
    headerUnit: findLengthUnit(distanceSuffix),
  };
}

export type SheetColumns = ReturnType<typeof findSheetColumns>;
