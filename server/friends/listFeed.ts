import { and, desc, eq, gt, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../core/protocol/primitives';
import {
  removePrivateFields,
  SCORED_ROUND_COLUMNS,
} from '../academy/roundQueries';
import { isActiveLinkOf } from '../auth/accessPolicy';
import { IS_ATTACHED_ROUND } from '../chat/messageQueries';
import type { Queryable } from '../db/database';
import { links, messages } from '../db/schema/links';
import { profiles } from '../db/schema/profiles';
import { rounds } from '../db/schema/rounds';

const PAGE_SIZE = 15;
const CURSOR_SEPARATOR = '_';

const cursorSchema = z.tuple([timestampSchema, idSchema]);

function isAfterCursor(cursor: string) {
  const [sentAt, roundId] = cursorSchema.parse(cursor.split(CURSOR_SEPARATOR));
  return sql`(${messages.sentAt}, ${messages.attachmentId}) < (${sentAt}, ${roundId})`;
}

/** The rounds that friends sent to `readerId`. A round that was sent twice appears once. */
export async function listFeed(
  database: Queryable,
  readerId: string,
  cursor?: string,
) {
  const laterMessages = alias(messages, 'later_messages');
  const laterShares = database
    .select({ id: laterMessages.id })
    .from(laterMessages)
    .where(
      and(
        eq(laterMessages.linkId, messages.linkId),
        eq(laterMessages.senderId, messages.senderId),
        eq(laterMessages.attachmentId, messages.attachmentId),
        gt(laterMessages.sequence, messages.sequence),
      ),
    );
  const rows = await database
    .select({
      ...SCORED_ROUND_COLUMNS,
      archerId: messages.senderId,
      name: profiles.name,
      comment: messages.body,
      sharedAt: messages.sentAt,
    })
    .from(links)
    .innerJoin(messages, eq(messages.linkId, links.id))
    .innerJoin(rounds, IS_ATTACHED_ROUND)
    .innerJoin(profiles, eq(profiles.ownerId, messages.senderId))
    .where(
      and(
        isActiveLinkOf(readerId, 'friend'),
        ne(messages.senderId, readerId),
        notExists(laterShares),
        cursor === undefined ? undefined : isAfterCursor(cursor),
      ),
    )
    .orderBy(desc(messages.sentAt), desc(messages.attachmentId))
    .limit(PAGE_SIZE);
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(row => ({ ...row, round: removePrivateFields(row.round) })),
    nextCursor: lastRow
      ? [lastRow.sharedAt, lastRow.round.id].join(CURSOR_SEPARATOR)
      : null,
  };
}
