import { writeFile } from 'node:fs/promises';
import { STANDARD_FORMATS } from '../../core/scoring';
import { DEMO_ARCHERS } from '../../dev/demo/demoArchers';
import { saveRounds } from '../../dev/demo/saveRounds';
import { simulateHistory } from '../../dev/demo/seedDemoAccounts';
import { createNinesSheet } from '../../dev/testing/scoreFiles';
import {
  chooseFile,
  openProfileRow,
  readSharedFile,
} from '../support/importExport';
import { captureScreen, expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('profile and account', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ isPremium: true, name: LONG_NAME });
  await openPhone(account);
  const phone = await openPhone(account);
  await phone.openTab('Profile');
  await captureScreen(phone, 'profile');
  for (const [title, name] of [
    ['Export your data', 'export'],
    ['Signed-in devices', 'devices'],
    ['Delete account', 'deletion'],
    ['Licences', 'licences'],
  ]) {
    await phone.tapButton(new RegExp(`^${title}`));
    await captureScreen(phone, `profile-${name}`);
    await phone.tapButton('Back');
  }
  await phone.getButton('Licences').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'profile-account');
});

test('import', async ({ phone }) => {
  await openProfileRow(phone, 'Import scores');
  await captureScreen(phone, 'import');
  await chooseFile(phone, 'Scores.csv', Buffer.from('Résultats', 'latin1'));
  await expect(phone.getHeading('Nothing was imported')).toBeVisible();
  await captureScreen(phone, 'import-failure');
  await phone.tapButton('Choose another file');

  const sheet = `${createNinesSheet(2500)}01/02/2024,18 m,X,9,8\n01/02/2024,18 m,9,99,8\nlast week,18 m,9,9,8`;
  await chooseFile(phone, 'All my scores.csv', sheet);
  await expect(phone.getHeading('Day or month first?')).toBeVisible();
  await captureScreen(phone, 'import-date-order');
  await phone.tapButton(/^Day first/);
  await expect(phone.getHeading('Latest rounds')).toBeVisible();
  await captureScreen(phone, 'import-preview');
  await phone.tapButton('Import 2,501 rounds');
  await captureScreen(phone, 'import-progress');
  await expect(phone.getButton('Undo import')).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, 'import-done');
});

for (const formatId of ['wa18', 'wa1440_70']) {
  test(`scorecard of ${formatId}`, async ({
    createAccount,
    dependencies,
    openPhone,
  }) => {
    const account = await createAccount({ name: LONG_NAME });
    const archer = {
      ...DEMO_ARCHERS[0],
      roundCount: 1,
      formats: [STANDARD_FORMATS[formatId]],
    };
    await saveRounds(
      dependencies.database,
      account.accountId,
      simulateHistory(archer, new Date()),
    );
    const phone = await openPhone(account);
    await phone.tapButton(/Yesterday/);
    await phone.tapButton('Share scorecard');
    await captureScreen(phone, `scorecard-${formatId}`);
    const { bytes } = await readSharedFile(phone, 'Share picture');
    await writeFile(`screenshots/scorecard-${formatId}.shared.png`, bytes);
  });
}
