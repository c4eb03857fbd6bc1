import type { trainingEntities } from '../../../core/protocol/entities/training';
import type { EntityStorages } from '../entityStorage';

export const trainingStorages: EntityStorages<keyof typeof trainingEntities> =
  {};
