import { clamp } from 'es-toolkit';
import type { Level } from '../../protocol/entities/profile';
import type { PlanFields } from '../../protocol/entities/training';
import type { NumberRange } from '../../protocol/primitives';
import { countPhaseWeeks, countPlanWeeks, type PlanWeek } from './planCalendar';

/** The arrows of a plan's first full week. */
export const INITIAL_WEEKLY_ARROWS: Record<Level, NumberRange> = {
  beginner: { min: 90, max: 150 },
  club: { min: 180, max: 300 },
  competitive: { min: 360, max: 600 },
};

/** Takes precedence over the weekly volume, on very few or very many days per week. */
const INITIAL_SESSION_ARROWS: Record<Level, NumberRange> = {
  beginner: { min: 24, max: 48 },
  club: { min: 36, max: 84 },
  competitive: { min: 60, max: 132 },
};

const MAX_WEEKLY_GROWTH = 0.05;
const MAX_TOTAL_GROWTH = 0.6;
const LOAD_FACTORS = { light: 0.65, earlyTaper: 0.7, finalTaper: 0.5 };

export const ARROWS_PER_SHORT_END = 3;

/** Starts from what the archer already shoots, within the range of `level`. */
export function getInitialWeeklyArrowCount(
  level: Level,
  recentWeeklyArrowCount: number,
): number {
  const { min, max } = INITIAL_WEEKLY_ARROWS[level];
  return clamp(Math.round(recentWeeklyArrowCount), min, max);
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
    Math.min(MAX_WEEKLY_GROWTH, MAX_TOTAL_GROWTH / (base + build)) /
    plan.weekdays.length;
  if (isMissed) return Math.max(0, growth - step);
  return week.index < base + build && !week.isLight ? growth + step : growth;
}

function getLoadFactor(
  plan: PlanFields,
  { index, phase, isLight }: PlanWeek,
): number {
  if (phase !== 'taper') return isLight ? LOAD_FACTORS.light : 1;
  return index === countPlanWeeks(plan) - 1
    ? LOAD_FACTORS.finalTaper
    : LOAD_FACTORS.earlyTaper;
}

export function calculateSessionArrowCount(
  plan: PlanFields,
  week: PlanWeek,
  growth: number,
): number {
  const { min, max } = INITIAL_SESSION_ARROWS[plan.level];
  const initialCount = clamp(
    plan.initialWeeklyArrowCount / plan.weekdays.length,
    min,
    max,
  );
  const count = initialCount * (1 + growth) * getLoadFactor(plan, week);
  return Math.round(count / ARROWS_PER_SHORT_END) * ARROWS_PER_SHORT_END;
}

export function floorToWholeEnds(arrowCount: number): number {
  return Math.floor(arrowCount / ARROWS_PER_SHORT_END) * ARROWS_PER_SHORT_END;
}
