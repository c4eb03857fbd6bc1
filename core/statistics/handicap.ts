import { sumBy } from 'es-toolkit';
import type { Round, Stage } from '../protocol/entities/round';
import {
  findCatalogueRound,
  getExpectedArrowCount,
  getMaxScore,
  getRoundCompletion,
} from '../scoring';
import { calculateMeanRingValue } from './expectedScore';

const ARROW_RADIUS_M = { indoor: 0.0093 / 2, outdoor: 0.0055 / 2 };
/** Wide enough for every score at every distance and face size that a stage allows. */
const SEARCH_RANGE = { min: -200, max: 500 };
/** The length of the shortest published round. */
const MIN_ARROW_COUNT = 24;

type MarkedStage = { [Key in keyof Stage]: NonNullable<Stage[Key]> };

interface HandicapFormat {
  stages: readonly MarkedStage[];
  isIndoor: boolean;
}

function isMarkedStage(stage: Stage): stage is MarkedStage {
  return (
    stage.distanceM !== null &&
    stage.faceDiameterCm !== null &&
    stage.endCount !== null
  );
}

function toHandicapFormat(
  stages: readonly Stage[],
  isIndoor: boolean,
): HandicapFormat | null {
  const arrowCount = getExpectedArrowCount(stages) ?? 0;
  return arrowCount >= MIN_ARROW_COUNT && stages.every(isMarkedStage)
    ? { stages, isIndoor }
    : null;
}

function findHandicapFormat(formatId: string): HandicapFormat | null {
  const round = findCatalogueRound(formatId);
  return round && toHandicapFormat(round.stages, round.isIndoor);
}

/** The Archery GB 2023 model: the root-mean-square radius of a group. */
function calculateGroupRadiusM(handicap: number, distanceM: number): number {
  const angleRadians =
    0.0005 * 1.035 ** (handicap + 6) * Math.exp(0.00365 * distanceM);
  return distanceM * angleRadians;
}

function calculateExpectedTotal(
  { stages, isIndoor }: HandicapFormat,
  handicap: number,
): number {
  const arrowRadiusM = ARROW_RADIUS_M[isIndoor ? 'indoor' : 'outdoor'];
  return sumBy(stages, stage => {
    const groupRadiusM = calculateGroupRadiusM(handicap, stage.distanceM);
    const faceRadiusM = stage.faceDiameterCm / 200;
    const meanValue = calculateMeanRingValue(stage.scoringSystem, radius => {
      const scoringRadiusM = radius * faceRadiusM + arrowRadiusM;
      return -Math.expm1(-((scoringRadiusM / groupRadiusM) ** 2));
    });
    return stage.endCount * stage.arrowsPerEnd * meanValue;
  });
}

/** The lowest integer handicap whose expected total is at most `total`, by bisection. */
function findLowestHandicap(format: HandicapFormat, total: number): number {
  let { min, max } = SEARCH_RANGE;
  while (min < max) {
    const middle = Math.floor((min + max) / 2);
    if (calculateExpectedTotal(format, middle) <= total) max = middle;
    else min = middle + 1;
  }
  return min;
}

function calculateFormatHandicap(
  format: HandicapFormat | null,
  total: number,
): number | null {
  if (!format || !Number.isInteger(total)) return null;
  if (total < 1 || total > (getMaxScore(format.stages) ?? 0)) return null;
  const handicap = findLowestHandicap(format, total);
  // The tables round expected totals up, and a total that several handicaps share takes
  // the highest of them. Every higher handicap shares a total of 1, which takes the lowest.
  return total === 1
    ? handicap
    : Math.max(handicap, findLowestHandicap(format, total - 1) - 1);
}

/**
 * The Archery GB 2023 handicap; lower is better. Null if `formatId` is not in the
 * catalogue, or `total` is not an integer from 1 to the round's maximum.
 */
export function calculateHandicap(
  formatId: string,
  total: number,
): number | null {
  return calculateFormatHandicap(findHandicapFormat(formatId), total);
}

/**
 * From the round's own copy of its format. Null for a round that is not complete, and for
 * 3D, open practice, fewer than 24 arrows or a total of 0.
 */
export function calculateRoundHandicap(round: Round): number | null {
  if (getRoundCompletion(round) !== 'complete') return null;
  // A published round's table fixes the arrow diameter, wherever the round was shot.
  const { isIndoor } = findCatalogueRound(round.formatId) ?? round;
  return calculateFormatHandicap(
    toHandicapFormat(round.stages, isIndoor),
    round.total,
  );
}

/** The table score of `handicap`; null if `formatId` is not in the catalogue. */
export function predictScore(
  formatId: string,
  handicap: number,
): number | null {
  const format = findHandicapFormat(formatId);
  return format && Math.ceil(calculateExpectedTotal(format, handicap));
}
