import {
  getEntityDefinition,
  type EntityName,
  type SyncedRecord,
} from '../../../core/protocol/entities/registry';
import type { Change } from '../../../core/protocol/sync';
import type { ValueReader } from '../storage/cachedStorage';
import type { WriteBatch } from '../storage/writeBatch';

/** The records under one storage key, by id. */
type Collection = Record<string, SyncedRecord>;

function getCollectionKey(
  entity: EntityName,
  partition: string | null,
): string {
  const { storageKey } = getEntityDefinition(entity);
  return partition === null ? storageKey : `${storageKey}:${partition}`;
}

const getMonthListKey = (entity: EntityName) => `months:${entity}`;
const getMonthPointerKey = (entity: EntityName, id: string) =>
  `monthOf:${entity}:${id}`;

function isPartitionedByMonth(entity: EntityName): boolean {
  return getEntityDefinition(entity).partitioning?.by === 'month';
}

export async function readCollection(
  reader: ValueReader,
  entity: EntityName,
  partition: string | null,
): Promise<Collection> {
  const key = getCollectionKey(entity, partition);
  return (await reader.readValue<Collection>(key)) ?? {};
}

/** The months that have held a record of `entity`, newest first. */
export async function readMonths(
  reader: ValueReader,
  entity: EntityName,
): Promise<string[]> {
  return (await reader.readValue<string[]>(getMonthListKey(entity))) ?? [];
}

/** `parentId` is required for an entity that is partitioned by parent. */
export async function readRecord(
  reader: ValueReader,
  entity: EntityName,
  id: string,
  parentId: string | null,
): Promise<SyncedRecord | null> {
  const partition = isPartitionedByMonth(entity)
    ? await reader.readValue<string>(getMonthPointerKey(entity, id))
    : parentId;
  return (await readCollection(reader, entity, partition))[id] ?? null;
}

async function stageRecord(
  batch: WriteBatch,
  { entity, partition, recordId, record }: Change,
): Promise<void> {
  const collection = await readCollection(batch, entity, partition);
  if (!record && !collection[recordId]) return;
  if (record) collection[recordId] = record;
  else Reflect.deleteProperty(collection, recordId);
  batch.stageValue(getCollectionKey(entity, partition), collection);
}

/** Updates a record's month pointer, and removes the record from a month that it has left. */
async function stageMonth(batch: WriteBatch, change: Change): Promise<void> {
  const { entity, recordId, record } = change;
  const pointerKey = getMonthPointerKey(entity, recordId);
  const previousMonth = await batch.readValue<string>(pointerKey);
  const month = record ? change.partition : null;
  const months = await readMonths(batch, entity);
  if (month && !months.includes(month)) {
    batch.stageValue(
      getMonthListKey(entity),
      [...months, month].sort().reverse(),
    );
  }
  if (month === previousMonth) return;

  batch.stageValue(pointerKey, month);
  if (previousMonth) {
    await stageRecord(batch, {
      ...change,
      partition: previousMonth,
      record: null,
    });
  }
}

export async function stageChanges(
  batch: WriteBatch,
  changes: readonly Change[],
): Promise<void> {
  const monthlyChanges = changes.filter(({ entity }) =>
    isPartitionedByMonth(entity),
  );
  await batch.preloadValues([
    ...changes.map(({ entity, partition }) =>
      getCollectionKey(entity, partition),
    ),
    ...monthlyChanges.map(({ entity, recordId }) =>
      getMonthPointerKey(entity, recordId),
    ),
  ]);
  for (const change of changes) {
    if (isPartitionedByMonth(change.entity)) await stageMonth(batch, change);
    await stageRecord(batch, change);
  }
}
