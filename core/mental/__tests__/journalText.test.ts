import { parseTags, searchEntries } from '../journalText';

const ENTRIES = [
  { text: 'Didn’t settle at the Café shoot', tags: ['nerves'] },
  { text: 'Cafe\u0301 by the range. Straße closed', tags: ['wind'] },
  { text: 'Ветер слева', tags: [] },
];

test.each([
  ['', [0, 1, 2]],
  ['cafe', [0, 1]],
  ['CAFÉ, #wind', [1]],
  ["didn't", [0]],
  ['strasse', [1]],
  ['ветер', [2]],
  ['nerves wind', []],
  ['.*', []],
])('the query %j matches the entries at %j', (query, expectedIndexes) => {
  expect(searchEntries(ENTRIES, query)).toEqual(
    expectedIndexes.map(index => ENTRIES[index]),
  );
});

test("successive searches read an entry's text once", () => {
  const getText = jest.fn(() => 'Calm');
  const entry = Object.defineProperty({ tags: [] }, 'text', { get: getText });
  for (const query of ['c', 'ca', 'cal'])
    expect(searchEntries([entry], query)).toHaveLength(1);
  expect(getText).toHaveBeenCalledTimes(1);
});

test('tags are split, trimmed, lower-cased and deduplicated', () => {
  expect(parseTags(' Wind, #clicker #wind; bow arm,')).toEqual([
    'wind',
    'clicker',
    'bow arm',
  ]);
});
