import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from './pool';

export type Database = NodePgDatabase & { $client: Pool };

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  return drizzle({
    client: createPool({ connectionString: databaseUrl }, logger),
    casing: 'snake_case',
  });
}

/** Like `inArray`, with one query parameter however long `values` is. */
export function equalsAny(column: Column, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The row of a statement that always returns exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
