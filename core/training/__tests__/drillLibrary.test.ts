import { BOW_TYPES, LEVELS } from '../../protocol/entities/profile';
import { DRILL_IDS, DRILLS, listDrillsForTopic, PRIORITIES, SKILLS } from '..';

const ARCHERS = LEVELS.flatMap(level =>
  BOW_TYPES.map(bowType => ({ level, bowType })),
);

test('the library has at least 60 drills with unique ids', () => {
  expect(DRILLS.length).toBeGreaterThanOrEqual(60);
  expect(new Set(DRILL_IDS).size).toBe(DRILLS.length);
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
  expect(drills.map(drill => drill.id)).toEqual([
    'elbowLead',
    'surpriseRelease',
    'blankBale',
    'cordLoop',
  ]);
});
