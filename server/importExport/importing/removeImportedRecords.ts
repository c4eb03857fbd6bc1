import {
  ENTITY_NAMES,
  REFERENCES,
  type EntityName,
} from '../../../core/protocol/entities/registry';
import type { importUndoLogs } from '../../db/schema/imports';
import type { RecordWriter } from '../../sync/recordWriter';
import { writeInBatches, type JobTransaction } from './writeInBatches';

/** Those of `ids` that a live record refers to. */
async function findReferencedIds(
  writer: RecordWriter,
  entity: EntityName,
  ids: string[],
): Promise<Set<unknown>> {
  const referencedIds = new Set();
  for (const { sourceEntity, field, targetEntity } of REFERENCES) {
    if (targetEntity !== entity) continue;
    for (const source of await writer.listRows(sourceEntity, field, ids))
      if (!source.isDeleted) referencedIds.add(source[field]);
  }
  return referencedIds;
}

/**
 * Deletes what an import added, without losing later work: a record stays if it was edited,
 * or if a record that stays refers to it. Returns the number that stay.
 */
export async function removeImportedRecords(
  job: JobTransaction,
  { recordIds, accountVersion }: typeof importUndoLogs.$inferSelect,
): Promise<number> {
  let keptRecordCount = 0;
  for (const entity of ENTITY_NAMES.toReversed()) {
    await writeInBatches(job, recordIds[entity] ?? [], async (writer, ids) => {
      const referencedIds = await findReferencedIds(writer, entity, ids);
      for (const row of await writer.listRows(entity, 'id', ids)) {
        if (row.isDeleted) continue;
        if (row.version > accountVersion || referencedIds.has(row.id)) {
          keptRecordCount += 1;
        } else {
          const tombstone = { ...row, isDeleted: true, recoveredVersion: null };
          writer.putRow(entity, tombstone);
        }
      }
    });
  }
  return keptRecordCount;
}
