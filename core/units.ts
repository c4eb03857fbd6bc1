import { round } from 'es-toolkit';
import type { UnitSystem } from './protocol/entities/profile';
import type { NumberRange } from './protocol/primitives';

const METRES_PER_YARD = 0.9144;
const CENTIMETRES_PER_INCH = 2.54;

export const DISTANCE_UNITS = ['m', 'yd'] as const;
export const SPEED_UNITS = ['mps', 'kph', 'mph'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** The size of each unit in metres, or in metres per second. */
const UNIT_SIZES = {
  mm: 0.001,
  cm: 0.01,
  in: CENTIMETRES_PER_INCH / 100,
  m: 1,
  yd: METRES_PER_YARD,
  mps: 1,
  kph: 1 / 3.6,
  mph: 0.44704,
};

export type Unit = keyof typeof UNIT_SIZES;

const IMPERIAL_UNITS = {
  mm: 'in',
  cm: 'in',
  in: 'in',
  m: 'yd',
  mps: 'mph',
} as const;

export type StoredUnit = keyof typeof IMPERIAL_UNITS;

const STORED_DECIMALS = 8;
const MAX_TYPED_DECIMALS = 4;
const DISPLAY_DECIMALS = 2;

/** A value stored in inches, as arrows are sold worldwide, stays in inches in both systems. */
export function getDisplayUnit<Stored extends StoredUnit>(
  storedUnit: Stored,
  units: UnitSystem,
): Stored | (typeof IMPERIAL_UNITS)[Stored] {
  return units === 'metric' ? storedUnit : IMPERIAL_UNITS[storedUnit];
}

/** `fromUnit` and `toUnit` must have the same dimension. */
export function convertUnit(
  value: number,
  fromUnit: Unit,
  toUnit: Unit,
): number {
  return round(
    (value * UNIT_SIZES[fromUnit]) / UNIT_SIZES[toUnit],
    STORED_DECIMALS,
  );
}

/** The number as typed, if `value` was typed in `displayUnit`; otherwise rounded to 2 decimals. */
export function convertForDisplay(
  value: number,
  storedUnit: Unit,
  displayUnit: Unit,
): number {
  const converted = convertUnit(value, storedUnit, displayUnit);
  const typedValue = round(converted, MAX_TYPED_DECIMALS);
  return convertUnit(typedValue, displayUnit, storedUnit) === value
    ? typedValue
    : round(converted, DISPLAY_DECIMALS);
}

/** Rounds inward, so that both converted bounds are inside the original range. */
export function convertRange(
  { min, max }: NumberRange,
  fromUnit: Unit,
  toUnit: Unit,
): NumberRange {
  const scale = 10 ** DISPLAY_DECIMALS;
  return {
    min: Math.ceil(convertUnit(min * scale, fromUnit, toUnit)) / scale,
    max: Math.floor(convertUnit(max * scale, fromUnit, toUnit)) / scale,
  };
}

export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return convertUnit(distance, unit, 'm');
}

export function convertFromMetres(
  distanceM: number,
  unit: DistanceUnit,
): number {
  return round(convertUnit(distanceM, 'm', unit), MAX_TYPED_DECIMALS);
}
