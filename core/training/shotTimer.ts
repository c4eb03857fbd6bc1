import { SECOND_MS } from '../durations';

export const DEFAULT_WALK_UP_SECONDS = 10;
export const AMBER_SECONDS = 30;

export const PRESET_SECONDS_PER_ARROW = {
  standard: 20,
  extended: 30,
  long: 40,
};

export interface EndTiming {
  walkUpSeconds: number;
  shootingSeconds: number;
  /** 2 when AB and CD shoot in turn. */
  lineCount: number;
}

interface TimerReading {
  phase: 'walkUp' | 'shooting' | 'warning' | 'finished';
  lineIndex: number;
  /** Until the walk-up or the shooting time ends. */
  remainingMs: number;
}

export type BlastCount = 1 | 2 | 3;

interface TimerSignal {
  elapsedMs: number;
  blastCount: BlastCount;
}

function getLineDurationMs(timing: EndTiming): number {
  return (timing.walkUpSeconds + timing.shootingSeconds) * SECOND_MS;
}

/** The elapsed time at which the line with `lineIndex` must stop shooting. */
export function getLineDeadlineMs(
  timing: EndTiming,
  lineIndex: number,
): number {
  return (lineIndex + 1) * getLineDurationMs(timing);
}

export function getTimerReading(
  timing: EndTiming,
  elapsedMs: number,
): TimerReading {
  const lineIndex = Math.floor(elapsedMs / getLineDurationMs(timing));
  if (lineIndex >= timing.lineCount) {
    return {
      phase: 'finished',
      lineIndex: timing.lineCount - 1,
      remainingMs: 0,
    };
  }
  const remainingMs = getLineDeadlineMs(timing, lineIndex) - elapsedMs;
  const walkUpRemainingMs = remainingMs - timing.shootingSeconds * SECOND_MS;
  if (walkUpRemainingMs > 0) {
    return { phase: 'walkUp', lineIndex, remainingMs: walkUpRemainingMs };
  }
  const phase =
    remainingMs > AMBER_SECONDS * SECOND_MS ? 'shooting' : 'warning';
  return { phase, lineIndex, remainingMs };
}

/** Two blasts start a line's walk-up, one starts its shooting time, and three finish the end. */
export function listTimerSignals(timing: EndTiming): TimerSignal[] {
  const signals: TimerSignal[] = [];
  let elapsedMs = 0;
  for (let lineIndex = 0; lineIndex < timing.lineCount; lineIndex += 1) {
    signals.push(
      { elapsedMs, blastCount: 2 },
      {
        elapsedMs: elapsedMs + timing.walkUpSeconds * SECOND_MS,
        blastCount: 1,
      },
    );
    elapsedMs = getLineDeadlineMs(timing, lineIndex);
  }
  return [...signals, { elapsedMs, blastCount: 3 }];
}
