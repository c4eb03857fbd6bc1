import { maxBy, minBy, sum, sumBy } from 'es-toolkit';
import type { CoachChart } from '../../protocol/coachReports';
import {
  buildScorecard,
  calculateRadius,
  getTargetKey,
  type ScorecardRow,
} from '../../scoring';
import {
  calculateBiasEvidence,
  calculateExpectedScore,
  calculateNormalCdf,
  getGroupSize,
  listPlottedGroups,
  MIN_LOSS_ARROW_COUNT,
  type GroupFit,
  type PlottedGroup,
} from '../../statistics';
import {
  listStageTallies,
  scaleToRound,
  type Evidence,
  type EvidenceRound,
  type Measurement,
} from './evidence';

/** Smaller offsets, in σ, are within a group's drift from day to day. */
const MIN_OFFSET_IN_SIGMAS = 0.3;
const MIN_AXIS_RATIO = 1.15;
/** Excluding the flyers raises the standard error of the fitted ratio by this factor. */
const ROBUST_FIT_ERROR_FACTOR = 1.1;

export interface FittedGroup extends PlottedGroup {
  fit: GroupFit;
}

function listRows({ stages, ends }: EvidenceRound): ScorecardRow[] {
  return buildScorecard(stages, ends).rows;
}

function fitGroups(rows: readonly ScorecardRow[]): FittedGroup[] {
  return listPlottedGroups(rows).flatMap(({ fit, ...group }) =>
    fit && group.arrows.length >= MIN_LOSS_ARROW_COUNT ? { ...group, fit } : [],
  );
}

/** One group for each distance and face that has enough plotted arrows. */
export function listFittedGroups({ rounds }: Evidence): FittedGroup[] {
  return fitGroups(rounds.flatMap(listRows));
}

export function createFaceChart({
  stage,
  arrows,
  fit,
}: FittedGroup): CoachChart {
  return {
    kind: 'face',
    stage,
    arrows: arrows.map(({ x, y }) => ({ x, y })),
    fit,
  };
}

/** The points per arrow that `group` would gain with `changes` to its fit. */
function calculateGain(
  { fit, stage }: FittedGroup,
  changes: Partial<GroupFit>,
): number {
  return (
    calculateExpectedScore({ ...fit, ...changes }, stage.scoringSystem) -
    calculateExpectedScore(fit, stage.scoringSystem)
  );
}

/** A sight move invalidates the earlier ends at its distance, including the end that it interrupts. */
function listRowsSinceSightMoves(
  rounds: readonly EvidenceRound[],
): ScorecardRow[] {
  let rows: ScorecardRow[] = [];
  for (const round of rounds) {
    let shotCount = 0;
    for (const row of listRows(round)) {
      const previousCount = shotCount;
      shotCount += row.arrows.length;
      rows.push(row);
      if (
        round.sightMoveArrowCounts.some(
          count => count > previousCount && count <= shotCount,
        )
      ) {
        rows = rows.filter(
          ({ stage }) => stage.distanceM !== row.stage.distanceM,
        );
      }
    }
  }
  return rows;
}

/** Each distance has its own sight setting, so the groups are tested separately. */
export function measureOffset(evidence: Evidence): Measurement | null {
  const groups = fitGroups(listRowsSinceSightMoves(evidence.rounds));
  const getPValue = ({ arrows }: FittedGroup) =>
    calculateBiasEvidence(arrows)?.pValue ?? 1;
  const group = minBy(groups, getPValue);
  if (!group) return null;

  // Centring the group gains nothing at the archer's other targets.
  const targetArrowCount = sumBy(
    listStageTallies(evidence.rounds),
    ({ stage, tally }) =>
      getTargetKey(stage) === getTargetKey(group.stage)
        ? sum(tally.valueCounts)
        : 0,
  );
  const offset = calculateRadius(group.fit.center);
  const sigma = Math.sqrt(group.fit.sigmaX * group.fit.sigmaY);
  return {
    value: offset,
    standardError: sigma / Math.sqrt(group.arrows.length),
    targetValue: Math.min(offset / 2, sigma * MIN_OFFSET_IN_SIGMAS),
    hasMinEffectSize: offset >= sigma * MIN_OFFSET_IN_SIGMAS,
    // The Bonferroni correction.
    pValue: getPValue(group) * groups.length,
    pointsPerRound:
      calculateGain(group, { center: { x: 0, y: 0 } }) *
      (targetArrowCount / evidence.rounds.length),
    observed: offset,
    reference: 0,
    chart: createFaceChart(group),
  };
}

/** Compares `axis` with the other, pooled over all groups. Fixing it makes the group circular. */
export function measureSpread(
  evidence: Evidence,
  axis: 'height' | 'width',
): Measurement | null {
  const otherAxis = axis === 'height' ? 'width' : 'height';
  const getWeightedLogRatio = ({ fit, arrows }: FittedGroup) => {
    const size = getGroupSize(fit);
    return arrows.length * Math.log(size[axis] / size[otherAxis]);
  };
  const groups = listFittedGroups(evidence);
  const chartedGroup = maxBy(groups, getWeightedLogRatio);
  if (!chartedGroup) return null;

  const arrowCount = sumBy(groups, group => group.arrows.length);
  const logRatio = sumBy(groups, getWeightedLogRatio) / arrowCount;
  const logError = ROBUST_FIT_ERROR_FACTOR / Math.sqrt(arrowCount);
  const ratio = Math.exp(logRatio);
  const gain = sumBy(groups, group => {
    const sigma = Math.min(group.fit.sigmaX, group.fit.sigmaY);
    return (
      group.arrows.length *
      calculateGain(
        group,
        axis === 'height' ? { sigmaY: sigma } : { sigmaX: sigma },
      )
    );
  });
  const size = getGroupSize(chartedGroup.fit);
  return {
    value: ratio,
    standardError: ratio * logError,
    targetValue: (1 + ratio) / 2,
    hasMinEffectSize: ratio >= MIN_AXIS_RATIO,
    pValue: calculateNormalCdf(-logRatio / logError),
    pointsPerRound: scaleToRound(evidence, gain / arrowCount),
    observed: size[axis],
    reference: size[otherAxis],
    chart: createFaceChart(chartedGroup),
  };
}
