import {
  duelChangedEvent,
  duelPresenceEvent,
  duelTurnLockedEvent,
  duelTurnSubmittedEvent,
} from '../../../../core/protocol/duels';
import {
  getMatchEndpoint,
  type Match,
} from '../../../../core/protocol/matches';
import { useAccount } from '../../../data/contexts';
import { useApiQuery } from '../../../data/useApiQuery';
import { useSocketEvent } from '../../../data/useSocketEvent';
import { toOwnMatch } from '../ownMatch';
import { useMatchCache, useOpenTurnCache } from '../useMatchCache';

/** Responses and events can arrive out of order. */
function selectNewerMatch(cached: unknown, received: unknown): unknown {
  return cached && (cached as Match).version > (received as Match).version
    ? cached
    : received;
}

/** Reads a match and follows its changes. The last copy stays available while offline. */
export function useMatch(matchId: string) {
  const { accountId } = useAccount();
  const cacheMatch = useMatchCache();
  const { data, error, refetch } = useApiQuery(
    getMatchEndpoint,
    { params: { matchId } },
    { structuralSharing: selectNewerMatch },
  );
  useSocketEvent(duelTurnSubmittedEvent, useOpenTurnCache());
  useSocketEvent(duelTurnLockedEvent, cacheMatch);
  useSocketEvent(duelPresenceEvent, cacheMatch);
  useSocketEvent(duelChangedEvent, cacheMatch);
  return { match: data && toOwnMatch(data, accountId), error, refetch };
}
