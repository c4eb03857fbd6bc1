import { ROUND_CATALOGUE } from '../../../../core/scoring';
import { searchCatalogue } from '../searchCatalogue';

test.each([
  ['ports', 'portsmouth'],
  ['portsmuth', 'portsmouth'],
  ['  NATIONAL ', 'national'],
  ['st george', 'st_george'],
  ['saint george', 'st_george'],
  ['fita 18', 'wa18'],
  ['portsmouth 3 spot', 'portsmouth_triple'],
  ['five spot', 'worcester_5_centre'],
  ['vegas300', 'vegas_300'],
  ['wa 720 barebow 50', 'wa720_50_b'],
])('"%s" finds %s first', (query, formatId) => {
  expect(searchCatalogue(query)[0].formatId).toBe(formatId);
});

test.each([
  ['60 yards', '60 yd'],
  ['2 dozen', '2 doz'],
  ['90 metres', '90 meters'],
])('"%s" finds the same rounds as "%s"', (query, equivalentQuery) => {
  const matches = new Set(searchCatalogue(query));
  expect(matches.size).toBeGreaterThan(0);
  expect(matches).toEqual(new Set(searchCatalogue(equivalentQuery)));
});

test.each(['wa 720 70', 'WA 70m'])('"%s" finds the WA 720 (70m)', query => {
  const names = searchCatalogue(query).map(round => round.name);
  expect(names[0]).toBe('WA 720 (70m)');
});

test('every round is the first match for its own name', () => {
  const names = ROUND_CATALOGUE.map(round => round.name);
  expect(names.map(name => searchCatalogue(name)[0].name)).toEqual(names);
});

test('a numbered round is the first match in Roman and in Arabic numerals', () => {
  const romanNumerals = ['I', 'II', 'III', 'IV', 'V'];
  const swapNumeral = name =>
    name.replace(
      / ([IV]+|[1-5])(?= |$)/,
      (_match, numeral) =>
        ` ${romanNumerals[numeral - 1] ?? romanNumerals.indexOf(numeral) + 1}`,
    );
  const names = ROUND_CATALOGUE.map(round => round.name).filter(
    name => swapNumeral(name) !== name,
  );
  expect(names.map(swapNumeral)).toContain('Australian Indoor II');
  expect(names.map(name => searchCatalogue(swapNumeral(name))[0].name)).toEqual(
    names,
  );
});

test.each(['zzzz', '(*', '🎯'])('"%s" matches nothing', query => {
  expect(searchCatalogue(query)).toEqual([]);
});
