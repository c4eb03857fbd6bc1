import { meanBy, range } from 'es-toolkit';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import { createRandomGenerator, sampleNormal } from '../../random';
import {
  calculateGoalOdds,
  calculateStudentCdf,
  calculateTrend,
  forecastScore,
} from '..';

test.each([
  [12.706, 1],
  [4.303, 2],
  [2.571, 5],
  [2.228, 10],
  [1.962, 1000],
])(
  "%d is the 97.5th percentile of Student's t with %i degrees of freedom",
  (t, degreesOfFreedom) => {
    expect(calculateStudentCdf(t, degreesOfFreedom)).toBeCloseTo(0.975, 4);
    expect(calculateStudentCdf(-t, degreesOfFreedom)).toBeCloseTo(0.025, 4);
  },
);

test.each([
  [[7.9, 8.1, 8, 8.3, 8.4, 8.6], 'improving'],
  [[8.6, 8.4, 8.3, 8, 8.1, 7.9], 'declining'],
  [[7.9, 8.6, 8, 8.4, 8.1, 8.3], 'unclear'],
  [[8.1, 8.1, 8.1, 8.1, 8.1, 8.1, 8.1], 'unclear'],
  [[500, 501, 502], 'unclear'],
])('%j is %s', (values, direction) => {
  expect(calculateTrend(values).direction).toBe(direction);
});

test('a falling handicap is improving, and two values have no trend', () => {
  expect(
    calculateTrend([50, 49, 47, 47, 44, 43], { isLowerBetter: true }).direction,
  ).toBe('improving');
  expect(calculateTrend([1, 2])).toBeNull();
});

test('noise has a significant slope about 5% of the time', () => {
  const random = createRandomGenerator(1);
  const rate = meanBy(range(3000), () =>
    Number(
      calculateTrend(range(12).map(() => sampleNormal(random, 8, 0.2)))
        .direction !== 'unclear',
    ),
  );
  expect(Math.abs(rate - 0.05)).toBeLessThan(0.012);
});

test.each([0, 0.3])(
  'rounds of mixed lengths with a between-day SD of %d rarely show a false trend',
  daySd => {
    const random = createRandomGenerator(1);
    const rate = meanBy(range(3000), () => {
      const weights = range(16).map(
        () => [3, 12, 36, 72][Math.floor(random() * 4)],
      );
      const values = weights.map(arrowCount =>
        sampleNormal(random, 8, Math.hypot(daySd, 1.2 / Math.sqrt(arrowCount))),
      );
      return Number(
        calculateTrend(values, { weights }).direction !== 'unclear',
      );
    });
    expect(rate).toBeLessThan(0.065);
  },
);

test('one long round among short ones is no trend', () => {
  expect(
    calculateTrend([6, 7, 8, 9, 10], { weights: [3, 3, 3, 3, 72] }),
  ).toMatchObject({ pValue: 1, direction: 'unclear' });
});

test('equal totals do not make a goal certain or impossible', () => {
  const { round } = createScoredRound(Array(20).fill([10, 8, 6]));
  const forecast = forecastScore([round, round, round]);
  expect(calculateGoalOdds(forecast, 480)).toBeCloseTo(0.5, 1);
  expect(calculateGoalOdds(forecast, 490)).toBeCloseTo(0.29, 2);
  expect(forecastScore([round, round])).toBeNull();
});

test('the forecast uses only the latest ten rounds', () => {
  const createRounds = value =>
    Array(10).fill(
      createScoredRound(Array(20).fill([value, value, value])).round,
    );
  expect(
    forecastScore([...createRounds(5), ...createRounds(9)]).meanTotal,
  ).toBe(540);
});
