import { generateEmail } from '../dev/testing/testAccount';
import { expect, test } from './support/fixtures';

async function createProfile(phone, options) {
  await phone.signIn(generateEmail());
  await phone.fillField('Name', 'Robin');
  for (const option of options) await phone.chooseOption(option);
  await phone.tapButton('Get started');
  await expect(phone.getHeading('Welcome, Robin')).toBeVisible();
}

test('a compound archer starts in yards, and the choice of the inner ten is remembered', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createProfile(phone, ['Compound', 'Club', 'Right-handed', 'Imperial']);
  await phone.setOffline(true);
  const innerTenSwitch = phone.getByRole('switch', /^Inner ten/);

  await phone.tapButton('Score your first round');
  await expect(innerTenSwitch).toBeInViewport({ ratio: 1 });
  await expect(innerTenSwitch).not.toBeChecked();
  await innerTenSwitch.click();
  await phone.tapButton('Start round');
  await expect(phone.getButton('Undo')).toBeVisible();
  await phone.tapButton('Back');

  await phone.startRound('Custom');
  await expect(phone.getHeading(/^Custom 20\syd$/)).toBeVisible();
  await phone.tapButton('Back');

  await phone.tapButton('New round');
  await phone.chooseOption('Indoor 18 m');
  await expect(innerTenSwitch).toBeChecked();
});

test('a barebow archer is advised to adjust the aim, not a sight', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await createProfile(phone, ['Barebow', 'Beginner', 'Left-handed']);
  await phone.startRound();
  for (const offset of [0, 0.05, -0.05, 0, 0.05, -0.05])
    await phone.tapFace(0.3 + offset, offset);

  await phone.tapButton(/^Adjust aim/);
  await expect(
    phone.getText(/cm right on the face.*the other way/),
  ).toBeVisible();
  await expect(phone.getText(/sight/)).toHaveCount(0);
  await phone.tapDialogButton('I changed my aim');
  await expect(phone.getButton(/^Adjust aim/)).toBeHidden();

  const toast = phone.getText('Change of aim noted');
  await expect(toast).toBeVisible();
  await phone.tapButton('Back');
  // The timeout is below the toast's duration of 6 s.
  await expect(toast).toBeHidden({ timeout: 3000 });
});
