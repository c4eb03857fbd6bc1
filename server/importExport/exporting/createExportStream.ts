import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import { getOnlyRow } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  getRecordEntryName,
  MANIFEST_ENTRY_NAME,
} from '../archiveFormat';
import { generateArrowsCsv } from './arrowsCsv';
import { ONLINE_SOURCES, type ExportScope } from './onlineRecords';
import { iterateSyncedRecords } from './syncedRecords';

async function* generateManifest({ database, accountId, now }: ExportScope) {
  const account = await database
    .select({ email: accounts.email, accountCreatedAt: accounts.createdAt })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .then(getOnlyRow);
  const manifest = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    accountId,
    ...account,
    entities: ENTITY_NAMES,
  };
  yield `${JSON.stringify(manifest, null, 2)}\n`;
}

async function* generateJsonLines(pages: AsyncIterable<object[]>) {
  for await (const records of pages)
    yield records.map(record => `${JSON.stringify(record)}\n`).join('');
}

/** A zip of the account's records. It reads the database only as fast as it is consumed. */
export function createExportStream(
  scope: ExportScope,
  timeZone: string,
): Readable {
  const { database, accountId, now } = scope;
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  function addEntry(entryName: string, texts: AsyncIterable<string>) {
    const input = Readable.from(texts, { objectMode: false });
    // A failed query must fail the download, not leave a shorter file.
    input.on('error', error => output.destroy(error));
    zip.addReadStream(input, entryName, { mtime: now });
  }

  addEntry(MANIFEST_ENTRY_NAME, generateManifest(scope));
  addEntry('arrows.csv', generateArrowsCsv(database, accountId, timeZone));
  for (const entity of ENTITY_NAMES) {
    const pages = iterateSyncedRecords(database, accountId, entity);
    addEntry(getRecordEntryName(entity), generateJsonLines(pages));
  }
  for (const [name, source] of Object.entries(ONLINE_SOURCES)) {
    const pages = source.iterateRecords(scope);
    addEntry(`online/${name}.jsonl`, generateJsonLines(pages));
  }
  zip.end();
  return output;
}
