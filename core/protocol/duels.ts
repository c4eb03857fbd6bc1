import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../durations';
import { HEAD_TO_HEAD_FORMATS } from '../matches';
import { shortCodeSchema } from '../shortCode';
import { defineEndpoint } from './endpoint';
import {
  matchReferenceSchema,
  matchSchema,
  matchTargetSchema,
  submissionSchema,
} from './matches';
import { idSchema } from './primitives';
import { defineClientEvent, defineServerEvent } from './socketEvent';

export const MAX_AWAY_MS = 3 * MINUTE_MS;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

/** What a submission changes before its turn locks; far smaller than the match. */
const openTurnSchema = matchSchema
  .pick({ id: true, version: true, pendingSubmission: true })
  .extend({ turnIndex: z.int() });

export type OpenTurn = z.infer<typeof openTurnSchema>;

export const createDuelEndpoint = defineEndpoint({
  method: 'POST',
  path: '/duels',
  summary: 'Create a duel room; a repeated id returns the same room',
  body: z.object({
    id: idSchema,
    format: z.enum(HEAD_TO_HEAD_FORMATS),
    target: matchTargetSchema,
    /** Challenges this friend, for whom the room is then reserved. */
    friendId: idSchema.optional(),
  }),
  response: matchSchema,
});

export const joinDuelEvent = defineClientEvent({
  name: 'duel:join',
  payload: z.object({ roomCode: shortCodeSchema }),
  response: matchSchema,
});

export const submitDuelTurnEvent = defineClientEvent({
  name: 'duel:end_submit',
  payload: matchReferenceSchema.extend(submissionSchema.shape),
  response: openTurnSchema,
});

/** Sent on arriving and leaving, and every `HEARTBEAT_INTERVAL_MS` in between. */
export const reportPresenceEvent = defineClientEvent({
  name: 'duel:presence',
  payload: matchReferenceSchema.extend({ isPresent: z.boolean() }),
  response: matchSchema,
});

/** An abandoned duel goes live again once both sides have sent this. */
export const resumeDuelEvent = defineClientEvent({
  name: 'duel:resume',
  payload: matchReferenceSchema,
  response: matchSchema,
});

/** Tells a side that the other has submitted, without the arrows. */
export const duelTurnSubmittedEvent = defineServerEvent({
  name: 'duel:end_submitted',
  payload: openTurnSchema,
});

export const duelTurnLockedEvent = defineServerEvent({
  name: 'duel:end_locked',
  payload: matchSchema,
});

export const duelPresenceEvent = defineServerEvent({
  name: 'duel:presence',
  payload: matchSchema,
});

/** Any other change: an invitation, a request to resume or a new status. */
export const duelChangedEvent = defineServerEvent({
  name: 'duel:changed',
  payload: matchSchema,
});
