import {
  difference,
  dropRightWhile,
  isSubset,
  mapValues,
  memoize,
} from 'es-toolkit';
import { hasPosition } from '../../../core/scoring';
import {
  NO_POSITION,
  parseArrowValue,
  parseCoordinate,
  parseDistance,
  parseOrdinal,
  UNMARKED_DISTANCE,
} from './cellValues';
import {
  getCell,
  type CsvHeader,
  type CsvLayout,
  type CsvRow,
} from './csvTable';
import { createDateParser, findTimeOfDayMs } from './dates';
import { parseMyTargetsFace } from './myTargetsFaces';
import type { ParsedArrow } from './parsedFile';
import { LineRejection } from './parseErrors';
import type { DraftEnd, RoundDraft } from './roundDraft';
import { normalizeLabel } from './text';

/** The `normalizeLabel` of each English header, in the order of the file. */
const LABELS = {
  title: 'title',
  date: 'date',
  standardRound: 'standardround',
  location: 'indoor',
  bow: 'bow',
  arrow: 'arrow',
  block: 'round',
  distance: 'distance',
  target: 'target',
  end: 'end',
  timestamp: 'timestamp',
  points: 'points',
  arrowNumbers: 'arrownumbers',
  x: 'x',
  y: 'y',
};

/** Older files lack Arrow numbers, or Timestamp too. */
const VERSION_HEADERS = [
  [],
  [LABELS.arrowNumbers],
  [LABELS.arrowNumbers, LABELS.timestamp],
].map(missingLabels => difference(Object.values(LABELS), missingLabels));

/** With the date, these tell one training from the next. */
const TRAINING_COLUMNS = [
  'title',
  'standardRound',
  'location',
  'bow',
  'arrow',
] as const;

/** The values of an X on the field and five-spot faces. */
const FIELD_X_RANGE = { min: 5, max: 7 };

/** English columns are found by name, and translated ones by position. Only `x` and `y` are never translated. */
function findColumns(labels: string[]) {
  const englishLabels = VERSION_HEADERS.some(header => isSubset(labels, header))
    ? labels
    : VERSION_HEADERS.find(header =>
        ['x', 'y'].every(
          label => labels.indexOf(label) === header.indexOf(label),
        ),
      );
  return englishLabels
    ? mapValues(LABELS, label => englishLabels.indexOf(label))
    : null;
}

type Columns = NonNullable<ReturnType<typeof findColumns>>;

/** MyTargets quotes every field, but does not escape the quotes inside one. */
function escapeInnerQuotes(line: string, { delimiter, cells }: CsvHeader) {
  if (!line.startsWith('"') || !line.endsWith('"')) return line;
  const separator = `"${delimiter}"`;
  const fields = line.slice(1, -1).split(separator);
  const hasUnescapedQuote = (field: string) =>
    field.includes('"') && field.replaceAll('""', '').includes('"');
  if (fields.length !== cells.length || !fields.some(hasUnescapedQuote))
    return line;
  return `"${fields.map(field => field.replaceAll('"', '""')).join(separator)}"`;
}

function parseTarget(distanceCell: string, targetCell: string) {
  const { spotRadius, ...face } = parseMyTargetsFace(targetCell);
  // A distance without digits is a translation of "Unknown".
  const distance = /^\D+$/.test(distanceCell)
    ? UNMARKED_DISTANCE
    : parseDistance(distanceCell, 'm');
  return { spotRadius, target: { ...distance, ...face } };
}

function parseArrow(
  row: CsvRow,
  columns: Columns,
  spotRadius: number | null,
): ParsedArrow {
  const { value, isX } = parseArrowValue(getCell(row, columns.points));
  const scale = spotRadius ?? 0;
  const x = parseCoordinate(getCell(row, columns.x), scale);
  // In MyTargets, y points down, and a keypad arrow is at the origin.
  const y = parseCoordinate(getCell(row, columns.y), -scale);
  return x === 0 && y === 0
    ? { value, isX, ...NO_POSITION }
    : { value, isX, x, y };
}

/** On a field face an X is worth the top ring, not 10. The file does not say what that is. */
function revalueFieldXs(ends: DraftEnd[]): DraftEnd[] {
  const isFieldEnd = (end: DraftEnd) => end.target.faceDiameterCm === null;
  const topValue = ends
    .filter(isFieldEnd)
    .flatMap(end => end.arrows)
    .reduce(
      (value, arrow) => (arrow.isX ? value : Math.max(value, arrow.value)),
      FIELD_X_RANGE.min,
    );
  if (topValue > FIELD_X_RANGE.max) return ends;
  const revalueArrow = (arrow: ParsedArrow) =>
    arrow.isX ? { ...arrow, value: topValue, isX: false } : arrow;
  return ends.map(end =>
    isFieldEnd(end) ? { ...end, arrows: end.arrows.map(revalueArrow) } : end,
  );
}

/**
 * Unshot arrows are exported as keypad misses. Whole ends of them that close a training are
 * dropped, except a single one in a keypad training, which may well have been shot.
 */
function dropUnshotEnds(ends: DraftEnd[]): DraftEnd[] {
  const shotEnds = dropRightWhile(ends, end =>
    end.arrows.every(arrow => arrow.value === 0 && !hasPosition(arrow)),
  );
  const isPlotted = shotEnds.at(-1)?.arrows.every(hasPosition);
  const isUnshot = isPlotted || ends.length - shotEnds.length > 1;
  return isUnshot && shotEnds.length > 0 ? shotEnds : ends;
}

export const myTargetsLayout: CsvLayout = {
  format: 'myTargets',
  matchesHeader: labels => findColumns(labels) !== null,
  repairLine: escapeInnerQuotes,
  readDrafts({ labels, rows }, { dateOrder, timeZone }, errors) {
    const columns = findColumns(labels) as Columns;
    const parseDate = createDateParser(rows, columns.date, dateOrder);
    const getLabel = memoize(normalizeLabel);
    const getTargetParser = memoize((distanceCell: string) =>
      memoize((targetCell: string) => parseTarget(distanceCell, targetCell)),
    );
    const drafts: RoundDraft[] = [];
    let previous = { trainingKey: '', block: 0, end: 0, timestamp: '' };

    function readRow(row: CsvRow) {
      if (row.cells.length <= columns.y || row.cells.length > labels.length)
        throw new LineRejection('columnCount');
      const getText = (column: keyof Columns) => getCell(row, columns[column]);
      const date = parseDate(getText('date'));
      const { target, spotRadius } = getTargetParser(getText('distance'))(
        getText('target'),
      );
      const arrow = parseArrow(row, columns, spotRadius);
      const block = parseOrdinal(getText('block'));
      const end = parseOrdinal(getText('end'));
      const timestamp = getText('timestamp');
      const trainingKey = [
        date,
        ...TRAINING_COLUMNS.map(column => getLabel(getText(column))),
      ].join();

      const step = block - previous.block || end - previous.end;
      let draft = drafts.at(-1);
      if (!draft || trainingKey !== previous.trainingKey || step < 0) {
        draft = {
          line: row.line,
          date,
          timeZone,
          timeOfDayMs: findTimeOfDayMs(timestamp),
          name: getText('title'),
          formatName: getText('standardRound'),
          isIndoor: getLabel(getText('location')) === labels[columns.location],
          setupName: getText('bow'),
          notes: [getText('bow'), getText('arrow')],
          ends: [],
        };
        drafts.push(draft);
      }
      const openEnd = draft.ends.at(-1);
      if (openEnd && step === 0 && timestamp === previous.timestamp)
        openEnd.arrows.push(arrow);
      else draft.ends.push({ target, arrows: [arrow] });
      previous = { trainingKey, block, end, timestamp };
    }

    for (const row of rows) errors.readLine(row, () => readRow(row));
    return drafts.map(draft => ({
      ...draft,
      ends: revalueFieldXs(dropUnshotEnds(draft.ends)),
    }));
  },
};
