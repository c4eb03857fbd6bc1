import type { dashboardEntities } from '../../../core/protocol/entities/dashboard';
import type { EntityStorages } from '../entityStorage';

export const dashboardStorages: EntityStorages<keyof typeof dashboardEntities> =
  {};
