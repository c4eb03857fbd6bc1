import { maxBy, meanBy, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { simulateRounds } from '../../../dev/testing/evidenceRates';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import {
  getArrowValue,
  getMaxArrowValue,
  SCORING_SYSTEMS,
  STANDARD_FORMATS,
} from '../../scoring';
import {
  analysePlottedRounds,
  calculateExpectedScore,
  calculatePointLosses,
  fitGroup,
  LOSS_CAUSES,
} from '..';

function simulateArcher(
  model,
  { format = STANDARD_FORMATS.wa18, roundCount = 20 } = {},
) {
  return simulateRounds({ format, model, roundCount, seed: 1 });
}

function listArrows(rounds) {
  return rounds.flatMap(({ ends }) => ends.flatMap(end => end.arrows));
}

test('the fit recovers a group when a tenth of its arrows are far to one side', () => {
  const arrows = listArrows(
    simulateArcher({ sigmaX: 0.1, sigmaY: 0.2, offset: { x: 0.1, y: -0.05 } }),
  );
  const fit = fitGroup(
    arrows.map((arrow, index) =>
      index % 10 === 0 ? { x: 0.9, y: 0.9 } : arrow,
    ),
  );
  const errors = [
    fit.center.x - 0.1,
    fit.center.y + 0.05,
    fit.sigmaX - 0.1,
    fit.sigmaY - 0.2,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.015);
});

test('the expected score matches sampled arrows on every face', () => {
  const fit = { center: { x: 0.15, y: -0.1 }, sigmaX: 0.1, sigmaY: 0.25 };
  const arrows = listArrows(
    simulateArcher({ ...fit, offset: fit.center }, { roundCount: 200 }),
  );
  for (const system of SCORING_SYSTEMS) {
    const sampledScore = meanBy(
      arrows,
      arrow => getArrowValue(arrow, system).value,
    );
    expect(
      Math.abs(calculateExpectedScore(fit, system) - sampledScore),
    ).toBeLessThan(0.07);
  }
});

test.each([
  ['vertical', { sigmaX: 0.1, sigmaY: 0.2 }],
  ['horizontal', { sigmaX: 0.2, sigmaY: 0.1 }],
  ['offCenter', { sigmaX: 0.1, sigmaY: 0.1, offset: { x: 0.25, y: 0 } }],
  ['flyers', { sigmaX: 0.04, sigmaY: 0.04, flyerRate: 0.15 }],
])('the largest loss is %s when that is the fault', (cause, model) => {
  const { lossesPerRound } = analysePlottedRounds(simulateArcher(model));
  expect(maxBy(LOSS_CAUSES, name => lossesPerRound[name])).toBe(cause);
});

test('each distance has its own group, and losses add up to the points dropped per round', () => {
  const rounds = simulateArcher(
    { sigmaX: 0.2, sigmaY: 0.2 },
    { format: STANDARD_FORMATS.wa1440_70, roundCount: 3 },
  );
  const { groups, lossesPerRound } = analysePlottedRounds(rounds);
  expect(groups.map(group => group.stage.distanceM)).toEqual([70, 60, 50, 30]);
  expect(sum(Object.values(lossesPerRound))).toBeCloseTo(
    1440 - meanBy(rounds, ({ round }) => round.total),
  );
});

test('fewer than 30 plotted arrows give no losses', () => {
  const end = [{ x: 0.1, y: 0 }, { x: 0, y: 0.3 }, 9];
  expect(
    analysePlottedRounds([createScoredRound(Array(14).fill(end))])
      .lossesPerRound,
  ).toBeNull();
  expect(analysePlottedRounds([]).lossesPerRound).toBeNull();
});

test('for any arrows, losses are non-negative and add up to the points dropped', () => {
  const coordinate = fc.oneof(
    fc.constant(0),
    fc.double({ min: -5, max: 5, noNaN: true }),
    fc.integer({ min: -50, max: 50 }).map(value => value / 100),
  );
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 6 }),
      fc.constantFrom(...SCORING_SYSTEMS),
      (points, system) => {
        const arrows = points.map(point => ({
          ...point,
          ...getArrowValue(point, system),
        }));
        const losses = Object.values(
          calculatePointLosses(arrows, fitGroup(arrows), system),
        );
        expect(Math.min(...losses)).toBeGreaterThanOrEqual(0);
        expect(sum(losses)).toBeCloseTo(
          sumBy(arrows, arrow => getMaxArrowValue(system) - arrow.value),
        );
      },
    ),
    { seed: 1 },
  );
});
