import fc from 'fast-check';
import { findMarkDisagreement } from '..';
import { createMarks } from './createMarks';

test.each([
  {},
  { 30: 4, 50: 6 },
  { 10: 1, 20: 1.1, 30: 1.8 },
  { 18: 2, 18.288: 2.1, 50: 6 },
  { 20: 0.3, 30: 0.8, 50: 2.6, 60: 3.6 },
  { 20: 0.3, 30: 0.8, 40: 1.6, 50: 2.6, 60: 3.6 },
  { 18: 9, 18.288: 9.05, 30: 7.7, 50: 5.2, 70: 2.3 },
])('%p agree', marks => {
  expect(findMarkDisagreement(createMarks(marks))).toBeNull();
});

test.each([
  [{ 20: 0.3, 30: 0.8, 40: 2.2, 50: 2.6, 60: 3.6 }, 40],
  [{ 20: 0.3, 30: 8, 40: 1.6, 50: 2.6, 60: 3.6 }, 30],
  [{ 20: 0.3, 30: 0.8, 40: 1.6, 50: 2.6, 60: 36 }, 60],
  [{ 20: 9, 30: 8, 40: 7, 50: 6.8, 60: 5, 70: 4 }, 50],
  [{ 20: 2, 30: 3, 40: 5.5, 50: 5 }, 40],
])('the outlier of %p is at %p m', (marks, distanceM) => {
  expect(findMarkDisagreement(createMarks(marks)).outlier.distanceM).toBe(
    distanceM,
  );
});

test.each([
  { 30: 4, 40: 7, 50: 6 },
  { 30: 4, 40: 7, 50: 7.2 },
  { 20: 2, 30: 4, 40: 3, 50: 5 },
  { 20: 2, 30: 3, 40: 4.8, 50: 5 },
  { 20: 2, 30: 6, 40: 3, 50: 8, 60: 4, 70: 9 },
])('%p disagree without a single outlier', marks => {
  expect(findMarkDisagreement(createMarks(marks))).toEqual({ outlier: null });
});

test('marks within 0.1 of a curve that spans 7 units never disagree', () => {
  const distancesM = [18, 30, 40, 50, 60, 70];
  fc.assert(
    fc.property(
      fc.tuple(...distancesM.map(() => fc.integer({ min: -10, max: 10 }))),
      hundredths => {
        const marks = distancesM.map((distanceM, index) => ({
          distanceM,
          mark:
            0.1 * distanceM + 0.0004 * distanceM ** 2 + hundredths[index] / 100,
        }));
        expect(findMarkDisagreement(marks)).toBeNull();
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
