import { clamp, range } from 'es-toolkit';
import {
  addCalendarDays,
  countDaysBetween,
  getIsoWeekday,
  listDatesBetween,
} from '../../calendarDate';
import { DAYS_PER_WEEK } from '../../durations';
import type { PlanFields, PlanPhase } from '../../protocol/entities/training';

export const MAX_PLAN_DAY_COUNT = 731;

const MIN_WEEK_COUNT_FOR_LONG_TAPER = 12;
const MAX_COMPETITION_WEEK_COUNT = 6;
const LIGHT_WEEK_INTERVAL = 4;

export type PlanPeriod = Pick<PlanFields, 'startDate' | 'eventDate'>;

export interface PlanWeek {
  index: number;
  phase: PlanPhase;
  isLight: boolean;
}

export function getEventDateError({ startDate, eventDate }: PlanPeriod) {
  const dayCount = countDaysBetween(startDate, eventDate);
  if (dayCount < 0) return 'event_date_past';
  return dayCount > MAX_PLAN_DAY_COUNT ? 'event_date_too_far' : null;
}

/** The day before the event, or the event's own day in a plan that starts on it. */
export function getLastSessionDate({
  startDate,
  eventDate,
}: PlanPeriod): string {
  return eventDate > startDate ? addCalendarDays(eventDate, -1) : startDate;
}

export function listPlanDates(plan: PlanPeriod): string[] {
  return listDatesBetween(plan.startDate, getLastSessionDate(plan));
}

/** The plan's dates on its weekdays. A plan that is too short for any has its first day. */
export function listTrainingDates(
  plan: PlanPeriod & Pick<PlanFields, 'weekdays'>,
): string[] {
  const dates = listPlanDates(plan).filter(date =>
    plan.weekdays.includes(getIsoWeekday(date)),
  );
  return dates.length > 0 ? dates : [plan.startDate];
}

/** `dayCount` weekdays, as evenly spaced as possible, that include the weekday of `firstDate`. */
export function distributeWeekdays(
  dayCount: number,
  firstDate: string,
): number[] {
  return range(dayCount).map(index =>
    getIsoWeekday(
      addCalendarDays(
        firstDate,
        Math.floor((index * DAYS_PER_WEEK) / dayCount),
      ),
    ),
  );
}

/** Weeks are counted back from the event, so only the first can be short. */
export function countPlanWeeks({ startDate, eventDate }: PlanPeriod): number {
  return Math.max(
    1,
    Math.ceil(countDaysBetween(startDate, eventDate) / DAYS_PER_WEEK),
  );
}

/** A short plan loses its earliest phases first. */
export function countPhaseWeeks(plan: PlanPeriod): Record<PlanPhase, number> {
  const weekCount = countPlanWeeks(plan);
  const taper = weekCount >= MIN_WEEK_COUNT_FOR_LONG_TAPER ? 2 : 1;
  const competition = Math.min(
    Math.ceil((weekCount - taper) / 4),
    MAX_COMPETITION_WEEK_COUNT,
  );
  const build = Math.ceil((weekCount - taper - competition) / 2);
  return {
    base: weekCount - taper - competition - build,
    build,
    competition,
    taper,
  };
}

export function getPlanWeek(plan: PlanPeriod, date: string): PlanWeek {
  const weekCount = countPlanWeeks(plan);
  const remainingWeekCount = countPlanWeeks({
    startDate: date,
    eventDate: plan.eventDate,
  });
  const index = clamp(weekCount - remainingWeekCount, 0, weekCount - 1);
  const { base, build, taper } = countPhaseWeeks(plan);
  const taperIndex = weekCount - taper;
  if (index >= taperIndex) return { index, phase: 'taper', isLight: false };

  const isLight =
    (index + 1) % LIGHT_WEEK_INTERVAL === 0 && index + 1 < taperIndex;
  if (index < base) return { index, phase: 'base', isLight };
  return {
    index,
    phase: index < base + build ? 'build' : 'competition',
    isLight,
  };
}
