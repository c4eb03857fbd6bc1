import { calculateFrontOfCenter } from '..';

test.each([
  [28, 17.5, 12.5, 'usual'],
  [71.12, 44.45, 12.5, 'usual'],
  [30, 17.1, 7, 'usual'],
  [30, 21, 20, 'usual'],
  [30, 17.07, 6.9, 'low'],
  [30, 21.03, 20.1, 'high'],
  [28, 14, 0, 'low'],
  [28, 10.5, -12.5, 'negative'],
])(
  'length %p balanced at %p is %p percent, %s',
  (length, balancePoint, percent, rating) => {
    expect(calculateFrontOfCenter(length, balancePoint)).toEqual({
      percent,
      rating,
    });
  },
);

test.each([
  [28, 28],
  [28, 30],
  [28, 0],
  [0, 0],
  [NaN, 17],
  [28, NaN],
])('length %p balanced at %p is refused', (length, balancePoint) => {
  expect(calculateFrontOfCenter(length, balancePoint)).toBeNull();
});
