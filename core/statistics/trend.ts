import { round, sumBy } from 'es-toolkit';
import { linearRegression } from 'simple-statistics';
import { calculateStudentCdf, standardizeDifference } from './distributions';

/** The number of complete rounds below which there is not enough data. */
export const MIN_ROUND_COUNT = 3;
const SIGNIFICANCE_LEVEL = 0.05;
/** Removes floating-point error, so that constant values have a slope of exactly 0. */
const SLOPE_DECIMALS = 10;

export type TrendDirection = 'improving' | 'declining' | 'unclear';

export interface Trend {
  /** The least-squares change per round. */
  slope: number;
  /** The fitted value of the first round. */
  intercept: number;
  /** Two-sided, for a true slope of 0. */
  pValue: number;
  /** `unclear` unless the slope is significant. */
  direction: TrendDirection;
}

/** Regresses `values`, oldest first, on their index. Null below `MIN_ROUND_COUNT`. */
export function calculateTrend(
  values: readonly number[],
  { isLowerBetter = false } = {},
): Trend | null {
  const count = values.length;
  if (count < MIN_ROUND_COUNT) return null;

  const { m, b: intercept } = linearRegression(
    values.map((value, index) => [index, value]),
  );
  const slope = round(m, SLOPE_DECIMALS);
  const residualVariance =
    sumBy(values, (value, index) => (value - intercept - m * index) ** 2) /
    (count - 2);
  const indexSquareSum = (count * (count ** 2 - 1)) / 12;
  const t = standardizeDifference(
    slope,
    Math.sqrt(residualVariance / indexSquareSum),
  );
  // Scores are integers, so a few of them can lie exactly on a line. No fit is better
  // evidence than the chance, 2/n!, that n values come in ascending or descending order.
  const orderProbability = values.reduce(
    (probability, _value, index) => probability / (index + 1),
    2,
  );
  const pValue = Math.max(
    2 * calculateStudentCdf(-Math.abs(t), count - 2),
    orderProbability,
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
