import { sortBy } from 'es-toolkit';
import type { SessionFields } from '../../protocol/entities/training';
import { ServiceError } from '../../protocol/errors';
import { getLastSessionDate, type PlanPeriod } from './planCalendar';

export interface Session extends SessionFields {
  id: string;
}

type SessionState = SessionFields['status'] | 'missed';

/** `missed` is a pending session whose date has passed. */
export function getSessionState(
  { status, date }: Pick<Session, 'status' | 'date'>,
  today: string,
): SessionState {
  return status === 'pending' && date < today ? 'missed' : status;
}

export function getOriginalDate(
  session: Pick<Session, 'date' | 'rescheduledFrom'>,
): string {
  return session.rescheduledFrom ?? session.date;
}

export function getRescheduledFields(session: SessionFields, date: string) {
  return {
    date,
    rescheduledFrom:
      date === session.date
        ? session.rescheduledFrom
        : getOriginalDate(session),
  };
}

/**
 * The session after a phone's edit. A done session never changes. Marking one done records
 * the content that the archer saw; any other edit changes only the status and the date.
 */
export function applySessionEdit<Stored extends Session>(
  plan: PlanPeriod,
  current: Stored,
  edited: Stored,
): Stored {
  if (current.status === 'done') return current;
  const { status, date } = edited;
  const lastDate = getLastSessionDate(plan);
  if (date < plan.startDate || date > lastDate) {
    throw new ServiceError(
      'session_date_outside_plan',
      `date ${date} is outside ${plan.startDate} to ${lastDate}`,
    );
  }
  return status === 'done'
    ? { ...edited, planId: current.planId }
    : { ...current, status, ...getRescheduledFields(current, date) };
}

function getPrecedence({ status, rescheduledFrom }: Session): number {
  if (status === 'done') return 0;
  if (status === 'skipped') return 2;
  return rescheduledFrom === null ? 3 : 1;
}

/** Whether a session that is moved onto the date of `session` replaces it. */
export function isDisplaceable(session: Session): boolean {
  return getPrecedence(session) > 1;
}

/**
 * `sessions` in date order, one for each date: done before moved, before skipped, before
 * generated. Two that were marked done on one date, on different phones, are both kept.
 */
export function removeDisplacedSessions<Stored extends Session>(
  sessions: readonly Stored[],
): Stored[] {
  return sortBy(sessions, ['date', getPrecedence, 'id']).filter(
    (session, index, sorted) =>
      session.status === 'done' || session.date !== sorted[index - 1]?.date,
  );
}
