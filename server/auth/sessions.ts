import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { ServiceError } from '../../core/protocol/errors';
import { equalsAny, getOnlyRow, type Queryable } from '../db/database';
import {
  accounts,
  deletedAccountTokens,
  sessions,
} from '../db/schema/accounts';
import type { BaseDependencies, ServerDependencies } from '../dependencies';
import { verifyAccountProof } from './accountProof';
import {
  createRefreshToken,
  getSuccessor,
  hashRefreshToken,
  listPredecessorHashes,
} from './refreshTokens';

export const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

export interface Session {
  sessionId: string;
  accountId: string;
  email: string;
  refreshToken: string;
}

interface SignIn {
  email: string;
  deviceName?: string;
  accountProof?: string;
}

function matchRefreshTokenHash(hash: string) {
  return or(
    eq(sessions.refreshTokenHash, hash),
    eq(sessions.previousRefreshTokenHash, hash),
  );
}

/** Returns the id of the account of `email`, creating it if needed, with `newId` or a random id. */
export async function upsertAccount(
  { database, getNow }: BaseDependencies,
  email: string,
  newId?: string,
): Promise<string> {
  const account = await database
    .insert(accounts)
    .values({ id: newId, email, createdAt: getNow().toISOString() })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id })
    .then(getOnlyRow);
  return account.id;
}

export async function createSession(
  dependencies: ServerDependencies,
  { email, deviceName, accountProof = '' }: SignIn,
): Promise<Session> {
  const { database, tokenSecret, getNow } = dependencies;
  const accountId = await upsertAccount(
    dependencies,
    email,
    verifyAccountProof(tokenSecret, accountProof, email),
  );
  const refreshToken = createRefreshToken(tokenSecret);
  const now = getNow().toISOString();
  const { sessionId } = await database
    .insert(sessions)
    .values({
      accountId,
      deviceName,
      refreshTokenHash: hashRefreshToken(tokenSecret, refreshToken),
      createdAt: now,
      lastUsedAt: now,
    })
    .returning({ sessionId: sessions.id })
    .then(getOnlyRow);
  return { sessionId, accountId, email, refreshToken };
}

/**
 * Exchanges `refreshToken` for its successor. The successor is derived from the token,
 * so a retry after a lost response, or a delayed duplicate, yields the same one.
 */
export async function rotateRefreshToken(
  { database, tokenSecret, getNow }: ServerDependencies,
  refreshToken: string,
): Promise<Session> {
  const now = getNow();
  const hash = hashRefreshToken(tokenSecret, refreshToken);
  const successor = getSuccessor(tokenSecret, refreshToken);
  const expiryCutoff = getOffsetTimestamp(now, -REFRESH_TOKEN_LIFETIME_MS);
  const updateSession = (isMatch: SQL | undefined) =>
    database
      .update(sessions)
      .set({
        refreshTokenHash: hashRefreshToken(tokenSecret, successor),
        previousRefreshTokenHash: hash,
        lastUsedAt: now.toISOString(),
      })
      .from(accounts)
      .where(
        and(
          isMatch,
          gt(sessions.lastUsedAt, expiryCutoff),
          eq(accounts.id, sessions.accountId),
        ),
      )
      .returning({
        sessionId: sessions.id,
        accountId: sessions.accountId,
        email: accounts.email,
      })
      .then(rows => rows.at(0));
  const session =
    (await updateSession(matchRefreshTokenHash(hash))) ??
    // A restored database holds an earlier token of the session.
    (await updateSession(
      equalsAny(
        sessions.refreshTokenHash,
        listPredecessorHashes(tokenSecret, refreshToken),
      ),
    ));
  if (session) return { ...session, refreshToken: successor };

  const isDeletedToken = eq(deletedAccountTokens.refreshTokenHash, hash);
  if (await database.$count(deletedAccountTokens, isDeletedToken)) {
    throw new ServiceError(
      'account_deleted',
      'refreshToken belongs to a deleted account',
    );
  }
  throw new ServiceError(
    'session_expired',
    'refreshToken is unknown, revoked or expired',
  );
}

/** Returns the id of the revoked session, or null if `refreshToken` has none. */
export async function revokeSession(
  { database, tokenSecret }: ServerDependencies,
  refreshToken: string,
): Promise<string | null> {
  const [session] = await database
    .delete(sessions)
    .where(matchRefreshTokenHash(hashRefreshToken(tokenSecret, refreshToken)))
    .returning({ id: sessions.id });
  return session?.id ?? null;
}

/** For each of `sessionIds`, null if the session is active, and otherwise the error to refuse it with. */
export async function checkSessions(
  database: Queryable,
  sessionIds: readonly string[],
): Promise<(ServiceError | null)[]> {
  const rows = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(equalsAny(sessions.id, sessionIds));
  const activeIds = new Set(rows.map(row => row.id));
  return sessionIds.map(sessionId =>
    activeIds.has(sessionId)
      ? null
      : new ServiceError('unauthenticated', 'The session is revoked'),
  );
}

export async function assertSessionActive(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  const [error] = await checkSessions(database, [sessionId]);
  if (error) throw error;
}
