import { range, without } from 'es-toolkit';
import {
  createMyTargetsCsv,
  MY_TARGETS_COLUMNS,
} from '../../../dev/testing/scoreFiles';
import { getFailure, listEndLabels, parseText } from './parseHelpers';

const parseRows = (rows, options = undefined) =>
  parseText(createMyTargetsCsv(rows), options);

const createEnds = (labels, cells = {}) =>
  labels.flatMap((end, index) =>
    end.split(' ').map(Points => ({ End: index + 1, Points, ...cells })),
  );

test('reads a training with its target, local time and equipment', () => {
  const cells = { Distance: '20yd', Bow: 'Blue bow', Timestamp: '19:46:10.12' };
  const { format, rounds, lineErrors } = parseRows(
    createEnds(['X 9 8', '10 7 M'], cells),
    { timeZone: 'America/New_York' },
  );

  expect([format, lineErrors]).toEqual(['myTargets', []]);
  expect(rounds.map(listEndLabels)).toEqual([['X 9 8', '10 7 M']]);
  expect(rounds[0]).toMatchObject({
    total: 44,
    setupName: 'Blue bow',
    fields: {
      name: 'Club night',
      isIndoor: true,
      input: 'keypad',
      startedAt: '2024-03-14T23:46:10.120Z',
      stages: [
        {
          distanceM: 18.288,
          distanceUnit: 'yd',
          faceDiameterCm: 40,
          arrowsPerEnd: 3,
          endCount: 2,
        },
      ],
    },
  });
});

test('keeps a line cutter, turns y upward and gives a keypad arrow no position', () => {
  const { rounds } = parseRows([
    { Points: 8, x: '9.3E-4', y: '0.314' },
    { Points: 10 },
  ]);
  expect(rounds[0].ends[0].arrows).toEqual([
    { value: 8, isX: false, x: 0.00093, y: -0.314 },
    { value: 10, isX: false, x: null, y: null },
  ]);
});

test.each([
  ['WA Vollauflage (80cm)', 0.5],
  ['WA 6 Anneaux (80cm)', 0.3],
  ['WA 5 Ring (80cm)', 0.25],
  ['WA 3 Centros Vertical (40cm)', 0.25],
  ['Vegas 3 Spot (40cm)', 0.25],
  ['WA 3 Ring 3 Spot (40cm)', 0.15],
  ['WA Danage 6 Spot (40cm)', 0.15],
  ['WA Field 3 Spot (20cm)', null],
])('scales a position on %s to the full face', (Target, expectedX) => {
  const { rounds } = parseRows([{ Target, x: 0.5 }]);
  expect(rounds[0].ends[0].arrows[0].x).toBe(expectedX);
});

test.each([[['Arrow numbers']], [['Arrow numbers', 'Timestamp']]])(
  'reads an older file without %s',
  missingColumns => {
    const rows = createEnds(['X 9 8', '7 6 5'], { x: 0.1, y: 0.2 });
    const columns = without(MY_TARGETS_COLUMNS, ...missingColumns);
    expect(parseText(createMyTargetsCsv(rows, columns))).toEqual(
      parseRows(rows),
    );
  },
);

test('ignores a total that was added in a spreadsheet', () => {
  const text = createMyTargetsCsv([{ Title: 'Total' }]);
  expect(parseText(`${text}Total;;;;;;;;;;;9`)).toMatchObject({
    rounds: [{ total: 9 }],
    lineErrors: [],
  });
});

test('reads English columns in any order', () => {
  const rows = createEnds(['X 9 8', '7 6 5'], { x: 0.1, y: 0.2 });
  expect(
    parseText(createMyTargetsCsv(rows, MY_TARGETS_COLUMNS.toReversed())),
  ).toEqual(parseRows(rows));
});

test('reads translated headers and labels by position', () => {
  const text = createMyTargetsCsv([
    { Indoor: 'Halle' },
    { Indoor: 'Im Freien', Distance: 'Unbekannt' },
  ]).replace('"Date";"Standard round";"Indoor"', '"Datum";"Runde";"Halle"');
  expect(
    parseText(text).rounds.map(({ fields }) => [
      fields.isIndoor,
      fields.stages[0].distanceM,
    ]),
  ).toEqual([
    [true, 18],
    [false, null],
  ]);
});

test.each(['Hoyt 25"', 'The "big"; one', 'Two\nlines'])(
  'reads the bow name %j',
  Bow => {
    const { rounds, lineErrors } = parseRows(createEnds(['9 9 9'], { Bow }));
    expect(lineErrors).toEqual([]);
    expect(rounds).toMatchObject([{ setupName: Bow, total: 27 }]);
  },
);

test('splits trainings where the end number falls, and ends where the time changes', () => {
  const { rounds } = parseRows([
    { End: 1, Points: 1 },
    { End: 2, Points: 2, Timestamp: '10:00' },
    { End: 2, Points: 3, Timestamp: '10:05' },
    { End: 1, Points: 4, Round: 2, Distance: '25m' },
    { End: 1, Points: 5 },
  ]);
  expect(rounds.map(listEndLabels)).toEqual([['1', '2', '3', '4'], ['5']]);
  expect(rounds[0].fields.stages.map(stage => stage.distanceM)).toEqual([
    18, 25,
  ]);
});

test.each([
  [
    'wa18',
    'two nines in the ten ring',
    [
      [2, 9, 0.09],
      [3, 10, 0.03],
      [55, 8, 0.25],
    ],
  ],
  [
    'wa18_compound',
    'three nines in the ten ring',
    [
      [3, 9, 0.09],
      [57, 8, 0.25],
    ],
  ],
  [
    'wa18_compound',
    'more line cutters than nines',
    [
      [6, 9, 0.08],
      [14, 10, 0.06],
      [40, 10, 0.03],
    ],
  ],
  [
    'wa18_compound',
    'its only nine in the ten ring',
    [
      [1, 9, 0.08],
      [59, 10, 0.03],
    ],
  ],
  [
    'wa18',
    'more tens than nines at the edge of the ten ring',
    [
      [3, 9, 0.09],
      [57, 10, 0.09],
    ],
  ],
])('infers %s for a round with %s', (formatId, _description, groups) => {
  const rows = groups
    .flatMap(([arrowCount, Points, x]) => Array(arrowCount).fill({ Points, x }))
    .map((row, index) => ({ ...row, End: Math.floor(index / 3) + 1 }));
  expect(parseRows(rows).rounds[0].fields.formatId).toBe(formatId);
});

test.each([
  ['wa18', '9 9 8', {}],
  ['wa18_triple', '9 9 8', { Target: 'WA Vertical 3 Spot (40cm)' }],
  ['wa18_compound', '9 9 9', { x: 0.08 }],
  ['portsmouth', '9 9 8', { Distance: '20yd', Target: 'WA Full (60cm)' }],
  [null, '9 9 8', { Distance: '20yd', 'Standard round': 'Portsmouth' }],
])('infers the format %s from the rows', (formatId, labels, cells) => {
  const { rounds } = parseRows(
    createEnds(
      range(20).map(() => labels),
      cells,
    ),
  );
  expect(rounds[0].fields.formatId).toBe(formatId);
});

describe('an indoor round with a compound bow', () => {
  const options = { isCompoundBow: () => true };
  const createRound = (labels, cells = {}) =>
    createMyTargetsCsv(createEnds(Array(20).fill(labels), cells));

  test.each([
    ['wa18', 'wa18_compound', {}],
    [
      'wa18_triple',
      'wa18_compound_triple',
      { Target: 'WA Vertical 3 Spot (40cm)' },
    ],
    [
      'portsmouth',
      'portsmouth_compound',
      {
        'Standard round': 'Portsmouth',
        Distance: '20yd',
        Target: 'WA Full (60cm)',
      },
    ],
  ])('is %s or %s as tenRing says', (wholeTenId, innerTenId, cells) => {
    const text = createRound('10 10 9', cells);
    const getFormatId = tenRing =>
      parseText(text, { ...options, tenRing }).rounds[0].fields.formatId;
    expect(getFailure(text, options)).toEqual({
      cause: 'ambiguousTens',
      line: 2,
    });
    expect(['whole', 'inner'].map(getFormatId)).toEqual([
      wholeTenId,
      innerTenId,
    ]);
  });

  test.each([
    ['wa18', 'an X', 'X 10 9', {}],
    ['wa18', 'tens outside the inner ring', '10 10 10', { x: 0.09 }],
    ['wa18_compound', 'nines in the ten ring', '9 9 9', { x: 0.09 }],
    [
      'wa18_compound',
      'that name',
      '10 10 9',
      { 'Standard round': 'WA 18m Compound' },
    ],
  ])(
    'is %s without tenRing if it has %s',
    (formatId, _evidence, labels, cells) => {
      const { rounds } = parseText(createRound(labels, cells), options);
      expect(rounds[0].fields.formatId).toBe(formatId);
    },
  );
});

test('does not count an X on a field face as 10', () => {
  const { rounds } = parseRows(
    createEnds(['X 5 4'], { Target: 'NFAA Indoor 5 Spot (40cm)' }),
  );
  expect(rounds[0].total).toBe(14);
});

test('drops the unshot ends of a plotted training', () => {
  const { rounds } = parseRows([
    { End: 1, Points: 9, x: 0.15 },
    { End: 2, Points: 'M', x: 1.2 },
    { End: 3, Points: 'M' },
  ]);
  expect(listEndLabels(rounds[0])).toEqual(['9', 'M']);
});

test('names the line and the cause of each unreadable row', () => {
  const text = createMyTargetsCsv([
    {},
    { Points: 14 },
    { x: 'left' },
    { Date: 'soon' },
    {},
  ]);
  const { rounds, lineErrors } = parseText(
    text.slice(0, text.lastIndexOf(';"0.0";"0.0"')),
  );
  expect(rounds[0].total).toBe(9);
  expect(lineErrors).toEqual([
    { line: 3, cause: 'score', value: '14' },
    { line: 4, cause: 'position', value: 'left' },
    { line: 5, cause: 'date', value: 'soon' },
    { line: 6, cause: 'columnCount', value: '' },
  ]);
});
