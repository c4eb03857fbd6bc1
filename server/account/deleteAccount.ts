import { rm } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { linksChangedEvent } from '../../core/protocol/links';
import { getAccountMediaDirectory } from '../accountMedia';
import { isLinkOf } from '../auth/accessPolicy';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import {
  accounts,
  deletedAccountTokens,
  sessions,
  signInCodes,
} from '../db/schema/accounts';
import { formSessions } from '../db/schema/formAnalysis';
import { imports } from '../db/schema/imports';
import { links } from '../db/schema/links';
import { socketIoAttachments } from '../db/schema/realtime';
import { failImportJobs } from '../importExport/importing/importQueue';
import { publishDuelChanges } from '../matches/duelEvents';
import { removeAccountFromMatches } from '../matches/removeAccountFromMatches';

/** A running job cannot be removed. It holds no account data, and stops once no row names it. */
async function removeQueuedJobs(
  database: Queryable,
  table: typeof formSessions | typeof imports,
  accountId: string,
): Promise<void> {
  await database.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select ${table.jobId}::bigint from ${table}
      where ${table.ownerId} = ${accountId} and ${table.jobId} is not null
    ))
  `);
}

/** Replaces the sessions with their bare token hashes, and returns their ids. */
async function deleteSessions(
  transaction: Queryable,
  accountId: string,
): Promise<string[]> {
  const rows = await transaction
    .delete(sessions)
    .where(eq(sessions.accountId, accountId))
    .returning();
  const tokens = rows
    .flatMap(row =>
      compact([row.refreshTokenHash, row.previousRefreshTokenHash]),
    )
    .map(refreshTokenHash => ({ refreshTokenHash }));
  if (tokens.length > 0)
    await transaction.insert(deletedAccountTokens).values(tokens);
  return rows.map(row => row.id);
}

/** Returns the ids of the accounts that were linked. */
async function deleteLinks(
  transaction: Queryable,
  accountId: string,
): Promise<string[]> {
  const rows = await transaction
    .delete(links)
    .where(isLinkOf(accountId))
    .returning();
  return rows
    .filter(link => link.status === 'active')
    .map(link =>
      link.issuerId === accountId ? link.redeemerId : link.issuerId,
    );
}

/** The rows that no foreign key reaches are deleted here; all others cascade. */
async function deleteAccountRows(
  transaction: Queryable,
  { id, email }: Pick<typeof accounts.$inferSelect, 'id' | 'email'>,
): Promise<void> {
  await removeQueuedJobs(transaction, formSessions, id);
  await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
  await transaction
    .delete(socketIoAttachments)
    .where(
      sql`position(${Buffer.from(id)} in ${socketIoAttachments.payload}) > 0`,
    );
  await transaction.delete(accounts).where(eq(accounts.id, id));
}

export async function deleteAccount(
  { database, realtime, mediaDirectory, getNow }: ServerContext,
  accountId: string,
): Promise<void> {
  // A running import holds the account's row lock until it is interrupted.
  await removeQueuedJobs(database, imports, accountId);
  await failImportJobs(database, eq(imports.ownerId, accountId));

  const now = getNow();
  const effects = await database.transaction(async transaction => {
    const duelChanges = await removeAccountFromMatches(
      transaction,
      accountId,
      now,
    );
    // This lock holds back every insert that refers to the account.
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('update');
    if (!account) return null;
    const sessionIds = await deleteSessions(transaction, accountId);
    const peerIds = await deleteLinks(transaction, accountId);
    await deleteAccountRows(transaction, account);
    // Before the commit, so that a crash leaves no video without an account. A running
    // analysis can add a file while the directory is being emptied.
    await rm(getAccountMediaDirectory(mediaDirectory, accountId), {
      recursive: true,
      force: true,
      maxRetries: 3,
    });
    return { duelChanges, sessionIds, peerIds };
  });
  if (!effects) return;

  publishDuelChanges(realtime, effects.duelChanges, now);
  for (const peerId of effects.peerIds)
    realtime.emitToAccounts([peerId], linksChangedEvent, {});
  for (const sessionId of effects.sessionIds)
    realtime.disconnectSession(sessionId);
}
