import { ROUND_CATALOGUE } from '../../../../core/scoring';
import { searchCatalogue } from '../searchCatalogue';

test.each([
  ['ports', 'portsmouth'],
  ['portsmuth', 'portsmouth'],
  ['  NATIONAL ', 'national'],
  ['st george', 'st_george'],
  ['vegas300', 'vegas_300'],
  ['wa 720 barebow 50', 'wa720_50_b'],
])('"%s" finds %s first', (query, formatId) => {
  expect(searchCatalogue(query)[0].formatId).toBe(formatId);
});

test('every round is the first match for its own name', () => {
  const names = ROUND_CATALOGUE.map(round => round.name);
  expect(names.map(name => searchCatalogue(name)[0].name)).toEqual(names);
});

test.each(['zzzz', '(*', '🎯'])('"%s" matches nothing', query => {
  expect(searchCatalogue(query)).toEqual([]);
});
