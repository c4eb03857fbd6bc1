import { useCallback } from 'react';
import { getMatchEndpoint, type Match } from '../../../core/protocol/matches';
import { useAccount } from '../../data/contexts';
import { getApiQueryKey } from '../../data/useApiQuery';

/** Returns a function that caches a match from a response or an event for its screen. */
export function useMatchCache(): (match: Match) => void {
  const { queryClient } = useAccount();
  return useCallback(
    match => {
      const params = { matchId: match.id };
      queryClient.setQueryData(
        getApiQueryKey(getMatchEndpoint, { params }),
        match,
      );
    },
    [queryClient],
  );
}
