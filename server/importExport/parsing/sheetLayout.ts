import { SCORING_SYSTEMS } from '../../../core/scoring';
import { buildRounds } from './buildRounds';
import {
  findLengthUnit,
  NO_POSITION,
  parseArrowValue,
  parseDistance,
  parseFaceDiameterCm,
  parseNumber,
  type LengthUnit,
} from './cellValues';
import { getCell, type CsvLayout, type CsvRow } from './csvTable';
import { createDateParser, findTimeOfDayMs } from './dates';
import type { ParsedArrow } from './parsedFile';
import { LineRejection } from './parseErrors';
import type { DraftTarget, RoundDraft } from './roundDraft';
import { findSheetColumns, type SheetColumns } from './sheetColumns';
import { normalizeLabel } from './text';

const SUMMARY_LABEL_PATTERN =
  /^((sub|grand |round )?totals?|sum|average|mean):?$/i;

function isSummaryRow({ cells }: CsvRow): boolean {
  return SUMMARY_LABEL_PATTERN.test(cells.find(Boolean) ?? '');
}

/**
 * Fills the cells that people leave blank when they repeat the row above. A round's name
 * and face carry over only within one date.
 */
function fillRepeatedCells(rows: CsvRow[], columns: SheetColumns): CsvRow[] {
  const { date, distance, unit, face, name } = columns;
  let previous: CsvRow = { line: 0, cells: [] };
  return rows.map(row => {
    const isSameDate = ['', getCell(previous, date)].includes(
      getCell(row, date),
    );
    const cells = [...row.cells];
    for (const column of [
      date,
      distance,
      unit,
      ...(isSameDate ? [face, name] : []),
    ]) {
      const text = getCell(previous, column);
      if (text !== '') cells[column] ||= text;
    }
    previous = { line: row.line, cells };
    return previous;
  });
}

function parseArrows(row: CsvRow, columns: SheetColumns): ParsedArrow[] {
  const arrows = columns.arrows
    .map(column => getCell(row, column))
    .flatMap(cell => (columns.isArrowList ? cell.split(/[\s,;/-]+/) : cell))
    .filter(Boolean)
    .map(text => ({ ...parseArrowValue(text), ...NO_POSITION }));
  // Beside a larger total, a lone number under "Arrows" is a count of arrows.
  const isArrowCount =
    columns.isArrowList &&
    arrows.length === 1 &&
    parseNumber(getCell(row, columns.total)) > (arrows[0]?.value ?? 0);
  if (arrows.length === 0 || isArrowCount) throw new LineRejection('noArrows');
  return arrows;
}

function parseTarget(
  row: CsvRow,
  columns: SheetColumns,
  defaultUnit: LengthUnit,
): DraftTarget {
  const unitCell = getCell(row, columns.unit);
  const unit = unitCell ? findLengthUnit(unitCell) : defaultUnit;
  if (!unit) throw new LineRejection('distance', unitCell);
  return {
    ...parseDistance(getCell(row, columns.distance), unit),
    faceDiameterCm: parseFaceDiameterCm(getCell(row, columns.face)),
    scoringSystems: SCORING_SYSTEMS,
  };
}

/** A hand-kept sheet: a date, a distance and one end a row. */
export const sheetLayout: CsvLayout = {
  format: 'sheet',
  matchesHeader(labels) {
    const { date, distance, arrows } = findSheetColumns(labels);
    return date >= 0 && distance >= 0 && arrows.length > 0;
  },
  readRounds(table, { dateOrder, timeZone, distanceUnit }, errors) {
    const columns = findSheetColumns(table.labels);
    const rows = fillRepeatedCells(
      table.rows.filter(row => !isSummaryRow(row)),
      columns,
    );
    const parseDate = createDateParser(rows, columns.date, dateOrder);
    const drafts: RoundDraft[] = [];
    let previous = { roundKey: '', endNumber: NaN };

    function readRow(row: CsvRow) {
      const dateCell = getCell(row, columns.date);
      const date = parseDate(dateCell);
      if (row.cells.length > columns.columnCount)
        throw new LineRejection('columnCount');
      const target = parseTarget(
        row,
        columns,
        columns.headerUnit ?? distanceUnit,
      );
      const arrows = parseArrows(row, columns);
      const name = getCell(row, columns.name);
      const roundKey = `${date}/${normalizeLabel(name)}`;
      const endNumber = parseNumber(getCell(row, columns.end));

      let draft = drafts.at(-1);
      // Ends are often numbered afresh at each distance of one round.
      const hasRestarted =
        endNumber < previous.endNumber &&
        target.distanceM === draft?.ends.at(-1)?.target.distanceM;
      if (!draft || roundKey !== previous.roundKey || hasRestarted) {
        draft = {
          date,
          timeZone,
          // A spreadsheet appends midnight to a date that has no time.
          timeOfDayMs: findTimeOfDayMs(dateCell) || null,
          // A bare number only tells the rounds of one day apart.
          name: /^\d{1,2}$/.test(name) ? '' : name,
          formatName: name,
          isIndoor: null,
          setupName: getCell(row, columns.setup),
          notes: [],
          ends: [],
        };
        drafts.push(draft);
      }
      draft.ends.push({ target, arrows });
      draft.notes.push(getCell(row, columns.notes));
      previous = { roundKey, endNumber };
    }

    for (const row of rows) errors.readLine(row, () => readRow(row));
    return buildRounds(drafts);
  },
};
