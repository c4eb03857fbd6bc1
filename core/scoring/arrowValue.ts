import { calculateRadius, type Point } from './point';
import {
  INNER_TEN_RADIUS,
  isSameArrowValue,
  MISS,
  SCORING_RINGS,
  toArrowValue,
  type ArrowValue,
  type Ring,
  type ScoringSystem,
} from './scoringSystems';

/** A point on a line belongs to the outer ring, except on the inner ten's line. */
function isInsideRing(radius: number, { outerRadius }: Ring): boolean {
  return outerRadius === INNER_TEN_RADIUS
    ? radius <= outerRadius
    : radius < outerRadius;
}

export function getArrowValue(
  point: Point,
  scoringSystem: ScoringSystem = '10_zone',
): ArrowValue {
  const radius = calculateRadius(point);
  const rings = SCORING_RINGS[scoringSystem];
  return toArrowValue(rings.find(ring => isInsideRing(radius, ring)) ?? MISS);
}

/**
 * The value of an arrow at `point` whose shaft touches the next line inward,
 * or null in the innermost ring.
 */
export function getLineCutterValue(
  point: Point,
  scoringSystem: ScoringSystem,
): ArrowValue | null {
  const radius = calculateRadius(point);
  const innerRing = SCORING_RINGS[scoringSystem]
    .filter(ring => !isInsideRing(radius, ring))
    .at(-1);
  return innerRing ? toArrowValue(innerRing) : null;
}

/** Whether an arrow at `point` can score `value`, in its own ring or as a line cutter. */
export function canScoreValue(
  point: Point,
  value: ArrowValue,
  scoringSystem: ScoringSystem,
): boolean {
  return [
    getArrowValue(point, scoringSystem),
    getLineCutterValue(point, scoringSystem),
  ].some(candidate => candidate && isSameArrowValue(candidate, value));
}
