import { DRILL_IDS, DRILLS } from '../../../../core/training';
import { formatDrillTitle, getDrillText } from '../drills/drillText';
import { searchDrills } from '../drills/searchDrills';

test.each([
  ['blank bale', 'blankBale'],
  ['  BLANK-BALE ', 'blankBale'],
  ['blnak bail', 'blankBale'],
  ['cliker', 'clicker'],
  ['paper pl', 'paperPlate'],
  ['mirorr ancor', 'mirrorAnchor'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchDrills(query)[0].id).toBe(expectedId);
});

test('a misspelt topic finds all of its drills', () => {
  expect(searchDrills('targte panik')).toEqual(
    expect.arrayContaining(
      DRILLS.filter(drill => drill.topics.includes('targetPanic')),
    ),
  );
});

test('a blank query matches every drill, and an unrelated one matches none', () => {
  expect(searchDrills(' ')).toEqual(DRILLS);
  expect(searchDrills('xylophone')).toEqual([]);
});

test('every drill has a unique title and at least three steps', () => {
  expect(new Set(DRILL_IDS.map(formatDrillTitle)).size).toBe(DRILL_IDS.length);
  expect(DRILL_IDS.filter(id => getDrillText(id).steps.length < 3)).toEqual([]);
});
