import { uniq } from 'es-toolkit';
import { getDateAtOffset } from '../../calendarDate';
import {
  calculateFirstSessionArrowCount,
  calculateSessionWorkload,
  distributeWeekdays,
  DRILL_IDS,
  getDefaultDaysPerWeek,
  getDrill,
  getPlanWeek,
  listSessionChanges,
} from '..';
import { createPlanModel, START_DATE } from './planFixtures';

test.each([0, 1])(
  'an event in %i days gives one light session today, whatever the weekdays',
  dayCount => {
    expect(
      createPlanModel({ dayCount, weekdays: [4, 5, 6] }).sessions,
    ).toMatchObject([{ date: START_DATE, phase: 'taper', arrowCount: 30 }]);
  },
);

test('an event a year away gives all four phases, with every fourth week lighter', () => {
  const { plan, sessions } = createPlanModel({ dayCount: 364 });
  const lightWeekNumbers = sessions
    .filter(session => session.isLightWeek)
    .map(({ date }) => getPlanWeek(plan, date).index + 1);

  expect(sessions).toHaveLength(156);
  expect(uniq(sessions.map(session => session.phase))).toEqual([
    'base',
    'build',
    'competition',
    'taper',
  ]);
  expect(uniq(lightWeekNumbers)).toEqual([
    4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 44, 48,
  ]);
  expect(sessions[0].arrowCount).toBe(60);
  expect(Math.max(...sessions.map(session => session.arrowCount))).toBe(87);
});

test.each([
  ['beginner', 'firstScorecard', 18],
  ['club', 'halfRound', 36],
  ['competitive', 'dressRehearsal', 72],
])(
  'an eight-week %s plan has a whole %s in each week of competition practice, and no course drill',
  (level, drillKey, expectedArrowCount) => {
    const blocks = createPlanModel({
      level,
      dayCount: 56,
      weekdays: [1, 3, 5, 6],
      priority: 'fatigue',
    }).sessions.flatMap(session => calculateSessionWorkload(session).blocks);
    const listArrowCounts = key =>
      blocks
        .filter(block => block.drill.key === key)
        .map(block => block.arrowCount);

    expect(listArrowCounts(drillKey)).toEqual([
      expectedArrowCount,
      expectedArrowCount,
    ]);
    expect(listArrowCounts('unmarkedDistances')).toEqual([]);
  },
);

test.each([
  [108, [12, 24, 72]],
  [69, [6, 27, 36]],
])(
  'a session of %i arrows gives a warm-up, a drill and a scored round %j',
  (arrowCount, expectedCounts) => {
    const { blocks } = calculateSessionWorkload({
      drillIds: [
        DRILL_IDS.eventWarmUp,
        DRILL_IDS.volumePyramid,
        DRILL_IDS.dressRehearsal,
      ],
      arrowCount,
    });
    expect(blocks.map(block => block.arrowCount)).toEqual(expectedCounts);
  },
);

test.each([
  ['competitive', 0, 2, 24],
  ['competitive', 72, 3, 24],
  ['competitive', 420, 4, 105],
  ['beginner', 400, 2, 48],
])(
  'a %s archer who shoots %i arrows a week starts on %i days of %i',
  (level, initialWeeklyArrowCount, expectedDayCount, expectedArrowCount) => {
    const dayCount = getDefaultDaysPerWeek(level, initialWeeklyArrowCount);
    const { plan, sessions } = createPlanModel({
      level,
      initialWeeklyArrowCount,
      weekdays: distributeWeekdays(dayCount, START_DATE),
    });
    expect(dayCount).toBe(expectedDayCount);
    expect(sessions[0].arrowCount).toBe(expectedArrowCount);
    expect(calculateFirstSessionArrowCount(plan)).toBe(expectedArrowCount);
  },
);

test("a long plan that starts below its level's volume grows by 5% in every full week", () => {
  const { sessions } = createPlanModel({
    level: 'competitive',
    initialWeeklyArrowCount: 72,
    dayCount: 364,
  });
  expect(Math.max(...sessions.map(session => session.arrowCount))).toBe(63);
});

test('a skip carries one drill to the next session and adds arrows to none', () => {
  const model = createPlanModel();
  const previousSessions = model.sessions;
  model.editSession(previousSessions[3], { status: 'skipped' });

  expect(model.sessions.slice(0, 3)).toEqual(previousSessions.slice(0, 3));
  expect(model.sessions[4].carriedDrillId).toBe(
    previousSessions[3].drillIds.at(-1),
  );
  const changes = listSessionChanges(previousSessions, model.sessions);
  expect(
    changes.some(change => change.arrowCount < change.previousArrowCount),
  ).toBe(true);
  expect(
    changes.some(change => change.arrowCount > change.previousArrowCount),
  ).toBe(false);
});

test('undoing a skip restores the plan', () => {
  const model = createPlanModel();
  const previousSessions = model.sessions;
  model.editSession(previousSessions[3], { status: 'skipped' });
  model.editSession(previousSessions[3], { status: 'pending' });
  expect(model.sessions).toEqual(previousSessions);
});

test('a moved session keeps its drills, vacates its date and displaces the one on its new date', () => {
  const model = createPlanModel();
  const [first, moved, displaced, next] = model.sessions;
  model.editSession(moved, { date: displaced.date });
  expect(model.sessions.slice(0, 3)).toMatchObject([
    first,
    {
      id: moved.id,
      date: displaced.date,
      rescheduledFrom: moved.date,
      drillIds: moved.drillIds,
    },
    { id: next.id },
  ]);
});

test('a move to the event date is rejected', () => {
  const model = createPlanModel();
  expect(() =>
    model.editSession(model.sessions[0], { date: model.plan.eventDate }),
  ).toThrow(/is outside/);
});

test('a drill that was done twice is replaced by one of the next level', () => {
  const model = createPlanModel({ level: 'beginner', priority: 'offCentre' });
  const getPriorityDrill = () => getDrill(model.sessions[2].drillIds[1]);
  model.editSession(model.sessions[0], { status: 'done' });
  expect(getPriorityDrill().key).toBe('followTheGroup');
  model.editSession(model.sessions[1], { status: 'done' });
  expect(getPriorityDrill()).toMatchObject({
    level: 'club',
    topics: expect.arrayContaining(['offCentre']),
  });
});

test.each([
  [13 * 60, '2027-01-05'],
  [0, '2027-01-04'],
  [-12 * 60, '2027-01-03'],
])('at utcOffsetMin %i, the calendar date is %s', (utcOffsetMin, expected) => {
  expect(getDateAtOffset(new Date('2027-01-04T11:30:00Z'), utcOffsetMin)).toBe(
    expected,
  );
});
