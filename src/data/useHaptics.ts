import { useCallback } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import type { HapticCue } from '../platform/platformServices';
import { useDevice } from './contexts';

/** Returns a function that triggers a haptic cue unless the archer has turned them off. */
export function useHaptics(): (cue: HapticCue) => void {
  const { triggerHaptic } = usePlatform();
  const { settings } = useDevice();
  return useCallback(
    cue => {
      if (settings.getState().isHapticsEnabled) triggerHaptic(cue);
    },
    [settings, triggerHaptic],
  );
}
