import { lt } from 'drizzle-orm';
import { getOffsetTimestamp } from '../../core/durations';
import { rateLimits, sessions, signInCodes } from '../db/schema/accounts';
import type { BaseDependencies } from '../dependencies';
import { REFRESH_TOKEN_LIFETIME_MS } from './sessions';

export async function deleteExpiredAuthRows({
  database,
  getNow,
}: BaseDependencies): Promise<void> {
  const now = getNow().toISOString();
  const sessionCutoff = getOffsetTimestamp(
    getNow(),
    -REFRESH_TOKEN_LIFETIME_MS,
  );
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.windowEndsAt, now));
  await database.delete(sessions).where(lt(sessions.lastUsedAt, sessionCutoff));
}
