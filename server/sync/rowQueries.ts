import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk, memoize } from 'es-toolkit';
import type { Fields } from '../../core/protocol/entities/defineEntity';
import {
  ENTITY_NAMES,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { equalsAny, type Queryable } from '../db/database';
import { getEntityStorage } from './entities';
import type { SyncedRow } from './recordWriter';

const ROWS_PER_INSERT = 2000;

/** The columns that a `SyncedRow` holds: all but `ownerId`. */
const listRowColumns = memoize((entity: EntityName) =>
  Object.entries(getTableColumns(getEntityStorage(entity).table))
    .filter(([field]) => field !== 'ownerId')
    .map(([field, column]) => ({ field, column, name: toSnakeCase(field) })),
);

function joinWithCommas(fragments: SQL[]): SQL {
  return sql.join(fragments, sql`, `);
}

export async function selectRows(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  field: string,
  values: readonly string[],
): Promise<SyncedRow[]> {
  if (values.length === 0) return [];
  const { table } = getEntityStorage(entity);
  const { ownerId, ...columns } = getTableColumns(table);
  const column = columns[field];
  if (!column) throw new Error(`Entity ${entity} has no field ${field}`);
  const rows = await database
    .select(columns)
    .from(table)
    .where(and(eq(table.ownerId, accountId), equalsAny(column, values)));
  return rows as SyncedRow[];
}

/** Sends the rows as one JSON parameter, which costs far less than a parameter per value. */
export async function upsertRows(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  rows: readonly SyncedRow[],
): Promise<void> {
  const { table } = getEntityStorage(entity);
  const columns = listRowColumns(entity);
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const names = columns.map(({ name }) => sql`${sql.identifier(name)}`);
    const definitions = columns.map(
      ({ field, column }) =>
        sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
    );
    await database.execute(sql`
      insert into ${table} (owner_id, ${joinWithCommas(names)})
      select ${accountId}, *
      from json_to_recordset(${JSON.stringify(batch)}) as batch(${joinWithCommas(definitions)})
      on conflict (owner_id, id) do update
      set ${joinWithCommas(names.map(name => sql`${name} = excluded.${name}`))}
    `);
  }
}

/**
 * The account's first `limit` rows after `version`, tombstones included, in version
 * order. One statement reads every table, so they share one snapshot.
 */
export async function selectRowsAfterVersion(
  database: Queryable,
  accountId: string,
  version: number,
  limit: number,
): Promise<{ entity: EntityName; row: SyncedRow }[]> {
  const selects = ENTITY_NAMES.map(
    entity => sql`(
      select ${entity}::text as entity, version, to_json(source) as columns
      from ${getEntityStorage(entity).table} as source
      where owner_id = ${accountId} and version > ${version}
      order by version limit ${limit}
    )`,
  );
  const { rows } = await database.execute<{
    entity: EntityName;
    columns: Fields;
  }>(
    sql`${sql.join(selects, sql` union all `)} order by version limit ${limit}`,
  );

  return rows.map(({ entity, columns }) => {
    const row: Fields = {};
    for (const { field, column, name } of listRowColumns(entity)) {
      const value = columns[name];
      row[field] = value === null ? null : column.mapFromDriverValue(value);
    }
    return { entity, row: row as SyncedRow };
  });
}
