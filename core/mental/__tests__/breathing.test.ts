import {
  BREATHING_PATTERNS,
  getBreathingPosition,
  getPatternDurationMs,
} from '../breathing';

test('the line pattern fits in the 10 s walk-up', () => {
  expect(getPatternDurationMs(BREATHING_PATTERNS.lineReset)).toBeLessThan(
    10_000,
  );
});

test.each([
  [0, { cycleIndex: 0, phaseKind: 'inhale', remainingSeconds: 4 }],
  [3999, { cycleIndex: 0, phaseKind: 'inhale', remainingSeconds: 1 }],
  [4000, { cycleIndex: 0, phaseKind: 'holdFull', remainingSeconds: 4 }],
  [25_500, { cycleIndex: 1, phaseKind: 'exhale', remainingSeconds: 3 }],
  [63_999, { cycleIndex: 3, phaseKind: 'holdEmpty', remainingSeconds: 1 }],
  [64_000, null],
])('box breathing at %d ms', (elapsedMs, expected) => {
  expect(getBreathingPosition(BREATHING_PATTERNS.box, elapsedMs)).toEqual(
    expected,
  );
});
