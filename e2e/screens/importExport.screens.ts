import { writeFile } from 'node:fs/promises';
import { STANDARD_FORMATS } from '../../core/scoring';
import { DEMO_ARCHERS } from '../../dev/demo/demoArchers';
import { saveRounds } from '../../dev/demo/saveRounds';
import { simulateHistory } from '../../dev/demo/seedDemoAccounts';
import { createNinesSheet } from '../../dev/testing/scoreFiles';
import { chooseFile, readSharedFile } from '../support/importExport';
import { captureScreen, expect, test } from './fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('import', async ({ phone }) => {
  await phone.openTabRow('Profile', 'Import scores');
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

test('import questions', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount({ bowType: 'compound' }));
  const sheet = `Date,Distance,Arrows\n${'2024-03-14,18 m,10 10 9\n'.repeat(20)}`;
  await phone.openTabRow('Profile', 'Import scores');
  await chooseFile(phone, 'Winter.csv', sheet);
  await expect(phone.getHeading('Which ring scored 10?')).toBeVisible();
  await captureScreen(phone, 'import-ten-ring');
  await phone.tapButton('Only the inner ten');
  await phone.tapButton('Import 1 round');
  await phone.tapButton('Done');
  await phone.getButton(/^Winter\.csv/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'import-history');

  const correctedSheet = `${sheet.replace('10 9', 'X 10')},,9 11 9\n,,3 2 M 5`;
  await chooseFile(phone, 'Winter.csv', correctedSheet);
  await expect(phone.getText('Yours has 580 points')).toBeVisible();
  await captureScreen(phone, 'import-similar-round');
  await phone.tapButton('It is a different round');
  await expect(phone.getButton('Import 1 round')).toBeVisible();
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
