import { and, asc, eq } from 'drizzle-orm';
import { DEMO_ARCHERS } from '../dev/demo/demoArchers';
import { seedTraining } from '../dev/demo/seedTraining';
import { planSessions } from '../server/db/schema/training';
import { setVisibility, stubNotifications } from './support/background';
import { expect, test } from './support/fixtures';
import {
  formatDayOffset,
  getDayPattern,
  saveDailyRounds,
  submitPlanWizard,
} from './support/training';

function selectSessions({ database }, { accountId }) {
  return database
    .select()
    .from(planSessions)
    .where(
      and(
        eq(planSessions.ownerId, accountId),
        eq(planSessions.isDeleted, false),
      ),
    )
    .orderBy(asc(planSessions.date));
}

test("acceptance 9: skipping today's session changes only future sessions", async ({
  dependencies,
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ isPremium: true });
  await seedTraining(dependencies, account.accountId, DEMO_ARCHERS[0]);
  const previousSessions = await selectSessions(dependencies, account);
  const todayIndex = previousSessions.findIndex(
    session => session.date === formatDayOffset(0),
  );
  const phone = await openPhone(account);

  await phone.tapButton('Start session');
  await phone.tapButton('Skip');
  await phone.tapButton(/^Plan updated/);
  await expect(phone.getText(/arrows instead of/).first()).toBeVisible();

  const sessions = await selectSessions(dependencies, account);
  expect(sessions.filter(session => session.status === 'done')).toHaveLength(
    11,
  );
  expect(sessions.slice(0, todayIndex)).toEqual(
    previousSessions.slice(0, todayIndex),
  );
  expect(sessions[todayIndex].status).toBe('skipped');
  expect(sessions.slice(todayIndex + 1)).not.toEqual(
    previousSessions.slice(todayIndex + 1),
  );
});

test('a deep-dive leads to a plan that holds its drills and adapts after an offline edit', async ({
  dependencies,
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ isPremium: true });
  await saveDailyRounds(dependencies, account, { fault: { sigmaY: 0.24 } });
  const phone = await openPhone(account);
  await phone.tapButton(/^Dashboard/);
  await phone.tapButton('Deep-dive');
  await expect(phone.getHeading('Up-and-down spread')).toBeVisible();
  await expect(phone.getButton(/^Flat line/)).toBeVisible();

  await phone.tapButton('Build a plan');
  await phone.page.getByLabel('Event date').fill(formatDayOffset(-1));
  await phone.tapButton('Create plan');
  await expect(phone.getText('That date has passed')).toBeVisible();
  await phone.page.getByLabel('Event date').fill(formatDayOffset(56));
  await expect(phone.page.getByLabel('Arrows you shoot in a week')).toHaveValue(
    '360',
  );
  await phone.fillField('Arrows you shoot in a week', '72');
  await expect(phone.getText('Starts at 24 arrows a session')).toBeVisible();
  await submitPlanWizard(phone);
  await phone.tapButton(/^Today/);
  await expect(phone.getButton(/^Flat line.*Your priority/)).toBeVisible();

  await phone.setOffline(true);
  await phone.tapButton('Reschedule');
  if (formatDayOffset(2, 'M') !== formatDayOffset(0, 'M'))
    await phone.tapDialogButton('Next month');
  await phone.chooseOption(getDayPattern(2));
  await phone.tapDialogButton('Move session');
  await expect(phone.getText('adapts when you are back online')).toBeVisible();
  await phone.setOffline(false);
  await phone.tapButton(/^Plan updated/);
  await expect(phone.getText('Gave way to another session')).toBeVisible();

  await phone.tapButton('Back');
  await phone.tapButton('Mark as done');
  await phone.tapDialogButton('Mark as done');
  await expect
    .poll(async () => (await selectSessions(dependencies, account))[0])
    .toMatchObject({
      status: 'done',
      arrowCount: 24,
      date: formatDayOffset(2),
      rescheduledFrom: formatDayOffset(0),
    });
});

// At every instant, at least one of these two zones has another date than UTC.
for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a plan starts on the local date', async ({
      dependencies,
      createAccount,
      openPhone,
    }) => {
      const account = await createAccount({ isPremium: true });
      const phone = await openPhone(account);
      await phone.openTabRow('Train', 'Training plan');
      await phone.tapButton('Build a plan');
      await submitPlanWizard(phone);

      await expect(phone.getButton(/^Today/)).toBeVisible();
      const [firstSession] = await selectSessions(dependencies, account);
      expect(firstSession.date).toBe(
        new Date().toLocaleDateString('sv', { timeZone: timezoneId }),
      );
    });
  });
}

test('drills and the shot timer work offline without premium', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await stubNotifications(phone);
  await phone.openTabRow('Train', 'Drill library');
  await phone.fillField('Search drills', 'ancor');
  await phone.selectFromDropdown('Level', 'Beginner');
  await expect(phone.getButton(/^Anchor by feel/)).toBeHidden();
  await phone.tapButton(/^Mirror anchor/);
  await expect(
    phone.getText('never a bow, in front of a mirror'),
  ).toBeVisible();

  await phone.tapButton('Shot timer');
  await phone.chooseOption('AB then CD');
  await phone.tapButton('Back');
  await phone.tapButton('Shot timer');
  await expect(phone.getByRole('radio', 'AB then CD')).toBeChecked();
  await phone.tapButton(/^Hear it with your phone locked/);
  await expect(phone.getButton(/^Hear it/)).toBeHidden();
  await phone.page.clock.install();
  await phone.tapButton('Start');
  await expect(phone.getText('To the line')).toBeVisible();
  await phone.page.clock.fastForward(100_000);
  await expect(phone.getText('Time is short')).toBeVisible();
  await phone.tapButton('Finish early');
  await expect(phone.getText(/^CD$/)).toBeVisible();
  await setVisibility(phone, 'hidden');
  await phone.page.clock.fastForward(130_000);
  expect(await phone.page.evaluate(() => window.notificationTitle)).toBe(
    'Stop and collect',
  );
  await setVisibility(phone, 'visible');
  await phone.tapButton('Next end');
  await expect(phone.getHeading('End 2')).toBeVisible();
  await expect(phone.getText(/^CD$/)).toBeVisible();
});
