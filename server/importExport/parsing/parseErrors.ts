import {
  IMPORT_LIMITS,
  type ImportFailure,
  type LineError,
} from '../../../core/protocol/imports';
import { truncateText } from './text';

const MAX_LISTED_ERROR_COUNT = 1000;
const MAX_VALUE_LENGTH = 60;

const FAILURE_MESSAGES: Record<ImportFailure['cause'], string> = {
  tooLarge: 'The file is too large: the limit is 50 MB, or 500 MB unzipped',
  tooManyLines: `The file has more than ${IMPORT_LIMITS.maxLineCount} lines`,
  undecodable: 'The file is not UTF-8 text. Save it as "CSV UTF-8"',
  unknownColumns:
    "No header row names date, distance and arrow columns, or has MyTargets' columns in their order",
  unclosedQuote: 'A quoted field is never closed',
  noScores: 'The file is empty, or has no rows below its header',
  severalArchers: 'The archer column holds more than one name',
  ambiguousDates:
    'The order of day and month is ambiguous. Set dateOrder to dayFirst or monthFirst',
  ambiguousTens:
    'A compound round may be inner-ten or ten-zone. Set tenRing to inner or whole',
  unknownArchive:
    'The archive is not a Nockline export. Save a spreadsheet as "CSV UTF-8"',
  damagedArchive: 'The archive is damaged',
  newerVersion: 'The version of the export is newer than EXPORT_VERSION',
  interrupted: 'The job no longer owns the import',
};

/** The whole file is refused. */
export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    const { cause, line, value } = failure;
    const details = [line && `line ${line}`, value].filter(Boolean).join(': ');
    super(FAILURE_MESSAGES[cause] + (details && ` (${details})`));
    this.name = 'ImportError';
    this.failure = failure;
  }
}

/** Thrown to leave one line out. It is not an `Error`, whose stack trace costs more than the line. */
export class LineRejection {
  readonly cause: LineError['cause'];
  readonly value: string;

  constructor(cause: LineError['cause'], value = '') {
    this.cause = cause;
    this.value = truncateText(value, MAX_VALUE_LENGTH);
  }
}

export class LineErrorCollector {
  readonly lineErrors: LineError[] = [];
  lineErrorCount = 0;

  /** Runs `readContent`, and records its `LineRejection` if it throws one. */
  readLine(
    { line, entryName }: Pick<LineError, 'line' | 'entryName'>,
    readContent: () => void,
  ): void {
    try {
      readContent();
    } catch (error) {
      if (!(error instanceof LineRejection)) throw error;
      this.lineErrorCount += 1;
      if (this.lineErrorCount <= MAX_LISTED_ERROR_COUNT)
        this.lineErrors.push({ entryName, line, ...error });
    }
  }
}
