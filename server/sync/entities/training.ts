import type { trainingEntities } from '../../../core/protocol/entities/training';
import { ServiceError } from '../../../core/protocol/errors';
import { applySessionEdit } from '../../../core/training';
import { plans, planSessions } from '../../db/schema/training';
import type { EntityStorage, EntityStorages } from '../entityStorage';

const planStorage: EntityStorage<'plan'> = {
  table: plans,
  async resolveUpsert({ merged, baseVersion }) {
    if (baseVersion !== null)
      throw new ServiceError('forbidden', 'Only the server writes a plan');
    return { ...merged, daysPerWeek: merged.weekdays.length };
  },
  /** A deleted plan keeps its done sessions, which are the archer's history. */
  async updateDerivedRows(writer) {
    const deletedPlanIds = writer
      .listChangedRows('plan')
      .filter(plan => plan.isDeleted)
      .map(plan => plan.id);
    for (const session of await writer.listRows(
      'planSession',
      'planId',
      deletedPlanIds,
    )) {
      if (session.status !== 'done' && !session.isDeleted) {
        writer.putRow('planSession', { ...session, isDeleted: true });
      }
    }
  },
};

const planSessionStorage: EntityStorage<'planSession'> = {
  table: planSessions,
  async resolveUpsert({ current, merged, baseVersion }, writer) {
    if (baseVersion === null) return merged;
    const plan = current && (await writer.getRow('plan', current.planId));
    if (!plan)
      throw new ServiceError(
        'forbidden',
        'Only the server creates a planSession',
      );

    const session = applySessionEdit(plan, current, merged);
    if (session === current) return current;
    if (!plan.isDeleted) writer.putRow('plan', { ...plan, isOutdated: true });
    // Marking a session done restores it if a regeneration removed it meanwhile.
    return {
      ...session,
      isDeleted: current.isDeleted && session.status !== 'done',
    };
  },
};

export const trainingStorages: EntityStorages<keyof typeof trainingEntities> = {
  plan: planStorage,
  planSession: planSessionStorage,
};
