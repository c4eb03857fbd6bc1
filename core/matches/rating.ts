import { sumBy } from 'es-toolkit';
import type { Level } from '../protocol/entities/profile';
import type { Round } from '../protocol/entities/round';
import { getRoundCompletion } from '../scoring';

export const RATED_ROUND_COUNT = 5;
const MAX_RATING = 9.95;

const DEFAULT_RATINGS: Record<Level, number> = {
  beginner: 6,
  club: 8,
  competitive: 9,
};

export type RatingRound = Pick<
  Round,
  'stages' | 'status' | 'isOverfull' | 'arrowCount' | 'total'
>;

export interface Rating {
  /** The average arrow that an AI opponent shoots. */
  rating: number;
  /** The rounds that the archer still has to score before `rating` follows them. */
  missingRoundCount: number;
}

export function isRatedRound(round: RatingRound): boolean {
  return (
    getRoundCompletion(round) === 'complete' &&
    round.stages.every(stage => stage.scoringSystem.startsWith('10_zone'))
  );
}

/** `rounds` are ordered newest first. */
export function calculateRating(
  rounds: readonly RatingRound[],
  level: Level,
): Rating {
  const ratedRounds = rounds.filter(isRatedRound).slice(0, RATED_ROUND_COUNT);
  const missingRoundCount = RATED_ROUND_COUNT - ratedRounds.length;
  if (missingRoundCount > 0)
    return { rating: DEFAULT_RATINGS[level], missingRoundCount };
  const averageArrow =
    sumBy(ratedRounds, round => round.total) /
    sumBy(ratedRounds, round => round.arrowCount);
  return { rating: Math.min(averageArrow, MAX_RATING), missingRoundCount };
}
