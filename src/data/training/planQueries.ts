import { sortBy } from 'es-toolkit';
import type {
  Plan,
  PlanSession,
} from '../../../core/protocol/entities/training';
import { removeDisplacedSessions } from '../../../core/training';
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
