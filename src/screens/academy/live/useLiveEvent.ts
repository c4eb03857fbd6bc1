import type { stopLiveEvent } from '../../../../core/protocol/academy';
import { listLinksEndpoint } from '../../../../core/protocol/links';
import { useAccount } from '../../../data/contexts';
import { useRefreshEndpoints } from '../../../data/useRefreshEndpoints';

/** Returns the function that invites, accepts or stops, and resolves once the links show it. */
export function useLiveEvent() {
  const { socket } = useAccount();
  const refreshEndpoints = useRefreshEndpoints();
  return async (event: typeof stopLiveEvent, linkId: string) => {
    try {
      await socket.sendEvent(event, { linkId });
    } finally {
      await refreshEndpoints(listLinksEndpoint);
    }
  };
}
