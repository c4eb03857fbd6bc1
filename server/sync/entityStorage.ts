import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Fields } from '../../core/protocol/entities/defineEntity';
import type { EntityName } from '../../core/protocol/entities/registry';
import type { RecordWriter, Row } from './recordWriter';

export type SyncedTable = PgTable &
  Record<'ownerId' | 'id' | 'version' | 'isDeleted', PgColumn>;

export interface Upsert<Name extends EntityName> {
  current: Row<Name> | null;
  /** The result under the default rules. */
  merged: Row<Name>;
  patch: Partial<Row<Name>>;
  /** The version that the client edited, or null for a write by the server. */
  baseVersion: number | null;
}

/** The server's side of a registry entry: its table, and any rules beyond the defaults. */
export interface EntityStorage<Name extends EntityName = EntityName> {
  table: SyncedTable & { $inferSelect: Row<Name> };
  /** Returns the row to store. To reject the mutation, throws before staging any row. */
  resolveUpsert?(
    upsert: Upsert<Name>,
    writer: RecordWriter,
  ): Promise<Row<Name>>;
  /** Throws to reject the delete. */
  validateDelete?(
    row: Row<Name>,
    fields: Fields,
    writer: RecordWriter,
  ): Promise<void>;
  /** Combines two copies after a restore. By default, `newer` replaces `older`. */
  mergeRecovered?(older: Row<Name>, newer: Row<Name>): Row<Name>;
  /** Recomputes derived rows once per transaction, before anything is written. */
  updateDerivedRows?(writer: RecordWriter): Promise<void>;
}

export type EntityStorages<Names extends EntityName> = {
  [Name in Names]: EntityStorage<Name>;
};
