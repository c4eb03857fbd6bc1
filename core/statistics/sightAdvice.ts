import { dropRightWhile, sumBy, takeRightWhile } from 'es-toolkit';
import { hasPosition, type Point, type ScorecardRow } from '../scoring';
import { calculateBiasEvidence } from './bias';

export interface SightAdvice {
  /** The number of arrows behind the advice. */
  arrowCount: number;
  /** The centroid on the face. The sight moves in the same direction. */
  offsetCm: Point;
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/**
 * The sight move that the plotted arrows justify at the last of `rows`, or null. It counts
 * the arrows since the last sight move or change of distance, in finished ends only:
 * a test after every arrow would raise the false positive rate.
 */
export function getSightAdvice(
  rows: readonly ScorecardRow[],
  sightMoveArrowCounts: readonly number[],
): SightAdvice | null {
  const { distanceM, faceDiameterCm } = rows.at(-1)?.stage ?? {};
  if (!distanceM || !faceDiameterCm) return null;

  const shots = dropRightWhile(
    rows,
    row => row.arrows.length < row.stage.arrowsPerEnd,
  )
    .flatMap(({ arrows, stage }) => arrows.map(arrow => ({ arrow, stage })))
    .slice(Math.max(0, ...sightMoveArrowCounts));
  // Some rounds change face without changing distance, so points are rescaled to this face.
  const points = takeRightWhile(
    shots,
    ({ stage }) => stage.distanceM === distanceM,
  ).flatMap(({ arrow, stage }) =>
    hasPosition(arrow) && stage.faceDiameterCm !== null
      ? scalePoint(arrow, stage.faceDiameterCm / faceDiameterCm)
      : [],
  );

  const evidence = calculateBiasEvidence(points);
  return evidence?.isSignificant
    ? {
        arrowCount: evidence.arrowCount,
        offsetCm: scalePoint(evidence.centroid, faceDiameterCm / 2),
      }
    : null;
}

/**
 * Whether the last of `rows` lies on the side of the advice that stood when it was
 * finished. Later sight moves are ignored.
 */
export function isEndBiasSignificant(
  rows: readonly ScorecardRow[],
  sightMoveArrowCounts: readonly number[],
): boolean {
  const arrowCount = sumBy(rows, row => row.arrows.length);
  const advice = getSightAdvice(
    rows,
    sightMoveArrowCounts.filter(count => count < arrowCount),
  );
  if (!advice) return false;
  const points = rows.at(-1)?.arrows.filter(hasPosition) ?? [];
  const { offsetCm } = advice;
  return sumBy(points, ({ x, y }) => x * offsetCm.x + y * offsetCm.y) > 0;
}
