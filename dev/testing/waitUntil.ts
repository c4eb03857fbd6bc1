import { delay } from 'es-toolkit';

/** Above the longest retry backoff of the app, which the fault tests wait for. */
const DEFAULT_TIMEOUT_MS = 180_000;

/** Resolves to the first truthy result of `readValue`. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, intervalMs = 50 } = {},
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(
    `readValue returned no truthy value within timeoutMs ${timeoutMs}: ${readValue}`,
  );
}
