import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns uniform samples from [0, 1). */
export type RandomGenerator = () => number;

export function createRandomGenerator(seed: number): RandomGenerator {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Samples a normal distribution with the Box-Muller transform. */
export function sampleNormal(
  random: RandomGenerator,
  mean: number,
  standardDeviation: number,
): number {
  const magnitude = Math.sqrt(-2 * Math.log(1 - random()));
  return (
    mean + standardDeviation * magnitude * Math.cos(2 * Math.PI * random())
  );
}
