import type { Query, QueryClient, QueryFilters } from '@tanstack/react-query';

export const isRemoteQuery = (query: Query) => !query.meta?.entities;

export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  // Invalidation alone would let a first fetch that predates the change finish.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Call after losing access to anything. Drops every cached response, except those that
 * are on screen and that the server still returns.
 */
export async function purgeRemoteCache(
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.cancelQueries({ predicate: isRemoteQuery });
  await queryClient.resetQueries({
    predicate: isRemoteQuery,
    type: 'inactive',
  });
  await queryClient.invalidateQueries({ predicate: isRemoteQuery });
  await queryClient.resetQueries({
    predicate: query =>
      isRemoteQuery(query) &&
      query.state.status === 'error' &&
      query.state.data !== undefined,
  });
}
