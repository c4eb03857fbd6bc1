import { useQuery } from '@tanstack/react-query';
import {
  listLinksEndpoint,
  type Link,
  type LinkRole,
} from '../../../core/protocol/links';
import { MINUTE_MS } from '../../../core/durations';
import { useAccount } from '../contexts';
import { getApiQueryKey } from '../useApiQuery';

/**
 * The active links whose peer has `peerRole`; by default, all. Socket events keep them
 * current, and a failed refetch leaves them in place.
 */
export function useLinksQuery(peerRole?: LinkRole) {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: getApiQueryKey(listLinksEndpoint),
    queryFn: async () => (await api.callEndpoint(listLinksEndpoint, {})).links,
    select: links =>
      links.filter(link => !peerRole || link.peerRole === peerRole),
    staleTime: MINUTE_MS,
    // No event announces that an invitation or a live session has expired.
    refetchInterval: ({ state }) =>
      state.data?.some(link => link.liveStatus) ? MINUTE_MS : false,
  });
  return { data, error: data ? null : error, refetch };
}

/** Empty until the links have loaded. */
export function useLinks(peerRole?: LinkRole): Link[] {
  return useLinksQuery(peerRole).data ?? [];
}
