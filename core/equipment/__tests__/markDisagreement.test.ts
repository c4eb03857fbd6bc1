import fc from 'fast-check';
import { findMarkDisagreement } from '..';
import { createMarks } from './createMarks';

const NOISY_CRAWLS = {
  27.4: 5.5,
  36.6: 3.75,
  39.3: 3.25,
  41.1: 2.25,
  43: 2,
  45.7: 1,
  49.4: 0.5,
};

test.each([
  {},
  { 30: 4, 50: 6 },
  { 10: 1, 20: 1.1, 30: 1.8 },
  { 18: 2, 18.288: 2.1, 50: 6 },
  { 20: 0.3, 30: 0.8, 50: 2.6, 60: 3.6 },
  { 20: 0.3, 30: 0.8, 40: 1.6, 50: 2.6, 60: 3.6 },
  { 18: 9, 18.288: 9.05, 30: 7.7, 50: 5.2, 70: 2.3 },
  { 18: 1.8, 30: 3, 50: 5, 70: 7, 90: 9 },
  { 20: 0.1, 30: 0.1, 40: 0.1, 50: 0.1 },
  // Parallax reverses the shortest marks.
  { 5: 3.2, 10: 2.7, 18: 3.3, 30: 4.9, 50: 8 },
  NOISY_CRAWLS,
])('%p agree', marks => {
  expect(findMarkDisagreement(createMarks(marks))).toBeNull();
});

test.each([
  [{ 20: 0.3, 30: 0.8, 40: 2.2, 50: 2.6, 60: 3.6 }, 40],
  [{ 20: 0.3, 30: 8, 40: 1.6, 50: 2.6, 60: 3.6 }, 30],
  [{ 20: 0.3, 30: 0.8, 40: 1.6, 50: 2.6, 60: 36 }, 60],
  [{ 20: 9, 30: 8, 40: 7, 50: 6.8, 60: 5, 70: 4 }, 50],
  [{ 20: 2, 30: 3, 40: 5.5, 50: 5 }, 40],
  // A quadratic would follow this last mark.
  [{ 20: 0.3, 30: 0.8, 40: 1.6, 50: 2.6, 60: 4.4 }, 60],
  // This error is under 4 standard errors of the other marks.
  [{ ...NOISY_CRAWLS, 43: 1 }, 43],
])('the outlier of %p is at %p m', (marks, distanceM) => {
  expect(findMarkDisagreement(createMarks(marks)).outlier.distanceM).toBe(
    distanceM,
  );
});

test.each([
  { 30: 4, 40: 7, 50: 6 },
  { 30: 4, 40: 7, 50: 7.2 },
  { 18: 2, 30: 5.5, 70: 9 },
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

test('the result does not depend on the offset, scale or direction of the sight', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -8, max: 8 }), { minLength: 3, maxLength: 8 }),
      fc.constantFrom(-16, -1, 0.25),
      (errors, scale) => {
        const marks = errors.map((error, index) => ({
          distanceM: 18 + 10 * index,
          mark: 20 * index + error,
        }));
        const [expected, actual] = [
          marks,
          marks.map(point => ({ ...point, mark: 100 + scale * point.mark })),
        ].map(table => findMarkDisagreement(table));
        expect(actual === null).toBe(expected === null);
        expect(actual?.outlier?.distanceM).toBe(expected?.outlier?.distanceM);
      },
    ),
    { seed: 1 },
  );
});
