import { mapValues, mean } from 'es-toolkit';
import type { Checkpoint } from '../../formAnalysis';
import { isWeakScore } from '../../formReplay';
import { LEVEL_WEEKLY_ARROWS } from '../plans/planVolume';
import {
  calculateDroppedPoints,
  type Evidence,
  type Measurement,
} from './evidence';

// No data links form scores or volume to points. These fractions of the dropped points are
// assumptions, chosen so that a fault that shows in the arrows usually ranks higher.
const FORM_LOSS_FRACTION_PER_POINT = 0.0025;
const VOLUME_LOSS_FRACTION = 0.04;

const TARGET_FORM_SCORE = 80;
/** Assumed, for one report's checkpoint score. */
const FORM_SCORE_STANDARD_ERROR = 5;

/** Of the level's lowest usual volume. */
const LOW_VOLUME_FRACTION = 1 / 3;
const MIN_RISE_RATIO = 1.5;
/** Exceeds one round, so that a single extra round is never reported on a low baseline. */
const MIN_RISE_ARROW_COUNT = 150;
const TARGET_RISE_RATIO = 1.2;

export function measureForm(
  evidence: Evidence,
  checkpoint: Checkpoint,
): Measurement | null {
  const { formReports } = evidence;
  const [anyReport] = formReports;
  if (!anyReport) return null;
  const listScores = (name: Checkpoint) =>
    formReports.flatMap(report => report.scores[name] ?? []);
  const scores = mapValues(anyReport.scores, (_score, name) =>
    listScores(name).length > 0 ? Math.round(mean(listScores(name))) : null,
  );
  const score = scores[checkpoint];
  if (score === null) return null;

  return {
    value: score,
    standardError:
      FORM_SCORE_STANDARD_ERROR / Math.sqrt(listScores(checkpoint).length),
    targetValue: TARGET_FORM_SCORE,
    hasMinEffectSize: isWeakScore(score),
    pValue: null,
    pointsPerRound:
      calculateDroppedPoints(evidence) *
      FORM_LOSS_FRACTION_PER_POINT *
      (TARGET_FORM_SCORE - score),
    observed: score,
    reference: TARGET_FORM_SCORE,
    chart: { kind: 'form', scores },
  };
}

function createVolumeFields(evidence: Evidence, arrowCounts: number[]) {
  return {
    standardError: 0,
    pValue: null,
    pointsPerRound: calculateDroppedPoints(evidence) * VOLUME_LOSS_FRACTION,
    chart: { kind: 'weeks', arrowCounts },
  } as const;
}

export function measureLowVolume(evidence: Evidence): Measurement | null {
  const { weeklyArrowCounts, archer } = evidence;
  if (!weeklyArrowCounts) return null;
  const weeklyCount = mean(weeklyArrowCounts);
  const minCount = LEVEL_WEEKLY_ARROWS[archer.level].min * LOW_VOLUME_FRACTION;
  return {
    ...createVolumeFields(evidence, weeklyArrowCounts),
    value: weeklyCount,
    targetValue: minCount,
    hasMinEffectSize: weeklyCount < minCount,
    observed: weeklyCount,
    reference: minCount,
  };
}

/** Compares the last seven days with the mean of the weeks before them. */
export function measureRisingVolume(evidence: Evidence): Measurement | null {
  const { weeklyArrowCounts, archer } = evidence;
  if (!weeklyArrowCounts) return null;
  const lastCount = weeklyArrowCounts.at(-1) ?? 0;
  const baselineCount = mean(weeklyArrowCounts.slice(0, -1));
  // The level's lowest usual volume is never reported: the baseline may be partly unrecorded.
  const targetCount =
    Math.max(baselineCount, LEVEL_WEEKLY_ARROWS[archer.level].min) *
    TARGET_RISE_RATIO;
  return {
    ...createVolumeFields(evidence, weeklyArrowCounts),
    value: lastCount,
    targetValue: targetCount,
    hasMinEffectSize:
      lastCount >
      Math.max(
        targetCount,
        baselineCount * MIN_RISE_RATIO,
        baselineCount + MIN_RISE_ARROW_COUNT,
      ),
    observed: lastCount,
    reference: baselineCount,
  };
}
