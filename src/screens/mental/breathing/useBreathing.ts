import { useEffect, useState } from 'react';
import {
  BREATHING_PATTERNS,
  getBreathingPosition,
  getPatternDurationMs,
  type BreathingPatternId,
  type BreathingPhase,
} from '../../../../core/mental/breathing';
import { useHaptics } from '../../../data/useHaptics';
import { usePlatform } from '../../../platform/PlatformContext';
import type { HapticCue } from '../../../platform/platformServices';
import { useStopwatch } from '../../../platform/useStopwatch';

const TICK_INTERVAL_MS = 100;

/** Distinct, so that the phases can be told apart with closed eyes. */
const PHASE_CUES: Record<BreathingPhase['kind'], HapticCue> = {
  inhale: 'success',
  holdFull: 'tap',
  exhale: 'warning',
  holdEmpty: 'tap',
};

type BreathingStatus = 'ready' | 'running' | 'paused' | 'finished';

export function useBreathing(initialPatternId: BreathingPatternId) {
  const { appState } = usePlatform();
  const triggerHaptic = useHaptics();
  const [patternId, setPatternId] = useState(initialPatternId);
  const { elapsedMs, isRunning, startStopwatch, stopStopwatch } =
    useStopwatch(TICK_INTERVAL_MS);
  const pattern = BREATHING_PATTERNS[patternId];
  const position = getBreathingPosition(pattern, elapsedMs);
  const phaseKind = position?.phaseKind;

  useEffect(
    () =>
      appState.subscribe(({ isActive }) => {
        if (!isActive) stopStopwatch();
      }),
    [appState, stopStopwatch],
  );

  useEffect(() => {
    if (!isRunning) return;
    triggerHaptic(phaseKind ? PHASE_CUES[phaseKind] : 'tap');
    if (!phaseKind) stopStopwatch();
  }, [isRunning, phaseKind, triggerHaptic, stopStopwatch]);

  function getStatus(): BreathingStatus {
    if (!position) return 'finished';
    if (isRunning) return 'running';
    return elapsedMs > 0 ? 'paused' : 'ready';
  }

  function selectPattern(newPatternId: BreathingPatternId) {
    setPatternId(newPatternId);
    stopStopwatch(0);
  }

  function toggleRunning() {
    if (isRunning) stopStopwatch();
    else startStopwatch(position ? elapsedMs : 0);
  }

  return {
    patternId,
    pattern,
    status: getStatus(),
    position,
    fraction: Math.min(1, elapsedMs / getPatternDurationMs(pattern)),
    selectPattern,
    toggleRunning,
  };
}
