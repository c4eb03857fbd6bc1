import type { EntityName } from '../../../core/protocol/entities/registry';
import type { EntityStorage, EntityStorages } from '../entityStorage';
import { garageStorages } from './garage';
import { profileStorage } from './profile';
import { endStorage, roundStorage } from './rounds';

const ENTITY_STORAGES: EntityStorages<EntityName> = {
  profile: profileStorage,
  round: roundStorage,
  end: endStorage,
  ...garageStorages,
};

export function getEntityStorage(entity: EntityName): EntityStorage {
  return ENTITY_STORAGES[entity] as unknown as EntityStorage;
}
