import { range } from 'es-toolkit';
import {
  CLUB_ARCHER,
  measureSightAdviceRate,
  simulateRounds,
} from '../../../dev/testing/evidenceRates';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import {
  buildScorecard,
  create3dFormat,
  STANDARD_FORMATS,
} from '../../scoring';
import {
  calculateBiasEvidence,
  getSightAdvice,
  isEndBiasSignificant,
} from '..';

const [STAGE] = STANDARD_FORMATS.wa18.stages;
const END = [
  { x: 0.3, y: 0.1 },
  { x: 0.35, y: 0.15 },
  { x: 0.25, y: 0.05 },
];

function getAdvice(shotsByEnd, { stages = [STAGE], moves = [] } = {}) {
  const { ends } = createScoredRound(shotsByEnd);
  return getSightAdvice(buildScorecard(stages, ends).rows, moves);
}

const createCross = (offset, halfWidth, halfHeight) => [
  { x: offset - halfWidth, y: 0 },
  { x: offset + halfWidth, y: 0 },
  { x: offset, y: -halfHeight },
  { x: offset, y: halfHeight },
];

test("the p-value is the larger of the circular test's and Hotelling's", () => {
  expect(calculateBiasEvidence(createCross(0.3, 0.01, 0.2)).pValue).toBeCloseTo(
    (1 + (4 * 0.09) / 0.0802) ** -3,
    7,
  );
  // T² = 13.5, so F(2, 2) = 4.5, whose tail is 1 / (1 + F).
  expect(calculateBiasEvidence(createCross(0.3, 0.2, 0.01)).pValue).toBeCloseTo(
    1 / 5.5,
    7,
  );
});

test('three arrows are never significant', () => {
  const { pValue, isSignificant } = calculateBiasEvidence(END);
  expect(pValue).toBeLessThan(0.01);
  expect(isSignificant).toBe(false);
});

test.each([
  ['twice as high as wide', { sigmaX: 0.125, sigmaY: 0.25 }],
  ['a horizontal line', { sigmaX: 0.5, sigmaY: 0 }],
  ['a diagonal strip', { sigmaX: 0.5, sigmaY: 0.1, tiltRadians: Math.PI / 4 }],
])('advice is rare for a centred group that is %s', (_shape, model) => {
  const rounds = simulateRounds({
    format: STANDARD_FORMATS.wa18,
    model,
    roundCount: 500,
    seed: 2,
  });
  expect(measureSightAdviceRate(rounds)).toBeLessThanOrEqual(0.06);
});

test.each([
  [0, false],
  [0.1, false],
  [0.11, true],
])(
  'six arrows in one hole at an offset of %d: significant is %s',
  (x, isSignificant) => {
    const points = range(6).map(() => ({ x, y: 0 }));
    expect(calculateBiasEvidence(points).isSignificant).toBe(isSignificant);
  },
);

test('advice is in centimetres and counts finished ends only', () => {
  expect(getAdvice([END, END.slice(1)])).toBeNull();
  expect(getAdvice([END, END, [{ x: -0.9, y: 0 }]])).toEqual({
    arrowCount: 6,
    offsetCm: { x: expect.closeTo(6), y: expect.closeTo(2) },
  });
});

test('a sight move restarts the count', () => {
  expect(getAdvice([END, END, END], { moves: [6] })).toBeNull();
  expect(getAdvice([END, END, END, END], { moves: [3, 6] }).arrowCount).toBe(6);
});

test('a change of distance restarts the count, and a change of face does not', () => {
  const firstStage = { ...STAGE, endCount: 2 };
  const stages = [firstStage, { ...STAGE, distanceM: 25 }];
  expect(getAdvice([END, END], { stages })).toBeNull();
  expect(getAdvice([END, END, END], { stages })).toBeNull();
  expect(
    getAdvice([END, END], {
      stages: [firstStage, { ...STAGE, faceDiameterCm: 80 }],
    }).offsetCm.x,
  ).toBeCloseTo(6);
});

test("an end's bias is significant only on the side of the advice", () => {
  function isLastEndSignificant(shotsByEnd, moves = []) {
    const { ends } = createScoredRound(shotsByEnd);
    const { rows } = buildScorecard([STAGE], ends);
    return isEndBiasSignificant(rows.slice(0, ends.length), moves);
  }
  const oppositeEnd = END.map(({ x, y }) => ({ x: x - 0.45, y }));
  expect(
    getAdvice([END, END, END, END, oppositeEnd]).offsetCm.x,
  ).toBeGreaterThan(0);
  expect(isLastEndSignificant([END, END, END, END, oppositeEnd])).toBe(false);
  expect(isLastEndSignificant([END])).toBe(false);
  expect(isLastEndSignificant([END, END], [6])).toBe(true);
});

test('keypad arrows and unmarked targets give no advice', () => {
  expect(getAdvice([END, [7, 7, 7]])).toBeNull();
  expect(getAdvice([END, END], create3dFormat(24, 3))).toBeNull();
});

test.each(['wa18', 'wa720_70'])(
  '%s: advice is rare with no fault, and finds an offset of 0.2',
  formatId => {
    const measureRate = model =>
      measureSightAdviceRate(
        simulateRounds({
          format: STANDARD_FORMATS[formatId],
          model,
          roundCount: 500,
          seed: 1,
        }),
      );
    expect(measureRate(CLUB_ARCHER)).toBeLessThanOrEqual(0.08);
    expect(
      measureRate({ ...CLUB_ARCHER, offset: { x: 0.2, y: 0 } }),
    ).toBeGreaterThanOrEqual(0.9);
  },
);
