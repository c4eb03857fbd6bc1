import {
  BOW_TYPES,
  LEVELS,
  UNIT_SYSTEMS,
} from '../../../../../core/protocol/entities/profile';
import {
  findLastTarget,
  getDefaultTarget,
  listTargetPresets,
} from '../targetPresets';

test.each(UNIT_SYSTEMS)(
  'every default target is a preset in %s units',
  units => {
    for (const bowType of BOW_TYPES) {
      for (const level of LEVELS) {
        const profile = { units, bowType, level };
        expect(listTargetPresets(profile)).toContainEqual(
          getDefaultTarget(profile),
        );
      }
    }
  },
);

test.each([
  ['compound', 18, '10_zone_compound'],
  ['compound', 25, '10_zone_compound'],
  ['compound', 50, '10_zone'],
  ['recurve', 18, '10_zone'],
  ['barebow', 18, '10_zone'],
])('%s at %d m defaults to %s', (bowType, distanceM, scoringSystem) => {
  expect(listTargetPresets({ units: 'metric', bowType })).toContainEqual(
    expect.objectContaining({ distanceM, scoringSystem }),
  );
});

test.each([
  ['imperial', 36.576],
  ['metric', 70],
])(
  'the last target is a %s preset that the archer chose',
  (units, distanceM) => {
    const matches = [
      { isHost: false, target: { distanceM: 18 } },
      { isHost: true, rematchOfId: 'duel', target: { distanceM: 18 } },
      { isHost: true, target: { distanceM: 36.576 } },
      { isHost: true, target: { distanceM: 70 } },
    ];
    expect(findLastTarget(matches, { units, bowType: 'compound' })).toEqual({
      distanceM,
    });
  },
);
