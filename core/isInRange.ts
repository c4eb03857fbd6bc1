import type { NumberRange } from './protocol/primitives';

/** Includes both bounds. False for NaN. */
export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
