import { useCallback } from 'react';
import { getFormSessionEndpoint } from '../../../core/protocol/formSessions';
import { usePlatform } from '../../platform/PlatformContext';
import { useAccount } from '../contexts';

/** Returns the function that requests a new signed URL of the replay. The session must have a report. */
export function useReplayLink(id: string): () => Promise<string> {
  const { api } = useAccount();
  const { apiUrl } = usePlatform();
  return useCallback(async () => {
    const { videoUrl } = await api.callEndpoint(getFormSessionEndpoint, {
      params: { id },
    });
    return `${apiUrl}${videoUrl}`;
  }, [api, apiUrl, id]);
}
