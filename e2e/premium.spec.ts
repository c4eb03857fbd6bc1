import { expect, test } from './support/fixtures';

test('the paywall follows a refused, a slow and an expired purchase', async ({
  openPhone,
  account,
}) => {
  const phone = await openPhone({
    ...account,
    viewport: { width: 1100, height: 900 },
  });
  await expect(phone.getButton(/^Arena.*Premium$/)).toBeVisible();
  await phone.openTab('Train');
  await expect(phone.getButton(/Premium$/)).toHaveText([
    /^Form capture/,
    /^Training plan/,
    /^AI coach/,
    /^AI tools/,
  ]);
  await phone.openTab('Profile');
  await phone.tapButton(/^Premium/);
  await phone.tapButton('Restore purchase');
  await expect(
    phone.getText('no active subscription to restore'),
  ).toBeVisible();

  await phone.chooseOption('Refuse');
  await phone.tapButton('Subscribe');
  await expect(
    phone.getText('The store says: Your payment method was declined.'),
  ).toBeVisible();

  await phone.chooseOption('Delay');
  await phone.tapButton('Subscribe');
  await expect(phone.getText('Waiting for the store')).toBeVisible();
  await expect(phone.getText(/^Active until/)).toBeVisible();

  await phone.tapButton('Expire the purchase');
  await expect(phone.getText(/^Ended on/)).toBeVisible();
  await expect(phone.getButton('Subscribe')).toBeVisible();
});
