import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { groupBy, memoize } from 'es-toolkit';
import type { Fields } from '../../core/protocol/entities/defineEntity';
import {
  ENTITY_NAMES,
  type EntityName,
} from '../../core/protocol/entities/registry';
import { equalsAny, type Queryable } from '../db/database';
import { memoizeQuery } from '../db/memoizeQuery';
import { accounts } from '../db/schema/accounts';
import { getEntityStorage } from './entities';
import type { SyncedRow } from './recordWriter';

export interface EntityRow {
  entity: EntityName;
  row: SyncedRow;
}

/** The columns that a `SyncedRow` holds: all but `ownerId`. */
const listRowColumns = memoize((entity: EntityName) =>
  Object.entries(getTableColumns(getEntityStorage(entity).table))
    .filter(([field]) => field !== 'ownerId')
    .map(([field, column]) => ({ field, column, name: toSnakeCase(field) })),
);

/** Converts the result of `to_json` on a row of the entity's table. */
function toSyncedRow(entity: EntityName, columns: Fields): SyncedRow {
  const row: Fields = {};
  for (const { field, column, name } of listRowColumns(entity)) {
    const value = columns[name];
    row[field] = value === null ? null : column.mapFromDriverValue(value);
  }
  return row as SyncedRow;
}

export function getColumn(entity: EntityName, field: string): Column {
  const column = getTableColumns(getEntityStorage(entity).table)[field];
  if (!column) throw new Error(`Entity ${entity} has no field ${field}`);
  return column;
}

/** `clauses` is a condition, optionally followed by `order by` and `limit`. */
export async function selectRowsWhere(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  clauses: SQL,
): Promise<SyncedRow[]> {
  const { table } = getEntityStorage(entity);
  const { rows } = await database.execute<{ columns: Fields }>(sql`
    select to_json(${table}.*) as columns from ${table}
    where owner_id = ${accountId} and ${clauses}
  `);
  return rows.map(({ columns }) => toSyncedRow(entity, columns));
}

/** The rows whose `field` is one of `values`, tombstones included. */
export async function selectRows(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  field: string,
  values: readonly string[],
): Promise<SyncedRow[]> {
  if (values.length === 0) return [];
  const condition = equalsAny(getColumn(entity, field), values);
  return selectRowsWhere(database, accountId, entity, condition);
}

/** Rendered once, since rendering a fragment per column costs more than running the statement. */
const getUpsertFragments = memoize((entity: EntityName) => {
  const columns = listRowColumns(entity);
  const joinColumns = (
    formatColumn: (column: (typeof columns)[number]) => string,
  ) => sql.raw(columns.map(formatColumn).join(', '));
  return {
    names: joinColumns(({ name }) => `"${name}"`),
    definitions: joinColumns(
      ({ field, column }) => `"${field}" ${column.getSQLType()}`,
    ),
    assignments: joinColumns(({ name }) => `"${name}" = excluded."${name}"`),
  };
});

/** Sends the rows as one JSON parameter, which costs far less than a parameter per value. */
export function createUpsertStatement(
  accountId: string,
  entity: EntityName,
  rows: readonly SyncedRow[],
): SQL {
  const { names, definitions, assignments } = getUpsertFragments(entity);
  return sql`
    insert into ${getEntityStorage(entity).table} (owner_id, ${names})
    select ${accountId}, *
    from json_to_recordset(${JSON.stringify(rows)}) as batch(${definitions})
    on conflict (owner_id, id) do update set ${assignments}
  `;
}

/** Stores `entityRows` and the account's new version in one statement. */
export async function upsertRows(
  database: Queryable,
  accountId: string,
  entityRows: readonly EntityRow[],
  accountVersion: number,
): Promise<void> {
  const upserts = Object.entries(
    groupBy(entityRows, ({ entity }) => entity),
  ).map(([entity, group]) => {
    const rows = group.map(({ row }) => row);
    const upsert = createUpsertStatement(accountId, entity as EntityName, rows);
    return sql`${sql.identifier(entity)} as (${upsert})`;
  });
  await database.execute(sql`
    with ${sql.join(upserts, sql`, `)}
    update ${accounts} set version = ${accountVersion} where id = ${accountId}
  `);
}

const getChangesQuery = memoizeQuery(database => {
  // The subquery hides `limit` from the planner, which then reads the index in order. Otherwise,
  // for an account larger than its estimate, it would sort every remaining row for each page.
  const selects = ENTITY_NAMES.map(
    entity => sql`(
      select ${entity}::text as entity, version, to_json(source) as columns
      from ${getEntityStorage(entity).table} as source
      where owner_id = ${sql.placeholder('accountId')} and version > ${sql.placeholder('version')}
      order by version limit (select ${sql.placeholder('limit')}::integer)
    )`,
  );
  return database
    .select({ entity: sql<EntityName>`entity`, columns: sql<Fields>`columns` })
    .from(sql`(${sql.join(selects, sql` union all `)}) as changes`)
    .orderBy(sql`version`)
    .limit(sql.placeholder('limit'))
    .prepare('select_changes');
});

/**
 * The account's first `limit` rows after `version`, tombstones included, in version
 * order. One statement reads every table, so they share one snapshot.
 */
export async function selectRowsAfterVersion(
  database: Queryable,
  accountId: string,
  version: number,
  limit: number,
): Promise<EntityRow[]> {
  const rows = await getChangesQuery(database).execute({
    accountId,
    version,
    limit,
  });
  return rows.map(({ entity, columns }) => ({
    entity,
    row: toSyncedRow(entity, columns),
  }));
}
