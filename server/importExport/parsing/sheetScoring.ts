import { sumBy } from 'es-toolkit';
import { MAX_INDOOR_DISTANCE_M } from '../../../core/protocol/entities/round';
import {
  getMaxArrowValue,
  SCORING_SYSTEMS,
  type ScoringSystem,
} from '../../../core/scoring';
import { canScoreArrows, MIN_EVIDENCE_COUNT } from './inferScoringSystem';
import type { ParsedArrow } from './parsedFile';
import type { DraftEnd } from './roundDraft';

/** A round fits a system if at most this fraction of its values does not. */
const MAX_TYPO_FRACTION = 1 / 24;
const MAX_ARROWS_PER_3D_TARGET = 2;
/** On a target face, this many values below 10 are never all 8, 5 or a miss. */
const MIN_3D_LOW_VALUE_COUNT = 10;

const listSystems = (pattern: RegExp) =>
  SCORING_SYSTEMS.filter(system => pattern.test(system));

const ELEVEN_ZONE_SYSTEMS = listSystems(/^11_zone/);
const SYSTEMS_WITHOUT_ELEVEN = SCORING_SYSTEMS.filter(
  system => getMaxArrowValue(system) < 11,
);

const THREE_D_PATTERN = /\b3-?d\b/i;
const ELEVEN_ZONE_PATTERN = /(11|eleven).?zone|wa.?660/i;
const SCORING_PATTERNS: [RegExp, ScoringSystem[]][] = [
  [THREE_D_PATTERN, ['WA_3D']],
  [ELEVEN_ZONE_PATTERN, ELEVEN_ZONE_SYSTEMS],
  [/inner|compound/i, listSystems(/compound$/)],
  [/(10|ten).?zone/i, listSystems(/^10_zone(_._ring)?$/)],
  [/(5|five).?zone/i, ['5_zone']],
];

/** The systems that a Scoring cell names; null if it names none. */
export function findStatedSystems(cell: string): ScoringSystem[] | null {
  return SCORING_PATTERNS.find(([pattern]) => pattern.test(cell))?.[1] ?? null;
}

/**
 * The systems that a typed round as a whole supports. No single value selects one, so a
 * mistyped value is left outside the result.
 */
export function inferSheetSystems(
  ends: readonly DraftEnd[],
  roundName: string,
): readonly ScoringSystem[] {
  const arrows = ends.flatMap(end => end.arrows);
  const countArrows = (isCounted: (arrow: ParsedArrow) => boolean) =>
    sumBy(arrows, arrow => Number(isCounted(arrow)));
  const fitsSystem = (system: ScoringSystem) =>
    countArrows(arrow => !canScoreArrows(system, [arrow])) <=
    arrows.length * MAX_TYPO_FRACTION;
  const elevenCount = countArrows(arrow => arrow.value === 11);

  const has3dPattern =
    elevenCount > 0 &&
    (ends.every(end => end.arrows.length <= MAX_ARROWS_PER_3D_TARGET) ||
      countArrows(arrow => arrow.value < 10) >= MIN_3D_LOW_VALUE_COUNT);
  if ((has3dPattern || THREE_D_PATTERN.test(roundName)) && fitsSystem('WA_3D'))
    return ['WA_3D'];

  const minElevenCount = ELEVEN_ZONE_PATTERN.test(roundName)
    ? 1
    : MIN_EVIDENCE_COUNT;
  if (elevenCount - countArrows(arrow => arrow.isX) >= minElevenCount)
    return ELEVEN_ZONE_SYSTEMS;

  const isOutdoorImperial = ends.every(
    ({ target: { distanceUnit, distanceM } }) =>
      distanceUnit === 'yd' && (distanceM ?? 0) > MAX_INDOOR_DISTANCE_M,
  );
  return isOutdoorImperial &&
    arrows.length * MAX_TYPO_FRACTION >= 1 &&
    fitsSystem('5_zone')
    ? ['5_zone']
    : SYSTEMS_WITHOUT_ELEVEN;
}
