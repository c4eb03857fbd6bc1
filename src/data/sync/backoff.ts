import { MINUTE_MS, SECOND_MS } from '../../../core/durations';

/** The delay before the next attempt: 1 s after the first failure, doubling up to 1 min. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}
