import { clamp, dropWhile, mean } from 'es-toolkit';
import type { Level } from '../../protocol/entities/profile';
import type { PlanFields } from '../../protocol/entities/training';
import type { NumberRange } from '../../protocol/primitives';
import {
  countPhaseWeeks,
  countPlanWeeks,
  getPlanWeek,
  type PlanWeek,
} from './planCalendar';

/** The usual weekly volume of each level. A plan may start below it, but not above. */
export const LEVEL_WEEKLY_ARROWS: Record<Level, NumberRange> = {
  beginner: { min: 90, max: 150 },
  club: { min: 180, max: 300 },
  competitive: { min: 360, max: 600 },
};

// The limits of a first session take precedence over the weekly volume.
const MIN_INITIAL_SESSION_ARROWS = 24;
const MAX_INITIAL_SESSION_ARROWS: Record<Level, number> = {
  beginner: 48,
  club: 84,
  competitive: 132,
};

const DEFAULT_DAYS_PER_WEEK: Record<Level, number> = {
  beginner: 2,
  club: 3,
  competitive: 4,
};

const MAX_WEEKLY_GROWTH = 0.05;
const MAX_TOTAL_GROWTH = 0.6;
const LOAD_FACTORS = { light: 0.65, earlyTaper: 0.7, finalTaper: 0.5 };

export const ARROWS_PER_SHORT_END = 3;

type VolumeFields = Omit<PlanFields, 'priority' | 'createdAt'>;

/**
 * The mean of `weeklyCounts`, which are oldest first. Without an older round, the weeks
 * before the first arrow have no data. Null if no week has.
 */
export function estimateWeeklyArrowCount(
  weeklyCounts: readonly number[],
  hasOlderRound: boolean,
): number | null {
  const counts = dropWhile(
    weeklyCounts,
    count => count === 0 && !hasOlderRound,
  );
  return counts.length > 0 ? Math.round(mean(counts)) : null;
}

/** Fewer days than usual for `level` if their minimum sessions would exceed `weeklyArrowCount`. */
export function getDefaultDaysPerWeek(
  level: Level,
  weeklyArrowCount: number,
): number {
  return clamp(
    Math.floor(weeklyArrowCount / MIN_INITIAL_SESSION_ARROWS),
    DEFAULT_DAYS_PER_WEEK.beginner,
    DEFAULT_DAYS_PER_WEEK[level],
  );
}

function getInitialSessionArrowCount(plan: VolumeFields): number {
  return clamp(
    Math.min(
      plan.initialWeeklyArrowCount,
      LEVEL_WEEKLY_ARROWS[plan.level].max,
    ) / plan.weekdays.length,
    MIN_INITIAL_SESSION_ARROWS,
    MAX_INITIAL_SESSION_ARROWS[plan.level],
  );
}

/** A plan that starts below its level's volume may grow to the peak of one that starts at it. */
function getMaxTotalGrowth(plan: VolumeFields): number {
  const levelRatio =
    getInitialSessionArrowCount({
      ...plan,
      initialWeeklyArrowCount: LEVEL_WEEKLY_ARROWS[plan.level].min,
    }) / getInitialSessionArrowCount(plan);
  return (1 + MAX_TOTAL_GROWTH) * Math.max(1, levelRatio) - 1;
}

/**
 * The growth, as a fraction of the initial volume, after one more session. Full base and
 * build weeks raise it, and a missed session lowers it by the same step.
 */
export function getNextGrowth(
  plan: PlanFields,
  week: PlanWeek,
  growth: number,
  isMissed: boolean,
): number {
  const { base, build } = countPhaseWeeks(plan);
  const step =
    Math.min(MAX_WEEKLY_GROWTH, getMaxTotalGrowth(plan) / (base + build)) /
    plan.weekdays.length;
  if (isMissed) return Math.max(0, growth - step);
  return week.index < base + build && !week.isLight ? growth + step : growth;
}

function getLoadFactor(
  plan: VolumeFields,
  { index, phase, isLight }: PlanWeek,
): number {
  if (phase !== 'taper') return isLight ? LOAD_FACTORS.light : 1;
  return index === countPlanWeeks(plan) - 1
    ? LOAD_FACTORS.finalTaper
    : LOAD_FACTORS.earlyTaper;
}

export function calculateSessionArrowCount(
  plan: VolumeFields,
  week: PlanWeek,
  growth: number,
): number {
  const count =
    getInitialSessionArrowCount(plan) *
    (1 + growth) *
    getLoadFactor(plan, week);
  return Math.round(count / ARROWS_PER_SHORT_END) * ARROWS_PER_SHORT_END;
}

export function calculateFirstSessionArrowCount(plan: VolumeFields): number {
  return calculateSessionArrowCount(plan, getPlanWeek(plan, plan.startDate), 0);
}

export function floorToWholeEnds(arrowCount: number): number {
  return Math.floor(arrowCount / ARROWS_PER_SHORT_END) * ARROWS_PER_SHORT_END;
}
