import {
  BOW_TYPES,
  LEVELS,
  UNIT_SYSTEMS,
} from '../../../../../core/protocol/entities/profile';
import {
  findSelectableTarget,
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

test('a target at 40 yd is selectable only in imperial units', () => {
  const targets = [
    { distanceM: 36.576, distanceUnit: 'yd', faceDiameterCm: 122 },
    { distanceM: 70, distanceUnit: 'm', faceDiameterCm: 80 },
  ];
  const findTarget = units =>
    findSelectableTarget(targets, { units, bowType: 'compound' });
  expect(findTarget('imperial')).toBe(targets[0]);
  expect(findTarget('metric')).toBe(targets[1]);
});
