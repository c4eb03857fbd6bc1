import type { Endpoint } from '../../core/protocol/endpoint';
import { useAccount } from './contexts';
import { refreshQueries } from './remoteCache';
import { getApiQueryKey } from './useApiQuery';

/** Returns the function that reads every query of `endpoints` again. */
export function useRefreshEndpoints() {
  const { queryClient } = useAccount();
  return (...endpoints: Endpoint[]) =>
    Promise.all(
      endpoints.map(endpoint =>
        refreshQueries(queryClient, { queryKey: getApiQueryKey(endpoint) }),
      ),
    );
}
