import { subDays } from 'date-fns/subDays';
import { STANDARD_FORMATS } from '../core/scoring';
import { DEMO_ARCHERS } from '../dev/demo/demoArchers';
import { saveRounds } from '../dev/demo/saveRounds';
import { simulateHistory } from '../dev/demo/seedDemoAccounts';
import { expect, test } from './support/fixtures';

function simulateRounds({ roundCount, sigma, daysAgo }) {
  const archer = {
    ...DEMO_ARCHERS[0],
    formats: [STANDARD_FORMATS.wa18],
    model: { sigmaX: sigma, sigmaY: sigma },
    roundCount,
  };
  return simulateHistory(archer, subDays(new Date(), daysAgo));
}

test('a first pull shows the latest round and progress, allows scoring and announces no false personal best', async ({
  dependencies,
  account,
  openPhone,
}) => {
  const [latestRound] = simulateRounds({
    roundCount: 1,
    sigma: 0.1,
    daysAgo: 0,
  });
  latestRound.fields.name = 'Club night';
  // The latest round changed last. It beats every round of the first page, but not an old one.
  await saveRounds(dependencies.database, account.accountId, [
    ...simulateRounds({ roundCount: 40, sigma: 0.3, daysAgo: 10 }),
    ...simulateRounds({ roundCount: 1, sigma: 0.01, daysAgo: 900 }),
    latestRound,
  ]);
  const phone = await openPhone();
  let resumePull;
  const resumption = new Promise(resolve => (resumePull = resolve));
  await phone.page.route('**/sync', async route => {
    if (route.request().postDataJSON()?.cursor) await resumption;
    await route.continue();
  });
  await phone.signIn(account.email);

  await expect(phone.getButton(/38 rounds so far/)).toBeVisible();
  await expect(phone.getButton(/Club night/).first()).toBeVisible();
  await phone.setOffline(true);
  await expect(
    phone.getButton('Part of your history is still to download'),
  ).toBeVisible();
  await phone.setOffline(false);
  await phone.startRound('WA 720', 'Keypad');
  await phone.pressKeys(['9', '8']);
  await expect(phone.getText(/2 \/ 72 arrows/)).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton(/^Continue/)).toBeVisible();
  await expect(phone.getText(/^Personal best$/)).toBeHidden();

  await phone.page.reload();
  await expect(phone.getButton(/38 rounds so far/)).toBeVisible();
  await expect(phone.getButton(/^Continue/)).toBeVisible();
  await expect(phone.getText(/^Personal best$/)).toBeHidden();

  resumePull();
  await phone.waitUntilSynced();
  await expect(phone.getText(/2 \/ 72 arrows/)).toBeVisible();
});
