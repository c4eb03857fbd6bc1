import { range, round, sum, sumBy } from 'es-toolkit';
import {
  weightedLinearRegression,
  weightedMean,
  weightedVariance,
} from 'simple-statistics';
import { calculateStudentCdf, standardizeDifference } from './distributions';

/** The number of complete rounds below which there is not enough data. */
export const MIN_ROUND_COUNT = 3;
const SIGNIFICANCE_LEVEL = 0.05;
/** Removes floating-point error, so that constant values have a slope of exactly 0. */
const SLOPE_DECIMALS = 10;

export type TrendDirection = 'improving' | 'declining' | 'unclear';

export interface Trend {
  /** The weighted least-squares change per round. */
  slope: number;
  /** The fitted value of the first round. */
  intercept: number;
  /** Two-sided, for a true slope of 0. */
  pValue: number;
  /** `unclear` unless the slope is significant. */
  direction: TrendDirection;
}

/** The two-sided p-value of the slope of `count` values, from its effect size. */
function calculatePValue(effectSize: number, count: number): number {
  if (count < MIN_ROUND_COUNT) return 1;
  const t = effectSize * Math.sqrt(count - 2);
  // Scores are integers, so a few of them can lie exactly on a line. No fit is better
  // evidence than the chance, 2/n!, that n values come in ascending or descending order.
  const orderProbability = range(count).reduce(
    (probability, index) => probability / (index + 1),
    2,
  );
  return Math.max(
    2 * calculateStudentCdf(-Math.abs(t), count - 2),
    orderProbability,
  );
}

/** Regresses `values`, oldest first, on their index. Null below `MIN_ROUND_COUNT`. */
export function calculateTrend(
  values: readonly number[],
  { isLowerBetter = false, weights = values.map(() => 1) } = {},
): Trend | null {
  if (values.length < MIN_ROUND_COUNT) return null;

  const { m, b: intercept } = weightedLinearRegression(
    values.map((value, index) => [index, value]),
    weights,
  );
  const slope = round(m, SLOPE_DECIMALS);
  const totalWeight = sum(weights);
  // Variation between days does not shrink with a round's weight. The residuals of the
  // heavy rounds therefore set the error, and Kish's effective count the degrees of freedom.
  const residualVariance = weightedMean(
    values.map(
      (value, index) =>
        (weights[index] ?? 0) * (value - intercept - m * index) ** 2,
    ),
    weights,
  );
  const effectiveCount =
    totalWeight ** 2 / sumBy(weights, weight => weight ** 2);
  const indexSquareSum =
    totalWeight * weightedVariance(range(values.length), weights);
  const pValue = calculatePValue(
    standardizeDifference(
      slope,
      Math.sqrt((effectiveCount * residualVariance) / indexSquareSum),
    ),
    Math.round(effectiveCount),
  );

  const isBetter = isLowerBetter ? slope < 0 : slope > 0;
  const change = isBetter ? 'improving' : 'declining';
  return {
    slope,
    intercept,
    pValue,
    direction: pValue < SIGNIFICANCE_LEVEL ? change : 'unclear',
  };
}
