import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { EntityName } from '../../../core/protocol/entities/registry';
import {
  IMPORT_STATUSES,
  type ImportChoices,
  type ImportFailure,
  type ImportSummary,
  type LineError,
} from '../../../core/protocol/imports';
import { isoTimestamp } from '../isoTimestamp';
import { createAccountColumn } from './accounts';

export type RecordIdsByEntity = Partial<Record<EntityName, string[]>>;

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createAccountColumn(),
    createdAt: isoTimestamp().notNull(),
    fileName: text().notNull(),
    sizeBytes: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    timeZone: text().notNull(),
    choices: json().$type<ImportChoices>().notNull().default({}),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    progress: real().notNull().default(0),
    summary: json().$type<ImportSummary>(),
    lineErrors: json().$type<LineError[]>().notNull().default([]),
    failure: json().$type<ImportFailure>(),
    keptRecordCount: integer().notNull().default(0),
    /** The only job that may write a result. Null unless the status is a `JobStatus`. */
    jobId: text(),
    /** By the database's clock. Null unless the job is running. */
    heartbeatAt: isoTimestamp(),
  },
  table => [index().on(table.ownerId), index().on(table.jobId)],
);

/** What an import added. The row exists until the import is undone. */
export const importUndoLogs = pgTable('import_undo_logs', {
  importId: uuid()
    .primaryKey()
    .references(() => imports.id, { onDelete: 'cascade' }),
  /** The account's version after the import. A record above it has been edited since. */
  accountVersion: bigint({ mode: 'number' }).notNull(),
  /** Ends are not listed: they are deleted with their rounds. */
  recordIds: json().$type<RecordIdsByEntity>().notNull(),
});

export type ImportRow = typeof imports.$inferSelect;
