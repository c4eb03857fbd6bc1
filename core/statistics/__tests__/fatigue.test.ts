import {
  CLUB_ARCHER,
  measureFatiguePatternRate,
  simulateRounds,
} from '../../../dev/testing/evidenceRates';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import { STANDARD_FORMATS } from '../../scoring';
import { calculateConsistency, calculateFatigue } from '..';

const createRound = (...shotsByEnd) => createScoredRound(shotsByEnd).round;

test('one flagged round can be chance, while the same drop in three is a pattern', () => {
  const round = createRound([10, 9, 8], [0, 0, 0], [9, 8, 7]);
  expect(calculateFatigue([round])).toMatchObject({
    dropPercent: expect.closeTo(100 / 9),
    isFlagged: true,
    tStatistic: expect.closeTo(1 / Math.sqrt(2 / 3)),
    isPattern: false,
  });
  expect(calculateFatigue([round, round, round])).toMatchObject({
    tStatistic: expect.closeTo(3 / Math.SQRT2),
    isPattern: true,
  });
});

test('a drop of exactly 5% is not flagged', () => {
  expect(
    calculateFatigue([createRound([10, 10, 0], [5, 5, 5], [10, 9, 0])]),
  ).toMatchObject({ dropPercent: 5, isFlagged: false });
});

test('a change of distance is neither fatigue nor inconsistency', () => {
  const shotsByEnd = [9, 8, 7, 6].flatMap(value =>
    Array(6).fill(Array(6).fill(value)),
  );
  const { round } = createScoredRound(shotsByEnd, STANDARD_FORMATS.wa1440_70);
  expect(calculateFatigue([round])).toMatchObject({
    dropPercent: 0,
    tStatistic: 0,
  });
  expect(calculateConsistency([round])).toBe(0);
});

test('consistency is the standard deviation of end averages', () => {
  expect(
    calculateConsistency([createRound([10, 9, 8], [8, 8, 8], [7, 7, 7])]),
  ).toBeCloseTo(1);
  expect(calculateConsistency([createRound([9, 9, 9])])).toBeNull();
});

test('fatigue is null below three ends, or if the first third scored nothing', () => {
  expect(calculateFatigue([createRound([9, 9, 9], [1, 1, 1])])).toBeNull();
  expect(
    calculateFatigue([createRound([0, 0, 0], [5, 5, 5], [1, 1, 1])]),
  ).toBeNull();
});

test('a pattern is rare with no fault, and usual when the group widens late', () => {
  const options = {
    format: STANDARD_FORMATS.wa18,
    model: CLUB_ARCHER,
    roundCount: 1500,
    seed: 1,
  };
  const rounds = simulateRounds(options);
  const fatiguedRounds = simulateRounds({
    ...options,
    model: { ...CLUB_ARCHER, lastThirdSpreadFactor: 1.3 },
    roundCount: 250,
  });
  expect(measureFatiguePatternRate(rounds, 1)).toBeLessThanOrEqual(0.07);
  expect(measureFatiguePatternRate(rounds, 3)).toBeLessThanOrEqual(0.07);
  expect(measureFatiguePatternRate(fatiguedRounds, 5)).toBeGreaterThan(0.85);
});
