import { sortBy } from 'es-toolkit';
import { getElement } from '../getElement';
import {
  calculateMarkTolerance,
  calculateSpan,
  fitBallisticCurve,
} from './ballisticFit';
import type { MarkPoint } from './markFit';

/** The offset, the scale and the parallax distance of the ballistic curve. */
const PARAMETER_COUNT = 3;
const MAX_STUDENTIZED_RESIDUAL = 4;
/** Bounds the threshold, so that noise in the other marks cannot mask a large error. */
const MAX_NOISE_SPAN_FRACTION = 0.1;
/** A mark is the outlier only if omitting any other leaves this many times the squared residuals. */
const MIN_SQUARE_SUM_RATIO = 2;
/** Residuals below this fraction of the span do not distinguish two candidates. */
const AMBIGUITY_SPAN_FRACTION = 0.02;

interface MarkDisagreement<Mark> {
  /** Null if the marks do not determine which of them is wrong. */
  outlier: Mark | null;
}

/**
 * Detects a mark that is far from the ballistic curve through the others.
 * `currentMarks` has distinct distances. Returns null if the marks agree.
 */
export function findMarkDisagreement<Mark extends MarkPoint>(
  currentMarks: readonly Mark[],
): MarkDisagreement<Mark> | null {
  if (currentMarks.length < PARAMETER_COUNT) return null;
  const candidates = sortBy(
    currentMarks.map(mark => ({
      mark,
      ...fitBallisticCurve(currentMarks.filter(other => other !== mark)),
    })),
    ['residualSquareSum'],
  );
  const { mark, residualSquareSum } = getElement(candidates, 0);

  const span = calculateSpan(currentMarks, 'mark');
  const degreesOfFreedom = Math.max(
    currentMarks.length - 1 - PARAMETER_COUNT,
    1,
  );
  const standardError = Math.sqrt(residualSquareSum / degreesOfFreedom);
  const maxNoise = MAX_NOISE_SPAN_FRACTION * span;
  const maxDeviation = Math.max(
    calculateMarkTolerance(currentMarks),
    Math.min(MAX_STUDENTIZED_RESIDUAL * standardError, maxNoise),
  );
  const squaredDeviation =
    fitBallisticCurve(currentMarks).residualSquareSum - residualSquareSum;
  if (span === 0 || squaredDeviation <= maxDeviation ** 2) return null;

  const isAmbiguous =
    standardError > maxNoise ||
    getElement(candidates, 1).residualSquareSum <=
      MIN_SQUARE_SUM_RATIO * residualSquareSum +
        (AMBIGUITY_SPAN_FRACTION * span) ** 2;
  return { outlier: isAmbiguous ? null : mark };
}
