import { CsvError, parse } from 'csv-parse/sync';
import { attempt, dropRightWhile } from 'es-toolkit';
import type { FileFormat } from '../../../core/protocol/imports';
import type { ParseOptions } from './parsedFile';
import { ImportError, type LineErrorCollector } from './parseErrors';
import type { RoundDraft } from './roundDraft';
import { normalizeLabel } from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINE_COUNT = 100;
const MAX_HEADER_LENGTH = 20_000;
const MAX_COLUMN_COUNT = 300;

const PARSER_OPTIONS = {
  relax_quotes: true,
  relax_column_count: true,
  skip_empty_lines: true,
  ltrim: true,
};

export interface CsvRow {
  /** Counted from 1. For a row that spans several lines, the last. */
  line: number;
  /** Trimmed, and without trailing blank cells. */
  cells: string[];
}

interface CsvTable {
  /** The header's cells after `normalizeLabel`. */
  labels: string[];
  rows: CsvRow[];
}

export interface CsvLayout {
  format: FileFormat;
  matchesHeader(labels: string[]): boolean;
  /** Turns a line that the source wrote as invalid CSV into valid CSV. */
  repairLine?(line: string, header: CsvHeader): string;
  readDrafts(
    table: CsvTable,
    options: ParseOptions,
    errors: LineErrorCollector,
  ): RoundDraft[];
}

export interface CsvHeader {
  layout: CsvLayout;
  lineIndex: number;
  delimiter: string;
  cells: string[];
  labels: string[];
}

function trimCells(cells: string[]): string[] {
  return dropRightWhile(
    cells.map(cell => cell.trim()),
    cell => cell === '',
  );
}

/** The text of a cell; empty if the row is shorter or `columnIndex` is -1. */
export function getCell({ cells }: CsvRow, columnIndex: number): string {
  return columnIndex < 0 ? '' : (cells[columnIndex] ?? '');
}

export function isSummaryLabel(cell: string): boolean {
  return /^((sub|grand |round )?totals?|sum|average|mean):?$/i.test(cell);
}

/** False for a blank row, a ruled line, a repeat of the header, or a total that was added below the rows. */
function isDataRow(cells: string[], header: CsvHeader): boolean {
  const [firstCell = '', secondCell = ''] = cells;
  return (
    cells.some(cell => /[\p{L}\p{N}]/u.test(cell)) &&
    cells.some((cell, index) => cell !== header.cells[index]) &&
    !(secondCell === '' && isSummaryLabel(firstCell))
  );
}

/** Finds the first line that, split by any delimiter, is the header of one of `layouts`. */
export function findHeader(lines: string[], layouts: CsvLayout[]): CsvHeader {
  const candidates = lines.slice(0, MAX_PREAMBLE_LINE_COUNT);
  for (const [lineIndex, line] of candidates.entries()) {
    for (const delimiter of DELIMITERS) {
      const [, records] = attempt(() =>
        parse(line.slice(0, MAX_HEADER_LENGTH), {
          ...PARSER_OPTIONS,
          delimiter,
        }),
      );
      const cells = trimCells(records?.[0] ?? []);
      if (cells.length > MAX_COLUMN_COUNT) continue;
      const labels = cells.map(normalizeLabel);
      const layout = layouts.find(other => other.matchesHeader(labels));
      if (layout) return { layout, lineIndex, delimiter, cells, labels };
    }
  }
  const isEmpty = lines.every(line => line.trim() === '');
  throw new ImportError({ cause: isEmpty ? 'noScores' : 'unknownColumns' });
}

/** The data rows below `header`. */
export function readRows(lines: string[], header: CsvHeader): CsvRow[] {
  const { layout, delimiter, lineIndex } = header;
  const headerLine = lineIndex + 1;
  const text = lines
    .slice(headerLine)
    .map(line => layout.repairLine?.(line, header) ?? line)
    .join('\n');
  const rows: CsvRow[] = [];
  try {
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      record_delimiter: '\n',
      on_record(record: string[], context) {
        const cells = trimCells(record);
        if (isDataRow(cells, header))
          rows.push({ line: headerLine + context.lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const lastLine = rows.at(-1)?.line ?? headerLine;
    const quoteIndex = lines.findIndex(
      (line, index) => index >= lastLine && line.includes('"'),
    );
    throw new ImportError({ cause: 'unclosedQuote', line: quoteIndex + 1 });
  }
  return rows;
}
