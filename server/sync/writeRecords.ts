import { eq } from 'drizzle-orm';
import { chunk, memoize, uniq } from 'es-toolkit';
import {
  ENTITY_NAMES,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { ServiceError } from '../../core/protocol/errors';
import type { Queryable } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { getEntityStorage } from './entities';
import type { RecordWriter, Row, SyncedRow } from './recordWriter';
import { selectRows, upsertRows } from './rowQueries';

const ROWS_PER_STATEMENT = 2000;

interface EntityCache {
  /** Null marks an id that is known to have no row. */
  rowsById: Map<string, SyncedRow | null>;
  /** The position of each staged row in staging order, across all entities. */
  sequencesById: Map<string, number>;
}

class TransactionWriter implements RecordWriter {
  readonly accountId: string;
  private readonly transaction: Queryable;
  private lastSequence = 0;
  private readonly getCache = memoize<(entity: EntityName) => EntityCache>(
    () => ({ rowsById: new Map(), sequencesById: new Map() }),
  );

  constructor(transaction: Queryable, accountId: string) {
    this.transaction = transaction;
    this.accountId = accountId;
  }

  async preloadRows(entity: EntityName, ids: readonly string[]) {
    const { rowsById } = this.getCache(entity);
    const uncachedIds = uniq(ids).filter(id => !rowsById.has(id));
    await this.loadRows(entity, 'id', uncachedIds);
    for (const id of uncachedIds) rowsById.set(id, rowsById.get(id) ?? null);
  }

  async getRow<Name extends EntityName>(entity: Name, id: string) {
    const { rowsById } = this.getCache(entity);
    if (!rowsById.has(id)) await this.preloadRows(entity, [id]);
    return rowsById.get(id) as Row<Name> | null;
  }

  async listRows<Name extends EntityName>(
    entity: Name,
    field: string,
    values: readonly string[],
  ) {
    await this.loadRows(entity, field, values);
    const valueSet = new Set<unknown>(values);
    return [...this.getCache(entity).rowsById.values()].filter(
      row => row && valueSet.has(row[field]),
    ) as Row<Name>[];
  }

  listChangedRows<Name extends EntityName>(entity: Name) {
    const { rowsById, sequencesById } = this.getCache(entity);
    return [...sequencesById.keys()].map(id => rowsById.get(id) as Row<Name>);
  }

  putRow(entity: EntityName, row: { id: string }) {
    const { rowsById, sequencesById } = this.getCache(entity);
    this.lastSequence += 1;
    rowsById.set(row.id, row as SyncedRow);
    sequencesById.set(row.id, this.lastSequence);
  }

  /** Writes the staged rows with versions above `accountVersion`, in staging order. */
  async flushRows(accountVersion: number): Promise<void> {
    if (this.lastSequence === 0) return;
    for (const entity of ENTITY_NAMES) {
      await getEntityStorage(entity).updateDerivedRows?.(this);
    }
    const stagedRows = ENTITY_NAMES.flatMap(entity => {
      const { rowsById, sequencesById } = this.getCache(entity);
      return [...sequencesById].map(([id, sequence]) => ({
        entity,
        row: {
          ...(rowsById.get(id) as SyncedRow),
          version: accountVersion + sequence,
        },
      }));
    });
    for (const batch of chunk(stagedRows, ROWS_PER_STATEMENT)) {
      await upsertRows(
        this.transaction,
        this.accountId,
        batch,
        accountVersion + this.lastSequence,
      );
    }
  }

  private async loadRows(
    entity: EntityName,
    field: string,
    values: readonly string[],
  ): Promise<void> {
    const { transaction, accountId } = this;
    const { rowsById } = this.getCache(entity);
    const rows = await selectRows(
      transaction,
      accountId,
      entity,
      field,
      values,
    );
    for (const row of rows) {
      if (!rowsById.has(row.id)) rowsById.set(row.id, row);
    }
  }
}

/**
 * The one write path for synced records, for phones and for the server alike. It holds
 * the account's row lock, so versions commit in order and a pull never skips one.
 */
export function writeRecords<Result>(
  database: Queryable,
  accountId: string,
  applyChanges: (
    writer: RecordWriter,
    transaction: Queryable,
  ) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const [account] = await transaction
      .select({ version: accounts.version })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) {
      throw new ServiceError('not_found', `No account has id ${accountId}`);
    }
    const writer = new TransactionWriter(transaction, accountId);
    const result = await applyChanges(writer, transaction);
    await writer.flushRows(account.version);
    return result;
  });
}
