import { range, union } from 'es-toolkit';
import { isInRange } from '../isInRange';
import { convertToMetres, type DistanceUnit } from '../units';
import type { MarkPoint } from './markFit';
import { readSightCurve, type SightCurve } from './sightCurve';

const REGULAR_DISTANCES = range(5, 105, 5);
const CARD_DISTANCES: Record<DistanceUnit, number[]> = {
  m: [...REGULAR_DISTANCES, 18],
  yd: REGULAR_DISTANCES,
};

export interface SightSetting extends MarkPoint {
  isMeasured: boolean;
  /** The reason that a prediction is less reliable than an ordinary interpolation. */
  uncertainty: 'extrapolated' | 'implausible' | null;
}

function getUncertainty(
  { markedRangeM, isImplausible }: SightCurve,
  distanceM: number,
): SightSetting['uncertainty'] {
  if (!isInRange(distanceM, markedRangeM)) return 'extrapolated';
  return isImplausible(distanceM) ? 'implausible' : null;
}

/** The measured mark at `distanceM` if there is one, otherwise the prediction or null. */
export function getSightSetting(
  currentMarks: readonly MarkPoint[],
  curve: SightCurve | null,
  distanceM: number,
): SightSetting | null {
  const measured = currentMarks.find(point => point.distanceM === distanceM);
  if (measured)
    return {
      distanceM,
      mark: measured.mark,
      isMeasured: true,
      uncertainty: null,
    };
  if (!curve) return null;
  const mark = readSightCurve(curve, distanceM);
  const uncertainty = getUncertainty(curve, distanceM);
  return mark === null
    ? null
    : { distanceM, mark, isMeasured: false, uncertainty };
}

/** The marked distances, and each usual distance in `unit` that has a prediction, ascending. */
export function buildSightCard(
  currentMarks: readonly MarkPoint[],
  curve: SightCurve | null,
  unit: DistanceUnit,
): SightSetting[] {
  return union(
    CARD_DISTANCES[unit].map(distance => convertToMetres(distance, unit)),
    currentMarks.map(point => point.distanceM),
  )
    .sort((a, b) => a - b)
    .flatMap(
      distanceM => getSightSetting(currentMarks, curve, distanceM) ?? [],
    );
}
