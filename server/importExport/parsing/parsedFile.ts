import type { Fields } from '../../../core/protocol/entities/defineEntity';
import type { EntityName } from '../../../core/protocol/entities/registry';
import type { RoundFields } from '../../../core/protocol/entities/round';
import type {
  DateOrder,
  FileFormat,
  LineError,
  TenRing,
} from '../../../core/protocol/imports';
import type { ArrowValue, OptionalPosition } from '../../../core/scoring';
import type { DistanceUnit } from '../../../core/units';

export interface ParseOptions {
  /** Needed only if no date in the file shows whether the day or the month comes first. */
  dateOrder: DateOrder | null;
  /** Needed only if a compound bow's indoor round does not show which ring scored 10. */
  tenRing: TenRing | null;
  /** `bowName` is empty if the file names no bow. */
  isCompoundBow(bowName: string): boolean;
  /** For dates and times that name no zone. */
  timeZone: string;
  /** For distances that name no unit. */
  distanceUnit: DistanceUnit;
}

export interface ParsedArrow extends ArrowValue, OptionalPosition {
  /** The arrow's position in its end by default. */
  index?: number;
}

interface ParsedEnd {
  index: number;
  distanceM: number | null;
  arrows: ParsedArrow[];
}

export interface ParsedRound {
  /** Identifies the round in every copy of the file. In an export, it is the record's id. */
  sourceId: string;
  fields: RoundFields;
  /** Links the round to the account's setup of this name, if there is one. */
  setupName?: string;
  total: number;
  ends: ParsedEnd[];
}

export interface ParsedRecord {
  entity: EntityName;
  sourceId: string;
  fields: Fields;
}

export interface FileContent {
  format: FileFormat;
  /** The account that an export was taken from. */
  sourceAccountId?: string;
  rounds: ParsedRound[];
  /** Records other than rounds and ends. */
  records: ParsedRecord[];
}

export interface ParsedFile extends FileContent {
  /** The first `MAX_LISTED_ERROR_COUNT` of `lineErrorCount`. */
  lineErrors: LineError[];
  lineErrorCount: number;
}
