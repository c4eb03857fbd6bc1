import { captureScreen, test } from './fixtures';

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
