import { and, eq, getTableColumns, sql } from 'drizzle-orm';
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
export async function upsertRows(
  database: Queryable,
  accountId: string,
  entity: EntityName,
  rows: readonly SyncedRow[],
): Promise<void> {
  const { names, definitions, assignments } = getUpsertFragments(entity);
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await database.execute(sql`
      insert into ${getEntityStorage(entity).table} (owner_id, ${names})
      select ${accountId}, *
      from json_to_recordset(${JSON.stringify(batch)}) as batch(${definitions})
      on conflict (owner_id, id) do update set ${assignments}
    `);
  }
}

/** Prepared, since building and planning it costs more than running it for a small page. */
function prepareChangesQuery(database: Queryable) {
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
}

const changesQueries = new WeakMap<
  Queryable,
  ReturnType<typeof prepareChangesQuery>
>();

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
  const query = changesQueries.get(database) ?? prepareChangesQuery(database);
  changesQueries.set(database, query);
  const rows = await query.execute({ accountId, version, limit });
  return rows.map(({ entity, columns }) => {
    const row: Fields = {};
    for (const { field, column, name } of listRowColumns(entity)) {
      const value = columns[name];
      row[field] = value === null ? null : column.mapFromDriverValue(value);
    }
    return { entity, row: row as SyncedRow };
  });
}
