import { and, eq, or, type Placeholder, type SQL } from 'drizzle-orm';
import type { Attachment } from '../../core/protocol/chat';
import { ServiceError } from '../../core/protocol/errors';
import type { LinkRole } from '../../core/protocol/links';
import type { Queryable } from '../db/database';
import { blocks, links, messages, type LinkRow } from '../db/schema/links';

// Every decision on who may read whose records, and who may contact whom.

/** A refusal is `not_found`, so that it does not reveal that a record exists. */
export function assertFound(value: unknown): asserts value {
  if (!value) throw new ServiceError('not_found', 'No such record');
}

/** Matches revoked links too, so it grants no access to records or messages. */
export function isLinkOf(accountId: string | Placeholder): SQL | undefined {
  return or(eq(links.issuerId, accountId), eq(links.redeemerId, accountId));
}

/** Matches the active links in which `accountId` has `role`; by default, any role. */
export function isActiveLinkOf(
  accountId: string | Placeholder,
  role?: LinkRole,
): SQL | undefined {
  const roleConditions = {
    coach: and(eq(links.kind, 'coach'), eq(links.issuerId, accountId)),
    student: and(eq(links.kind, 'coach'), eq(links.redeemerId, accountId)),
    friend: and(eq(links.kind, 'friend'), isLinkOf(accountId)),
  };
  return and(
    eq(links.status, 'active'),
    role ? roleConditions[role] : isLinkOf(accountId),
  );
}

export async function getActiveLink(
  database: Queryable,
  accountId: string,
  linkId: string,
  role?: LinkRole,
): Promise<LinkRow> {
  const [link] = await database
    .select()
    .from(links)
    .where(and(eq(links.id, linkId), isActiveLinkOf(accountId, role)));
  assertFound(link);
  return link;
}

/** Whether `accountId` is the `role` of `peerId` in an active link. */
export async function hasLinkRole(
  database: Queryable,
  accountId: string,
  role: LinkRole,
  peerId: string,
): Promise<boolean> {
  const isMatch = and(isActiveLinkOf(accountId, role), isLinkOf(peerId));
  return accountId !== peerId && (await database.$count(links, isMatch)) > 0;
}

async function canReadArcher(
  database: Queryable,
  readerId: string,
  archerId: string,
): Promise<boolean> {
  return (
    readerId === archerId || hasLinkRole(database, readerId, 'coach', archerId)
  );
}

/** An archer's rounds, dashboard, form reports and videos are open to them and their coaches. */
export async function assertCanReadArcher(
  database: Queryable,
  readerId: string,
  archerId: string,
): Promise<void> {
  assertFound(await canReadArcher(database, readerId, archerId));
}

/** `shared` covers the one record, without the owner's notes or figures from other records. */
export type ReadAccess = 'full' | 'shared';

/** Beyond `assertCanReadArcher`, a record is open to a friend to whom its owner sent it. */
export async function getReadAccess(
  database: Queryable,
  readerId: string,
  { type, id, ownerId }: Attachment & { ownerId: string },
): Promise<ReadAccess> {
  if (await canReadArcher(database, readerId, ownerId)) return 'full';
  const [message] = await database
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(links, eq(links.id, messages.linkId))
    .where(
      and(
        isActiveLinkOf(readerId),
        eq(messages.senderId, ownerId),
        eq(messages.attachmentType, type),
        eq(messages.attachmentId, id),
      ),
    )
    .limit(1);
  assertFound(message);
  return 'shared';
}

export function isBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** Those of the two accounts that have blocked the other. */
export async function listBlockerIds(
  database: Queryable,
  accountId: string,
  peerId: string,
): Promise<string[]> {
  const rows = await database
    .select()
    .from(blocks)
    .where(or(isBlock(accountId, peerId), isBlock(peerId, accountId)));
  return rows.map(row => row.blockerId);
}

export async function assertNotBlocked(
  database: Queryable,
  accountId: string,
  peerId: string,
): Promise<void> {
  assertFound((await listBlockerIds(database, accountId, peerId)).length === 0);
}
