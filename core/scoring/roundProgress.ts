import { sumBy } from 'es-toolkit';
import type { Round, Stage } from '../protocol/entities/round';
import { getMaxArrowValue } from './scoringSystems';

/** Only a `complete` round counts toward trends and personal bests. */
type RoundCompletion = 'inProgress' | 'complete' | 'incomplete' | 'overfull';

/** Sums a per-end figure over a format; null in open practice. */
function sumOverEnds(
  stages: readonly Stage[],
  getValuePerEnd: (stage: Stage) => number,
): number | null {
  if (stages.some(stage => stage.endCount === null)) return null;
  return sumBy(stages, stage => (stage.endCount ?? 0) * getValuePerEnd(stage));
}

export function getExpectedEndCount(stages: readonly Stage[]): number | null {
  return sumOverEnds(stages, () => 1);
}

export function getExpectedArrowCount(stages: readonly Stage[]): number | null {
  return sumOverEnds(stages, stage => stage.arrowsPerEnd);
}

export function getMaxScore(stages: readonly Stage[]): number | null {
  return sumOverEnds(
    stages,
    stage => stage.arrowsPerEnd * getMaxArrowValue(stage.scoringSystem),
  );
}

/** The arrows still needed before the round can close. Open practice needs one. */
export function countMissingArrows({
  stages,
  arrowCount,
}: Pick<Round, 'stages' | 'arrowCount'>): number {
  return Math.max(0, (getExpectedArrowCount(stages) ?? 1) - arrowCount);
}

/** Derived, not stored, so that arrows that sync after the round closed still count. */
export function getRoundCompletion(
  round: Pick<Round, 'stages' | 'arrowCount' | 'status' | 'isOverfull'>,
): RoundCompletion {
  if (round.status === 'inProgress') return 'inProgress';
  if (round.isOverfull) return 'overfull';
  return countMissingArrows(round) > 0 ? 'incomplete' : 'complete';
}

export function calculateAverageArrow({
  total,
  arrowCount,
}: Pick<Round, 'total' | 'arrowCount'>): number | null {
  return arrowCount === 0 ? null : total / arrowCount;
}

/** The final total at the current average; null before the first arrow and in open practice. */
export function calculatePace(
  round: Pick<Round, 'stages' | 'total' | 'arrowCount'>,
): number | null {
  const average = calculateAverageArrow(round);
  const expectedArrowCount = getExpectedArrowCount(round.stages);
  if (average === null || expectedArrowCount === null) return null;
  return Math.round(average * Math.max(expectedArrowCount, round.arrowCount));
}

export function compareNewestFirst(
  a: Pick<Round, 'id' | 'startedAt'>,
  b: Pick<Round, 'id' | 'startedAt'>,
): number {
  if (a.startedAt === b.startedAt) return a.id < b.id ? 1 : -1;
  return a.startedAt < b.startedAt ? 1 : -1;
}
