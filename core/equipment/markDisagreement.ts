import { sortBy } from 'es-toolkit';
import { fitMarks, type MarkPoint } from './markFit';
import { fitSightCurve } from './sightCurve';

// Both tolerances are fractions of the span of the marks, so they suit any sight scale.
const ORDER_TOLERANCE = 0.02;
const RESIDUAL_TOLERANCE = 0.04;
/** The externally studentised residual above which a mark is an outlier. */
const MAX_STUDENTIZED_RESIDUAL = 4;
/** A mark is named only if removing any other leaves this many times the squared residuals. */
const MIN_SQUARE_SUM_RATIO = 2;

interface MarkDisagreement<Mark> {
  /** Null if the marks do not determine which of them is wrong. */
  outlier: Mark | null;
}

function isMonotonic(marks: readonly MarkPoint[], tolerance: number): boolean {
  const steps = marks.map(
    ({ mark }, index) => mark - (marks[index - 1]?.mark ?? mark),
  );
  return (
    steps.every(step => step >= -tolerance) ||
    steps.every(step => step <= tolerance)
  );
}

/** Parallax reverses real marks at very short distances, but nothing does at long ones. */
function isReversedAtLongestMark(marks: readonly MarkPoint[]): boolean {
  const curve = fitSightCurve(marks);
  return curve !== null && curve.isReversed(curve.markedRangeM.max);
}

/**
 * Detects marks that are out of order or far from the curve through the others.
 * `currentMarks` has distinct, ascending distances. Returns null if the marks agree.
 */
export function findMarkDisagreement<Mark extends MarkPoint>(
  currentMarks: readonly Mark[],
): MarkDisagreement<Mark> | null {
  const values = currentMarks.map(point => point.mark);
  const span = Math.max(...values) - Math.min(...values);
  const orderTolerance = ORDER_TOLERANCE * span;
  const residualTolerance = RESIDUAL_TOLERANCE * span;
  const isOrdered = isMonotonic(currentMarks, orderTolerance);
  if (currentMarks.length < 4) {
    return isOrdered && !isReversedAtLongestMark(currentMarks)
      ? null
      : { outlier: null };
  }

  const { residualSquareSum } = fitMarks(currentMarks, 2);
  if (isOrdered && Math.sqrt(residualSquareSum) <= residualTolerance)
    return null;

  // A quadratic fits any 3 marks exactly, so 3 remaining marks are compared with a line.
  const degree = currentMarks.length === 4 ? 1 : 2;
  const candidates = currentMarks.flatMap(mark => {
    const others = currentMarks.filter(other => other !== mark);
    return isMonotonic(others, orderTolerance)
      ? { mark, remainingSquareSum: fitMarks(others, degree).residualSquareSum }
      : [];
  });
  const [best, second] = sortBy(candidates, ['remainingSquareSum']);
  if (!best || (isOrdered && degree === 1)) return { outlier: null };
  const isAmbiguous =
    second &&
    second.remainingSquareSum <= MIN_SQUARE_SUM_RATIO * best.remainingSquareSum;
  const outlier = isAmbiguous ? null : best.mark;
  if (!isOrdered) return { outlier };

  const deviation = Math.sqrt(residualSquareSum - best.remainingSquareSum);
  const standardError = Math.sqrt(
    best.remainingSquareSum / (currentMarks.length - 4),
  );
  return deviation >
    Math.max(residualTolerance, MAX_STUDENTIZED_RESIDUAL * standardError)
    ? { outlier }
    : null;
}
