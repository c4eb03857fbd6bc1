import { clamp } from 'es-toolkit';
import { isInRange } from '../../../core/isInRange';
import { parseDecimal } from '../../../core/parseDecimal';
import { MAX_COORDINATE } from '../../../core/protocol/entities/end';
import {
  DISTANCE_RANGE_M,
  FACE_DIAMETER_RANGE_CM,
  type Stage,
} from '../../../core/protocol/entities/round';
import {
  MAX_ARROW_VALUE,
  MISS,
  type ArrowValue,
  type OptionalPosition,
} from '../../../core/scoring';
import { convertUnit, type DistanceUnit } from '../../../core/units';
import { LineRejection } from './parseErrors';
import { normalizeLabel } from './text';

const FEET_PER_YARD = 3;
const MAX_NUMBER_LENGTH = 40;
const QUANTITY_PATTERN = /^([\d.,]*)(.*)$/s;

const UNIT_PATTERNS = {
  m: /^(m|met(re|er)s?)$/,
  yd: /^(y|yds?|yards?)$/,
  ft: /^(ft|feet|foot)$/,
  cm: /^cm$/,
  in: /^(in|inch|inches)$/,
};

export type LengthUnit = keyof typeof UNIT_PATTERNS;
type Distance = Pick<Stage, 'distanceM' | 'distanceUnit'>;

export const NO_POSITION: OptionalPosition = { x: null, y: null };
export const UNMARKED_DISTANCE: Distance = {
  distanceM: null,
  distanceUnit: 'm',
};

export function findLengthUnit(text: string): LengthUnit | undefined {
  const label = normalizeLabel(text);
  const units = Object.keys(UNIT_PATTERNS) as LengthUnit[];
  return units.find(unit => UNIT_PATTERNS[unit].test(label));
}

/** Like `parseDecimal`, with an optional exponent. Blank text is NaN. */
export function parseNumber(text: string): number {
  if (text.length > MAX_NUMBER_LENGTH) return NaN;
  const [, mantissa, exponent] = /^([^e]+)e([+-]?\d+)$/i.exec(text) ?? [];
  const value = parseDecimal(mantissa ?? text) ?? NaN;
  return exponent ? Number(`${value}e${exponent}`) : value;
}

/** The number and the unit of text such as "20 yd". */
export function splitLength(text: string): [number, LengthUnit | undefined] {
  const [, digits = '', suffix = ''] =
    QUANTITY_PATTERN.exec(text.normalize('NFKC')) ?? [];
  return [parseNumber(digits), findLengthUnit(suffix)];
}

/** Feet become yards. An unknown unit gives NaN. */
function parseLength(text: string, defaultUnit: LengthUnit) {
  const bareValue = parseNumber(text);
  const [value, unit] = Number.isNaN(bareValue)
    ? splitLength(text)
    : [bareValue, defaultUnit];
  if (unit === 'ft')
    return { value: value / FEET_PER_YARD, unit: 'yd' as const };
  return unit ? { value, unit } : { value: NaN, unit: 'm' as const };
}

/** Reads "18", "18 m", "20yd" or "60 ft". */
export function parseDistance(text: string, defaultUnit: LengthUnit): Distance {
  const { value, unit } = parseLength(text, defaultUnit);
  const distanceM = convertUnit(value, unit, 'm');
  if (!isInRange(distanceM, DISTANCE_RANGE_M))
    throw new LineRejection('distance', text);
  const distanceUnit: DistanceUnit = unit === 'yd' ? 'yd' : 'm';
  return { distanceM, distanceUnit };
}

/** Reads "40", "40 cm" or "16in". Null if `text` is not the size of a face. */
export function findFaceDiameterCm(text: string): number | null {
  const { value, unit } = parseLength(text, 'cm');
  const diameterCm = convertUnit(value, unit, 'cm');
  return isInRange(diameterCm, FACE_DIAMETER_RANGE_CM) ? diameterCm : null;
}

/** Like `findFaceDiameterCm`, but only a blank cell is null. */
export function parseFaceDiameterCm(text: string): number | null {
  if (text === '') return null;
  const diameterCm = findFaceDiameterCm(text);
  if (diameterCm === null) throw new LineRejection('face', text);
  return diameterCm;
}

/** Null if `text` is not the score of an arrow. */
export function findArrowValue(text: string): ArrowValue | null {
  if (/^(x|10x)$/i.test(text)) return { value: 10, isX: true };
  if (/^(m|miss)$/i.test(text)) return MISS;
  const value = parseNumber(text);
  return Number.isInteger(value) && value >= 0 && value <= MAX_ARROW_VALUE
    ? { value, isX: false }
    : null;
}

export function parseArrowValue(text: string): ArrowValue {
  const arrowValue = findArrowValue(text);
  if (!arrowValue) throw new LineRejection('score', text);
  return arrowValue;
}

/** Multiplies the cell's number by `scale`. */
export function parseCoordinate(text: string, scale = 1): number {
  const value = parseNumber(text) * scale;
  if (!Number.isFinite(value)) throw new LineRejection('position', text);
  // Adding 0 turns -0 into 0.
  return clamp(value, -MAX_COORDINATE, MAX_COORDINATE) + 0;
}

/** Reads the number of an end or of a block of ends. */
export function parseOrdinal(text: string): number {
  const ordinal = parseNumber(text);
  if (!Number.isInteger(ordinal) || ordinal < 0)
    throw new LineRejection('endNumber', text);
  return ordinal;
}
