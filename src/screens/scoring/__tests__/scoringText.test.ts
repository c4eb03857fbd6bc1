import { createScoredRound } from '../../../../dev/testing/scoredRounds';
import { formatPace, formatProgressWithXCount } from '../scoringText';

test.each([
  [0, null],
  [19, 'On pace for 540'],
  [20, 'Average 9.00'],
])('the pace after %i of 20 ends is %j', (endCount, expectedText) => {
  const { round } = createScoredRound(Array(endCount).fill([10, 9, 8]));
  expect(formatPace(round)).toBe(expectedText);
});

test.each([
  [0, 20, '3 / 60 arrows'],
  [2, 20, '3 / 60 · 2\u00a0X'],
  [2, null, '3 arrows · 2\u00a0X'],
])(
  'the progress with xCount %i and endCount %j is %j',
  (xCount, endCount, expectedText) => {
    const { round } = createScoredRound([[10, 10, 8]]);
    const stages = [{ ...round.stages[0], endCount }];
    expect(formatProgressWithXCount({ ...round, stages, xCount })).toBe(
      expectedText,
    );
  },
);
