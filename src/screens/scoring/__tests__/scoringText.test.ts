import { createScoredRound } from '../../../../dev/testing/scoredRounds';
import { formatPace } from '../scoringText';

test.each([
  [0, null],
  [19, 'On pace for 540'],
  [20, 'Average 9.00'],
])('the pace after %i of 20 ends is %j', (endCount, expectedText) => {
  const { round } = createScoredRound(Array(endCount).fill([10, 9, 8]));
  expect(formatPace(round)).toBe(expectedText);
});
