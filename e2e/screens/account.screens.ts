import { generateEmail } from '../../dev/testing/testAccount';
import { captureScreen, expect, test } from './fixtures';

test('sign-in and onboarding', async ({ phone }) => {
  await phone.signOut();
  await captureScreen(phone, 'auth-sign-in');
  const email = generateEmail();
  await phone.requestSignInCode(email);
  await captureScreen(phone, 'auth-code');
  await phone.fillField('Code', await phone.readSignInCode(email));
  phone.expectConsoleError(/ERR_FAILED/);
  await phone.page.route('**/sync', route => route.abort());
  await phone.tapButton('Sign in');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen(phone, 'auth-first-sync-error');
  await phone.page.unrouteAll();
  await phone.page.reload();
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
  await phone.tapButton('Restore purchase');
  await expect(phone.getText('no active subscription')).toBeVisible();
  await captureScreen(phone, 'paywall-error');
  await phone.tapButton('Subscribe');
  await expect(phone.getText(/^Active until/)).toBeVisible();
  await captureScreen(phone, 'paywall-active');
});

test('profile form', async ({ phone }) => {
  await phone.openTab('Profile');
  await phone.tapButton(/^Robin Fletcher/);
  await captureScreen(phone, 'profile-form');
});
