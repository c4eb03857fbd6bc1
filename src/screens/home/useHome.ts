import { partition } from 'es-toolkit';
import { useProfile } from '../../data/contexts';
import { latestRoundsQuery } from '../../data/rounds/roundQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useOpenRound } from '../rounds/useOpenRound';

/** Older unfinished rounds stay in the history. */
const MAX_OPEN_ROUND_COUNT = 2;

export function useHome() {
  const roundsQuery = useLocalQuery(latestRoundsQuery);
  const [openRounds, closedRounds] = partition(
    roundsQuery.data ?? [],
    round => round.status === 'inProgress',
  );
  return {
    profile: useProfile(),
    roundsQuery,
    openRounds: openRounds.slice(0, MAX_OPEN_ROUND_COUNT),
    latestRound: closedRounds[0],
    openRound: useOpenRound(),
  };
}
