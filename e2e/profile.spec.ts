import { DEMO_ARCHERS } from '../dev/demo/demoArchers';
import { saveRounds } from '../dev/demo/saveRounds';
import { simulateHistory } from '../dev/demo/seedDemoAccounts';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ account, dependencies }) => {
  const rounds = simulateHistory(
    { ...DEMO_ARCHERS[0], roundCount: 1 },
    new Date(),
  );
  rounds[0].fields.name = 'County open';
  await saveRounds(dependencies.database, account.accountId, rounds);
});

function countStoredKeys({ page }, { accountId }) {
  return page.evaluate(async id => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const { name } = (await indexedDB.databases()).find(database =>
      database.name.includes(id),
    );
    const database = await getResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    return getResult(
      database.transaction(storeName).objectStore(storeName).count(),
    );
  }, accountId);
}

async function openSyncedPhone(openPhone, account) {
  const phone = await openPhone(account);
  phone.expectConsoleError(/status of 401/);
  await expect(phone.getButton(/County open/)).toBeVisible();
  return phone;
}

test('units change what every phone displays', async ({
  phone,
  account,
  openPhone,
}) => {
  const otherPhone = await openPhone(account);
  await otherPhone.tapButton(/County open/);
  await expect(otherPhone.getText(/Spread [\d.]+\scm/)).toBeVisible();
  await phone.openTab('Profile');
  await phone.chooseOption('Imperial');
  await expect(otherPhone.getText(/Spread [\d.]+\sin/)).toBeVisible();
});

test('deleting the account clears its phones, but signing a phone out does not', async ({
  account,
  openPhone,
}) => {
  const phone = await openSyncedPhone(openPhone, account);
  const lostPhone = await openSyncedPhone(openPhone, account);
  await phone.openTabRow('Profile', 'Signed-in devices');
  await phone.tapButton(/Last used/);
  await phone.tapDialogButton('Sign out');
  await expect(lostPhone.getText(/^You have been signed out/)).toBeVisible();
  expect(await countStoredKeys(lostPhone, account)).toBeGreaterThan(3);

  const offlinePhone = await openSyncedPhone(openPhone, account);
  await offlinePhone.setOffline(true);
  await phone.tapButton('Back');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete everything');
  for (const clearedPhone of [phone, offlinePhone]) {
    await clearedPhone.setOffline(false);
    await expect(
      clearedPhone.getText(/^Your account has been deleted/),
    ).toBeVisible();
    await expect.poll(() => countStoredKeys(clearedPhone, account)).toBe(0);
  }

  await phone.signIn(account.email);
  await expect(phone.getButton('Get started')).toBeVisible();
});
