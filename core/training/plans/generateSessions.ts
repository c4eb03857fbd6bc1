import { clamp, countBy, groupBy, sortBy, sumBy } from 'es-toolkit';
import type { Plan, PlanFields } from '../../protocol/entities/training';
import { getPlanWeek, listTrainingDates } from './planCalendar';
import {
  calculateSessionArrowCount,
  floorToWholeEnds,
  getNextGrowth,
} from './planVolume';
import { selectSessionDrills } from './sessionDrills';
import {
  getOriginalDate,
  getSessionState,
  removeDisplacedSessions,
  type Session,
} from './sessionEdits';

/** Before the taper, a session keeps this fraction of its arrows however many sessions its week has. */
const MIN_SESSION_FRACTION = 0.5;

type EmptySession = Pick<
  Session,
  'id' | 'planId' | 'date' | 'status' | 'rescheduledFrom'
>;

interface GenerationInput {
  plan: PlanFields & { id: string };
  /** The plan's sessions, and the done sessions of earlier plans on its dates. */
  sessions: readonly Session[];
  today: string;
  createId(): string;
}

/** Whether the archer edited or missed a session after `plan` was last generated. */
export function needsRegeneration(
  plan: Plan,
  sessions: readonly Session[],
  today: string,
): boolean {
  const generatedOn = plan.generatedOn ?? plan.startDate;
  return (
    plan.isOutdated ||
    sessions.some(
      session =>
        session.date >= generatedOn &&
        getSessionState(session, today) === 'missed',
    )
  );
}

/** Adds a session on each remaining training date that is neither occupied nor vacated by a move. */
function fillSchedule(
  { plan, sessions, today, createId }: GenerationInput,
  trainingDates: readonly string[],
): (Session | EmptySession)[] {
  const keptSessions = removeDisplacedSessions(sessions);
  const usedDates = new Set([
    ...keptSessions.map(session => session.date),
    ...keptSessions
      .filter(session => session.planId === plan.id)
      .map(getOriginalDate),
  ]);
  const addedSessions = trainingDates
    .filter(date => date >= today && !usedDates.has(date))
    .map((date): EmptySession => ({
      id: createId(),
      planId: plan.id,
      date,
      status: 'pending',
      rescheduledFrom: null,
    }));
  return sortBy([...keptSessions, ...addedSessions], ['date']);
}

interface WeekSchedule {
  isTaper: boolean;
  trainingDayCount: number;
  sessions: readonly (Session | EmptySession)[];
}

/**
 * The arrows of each remaining session of a week. Sessions that were moved in divide the
 * week's arrows instead of adding to them, and a missed session's arrows are not reassigned.
 */
function divideWeeklyArrows(
  { isTaper, trainingDayCount, sessions }: WeekSchedule,
  fullArrowCount: number,
  today: string,
): number {
  const finalSessions = sessions.filter(session => isFinal(session, today));
  const usedCount = sumBy(finalSessions, session =>
    isMissed(session, today) ? fullArrowCount : session.arrowCount,
  );
  const availableCount =
    (trainingDayCount * fullArrowCount - usedCount) /
    (sessions.length - finalSessions.length);
  const minCount = isTaper ? 0 : fullArrowCount * MIN_SESSION_FRACTION;
  return floorToWholeEnds(clamp(availableCount, minCount, fullArrowCount));
}

function isMissed(session: Session, today: string): boolean {
  return ['skipped', 'missed'].includes(getSessionState(session, today));
}

/** Today's session may be in progress, so it is regenerated only if it was moved here. */
function isFinal(
  session: Session | EmptySession,
  today: string,
): session is Session {
  if (!('drillIds' in session)) return false;
  return (
    getSessionState(session, today) !== 'pending' ||
    (session.date === today && session.rescheduledFrom === null)
  );
}

/** Every session of the plan, in date order. Only the remaining ones differ from the input. */
export function generateSessions(input: GenerationInput): Session[] {
  const { plan, sessions, today } = input;
  const trainingDates = listTrainingDates(plan);
  const schedule = fillSchedule(input, trainingDates);
  const getWeekIndex = (date: string) => getPlanWeek(plan, date).index;
  const trainingDayCounts = countBy(trainingDates, getWeekIndex);
  const sessionsByWeek = groupBy(schedule, session =>
    getWeekIndex(session.date),
  );
  const indexesByDate = new Map(
    trainingDates.map((date, index) => [date, index]),
  );
  const completionCounts = countBy(
    sessions.flatMap(session =>
      session.status === 'done' ? session.drillIds : [],
    ),
    drillId => drillId,
  );
  let growth = 0;
  let missedSession: Session | null = null;

  function composeSession(session: EmptySession): Session {
    const week = getPlanWeek(plan, session.date);
    const arrowCount = divideWeeklyArrows(
      {
        isTaper: week.phase === 'taper',
        trainingDayCount: trainingDayCounts[week.index] ?? 0,
        sessions: sessionsByWeek[week.index] ?? [],
      },
      calculateSessionArrowCount(plan, week, growth),
      today,
    );
    const drills = selectSessionDrills({
      plan,
      week,
      sessionIndex: indexesByDate.get(getOriginalDate(session)) ?? 0,
      arrowCount,
      completionCounts,
      missedDrillId: missedSession?.drillIds.at(-1),
    });
    return {
      ...session,
      ...drills,
      phase: week.phase,
      isLightWeek: week.isLight,
      arrowCount,
    };
  }

  return schedule.map(entry => {
    const session = isFinal(entry, today) ? entry : composeSession(entry);
    missedSession = isMissed(session, today) ? session : null;
    growth = getNextGrowth(
      plan,
      getPlanWeek(plan, getOriginalDate(session)),
      growth,
      missedSession !== null,
    );
    return session;
  });
}
