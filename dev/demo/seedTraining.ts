import { sortBy } from 'es-toolkit';
import { addCalendarDays, toCalendarDate } from '../../core/calendarDate';
import { DAY_MS } from '../../core/durations';
import { distributeWeekdays, LEVEL_WEEKLY_ARROWS } from '../../core/training';
import { createCoachReport } from '../../server/coachReports/createCoachReport';
import type { BaseDependencies } from '../../server/dependencies';
import { createPlan, regeneratePlan } from '../../server/plans/planner';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import type { DemoArcher } from './demoArchers';

const ELAPSED_DAY_COUNT = 21;
const REMAINING_DAY_COUNT = 49;
const SKIPPED_SESSION_INDEX = 9;

/** A deep-dive, and a plan that is three weeks old and has a session today. */
export async function seedTraining(
  dependencies: BaseDependencies,
  accountId: string,
  { isPremium, profile: { bowType, level } }: DemoArcher,
): Promise<void> {
  if (!isPremium) return;
  const now = dependencies.getNow();
  const today = toCalendarDate(now);
  const utcOffsetMin = -now.getTimezoneOffset();
  const pastDependencies = {
    ...dependencies,
    getNow: () => new Date(now.getTime() - ELAPSED_DAY_COUNT * DAY_MS),
  };

  await createCoachReport(pastDependencies, accountId, utcOffsetMin);
  const planId = await createPlan(pastDependencies, accountId, {
    bowType,
    level,
    weekdays: distributeWeekdays(4, today),
    initialWeeklyArrowCount: LEVEL_WEEKLY_ARROWS[level].min,
    eventDate: addCalendarDays(today, REMAINING_DAY_COUNT),
    utcOffsetMin,
  });
  await writeRecords(dependencies.database, accountId, async writer => {
    const sessions = sortBy(
      await writer.listRows('planSession', 'planId', [planId]),
      ['date'],
    );
    for (const [index, { id, date, version }] of sessions.entries()) {
      const status = index === SKIPPED_SESSION_INDEX ? 'skipped' : 'done';
      if (date < today)
        await upsertRecord(writer, 'planSession', id, { status }, version);
    }
  });
  await regeneratePlan(dependencies, accountId, { planId, utcOffsetMin });
}
