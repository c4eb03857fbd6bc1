import { mean, median } from 'es-toolkit';
import { sampleStandardDeviation } from 'simple-statistics';
import type { Point } from '../scoring';

/** The Mahalanobis distance beyond which an arrow is a flyer. */
const FLYER_DISTANCE = 3;
const MIN_POINT_COUNT = 6;
const MAX_ITERATION_COUNT = 10;
/** Finer than a fingertip can plot. It keeps distances finite when points coincide. */
const MIN_SIGMA = 0.005;
const SIGMAS_PER_MEDIAN_DEVIATION = 1.4826;

const FLYER_EXPONENT = FLYER_DISTANCE ** 2 / 2;
/** The share of a normal group's σ that remains once its flyers are removed. */
const TRUNCATED_SIGMA_RATIO = Math.sqrt(
  1 - FLYER_EXPONENT / Math.expm1(FLYER_EXPONENT),
);
/** The diameter, in σ, of the ellipse that holds 90% of a normal group. */
const GROUP_DIAMETER_IN_SIGMAS = 2 * Math.sqrt(-2 * Math.log(0.1));

/** An axis-aligned bivariate normal distribution, in face radii. */
export interface GroupFit {
  center: Point;
  sigmaX: number;
  sigmaY: number;
}

type AxisEstimator = (values: number[]) => { center: number; sigma: number };

const estimateFromMedians: AxisEstimator = values => {
  const center = median(values);
  const deviation = median(values.map(value => Math.abs(value - center)));
  return { center, sigma: deviation * SIGMAS_PER_MEDIAN_DEVIATION };
};

const estimateFromInliers: AxisEstimator = values => ({
  center: mean(values),
  sigma: sampleStandardDeviation(values) / TRUNCATED_SIGMA_RATIO,
});

function fitAxes(
  points: readonly Point[],
  estimateAxis: AxisEstimator,
): GroupFit {
  const x = estimateAxis(points.map(point => point.x));
  const y = estimateAxis(points.map(point => point.y));
  return {
    center: { x: x.center, y: y.center },
    sigmaX: Math.max(x.sigma, MIN_SIGMA),
    sigmaY: Math.max(y.sigma, MIN_SIGMA),
  };
}

export function isFlyer(
  { x, y }: Point,
  { center, sigmaX, sigmaY }: GroupFit,
): boolean {
  const squaredDistance =
    ((x - center.x) / sigmaX) ** 2 + ((y - center.y) / sigmaY) ** 2;
  return squaredDistance > FLYER_DISTANCE ** 2;
}

/**
 * Starts from the medians, then refits without the flyers until their count is stable.
 * Returns null for fewer than 6 `points`.
 */
export function fitGroup(points: readonly Point[]): GroupFit | null {
  if (points.length < MIN_POINT_COUNT) return null;
  let fit = fitAxes(points, estimateFromMedians);
  let inlierCount = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const inliers = points.filter(point => !isFlyer(point, fit));
    if (inliers.length === inlierCount || inliers.length < 2) break;
    inlierCount = inliers.length;
    fit = fitAxes(inliers, estimateFromInliers);
  }
  return fit;
}

/** The axes, in face radii, of the ellipse that holds 90% of the fitted group. */
export function getGroupSize({ sigmaX, sigmaY }: GroupFit) {
  return {
    width: sigmaX * GROUP_DIAMETER_IN_SIGMAS,
    height: sigmaY * GROUP_DIAMETER_IN_SIGMAS,
  };
}
