import { clamp, sumBy } from 'es-toolkit';
import { SCORING_RINGS, type ScoringSystem } from '../scoring';
import { calculateNormalCdf } from './distributions';
import type { GroupFit } from './groupFit';

const STRIP_COUNT = 64;
const INTEGRATION_RANGE_IN_SIGMAS = 5;

/** The mean arrow value, given the probability of landing within each radius. */
export function calculateMeanRingValue(
  scoringSystem: ScoringSystem,
  getProbabilityWithin: (radius: number) => number,
): number {
  const rings = SCORING_RINGS[scoringSystem];
  return sumBy(
    rings,
    ({ value, outerRadius }, index) =>
      (value - (rings[index + 1]?.value ?? 0)) *
      getProbabilityWithin(outerRadius),
  );
}

/** Sums vertical strips of the disc. Equal steps in angle make them narrowest at its edges. */
function calculateDiscProbability(
  { center, sigmaX, sigmaY }: GroupFit,
  radius: number,
): number {
  const getAngle = (sigmaCount: number) =>
    Math.asin(clamp((center.x + sigmaCount * sigmaX) / radius, -1, 1));
  const firstAngle = getAngle(-INTEGRATION_RANGE_IN_SIGMAS);
  const step =
    (getAngle(INTEGRATION_RANGE_IN_SIGMAS) - firstAngle) / STRIP_COUNT;
  const getCdfX = (angle: number) =>
    calculateNormalCdf((radius * Math.sin(angle) - center.x) / sigmaX);
  const getCdfY = (y: number) => calculateNormalCdf((y - center.y) / sigmaY);

  let probability = 0;
  for (let index = 0; index < STRIP_COUNT; index += 1) {
    const angle = firstAngle + index * step;
    const halfHeight = radius * Math.cos(angle + step / 2);
    probability +=
      (getCdfX(angle + step) - getCdfX(angle)) *
      (getCdfY(halfHeight) - getCdfY(-halfHeight));
  }
  return probability;
}

/** The expected value of one arrow from `fit`. */
export function calculateExpectedScore(
  fit: GroupFit,
  scoringSystem: ScoringSystem,
): number {
  return calculateMeanRingValue(scoringSystem, radius =>
    calculateDiscProbability(fit, radius),
  );
}
