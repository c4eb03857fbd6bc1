import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import { createNinesSheet } from '../../../dev/testing/scoreFiles';
import { getFailure, listEndLabels, parseText } from './parseHelpers';

const SHEET = `Date,Distance,Arrow 1,Arrow 2,Arrow 3
2024-03-14,18.5,X,9,8
2024-03-14,18.5,10,7,M
2024-04-02,20 yd,9,9,9
`;

const createSheet = (...dates) =>
  ['Date;Distance;1', ...dates.map(date => `${date};18;9`)].join('\n');

const listDates = (...parameters) =>
  parseText(...parameters).rounds.map(round =>
    round.fields.startedAt.slice(0, 10),
  );

test('reads one round for each date', () => {
  const { format, rounds, lineErrors } = parseText(SHEET);
  expect([format, lineErrors]).toEqual(['sheet', []]);
  expect(rounds.map(listEndLabels)).toEqual([['X 9 8', '10 7 M'], ['9 9 9']]);
  expect(rounds.map(round => [round.total, round.ends[0].distanceM])).toEqual([
    [44, 18.5],
    [27, 18.288],
  ]);
});

test.each(
  Object.entries({
    'semicolons and decimal commas': SHEET.replaceAll(',', ';').replaceAll(
      '.',
      ',',
    ),
    tabs: SHEET.replaceAll(',', '\t'),
    'a BOM and CRLF': `\ufeff${SHEET.replaceAll('\n', '\r\n')}`,
    'upper case': SHEET.toUpperCase(),
    'lower case': SHEET.toLowerCase(),
    'empty rows': SHEET.replaceAll('\n', '\n\n,,,,\n'),
    'ruled lines': SHEET.replaceAll('\n', '\n---,---\n'),
    'a title': `My "best, scores\nsep=,\n\n${SHEET}`,
    'padded cells': SHEET.replaceAll(',', ' , '),
    'an empty first column': SHEET.replaceAll(',', '\t').replace(/^/gm, '\t'),
    'a repeated header and a total': `${SHEET}${SHEET.split('\n')[0]}\nTotal,,,,71`,
    'blank cells that repeat the row above': SHEET.replace(
      '2024-03-14,18.5,10',
      ',,10',
    ),
    'all arrows in one cell': SHEET.replace(
      /,(\w+),(\w+)$/gm,
      ' $1 $2',
    ).replace(/Arrow 1.*/, 'Arrows'),
    'its columns in reverse': SHEET.replace(/.+/g, line =>
      line.split(',').reverse().join(),
    ),
    'arrow numbers that start again': SHEET.replace(/Arrow 1.*/, '1,2,1'),
  }),
)('a sheet with %s reads the same', (_name, text) => {
  expect(parseText(text)).toEqual(parseText(SHEET));
});

test.each([
  '14/03/2024',
  '3/14/24',
  '14.3.2024',
  '2024/3/14',
  '20240314',
  '14-Mar-24',
  'March 14, 2024',
  'Thu 14th March 2024',
  '2024-03-14T00:00:00',
  '3/14/2024 6:30 PM',
  '45365',
])('reads the date %s', date => {
  expect(listDates(createSheet(date))).toEqual(['2024-03-14']);
});

test('asks for the order of day and month only if no date settles it', () => {
  const ambiguous = createSheet('01/01/2024', '01/02/2024');
  expect(getFailure(ambiguous)).toEqual({
    cause: 'ambiguousDates',
    line: 3,
    value: '01/02/2024',
  });
  expect(listDates(ambiguous, { dateOrder: 'dayFirst' })[1]).toBe('2024-02-01');
  expect(listDates(ambiguous, { dateOrder: 'monthFirst' })[1]).toBe(
    '2024-01-02',
  );
  expect(listDates(createSheet('01/02/2024', '13/02/2024'))[0]).toBe(
    '2024-02-01',
  );
  expect(
    getFailure(createSheet('01/02/2024', '13/02/2024', '02/14/2024')).cause,
  ).toBe('ambiguousDates');
});

test("takes a distance's unit from its cell, then its header, then the account", () => {
  const getDistanceM = (header, cell, distanceUnit) =>
    parseText(`Date,${header},1\n2024-03-14,${cell},9`, { distanceUnit })
      .rounds[0].ends[0].distanceM;
  expect(getDistanceM('Distance (yd)', '20m', 'yd')).toBe(20);
  expect(getDistanceM('Distance in yards', '20', 'm')).toBe(18.288);
  expect(getDistanceM('Yards', '20', 'm')).toBe(18.288);
  expect(getDistanceM('Distance', '20', 'yd')).toBe(18.288);
});

test('a bare distance takes the unit that the sheet writes after the same number', () => {
  const { rounds } = parseText(
    'Date,Distance,1\n2024-03-14,20yd,9\n,20,9\n,18,9',
  );
  expect(rounds[0].ends.map(end => end.distanceM)).toEqual([
    18.288, 18.288, 18,
  ]);
});

test('does not score a row whose End cell is a label', () => {
  const { rounds, lineErrors } = parseText(`Date,Distance,End,1,2
2024-03-14,18,Sighters,7,7
2024-03-14,18,End 1,5,3
2024-03-14,18,End 2,4,3
2024-03-14,18,Total,9,6
2024-03-14,18,End 1,9,9`);
  expect(rounds.map(round => round.total)).toEqual([15, 18]);
  expect(lineErrors).toEqual([
    { line: 2, cause: 'endNumber', value: 'Sighters' },
  ]);
});

test('reads a row with two equal runs of arrow numbers as two ends', () => {
  const { rounds } = parseText(`Date,Distance,1,2,3,ET,1,2,3,ET
2024-03-14,20 yd,9,9,7,25,8,7,5,20
,,X,9,M,19`);
  expect(rounds.map(listEndLabels)).toEqual([['9 9 7', '8 7 5', 'X 9 M']]);
});

test('starts a new round where the bow changes', () => {
  const { rounds } = parseText(
    'Date,Distance,Bow,1\n2024-03-14,18,Recurve,9\n,,,8\n,,Longbow,3',
  );
  expect(rounds).toMatchObject([
    { setupName: 'Recurve', total: 17 },
    { setupName: 'Longbow', total: 3 },
  ]);
});

test('reports a dash that does not separate two arrows', () => {
  const { rounds, lineErrors } = parseText(
    'Date,Distance,Arrows\n2024-03-14,18,X - 9-8\n,,9 8 -',
  );
  expect(rounds.map(listEndLabels)).toEqual([['X 9 8']]);
  expect(lineErrors).toEqual([{ line: 3, cause: 'score', value: '-' }]);
});

test("refuses a sheet that holds a second archer's scores", () => {
  const sheet = 'Date,Archer,Distance,1\n2024-03-14,Ann,18,9\n,,,8\n,ANN,,7';
  expect(parseText(sheet).rounds).toMatchObject([{ total: 24 }]);
  expect(getFailure(`${sheet}\n,Bob,,5`)).toEqual({
    cause: 'severalArchers',
    line: 5,
  });
});

test('splits a day where the name changes or the end number restarts, and ignores tallies', () => {
  const { rounds } = parseText(`Date,Round,Distance,End,1,2,Total,10,X
2024-03-14,Morning,30,1,10,10,20,2,0
2024-03-14,,30,2,9,9,18,0,0
2024-03-14,,18,1,8,8,16,0,0
2024-03-14,Evening,18,1,7,7,14,0,0
2024-03-14,,18,2,6,6,12,0,0
2024-03-14,,18,1,5,5,10,0,0`);
  expect(rounds.map(round => [round.fields.name, round.total])).toEqual([
    ['Morning', 54],
    ['Evening', 26],
    ['Evening', 10],
  ]);
});

test('recognises a standard round, but does not guess between two faces', () => {
  const sheet = createNinesSheet(1);
  expect(parseText(sheet).rounds[0].fields).toMatchObject({
    roundType: 'wa720',
    isIndoor: false,
  });
  expect(
    parseText(sheet.replaceAll('70 m', '50 m')).rounds[0].fields,
  ).toMatchObject({
    roundType: 'custom',
    stages: [{ faceDiameterCm: null }],
  });
});

test('splits a day of more ends than a round may have', () => {
  const { rounds } = parseText(createSheet(...Array(450).fill('2024-03-14')));
  expect(rounds.map(round => round.ends.length)).toEqual([200, 200, 50]);
  expect(new Set(rounds.map(round => round.sourceId)).size).toBe(3);
});

test('leaves out each unreadable line whole, and names its cause', () => {
  const { rounds, lineErrors } = parseText(`Scores

${SHEET}2024-02-30,18,9,9,9
2024-05-01,far,9,9,9
2024-05-01,18,9,99,9
2024-05-01,18,5,9,9,9
2024-05-01,18`);
  expect(rounds).toEqual(parseText(SHEET).rounds);
  expect(lineErrors).toEqual([
    { line: 7, cause: 'date', value: '2024-02-30' },
    { line: 8, cause: 'distance', value: 'far' },
    { line: 9, cause: 'score', value: '99' },
    { line: 10, cause: 'columnCount', value: '' },
    { line: 11, cause: 'noArrows', value: '' },
  ]);
});

test('does not read a count of arrows as a score', () => {
  expect(
    parseText('Date,Distance,Arrows,Score\n2024-03-14,18,6,54'),
  ).toMatchObject({
    rounds: [],
    lineErrors: [{ cause: 'noArrows' }],
  });
});

test.each([
  ['undecodable', () => Buffer.from(SHEET, 'utf16le')],
  ['undecodable', () => Buffer.from(`Résultats\n${SHEET}`, 'latin1')],
  ['noScores', () => ''],
  ['noScores', () => 'Date,Distance,1\n'],
  ['unknownColumns', () => 'Name,Club\nRobin,Sherwood'],
  ['unclosedQuote', () => `${SHEET}"2024-05-01,18,9,9,9`],
  ['tooLarge', () => Buffer.alloc(IMPORT_LIMITS.maxSizeBytes + 1)],
  ['tooManyLines', () => '\n'.repeat(IMPORT_LIMITS.maxLineCount + 1)],
])('refuses a whole file as %s', (cause, createContent) => {
  expect(getFailure(createContent())).toMatchObject({ cause });
});
