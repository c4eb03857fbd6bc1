import { eq, sql } from 'drizzle-orm';
import { getOffsetTimestamp } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import { getOnlyRow } from '../db/database';
import { rateLimits } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { calculateHmac } from './hmac';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

function getCounterKey(
  tokenSecret: string,
  name: string,
  subject: string,
): string {
  return calculateHmac(tokenSecret, `rateLimit.${name}`, subject);
}

/**
 * Counts one request by `subject` (an email, an IP address or an account id) in a fixed
 * window that all processes share. Throws `rate_limited` past the limit.
 */
export async function enforceRateLimit(
  { database, tokenSecret, getNow }: ServerDependencies,
  { name, maxRequestCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const now = getNow();
  const isWindowOpen = sql`${rateLimits.windowEndsAt} > ${now.toISOString()}`;
  const { requestCount } = await database
    .insert(rateLimits)
    .values({
      key: getCounterKey(tokenSecret, name, subject),
      requestCount: 1,
      windowEndsAt: getOffsetTimestamp(now, windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        requestCount: sql`case when ${isWindowOpen} then ${rateLimits.requestCount} + 1 else 1 end`,
        windowEndsAt: sql`case when ${isWindowOpen} then ${rateLimits.windowEndsAt} else excluded.window_ends_at end`,
      },
    })
    .returning({ requestCount: rateLimits.requestCount })
    .then(getOnlyRow);

  if (requestCount > maxRequestCount) {
    throw new ServiceError(
      'rate_limited',
      `Rate limit ${name} allows ${maxRequestCount} requests in ${windowMs} ms`,
    );
  }
}

/** Reverts one call of `enforceRateLimit`, for a request that the server failed to serve. */
export async function refundRequest(
  { database, tokenSecret }: ServerDependencies,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ requestCount: sql`greatest(${rateLimits.requestCount} - 1, 0)` })
    .where(eq(rateLimits.key, getCounterKey(tokenSecret, name, subject)));
}
