import { v4 as createUuid } from 'uuid';
import { pickClientFields } from '../../../core/protocol/entities/applyPatch';
import {
  ENTITY_NAMES,
  getEntityDefinition,
  type EntityName,
} from '../../../core/protocol/entities/registry';
import {
  MAX_MUTATIONS_PER_REQUEST,
  type Mutation,
} from '../../../core/protocol/sync';
import { createDraft } from '../store/localStore';
import type { RecordReader } from '../store/recordView';
import { takeRequestBatch } from './mutationBatch';

/** Sends every record in `records` back to a server whose database was restored. */
export async function recoverRecords(
  records: RecordReader,
  pushMutations: (mutations: Mutation[]) => Promise<unknown>,
): Promise<void> {
  const queue: Mutation[] = [];

  async function flushQueue(minLength: number) {
    while (queue.length >= minLength) {
      await pushMutations(queue.splice(0, takeRequestBatch(queue).length));
    }
  }

  async function recoverPartition(
    entity: EntityName,
    partition: string | null,
  ) {
    for (const record of await records.listRecords(entity, partition)) {
      const fields = pickClientFields(entity, { ...record });
      queue.push({
        id: createUuid(),
        ...createDraft(entity, record, 'recover', fields),
      });
      if (entity === 'round') await recoverPartition('end', record.id);
    }
    await flushQueue(MAX_MUTATIONS_PER_REQUEST);
  }

  for (const entity of ENTITY_NAMES) {
    const { partitioning } = getEntityDefinition(entity);
    if (partitioning?.by === 'parent') continue;
    const partitions = partitioning ? await records.listMonths(entity) : [null];
    for (const partition of partitions)
      await recoverPartition(entity, partition);
  }
  await flushQueue(1);
}
