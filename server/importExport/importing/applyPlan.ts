import { groupBy, mapValues } from 'es-toolkit';
import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';
import type { EndFields } from '../../../core/protocol/entities/end';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import type { RecordIdsByEntity } from '../../db/schema/imports';
import { upsertRecord } from '../../sync/recordOperations';
import type { RecordWriter } from '../../sync/recordWriter';
import type { ImportPlan, NewRound } from './planImport';
import { writeInBatches, type JobTransaction } from './writeInBatches';

const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

function createEnds(round: NewRound): (EndFields & { id: string })[] {
  const namespace = parseUuid(round.id);
  const deriveId = (name: string) =>
    createNameBasedUuid(Buffer.from(name), namespace);
  return round.ends.map((end, endIndex) => ({
    ...end,
    id: deriveId(`${endIndex}`),
    roundId: round.id,
    arrows: end.arrows.map((arrow, index) => ({
      index,
      ...arrow,
      id: deriveId(`${endIndex}/${index}`),
    })),
    deletedArrowIds: [],
  }));
}

async function writeRounds(writer: RecordWriter, rounds: NewRound[]) {
  const ends = rounds.flatMap(createEnds);
  await writer.preloadRows('round', listIds(rounds));
  await writer.preloadRows('end', listIds(ends));
  // The ends of a deleted copy would otherwise be restored and merged with the file's.
  for (const end of await writer.listRows('end', 'roundId', listIds(rounds)))
    writer.putRow('end', { ...end, arrows: [], deletedArrowIds: [] });

  for (const { id, fields } of rounds)
    await upsertRecord(writer, 'round', id, fields);
  for (const { id, ...fields } of ends)
    await upsertRecord(writer, 'end', id, fields);
}

/** Writes `plan`, and returns the ids that it added. */
export async function applyPlan(
  job: JobTransaction,
  plan: ImportPlan,
): Promise<RecordIdsByEntity> {
  const recordsByEntity = groupBy(plan.records, record => record.entity);
  for (const entity of ENTITY_NAMES) {
    if (entity === 'round') await writeInBatches(job, plan.rounds, writeRounds);
    if (!(entity in recordsByEntity)) continue;
    await writeInBatches(
      job,
      recordsByEntity[entity],
      async (writer, batch) => {
        await writer.preloadRows(entity, listIds(batch));
        for (const { id, fields } of batch)
          await upsertRecord(writer, entity, id, fields);
      },
    );
  }
  return mapValues({ ...recordsByEntity, round: plan.rounds }, listIds);
}
