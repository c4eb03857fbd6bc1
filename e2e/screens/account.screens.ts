import { generateEmail } from '../../dev/testing/testAccount';
import { captureScreen, test } from './fixtures';

test('sign-in and onboarding', async ({ phone }) => {
  await phone.signOut();
  await captureScreen(phone, 'auth-sign-in');
  const email = generateEmail();
  await phone.requestSignInCode(email);
  await captureScreen(phone, 'auth-code');
  await phone.fillField('Code', await phone.readSignInCode(email));
  await phone.tapButton('Sign in');
  await phone.fillField('Name', 'Maximiliana Featherstonehaugh-Villanueva');
  for (const option of ['Barebow', 'Beginner'])
    await phone.chooseOption(option);
  await phone.tapButton('Get started');
  await captureScreen(phone, 'auth-onboarding');

  await phone.chooseOption('Left-handed');
  await phone.setOffline(true);
  await phone.tapButton('Get started');
  await captureScreen(phone, 'home-empty');
  await phone.tapButton(/^Saved on this phone/);
  await captureScreen(phone, 'sync-offline');
});

test('paywall', async ({ phone }) => {
  await phone.openTab('Profile');
  await phone.tapButton(/^Premium/);
  await captureScreen(phone, 'paywall');
});
