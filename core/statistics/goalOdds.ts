import { mean, meanBy, sumBy } from 'es-toolkit';
import { sampleVariance } from 'simple-statistics';
import type { Round } from '../protocol/entities/round';
import { calculateStudentCdf, standardizeDifference } from './distributions';
import { calculateArrowMoments } from './endStatistics';
import { MIN_ROUND_COUNT } from './trend';

const MAX_ROUND_COUNT = 10;

type ScoredRound = Pick<Round, 'total' | 'stageTallies'>;

export interface GoalOdds {
  /** The probability that the next round scores the goal or more. */
  probability: number;
  /** The number of latest rounds that the estimate rests on, and their mean total. */
  roundCount: number;
  meanTotal: number;
}

/** The variance that a round's total would have if its arrows were independent. */
function calculateSamplingVariance({ stageTallies }: ScoredRound): number {
  return sumBy(stageTallies, tally => {
    const { arrowCount, variance } = calculateArrowMoments(tally);
    return arrowCount * variance;
  });
}

/**
 * From the Student prediction interval of the last ten of `rounds`, which are complete,
 * of one format and oldest first. Null below `MIN_ROUND_COUNT`.
 */
export function calculateGoalOdds(
  rounds: readonly ScoredRound[],
  goalScore: number,
): GoalOdds | null {
  const latestRounds = rounds.slice(-MAX_ROUND_COUNT);
  const roundCount = latestRounds.length;
  if (roundCount < MIN_ROUND_COUNT) return null;

  const totals = latestRounds.map(round => round.total);
  const meanTotal = mean(totals);
  // A few totals can agree by chance; the scatter of their arrows bounds the variance below.
  const variance = Math.max(
    sampleVariance(totals),
    meanBy(latestRounds, calculateSamplingVariance),
  );
  const continuousGoal = goalScore - 0.5;
  const t = standardizeDifference(
    meanTotal - continuousGoal,
    Math.sqrt(variance * (1 + 1 / roundCount)),
  );
  return {
    probability: calculateStudentCdf(t, roundCount - 1),
    roundCount,
    meanTotal,
  };
}
