import { and, desc, eq, gt } from 'drizzle-orm';
import { getOffsetTimestamp } from '../../core/durations';
import type { DeviceSession } from '../../core/protocol/account';
import { ServiceError } from '../../core/protocol/errors';
import type { Caller } from '../auth/authentication';
import { REFRESH_TOKEN_LIFETIME_MS } from '../auth/sessions';
import type { ServerContext } from '../context';
import { sessions } from '../db/schema/accounts';

export function listDeviceSessions(
  { database, getNow }: ServerContext,
  { accountId, sessionId }: Caller,
): Promise<DeviceSession[]> {
  const { id, deviceName, createdAt, lastUsedAt } = sessions;
  const isCurrent = eq(id, sessionId).mapWith(Boolean);
  const cutoff = getOffsetTimestamp(getNow(), -REFRESH_TOKEN_LIFETIME_MS);
  return database
    .select({ id, deviceName, createdAt, lastUsedAt, isCurrent })
    .from(sessions)
    .where(and(eq(sessions.accountId, accountId), gt(lastUsedAt, cutoff)))
    .orderBy(desc(isCurrent), desc(lastUsedAt));
}

export async function revokeDeviceSession(
  { database, realtime }: ServerContext,
  accountId: string,
  sessionId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.accountId, accountId)));
  if (!rowCount)
    throw new ServiceError('not_found', 'The caller has no session of this id');
  realtime.disconnectSession(sessionId);
}
