import { groupBy, mapValues, range, sumBy } from 'es-toolkit';
import { ARROWS_PER_END_RANGE } from '../../../core/protocol/entities/round';
import { MAX_ARROW_VALUE, sumArrowValues } from '../../../core/scoring';
import {
  findArrowValue,
  NO_POSITION,
  parseArrowValue,
  parseNumber,
} from './cellValues';
import { getCell, type CsvRow } from './csvTable';
import type { ParsedArrow } from './parsedFile';
import { LineRejection } from './parseErrors';
import type { SheetColumns } from './sheetColumns';

/** A dash separates arrows only between two of them; elsewhere it may mean a miss. */
const ARROW_SEPARATOR_PATTERN = /(?<=\w)\s*-\s*(?=\w)|[\s,;/=]+/;

/** After one arrow, an equal value is far more often a second arrow than a total. */
const MIN_TOTAL_INDEX = 2;

/** Fewer rows than this can add up by coincidence. */
const MIN_TOTAL_ROW_COUNT = 3;

interface TotalPosition {
  index: number;
  isCertain: boolean;
}

function parseArrow(text: string): ParsedArrow {
  const { value, isX } = parseArrowValue(text);
  return { value, isX, ...NO_POSITION };
}

const parsePoints = (text: string) => findArrowValue(text)?.value ?? NaN;

/** The numbers at `index` that equal the sum of the texts before them, or the running sum. */
function listTotals(rows: string[][], index: number): number[] {
  const getNumber = (texts: string[] = []) => parseNumber(texts[index] ?? '');
  return rows
    .filter((texts, rowIndex) => {
      const remainder =
        getNumber(texts) - sumBy(texts.slice(0, index), parsePoints);
      return remainder === 0 || remainder === getNumber(rows[rowIndex - 1]);
    })
    .map(texts => getNumber(texts));
}

/** The first index at which at least half of the equally long `rows` hold a total. */
function findTotalPosition(rows: string[][]): TotalPosition | null {
  const indexLimit = Math.min(
    rows[0]?.length ?? 0,
    ARROWS_PER_END_RANGE.max + 1,
  );
  for (const index of range(MIN_TOTAL_INDEX, indexLimit)) {
    const totals = listTotals(rows, index);
    const positiveTotals = totals.filter(total => total > 0);
    if (totals.length * 2 < rows.length || positiveTotals.length === 0)
      continue;
    const isCertain =
      totals.some(total => total > MAX_ARROW_VALUE) ||
      (totals.length === rows.length &&
        positiveTotals.length >= MIN_TOTAL_ROW_COUNT);
    if (isCertain || totals.length * 2 > rows.length)
      return { index, isCertain };
  }
  return null;
}

/** An "Arrows" column has no header for each arrow, so totals can follow without a header either. */
function createListParser(rows: CsvRow[], columns: SheetColumns) {
  const listColumns = columns.arrowsByEnd.flat();
  const listTexts = (row: CsvRow) =>
    listColumns
      .filter(column => column < row.cells.length)
      .flatMap(column => getCell(row, column).split(ARROW_SEPARATOR_PATTERN))
      .filter(Boolean);
  const totalPositionsByLength = mapValues(
    groupBy(rows.map(listTexts), texts => texts.length),
    findTotalPosition,
  );

  return (row: CsvRow): ParsedArrow[][] => {
    const texts = listTexts(row);
    const totalPosition = totalPositionsByLength[texts.length];
    const arrows = texts.slice(0, totalPosition?.index).map(parseArrow);
    if (totalPosition) {
      const totalText = texts[totalPosition.index] ?? '';
      const canBeArrow =
        findArrowValue(totalText) &&
        !(parseNumber(totalText) >= sumArrowValues(arrows));
      if (canBeArrow || !totalPosition.isCertain)
        throw new LineRejection('ambiguousTotal', totalText);
    }
    // Beside a larger total, a lone number under "Arrows" is a count of arrows.
    const isArrowCount =
      arrows.length === 1 &&
      parseNumber(getCell(row, columns.total)) > sumArrowValues(arrows);
    return isArrowCount ? [] : [arrows];
  };
}

function parseNumberedEnds(row: CsvRow, columns: SheetColumns) {
  return columns.arrowsByEnd.map(arrowColumns =>
    arrowColumns
      .map(column => getCell(row, column))
      .filter(Boolean)
      .map(parseArrow),
  );
}

/** Returns a function that reads the ends in one of `rows`. */
export function createEndParser(
  rows: CsvRow[],
  columns: SheetColumns,
): (row: CsvRow) => ParsedArrow[][] {
  const parseEnds = columns.isArrowList
    ? createListParser(rows, columns)
    : parseNumberedEnds;
  return row => {
    const ends = parseEnds(row, columns).filter(end => end.length > 0);
    if (ends.length === 0) throw new LineRejection('noArrows');
    // Anything but a total beyond the header means that the row's cells have shifted.
    const extraCell = row.cells.slice(columns.columnCount).find(Boolean);
    if (extraCell && parseNumber(extraCell) !== sumArrowValues(ends.flat()))
      throw new LineRejection('columnCount');
    return ends;
  };
}
