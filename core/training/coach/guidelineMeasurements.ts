import { mapValues, mean } from 'es-toolkit';
import type { Checkpoint } from '../../formAnalysis';
import { isWeakScore } from '../../formReplay';
import { INITIAL_WEEKLY_ARROWS } from '../plans/planVolume';
import {
  calculateDroppedPoints,
  type Evidence,
  type Measurement,
} from './evidence';

// No data links form scores or volume to points. These shares of the dropped points are
// assumptions, chosen so that a fault that shows in the arrows usually ranks higher.
const FORM_LOSS_SHARE_PER_POINT = 0.0025;
const VOLUME_LOSS_SHARE = 0.04;

const SOUND_FORM_SCORE = 80;
/** The assumed noise in one report's checkpoint score. */
const FORM_SCORE_ERROR = 5;

/** Of the level's lowest planned volume. */
const LOW_VOLUME_SHARE = 1 / 3;
const SHARP_RISE_RATIO = 1.5;
/** One extra round in a week is no sharp rise, however little preceded it. */
const MIN_RISE_ARROW_COUNT = 150;
const GRADUAL_RISE_RATIO = 1.2;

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
    standardError: FORM_SCORE_ERROR / Math.sqrt(listScores(checkpoint).length),
    targetValue: SOUND_FORM_SCORE,
    isMaterial: isWeakScore(score),
    pValue: null,
    pointsPerRound:
      calculateDroppedPoints(evidence) *
      FORM_LOSS_SHARE_PER_POINT *
      (SOUND_FORM_SCORE - score),
    observed: score,
    reference: SOUND_FORM_SCORE,
    chart: { kind: 'form', scores },
  };
}

function describeVolume(evidence: Evidence, arrowCounts: number[]) {
  return {
    standardError: 0,
    pValue: null,
    pointsPerRound: calculateDroppedPoints(evidence) * VOLUME_LOSS_SHARE,
    chart: { kind: 'weeks', arrowCounts },
  } as const;
}

export function measureLowVolume(evidence: Evidence): Measurement | null {
  const { weeklyArrowCounts, archer } = evidence;
  if (!weeklyArrowCounts) return null;
  const weeklyCount = mean(weeklyArrowCounts);
  const minCount = INITIAL_WEEKLY_ARROWS[archer.level].min * LOW_VOLUME_SHARE;
  return {
    ...describeVolume(evidence, weeklyArrowCounts),
    value: weeklyCount,
    targetValue: minCount,
    isMaterial: weeklyCount < minCount,
    observed: weeklyCount,
    reference: minCount,
  };
}

/** Compares the last seven days with the mean of the weeks before them. */
export function measureRisingVolume(evidence: Evidence): Measurement | null {
  const { weeklyArrowCounts, archer } = evidence;
  if (!weeklyArrowCounts) return null;
  const lastCount = weeklyArrowCounts.at(-1) ?? 0;
  const usualCount = mean(weeklyArrowCounts.slice(0, -1));
  // The volume at which the planner starts this level is never too much.
  const safeCount =
    Math.max(usualCount, INITIAL_WEEKLY_ARROWS[archer.level].min) *
    GRADUAL_RISE_RATIO;
  return {
    ...describeVolume(evidence, weeklyArrowCounts),
    value: lastCount,
    targetValue: safeCount,
    isMaterial:
      lastCount >
      Math.max(
        safeCount,
        usualCount * SHARP_RISE_RATIO,
        usualCount + MIN_RISE_ARROW_COUNT,
      ),
    observed: lastCount,
    reference: usualCount,
  };
}
