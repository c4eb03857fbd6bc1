import { DEMO_ARCHERS } from '../dev/demo/demoArchers';
import { saveRounds } from '../dev/demo/saveRounds';
import { simulateHistory } from '../dev/demo/seedDemoAccounts';
import { expect, test } from './support/fixtures';
import { chooseFile, readSharedFile } from './support/importExport';

const SHEET = `Date;Distance;1;2;3
01/02/2024;18;X;9;8
01/02/2024;18;9;90;9
01/02/2024;18;7;7;M
`;

test('a sheet is previewed, imported to both phones and undone', async ({
  phone,
  account,
  openPhone,
}) => {
  const otherPhone = await openPhone(account);
  await phone.openTabRow('Profile', 'Import scores');
  await chooseFile(phone, 'Winter.csv', SHEET);
  await phone.tapButton(/^Day first/);
  await expect(phone.getText('1 Feb 2024 · 18 m · 6 arrows')).toBeVisible();
  await expect(phone.getText('“90” is not an arrow score.')).toBeVisible();

  await phone.tapButton('Import 1 round');
  await expect(phone.getText(/^Imported\./)).toBeVisible();
  await expect(otherPhone.getText(/^41/)).toBeVisible();

  await phone.tapButton('Done');
  await phone.tapButton(/^Winter\.csv/);
  await phone.tapButton('Undo import');
  await phone.tapDialogButton('Undo import');
  await expect(phone.getText('This import was undone.')).toBeVisible();
  await expect(otherPhone.getButton('Score your first round')).toBeVisible();
});

test('a round is shared as a picture, and an export restores it to another account', async ({
  account,
  createAccount,
  dependencies,
  openPhone,
}) => {
  const rounds = simulateHistory(
    { ...DEMO_ARCHERS[0], roundCount: 1 },
    new Date(),
  );
  rounds[0].fields.name = 'County open';
  await saveRounds(dependencies.database, account.accountId, rounds);
  const phone = await openPhone(account);
  await phone.tapButton(/County open/);
  await phone.tapButton('Share scorecard');
  const picture = await readSharedFile(phone, 'Share picture');
  expect(picture.bytes.toString('latin1', 1, 4)).toBe('PNG');
  expect(picture.bytes.length).toBeGreaterThan(20_000);

  await phone.tapButton('Back');
  await phone.openTabRow('Profile', 'Export your data');
  const zip = await readSharedFile(phone, 'Export and share');
  const newPhone = await openPhone(await createAccount());
  await newPhone.openTabRow('Profile', 'Import scores');
  await chooseFile(newPhone, zip.name, zip.bytes);
  await newPhone.tapButton('Import 1 round');
  await newPhone.tapButton('Done');
  await newPhone.openTab('Home');
  await expect(newPhone.getButton(/County open/)).toBeVisible();
});
