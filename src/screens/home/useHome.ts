import { useProfile } from '../../data/contexts';
import { homeSummaryQuery } from '../../data/rounds/roundQueries';
import { useLocalQuery } from '../../data/useLocalQuery';
import { useOpenRound } from '../rounds/useOpenRound';

export function useHome() {
  return {
    profile: useProfile(),
    summaryQuery: useLocalQuery(homeSummaryQuery),
    openRound: useOpenRound(),
  };
}
