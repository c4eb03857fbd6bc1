import { duelChangedEvent } from '../../../../core/protocol/duels';
import {
  getWinRecordEndpoint,
  listMatchHistoryEndpoint,
  type OpponentType,
} from '../../../../core/protocol/matches';
import { useAccount } from '../../../data/contexts';
import { getApiQueryKey, useApiQuery } from '../../../data/useApiQuery';
import { usePagedQuery } from '../../../data/usePagedQuery';
import { useSocketEvent } from '../../../data/useSocketEvent';
import { toOwnMatch } from '../ownMatch';
import { useOpenMatches } from '../useOpenMatches';

export function useMatchList(opponentType: OpponentType) {
  const { accountId, api } = useAccount();
  const request = { query: { opponentType } };
  const openMatches = useOpenMatches() ?? [];
  const recordQuery = useApiQuery(getWinRecordEndpoint, request);
  const { query: historyQuery, loadNextPage } = usePagedQuery(
    getApiQueryKey(listMatchHistoryEndpoint, request),
    (cursor: string | undefined) =>
      api.callEndpoint(listMatchHistoryEndpoint, {
        query: { opponentType, cursor },
      }),
  );

  useSocketEvent(duelChangedEvent, () => {
    historyQuery.refetch();
    recordQuery.refetch();
  });

  const history = historyQuery.data?.flatMap(page => page.matches) ?? [];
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
    loadNextPage,
  };
}
