import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';
import { compact } from 'es-toolkit';
import {
  countDaysBetween,
  parseCalendarDate,
} from '../../../../core/calendarDate';
import type { SessionChange } from '../../../../core/protocol/entities/training';
import {
  calculateSessionWorkload,
  countPlanWeeks,
  getPlanWeek,
  type PlanPeriod,
  type Session,
} from '../../../../core/training';
import { formatRelativeDay } from '../../../format/dates';
import { joinParts } from '../../../format/text';
import { i18n } from '../../../i18n';
import { formatDrillTitle, formatWorkload } from '../drills/drillText';

/** `pattern` is a date-fns weekday pattern, such as `EEE`. */
export function formatWeekday(isoWeekday: number, pattern: string): string {
  return format(setISODay(0, isoWeekday), pattern);
}

/** "Yesterday", "Today", "Tomorrow" or "Thu 14 Jan". */
export function formatSessionDay(date: string, today: string): string {
  return Math.abs(countDaysBetween(today, date)) <= 1
    ? formatRelativeDay(date, parseCalendarDate(today))
    : format(parseCalendarDate(date), 'EEE d MMM');
}

/** "Thursday 14 January" */
export function formatLongDay(date: string): string {
  return format(parseCalendarDate(date), 'EEEE d MMMM');
}

/** "Build · Week 3 of 8" */
export function formatPlanWeek(plan: PlanPeriod, date: string): string {
  const { phase, index } = getPlanWeek(plan, date);
  return joinParts(
    i18n.t(`training.plan.phases.${phase}`),
    i18n.t('training.plan.week', {
      weekNumber: index + 1,
      weekCount: countPlanWeeks(plan),
    }),
  );
}

export function formatDaysToEvent(
  { eventDate }: PlanPeriod,
  today: string,
): string {
  const count = countDaysBetween(today, eventDate);
  return count < 0
    ? i18n.t('training.plan.finished')
    : i18n.t('training.plan.countdown', { count });
}

export function formatSessionTitle({ skill }: Session): string {
  return i18n.t(`training.session.titles.${skill}`);
}

/** "3 drills · 45 min · 72 arrows" */
export function formatSessionSummary(session: Session): string {
  return joinParts(
    i18n.t('training.drills.count', { count: session.drillIds.length }),
    formatWorkload(calculateSessionWorkload(session)),
  );
}

export function formatSessionReason({
  phase,
  isLightWeek,
  priority,
  carriedDrillId,
  arrowCount,
}: Session): string {
  if (arrowCount === 0) return i18n.t('training.session.reasons.noArrows');
  return compact([
    i18n.t(`training.session.reasons.${isLightWeek ? 'lightWeek' : phase}`),
    priority &&
      i18n.t('training.session.reasons.priority', {
        priority: i18n.t(`training.topics.${priority}`).toLowerCase(),
      }),
    carriedDrillId &&
      i18n.t('training.session.reasons.carried', {
        drill: formatDrillTitle(carriedDrillId),
      }),
  ]).join(' ');
}

export function formatSessionChange({
  previousArrowCount,
  arrowCount,
  addedDrillIds,
}: SessionChange): string {
  if (arrowCount === null) return i18n.t('training.changes.removed');
  if (previousArrowCount === null)
    return i18n.t('training.changes.added', { arrowCount });
  return joinParts(
    arrowCount !== previousArrowCount &&
      i18n.t('training.changes.arrows', { previousArrowCount, arrowCount }),
    addedDrillIds.length > 0 &&
      i18n.t('training.changes.drills', {
        drills: addedDrillIds.map(formatDrillTitle).join(', '),
      }),
  );
}
