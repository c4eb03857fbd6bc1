import { randomUUID } from 'node:crypto';
import { isNull } from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import type { MentalMessage } from '../../core/protocol/mentalChat';
import { getOnlyRow } from '../db/database';
import { mentalConversations } from '../db/schema/mental';
import type { BaseDependencies } from '../dependencies';
import type { ChatState, Turn } from './chatState';
import { listChoices } from './choices';
import type { Classification } from './classifier/scorer';
import {
  getConversation,
  listConversations,
  matchConversation,
  type ConversationKey,
  type ConversationRow,
} from './conversationQueries';
import type { ArcherContext } from './dialogues/dialogue';
import { openConversation } from './openingTurns';
import { readArcherContext } from './readArcherContext';
import { respondToText } from './respondToText';

export const MAX_MESSAGE_COUNT = 400;
const PREVIEW_LENGTH = 80;

interface ArcherMessage {
  messageId: string;
  text: string;
  today: string;
  /** Null if `text` is the label of a tapped choice. */
  classification: Classification | null;
}

function listGuideMessages({ replies }: Turn): MentalMessage[] {
  return replies.map(reply => ({
    id: randomUUID(),
    author: 'guide',
    ...reply,
  }));
}

function createPreview(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, PREVIEW_LENGTH).join('') +
    (characters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

function takeTurn(
  state: ChatState,
  { text, classification }: ArcherMessage,
  context: ArcherContext,
): Turn {
  if (classification)
    return respondToText(state, text, classification, context);
  const choice = listChoices(state).find(({ label }) => label === text);
  if (!choice)
    throw new ServiceError(
      'choice_expired',
      `text is not a choice in state ${state.kind}`,
    );
  return choice.takeTurn(context);
}

/** Reuses the conversation in which the archer has not yet written, if there is one. */
export async function startConversation(
  { database, getNow }: BaseDependencies,
  ownerId: string,
): Promise<ConversationRow> {
  const [previous] = await listConversations(database, ownerId, 1);
  const turn = openConversation(previous?.outcome ?? null);
  const values = {
    state: turn.state,
    messages: listGuideMessages(turn),
    updatedAt: getNow().toISOString(),
  };
  return database
    .insert(mentalConversations)
    .values({ ownerId, ...values })
    .onConflictDoUpdate({
      target: mentalConversations.ownerId,
      targetWhere: isNull(mentalConversations.preview),
      set: values,
    })
    .returning()
    .then(getOnlyRow);
}

/** Stores `message` and the guide's replies. A repeated `messageId` changes nothing. */
export async function addMessage(
  { database, getNow }: BaseDependencies,
  key: ConversationKey,
  message: ArcherMessage,
): Promise<ConversationRow> {
  const { messageId, text, today } = message;
  const context = await readArcherContext(database, key.ownerId, today);

  return database.transaction(async transaction => {
    const row = await getConversation(transaction, key);
    if (row.messages.some(({ id }) => id === messageId)) return row;
    const turn = takeTurn(row.state, message, context);
    const { state, outcome = row.outcome } = turn;
    if (row.messages.length >= MAX_MESSAGE_COUNT) {
      const startsCrisis =
        state.kind === 'crisis' && row.state.kind !== 'crisis';
      if (!startsCrisis)
        throw new ServiceError(
          'conversation_full',
          `A conversation holds ${MAX_MESSAGE_COUNT} messages`,
        );
    }

    return transaction
      .update(mentalConversations)
      .set({
        state,
        // After a crisis, the next conversation must not open with archery advice.
        outcome: state.kind === 'crisis' ? null : outcome,
        topic: state.kind === 'question' ? state.topic : row.topic,
        preview: row.topic === null ? createPreview(text) : row.preview,
        messages: [
          ...row.messages,
          { id: messageId, author: 'archer', text },
          ...listGuideMessages(turn),
        ],
        updatedAt: getNow().toISOString(),
      })
      .where(matchConversation(key))
      .returning()
      .then(getOnlyRow);
  });
}
