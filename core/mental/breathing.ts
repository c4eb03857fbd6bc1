import { sumBy } from 'es-toolkit';
import { SECOND_MS } from '../durations';

export const BREATHING_PATTERN_IDS = [
  'lineReset',
  'box',
  'slow',
  'windDown',
] as const;

export type BreathingPatternId = (typeof BREATHING_PATTERN_IDS)[number];

export interface BreathingPhase {
  kind: 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';
  seconds: number;
}

export interface BreathingPattern {
  phases: readonly [BreathingPhase, ...BreathingPhase[]];
  cycleCount: number;
}

export const BREATHING_PATTERNS: Record<BreathingPatternId, BreathingPattern> =
  {
    // Fits in the 10 s walk-up.
    lineReset: {
      phases: [
        { kind: 'inhale', seconds: 3 },
        { kind: 'exhale', seconds: 6 },
      ],
      cycleCount: 1,
    },
    box: {
      phases: [
        { kind: 'inhale', seconds: 4 },
        { kind: 'holdFull', seconds: 4 },
        { kind: 'exhale', seconds: 4 },
        { kind: 'holdEmpty', seconds: 4 },
      ],
      cycleCount: 4,
    },
    slow: {
      phases: [
        { kind: 'inhale', seconds: 4 },
        { kind: 'exhale', seconds: 6 },
      ],
      cycleCount: 18,
    },
    windDown: {
      phases: [
        { kind: 'inhale', seconds: 4 },
        { kind: 'holdFull', seconds: 7 },
        { kind: 'exhale', seconds: 8 },
      ],
      cycleCount: 4,
    },
  };

export function getCycleSeconds({ phases }: BreathingPattern): number {
  return sumBy(phases, phase => phase.seconds);
}

export function getPatternDurationMs(pattern: BreathingPattern): number {
  return getCycleSeconds(pattern) * pattern.cycleCount * SECOND_MS;
}

interface BreathingPosition {
  cycleIndex: number;
  phaseKind: BreathingPhase['kind'];
  /** Until the phase ends, rounded up. */
  remainingSeconds: number;
}

/** Null once the pattern has finished. */
export function getBreathingPosition(
  pattern: BreathingPattern,
  elapsedMs: number,
): BreathingPosition | null {
  let remainingMs = -elapsedMs;
  for (let cycleIndex = 0; cycleIndex < pattern.cycleCount; cycleIndex += 1) {
    for (const { kind, seconds } of pattern.phases) {
      remainingMs += seconds * SECOND_MS;
      if (remainingMs > 0) {
        return {
          cycleIndex,
          phaseKind: kind,
          remainingSeconds: Math.ceil(remainingMs / SECOND_MS),
        };
      }
    }
  }
  return null;
}
