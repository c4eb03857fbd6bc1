import { and, desc, eq, gt, ne, sql, type Column } from 'drizzle-orm';
import {
  LINK_LIMITS,
  type Link,
  type LinkRole,
  type RevokedLink,
} from '../../core/protocol/links';
import { isActiveLinkOf, isLinkOf } from '../auth/accessPolicy';
import type { Queryable } from '../db/database';
import { blocks, links, messages } from '../db/schema/links';
import { profiles } from '../db/schema/profiles';
import type { BaseDependencies } from '../dependencies';
import { getLiveStatus, getPeerRole } from './linkRows';

const PREVIEW_LENGTH = 120;

const PEER_COLUMNS = {
  id: profiles.id,
  name: profiles.name,
  bowType: profiles.bowType,
  level: profiles.level,
};

function selectBySide(accountId: string, ifIssuer: Column, ifRedeemer: Column) {
  return sql`case when ${links.issuerId} = ${accountId} then ${ifIssuer} else ${ifRedeemer} end`;
}

function isPeerProfile(accountId: string) {
  return eq(
    profiles.ownerId,
    selectBySide(accountId, links.redeemerId, links.issuerId),
  );
}

/** The active links in which `accountId` has `role`, in one query. */
export async function listLinks(
  { database, getNow }: BaseDependencies,
  accountId: string,
  role?: LinkRole,
): Promise<Link[]> {
  const isLinkMessage = eq(messages.linkId, links.id);
  const readSequence = selectBySide(
    accountId,
    links.issuerReadSequence,
    links.redeemerReadSequence,
  );
  const rows = await database
    .select({
      link: links,
      peer: PEER_COLUMNS,
      lastMessage: {
        senderId: messages.senderId,
        body: messages.body,
        attachmentType: messages.attachmentType,
        sentAt: messages.sentAt,
      },
      unreadCount: database.$count(
        messages,
        and(
          isLinkMessage,
          gt(messages.sequence, readSequence),
          ne(messages.senderId, accountId),
        ),
      ),
    })
    .from(links)
    .innerJoin(profiles, isPeerProfile(accountId))
    .leftJoin(
      messages,
      and(isLinkMessage, eq(messages.sequence, links.lastSequence)),
    )
    .where(isActiveLinkOf(accountId, role))
    .orderBy(
      desc(sql`greatest(${messages.sentAt}, ${links.linkedAt})`),
      links.id,
    );
  return rows.map(({ link, lastMessage, ...row }) => ({
    ...row,
    id: link.id,
    peerRole: getPeerRole(link, accountId),
    linkedAt: link.linkedAt,
    liveStatus: getLiveStatus(link, getNow()),
    lastMessage: lastMessage && {
      ...lastMessage,
      preview: [...lastMessage.body].slice(0, PREVIEW_LENGTH).join(''),
    },
  }));
}

/** Blocked peers come first. */
export async function listRevokedLinks(
  database: Queryable,
  accountId: string,
): Promise<RevokedLink[]> {
  const rows = await database
    .select({ link: links, peer: PEER_COLUMNS, block: blocks })
    .from(links)
    .innerJoin(profiles, isPeerProfile(accountId))
    .leftJoin(
      blocks,
      and(eq(blocks.blockerId, accountId), eq(blocks.blockedId, profiles.id)),
    )
    .where(and(isLinkOf(accountId), eq(links.status, 'revoked')))
    .orderBy(blocks.blockerId, desc(links.linkedAt))
    .limit(LINK_LIMITS.maxLinkCount);
  return rows.map(({ link, peer, block }) => ({
    id: link.id,
    peer,
    peerRole: getPeerRole(link, accountId),
    isBlocked: block !== null,
  }));
}
