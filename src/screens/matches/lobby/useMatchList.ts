import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { duelChangedEvent } from '../../../../core/protocol/duels';
import {
  getWinRecordEndpoint,
  listMatchHistoryEndpoint,
  type OpponentType,
} from '../../../../core/protocol/matches';
import { useAccount } from '../../../data/contexts';
import { getApiQueryKey, useApiQuery } from '../../../data/useApiQuery';
import { useSocketEvent } from '../../../data/useSocketEvent';
import { toOwnMatch } from '../ownMatch';
import { useOpenMatches } from '../useOpenMatches';

export function useMatchList(opponentType: OpponentType) {
  const { accountId, api } = useAccount();
  const request = { query: { opponentType } };
  const openMatches = useOpenMatches() ?? [];
  const recordQuery = useApiQuery(getWinRecordEndpoint, request);
  const historyQuery = useInfiniteQuery({
    queryKey: getApiQueryKey(listMatchHistoryEndpoint, request),
    queryFn: ({ pageParam: cursor }) =>
      api.callEndpoint(listMatchHistoryEndpoint, {
        query: { opponentType, cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    subscribed: useIsFocused(),
  });

  useSocketEvent(duelChangedEvent, () => {
    historyQuery.refetch();
    recordQuery.refetch();
  });

  const history = historyQuery.data?.pages.flatMap(page => page.matches) ?? [];
  return {
    historyQuery,
    record: recordQuery.data,
    sections: [
      {
        key: 'open' as const,
        data: openMatches.filter(match => match.opponentType === opponentType),
      },
      {
        key: 'history' as const,
        data: history.map(match => toOwnMatch(match, accountId)),
      },
    ].filter(section => section.data.length > 0),
    loadNextPage() {
      if (historyQuery.hasNextPage && !historyQuery.isFetching)
        historyQuery.fetchNextPage();
    },
  };
}
