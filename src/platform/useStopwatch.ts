import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { usePlatform } from './PlatformContext';
import type { Clock } from './platformServices';

/** The functions keep their identity between renders. */
interface Stopwatch {
  /** At the last tick or pause. */
  elapsedMs: number;
  isRunning: boolean;
  /** The exact value between two ticks. */
  getElapsedMs(): number;
  /** Runs from `startElapsedMs`, or resumes without it. */
  startStopwatch(startElapsedMs?: number): void;
  /** Stops at `stopElapsedMs`, or at the current value without it. */
  stopStopwatch(stopElapsedMs?: number): void;
}

function createStopwatch(clock: Clock, tickIntervalMs: number) {
  let lastTickAtMs = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<Stopwatch>((setState, getState) => {
    function getElapsedMs(nowMs = clock.getNow().getTime()) {
      const { elapsedMs, isRunning } = getState();
      // A clock that is set back must not reduce `elapsedMs`.
      return elapsedMs + (isRunning ? Math.max(0, nowMs - lastTickAtMs) : 0);
    }

    function startStopwatch(startElapsedMs?: number) {
      const nowMs = clock.getNow().getTime();
      const elapsedMs = startElapsedMs ?? getElapsedMs(nowMs);
      lastTickAtMs = nowMs;
      clearTimeout(timeout);
      timeout = setTimeout(
        () => startStopwatch(),
        tickIntervalMs - (elapsedMs % tickIntervalMs),
      );
      setState({ elapsedMs, isRunning: true });
    }

    function stopStopwatch(elapsedMs = getElapsedMs()) {
      clearTimeout(timeout);
      setState({ elapsedMs, isRunning: false });
    }

    return {
      elapsedMs: 0,
      isRunning: false,
      getElapsedMs,
      startStopwatch,
      stopStopwatch,
    };
  });
}

/**
 * Measures time on the platform's clock, so late or suspended timers cause no drift. A tick
 * renders the caller and calls `onTick`. There is one on starting, at each multiple of
 * `tickIntervalMs` and on returning to the app. Later changes of `tickIntervalMs` are ignored.
 */
export function useStopwatch(
  tickIntervalMs: number,
  onTick?: (elapsedMs: number) => void,
): Stopwatch {
  const { clock, appState } = usePlatform();
  const [store] = useState(() => createStopwatch(clock, tickIntervalMs));
  const handleTick = useEffectEvent((elapsedMs: number) => onTick?.(elapsedMs));

  useEffect(() => {
    const unsubscribeFromTicks = store.subscribe(({ elapsedMs, isRunning }) => {
      if (isRunning) handleTick(elapsedMs);
    });
    const unsubscribeFromAppState = appState.subscribe(({ isActive }) => {
      const { isRunning, startStopwatch } = store.getState();
      if (isActive && isRunning) startStopwatch();
    });
    return () => {
      unsubscribeFromTicks();
      unsubscribeFromAppState();
      store.getState().stopStopwatch();
    };
  }, [store, appState]);

  return useStore(store);
}
