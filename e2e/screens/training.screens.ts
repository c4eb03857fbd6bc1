import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { DEMO_ARCHERS } from '../../dev/demo/demoArchers';
import { saveRounds } from '../../dev/demo/saveRounds';
import { simulateHistory } from '../../dev/demo/seedDemoAccounts';
import { seedTraining } from '../../dev/demo/seedTraining';
import { saveFormScores } from '../../server/coachReports/__tests__/saveFormScores';
import { matches } from '../../server/db/schema/matches';
import {
  formatDayOffset,
  saveDailyRounds,
  submitPlanWizard,
} from '../support/training';
import { captureScreen, expect, test } from './fixtures';

test('drills and timer', async ({ phone }) => {
  await phone.openTabRow('Train', 'Drill library');
  await captureScreen(phone, 'drills');
  await phone.fillField('Search drills', 'xylophone');
  await captureScreen(phone, 'drills-empty');
  await phone.fillField('Search drills', 'come down');
  await phone.tapButton(/^Aim and come down/);
  await captureScreen(phone, 'drill');
  await phone.tapButton('Shot timer');
  await phone.chooseOption('Custom');
  await captureScreen(phone, 'timer-custom');
  await phone.chooseOption('120/60 s');
  await phone.chooseOption('AB then CD');
  await captureScreen(phone, 'timer-settings');
  await phone.page.clock.install();
  await phone.tapButton('Start');
  await captureScreen(phone, 'timer-red');
  await phone.page.clock.fastForward(10_000);
  await captureScreen(phone, 'timer-green');
  await phone.page.clock.fastForward(90_000);
  await captureScreen(phone, 'timer-amber');
  await phone.page.clock.fastForward(200_000);
  await captureScreen(phone, 'timer-finished');
});

test('a plan in progress, and its deep-dive', async ({
  dependencies,
  createAccount,
  openPhone,
}) => {
  const [archer] = DEMO_ARCHERS;
  const account = await createAccount({ ...archer.profile, isPremium: true });
  await saveRounds(
    dependencies.database,
    account.accountId,
    simulateHistory(archer, new Date()),
  );
  await seedTraining(dependencies, account.accountId, archer);
  const phone = await openPhone(account);
  await expect(phone.getButton('Start session')).toBeVisible();
  await captureScreen(phone, 'plan-home');
  await phone.openTabRow('Train', 'AI coach');
  await expect(phone.getHeading('What to do')).toBeVisible();
  await captureScreen(phone, 'deep-dive');
  await phone.getText(/^Target$/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'deep-dive-target');
  await phone.tapButton('Open your plan');
  await captureScreen(phone, 'plan');
  await phone.getByRole('switch', 'Session reminders').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-volume');
  await phone.tapButton(/^Today/);
  await captureScreen(phone, 'plan-session');
  await phone.tapButton('Skip');
  await phone.tapButton(/^Plan updated/);
  await captureScreen(phone, 'plan-changes');
  await phone.tapButton('Back');
  await phone.tapButton('Reschedule');
  await captureScreen(phone, 'plan-reschedule');
});

test('a new account', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount({ isPremium: true }));
  await phone.openTabRow('Train', 'AI coach');
  await expect(phone.getHeading('What to record next')).toBeVisible();
  await captureScreen(phone, 'deep-dive-empty');
  await phone.tapButton('Build a plan');
  await phone.page.getByLabel('Event date').fill(formatDayOffset(365));
  await captureScreen(phone, 'plan-wizard');
  await submitPlanWizard(phone);
  await phone.page.context().grantPermissions(['notifications']);
  await phone.getByRole('switch', 'Session reminders').click();
  await phone.getButton(/^Remind me at/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plan-year');
});

test('deep-dive: form, then match pressure', async ({
  dependencies,
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ isPremium: true });
  await saveFormScores(dependencies, account.accountId, {
    stance: 88,
    anchor: 52,
    bowArm: null,
    release: 61,
    followThrough: 90,
  });
  const phone = await openPhone(account);
  await phone.openTabRow('Train', 'AI coach');
  await expect(phone.getHeading('Anchor')).toBeVisible();
  await captureScreen(phone, 'deep-dive-form');

  const createArrows = values => values.map(value => ({ value, isX: false }));
  await saveDailyRounds(dependencies, account, {});
  await dependencies.database.insert(matches).values(
    range(5).map(() => ({
      id: randomUUID(),
      opponentType: 'ai',
      format: 'sets',
      target: {
        distanceM: 70,
        distanceUnit: 'm',
        faceDiameterCm: 122,
        scoringSystem: '10_zone',
      },
      hostId: account.accountId,
      createdAt: new Date().toISOString(),
      status: 'finished',
      turns: range(3).map(() => ({
        kind: 'end',
        a: createArrows([9, 8, 7]),
        b: createArrows([10, 9, 9]),
      })),
    })),
  );
  await phone.tapButton('Back');
  await phone.tapButton(/^AI coach/);
  await expect(
    phone.getText('From 45 match arrows and 360 practice arrows'),
  ).toBeVisible();
  await captureScreen(phone, 'deep-dive-pressure');
});

const ROUND_OPTIONS = {
  fatigue: { fault: { lastThirdSpreadFactor: 1.4 }, input: 'keypad' },
  flyers: { fault: { flyerRate: 0.08 }, input: 'keypad' },
  offset: { fault: { offset: { x: 0.2, y: -0.15 }, flyerRate: 0.08 } },
  volume: { roundCount: 20, lastStartedAt: new Date(formatDayOffset(-26)) },
  clear: {},
};

for (const [name, options] of Object.entries(ROUND_OPTIONS)) {
  test(`deep-dive: ${name}`, async ({
    dependencies,
    createAccount,
    openPhone,
  }) => {
    const account = await createAccount({ isPremium: true });
    await saveDailyRounds(dependencies, account, options);
    const phone = await openPhone(account);
    await phone.openTabRow('Train', 'AI coach');
    await expect(phone.getButton('Build a plan')).toBeVisible();
    await captureScreen(phone, `deep-dive-${name}`);
  });
}
