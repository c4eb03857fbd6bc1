import { meanBy } from 'es-toolkit';
import { parseArrowLabels } from '../../../dev/testing/arrowLabels';
import { createRandomGenerator } from '../../random';
import { create3dFormat, STANDARD_FORMATS } from '../../scoring';
import {
  calculateRating,
  generateAiSubmission,
  MATCH_SCORING_SYSTEMS,
  sampleArrows,
} from '..';

test.each([0, 1, 5, 8, 9.3, 9.7, 9.95])(
  'the mean arrow is within 0.02 of rating %d',
  rating => {
    for (const scoringSystem of MATCH_SCORING_SYSTEMS) {
      const random = createRandomGenerator(1);
      const arrows = sampleArrows(random, rating, 20_000, scoringSystem);
      expect(
        Math.abs(meanBy(arrows, arrow => arrow.value) - rating),
      ).toBeLessThan(0.02);
    }
  },
);

test('a seed fixes each turn, and a measurement repeats the shoot-off arrow', () => {
  const arrows = parseArrowLabels('9');
  const ends = Array(5).fill({ kind: 'end', a: arrows, b: arrows });
  const generateArrows = (turns, seed = 7) =>
    generateAiSubmission(
      { seed, rating: 8 },
      { format: 'sets', turns, target: { scoringSystem: '10_zone' } },
    );
  expect(generateArrows([])).toEqual(generateArrows([]));
  expect(generateArrows([])).not.toEqual(generateArrows([], 99));
  expect(generateArrows([])).not.toEqual(generateArrows(ends.slice(4)));
  expect(
    generateArrows([...ends, { kind: 'shootOff', a: arrows, b: arrows }]),
  ).toEqual(generateArrows(ends));
});

describe('calculateRating', () => {
  const createRound = (total, overrides = {}) => ({
    stages: STANDARD_FORMATS.wa18.stages,
    status: 'closed',
    isOverfull: false,
    arrowCount: 60,
    total,
    ...overrides,
  });

  test.each([
    ['beginner', 6],
    ['club', 8],
    ['competitive', 9],
  ])('defaults for a %s with four rounds', (level, rating) => {
    expect(calculateRating(Array(4).fill(createRound(420)), level)).toEqual({
      rating,
      missingRoundCount: 1,
    });
  });

  test('averages only the last five complete ten-zone rounds', () => {
    const rounds = [
      createRound(100, { arrowCount: 10 }),
      createRound(600, { status: 'inProgress' }),
      createRound(600, { isOverfull: true }),
      createRound(660, { stages: create3dFormat(30, 2).stages }),
      ...[420, 450, 450, 450, 480, 60].map(total => createRound(total)),
    ];
    expect(calculateRating(rounds, 'club').rating).toBe(7.5);
  });

  test('is capped at 9.95', () => {
    expect(
      calculateRating(Array(5).fill(createRound(600)), 'club').rating,
    ).toBe(9.95);
  });
});
