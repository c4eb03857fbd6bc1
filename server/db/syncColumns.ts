import {
  bigint,
  boolean,
  index,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { createAccountColumn } from './schema/accounts';

/** The columns of every synced table. */
export function createSyncColumns() {
  return {
    ownerId: createAccountColumn(),
    id: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    isDeleted: boolean().notNull(),
    /** The version that these field values had before the last restore; null once edited. */
    recoveredVersion: bigint({ mode: 'number' }),
  };
}

/** The primary key includes the owner, so an id never reaches another account's row. */
export function createSyncIndexes(
  table: Record<'ownerId' | 'id' | 'version', ExtraConfigColumn>,
) {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index().on(table.ownerId, table.version),
  ];
}
