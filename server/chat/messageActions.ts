import { and, eq, lt } from 'drizzle-orm';
import type { Message, NewMessage } from '../../core/protocol/chat';
import { assertFound, isActiveLinkOf } from '../auth/accessPolicy';
import { getOnlyRow, type Queryable } from '../db/database';
import { links, messages, type LinkRow } from '../db/schema/links';
import type { BaseDependencies } from '../dependencies';
import { getReadSequenceField } from '../links/linkRows';
import { selectMessages } from './messageQueries';

/**
 * Stores a message, or returns the stored one that has its id. The link's row lock makes
 * sequences commit in order, and orders the message against a revocation.
 */
export function storeMessage(
  { database, getNow }: BaseDependencies,
  senderId: string,
  { linkId, id, body, attachment }: NewMessage,
): Promise<{ link: LinkRow; message: Message; isNew: boolean }> {
  return database.transaction(async transaction => {
    const isLink = eq(links.id, linkId);
    const [link] = await transaction
      .select()
      .from(links)
      .where(and(isLink, isActiveLinkOf(senderId)))
      .for('no key update');
    assertFound(link);
    const sequence = link.lastSequence + 1;
    await transaction
      .insert(messages)
      .values({
        linkId,
        sequence,
        id,
        senderId,
        body,
        attachmentType: attachment?.type,
        attachmentId: attachment?.id,
        sentAt: getNow().toISOString(),
      })
      .onConflictDoNothing();
    const message = await selectMessages(
      transaction,
      linkId,
      and(eq(messages.senderId, senderId), eq(messages.id, id)),
    ).then(getOnlyRow);
    const isNew = message.sequence === sequence;
    if (isNew) {
      if (attachment) assertFound(message[attachment.type]);
      await transaction
        .update(links)
        .set({ lastSequence: sequence })
        .where(isLink);
    }
    return { link, message, isNew };
  });
}

/** The read sequence never decreases, and never passes the last message. */
export async function markMessagesRead(
  database: Queryable,
  readerId: string,
  link: LinkRow,
  sequence: number,
): Promise<void> {
  const field = getReadSequenceField(link, readerId);
  const readSequence = Math.min(sequence, link.lastSequence);
  await database
    .update(links)
    .set({ [field]: readSequence })
    .where(and(eq(links.id, link.id), lt(links[field], readSequence)));
}

export async function withdrawAttachment(
  database: Queryable,
  senderId: string,
  { linkId, attachmentId }: Record<'linkId' | 'attachmentId', string>,
): Promise<void> {
  const { rowCount } = await database
    .update(messages)
    .set({ attachmentId: null })
    .where(
      and(
        eq(messages.linkId, linkId),
        eq(messages.senderId, senderId),
        eq(messages.attachmentId, attachmentId),
      ),
    );
  assertFound(rowCount);
}
