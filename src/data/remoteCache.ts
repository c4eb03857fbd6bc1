import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

const isRemote = (query: Query) => !query.meta?.entities;

export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  // Invalidation alone would let a first fetch that predates the change finish.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Call after losing access to anything. Drops every cached response, except those that
 * are on screen and that the server still returns.
 */
export async function purgeRemoteCache(
  queryClient: QueryClient,
): Promise<void> {
  await queryClient.cancelQueries({ predicate: isRemote });
  await queryClient.resetQueries({ predicate: isRemote, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate: isRemote });
  await queryClient.resetQueries({
    predicate: query =>
      isRemote(query) &&
      query.state.status === 'error' &&
      query.state.data !== undefined,
  });
}
