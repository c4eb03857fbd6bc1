import { mean, meanBy, sumBy } from 'es-toolkit';
import { sampleVariance } from 'simple-statistics';
import type { Round } from '../protocol/entities/round';
import { calculateStudentCdf, standardizeDifference } from './distributions';
import { calculateArrowMoments } from './endStatistics';
import { MIN_ROUND_COUNT } from './trend';

const MAX_ROUND_COUNT = 10;

type ScoredRound = Pick<Round, 'total' | 'stageTallies'>;

/** The Student distribution of the next round's total. */
export interface ScoreForecast {
  /** The number of latest rounds that the forecast rests on. */
  roundCount: number;
  meanTotal: number;
  scale: number;
}

/** The variance that a round's total would have if its arrows were independent. */
function calculateSamplingVariance({ stageTallies }: ScoredRound): number {
  return sumBy(stageTallies, tally => {
    const { arrowCount, variance } = calculateArrowMoments(tally);
    return arrowCount * variance;
  });
}

/**
 * From the last ten of `rounds`, which are complete, of one format and oldest first.
 * Null below `MIN_ROUND_COUNT`.
 */
export function forecastScore(
  rounds: readonly ScoredRound[],
): ScoreForecast | null {
  const latestRounds = rounds.slice(-MAX_ROUND_COUNT);
  const roundCount = latestRounds.length;
  if (roundCount < MIN_ROUND_COUNT) return null;

  const totals = latestRounds.map(round => round.total);
  // A few totals can agree by chance; the scatter of their arrows bounds the variance below.
  const variance = Math.max(
    sampleVariance(totals),
    meanBy(latestRounds, calculateSamplingVariance),
  );
  return {
    roundCount,
    meanTotal: mean(totals),
    scale: Math.sqrt(variance * (1 + 1 / roundCount)),
  };
}

/** The probability that the next round totals `goalScore` or more. */
export function calculateGoalOdds(
  { roundCount, meanTotal, scale }: ScoreForecast,
  goalScore: number,
): number {
  const continuousGoal = goalScore - 0.5;
  return calculateStudentCdf(
    standardizeDifference(meanTotal - continuousGoal, scale),
    roundCount - 1,
  );
}
