import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

// Tests compare dates with today, so every process of a run gets one fixed-offset time zone in
// which midnight is at least an hour away. Workers evaluate this file again.
process.env.TEST_TIME_ZONE ??=
  new Date().getUTCHours() === 23 ? 'Etc/GMT+1' : 'UTC';
process.env.TZ = process.env.TEST_TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: [['list'], ['./e2e/screens/routeCoverage.ts']],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getChromiumLaunchOptions() },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 240_000 },
  ],
  webServer: {
    command: 'node --import tsx dev/startTestStack.ts',
    // Each named group becomes an upper-case environment variable of the tests.
    wait: {
      stdout:
        /web=(?<test_web_url>\S+) api=(?<test_api_url>\S+) database=(?<test_database_url>\S+)/,
    },
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
