import { test as base, expect } from '@playwright/test';
import { createSignedInState } from '../../dev/testing/signedInState';
import { createTestAccount } from '../../dev/testing/testAccount';
import { connectDatabase } from '../../server/db/database';
import { createLogger } from '../../server/logger';
import { removeFeaturesAbsentFromHermes } from './hermesLimits';
import { Phone } from './phone';

export { expect };

const LOOPBACK_URL =
  /^(blob:|data:|(http|ws):\/\/(127\.0\.0\.1|localhost)[:/])/;

async function createStorageState(email) {
  const origin = process.env.TEST_WEB_URL;
  const response = await fetch(
    `${origin}/dev/sign-in?${new URLSearchParams({ email })}`,
    { method: 'POST' },
  );
  return createSignedInState(origin, await response.json());
}

export const test = base.extend({
  /** The server's dependencies, for arranging data through the real write path. */
  dependencies: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provideFixture) => {
      const logger = createLogger('warn');
      const database = connectDatabase(process.env.TEST_DATABASE_URL, logger);
      await provideFixture({ database, logger, getNow: () => new Date() });
      await database.$client.end();
    },
    { scope: 'worker' },
  ],

  /** Creates an account that has finished onboarding. Resolves to `{ email, accountId }`. */
  createAccount: async ({ dependencies }, provideFixture) => {
    await provideFixture(options => createTestAccount(dependencies, options));
  },

  /**
   * Opens a phone with empty storage, signed in as `email` if one is given.
   * A console error or a request beyond loopback on any phone fails the test.
   */
  openPhone: async ({ browser }, provideFixture, testInfo) => {
    const phones = [];
    const violations = [];

    await provideFixture(
      async ({ email = null, viewport = { width: 360, height: 640 } } = {}) => {
        const context = await browser.newContext({
          baseURL: process.env.TEST_WEB_URL,
          viewport,
          hasTouch: true,
          storageState: email ? await createStorageState(email) : undefined,
        });
        context.setDefaultTimeout(20_000);
        await context.addInitScript(removeFeaturesAbsentFromHermes);
        const phone = new Phone(await context.newPage());
        const checkUrl = target => {
          if (!LOOPBACK_URL.test(target.url()))
            violations.push(`Request to ${target.url()}`);
        };
        context.on('request', checkUrl);
        phone.page.on('websocket', checkUrl);
        phone.page.on('pageerror', error => violations.push(error.stack));
        phone.page.on('console', message => {
          const isExpected = phone.expectedErrors.some(pattern =>
            pattern.test(message.text()),
          );
          if (message.type() === 'error' && !isExpected)
            violations.push(message.text());
        });
        phones.push(phone);
        await phone.page.goto('/');
        return phone;
      },
    );

    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed') {
        await page.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await page.context().close();
    }
    expect(violations).toEqual([]);
  },

  account: async ({ createAccount }, provideFixture) =>
    provideFixture(await createAccount()),

  /** A phone on Home, signed in to the new, empty `account`. */
  phone: async ({ openPhone, account }, provideFixture) => {
    const phone = await openPhone(account);
    await expect(phone.getHeading('Home')).toBeVisible();
    await provideFixture(phone);
  },
});
