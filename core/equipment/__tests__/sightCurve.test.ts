import fc from 'fast-check';
import { range } from 'es-toolkit';
import { predictSightMark } from '..';
import { convertToMetres } from '../../units';
import { createMarks } from './createMarks';

test.each([
  [40, 5],
  [15, 2.5],
  [75, 8.5],
  [14.9, undefined],
  [75.1, undefined],
  [90, undefined],
  [NaN, undefined],
])('30 m = 4 and 50 m = 6 give, at %p m, %p', (distanceM, expected) => {
  expect(predictSightMark(createMarks({ 30: 4, 50: 6 }), distanceM)?.mark).toBe(
    expected,
  );
});

test('3 or more marks fit a least-squares quadratic', () => {
  const marks = createMarks({ 20: 0.3, 30: 0.8, 50: 2.6, 60: 3.6 });
  expect(predictSightMark(marks, 40).mark).toBeCloseTo(1.617, 3);
});

test('fewer than 2 distinct distances are refused', () => {
  expect(predictSightMark([], 30)).toBeNull();
  expect(
    predictSightMark(
      [
        { distanceM: 30, mark: 4 },
        { distanceM: 30, mark: 5 },
      ],
      30,
    ),
  ).toBeNull();
});

test('marks at 18 m and 20 yd determine neither a slope nor a curvature', () => {
  const indoorMarks = { 18: 2, [convertToMetres(20, 'yd')]: 2.1 };
  expect(predictSightMark(createMarks(indoorMarks), 25)).toBeNull();
  expect(
    predictSightMark(createMarks({ ...indoorMarks, 50: 6 }), 40).mark,
  ).toBeCloseTo(4.76);
});

test('marks at 18 m and 20 yd both enter the quadratic through 3 separate distances', () => {
  const marks = createMarks({ 18: 2, 18.288: 2.2, 30: 3.3, 50: 6 });
  expect(predictSightMark(marks, 18.144).mark).toBeCloseTo(2.1);
});

test('close marks count as separate distances once they span 0.5 m', () => {
  const marks = createMarks({ 20: 2, 20.4: 2.04, 20.8: 2.08 });
  expect(predictSightMark(marks, 25).mark).toBeCloseTo(2.5);
});

test('the newest mark at a distance counts, by createdAt or else by index', () => {
  const marks = [...createMarks({ 30: 2, 50: 6 }), { distanceM: 30, mark: 4 }];
  expect(predictSightMark(marks, 40)).toEqual({ mark: 5 });
  const newestFirst = marks.map((mark, index) => ({
    ...mark,
    createdAt: `${2026 - index}-01-01`,
  }));
  expect(predictSightMark(newestFirst, 40)).toEqual({ mark: 4 });
});

test.each([1, -1])(
  'a distance beyond the vertex is refused, on a scale of sign %p',
  sign => {
    const vertexAt55 = createMarks({
      30: 4 * sign,
      40: 6 * sign,
      50: 7 * sign,
    });
    expect(predictSightMark(vertexAt55, 54)).not.toBeNull();
    expect(predictSightMark(vertexAt55, 56)).toBeNull();
    const vertexAt25 = createMarks({
      30: 4 * sign,
      40: 5 * sign,
      50: 7 * sign,
    });
    expect(predictSightMark(vertexAt25, 26)).not.toBeNull();
    expect(predictSightMark(vertexAt25, 24)).toBeNull();
  },
);

test('symmetric marks have no direction and are refused', () => {
  const marks = createMarks({ 30: 4, 40: 6, 50: 4 });
  expect([35, 45].map(distanceM => predictSightMark(marks, distanceM))).toEqual(
    [null, null],
  );
});

test('the bounds of the range are included for marks in yards', () => {
  for (const yards of range(10, 100)) {
    const marks = [yards, yards + 10].map(mark => ({
      distanceM: convertToMetres(mark, 'yd'),
      mark,
    }));
    for (const bound of [yards * 0.5, (yards + 10) * 1.5]) {
      expect(
        predictSightMark(marks, convertToMetres(bound, 'yd')).mark,
      ).toBeCloseTo(bound, 6);
    }
  }
});

test('marks on a monotonic quadratic reproduce it, in any order and direction', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 5, max: 100 }), {
        minLength: 3,
        maxLength: 12,
      }),
      fc.integer({ min: 0, max: 20 }),
      fc.constantFrom(1, -1),
      (distancesM, curvature, sign) => {
        const getMark = distanceM =>
          3 + sign * (0.1 * distanceM + curvature * 1e-4 * distanceM ** 2);
        const marks = distancesM.map(distanceM => ({
          distanceM,
          mark: getMark(distanceM),
        }));
        const distanceM = 1.4 * distancesM[0];
        expect(predictSightMark(marks, distanceM).mark).toBeCloseTo(
          getMark(distanceM),
          6,
        );
      },
    ),
    { seed: 1 },
  );
});
