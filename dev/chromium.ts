import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { CommandError } from '../server/command';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium at `CHROMIUM_PATH`, or the first one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new CommandError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath };
}
