import type { Endpoint } from '../../../core/protocol/endpoint';
import { useAccount } from '../contexts';
import { getApiQueryKey } from '../useApiQuery';
import { refreshQueries } from './remoteCache';

/** Returns the function that reads every query of `endpoints` again. */
export function useRefreshEndpoints() {
  const { queryClient } = useAccount();
  return (...endpoints: Endpoint[]) =>
    Promise.all(
      endpoints.map(endpoint =>
        refreshQueries(queryClient, getApiQueryKey(endpoint)),
      ),
    );
}
