import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../../core/durations';
import {
  getLineDeadlineMs,
  getTimerReading,
  listTimerSignals,
  type BlastCount,
  type EndTiming,
} from '../../../../core/training';
import { useDevice } from '../../../data/contexts';
import { useBuzzer } from '../../../data/useBuzzer';
import { useHaptics } from '../../../data/useHaptics';
import { useStopwatch } from '../../../platform/useStopwatch';
import { useBackgroundSignals } from './useBackgroundSignals';

/** A later walk-up or shoot signal is dropped. The stop signal has no such limit. */
const MAX_SIGNAL_DELAY_MS = 3 * SECOND_MS;

/** Runs one end from the moment of mounting. */
export function useEndTimer(timing: EndTiming) {
  const playBuzzer = useBuzzer();
  const { isSoundEnabled } = useStore(useDevice().settings);
  const triggerHaptic = useHaptics();
  const [isPaused, setIsPaused] = useState(false);
  const previousElapsedMsRef = useRef(-1);
  const stopwatch = useStopwatch(SECOND_MS, handleTick);
  const { startStopwatch, stopStopwatch } = stopwatch;
  const reading = getTimerReading(timing, stopwatch.elapsedMs);
  const areSignalsScheduled = useBackgroundSignals(
    timing,
    !isPaused && isSoundEnabled,
    stopwatch.getElapsedMs,
  );

  function playSignal(blastCount: BlastCount) {
    triggerHaptic(blastCount === 1 ? 'success' : 'warning');
    playBuzzer(blastCount);
  }

  function handleTick(elapsedMs: number) {
    const previousElapsedMs = previousElapsedMsRef.current;
    previousElapsedMsRef.current = elapsedMs;
    const { phase } = getTimerReading(timing, elapsedMs);
    const dueSignal = listTimerSignals(timing)
      .filter(
        signal =>
          signal.elapsedMs > previousElapsedMs && signal.elapsedMs <= elapsedMs,
      )
      .at(-1);

    if (phase === 'finished') stopStopwatch();
    // This includes the tick on returning to the app, which precedes the next render.
    if (areSignalsScheduled) return;
    if (
      dueSignal &&
      (phase === 'finished' ||
        elapsedMs - dueSignal.elapsedMs <= MAX_SIGNAL_DELAY_MS)
    ) {
      playSignal(dueSignal.blastCount);
    } else if (
      phase === 'warning' &&
      getTimerReading(timing, previousElapsedMs).phase === 'shooting'
    ) {
      triggerHaptic('tap');
    }
  }

  useEffect(() => {
    if (isPaused) stopStopwatch();
    else startStopwatch();
  }, [isPaused, startStopwatch, stopStopwatch]);

  return {
    ...reading,
    isPaused,
    togglePause: () => setIsPaused(!isPaused),
    /** Starts the next line's walk-up or, after the last line, finishes the end. */
    finishLine: () =>
      startStopwatch(getLineDeadlineMs(timing, reading.lineIndex)),
  };
}
