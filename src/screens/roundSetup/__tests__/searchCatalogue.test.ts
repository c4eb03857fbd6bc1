import { ROUND_CATALOGUE } from '../../../../core/scoring';
import { searchCatalogue } from '../searchCatalogue';

test.each([
  ['ports', 'portsmouth'],
  ['portsmuth', 'portsmouth'],
  ['  NATIONAL ', 'national'],
  ['st george', 'st_george'],
  ['saint george', 'st_george'],
  ['bristol 2', 'bristol_ii'],
  ['bray 1', 'bray_i'],
  ['metric 3', 'metric_iii'],
  ['fita 18', 'wa18'],
  ['portsmouth 3 spot', 'portsmouth_triple'],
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

test('every round is the first match for its own name', () => {
  const names = ROUND_CATALOGUE.map(round => round.name);
  expect(names.map(name => searchCatalogue(name)[0].name)).toEqual(names);
});

test.each(['zzzz', '(*', '🎯'])('"%s" matches nothing', query => {
  expect(searchCatalogue(query)).toEqual([]);
});
