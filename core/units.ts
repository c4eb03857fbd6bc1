import { round } from 'es-toolkit';

export const METRES_PER_YARD = 0.9144;
export const CENTIMETRES_PER_INCH = 2.54;

export const DISTANCE_UNITS = ['m', 'yd'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const METRES_PER_UNIT: Record<DistanceUnit, number> = {
  m: 1,
  yd: METRES_PER_YARD,
};

export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return round(distance * METRES_PER_UNIT[unit], 6);
}

export function convertFromMetres(
  distanceM: number,
  unit: DistanceUnit,
): number {
  return round(distanceM / METRES_PER_UNIT[unit], 4);
}
