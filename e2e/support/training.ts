import { expect } from '@playwright/test';
import { format } from 'date-fns/format';
import { DAY_MS } from '../../core/durations';
import { createRandomGenerator } from '../../core/random';
import { saveRounds } from '../../dev/demo/saveRounds';
import { simulateDailyRounds } from '../../dev/demo/simulateEvidence';

export function formatDayOffset(dayOffset, pattern = 'yyyy-MM-dd') {
  return format(Date.now() + dayOffset * DAY_MS, pattern);
}

/** Matches the label of a day in the plan calendar. */
export function getDayPattern(dayOffset) {
  return new RegExp(`^${formatDayOffset(dayOffset, 'EEEE d MMMM')}`);
}

export async function openTrainingScreen(phone, name) {
  await phone.openTab('Train');
  await phone.tapButton(new RegExp(`^${name}`));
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
