import { parseFraction } from '../parseFraction';

test.each([
  ['1/8', 0.125],
  [' 8 3/4 ', 8.75],
  ['8-3/4', 8.75],
  ['28½', 28.5],
  ['28 ⅝', 28.625],
  ['-1 1/2', -1.5],
  ['−¼', -0.25],
  ['281/2', null],
  ['1/0', null],
  ['0/0', null],
  ['8 3', null],
  ['4.5', null],
  ['', null],
])('parseFraction(%p) is %p', (text, expected) => {
  expect(parseFraction(text)).toBe(expected);
});
