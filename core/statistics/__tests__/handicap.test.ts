import fc from 'fast-check';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import {
  create3dFormat,
  createCustomFormat,
  getMaxScore,
  ROUND_CATALOGUE,
  STANDARD_FORMATS,
} from '../../scoring';
import { calculateHandicap, calculateRoundHandicap, predictScore } from '..';

const [INDOOR_STAGE] = STANDARD_FORMATS.wa18.stages;

function createRound(endCount, overrides = {}) {
  return createScoredRound(Array(endCount).fill([8, 8, 8]), overrides).round;
}

test.each([
  ['national', 281, 72],
  ['wa18', 5, 142],
  ['portsmouth', 5, 153],
  ['wa720_70', 706, -3],
  ['wa720_70', 720, -18],
  ['york', 1296, -10],
])('%s with a total of %i is handicap %i', (formatId, total, handicap) => {
  expect(calculateHandicap(formatId, total)).toBe(handicap);
});

test.each([
  ['wa18', 0],
  ['wa18', 601],
  ['wa18', 500.5],
  ['wa18', NaN],
  ['constructor', 500],
])('%s with a total of %d is refused', (formatId, total) => {
  expect(calculateHandicap(formatId, total)).toBeNull();
});

test('a higher total never has a worse handicap', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ROUND_CATALOGUE),
      fc.nat(),
      ({ formatId, stages }, offset) => {
        const total = 1 + (offset % (getMaxScore(stages) - 1));
        expect(calculateHandicap(formatId, total + 1)).toBeLessThanOrEqual(
          calculateHandicap(formatId, total),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a predicted score maps back to a handicap with that score', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ROUND_CATALOGUE),
      fc.nat(120),
      ({ formatId }, handicap) => {
        const score = predictScore(formatId, handicap);
        expect(predictScore(formatId, calculateHandicap(formatId, score))).toBe(
          score,
        );
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});

test("a round's handicap uses its stored stages and its published location", () => {
  const expected = calculateHandicap('wa18', 480);
  expect(calculateRoundHandicap(createRound(20, { isIndoor: false }))).toBe(
    expected,
  );
  expect(
    calculateRoundHandicap(createRound(20, createCustomFormat(INDOOR_STAGE))),
  ).toBe(expected);
  expect(
    calculateRoundHandicap(
      createRound(20, { stages: [{ ...INDOOR_STAGE, distanceM: 30 }] }),
    ),
  ).toBeLessThan(expected);
});

test.each([
  ['an incomplete round', createRound(19)],
  ['a 3D round', createRound(20, create3dFormat(20, 3))],
  [
    'open practice',
    createRound(20, createCustomFormat({ ...INDOOR_STAGE, endCount: null })),
  ],
  [
    'a round of 21 arrows',
    createRound(7, createCustomFormat({ ...INDOOR_STAGE, endCount: 7 })),
  ],
])('%s has no handicap', (_description, round) => {
  expect(calculateRoundHandicap(round)).toBeNull();
});
