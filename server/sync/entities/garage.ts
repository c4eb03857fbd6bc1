import type { garageEntities } from '../../../core/protocol/entities/garage';
import { bowSetups } from '../../db/schema/garage';
import type { EntityStorages } from '../entityStorage';

export const garageStorages: EntityStorages<keyof typeof garageEntities> = {
  bowSetup: { table: bowSetups },
};
