import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { EndTiming } from '../../../../core/training';
import { reportUnexpectedError } from '../../../crashReporting';
import { useDevice } from '../../../data/contexts';
import { useHaptics } from '../../../data/useHaptics';
import { usePlatform } from '../../../platform/PlatformContext';
import { createEndTimer } from './endTimer';

/** Runs one end from the moment of mounting. Later changes of `timing` are ignored. */
export function useEndTimer(timing: EndTiming) {
  const { clock, appState, playBuzzer } = usePlatform();
  const { settings } = useDevice();
  const triggerHaptic = useHaptics();
  const [timer] = useState(() =>
    createEndTimer({
      timing,
      clock,
      onSignal(blastCount) {
        triggerHaptic(blastCount === 1 ? 'success' : 'warning');
        if (settings.getState().isSoundEnabled) {
          playBuzzer(blastCount).catch(reportUnexpectedError);
        }
      },
      onWarning: () => triggerHaptic('tap'),
    }),
  );

  useEffect(() => {
    timer.startTimer();
    return timer.pauseTimer;
  }, [timer]);
  useEffect(() => appState.subscribe(timer.updateReading), [appState, timer]);

  return { ...useStore(timer.state), timer };
}
