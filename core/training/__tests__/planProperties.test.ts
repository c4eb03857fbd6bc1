import { groupBy, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { addCalendarDays, getIsoWeekday } from '../../calendarDate';
import { BOW_TYPES, LEVELS } from '../../protocol/entities/profile';
import {
  calculateSessionWorkload,
  getDrill,
  getPlanWeek,
  getSessionState,
  listPlanDates,
  PRIORITIES,
} from '..';
import { createPlanModel } from './planFixtures';

const PARAMETERS = { seed: 6, numRuns: 150 };

function createPlanArbitrary(dayCountRange) {
  return fc.record({
    dayCount: fc.integer(dayCountRange),
    level: fc.constantFrom(...LEVELS),
    bowType: fc.constantFrom(...BOW_TYPES),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    initialWeeklyArrowCount: fc.nat(700),
    priority: fc.constantFrom(null, ...PRIORITIES),
  });
}

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    'done',
    'skipped',
    'pending',
    'reschedule',
    'advanceDate',
    'changePriority',
  ),
  sessionIndex: fc.nat(),
  dateIndex: fc.nat(),
  priority: fc.constantFrom(...PRIORITIES),
});

function applyAction(model, { kind, sessionIndex, dateIndex, priority }) {
  const session = model.sessions[sessionIndex % model.sessions.length];
  if (kind === 'reschedule') {
    const dates = listPlanDates(model.plan).filter(date => date >= model.today);
    if (dates.length > 0)
      model.editSession(session, {
        status: 'pending',
        date: dates[dateIndex % dates.length],
      });
  } else if (kind === 'advanceDate') {
    model.today = addCalendarDays(model.today, 1 + (dateIndex % 6));
    model.regenerateSessions();
  } else if (kind === 'changePriority') {
    model.plan.priority = priority;
    model.regenerateSessions();
  } else {
    model.editSession(session, { status: kind });
  }
}

function sumTaperArrows(sessions) {
  return sumBy(sessions, ({ phase, arrowCount }) =>
    phase === 'taper' ? arrowCount : 0,
  );
}

test('no sequence of actions changes a done session, schedules past the event, duplicates a date or adds arrows to the taper', () => {
  fc.assert(
    fc.property(
      createPlanArbitrary({ min: 1, max: 45 }),
      fc.array(actionArbitrary, { minLength: 5, maxLength: 25 }),
      (options, actions) => {
        const model = createPlanModel(options);
        const plannedTaperCount = sumTaperArrows(model.sessions);
        for (const action of actions) {
          const doneSessions = structuredClone(
            model.sessions.filter(session => session.status === 'done'),
          );
          applyAction(model, action);

          const dates = model.sessions.map(session => session.date);
          expect(model.sessions).toEqual(expect.arrayContaining(doneSessions));
          expect(dates).toEqual(uniq(dates));
          expect(dates.filter(date => date >= model.plan.eventDate)).toEqual(
            [],
          );
          const { done = [], pending = [] } = groupBy(model.sessions, session =>
            getSessionState(session, model.today),
          );
          expect(sumTaperArrows(pending)).toBeLessThanOrEqual(
            Math.max(plannedTaperCount - sumTaperArrows(done), 0),
          );
        }
        const { sessions } = model;
        model.regenerateSessions();
        expect(model.sessions).toEqual(sessions);
      },
    ),
    PARAMETERS,
  );
});

test('every session is on a training day, starts with a warm-up, and matches the bow type and the priority', () => {
  fc.assert(
    fc.property(createPlanArbitrary({ min: 7, max: 100 }), options => {
      const { weekdays, bowType, priority } = options;
      const invalidSessions = createPlanModel(options).sessions.filter(
        session => {
          const drills = session.drillIds.map(getDrill);
          const { blocks, freeShooting } = calculateSessionWorkload(session);
          return !(
            weekdays.includes(getIsoWeekday(session.date)) &&
            drills[0].skill === 'warmUp' &&
            uniq(drills).length === Math.max(drills.length, 2) &&
            drills.every(drill => drill.bowTypes.includes(bowType)) &&
            (!priority ||
              drills.some(drill => drill.topics.includes(priority))) &&
            blocks.every(block => block.durationMin > 0) &&
            sumBy([...blocks, freeShooting], block => block.arrowCount) ===
              session.arrowCount
          );
        },
      );
      expect(invalidSessions).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('no full week exceeds the highest earlier one by more than an eighth', () => {
  fc.assert(
    fc.property(createPlanArbitrary({ min: 21, max: 400 }), options => {
      const { plan, sessions } = createPlanModel(options);
      const [, ...weeklyCounts] = Object.values(
        groupBy(sessions, ({ date }) => getPlanWeek(plan, date).index),
      ).map(week => sumBy(week, session => session.arrowCount));
      const ratios = weeklyCounts
        .slice(1)
        .map(
          (count, index) =>
            count / Math.max(...weeklyCounts.slice(0, index + 1)),
        );
      expect(Math.max(...ratios)).toBeLessThanOrEqual(1.125);
      expect(ratios.at(-1)).toBeLessThan(0.6);
    }),
    { ...PARAMETERS, numRuns: 60 },
  );
});
