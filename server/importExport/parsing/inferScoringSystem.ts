import { maxBy, memoize, sumBy } from 'es-toolkit';
import {
  getArrowValue,
  hasPosition,
  isSameArrowValue,
  listArrowValues,
  type ScoringSystem,
} from '../../../core/scoring';
import type { ParsedArrow } from './parsedFile';
import type { DraftTarget } from './roundDraft';

/** Under ten-zone scoring, this many arrows are all odd about once in 4,000 rounds. */
const MIN_FIVE_ZONE_ARROW_COUNT = 12;

const getArrowValues = memoize(listArrowValues);

export function canScoreArrows(
  scoringSystem: ScoringSystem,
  arrows: readonly ParsedArrow[],
): boolean {
  const values = getArrowValues(scoringSystem);
  return arrows.every(arrow =>
    values.some(value => isSameArrowValue(value, arrow)),
  );
}

/** Of the systems that have every recorded value, the one that explains most positions. */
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
  const plottedArrows = arrows.filter(hasPosition);
  const bestSystem = maxBy(candidates, system =>
    sumBy(plottedArrows, arrow =>
      Number(getArrowValue(arrow, system).value === arrow.value),
    ),
  );
  return (
    bestSystem ?? (canScoreArrows('10_zone', arrows) ? '10_zone' : '11_zone')
  );
}
