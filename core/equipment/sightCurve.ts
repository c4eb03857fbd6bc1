import { round, sortBy } from 'es-toolkit';
import { isInRange } from '../isInRange';
import type { NumberRange } from '../protocol/primitives';
import { fitMarks, type MarkFit, type MarkPoint } from './markFit';

const MIN_DISTANCE_FACTOR = 0.5;
const MAX_DISTANCE_FACTOR = 1.5;
const DISTANCE_DECIMALS = 8;
/** Closer marks, such as 18 m and 20 yd, differ by reading error only and determine no slope. */
const MIN_GAP_M = 0.5;
/** Above this fraction of the marked range, a gap more than doubles the error of a mark. */
const WIDE_GAP_FRACTION = 0.9;

interface DatedMark extends MarkPoint {
  /** Without it, a later array element is the newer mark. */
  createdAt?: string;
}

export interface SightCurve extends MarkFit {
  predictionRangeM: NumberRange;
  /** The gap between two marks in which the quadratic is ill-conditioned. */
  wideGapM: NumberRange | null;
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

/** The ranges of at least `MIN_GAP_M` between adjacent marks. */
function listGapsM(currentMarks: readonly MarkPoint[]): NumberRange[] {
  return currentMarks
    .map(({ distanceM }, index) => ({
      min: currentMarks[index - 1]?.distanceM ?? distanceM,
      max: distanceM,
    }))
    .filter(({ min, max }) => max - min >= MIN_GAP_M);
}

/** Linear through 2 separate distances and quadratic from 3. Returns null below 2. */
export function fitSightCurve(marks: readonly DatedMark[]): SightCurve | null {
  const currentMarks = selectCurrentMarks(marks);
  const gapsM = listGapsM(currentMarks);
  if (gapsM.length === 0) return null;
  const degree = gapsM.length === 1 ? 1 : 2;
  const fit = fitMarks(currentMarks, degree);
  const { min, max } = fit.markedRangeM;
  const isWideGap = (gapM: NumberRange) =>
    degree === 2 && gapM.max - gapM.min > WIDE_GAP_FRACTION * (max - min);
  return {
    ...fit,
    wideGapM: gapsM.find(isWideGap) ?? null,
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
