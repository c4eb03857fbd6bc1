import { DRILL_IDS, DRILLS, getDrill } from '../../../../core/training';
import {
  formatDrillTitle,
  getDrillText,
  listGlossaryEntries,
} from '../drills/drillText';

test('every drill has a unique title and at least three steps', () => {
  const drillIds = Object.values(DRILL_IDS);
  expect(new Set(drillIds.map(formatDrillTitle)).size).toBe(DRILLS.length);
  expect(drillIds.filter(id => getDrillText(id).steps.length < 3)).toEqual([]);
});

test.each([
  ['aimAndLetDown', ['Boss', 'Gold', 'Let down', 'Nock']],
  ['elbowTurn', []],
  ['clicker', []],
])('the glossary of %s has the terms %j', (drillKey, expectedTerms) => {
  const entries = listGlossaryEntries(getDrill(DRILL_IDS[drillKey]));
  expect(entries.map(({ term }) => term)).toEqual(expectedTerms);
});
