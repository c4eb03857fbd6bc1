import { MINUTE_MS } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import type { ServerDependencies } from '../dependencies';

/**
 * Returns a function that counts one request of an account, and throws `rate_limited` past
 * `maxAccountRequestsPerMinute`. It protects this process, so it counts in memory and costs no query.
 */
export function createRequestLimiter({
  maxAccountRequestsPerMinute,
  getNow,
}: ServerDependencies): (accountId: string) => void {
  const requestCounts = new Map<string, number>();
  let windowStartMs = 0;

  return accountId => {
    const nowMs = getNow().getTime();
    if (Math.abs(nowMs - windowStartMs) >= MINUTE_MS) {
      windowStartMs = nowMs;
      requestCounts.clear();
    }
    const requestCount = (requestCounts.get(accountId) ?? 0) + 1;
    requestCounts.set(accountId, requestCount);
    if (requestCount > maxAccountRequestsPerMinute) {
      throw new ServiceError(
        'rate_limited',
        `An account may send ${maxAccountRequestsPerMinute} requests a minute`,
      );
    }
  };
}
