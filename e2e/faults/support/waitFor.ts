import { delay } from 'es-toolkit';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 50;

/** Resolves to the result of `assertCondition` once it stops throwing; rethrows after the timeout. */
export async function waitFor(assertCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
