import { range, sumBy } from 'es-toolkit';
import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { MarkPoint } from './markFit';

/** The relative increase, per metre, of the launch angle that drag causes. */
const DRAG_PER_M = 0.002;
/** The distances below which the eye's height above the arrow can reverse the marks. */
const PARALLAX_DISTANCES_M = range(0, 22, 2);
const TOLERANCE_SPAN_FRACTION = 0.04;
const TOLERANCE_DISTANCE_M = 1.5;

interface BallisticFit {
  residualSquareSum: number;
  getMark(distanceM: number): number;
}

/**
 * The least-squares fit among the shapes that an arrow's flight can give to sight marks.
 * Unlike a quadratic, it has a bounded curvature, so it cannot follow a wrong first or last mark.
 */
export function fitBallisticCurve(marks: readonly MarkPoint[]): BallisticFit {
  return PARALLAX_DISTANCES_M.map(parallaxM => {
    const getRelativeAngle = (distanceM: number) =>
      distanceM * (1 + DRAG_PER_M * distanceM) + parallaxM ** 2 / distanceM;
    const convertAngleToMark = linearRegressionLine(
      linearRegression(
        marks.map(({ distanceM, mark }) => [getRelativeAngle(distanceM), mark]),
      ),
    );
    const getMark = (distanceM: number) =>
      convertAngleToMark(getRelativeAngle(distanceM));
    const residualSquareSum = sumBy(
      marks,
      ({ distanceM, mark }) => (getMark(distanceM) - mark) ** 2,
    );
    return { getMark, residualSquareSum };
  }).reduce((bestFit, fit) =>
    fit.residualSquareSum < bestFit.residualSquareSum ? fit : bestFit,
  );
}

/** The maximum minus the minimum of one field of `marks`. */
export function calculateSpan(
  marks: readonly MarkPoint[],
  fieldName: keyof MarkPoint,
): number {
  const values = marks.map(point => point[fieldName]);
  return Math.max(...values) - Math.min(...values);
}

/** The largest deviation from the curve that counts as measurement noise, on the scale of `marks`. */
export function calculateMarkTolerance(marks: readonly MarkPoint[]): number {
  return (
    calculateSpan(marks, 'mark') *
    Math.max(
      TOLERANCE_SPAN_FRACTION,
      TOLERANCE_DISTANCE_M / calculateSpan(marks, 'distanceM'),
    )
  );
}
