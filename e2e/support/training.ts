import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { createRandomGenerator } from '../../core/random';
import { saveRounds } from '../../dev/demo/saveRounds';
import { simulateDailyRounds } from '../../dev/demo/simulateEvidence';

export function formatDayOffset(dayOffset, pattern = 'yyyy-MM-dd') {
  return format(addDays(new Date(), dayOffset), pattern);
}

/** Matches the label of a day in the plan calendar. */
export function getDayPattern(dayOffset) {
  return new RegExp(`^${formatDayOffset(dayOffset, 'EEEE d MMMM')}`);
}

export async function submitPlanWizard(phone) {
  await phone.tapButton('Create plan');
  await expect(phone.getButton('Next month')).toBeVisible();
}

export function saveDailyRounds({ database }, { accountId }, options) {
  return saveRounds(
    database,
    accountId,
    simulateDailyRounds(createRandomGenerator(1), options),
  );
}
