import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { toCalendarDate } from '../../core/calendarDate';
import type { BaseDependencies } from '../../server/dependencies';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import type { DemoArcher } from './demoArchers';

const BLANK_BALE_INTERVAL_DAYS = 5;

/** Logs regular blank-bale work over the archer's history. */
export async function seedDashboard(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { dayCount }: DemoArcher,
): Promise<void> {
  await writeRecords(database, accountId, async writer => {
    for (const daysAgo of range(2, dayCount, BLANK_BALE_INTERVAL_DAYS)) {
      await upsertRecord(writer, 'arrowLog', randomUUID(), {
        date: toCalendarDate(subDays(getNow(), daysAgo)),
        arrowCount: 24 + 12 * (daysAgo % 4),
      });
    }
  });
}
