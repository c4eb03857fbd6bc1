import { and, desc, eq, lt, not, type SQL } from 'drizzle-orm';
import type { Message } from '../../core/protocol/chat';
import { removePrivateFields } from '../academy/roundQueries';
import type { Queryable } from '../db/database';
import { formReports, formSessions } from '../db/schema/formAnalysis';
import { messages } from '../db/schema/links';
import { rounds } from '../db/schema/rounds';

const PAGE_SIZE = 40;

export const IS_ATTACHED_ROUND = and(
  eq(messages.attachmentType, 'round'),
  eq(rounds.ownerId, messages.senderId),
  eq(rounds.id, messages.attachmentId),
  not(rounds.isDeleted),
);

const IS_ATTACHED_SESSION = and(
  eq(messages.attachmentType, 'formReport'),
  eq(formSessions.ownerId, messages.senderId),
  eq(formSessions.id, messages.attachmentId),
);

/** Newest first. Attachments are joined, not copied, so a card follows edits and deletion. */
export async function selectMessages(
  database: Queryable,
  linkId: string,
  condition: SQL | undefined,
): Promise<Message[]> {
  const rows = await database
    .select({
      message: messages,
      round: rounds,
      session: { id: formSessions.id, createdAt: formSessions.createdAt },
      report: {
        scores: formReports.scores,
        anchorPose: formReports.anchorPose,
      },
    })
    .from(messages)
    .leftJoin(rounds, IS_ATTACHED_ROUND)
    .leftJoin(formSessions, IS_ATTACHED_SESSION)
    .leftJoin(formReports, eq(formReports.sessionId, formSessions.id))
    .where(and(eq(messages.linkId, linkId), condition))
    .orderBy(desc(messages.sequence))
    .limit(PAGE_SIZE);
  return rows.map(({ message, round, session, report }) => ({
    ...message,
    round: round && removePrivateFields(round),
    formReport: session && report && { ...session, ...report },
  }));
}

/** `cursor` is the sequence of the previous page's last message. */
export async function listMessages(
  database: Queryable,
  linkId: string,
  cursor?: number,
) {
  const page = await selectMessages(
    database,
    linkId,
    cursor === undefined ? undefined : lt(messages.sequence, cursor),
  );
  const lastSequence = page.at(-1)?.sequence ?? 1;
  return { messages: page, nextCursor: lastSequence > 1 ? lastSequence : null };
}
