import { delay } from 'es-toolkit';

/** Resolves to the first truthy result of `readValue`. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  { timeoutMs = 60_000, intervalMs = 50 } = {},
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`readValue returned no truthy value within ${timeoutMs} ms`);
}
