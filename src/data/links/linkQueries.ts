import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { MINUTE_MS } from '../../../core/durations';
import {
  listLinksEndpoint,
  type Link,
  type LinkRole,
} from '../../../core/protocol/links';
import { useAccount } from '../contexts';
import { getApiQueryKey } from '../useApiQuery';
import { numberDuplicateNames } from './numberDuplicateNames';

function selectLinks(links: Link[], peerRole: LinkRole): Link[] {
  return links
    .filter(link => link.peerRole === peerRole)
    .sort((a, b) => a.peer.name.localeCompare(b.peer.name));
}

/**
 * The active links whose peer has `peerRole`, by name; without it, all, latest message first.
 * Socket events keep them current, and a failed refetch leaves them in place.
 */
export function useLinksQuery(peerRole?: LinkRole) {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: getApiQueryKey(listLinksEndpoint),
    queryFn: async () =>
      numberDuplicateNames(
        (await api.callEndpoint(listLinksEndpoint, {})).links,
      ),
    select: useCallback(
      (links: Link[]) => (peerRole ? selectLinks(links, peerRole) : links),
      [peerRole],
    ),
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

/** Undefined unless an active link has loaded whose peer is `accountId`. */
export function usePeer(accountId: string): Link['peer'] | undefined {
  return useLinks().find(({ peer }) => peer.id === accountId)?.peer;
}
