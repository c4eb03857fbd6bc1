import type { dashboardEntities } from '../../../core/protocol/entities/dashboard';
import { arrowLogs, goals } from '../../db/schema/dashboard';
import type { EntityStorages } from '../entityStorage';

export const dashboardStorages: EntityStorages<keyof typeof dashboardEntities> =
  {
    goal: { table: goals },
    arrowLog: { table: arrowLogs },
  };
