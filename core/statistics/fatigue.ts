import { round, sumBy } from 'es-toolkit';
import { standardizeDifference } from './distributions';
import {
  calculateArrowMoments,
  type ArrowMoments,
  type TalliedRound,
} from './endStatistics';

export const FATIGUE_FLAG_PERCENT = 5;
/** The one-sided 5% point of Student's t for the thirds of a single 72-arrow round. */
const PATTERN_T_STATISTIC = 1.68;
/** Removes floating-point error, so that a drop of exactly 5% is not flagged. */
const PERCENT_DECIMALS = 9;

export interface Fatigue {
  /** The average arrow of the first third of the ends. */
  firstMean: number;
  lastMean: number;
  /** The drop as a percentage of `firstMean`; negative for a gain. */
  dropPercent: number;
  isFlagged: boolean;
  tStatistic: number;
  /** Whether the drop is larger than chance explains. */
  isPattern: boolean;
}

interface Thirds {
  first: ArrowMoments;
  last: ArrowMoments;
}

function calculateTStatistic(stages: readonly Thirds[]): number {
  // One arrow has no variance, so it would add to the difference but not to its error.
  const testable = stages.filter(
    ({ first, last }) => first.arrowCount > 1 && last.arrowCount > 1,
  );
  const variance = sumBy(
    testable,
    ({ first, last }) =>
      first.variance / first.arrowCount + last.variance / last.arrowCount,
  );
  return standardizeDifference(
    sumBy(testable, ({ first, last }) => first.mean - last.mean),
    Math.sqrt(variance),
  );
}

/**
 * Compares the first and last third of the ends within each stage, pooled over `rounds`.
 * Null if no stage has three ends, or if the first thirds scored nothing.
 */
export function calculateFatigue(
  rounds: readonly TalliedRound[],
): Fatigue | null {
  const stages = rounds
    .flatMap(({ stageTallies }) => stageTallies)
    .filter(tally => tally.endTotals.length >= 3)
    .map((tally): Thirds => {
      const endCount = Math.floor(tally.endTotals.length / 3);
      return {
        first: calculateArrowMoments(tally, 0, endCount),
        last: calculateArrowMoments(tally, -endCount),
      };
    });
  const getPooledMean = (third: keyof Thirds) =>
    sumBy(stages, stage => stage[third].total) /
    sumBy(stages, stage => stage[third].arrowCount);
  const firstMean = getPooledMean('first');
  if (stages.length === 0 || firstMean === 0) return null;

  const lastMean = getPooledMean('last');
  const dropPercent = round(100 * (1 - lastMean / firstMean), PERCENT_DECIMALS);
  const tStatistic = calculateTStatistic(stages);
  return {
    firstMean,
    lastMean,
    dropPercent,
    isFlagged: dropPercent > FATIGUE_FLAG_PERCENT,
    tStatistic,
    isPattern: tStatistic > PATTERN_T_STATISTIC,
  };
}
