import { mean, sum, sumBy, zipWith } from 'es-toolkit';
import type { Round, StageTally } from '../protocol/entities/round';

export type TalliedRound = Pick<Round, 'stageTallies'>;

export interface ArrowMoments {
  arrowCount: number;
  total: number;
  mean: number;
  /** The sample variance of the arrow values; 0 below two arrows. */
  variance: number;
}

/** The moments of the arrow values in the ends that `slice(startIndex, endIndex)` selects. */
export function calculateArrowMoments(
  tally: StageTally,
  startIndex?: number,
  endIndex?: number,
): ArrowMoments {
  const sumEnds = (values: number[]) => sum(values.slice(startIndex, endIndex));
  const arrowCount = sumEnds(tally.endArrowCounts);
  const total = sumEnds(tally.endTotals);
  const squareSum = sumEnds(tally.endSquareSums) - total ** 2 / arrowCount;
  return {
    arrowCount,
    total,
    mean: total / arrowCount,
    variance: arrowCount < 2 ? 0 : squareSum / (arrowCount - 1),
  };
}

function listEndAverages({ endTotals, endArrowCounts }: StageTally): number[] {
  return endTotals.map((total, index) => total / (endArrowCounts[index] ?? 1));
}

/**
 * The standard deviation of end averages, pooled within each stage of each round, so that
 * neither a change of distance nor progress counts. Null if no stage has two ends.
 */
export function calculateConsistency(
  rounds: readonly TalliedRound[],
): number | null {
  let squareSum = 0;
  let degreesOfFreedom = 0;
  for (const tally of rounds.flatMap(round => round.stageTallies)) {
    const averages = listEndAverages(tally);
    if (averages.length < 2) continue;
    const stageMean = mean(averages);
    squareSum += sumBy(averages, average => (average - stageMean) ** 2);
    degreesOfFreedom += averages.length - 1;
  }
  return degreesOfFreedom === 0
    ? null
    : Math.sqrt(squareSum / degreesOfFreedom);
}

/** The sum at each index of `rows`, which may differ in length. */
export function sumColumns(rows: readonly (readonly number[])[]): number[] {
  const sums: number[] = [];
  for (const row of rows) {
    row.forEach((value, index) => {
      sums[index] = (sums[index] ?? 0) + value;
    });
  }
  return sums;
}

/**
 * The average arrow of each end of one stage. `rounds` are of one format and oldest first.
 * A format can be shot in ends of any size, so only those sized as in the latest round count.
 */
export function calculateAverageByEnd(
  rounds: readonly TalliedRound[],
  stageIndex: number,
): number[] {
  const stageTallies = rounds.flatMap(
    round => round.stageTallies[stageIndex] ?? [],
  );
  const arrowsPerEnd = stageTallies.at(-1)?.endArrowCounts[0];
  const tallies = stageTallies.filter(
    tally => tally.endArrowCounts[0] === arrowsPerEnd,
  );
  return zipWith(
    sumColumns(tallies.map(tally => tally.endTotals)),
    sumColumns(tallies.map(tally => tally.endArrowCounts)),
    (total, arrowCount) => total / arrowCount,
  );
}
