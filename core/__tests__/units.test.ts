import fc from 'fast-check';
import {
  convertForDisplay,
  convertRange,
  convertUnit,
  getDisplayUnit,
} from '../units';

test.each([
  [36, 'kph', 'mps', 10],
  [10, 'mph', 'mps', 4.4704],
  [0.125, 'in', 'mm', 3.175],
  [100, 'yd', 'm', 91.44],
])('%p %s in %s is %p', (value, fromUnit, toUnit, expected) => {
  expect(convertUnit(value, fromUnit, toUnit)).toBe(expected);
});

test('a value typed in an imperial unit is displayed as typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2_000_000 }),
      fc.constantFrom('mm', 'cm', 'in', 'm', 'mps'),
      (tenThousandths, storedUnit) => {
        const typedValue = tenThousandths / 10_000;
        const displayUnit = getDisplayUnit(storedUnit, 'imperial');
        const storedValue = convertUnit(typedValue, displayUnit, storedUnit);
        expect(convertForDisplay(storedValue, storedUnit, displayUnit)).toBe(
          typedValue,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a value typed in another unit is displayed with 2 decimals', () => {
  expect(convertForDisplay(22.5, 'cm', 'in')).toBe(8.86);
});

test('converted bounds are rounded inward', () => {
  expect(convertRange({ min: 10, max: 30 }, 'cm', 'in')).toEqual({
    min: 3.94,
    max: 11.81,
  });
  expect(convertRange({ min: -25, max: 25 }, 'mm', 'in')).toEqual({
    min: -0.98,
    max: 0.98,
  });
  expect(convertRange({ min: 0.07, max: 0.29 }, 'cm', 'cm')).toEqual({
    min: 0.07,
    max: 0.29,
  });
});
