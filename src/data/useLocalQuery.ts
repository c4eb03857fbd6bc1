import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import type { EntityName } from '../../core/protocol/entities/registry';
import { useAccount } from './contexts';
import type { LocalStore } from './store/localStore';
import type { RecordReader } from './store/recordView';

export interface LocalQuery<Data> {
  /** Must hold every argument of `readData`. */
  key: readonly unknown[];
  /** The entities whose changes make the query run again. */
  entities: readonly EntityName[];
  readData(records: RecordReader): Promise<Data>;
}

export function getLocalQueryOptions<Data>(
  store: LocalStore,
  { key, entities, readData }: LocalQuery<Data>,
) {
  return queryOptions({
    queryKey: ['local', ...key],
    queryFn: () => readData(store.records),
    meta: { entities },
    staleTime: Infinity,
  });
}

interface Options {
  /** Shows the previous data while a new `key` loads, as a growing list needs. */
  keepsPreviousData?: boolean;
  /** If false, the first data is read for this component, never left by an earlier screen. */
  isCached?: boolean;
}

/**
 * Reads from the local store and follows its changes. A screen that is not focused runs
 * no queries, so it adds nothing to the cost of a tap.
 */
export function useLocalQuery<Data>(
  query: LocalQuery<Data>,
  { keepsPreviousData = false, isCached = true }: Options = {},
) {
  const { store, queryClient } = useAccount();
  const instanceId = useId();
  const key = isCached ? query.key : [instanceId, ...query.key];
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: ['local', instanceId] }),
    [queryClient, instanceId],
  );

  return useQuery({
    ...getLocalQueryOptions(store, { ...query, key }),
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    // A covered screen keeps its own data, and so its state, until it unmounts.
    gcTime: isCached ? undefined : Infinity,
  });
}
