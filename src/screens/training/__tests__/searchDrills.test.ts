import { DRILLS } from '../../../../core/training';
import { searchDrills } from '../drills/searchDrills';

test.each([
  ['blank bale', 'blankBale'],
  ['  BLANK-BALE ', 'blankBale'],
  ['blnak bail', 'blankBale'],
  ['cliker', 'clicker'],
  ['paper pl', 'paperPlate'],
  ['mirorr ancor', 'mirrorAnchor'],
  ['string hits my arm', 'elbowTurn'],
  ['The string keeps hitting my forearm!', 'elbowTurn'],
  ['bruise', 'elbowTurn'],
  ['arrow falls off the rest', 'hookCheck'],
  ['my arrows keep falling off when I draw', 'hookCheck'],
  ['finger pinch', 'hookCheck'],
  ['my arrows go right', 'followTheGroup'],
  ['how do I stand?', 'tapedFeet'],
  ['how to hold the bow', 'gripLine'],
])('"%s" finds %s first', (query, expectedKey) => {
  expect(searchDrills(query)[0].key).toBe(expectedKey);
});

test('a misspelt topic finds all of its drills', () => {
  expect(searchDrills('targte panik')).toEqual(
    expect.arrayContaining(
      DRILLS.filter(drill => drill.topics.includes('targetPanic')),
    ),
  );
});

test('a query of one stop word is matched as a prefix', () => {
  expect(searchDrills('an').map(drill => drill.key)).toContain('mirrorAnchor');
});

test('a blank query matches every drill, and an unrelated one matches none', () => {
  expect(searchDrills(' ')).toEqual(DRILLS);
  expect(searchDrills('xylophone')).toEqual([]);
});
