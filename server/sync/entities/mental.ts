import type { mentalEntities } from '../../../core/protocol/entities/mental';
import type { EntityStorages } from '../entityStorage';

export const mentalStorages: EntityStorages<keyof typeof mentalEntities> = {};
