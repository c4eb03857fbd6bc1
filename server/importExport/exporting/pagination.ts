import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/database';

const DEFAULT_PAGE_SIZE = 200;

interface PagedQuery<Table extends PgTable> {
  table: Table;
  condition: SQL | undefined;
  /** The sort order. Together, these fields must be unique among the matching rows. */
  keyFields: string[];
  pageSize?: number;
}

/** Keyset pagination: no connection is held while a slow client reads a page. */
export async function* iteratePages<Table extends PgTable>(
  database: Queryable,
  query: PagedQuery<Table>,
): AsyncGenerator<Table['$inferSelect'][]> {
  const { condition, keyFields, pageSize = DEFAULT_PAGE_SIZE } = query;
  const table: PgTable = query.table;
  const columns = getTableColumns(table);
  const keyColumns = keyFields.map(field => sql`${columns[field]}`);
  let isAfterLastRow: SQL | undefined;
  for (;;) {
    const rows = await database
      .select()
      .from(table)
      .where(and(condition, isAfterLastRow))
      .orderBy(...keyColumns)
      .limit(pageSize);
    if (rows.length > 0) yield rows;
    const lastRow = rows[pageSize - 1];
    if (!lastRow) return;
    isAfterLastRow = sql`${keyColumns} > ${keyFields.map(field => lastRow[field])}`;
  }
}

export async function* mapPages<Row, Result>(
  pages: AsyncIterable<Row[]>,
  mapRow: (row: Row) => Result,
): AsyncGenerator<Result[]> {
  for await (const rows of pages) yield rows.map(mapRow);
}
