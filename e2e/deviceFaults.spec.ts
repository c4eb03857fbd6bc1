import { DAY_MS } from '../core/durations';
import { grantPremium } from '../server/billing/premium';
import { expect, test } from './support/fixtures';
import { corruptStoredValue } from './support/storage';

test('a corrupt profile is downloaded again', async ({ phone, account }) => {
  await phone.waitUntilSynced();
  await corruptStoredValue(phone, account, 'profile');
  await phone.page.reload();
  await expect(phone.getHeading('Home')).toBeVisible();
  await phone.waitUntilSynced();
});

test('a clock that is a day ahead does not end premium early', async ({
  phone,
  account,
  dependencies,
}) => {
  await grantPremium(dependencies.database, account.accountId, 1, new Date());
  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  await phone.page.reload();
  await phone.openTab('Profile');
  await phone.tapButton(/^Premium/);
  await expect(phone.getText(/^Active until/)).toBeVisible();
});
