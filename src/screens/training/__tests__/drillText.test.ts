import { DRILL_IDS, DRILLS, getDrill } from '../../../../core/training';
import {
  formatDrillTitle,
  getDrillText,
  listGlossaryTerms,
} from '../drills/drillText';

test('every drill has a unique title and at least three steps', () => {
  const drillIds = Object.values(DRILL_IDS);
  expect(new Set(drillIds.map(formatDrillTitle)).size).toBe(DRILLS.length);
  expect(drillIds.filter(id => getDrillText(id).steps.length < 3)).toEqual([]);
});

test.each([
  ['aimAndLetDown', ['boss', 'gold', 'letDown', 'nock']],
  ['elbowTurn', []],
  ['clicker', []],
])('the glossary of %s has the terms %j', (drillKey, expectedTerms) => {
  expect(listGlossaryTerms(getDrill(DRILL_IDS[drillKey]))).toEqual(
    expectedTerms,
  );
});
