import fc from 'fast-check';
import {
  parseArrowLabel,
  parseArrowLabels,
} from '../../../dev/testing/arrowLabels';
import {
  calculateMatchState,
  calculateRequiredTotal,
  getOtherSide,
  getQualificationRoundFormat,
  parseSubmission,
  replayTurns,
  swapSides,
} from '..';

const createEnd = (a, b) => ({
  kind: 'end',
  a: parseArrowLabels(a),
  b: parseArrowLabels(b),
});
const createShootOff = (a, b, radiusA, radiusB) => ({
  a: { ...parseArrowLabel(a), radius: radiusA },
  b: { ...parseArrowLabel(b), radius: radiusB },
});

const WON = createEnd('10 9 9', '9 9 9');
const LOST = createEnd('9 9 9', '10 9 9');
const TIED = createEnd('X 9 8', '9 9 9');
const TIED_MATCH_ENDS = [WON, LOST, TIED, WON, LOST];
const TARGET = {
  distanceM: 70,
  distanceUnit: 'm',
  faceDiameterCm: 122,
  scoringSystem: '10_zone',
};

test.each([
  ['sets', [WON, TIED], 3, 1, null, 'end'],
  ['sets', [WON, WON, WON, LOST], 6, 0, 'a', 'decided'],
  ['sets', [LOST, LOST, TIED, LOST], 1, 7, 'b', 'decided'],
  ['sets', TIED_MATCH_ENDS, 5, 5, null, 'shootOff'],
  ['cumulative', [WON, WON, WON, WON], 112, 108, null, 'end'],
  ['cumulative', [WON, WON, WON, LOST, LOST], 138, 137, 'a', 'decided'],
  ['cumulative', TIED_MATCH_ENDS, 137, 137, null, 'shootOff'],
])('%s, case %#', (format, ends, scoreA, scoreB, winner, phase) => {
  expect(calculateMatchState({ format, ends, shootOffs: [] })).toEqual({
    scoreA,
    scoreB,
    winner,
    phase,
  });
});

test.each([
  ['value before distance', [['9', '10', 0.01, 0.09]], 'b', 'decided'],
  ['X before distance', [['X', '10', 0.055, 0.052]], 'a', 'decided'],
  ['equal values without radii', [['9', '9']], null, 'measurement'],
  ['equal values with one radius', [['X', 'X', 0.01]], null, 'measurement'],
  ['the closer arrow', [['X', 'X', 0.01, 0]], 'b', 'decided'],
  ['equal distances', [['9', '9', 0.15, 0.15]], null, 'shootOff'],
  ['two misses', [['M', 'M']], null, 'shootOff'],
  [
    'a second arrow',
    [
      ['9', '9', 0.15, 0.15],
      ['8', '7'],
    ],
    'a',
    'decided',
  ],
])('shoot-off: %s', (_name, rows, winner, phase) => {
  const scorecard = {
    ends: TIED_MATCH_ENDS,
    shootOffs: rows.map(row => createShootOff(...row)),
  };
  expect(calculateMatchState({ ...scorecard, format: 'sets' })).toEqual({
    scoreA: winner === 'a' ? 6 : 5,
    scoreB: winner === 'b' ? 6 : 5,
    winner,
    phase,
  });
  expect(calculateMatchState({ ...scorecard, format: 'cumulative' })).toEqual({
    scoreA: 137,
    scoreB: 137,
    winner,
    phase,
  });
});

test.each([
  ['10 10 8 8 9 9', 'X 8 9 9 9 9', 'a'],
  ['10 8 9 9 9 9', 'X 8 9 9 9 9', 'b'],
  ['X 8 9 9 9 9', 'X 8 9 9 9 9', null],
])(
  'a qualification tie between %s and %s goes to tens, then Xs',
  (a, b, winner) => {
    const turns = Array(12).fill(createEnd(a, b));
    expect(replayTurns({ format: 'qualification', turns })).toEqual({
      scoreA: 648,
      scoreB: 648,
      winner,
      phase: winner ? 'decided' : 'shootOff',
    });
  },
);

test('swapping the sides swaps the result', () => {
  const arrow = fc.constantFrom('X', '10', '9').map(parseArrowLabel);
  const arrows = fc.tuple(arrow, arrow, arrow);
  fc.assert(
    fc.property(
      fc.constantFrom('sets', 'cumulative'),
      fc.array(fc.record({ a: arrows, b: arrows }), {
        minLength: 3,
        maxLength: 5,
      }),
      fc.array(fc.record({ a: arrow, b: arrow }), { maxLength: 1 }),
      (format, ends, shootOffs) => {
        const state = calculateMatchState({ format, ends, shootOffs });
        expect(
          calculateMatchState({
            format,
            ends: ends.map(swapSides),
            shootOffs: shootOffs.map(swapSides),
          }),
        ).toEqual({
          phase: state.phase,
          scoreA: state.scoreB,
          scoreB: state.scoreA,
          winner: state.winner && getOtherSide(state.winner),
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['sets', [], 'set', 28],
  ['sets', [WON, WON], 'match', 28],
  ['sets', [WON, WON, TIED], 'match', 27],
  ['cumulative', [LOST, LOST], 'lead', 30],
  ['cumulative', [LOST, LOST, LOST], 'tiedTotal', 30],
  ['cumulative', [WON, WON, WON, TIED], 'match', 25],
])(
  'the total required against 27 in %s, case %#',
  (format, turns, goal, total) => {
    expect(calculateRequiredTotal({ format, turns }, 'a', 27, 30)).toEqual({
      goal,
      total,
    });
  },
);

test('a measurement must repeat the locked arrow at a position that can score it', () => {
  const turns = [
    ...TIED_MATCH_ENDS,
    { ...createEnd('9', '9'), kind: 'shootOff' },
  ];
  const submitPosition = (label, x) =>
    parseSubmission({ format: 'sets', turns, target: TARGET }, 'a', [
      { ...parseArrowLabel(label), position: { x, y: 0 }, radius: 0 },
    ]);
  expect(submitPosition('9', 0.1501)[0].radius * 610).toBeCloseTo(92);
  expect(submitPosition('9', 0.203)).not.toBeNull();
  expect(submitPosition('9', 0.05)).toBeNull();
  expect(submitPosition('9', 0.35)).toBeNull();
  expect(submitPosition('10', 0.07)).toBeNull();
});

describe('an inner-ten target', () => {
  const target = { ...TARGET, scoringSystem: '10_zone_compound' };
  const submitArrows = (turns, arrows) =>
    parseSubmission({ format: 'cumulative', turns, target }, 'a', arrows);

  test('has no X', () => {
    expect(submitArrows([], parseArrowLabels('10 10 M'))).toHaveLength(3);
    expect(submitArrows([], parseArrowLabels('X 10 9'))).toBeNull();
  });

  test.each([
    ['9', 0.07, true],
    ['9', 0.04, false],
    ['10', 0.04, true],
  ])('validates a measured %s at radius %d as %s', (label, x, isValid) => {
    const shootOff = { ...createEnd(label, label), kind: 'shootOff' };
    const arrow = { ...parseArrowLabel(label), position: { x, y: 0 } };
    expect(submitArrows([...TIED_MATCH_ENDS, shootOff], [arrow]) !== null).toBe(
      isValid,
    );
  });

  test('keeps its scoring system in the qualification round', () => {
    expect(getQualificationRoundFormat(target)).toMatchObject({
      roundType: 'custom',
      stages: [target],
    });
  });
});

test('a qualification is a WA 720 only at a WA 720 target', () => {
  expect(getQualificationRoundFormat(TARGET)).toMatchObject({
    roundType: 'wa720',
    formatId: 'wa720_70',
  });
  expect(
    getQualificationRoundFormat({
      ...TARGET,
      distanceM: 50,
      faceDiameterCm: 80,
    }).formatId,
  ).toBe('wa720_50_c');
  expect(
    getQualificationRoundFormat({ ...TARGET, distanceM: 30 }),
  ).toMatchObject({
    roundType: 'custom',
    stages: [{ distanceM: 30, endCount: 12, arrowsPerEnd: 6 }],
  });
});
