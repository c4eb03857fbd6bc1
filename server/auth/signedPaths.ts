import { z } from 'zod';
import { getOffsetTimestamp, MINUTE_MS } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import type { ServerDependencies } from '../dependencies';
import type { Caller } from './authentication';
import { calculateHmac, isEqualInConstantTime } from './hmac';
import { assertSessionActive } from './sessions';

const SIGNED_PATH_LIFETIME_MS = 15 * MINUTE_MS;
const SEPARATOR = '~';

export const signedQuerySchema = z.object({ token: z.string().default('') });

function createToken(
  tokenSecret: string,
  path: string,
  { accountId, sessionId }: Caller,
  expiresAt: string,
): string {
  const claims = [accountId, sessionId, expiresAt].join(SEPARATOR);
  const signature = calculateHmac(tokenSecret, 'path', `${path} ${claims}`);
  return `${claims}${SEPARATOR}${signature}`;
}

/** Adds a token that identifies `caller` on `path` alone, for a client that sends no headers. */
export function signPath(
  { tokenSecret, getNow }: ServerDependencies,
  path: string,
  caller: Caller,
): string {
  const expiresAt = getOffsetTimestamp(getNow(), SIGNED_PATH_LIFETIME_MS);
  const token = createToken(tokenSecret, path, caller, expiresAt);
  return `${path}?${new URLSearchParams({ token })}`;
}

/** Identifies the caller and checks the sign-in. The route must still check access. */
export async function authenticateSignedPath(
  { database, tokenSecret, getNow }: ServerDependencies,
  path: string,
  token: string,
): Promise<Caller> {
  const [accountId = '', sessionId = '', expiresAt = ''] =
    token.split(SEPARATOR);
  const caller = { accountId, sessionId };
  if (
    !isEqualInConstantTime(
      token,
      createToken(tokenSecret, path, caller, expiresAt),
    ) ||
    expiresAt <= getNow().toISOString()
  ) {
    throw new ServiceError(
      'unauthenticated',
      'token is missing, invalid or expired',
    );
  }
  await assertSessionActive(database, sessionId);
  return caller;
}
