import { memoize, minBy } from 'es-toolkit';
import {
  getArrowValue,
  hasPosition,
  listArrowValues,
  type ArrowValue,
  type ScoringSystem,
} from '../../../core/scoring';
import type { ParsedArrow } from './parsedFile';
import { LineRejection } from './parseErrors';
import type { DraftTarget } from './roundDraft';

/** Under ten-zone scoring, this many arrows are all odd about once in 4,000 rounds. */
const MIN_FIVE_ZONE_ARROW_COUNT = 12;

/** Fewer arrows than this do not overrule the likeliest system. */
export const MIN_EVIDENCE_COUNT = 3;

/** In face radii: the thickest legal shaft on a 40 cm face, rounded up. */
const MAX_SHAFT_RADIUS = 0.03;

const getLabel = ({ value, isX }: ArrowValue) => (isX ? 'X' : value);

const getSystemLabels = memoize(
  (system: ScoringSystem) => new Set(listArrowValues(system).map(getLabel)),
);

export function canScoreArrows(
  scoringSystem: ScoringSystem,
  arrows: readonly ParsedArrow[],
): boolean {
  const labels = getSystemLabels(scoringSystem);
  return arrows.every(arrow => labels.has(getLabel(arrow)));
}

/** Rejects the line if one of `arrows` has a value that none of `scoringSystems` has. */
export function assertScorable(
  scoringSystems: readonly ScoringSystem[],
  arrows: readonly ParsedArrow[],
): void {
  const invalidArrow = arrows.find(
    arrow => !scoringSystems.some(system => canScoreArrows(system, [arrow])),
  );
  if (invalidArrow)
    throw new LineRejection('scoringSystem', String(getLabel(invalidArrow)));
}

/** The number of plotted arrows whose value is impossible in `system`, even as a line cutter. */
export function countConflicts(
  system: ScoringSystem,
  arrows: readonly ParsedArrow[],
): number {
  const getValueAt = (radius: number) =>
    getArrowValue({ x: Math.max(radius, 0), y: 0 }, system).value;
  return arrows.filter(hasPosition).filter(({ x, y, value }) => {
    const radius = Math.hypot(x, y);
    return (
      value < getValueAt(radius) ||
      value > getValueAt(radius - MAX_SHAFT_RADIUS)
    );
  }).length;
}

/** The likeliest system that has every recorded value, unless the positions contradict it. */
export function inferScoringSystem(
  { scoringSystems, distanceUnit }: DraftTarget,
  arrows: readonly ParsedArrow[],
): ScoringSystem {
  const candidates = scoringSystems.filter(system =>
    canScoreArrows(system, arrows),
  );
  if (
    distanceUnit === 'yd' &&
    arrows.length >= MIN_FIVE_ZONE_ARROW_COUNT &&
    candidates.includes('5_zone')
  ) {
    return '5_zone';
  }
  const [likeliestSystem] = candidates;
  if (!likeliestSystem)
    return canScoreArrows('10_zone', arrows) ? '10_zone' : '11_zone';

  const getConflictCount = memoize((system: ScoringSystem) =>
    countConflicts(system, arrows),
  );
  const bestSystem =
    minBy(candidates, system => getConflictCount(system)) ?? likeliestSystem;
  // A nearly perfect round has too few arrows outside the ten to reach MIN_EVIDENCE_COUNT.
  const requiredCount = Math.min(
    MIN_EVIDENCE_COUNT,
    arrows.filter(arrow => arrow.value < 10).length / 2,
  );
  const evidenceCount =
    getConflictCount(likeliestSystem) - getConflictCount(bestSystem);
  return evidenceCount >= requiredCount ? bestSystem : likeliestSystem;
}
