import { uniq, uniqBy } from 'es-toolkit';
import {
  findLengthUnit,
  parseDistance,
  parseFaceDiameterCm,
  parseNumber,
  splitLength,
  type LengthUnit,
} from './cellValues';
import {
  getCell,
  isSummaryLabel,
  type CsvLayout,
  type CsvRow,
} from './csvTable';
import { createDateParser, findTimeOfDayMs } from './dates';
import { assertScorable } from './inferScoringSystem';
import {
  ImportError,
  LineRejection,
  type LineErrorCollector,
} from './parseErrors';
import type { DraftEnd, DraftTarget, RoundDraft } from './roundDraft';
import { createEndParser } from './sheetArrows';
import { findSheetColumns, type SheetColumns } from './sheetColumns';
import { findStatedSystems, inferSheetSystems } from './sheetScoring';
import { normalizeLabel } from './text';

interface SheetLine {
  line: number;
  ends: DraftEnd[];
}

interface SheetRound extends Omit<RoundDraft, 'ends'> {
  lines: SheetLine[];
}

function isSummaryRow(row: CsvRow, columns: SheetColumns): boolean {
  return [row.cells.find(Boolean) ?? '', getCell(row, columns.end)].some(
    isSummaryLabel,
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
 * face, scoring and bow carry over only within one date.
 */
function fillRepeatedCells(rows: CsvRow[], columns: SheetColumns): CsvRow[] {
  const { date, distance, unit, face, scoring, name, setup } = columns;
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
      ...(isSameDate ? [face, scoring, name, setup] : []),
    ]) {
      const text = getCell(previous, column);
      if (text !== '') cells[column] ||= text;
    }
    previous = { line: row.line, cells };
    return previous;
  });
}

/** `scoringSystems` is empty unless the row states its scoring. */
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
    scoringSystems: findStatedSystems(getCell(row, columns.scoring)) ?? [],
  };
}

/** Sets the scoring of each end that states none, and rejects the lines whose values contradict it. */
function resolveScoring(
  { lines, ...round }: SheetRound,
  errors: LineErrorCollector,
): RoundDraft {
  const roundSystems = inferSheetSystems(
    lines.flatMap(line => line.ends),
    round.formatName,
  );
  function resolveEnd({ target, arrows }: DraftEnd): DraftEnd {
    const scoringSystems =
      target.scoringSystems.length > 0 ? target.scoringSystems : roundSystems;
    assertScorable(scoringSystems, arrows);
    return { target: { ...target, scoringSystems }, arrows };
  }
  const ends: DraftEnd[] = [];
  for (const line of lines)
    errors.readLine(line, () => ends.push(...line.ends.map(resolveEnd)));
  return { ...round, ends };
}

/** A hand-kept sheet: a date, a distance and one end a row. */
export const sheetLayout: CsvLayout = {
  format: 'sheet',
  matchesHeader(labels) {
    const { date, distance, arrowsByEnd } = findSheetColumns(labels);
    return date >= 0 && distance >= 0 && arrowsByEnd.flat().length > 0;
  },
  readDrafts(table, { dateOrder, timeZone, distanceUnit }, errors) {
    const columns = findSheetColumns(table.labels);
    const rows = fillRepeatedCells(
      table.rows.filter(row => !isSummaryRow(row, columns)),
      columns,
    );
    assertSingleArcher(rows, columns);
    const unitsByDistance = findUnitsByDistance(rows, columns);
    const parseDate = createDateParser(rows, columns.date, dateOrder);
    const parseEnds = createEndParser(rows, columns);
    const rounds: SheetRound[] = [];
    let previous = { roundKey: '', endNumber: NaN };

    function readRow(row: CsvRow) {
      const dateCell = getCell(row, columns.date);
      const date = parseDate(dateCell);
      const target = parseTarget(
        row,
        columns,
        columns.headerUnit ??
          unitsByDistance.get(parseNumber(getCell(row, columns.distance))) ??
          distanceUnit,
      );
      const ends = parseEnds(row).map(arrows => ({ target, arrows }));
      const name = getCell(row, columns.name);
      const setupName = getCell(row, columns.setup);
      const roundKey = [date, name, setupName].map(normalizeLabel).join();
      const endNumber = parseEndNumber(getCell(row, columns.end));

      let round = rounds.at(-1);
      // Ends are often numbered afresh at each distance of one round.
      const hasRestarted =
        endNumber < previous.endNumber &&
        target.distanceM === round?.lines.at(-1)?.ends[0]?.target.distanceM;
      if (!round || roundKey !== previous.roundKey || hasRestarted) {
        round = {
          line: row.line,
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
          lines: [],
        };
        rounds.push(round);
      }
      round.lines.push({ line: row.line, ends });
      round.notes.push(getCell(row, columns.notes));
      previous = { roundKey, endNumber };
    }

    for (const row of rows) errors.readLine(row, () => readRow(row));
    const drafts = rounds.map(round => resolveScoring(round, errors));
    errors.lineErrors.sort((a, b) => a.line - b.line);
    return drafts.filter(draft => draft.ends.length > 0);
  },
};
