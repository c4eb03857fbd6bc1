import { sumBy } from 'es-toolkit';
import {
  BIAS_THRESHOLD,
  calculateCentroid,
  calculateRadius,
  hasPosition,
  type OptionalPosition,
  type Point,
} from '../scoring';

const MIN_ARROW_COUNT = 6;
const SIGNIFICANCE_LEVEL = 0.01;
/** Added to the scatter matrix's diagonal, so that collinear points leave it invertible. */
const REGULARIZATION = 1e-9;

interface BiasEvidence {
  arrowCount: number;
  centroid: Point;
  /** For the null hypothesis of a centred normal group of any shape. */
  pValue: number;
  /** Whether the evidence justifies a sight move. */
  isSignificant: boolean;
}

/**
 * The larger p-value of two tests. The F(2, 2n − 2) test assumes a circular group and
 * rejects an elongated one too often; Hotelling's T² is exact for any covariance.
 */
function calculatePValue(points: readonly Point[], { x, y }: Point): number {
  const count = points.length;
  const xx = sumBy(points, point => (point.x - x) ** 2) + REGULARIZATION;
  const yy = sumBy(points, point => (point.y - y) ** 2) + REGULARIZATION;
  const xy = sumBy(points, point => (point.x - x) * (point.y - y));
  const circularRatio = (x * x + y * y) / (xx + yy);
  const hotellingRatio =
    (yy * x * x - 2 * xy * x * y + xx * y * y) / (xx * yy - xy * xy);
  return Math.max(
    (1 + count * circularRatio) ** (1 - count),
    (1 + count * hotellingRatio) ** (1 - count / 2),
  );
}

/** Returns null unless at least two of `arrows` have a position. */
export function calculateBiasEvidence(
  arrows: readonly OptionalPosition[],
): BiasEvidence | null {
  const points = arrows.filter(hasPosition);
  if (points.length < 2) return null;
  const centroid = calculateCentroid(points);
  const pValue = calculatePValue(points, centroid);
  return {
    arrowCount: points.length,
    centroid,
    pValue,
    isSignificant:
      points.length >= MIN_ARROW_COUNT &&
      calculateRadius(centroid) > BIAS_THRESHOLD &&
      pValue < SIGNIFICANCE_LEVEL,
  };
}
