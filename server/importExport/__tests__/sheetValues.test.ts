import { listEndLabels, parseText } from './parseHelpers';

const parseRows = (columns, rows, distance = '18 m') =>
  parseText(
    [
      `Date,Distance,${columns}`,
      ...rows.map(row => `2024-03-14,${distance},${row}`),
    ].join('\n'),
  );

const getScoringSystem = ({ rounds }) =>
  rounds[0].fields.stages[0].scoringSystem;

describe('the scoring system', () => {
  test.each([
    ['11', '10_zone', '18 m', ['9,11,8', '10,9,9', '8,8,5']],
    ['11', '10_zone', '18 m', ['11,11,11', 'X,9,9', 'X,10,8']],
    ['X', '11_zone', '70 m', ['X,10,9', '11,11,9', '11,11,10']],
    ['8', '5_zone', '60 yd', ['9,8,5', ...Array(7).fill('9,7,5')]],
    ['9', 'WA_3D', '30 m', ['9,8,5', ...Array(7).fill('11,8,5')]],
  ])(
    'a mistyped %s is reported, and the round stays %s',
    (value, expectedSystem, distance, rows) => {
      const file = parseRows('1,2,3', rows, distance);
      expect(getScoringSystem(file)).toBe(expectedSystem);
      expect(file.rounds[0].ends).toHaveLength(rows.length - 1);
      expect(file.lineErrors).toEqual([
        { line: 2, cause: 'scoringSystem', value },
      ]);
    },
  );

  test.each([
    ['11_zone', 'three elevens', '1,2,3', ['11,11,9', '11,10,9']],
    ['11_zone', 'its name', 'Round,1,2,3', ['WA 660,11,9,7']],
    [
      '11_zone',
      'a Scoring cell',
      'Scoring,1,2,3',
      ['11-zone,9,9,7', ',11,9,7'],
    ],
    [
      '10_zone_compound',
      'a Scoring cell',
      'Scoring,1,2,3',
      ['Inner ten,10,9,9'],
    ],
    ['WA_3D', 'two arrows a target', '1,2', ['11,8', '10,5', '8,M']],
    ['WA_3D', 'its name', 'Round,1,2,3', ['Club 3D,10,8,5']],
  ])('is %s in a round with %s', (expectedSystem, _evidence, columns, rows) => {
    const file = parseRows(columns, rows);
    expect([getScoringSystem(file), file.lineErrors]).toEqual([
      expectedSystem,
      [],
    ]);
  });

  test('of arrows.csv outranks an edited value', () => {
    const file = parseText(`Round ID,Date,Distance,Scoring,End,Arrow,Score
a,2024-03-14,18,10_zone,1,1,9
a,2024-03-14,18,10_zone,1,2,11`);
    expect(getScoringSystem(file)).toBe('10_zone');
    expect(file.lineErrors).toEqual([
      { line: 3, cause: 'scoringSystem', value: '11' },
    ]);
  });
});

describe('an unlabelled total', () => {
  test.each([
    ['after an Arrows column', 'Arrows', ['X,9,8,27', '3,2,M,5', 'M,M,M,0']],
    ['inside an Arrows cell', 'Arrows', ['X 9 8 = 27', '3 2 M = 5', 'M M M 0']],
    [
      'with a running total',
      'Arrows',
      ['X 9 8,27,27', '3 2 M,5,32', 'M M M,0,32'],
    ],
    ['that runs on', 'Arrows', ['X 9 8,27', '3 2 M,32', 'M M M,32']],
    ['after numbered columns', '1,2,3', ['X,9,8,27', '3,2,M,,5', 'M,M,M,0']],
  ])('%s is not an arrow', (_position, columns, rows) => {
    const { rounds, lineErrors } = parseRows(columns, rows);
    expect(rounds.map(listEndLabels)).toEqual([['X 9 8', '3 2 M', 'M M M']]);
    expect(lineErrors).toEqual([]);
  });

  test('is recognised where no end exceeds 11', () => {
    const { rounds } = parseRows('Arrows', ['3 2 M,5', '4 4 1,9', '6 3 2,11']);
    expect(rounds[0].total).toBe(25);
  });

  test('is reported where too few rows tell it from an arrow', () => {
    expect(parseRows('Arrows', ['3,2,M,5'])).toMatchObject({
      rounds: [],
      lineErrors: [{ line: 2, cause: 'ambiguousTotal', value: '5' }],
    });
  });

  test('is not suspected where one end of several adds up by chance', () => {
    const { rounds, lineErrors } = parseRows('Arrows', ['5 3 8', '9 7 8']);
    expect([rounds[0].total, lineErrors]).toEqual([40, []]);
  });
});
