import fc from 'fast-check';
import {
  canScoreValue,
  getArrowValue,
  getLineCutterValue,
  listArrowValues,
  SCORING_SYSTEMS,
} from '..';

describe('getArrowValue', () => {
  test.each([
    [0, 0, 10, true],
    [0.05, 0, 10, true],
    [0.03, 0.04, 10, true],
    [0.0501, 0, 10, false],
    [0.1, 0, 9, false],
    [0.3, 0, 7, false],
    [0.18, 0.24, 7, false],
    [0.9999, 0, 1, false],
    [0.6, 0.8, 0, false],
    [0, -1.2, 0, false],
  ])('scores (%p, %p) as %p with isX %p', (x, y, value, isX) => {
    expect(getArrowValue({ x, y })).toEqual({ value, isX });
  });

  test('agrees with exact integer arithmetic on a grid of 0.005', () => {
    const mismatches = [];
    for (let x = 0; x <= 220; x += 1) {
      for (let y = 0; y <= 220; y += 1) {
        let crossedLineCount = 0;
        while ((20 * (crossedLineCount + 1)) ** 2 <= x * x + y * y)
          crossedLineCount += 1;
        const { value } = getArrowValue({ x: x / 200, y: y / 200 });
        if (value !== Math.max(0, 10 - crossedLineCount))
          mismatches.push([x, y]);
      }
    }
    expect(mismatches).toEqual([]);
  });

  test.each([
    ['10_zone_compound', 0.05, 10],
    ['10_zone_compound', 0.08, 9],
    ['10_zone_5_ring', 0.49, 6],
    ['10_zone_5_ring', 0.55, 0],
    ['11_zone', 0.02, 11],
  ])('%s scores r = %p as %p', (scoringSystem, radius, value) => {
    expect(getArrowValue({ x: radius, y: 0 }, scoringSystem)).toEqual({
      value,
      isX: false,
    });
  });
});

describe('getLineCutterValue', () => {
  test('is the next better value that the face has', () => {
    const coordinate = fc
      .integer({ min: -130, max: 130 })
      .map(value => value / 100);
    fc.assert(
      fc.property(
        fc.constantFrom(...SCORING_SYSTEMS),
        fc.record({ x: coordinate, y: coordinate }),
        (scoringSystem, point) => {
          const values = listArrowValues(scoringSystem);
          const { value, isX } = getArrowValue(point, scoringSystem);
          const index = values.findIndex(
            arrow => arrow.value === value && arrow.isX === isX,
          );
          expect(getLineCutterValue(point, scoringSystem)).toEqual(
            values[index - 1] ?? null,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('an arrow in the 8 ring can score only 8 or 9', () => {
  const values = listArrowValues('10_zone').filter(value =>
    canScoreValue({ x: 0.25, y: 0 }, value, '10_zone'),
  );
  expect(values.map(({ value }) => value)).toEqual([9, 8]);
});
