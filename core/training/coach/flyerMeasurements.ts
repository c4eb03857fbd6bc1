import { groupBy, maxBy, partition, sum, sumBy, uniq } from 'es-toolkit';
import type { CoachChart } from '../../protocol/coachReports';
import {
  getTargetKey,
  listArrowValues,
  SCORING_RINGS,
  type ScoringSystem,
} from '../../scoring';
import { calculatePointLosses, isFlyer, sumColumns } from '../../statistics';
import {
  listStageTallies,
  scaleToRound,
  type Evidence,
  type Measurement,
} from './evidence';
import {
  createFaceChart,
  listFittedGroups,
  type FittedGroup,
} from './groupMeasurements';

/** The fraction of a normal group that `isFlyer` accepts: its tail beyond 3σ. */
const NORMAL_FLYER_RATE = Math.exp(-(3 ** 2) / 2);
/** The test counts arrows beyond 3.5σ, where chance contributes a fifth as many. */
const TEST_DISTANCE_FACTOR = 3.5 / 3;
const MIN_EXCESS_RATE = 0.01;
/** A keypad group's spread is read at the first ring that leaves at most this fraction outside. */
const MAX_CORE_TAIL_FRACTION = 0.4;

interface FlyerCounts {
  arrowCount: number;
  flyerCount: number;
  /** For a normal group of the same spread. */
  expectedCount: number;
  /** The points by which all flyers together fall short of the other arrows. */
  lostPoints: number;
  pValue: number;
  chart: CoachChart;
}

/** P(N ≥ `count`) for a Poisson variable N with mean `expectedCount`. */
function calculatePoissonTail(count: number, expectedCount: number): number {
  let term = Math.exp(-expectedCount);
  let tail = 1;
  for (let index = 0; index < count; index += 1) {
    tail -= term;
    term *= expectedCount / (index + 1);
  }
  return Math.max(tail, 0);
}

function countFlyers({ arrows, fit }: FittedGroup, distanceFactor = 1): number {
  const scaledFit = {
    ...fit,
    sigmaX: fit.sigmaX * distanceFactor,
    sigmaY: fit.sigmaY * distanceFactor,
  };
  return arrows.filter(arrow => isFlyer(arrow, scaledFit)).length;
}

function countPlottedFlyers(evidence: Evidence): FlyerCounts | null {
  const groups = listFittedGroups(evidence);
  const chartedGroup = maxBy(groups, group => countFlyers(group));
  if (!chartedGroup) return null;
  const arrowCount = sumBy(groups, group => group.arrows.length);
  return {
    arrowCount,
    flyerCount: sumBy(groups, group => countFlyers(group)),
    expectedCount: arrowCount * NORMAL_FLYER_RATE,
    lostPoints: sumBy(
      groups,
      ({ arrows, fit, stage }) =>
        calculatePointLosses(arrows, fit, stage.scoringSystem).flyers,
    ),
    pValue: calculatePoissonTail(
      sumBy(groups, group => countFlyers(group, TEST_DISTANCE_FACTOR)),
      arrowCount * NORMAL_FLYER_RATE ** (TEST_DISTANCE_FACTOR ** 2),
    ),
    chart: createFaceChart(chartedGroup),
  };
}

/**
 * Finds flyers from values alone. If a fraction s of a circular normal group lies outside radius r,
 * s^(R²/r²) lies outside R. Flyers lie beyond the first ring at which that falls to the 3σ rate.
 */
function countScoredFlyers(
  valueCounts: readonly number[],
  scoringSystem: ScoringSystem,
): FlyerCounts | null {
  const arrowCount = sum(valueCounts);
  const rings = SCORING_RINGS[scoringSystem].filter(ring => !ring.isX);
  const countArrowsBelow = (value: number) => sum(valueCounts.slice(0, value));
  const coreRing = rings.find(
    ring => countArrowsBelow(ring.value) <= arrowCount * MAX_CORE_TAIL_FRACTION,
  );
  if (!coreRing) return null;

  // One standard error is added, because the extrapolation magnifies an underestimate.
  const tailCount = countArrowsBelow(coreRing.value);
  const tailFraction = (tailCount + Math.sqrt(tailCount)) / arrowCount;
  const predictTailFraction = (radius: number) =>
    tailFraction ** ((radius / coreRing.outerRadius) ** 2);
  const lastRing = rings.find(
    ring =>
      predictTailFraction(ring.outerRadius) <= NORMAL_FLYER_RATE &&
      ring.value < coreRing.value,
  );
  if (!lastRing) return null;

  const bins = uniq(
    listArrowValues(scoringSystem).map(({ value }) => value),
  ).map(value => ({
    value,
    arrowCount: valueCounts[value] ?? 0,
    isFlyer: value < lastRing.value,
  }));
  const [flyerTotal = 0, otherTotal = 0] = partition(
    bins,
    bin => bin.isFlyer,
  ).map(part => sumBy(part, bin => bin.value * bin.arrowCount));
  const flyerCount = countArrowsBelow(lastRing.value);
  const expectedCount = arrowCount * predictTailFraction(lastRing.outerRadius);
  return {
    arrowCount,
    flyerCount,
    expectedCount,
    lostPoints:
      (flyerCount * otherTotal) / (arrowCount - flyerCount) - flyerTotal,
    // With a mean of at least 1, one or two outliers are never significant.
    pValue: calculatePoissonTail(flyerCount, Math.max(expectedCount, 1)),
    chart: { kind: 'values', bins },
  };
}

/** Uses the plotted arrows, unless one marked distance has more than twice as many by value. */
export function measureFlyers(evidence: Evidence): Measurement | null {
  const markedStages = listStageTallies(evidence.rounds).filter(
    ({ stage }) => stage.distanceM !== null,
  );
  const scoredCandidates = Object.values(
    groupBy(markedStages, ({ stage }) => getTargetKey(stage)),
  ).flatMap(
    stages =>
      (stages[0] &&
        countScoredFlyers(
          sumColumns(stages.map(({ tally }) => tally.valueCounts)),
          stages[0].stage.scoringSystem,
        )) ??
      [],
  );
  const scored = maxBy(scoredCandidates, candidate => candidate.arrowCount);
  const plotted = countPlottedFlyers(evidence);
  const counts =
    plotted && 2 * plotted.arrowCount >= (scored?.arrowCount ?? 0)
      ? plotted
      : scored;
  if (!counts) return null;

  const { arrowCount, flyerCount, expectedCount, lostPoints, pValue, chart } =
    counts;
  const rate = flyerCount / arrowCount;
  const expectedRate = expectedCount / arrowCount;
  const lossPerFlyer = lostPoints / Math.max(flyerCount, 1);
  return {
    value: rate,
    standardError: Math.sqrt(Math.max(flyerCount, 1)) / arrowCount,
    targetValue: (rate + expectedRate) / 2,
    hasMinEffectSize: rate - expectedRate >= MIN_EXCESS_RATE,
    pValue,
    pointsPerRound: scaleToRound(
      evidence,
      (rate - expectedRate) * lossPerFlyer,
    ),
    observed: rate,
    reference: expectedRate,
    chart,
  };
}
