import type { BlastCount } from '../../core/training';
import { reportUnexpectedError } from '../crashReporting';
import { usePlatform } from '../platform/PlatformContext';
import { useDevice } from './contexts';

/** Returns a function that plays the buzzer unless the archer has turned it off. */
export function useBuzzer(): (blastCount: BlastCount) => void {
  const { playBuzzer } = usePlatform();
  const { settings } = useDevice();
  return blastCount => {
    if (settings.getState().isSoundEnabled)
      playBuzzer(blastCount).catch(reportUnexpectedError);
  };
}
