import { useState } from 'react';
import { createRoundHistoryQuery } from '../../data/rounds/roundQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useAppNavigation } from '../../navigation/hooks';
import { useOpenRound } from './useOpenRound';

const PAGE_SIZE = 30;

export function useHistory() {
  const navigation = useAppNavigation();
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const query = useLocalQuery(createRoundHistoryQuery(minCount), {
    keepsPreviousData: true,
  });

  function loadOlderRounds() {
    if (query.data?.hasMore) setMinCount(query.data.rounds.length + PAGE_SIZE);
  }

  return {
    query,
    loadOlderRounds,
    openRound: useOpenRound(),
    openDashboard: () => navigation.navigate('Dashboard'),
  };
}
