import { z } from 'zod';
import { checkpointScoresSchema } from '../formAnalysis';
import { visiblePoseSchema } from '../formReplay';
import { roundSchema } from './archers';
import { defineEndpoint } from './endpoint';
import { ATTACHMENT_TYPES, linkReferenceSchema } from './links';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { defineClientEvent, defineServerEvent } from './socketEvent';

export const MAX_MESSAGE_LENGTH = 4000;

const sequenceSchema = z.int32().min(0);

const attachmentSchema = z.object({
  type: z.enum(ATTACHMENT_TYPES),
  id: idSchema,
});

const newMessageSchema = linkReferenceSchema
  .extend({
    /** Chosen by the phone, so that a repeat returns the stored message. */
    id: idSchema,
    body: createTextSchema(MAX_MESSAGE_LENGTH),
    attachment: attachmentSchema.optional(),
  })
  .refine(
    ({ body, attachment }) => body !== '' || attachment !== undefined,
    'body must not be empty without an attachment',
  );

/** `round` and `formReport` are both null once the attachment is deleted or withdrawn. */
const messageSchema = linkReferenceSchema.extend({
  id: idSchema,
  /** Counts from 1 within the link, so that a client can detect a gap or a repeat. */
  sequence: sequenceSchema,
  senderId: idSchema,
  body: z.string(),
  sentAt: timestampSchema,
  attachmentType: z.enum(ATTACHMENT_TYPES).nullable(),
  round: roundSchema.nullable(),
  formReport: z
    .object({
      id: idSchema,
      createdAt: timestampSchema,
      scores: checkpointScoresSchema,
      anchorPose: visiblePoseSchema,
    })
    .nullable(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type Message = z.infer<typeof messageSchema>;

const attachmentReferenceSchema = linkReferenceSchema.extend({
  attachmentId: idSchema,
});

export const sendMessageEvent = defineClientEvent({
  name: 'chat:send',
  payload: newMessageSchema,
  response: messageSchema,
});

export const messageEvent = defineServerEvent({
  name: 'chat:message',
  payload: messageSchema,
});

export const attachmentWithdrawnEvent = defineServerEvent({
  name: 'chat:attachment_withdrawn',
  payload: attachmentReferenceSchema,
});

export const listMessagesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/links/:linkId/messages',
  summary: 'List a page of messages, newest first',
  params: linkReferenceSchema,
  query: z.object({
    cursor: z.coerce.number().pipe(sequenceSchema).optional(),
  }),
  response: z.object({
    messages: z.array(messageSchema),
    nextCursor: sequenceSchema.nullable(),
  }),
});

export const markMessagesReadEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/links/:linkId/read-sequence',
  summary: 'Mark the messages up to sequence as read',
  params: linkReferenceSchema,
  body: z.object({ sequence: sequenceSchema }),
  response: emptySchema,
});

export const withdrawAttachmentEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/links/:linkId/attachments/:attachmentId',
  summary: "Stop sharing one of the caller's records in this chat",
  params: attachmentReferenceSchema,
  response: emptySchema,
});
