import type { Round } from '../../../core/protocol/entities/round';
import { useAppNavigation } from '../../navigation/hooks';

/** Returns a function that continues a round in progress, or shows a closed one's summary. */
export function useOpenRound(): (round: Round) => void {
  const navigation = useAppNavigation();
  return ({ id, status }) =>
    navigation.navigate(status === 'inProgress' ? 'Scoring' : 'RoundSummary', {
      roundId: id,
    });
}
