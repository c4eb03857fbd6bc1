import { round, sortBy } from 'es-toolkit';
import { isInRange } from '../isInRange';
import type { NumberRange } from '../protocol/primitives';
import { calculateMarkTolerance, fitBallisticCurve } from './ballisticFit';
import { fitMarks, type MarkFit, type MarkPoint } from './markFit';

const MIN_DISTANCE_FACTOR = 0.5;
const MAX_DISTANCE_FACTOR = 1.5;
const DISTANCE_DECIMALS = 8;
/** Closer marks, such as 18 m and 20 yd, differ by reading error only and determine no slope. */
const MIN_GAP_M = 0.5;

interface DatedMark extends MarkPoint {
  /** Without it, a later array element is the newer mark. */
  createdAt?: string;
}

export interface SightCurve extends MarkFit {
  predictionRangeM: NumberRange;
  /** Whether the quadratic leaves the ballistic curve through the same marks at `distanceM`. */
  isImplausible(distanceM: number): boolean;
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

/** The size of the largest subset of `currentMarks` whose distances differ by `MIN_GAP_M` or more. */
function countSeparateDistances(currentMarks: readonly MarkPoint[]): number {
  let distanceCount = 0;
  let previousDistanceM = -Infinity;
  for (const { distanceM } of currentMarks) {
    if (distanceM - previousDistanceM < MIN_GAP_M) continue;
    distanceCount += 1;
    previousDistanceM = distanceM;
  }
  return distanceCount;
}

/** Linear through 2 separate distances and quadratic from 3. Returns null below 2. */
export function fitSightCurve(marks: readonly DatedMark[]): SightCurve | null {
  const currentMarks = selectCurrentMarks(marks);
  const distanceCount = countSeparateDistances(currentMarks);
  if (distanceCount < 2) return null;
  const degree = distanceCount === 2 ? 1 : 2;
  const fit = fitMarks(currentMarks, degree);
  const ballisticFit = fitBallisticCurve(currentMarks);
  const tolerance = calculateMarkTolerance(currentMarks);
  const { min, max } = fit.markedRangeM;
  return {
    ...fit,
    isImplausible: distanceM =>
      degree === 2 &&
      Math.abs(fit.getMark(distanceM) - ballisticFit.getMark(distanceM)) >
        tolerance,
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
