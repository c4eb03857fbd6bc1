import { z } from 'zod';
import { BREATHING_PATTERN_IDS } from '../mental/breathing';
import { TOPICS } from '../mental/topics';
import { defineEndpoint } from './endpoint';
import { drillIdSchema } from './entities/training';
import { routineStepSchema, tagSchema } from './entities/mental';
import {
  calendarDateSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const MAX_MENTAL_MESSAGE_LENGTH = 2000;

export const mentalActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('startBreathing'),
    patternId: z.enum(BREATHING_PATTERN_IDS),
  }),
  z.object({
    type: z.literal('addRoutineStep'),
    step: routineStepSchema,
    position: z.enum(['first', 'last']),
  }),
  z.object({ type: z.literal('openDrill'), drillId: drillIdSchema }),
  z.object({
    type: z.literal('writeJournalEntry'),
    template: z.string(),
    tag: tagSchema,
  }),
  z.object({ type: z.literal('openProgramme') }),
  z.object({ type: z.literal('openHelp') }),
]);

const messageSchema = z.object({
  id: idSchema,
  author: z.enum(['archer', 'guide']),
  text: z.string(),
  action: mentalActionSchema.optional(),
});

const summarySchema = z.object({
  id: idSchema,
  /** The latest topic; null until one is known. */
  topic: z.enum(TOPICS).nullable(),
  updatedAt: timestampSchema,
});

const conversationSchema = summarySchema.extend({
  /** Oldest first. */
  messages: z.array(messageSchema),
  /** The replies that the archer can tap. */
  choices: z.array(z.string()),
});

export type MentalAction = z.infer<typeof mentalActionSchema>;
export type MentalMessage = z.infer<typeof messageSchema>;
export type MentalConversation = z.infer<typeof conversationSchema>;

const paramsSchema = z.object({ id: idSchema });

export const listMentalConversationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mental-conversations',
  summary: "List the caller's guided conversations, newest first",
  response: z.object({
    conversations: z.array(summarySchema.extend({ preview: z.string() })),
  }),
});

export const startMentalConversationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mental-conversations',
  summary: 'Start a guided conversation, which asks how the last action went',
  isPremium: true,
  response: conversationSchema,
});

export const getMentalConversationEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mental-conversations/:id',
  summary: 'Read a guided conversation',
  params: paramsSchema,
  response: conversationSchema,
});

export const deleteMentalConversationEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/mental-conversations/:id',
  summary: 'Delete a guided conversation',
  params: paramsSchema,
  response: emptySchema,
});

export const sendMentalMessageEndpoint = defineEndpoint({
  method: 'POST',
  path: '/mental-conversations/:id/messages',
  summary: 'Add a message and the reply to it; idempotent on messageId',
  isPremium: true,
  params: paramsSchema,
  body: z.object({
    messageId: idSchema,
    text: createTextSchema(MAX_MENTAL_MESSAGE_LENGTH).min(1),
    /** Whether `text` is one of the conversation's `choices`, not typed. */
    isChoice: z.boolean(),
    /** The date on the phone, from which the days to an event are counted. */
    today: calendarDateSchema,
  }),
  response: conversationSchema,
});
