import fc from 'fast-check';
import { calculateChartWeightLb, classifySpine, suggestSpineRange } from '..';

const INPUT = {
  bowType: 'recurve',
  drawWeightLb: 40,
  arrowLengthIn: 28,
  pointGrain: 100,
};

test.each([
  ['recurve', 30, 28.5, 100, 625, 720],
  ['recurve', 40, 28, 75, 600, 675],
  ['recurve', 50, 31, 125, 310, 370],
  ['recurve', 20, 26, 100, 1200, 1450],
  ['recurve', 20.5, 26, 100, 1050, 1250],
  ['barebow', 40, 28, 100, 570, 640],
  ['barebow', 44, 30, 100, 400, 475],
  ['compound', 60, 28, 100, 370, 440],
  ['compound', 76, 34, 100, 150, 200],
])(
  '%s, %p lb, %p in, %p gr is %p to %p',
  (bowType, drawWeightLb, arrowLengthIn, pointGrain, minSpine, maxSpine) => {
    expect(
      suggestSpineRange({ bowType, drawWeightLb, arrowLengthIn, pointGrain }),
    ).toEqual({ minSpine, maxSpine });
  },
);

test.each([
  { arrowLengthIn: 20.4 },
  { arrowLengthIn: 34.5 },
  { drawWeightLb: 74 },
  { drawWeightLb: 72, pointGrain: 125 },
  { drawWeightLb: 5, pointGrain: 50 },
  { drawWeightLb: 0, pointGrain: 200 },
  { drawWeightLb: NaN },
  { bowType: 'compound', drawWeightLb: 77 },
])('%p is outside the chart', overrides => {
  expect(suggestSpineRange({ ...INPUT, ...overrides })).toBeNull();
});

test.each([
  [{ pointGrain: 110 }, 41.2],
  [{ hasGlassLimbs: true }, 35],
  [{ hasFingerRelease: true, bowSpeedFps: 360 }, 40],
  [{ bowType: 'compound', hasGlassLimbs: true }, 40],
  [{ bowType: 'compound', hasFingerRelease: true }, 45],
  [{ bowType: 'compound', bowSpeedFps: 275 }, 30],
  [{ bowType: 'compound', bowSpeedFps: 276 }, 35],
  [{ bowType: 'compound', bowSpeedFps: 320 }, 40],
  [{ bowType: 'compound', bowSpeedFps: 321 }, 45],
  [{ bowType: 'compound', bowSpeedFps: 350 }, 50],
  [{ bowType: 'compound', bowSpeedFps: 351 }, 55],
])('40 lb with %p is read at %p lb', (overrides, expected) => {
  expect(calculateChartWeightLb({ ...INPUT, ...overrides })).toBe(expected);
});

test('the chart has no gaps, and more weight or length never gives a weaker spine', () => {
  const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({
        bowType: fc.constantFrom('recurve', 'compound'),
        drawWeightLb: createDouble(10, 65),
        arrowLengthIn: createDouble(21, 32),
        pointGrain: createDouble(60, 140),
      }),
      fc.constantFrom('drawWeightLb', 'arrowLengthIn', 'pointGrain'),
      (input, name) => {
        const before = suggestSpineRange(input);
        const after = suggestSpineRange({ ...input, [name]: input[name] + 2 });
        expect(after.minSpine).toBeLessThanOrEqual(before.minSpine);
        expect(after.maxSpine).toBeLessThanOrEqual(before.maxSpine);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [569, 'stiff'],
  [570, 'matched'],
  [640, 'matched'],
  [641, 'weak'],
])('spine %p is %s for 570 to 640', (spine, expected) => {
  expect(classifySpine(spine, { minSpine: 570, maxSpine: 640 })).toBe(expected);
});
