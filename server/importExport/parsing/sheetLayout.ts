import { uniq, uniqBy } from 'es-toolkit';
import { SCORING_SYSTEMS } from '../../../core/scoring';
import { buildRounds } from './buildRounds';
import {
  findLengthUnit,
  NO_POSITION,
  parseArrowValue,
  parseDistance,
  parseFaceDiameterCm,
  parseNumber,
  splitLength,
  type LengthUnit,
} from './cellValues';
import { getCell, type CsvLayout, type CsvRow } from './csvTable';
import { createDateParser, findTimeOfDayMs } from './dates';
import type { ParsedArrow } from './parsedFile';
import { ImportError, LineRejection } from './parseErrors';
import type { DraftTarget, RoundDraft } from './roundDraft';
import { findSheetColumns, type SheetColumns } from './sheetColumns';
import { normalizeLabel } from './text';

const SUMMARY_LABEL_PATTERN =
  /^((sub|grand |round )?totals?|sum|average|mean):?$/i;

/** A dash separates arrows only between two of them; elsewhere it may mean a miss. */
const ARROW_SEPARATOR_PATTERN = /(?<=\w)\s*-\s*(?=\w)|[\s,;/]+/;

function isSummaryRow(row: CsvRow, columns: SheetColumns): boolean {
  return [row.cells.find(Boolean) ?? '', getCell(row, columns.end)].some(cell =>
    SUMMARY_LABEL_PATTERN.test(cell),
  );
}

function assertSingleArcher(rows: CsvRow[], columns: SheetColumns): void {
  const getArcher = (row: CsvRow) =>
    normalizeLabel(getCell(row, columns.archer));
  const [, otherRow] = uniqBy(rows.filter(getArcher), getArcher);
  if (!otherRow) return;
  throw new ImportError({ cause: 'severalArchers', line: otherRow.line });
}

/** The unit that the sheet writes after each number, so that "20" follows "20 yd". */
function findUnitsByDistance(rows: CsvRow[], columns: SheetColumns) {
  return new Map(
    uniq(rows.map(row => getCell(row, columns.distance)))
      .map(splitLength)
      .filter(([, unit]) => unit),
  );
}

/** Reads "3", "End 3" or "3rd"; a blank cell is NaN. Rejects labels such as "Sighters". */
function parseEndNumber(text: string): number {
  const endNumber = Number(/\d+/.exec(text)?.[0]);
  if (text && Number.isNaN(endNumber))
    throw new LineRejection('endNumber', text);
  return endNumber;
}

/**
 * Fills the cells that people leave blank when they repeat the row above. A round's name,
 * face and bow carry over only within one date.
 */
function fillRepeatedCells(rows: CsvRow[], columns: SheetColumns): CsvRow[] {
  const { date, distance, unit, face, name, setup } = columns;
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
      ...(isSameDate ? [face, name, setup] : []),
    ]) {
      const text = getCell(previous, column);
      if (text !== '') cells[column] ||= text;
    }
    previous = { line: row.line, cells };
    return previous;
  });
}

function parseEnds(row: CsvRow, columns: SheetColumns): ParsedArrow[][] {
  const ends = columns.arrowsByEnd.map(arrowColumns =>
    arrowColumns
      .map(column => getCell(row, column))
      .flatMap(cell =>
        columns.isArrowList ? cell.split(ARROW_SEPARATOR_PATTERN) : cell,
      )
      .filter(Boolean)
      .map(text => ({ ...parseArrowValue(text), ...NO_POSITION })),
  );
  const arrows = ends.flat();
  // Beside a larger total, a lone number under "Arrows" is a count of arrows.
  const isArrowCount =
    columns.isArrowList &&
    arrows.length === 1 &&
    parseNumber(getCell(row, columns.total)) > (arrows[0]?.value ?? 0);
  if (arrows.length === 0 || isArrowCount) throw new LineRejection('noArrows');
  return ends.filter(end => end.length > 0);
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
    const { date, distance, arrowsByEnd } = findSheetColumns(labels);
    return date >= 0 && distance >= 0 && arrowsByEnd.flat().length > 0;
  },
  readRounds(table, { dateOrder, timeZone, distanceUnit }, errors) {
    const columns = findSheetColumns(table.labels);
    const rows = fillRepeatedCells(
      table.rows.filter(row => !isSummaryRow(row, columns)),
      columns,
    );
    assertSingleArcher(rows, columns);
    const unitsByDistance = findUnitsByDistance(rows, columns);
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
        columns.headerUnit ??
          unitsByDistance.get(parseNumber(getCell(row, columns.distance))) ??
          distanceUnit,
      );
      const ends = parseEnds(row, columns);
      const name = getCell(row, columns.name);
      const setupName = getCell(row, columns.setup);
      const roundKey = [date, name, setupName].map(normalizeLabel).join();
      const endNumber = parseEndNumber(getCell(row, columns.end));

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
          setupName,
          notes: [],
          ends: [],
        };
        drafts.push(draft);
      }
      draft.ends.push(...ends.map(arrows => ({ target, arrows })));
      draft.notes.push(getCell(row, columns.notes));
      previous = { roundKey, endNumber };
    }

    for (const row of rows) errors.readLine(row, () => readRow(row));
    return buildRounds(drafts);
  },
};
