import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import type { Queryable } from '../db/database';
import { mentalConversations } from '../db/schema/mental';

const MAX_LISTED_COUNT = 500;

export type ConversationRow = typeof mentalConversations.$inferSelect;

/** Every query names the owner: no coach link or other policy opens a conversation. */
export interface ConversationKey {
  ownerId: string;
  id: string;
}

export function matchConversation({ ownerId, id }: ConversationKey) {
  return and(
    eq(mentalConversations.ownerId, ownerId),
    eq(mentalConversations.id, id),
  );
}

/** Inside a transaction, the row stays locked until it ends. */
export async function getConversation(
  database: Queryable,
  key: ConversationKey,
): Promise<ConversationRow> {
  const [row] = await database
    .select()
    .from(mentalConversations)
    .where(matchConversation(key))
    .for('update');
  if (!row)
    throw new ServiceError('not_found', `No conversation has id ${key.id}`);
  return row;
}

/** The conversations in which the archer has written, newest first. */
export function listConversations(
  database: Queryable,
  ownerId: string,
  limit = MAX_LISTED_COUNT,
) {
  const { id, topic, preview, outcome, updatedAt } = mentalConversations;
  return database
    .select({ id, topic, outcome, updatedAt, preview: sql<string>`${preview}` })
    .from(mentalConversations)
    .where(and(eq(mentalConversations.ownerId, ownerId), isNotNull(preview)))
    .orderBy(desc(updatedAt))
    .limit(limit);
}

export async function deleteConversation(
  database: Queryable,
  key: ConversationKey,
): Promise<void> {
  await database.delete(mentalConversations).where(matchConversation(key));
}
