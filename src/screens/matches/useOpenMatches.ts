import { duelChangedEvent } from '../../../core/protocol/duels';
import { listOpenMatchesEndpoint } from '../../../core/protocol/matches';
import { useAccount } from '../../data/contexts';
import { useApiQuery } from '../../data/useApiQuery';
import { useRefreshEndpoints } from '../../data/useRefreshEndpoints';
import { useSocketEvent } from '../../data/useSocketEvent';
import { toOwnMatch, type OwnMatch } from './ownMatch';

/** The archer's waiting and live matches; undefined until they have loaded. */
export function useOpenMatches(): OwnMatch[] | undefined {
  const { accountId } = useAccount();
  const refreshEndpoints = useRefreshEndpoints();
  const { data } = useApiQuery(listOpenMatchesEndpoint, {});
  useSocketEvent(duelChangedEvent, () =>
    refreshEndpoints(listOpenMatchesEndpoint),
  );
  return data?.matches.map(match => toOwnMatch(match, accountId));
}
