import { chunk } from 'es-toolkit';
import type { Queryable } from '../../server/db/database';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import type { SimulatedRound } from './simulateRound';

const ROUNDS_PER_TRANSACTION = 200;

export async function saveRounds(
  database: Queryable,
  accountId: string,
  rounds: SimulatedRound[],
): Promise<void> {
  for (const batch of chunk(rounds, ROUNDS_PER_TRANSACTION)) {
    await writeRecords(database, accountId, async writer => {
      await writer.preloadRows(
        'round',
        batch.map(round => round.id),
      );
      for (const round of batch) {
        await upsertRecord(writer, 'round', round.id, round.fields);
      }
      const ends = batch.flatMap(round => round.ends);
      await writer.preloadRows(
        'end',
        ends.map(end => end.id),
      );
      for (const { id, ...fields } of ends)
        await upsertRecord(writer, 'end', id, fields);
    });
  }
}
