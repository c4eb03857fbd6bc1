import { and, eq, sql } from 'drizzle-orm';
import {
  ENTITY_NAMES,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { errorBodySchema } from '../../core/protocol/endpoint';
import { ServiceError } from '../../core/protocol/errors';
import {
  getRecordKey,
  type MutationResult,
  type ReceivedMutation,
} from '../../core/protocol/sync';
import { equalsAny, type Queryable } from '../db/database';
import { appliedMutations } from '../db/schema/sync';
import { deleteRecord, recoverRecord, upsertRecord } from './recordOperations';
import type { RecordWriter } from './recordWriter';
import { writeRecords } from './writeRecords';

function isEntityName(name: string): name is EntityName {
  return (ENTITY_NAMES as string[]).includes(name);
}

async function applyMutation(
  writer: RecordWriter,
  { entity, recordId, operation, fields, baseVersion }: ReceivedMutation,
): Promise<MutationResult['code']> {
  if (!isEntityName(entity)) return 'invalid_fields';
  try {
    if (operation === 'upsert') {
      await upsertRecord(writer, entity, recordId, fields, baseVersion);
    } else if (operation === 'delete') {
      await deleteRecord(writer, entity, recordId, fields);
    } else {
      await recoverRecord(writer, entity, recordId, fields, baseVersion);
    }
    return 'ok';
  } catch (error) {
    if (error instanceof ServiceError) return errorBodySchema.parse(error).code;
    throw error;
  }
}

/** Records `mutationIds` as applied, and returns those that were not already. */
async function insertAppliedIds(
  database: Queryable,
  accountId: string,
  mutationIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .insert(appliedMutations)
    .select(sql`select ${accountId}, unnest(${sql.param(mutationIds)}::uuid[])`)
    .onConflictDoNothing()
    .returning({ id: appliedMutations.id });
  return new Set(rows.map(row => row.id));
}

async function deleteAppliedIds(
  database: Queryable,
  accountId: string,
  mutationIds: string[],
): Promise<void> {
  if (mutationIds.length === 0) return;
  await database
    .delete(appliedMutations)
    .where(
      and(
        eq(appliedMutations.accountId, accountId),
        equalsAny(appliedMutations.id, mutationIds),
      ),
    );
}

/** Applies `mutations` in order. A rejection holds back only later mutations of its record. */
export function pushMutations(
  database: Queryable,
  accountId: string,
  mutations: readonly ReceivedMutation[],
): Promise<MutationResult[]> {
  return writeRecords(database, accountId, async (writer, transaction) => {
    const mutationIds = mutations.map(mutation => mutation.id);
    const unappliedIds = await insertAppliedIds(
      transaction,
      accountId,
      mutationIds,
    );
    for (const entity of ENTITY_NAMES) {
      const recordIds = mutations
        .filter(mutation => mutation.entity === entity)
        .map(mutation => mutation.recordId);
      await writer.preloadRows(entity, recordIds);
    }

    const rejectedRecordKeys = new Set<string>();
    const results: MutationResult[] = [];
    for (const mutation of mutations) {
      const recordKey = getRecordKey(mutation);
      let code: MutationResult['code'] = 'ok';
      if (unappliedIds.has(mutation.id)) {
        code = rejectedRecordKeys.has(recordKey)
          ? 'held_back'
          : await applyMutation(writer, mutation);
      }
      if (code === 'ok') unappliedIds.delete(mutation.id);
      else rejectedRecordKeys.add(recordKey);
      results.push({ id: mutation.id, code });
    }

    await deleteAppliedIds(transaction, accountId, [...unappliedIds]);
    return results;
  });
}
