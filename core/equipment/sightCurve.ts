import { round, sortBy } from 'es-toolkit';
import { isInRange } from '../isInRange';
import type { NumberRange } from '../protocol/primitives';
import { fitMarks, type MarkFit, type MarkPoint } from './markFit';

const MIN_DISTANCE_FACTOR = 0.5;
const MAX_DISTANCE_FACTOR = 1.5;
const DISTANCE_DECIMALS = 8;

export interface DatedMark extends MarkPoint {
  /** Without it, a later array element is the newer mark. */
  createdAt?: string;
}

export interface SightCurve extends MarkFit {
  predictionRangeM: NumberRange;
}

/** The newest mark at each distance, by ascending distance. */
export function selectCurrentMarks<Mark extends DatedMark>(
  marks: readonly Mark[],
): Mark[] {
  const oldestFirst = sortBy(marks, [mark => mark.createdAt ?? '']);
  const marksByDistance = new Map(
    oldestFirst.map(mark => [mark.distanceM, mark]),
  );
  return [...marksByDistance.values()].sort(
    (a, b) => a.distanceM - b.distanceM,
  );
}

/** Linear through 2 distances and quadratic from 3. Returns null below 2. */
export function fitSightCurve(marks: readonly DatedMark[]): SightCurve | null {
  const currentMarks = selectCurrentMarks(marks);
  if (currentMarks.length < 2) return null;
  const fit = fitMarks(currentMarks, currentMarks.length === 2 ? 1 : 2);
  const { min, max } = fit.markedRangeM;
  return {
    ...fit,
    predictionRangeM: {
      min: round(min * MIN_DISTANCE_FACTOR, DISTANCE_DECIMALS),
      max: round(max * MAX_DISTANCE_FACTOR, DISTANCE_DECIMALS),
    },
  };
}

/** Returns null outside `predictionRangeM` and beyond the quadratic's vertex. */
export function readSightCurve(
  curve: SightCurve,
  distanceM: number,
): number | null {
  return isInRange(distanceM, curve.predictionRangeM) &&
    !curve.isReversed(distanceM)
    ? curve.getMark(distanceM)
    : null;
}

export function predictSightMark(
  marks: readonly DatedMark[],
  distanceM: number,
): { mark: number } | null {
  const curve = fitSightCurve(marks);
  const mark = curve && readSightCurve(curve, distanceM);
  return mark === null ? null : { mark };
}
