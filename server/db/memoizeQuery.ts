import type { Queryable } from './database';

/**
 * Calls `prepareQuery` once per database or transaction. For a small, frequent query,
 * building and planning it costs more than running it.
 */
export function memoizeQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return database => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
