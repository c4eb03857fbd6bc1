import { clamp, range, sumBy } from 'es-toolkit';
import { bisect } from 'simple-statistics';
import {
  createRandomGenerator,
  sampleNormal,
  type RandomGenerator,
} from '../random';
import { getArrowValue, SCORING_RINGS, type ScoringSystem } from '../scoring';
import { calculateNormalCdf } from '../statistics/distributions';
import { MAX_MATCH_ARROW_VALUE } from './matchFormats';
import type { MatchArrow } from './shootOff';
import { getTurnArrowCount, replayTurns, type MatchLog } from './turns';

const ARROW_STANDARD_DEVIATION = 0.8;
/** In face radii. */
const MAX_MISS_RADIUS = 1.1;

/** No finite mean gives an average of 0. */
const MIN_SOLVABLE_RATING = 0.001;
const SOLVER = {
  minMean: -5,
  maxMean: 15,
  maxIterationCount: 50,
  tolerance: 1e-6,
};

export interface AiOpponent {
  name: string;
  rating: number;
  /** Determines every arrow of the match, so it never leaves the server. */
  seed: number;
}

/** The probability that a sample around `mean` rounds to `value` or more. */
function calculateTailProbability(mean: number, value: number): number {
  return calculateNormalCdf((mean - (value - 0.5)) / ARROW_STANDARD_DEVIATION);
}

/** The mean whose samples average `rating` after rounding and clamping to 0 to 10. */
function solveSamplingMean(rating: number): number {
  const values = range(1, MAX_MATCH_ARROW_VALUE + 1);
  return bisect(
    (mean: number) =>
      sumBy(values, value => calculateTailProbability(mean, value)) -
      Math.max(rating, MIN_SOLVABLE_RATING),
    SOLVER.minMean,
    SOLVER.maxMean,
    SOLVER.maxIterationCount,
    SOLVER.tolerance,
  );
}

function getOuterRadius(scoringSystem: ScoringSystem, value: number): number {
  const rings = SCORING_RINGS[scoringSystem].filter(
    ring => ring.value === value,
  );
  return rings.at(-1)?.outerRadius ?? MAX_MISS_RADIUS;
}

/**
 * Uniform across a ring. Within the ten it follows the Rayleigh distribution that has the
 * opponent's share of tens, so a stronger opponent shoots more Xs.
 */
function sampleRadius(
  random: RandomGenerator,
  mean: number,
  value: number,
  scoringSystem: ScoringSystem,
): number {
  const outerRadius = getOuterRadius(scoringSystem, value);
  if (value < MAX_MATCH_ARROW_VALUE) {
    const innerRadius = getOuterRadius(scoringSystem, value + 1);
    return innerRadius + random() * (outerRadius - innerRadius);
  }
  const tenProbability = calculateTailProbability(mean, value);
  return (
    outerRadius *
    Math.sqrt(
      Math.log1p(-random() * tenProbability) / Math.log1p(-tenProbability),
    )
  );
}

export function sampleArrows(
  random: RandomGenerator,
  rating: number,
  arrowCount: number,
  scoringSystem: ScoringSystem,
): MatchArrow[] {
  const mean = solveSamplingMean(rating);
  return range(arrowCount).map(() => {
    const sample = sampleNormal(random, mean, ARROW_STANDARD_DEVIATION);
    const value = clamp(Math.round(sample), 0, MAX_MATCH_ARROW_VALUE);
    const radius = sampleRadius(random, mean, value, scoringSystem);
    const angle = 2 * Math.PI * random();
    const position = {
      x: radius * Math.cos(angle),
      y: radius * Math.sin(angle),
    };
    return { ...getArrowValue(position, scoringSystem), position };
  });
}

/** The opponent's arrows for the next turn. They do not depend on the archer's arrows. */
export function generateAiSubmission(
  { seed, rating }: AiOpponent,
  log: MatchLog,
): MatchArrow[] {
  const { phase } = replayTurns(log);
  // A measurement gives the position of the arrow of the turn before it.
  const shotTurnIndex = log.turns.length - (phase === 'measurement' ? 1 : 0);
  return sampleArrows(
    createRandomGenerator(seed + shotTurnIndex),
    rating,
    getTurnArrowCount(log.format, phase),
    log.target.scoringSystem,
  );
}
