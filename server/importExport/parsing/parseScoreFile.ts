import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import { arrowsCsvLayout } from './arrowsCsvLayout';
import { buildRounds } from './buildRounds';
import { findHeader, readRows } from './csvTable';
import { decodeLines } from './decodeLines';
import { myTargetsLayout } from './myTargetsLayout';
import type { FileContent, ParsedFile, ParseOptions } from './parsedFile';
import { ImportError, LineErrorCollector } from './parseErrors';
import { isZipArchive, readArchive } from './readArchive';
import { sheetLayout } from './sheetLayout';

/** From the most specific header to the least. */
const LAYOUTS = [arrowsCsvLayout, myTargetsLayout, sheetLayout];

function readCsv(
  bytes: Uint8Array,
  options: ParseOptions,
  errors: LineErrorCollector,
): FileContent {
  const lines = decodeLines(bytes);
  const header = findHeader(lines, LAYOUTS);
  const { layout, labels } = header;
  const rows = readRows(lines, header);
  const rounds = buildRounds(
    layout.readDrafts({ labels, rows }, options, errors),
    options,
  );
  if (rounds.length === 0 && errors.lineErrorCount === 0)
    throw new ImportError({ cause: 'noScores' });
  return { format: layout.format, rounds, records: [] };
}

/**
 * Reads a MyTargets CSV, a hand-kept sheet, or a Nockline export or its `arrows.csv`.
 * Throws an `ImportError` for a file that cannot be read at all.
 */
export function parseScoreFile(
  bytes: Uint8Array,
  {
    dateOrder = null,
    tenRing = null,
    isCompoundBow = () => false,
    timeZone = 'UTC',
    distanceUnit = 'm',
  }: Partial<ParseOptions> = {},
): ParsedFile {
  if (bytes.length > IMPORT_LIMITS.maxSizeBytes)
    throw new ImportError({ cause: 'tooLarge' });
  const errors = new LineErrorCollector();
  const content = isZipArchive(bytes)
    ? readArchive(bytes, errors)
    : readCsv(
        bytes,
        { dateOrder, tenRing, isCompoundBow, timeZone, distanceUnit },
        errors,
      );
  const { lineErrors, lineErrorCount } = errors;
  return { ...content, lineErrors, lineErrorCount };
}
