import type { Round } from '../../../core/protocol/entities/round';
import { useAccount } from '../../data/contexts';
import { repeatRound } from '../../data/rounds/roundActions';
import { useAppNavigation } from '../../navigation/hooks';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a function that starts scoring a new round with the settings of `round`. */
export function useRepeatRound(): (round: Round) => Promise<void> {
  const { store } = useAccount();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  return async round => {
    const roundId = await repeatRound(store, round, clock.getNow());
    navigation.navigate('Scoring', { roundId });
  };
}
