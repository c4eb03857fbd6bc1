import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../../../../core/durations';
import {
  getLineDeadlineMs,
  getTimerReading,
  listTimerSignals,
  type EndTiming,
} from '../../../../core/training';
import type { BlastCount, Clock } from '../../../platform/platformServices';

/** A later call to walk up or to shoot would mislead the line. The stop signal always sounds. */
const MAX_SIGNAL_DELAY_MS = 3 * SECOND_MS;

interface EndTimerOptions {
  timing: EndTiming;
  clock: Clock;
  onSignal(blastCount: BlastCount): void;
  onWarning(): void;
}

/** Times one end. Every reading is derived from `clock`, so a late tick causes no drift. */
export function createEndTimer({
  timing,
  clock,
  onSignal,
  onWarning,
}: EndTimerOptions) {
  const state = createStore(() => ({
    ...getTimerReading(timing, 0),
    isPaused: false,
  }));
  let pendingSignals = listTimerSignals(timing);
  let elapsedMs = 0;
  /** The clock time at which `elapsedMs` was 0; null while paused. */
  let originMs: number | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function updateReading() {
    clearTimeout(timeout);
    if (originMs === null) return;
    const nowMs = clock.getNow().getTime();
    // A clock that is set back must not rewind the end.
    originMs = Math.min(originMs, nowMs - elapsedMs);
    elapsedMs = nowMs - originMs;
    const reading = getTimerReading(timing, elapsedMs);
    const isFinished = reading.phase === 'finished';

    const dueSignal = pendingSignals
      .filter(signal => signal.elapsedMs <= elapsedMs)
      .at(-1);
    pendingSignals = pendingSignals.filter(
      signal => signal.elapsedMs > elapsedMs,
    );
    if (
      dueSignal &&
      (isFinished || elapsedMs - dueSignal.elapsedMs <= MAX_SIGNAL_DELAY_MS)
    ) {
      onSignal(dueSignal.blastCount);
    }
    if (reading.phase === 'warning' && state.getState().phase === 'shooting')
      onWarning();

    state.setState({ ...reading, isPaused: false });
    if (!isFinished) {
      timeout = setTimeout(
        updateReading,
        reading.remainingMs % SECOND_MS || SECOND_MS,
      );
    }
  }

  function runFromElapsed(startElapsedMs: number) {
    originMs = clock.getNow().getTime() - startElapsedMs;
    updateReading();
  }

  return {
    state,
    updateReading,
    /** Also resumes a paused timer. */
    startTimer() {
      if (originMs === null) runFromElapsed(elapsedMs);
    },
    pauseTimer() {
      updateReading();
      clearTimeout(timeout);
      originMs = null;
      state.setState({ isPaused: true });
    },
    /** Calls up the next line or, after the last, closes the end. */
    finishLine() {
      runFromElapsed(getLineDeadlineMs(timing, state.getState().lineIndex));
    },
  };
}
