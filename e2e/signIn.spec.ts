import { generateEmail } from '../dev/testing/testAccount';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account opens on an empty Home', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn(generateEmail());

  await phone.tapButton('Get started');
  await expect(phone.getText('Choose one.')).toHaveCount(3);
  await phone.fillField('Name', 'Robin');
  for (const option of ['Barebow', 'Beginner', 'Left-handed'])
    await phone.chooseOption(option);
  await phone.tapButton('Get started');

  await expect(phone.getHeading('Welcome, Robin')).toBeVisible();
  await expect(phone.getButton('Score your first round')).toBeVisible();
  await phone.openTab('Score');
  await expect(phone.getHeading('No rounds yet')).toBeVisible();
  await phone.tapButton('Score your first round');
  await expect(phone.getText('Add your bows in the Garage')).toBeVisible();
});

test('a wrong code gets a plain error, and a new code signs in', async ({
  openPhone,
  account,
}) => {
  const phone = await openPhone();
  phone.expectConsoleError(/status of 400/);
  await phone.requestSignInCode(` ${account.email.toUpperCase()} `);
  const firstCode = await phone.readSignInCode(account.email);

  await phone.fillField('Code', firstCode === '000000' ? '000001' : '000000');
  await phone.tapButton('Sign in');
  await expect(phone.getText('That code is not right')).toBeVisible();

  await phone.tapButton('Send a new code');
  await expect(phone.getText('A new code is on its way')).toBeVisible();
  await phone.fillField('Code', await phone.readSignInCode(account.email));
  await phone.tapButton('Sign in');
  await expect(phone.getHeading('Welcome, Robin Fletcher')).toBeVisible();
});

test('unsynced work survives sign-out and is hidden from a second account', async ({
  phone,
  account,
  createAccount,
  openPhone,
}) => {
  await phone.setOffline(true);
  await phone.startRound('Keypad');
  await phone.pressKeys(['9', '8']);
  await phone.tapButton('Back');
  await phone.signOut();
  await expect(phone.getButton('Send code')).toBeVisible();
  await phone.setOffline(false);

  await phone.signIn((await createAccount({ name: 'Second Archer' })).email);
  await expect(phone.getHeading('Welcome, Second Archer')).toBeVisible();
  await phone.signOut();

  await phone.signIn(account.email);
  await phone.waitUntilSynced();
  const secondPhone = await openPhone(account);
  await expect(
    secondPhone.getByRole('group', '17, 2 / 60 arrows'),
  ).toBeVisible();
});

test('the dev panel signs in to a demo account, and `device` is another phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ viewport: { width: 1100, height: 900 } });
  await phone.tapButton(/^Maya Lindqvist/);
  await expect(phone.getButton('Repeat last round')).toBeVisible();

  await phone.page.goto('/?device=Second');
  await expect(phone.getButton('Send code')).toBeVisible();
});

test('unreadable tokens lead to sign-in', async ({ phone }) => {
  phone.expectConsoleError(/SyntaxError/);
  await phone.page.evaluate(() => localStorage.setItem('Browser/tokens', '{'));
  await phone.page.reload();
  await expect(phone.getButton('Send code')).toBeVisible();
});
