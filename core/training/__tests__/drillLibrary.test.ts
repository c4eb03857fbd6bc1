import { createHash } from 'node:crypto';
import { BOW_TYPES, LEVELS } from '../../protocol/entities/profile';
import { idSchema } from '../../protocol/primitives';
import { DRILL_IDS, DRILLS, listDrillsForTopic, PRIORITIES, SKILLS } from '..';

const ARCHERS = LEVELS.flatMap(level =>
  BOW_TYPES.map(bowType => ({ level, bowType })),
);

test('the library has at least 60 drills with unique UUIDs', () => {
  expect(DRILLS.length).toBeGreaterThanOrEqual(60);
  const drillIds = DRILLS.map(drill => idSchema.parse(drill.id));
  expect(new Set(drillIds).size).toBe(DRILLS.length);
});

test('the 86 released drill ids are unchanged', () => {
  const releasedIds = Object.values(DRILL_IDS).slice(0, 86);
  expect(createHash('sha256').update(releasedIds.join()).digest('hex')).toBe(
    '1af7a7f987215c61e8f8a53ab39d1a1d44b6205757a027119603c7e212b75f72',
  );
});

describe.each(ARCHERS)('a $level $bowType archer', archer => {
  test('has a drill at their level for every topic', () => {
    const uncoveredTopics = [...PRIORITIES, 'targetPanic', 'focus'].filter(
      topic => listDrillsForTopic(topic, archer)[0]?.level !== archer.level,
    );
    expect(uncoveredTopics).toEqual([]);
  });

  test('has a drill at their level for every skill', () => {
    const drills = DRILLS.filter(
      drill =>
        drill.level === archer.level && drill.bowTypes.includes(archer.bowType),
    );
    expect(new Set(drills.map(drill => drill.skill))).toEqual(new Set(SKILLS));
  });
});

test('listDrillsForTopic omits harder drills and those for other bows', () => {
  const drills = listDrillsForTopic('release', {
    level: 'club',
    bowType: 'compound',
  });
  expect(drills.map(drill => drill.key)).toEqual([
    'elbowLead',
    'surpriseRelease',
    'blankBale',
    'cordLoop',
  ]);
});
