import { useCallback } from 'react';
import type { OpenTurn } from '../../../core/protocol/duels';
import { getMatchEndpoint, type Match } from '../../../core/protocol/matches';
import { useAccount } from '../../data/contexts';
import { getApiQueryKey } from '../../data/useApiQuery';

function getMatchQueryKey(matchId: string) {
  return getApiQueryKey(getMatchEndpoint, { params: { matchId } });
}

/** Returns a function that caches a match from a response or an event for its screen. */
export function useMatchCache(): (match: Match) => void {
  const { queryClient } = useAccount();
  return useCallback(
    match => queryClient.setQueryData(getMatchQueryKey(match.id), match),
    [queryClient],
  );
}

/** Returns a function that applies a submission to the cached match, or refetches one that has missed a lock. */
export function useOpenTurnCache(): (openTurn: OpenTurn) => void {
  const { queryClient } = useAccount();
  return ({ turnIndex, ...fields }) => {
    const queryKey = getMatchQueryKey(fields.id);
    const match = queryClient.getQueryData<Match>(queryKey);
    if (!match || match.version >= fields.version) return;
    if (match.turns.length === turnIndex) {
      queryClient.setQueryData(queryKey, { ...match, ...fields });
    } else {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}
