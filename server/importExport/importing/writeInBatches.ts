import { chunk } from 'es-toolkit';
import type { Queryable } from '../../db/database';
import type { RecordWriter } from '../../sync/recordWriter';
import { writeRecords } from '../../sync/writeRecords';

/** A writer holds every row that it touches, and a round brings up to 200 ends. */
const BATCH_SIZE = 100;

/** One transaction that holds the account's row lock. */
export interface JobTransaction {
  transaction: Queryable;
  accountId: string;
  /** Throws if the job has been interrupted, which rolls the transaction back. */
  reportProgress(fraction: number): Promise<void>;
}

export async function writeInBatches<Item>(
  { transaction, accountId, reportProgress }: JobTransaction,
  items: readonly Item[],
  writeBatch: (writer: RecordWriter, batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = chunk(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await reportProgress(index / batches.length);
    await writeRecords(transaction, accountId, writer =>
      writeBatch(writer, batch),
    );
  }
}
