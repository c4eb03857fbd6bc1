import type { CoordinateSums } from '../protocol/entities/round';
import { BIAS_THRESHOLD, calculateRadius, type Point } from '../scoring';

const MIN_ARROW_COUNT = 6;
const SIGNIFICANCE_LEVEL = 0.01;

interface BiasEvidence {
  arrowCount: number;
  centroid: Point;
  /** The probability that a centred, circular group has a centroid this far out. */
  pValue: number;
  /** Whether the evidence justifies a sight move. */
  isSignificant: boolean;
}

/**
 * The F(2, 2n − 2) test of a centred group, whose tail is (1 + n·d²/SS)^−(n−1).
 * Takes `sumCoordinates(points)` or a stage's tally. Returns null below two arrows.
 */
export function calculateBiasEvidence({
  count,
  x,
  y,
  xx,
  yy,
}: CoordinateSums): BiasEvidence | null {
  if (count < 2) return null;
  const centroid = { x: x / count, y: y / count };
  const offset = calculateRadius(centroid);
  const offsetSquareSum = count * offset ** 2;
  const residualSquareSum = Math.max(xx + yy - offsetSquareSum, 0);
  const pValue =
    offset === 0 ? 1 : (1 + offsetSquareSum / residualSquareSum) ** (1 - count);
  return {
    arrowCount: count,
    centroid,
    pValue,
    isSignificant:
      count >= MIN_ARROW_COUNT &&
      offset > BIAS_THRESHOLD &&
      pValue < SIGNIFICANCE_LEVEL,
  };
}
