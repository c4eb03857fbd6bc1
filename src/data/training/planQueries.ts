import { sortBy } from 'es-toolkit';
import { addCalendarDays } from '../../../core/calendarDate';
import type {
  Plan,
  PlanSession,
} from '../../../core/protocol/entities/training';
import {
  calculateRecentWeeklyCounts,
  getRecentStartDate,
  toDatedArrowCount,
} from '../../../core/statistics';
import {
  estimateWeeklyArrowCount,
  removeDisplacedSessions,
} from '../../../core/training';
import type { RecordReader } from '../store/recordView';
import type { LocalQuery } from '../useLocalQuery';

export interface Schedule {
  plan: Plan;
  /** In date order. Includes the done sessions of earlier plans on the plan's dates. */
  sessions: PlanSession[];
}

async function readCurrentPlan(records: RecordReader): Promise<Plan | null> {
  return (
    sortBy(await records.listRecords('plan'), ['createdAt']).at(-1) ?? null
  );
}

/** The plan's event may have passed. */
export const currentPlanQuery: LocalQuery<Plan | null> = {
  key: ['currentPlan'],
  entities: ['plan'],
  readData: readCurrentPlan,
};

export const scheduleQuery: LocalQuery<Schedule | null> = {
  key: ['schedule'],
  entities: ['plan', 'planSession'],
  async readData(records) {
    const plan = await readCurrentPlan(records);
    if (!plan) return null;
    const storedSessions = await records.listRecordsSince(
      'planSession',
      plan.startDate,
    );
    const sessions = storedSessions.filter(
      session =>
        session.planId === plan.id ||
        (session.status === 'done' &&
          session.date >= plan.startDate &&
          session.date <= plan.eventDate),
    );
    return { plan, sessions: removeDisplacedSessions(sessions) };
  },
};

/** The arrows per week of the four weeks that end on `today`; null without any data. */
export function createRecentVolumeQuery(
  today: string,
): LocalQuery<number | null> {
  return {
    key: ['recentVolume', today],
    entities: ['round', 'arrowLog', 'planSession'],
    async readData(records) {
      const startDate = getRecentStartDate(today);
      // Rounds are partitioned by their UTC date, which can precede the local one.
      const utcStartDate = addCalendarDays(startDate, -1);
      const [months, rounds, arrowLogs, sessions] = await Promise.all([
        records.listMonths('round'),
        records.listRecordsSince('round', utcStartDate),
        records.listRecordsSince('arrowLog', startDate),
        records.listRecordsSince('planSession', startDate),
      ]);
      const roundCounts = rounds.map(toDatedArrowCount);
      const hasOlderRound =
        roundCounts.some(({ date }) => date < startDate) ||
        months.some(month => month < utcStartDate.slice(0, month.length));
      return estimateWeeklyArrowCount(
        calculateRecentWeeklyCounts(
          [...roundCounts, ...arrowLogs],
          sessions.filter(({ status }) => status === 'done'),
          today,
        ),
        hasOlderRound,
      );
    },
  };
}
