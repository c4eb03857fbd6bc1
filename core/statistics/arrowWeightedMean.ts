import { weightedMean } from 'simple-statistics';

/** A figure of one round, with the number of arrows that it rests on. */
export interface RoundValue {
  value: number;
  arrowCount: number;
}

export function calculateArrowWeightedMean(
  samples: readonly RoundValue[],
): number {
  return weightedMean(
    samples.map(sample => sample.value),
    samples.map(sample => sample.arrowCount),
  );
}
