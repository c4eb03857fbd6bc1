import { randomUUID } from 'node:crypto';
import { DAY_MS, getOffsetTimestamp } from '../../../core/durations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { grantPremium } from '../premium';
import { assertPremium } from '../premiumStatus';
import { refusingPurchaseVerifier } from '../purchaseVerifier';

let backend;
let account;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  account = await backend.createAccount();
});
afterAll(() => backend.stop());

async function submitReceipt(sender, id, dayCount) {
  const expiresAt = getOffsetTimestamp(
    backend.dependencies.getNow(),
    dayCount * DAY_MS,
  );
  const receipt = JSON.stringify({ id, expiresAt });
  return (await sender.sendRequest('POST /billing/purchases', { receipt }))
    .body;
}

const hasPremium = ({ accountId }) =>
  assertPremium(backend.dependencies, accountId).then(
    () => true,
    () => false,
  );

test('premium follows the receipt and ends with it', async () => {
  expect(await hasPremium(account)).toBe(false);
  await submitReceipt(account, randomUUID(), 30);
  expect(await hasPremium(account)).toBe(true);
  backend.advanceClock(31 * DAY_MS);
  expect(await hasPremium(account)).toBe(false);
});

test('a subscription serves one account', async () => {
  const subscriptionId = randomUUID();
  const otherAccount = await backend.createAccount();
  await submitReceipt(account, subscriptionId, 30);
  expect((await submitReceipt(otherAccount, subscriptionId, 30)).code).toBe(
    'purchase_in_use',
  );
  expect(await hasPremium(otherAccount)).toBe(false);
});

test('grants add up, and an expired receipt does not cancel them', async () => {
  const { database, getNow } = backend.dependencies;
  const now = getNow();
  await grantPremium(database, account.accountId, 10, now);
  await grantPremium(database, account.accountId, 5, now);
  expect(await submitReceipt(account, randomUUID(), -1)).toEqual({
    premiumUntil: getOffsetTimestamp(now, 15 * DAY_MS),
  });
});

test('a server without a store refuses every purchase', async () => {
  const production = await startTestBackend({
    overrides: { purchaseVerifier: refusingPurchaseVerifier },
  });
  const response = await submitReceipt(
    await production.createAccount(),
    randomUUID(),
    30,
  );
  await production.stop();
  expect(response.code).toBe('purchases_unavailable');
});
