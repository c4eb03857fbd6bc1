import { dashboardEntities } from './dashboard';
import type {
  EntityDefinition,
  Fields,
  InferClientFields,
  InferRecord,
  RecordIdentity,
  Reference,
} from './defineEntity';
import { endEntity } from './end';
import { garageEntities } from './garage';
import { mentalEntities } from './mental';
import { profileEntity } from './profile';
import { roundEntity } from './round';
import { trainingEntities } from './training';

/** Every synced record type. An entity follows the entities that it refers to. */
export const ENTITIES = {
  profile: profileEntity,
  ...garageEntities,
  round: roundEntity,
  end: endEntity,
  ...dashboardEntities,
  ...mentalEntities,
  ...trainingEntities,
};

export type EntityName = keyof typeof ENTITIES;

export type RecordOf<Name extends EntityName> = InferRecord<
  (typeof ENTITIES)[Name]
>;

export type ClientFieldsOf<Name extends EntityName> = InferClientFields<
  (typeof ENTITIES)[Name]
>;

/** A record of any entity, for code that is driven by the registry. */
export type SyncedRecord = RecordIdentity & Fields;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function getEntityDefinition(entity: EntityName): EntityDefinition {
  return ENTITIES[entity] as unknown as EntityDefinition;
}

/** The partition of `fields` on the phone, or null if `entity` is not partitioned. */
export function getPartition(
  entity: EntityName,
  fields: Fields,
): string | null {
  const { partitioning } = getEntityDefinition(entity);
  if (!partitioning) return null;
  const value = String(fields[partitioning.field]);
  return partitioning.by === 'month' ? value.slice(0, 'yyyy-mm'.length) : value;
}

interface ResolvedReference extends Pick<Reference, 'onDelete'> {
  sourceEntity: EntityName;
  field: string;
  targetEntity: EntityName;
}

export const REFERENCES: ResolvedReference[] = ENTITY_NAMES.flatMap(
  sourceEntity =>
    Object.entries(getEntityDefinition(sourceEntity).references ?? {}).flatMap(
      ([field, reference]) =>
        reference
          ? {
              sourceEntity,
              field,
              targetEntity: reference.entity as EntityName,
              onDelete: reference.onDelete,
            }
          : [],
    ),
);
