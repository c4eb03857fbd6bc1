import { useCallback } from 'react';
import { getReplayLinkEndpoint } from '../../../core/protocol/formSessions';
import { usePlatform } from '../../platform/PlatformContext';
import { useAccount } from '../contexts';

/** Returns the function that requests a new signed URL of the session's replay video. */
export function useReplayLink(id: string): () => Promise<string> {
  const { api } = useAccount();
  const { apiUrl } = usePlatform();
  return useCallback(async () => {
    const link = await api.callEndpoint(getReplayLinkEndpoint, {
      params: { id },
    });
    return `${apiUrl}${link.path}`;
  }, [api, apiUrl, id]);
}
