import { parseDecimal } from '../parseDecimal';

test.each([
  ['4.5', 4.5],
  [' 4,5 ', 4.5],
  [',5', 0.5],
  ['4.', 4],
  ['−3', -3],
  ['１８', 18],
  ['', null],
  ['  ', null],
  ['4,5,6', NaN],
  ['1.000,5', NaN],
  ['1e3', NaN],
  ['0x10', NaN],
  ['18 m', NaN],
])('parseDecimal(%p) is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
