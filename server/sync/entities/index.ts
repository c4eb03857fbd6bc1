import type { EntityName } from '../../../core/protocol/entities/registry';
import type { EntityStorage, EntityStorages } from '../entityStorage';
import { dashboardStorages } from './dashboard';
import { garageStorages } from './garage';
import { mentalStorages } from './mental';
import { profileStorage } from './profile';
import { endStorage, roundStorage } from './rounds';
import { trainingStorages } from './training';

const ENTITY_STORAGES: EntityStorages<EntityName> = {
  profile: profileStorage,
  round: roundStorage,
  end: endStorage,
  ...garageStorages,
  ...dashboardStorages,
  ...mentalStorages,
  ...trainingStorages,
};

export function getEntityStorage(entity: EntityName): EntityStorage {
  return ENTITY_STORAGES[entity] as unknown as EntityStorage;
}
