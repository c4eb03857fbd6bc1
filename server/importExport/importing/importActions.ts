import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { and, desc, eq, inArray, lt, not, type SQL } from 'drizzle-orm';
import { DAY_MS, getOffsetTimestamp } from '../../../core/durations';
import { ServiceError } from '../../../core/protocol/errors';
import {
  IMPORT_LIMITS,
  type ListedImport,
  type NewImport,
} from '../../../core/protocol/imports';
import { getOnlyRow, type Queryable } from '../../db/database';
import { imports, type ImportRow } from '../../db/schema/imports';
import type { BaseDependencies } from '../../dependencies';
import { appendChunk, type Chunk } from '../../http/chunkedUpload';
import { getImportFilePath } from './importPaths';
import { createJobChanges, type ImportChanges } from './importQueue';

const UNCONFIRMED_LIFETIME_MS = DAY_MS;
const MAX_LISTED_IMPORT_COUNT = 100;

const IS_UNCONFIRMED = inArray(imports.status, [
  'uploading',
  'reading',
  'ready',
  'failed',
]);

export type ImportKey = Pick<ImportRow, 'id' | 'ownerId'>;

function matchImport({ id, ownerId }: ImportKey) {
  return and(eq(imports.id, id), eq(imports.ownerId, ownerId));
}

function requireImport([fileImport]: ImportRow[]): ImportRow {
  if (!fileImport)
    throw new ServiceError('not_found', 'The caller has no import of this id');
  return fileImport;
}

export function getImport(database: Queryable, key: ImportKey) {
  return database
    .select()
    .from(imports)
    .where(matchImport(key))
    .then(requireImport);
}

export function listImports(
  database: Queryable,
  ownerId: string,
): Promise<ListedImport[]> {
  const { id, createdAt, fileName, sizeBytes, timeZone, status, summary } =
    imports;
  return database
    .select({ id, createdAt, fileName, sizeBytes, timeZone, status, summary })
    .from(imports)
    .where(and(eq(imports.ownerId, ownerId), not(IS_UNCONFIRMED)))
    .orderBy(desc(createdAt))
    .limit(MAX_LISTED_IMPORT_COUNT);
}

/** Locks the import and applies the changes that `getChanges` returns, if any. */
export function updateImport(
  database: Queryable,
  key: ImportKey,
  getChanges: (fileImport: ImportRow) => Promise<ImportChanges | null>,
): Promise<ImportRow> {
  return database.transaction(async transaction => {
    const fileImport = await transaction
      .select()
      .from(imports)
      .where(matchImport(key))
      .for('no key update')
      .then(requireImport);
    const changes = await getChanges(fileImport);
    if (!changes) return fileImport;
    return transaction
      .update(imports)
      .set(changes)
      .where(matchImport(key))
      .returning()
      .then(getOnlyRow);
  });
}

/** The files are deleted before the commit, so a crash leaves no file without a row. */
function discardImports(
  { database, mediaDirectory }: BaseDependencies,
  condition: SQL | undefined,
): Promise<void> {
  return database.transaction(async transaction => {
    const keys = await transaction
      .delete(imports)
      .where(and(IS_UNCONFIRMED, condition))
      .returning({ id: imports.id, ownerId: imports.ownerId });
    for (const key of keys)
      await rm(getImportFilePath(mediaDirectory, key), { force: true });
  });
}

/** Does nothing if the import is confirmed. */
export async function discardImport(
  dependencies: BaseDependencies,
  key: ImportKey,
): Promise<void> {
  await getImport(dependencies.database, key);
  await discardImports(dependencies, matchImport(key));
}

export function discardAbandonedImports(
  dependencies: BaseDependencies,
): Promise<void> {
  const now = dependencies.getNow();
  const cutoff = getOffsetTimestamp(now, -UNCONFIRMED_LIFETIME_MS);
  return discardImports(dependencies, lt(imports.createdAt, cutoff));
}

export async function createImport(
  dependencies: BaseDependencies,
  ownerId: string,
  newImport: NewImport,
): Promise<ImportRow> {
  const { database, getNow } = dependencies;
  const { sizeBytes } = newImport;
  if (sizeBytes === 0)
    throw new ServiceError('import_file_empty', 'sizeBytes is 0');
  if (sizeBytes > IMPORT_LIMITS.maxSizeBytes) {
    throw new ServiceError(
      'import_file_too_large',
      `sizeBytes ${sizeBytes} exceeds ${IMPORT_LIMITS.maxSizeBytes}`,
    );
  }
  await discardImports(dependencies, eq(imports.ownerId, ownerId));
  return database
    .insert(imports)
    .values({
      ...newImport,
      ownerId,
      status: 'uploading',
      createdAt: getNow().toISOString(),
    })
    .returning()
    .then(getOnlyRow);
}

export function storeImportChunk(
  { database, mediaDirectory }: BaseDependencies,
  key: ImportKey,
  chunk: Chunk,
): Promise<ImportRow> {
  return updateImport(database, key, async fileImport => {
    if (fileImport.status !== 'uploading') return null;
    const filePath = getImportFilePath(mediaDirectory, fileImport);
    await mkdir(path.dirname(filePath), { recursive: true });
    const receivedBytes = await appendChunk(filePath, fileImport, chunk);
    return receivedBytes === fileImport.sizeBytes
      ? { receivedBytes, ...createJobChanges('reading') }
      : { receivedBytes };
  });
}
