import { calculateGrouping } from '..';

test('reports the centroid, the mean distance to it, and the bias', () => {
  const grouping = calculateGrouping([
    { x: 0.3, y: 0.1 },
    { x: 0.35, y: 0.15 },
    { x: 0.25, y: 0.05 },
  ]);
  expect(grouping).toEqual({
    centroid: { x: expect.closeTo(0.3, 10), y: expect.closeTo(0.1, 10) },
    spread: expect.closeTo(0.04714, 5),
    biasDirection: 'right',
  });
});

test.each([
  [0.2, 0.2, 'upRight'],
  [0, 0.2, 'up'],
  [-0.2, 0.2, 'upLeft'],
  [-0.2, 0.01, 'left'],
  [-0.2, -0.01, 'left'],
  [-0.2, -0.2, 'downLeft'],
  [0, -0.2, 'down'],
  [0.2, -0.2, 'downRight'],
  [0.06, 0.08, null],
  [0.1, 0, null],
])('a centroid at (%p, %p) has biasDirection %p', (x, y, expectedDirection) => {
  expect(calculateGrouping(Array(3).fill({ x, y })).biasDirection).toBe(
    expectedDirection,
  );
});

test('needs two arrows with a position', () => {
  expect(calculateGrouping([])).toBeNull();
  expect(
    calculateGrouping([
      { x: 0, y: 0 },
      { x: null, y: null },
    ]),
  ).toBeNull();
});
