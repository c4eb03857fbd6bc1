import { expect, test } from './support/fixtures';

test('acceptance 10: a round scored offline appears on a second device', async ({
  phone,
  account,
  openPhone,
}) => {
  const secondPhone = await openPhone();
  await secondPhone.signIn(account.email);

  await phone.setOffline(true);
  await phone.startRound('Indoor 18 m', 'Keypad');
  await phone.pressKeys([...Array(59).fill('9'), 'M']);
  await expect(phone.getText('All arrows are in')).toBeVisible();
  await phone.tapButton('Close round');
  await expect(
    phone.getButton('Saved on this phone, waiting for a signal'),
  ).toBeVisible();
  await expect(secondPhone.getButton('Score your first round')).toBeVisible();

  await phone.setOffline(false);
  await phone.waitUntilSynced();
  await secondPhone.tapButton(/Indoor 18 m · Today.*531/);
  await expect(secondPhone.getByRole('group', '531, / 600')).toBeVisible();
  await expect(secondPhone.getByRole('group', 'Hits: 59')).toBeVisible();
});

test('a delete that missed arrows from another phone is explained and discarded', async ({
  phone,
  account,
  openPhone,
}) => {
  await phone.startRound('Keypad');
  await phone.pressKeys(['9']);
  const secondPhone = await openPhone(account);
  await expect(
    secondPhone.getByRole('group', '9, 1 / 60 arrows'),
  ).toBeVisible();

  await secondPhone.setOffline(true);
  await secondPhone.tapButton('Continue round');
  await secondPhone.tapButton('More actions');
  await secondPhone.tapDialogButton('Delete round');
  await secondPhone.tapDialogButton('Delete');
  await phone.pressKeys(['8']);
  await expect(phone.getByRole('group', '17, 2 / 60 arrows')).toBeVisible();
  await phone.tapButton('Back');
  await phone.waitUntilSynced();

  await secondPhone.setOffline(false);
  await expect(
    secondPhone.getByRole('group', '17, 2 / 60 arrows'),
  ).toBeVisible();
  await secondPhone.tapButton('A change could not be saved to your account');
  await expect(
    secondPhone.getText('Another phone added arrows to this round'),
  ).toBeVisible();
  await secondPhone.tapButton('Discard this change');
  await secondPhone.tapDialogButton('Discard');
  await expect(
    secondPhone.getHeading('Everything is saved to your account'),
  ).toBeVisible();
});

test('an end scored on two phones is flagged until one copy is removed or moved', async ({
  phone,
  account,
  openPhone,
}) => {
  await phone.startRound('Keypad');
  const secondPhone = await openPhone(account);
  await secondPhone.tapButton('Continue round');
  await secondPhone.setOffline(true);
  await secondPhone.pressKeys(['9', '9', '9', '7', '7', '7']);
  await phone.pressKeys(['9', '9', '9', '8', '8', '8']);
  await expect(phone.getByRole('group', '51, 6 / 60 arrows')).toBeVisible();
  await secondPhone.setOffline(false);

  await expect(phone.getText('End 1 was scored on two phones')).toBeVisible();
  await phone.getButton('End 1, arrow 1: 9').first().click();
  await phone.tapButton('Remove end');
  await phone.tapDialogButton('Remove end');
  await expect(phone.getText('End 2 was scored on two phones')).toBeVisible();
  await phone.tapButton('End 2, arrow 1: 7');
  await phone.tapButton('Keep both');

  await expect(secondPhone.getButton('End 3, arrow 1: 7')).toBeVisible();
  await expect(
    secondPhone.getByRole('group', '72, 9 / 60 arrows'),
  ).toBeVisible();
  await expect(secondPhone.getText('End 4 of 20')).toBeVisible();
});
