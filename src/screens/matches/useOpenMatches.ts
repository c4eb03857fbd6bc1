import { duelChangedEvent } from '../../../core/protocol/duels';
import { listOpenMatchesEndpoint } from '../../../core/protocol/matches';
import { useAccount } from '../../data/contexts';
import { getApiQueryKey, useApiQuery } from '../../data/useApiQuery';
import { useSocketEvent } from '../../data/useSocketEvent';
import { toOwnMatch, type OwnMatch } from './ownMatch';

/** The archer's waiting and live matches; undefined until they have loaded. */
export function useOpenMatches(): OwnMatch[] | undefined {
  const { accountId, queryClient } = useAccount();
  const { data } = useApiQuery(listOpenMatchesEndpoint, {});
  useSocketEvent(duelChangedEvent, () =>
    queryClient.invalidateQueries({
      queryKey: getApiQueryKey(listOpenMatchesEndpoint),
    }),
  );
  return data?.matches.map(match => toOwnMatch(match, accountId));
}
