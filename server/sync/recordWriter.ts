import type {
  EntityName,
  RecordOf,
  SyncedRecord,
} from '../../core/protocol/entities/registry';

interface RowState {
  isDeleted: boolean;
  recoveredVersion?: number | null;
}

/** A record as the server holds it. A tombstone keeps its fields. */
export type RowOf<Name extends EntityName> = RecordOf<Name> & RowState;

export type SyncedRow = SyncedRecord & RowState;

/** `RowOf<Name>` for one entity, and `SyncedRow` where the entity is a variable. */
export type Row<Name extends EntityName> = EntityName extends Name
  ? SyncedRow
  : RowOf<Name>;

/** A unit of work on one account's synced records. Reads see its own writes. */
export interface RecordWriter {
  readonly accountId: string;
  /** Loads rows in one query, so that later calls of `getRow` need none. */
  preloadRows(entity: EntityName, ids: readonly string[]): Promise<void>;
  /** Includes tombstones. */
  getRow<Name extends EntityName>(
    entity: Name,
    id: string,
  ): Promise<Row<Name> | null>;
  /** The rows whose `field` is one of `values`. Includes tombstones. */
  listRows<Name extends EntityName>(
    entity: Name,
    field: keyof Row<Name> & string,
    values: readonly string[],
  ): Promise<Row<Name>[]>;
  listChangedRows<Name extends EntityName>(entity: Name): Row<Name>[];
  /** Stages `row` without validation. Prefer `upsertRecord` and `deleteRecord`. */
  putRow<Name extends EntityName>(entity: Name, row: Row<Name>): void;
}
