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

test.each(BOW_TYPES)('a %s match defaults to ten-zone scoring', bowType => {
  const presets = listTargetPresets({ units: 'metric', bowType });
  expect(new Set(presets.map(preset => preset.scoringSystem))).toEqual(
    new Set(['10_zone']),
  );
});

test.each([
  [18, '10_zone_compound'],
  [25, '10_zone_compound'],
  [50, '10_zone'],
])(
  'with the inner ten on, %d m is scored as %s',
  (distanceM, scoringSystem) => {
    expect(
      listTargetPresets({ units: 'metric', bowType: 'compound' }, true),
    ).toContainEqual(expect.objectContaining({ distanceM, scoringSystem }));
  },
);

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
