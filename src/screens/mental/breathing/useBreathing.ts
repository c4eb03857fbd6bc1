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
  const { clock, appState } = usePlatform();
  const triggerHaptic = useHaptics();
  const [patternId, setPatternId] = useState(initialPatternId);
  const [status, setStatus] = useState<BreathingStatus>('ready');
  const [elapsedMs, setElapsedMs] = useState(0);
  const pattern = BREATHING_PATTERNS[patternId];
  const position = getBreathingPosition(pattern, elapsedMs);
  const phaseKind = position?.phaseKind;
  const isRunning = status === 'running';

  useEffect(() => {
    if (!isRunning) return;
    let lastTickMs = clock.getNow().getTime();
    const intervalId = setInterval(() => {
      const nowMs = clock.getNow().getTime();
      const stepMs = Math.max(0, nowMs - lastTickMs);
      lastTickMs = nowMs;
      setElapsedMs(previousMs => previousMs + stepMs);
    }, TICK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(({ isActive }) => {
      if (!isActive) setStatus('paused');
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isRunning, clock, appState]);

  useEffect(() => {
    if (!isRunning) return;
    triggerHaptic(phaseKind ? PHASE_CUES[phaseKind] : 'tap');
    if (!phaseKind) setStatus('finished');
  }, [isRunning, phaseKind, triggerHaptic]);

  function selectPattern(newPatternId: BreathingPatternId) {
    setPatternId(newPatternId);
    setStatus('ready');
    setElapsedMs(0);
  }

  function toggleRunning() {
    if (status === 'finished') setElapsedMs(0);
    setStatus(isRunning ? 'paused' : 'running');
  }

  return {
    patternId,
    pattern,
    status,
    position,
    fraction: Math.min(1, elapsedMs / getPatternDurationMs(pattern)),
    selectPattern,
    toggleRunning,
  };
}
