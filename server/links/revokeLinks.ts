import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { assertFound, isBlock, isLinkOf } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import { assignments, blocks, links, type LinkRow } from '../db/schema/links';
import { matches } from '../db/schema/matches';
import type { BaseDependencies } from '../dependencies';
import { getPeerId, listMemberIds, lockAccounts } from './linkRows';

/** Finds a revoked link too: removing an archer must not stop them from blocking or reporting. */
export async function getOwnLink(
  database: Queryable,
  accountId: string,
  linkId: string,
): Promise<LinkRow> {
  const [link] = await database
    .select()
    .from(links)
    .where(and(eq(links.id, linkId), isLinkOf(accountId)));
  assertFound(link);
  return link;
}

/** Also ends their live sessions and deletes their open assignments. Returns the links. */
async function revokeMatchingLinks(
  transaction: Queryable,
  condition: SQL | undefined,
): Promise<LinkRow[]> {
  const revokedLinks = await transaction
    .update(links)
    .set({ status: 'revoked', liveStatus: null })
    .where(and(eq(links.status, 'active'), condition))
    .returning();
  const linkIds = revokedLinks.map(link => link.id);
  await transaction
    .delete(assignments)
    .where(
      and(inArray(assignments.linkId, linkIds), eq(assignments.status, 'open')),
    );
  return revokedLinks;
}

/** The deadline sweep cancels the expired challenges and notifies both players. */
async function expireChallenges(
  transaction: Queryable,
  link: LinkRow,
  now: Date,
): Promise<void> {
  await transaction
    .update(matches)
    .set({ deadlineAt: now.toISOString() })
    .where(
      and(
        eq(matches.status, 'waiting'),
        inArray(matches.hostId, listMemberIds(link)),
        inArray(matches.guestId, listMemberIds(link)),
      ),
    );
}

export function revokeLink(
  { database, getNow }: BaseDependencies,
  link: LinkRow,
): Promise<void> {
  return database.transaction(async transaction => {
    await revokeMatchingLinks(transaction, eq(links.id, link.id));
    if (link.kind === 'friend')
      await expireChallenges(transaction, link, getNow());
  });
}

/** Returns the links that the block revoked. */
export function blockPeer(
  { database, getNow }: BaseDependencies,
  blockerId: string,
  link: LinkRow,
): Promise<LinkRow[]> {
  const blockedId = getPeerId(link, blockerId);
  return database.transaction(async transaction => {
    await lockAccounts(transaction, listMemberIds(link));
    await transaction
      .insert(blocks)
      .values({ blockerId, blockedId })
      .onConflictDoNothing();
    await expireChallenges(transaction, link, getNow());
    return revokeMatchingLinks(
      transaction,
      and(isLinkOf(blockerId), isLinkOf(blockedId)),
    );
  });
}

export async function unblockPeer(
  database: Queryable,
  blockerId: string,
  link: LinkRow,
): Promise<void> {
  await database
    .delete(blocks)
    .where(isBlock(blockerId, getPeerId(link, blockerId)));
}
