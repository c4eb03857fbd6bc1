import {
  applyPatch,
  isCompletePatch,
  parsePatch,
} from '../../core/protocol/entities/applyPatch';
import type { Fields } from '../../core/protocol/entities/defineEntity';
import {
  getEntityDefinition,
  REFERENCES,
  type ClientFieldsOf,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { ServiceError } from '../../core/protocol/errors';
import { getEntityStorage } from './entities';
import type { RecordWriter, SyncedRow } from './recordWriter';

/** Applies each reference's `onDelete` rule where its target is already a tombstone. */
async function resolveReferences(
  writer: RecordWriter,
  entity: EntityName,
  row: SyncedRow,
): Promise<SyncedRow> {
  const resolved = { ...row };
  for (const { sourceEntity, field, targetEntity, onDelete } of REFERENCES) {
    const targetId = row[field];
    if (sourceEntity !== entity || typeof targetId !== 'string') continue;
    // An unknown target is left as it is: it may still be in a phone's outbox.
    if (!(await writer.getRow(targetEntity, targetId))?.isDeleted) continue;
    if (onDelete === 'setNull') resolved[field] = null;
    else resolved.isDeleted = true;
  }
  return resolved;
}

function mergeRow(
  entity: EntityName,
  id: string,
  current: SyncedRow | null,
  patch: Fields,
): SyncedRow {
  const record = applyPatch(entity, id, current, patch);
  if (!record) {
    throw new ServiceError(
      'missing_record',
      `No ${entity} has id ${id}, and fields is incomplete`,
    );
  }
  const isDeleted =
    getEntityDefinition(entity).isEmpty?.(record) ??
    (current?.isDeleted === true && !isCompletePatch(entity, patch));
  return { ...record, isDeleted, recoveredVersion: null };
}

/**
 * Creates a record or changes some of its fields. A partial patch leaves a deleted
 * record deleted; a complete one restores it.
 */
export async function upsertRecord<Name extends EntityName>(
  writer: RecordWriter,
  entityName: Name,
  id: string,
  fields: Partial<ClientFieldsOf<Name>>,
  baseVersion: number | null = null,
): Promise<void> {
  const entity: EntityName = entityName;
  const patch = parsePatch(entity, fields);
  const current = await writer.getRow(entity, id);
  const merged = mergeRow(entity, id, current, patch);
  const upsert = { current, merged, patch, baseVersion };
  const row =
    (await getEntityStorage(entity).resolveUpsert?.(upsert, writer)) ?? merged;
  writer.putRow(entity, await resolveReferences(writer, entity, row));
}

export async function deleteRecord(
  writer: RecordWriter,
  entity: EntityName,
  id: string,
  fields: Fields = {},
): Promise<void> {
  if (!getEntityDefinition(entity).isDeletable) {
    throw new ServiceError('forbidden', `Entity ${entity} is not deletable`);
  }
  const row = await writer.getRow(entity, id);
  if (!row || row.isDeleted) return;
  await getEntityStorage(entity).validateDelete?.(row, fields, writer);
  writer.putRow(entity, { ...row, isDeleted: true, recoveredVersion: null });

  for (const { sourceEntity, field, targetEntity, onDelete } of REFERENCES) {
    if (targetEntity !== entity) continue;
    for (const source of await writer.listRows(sourceEntity, field, [id])) {
      if (onDelete === 'setNull') {
        writer.putRow(sourceEntity, { ...source, [field]: null });
      } else {
        await deleteRecord(writer, sourceEntity, source.id);
      }
    }
  }
}

/**
 * Stores a phone's confirmed copy, of version `copyVersion`, after a database restore.
 * The copy overwrites the backup and older copies, but not a later edit.
 */
export async function recoverRecord(
  writer: RecordWriter,
  entity: EntityName,
  id: string,
  fields: Fields,
  copyVersion: number,
): Promise<void> {
  const patch = parsePatch(entity, fields);
  const current = await writer.getRow(entity, id);
  let row: SyncedRow = {
    ...mergeRow(entity, id, null, patch),
    ...current,
    ...patch,
    isDeleted: false,
    recoveredVersion: copyVersion,
  };
  if (current) {
    const isCopyNewer = copyVersion > (current.recoveredVersion ?? Infinity);
    const { mergeRecovered } = getEntityStorage(entity);
    if (!isCopyNewer && !mergeRecovered) return;
    const [older, newer] = isCopyNewer ? [current, row] : [row, current];
    row = mergeRecovered?.(older, newer) ?? newer;
  }
  const isDeleted = getEntityDefinition(entity).isEmpty?.(row) ?? row.isDeleted;
  writer.putRow(
    entity,
    await resolveReferences(writer, entity, { ...row, isDeleted }),
  );
}
