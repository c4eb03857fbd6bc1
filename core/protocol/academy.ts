import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { ATTENTION_REASONS } from '../academy/attention';
import type { TrendSeries } from '../statistics';
import { scoredRoundSchema } from './archers';
import { defineEndpoint } from './endpoint';
import { drillIdSchema } from './entities/training';
import { LINK_LIMITS, linkReferenceSchema, linkSchema } from './links';
import {
  calendarDateSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { defineClientEvent, defineServerEvent } from './socketEvent';

/** From one coach to one student. */
export const MAX_OPEN_ASSIGNMENT_COUNT = 100;

export const ASSIGNMENT_STATUSES = ['open', 'done'] as const;

const studentSchema = z.object({
  link: linkSchema,
  lastActivityAt: timestampSchema.nullable(),
  trend: z.custom<TrendSeries>(isPlainObject).nullable(),
  /** Open assignments, the overdue ones included. */
  openAssignmentCount: z.int(),
  overdueCount: z.int(),
  attentionReasons: z.array(z.enum(ATTENTION_REASONS)),
});

const assignmentFieldsSchema = z.object({
  drillId: drillIdSchema,
  dueDate: calendarDateSchema,
  note: createTextSchema(1000),
});

const assignmentSchema = assignmentFieldsSchema.extend({
  id: idSchema,
  linkId: idSchema,
  status: z.enum(ASSIGNMENT_STATUSES),
  /** Null while the assignment is open. */
  doneAt: timestampSchema.nullable(),
});

const liveStateSchema = linkReferenceSchema.extend({
  /** The student's account version, so that a client can discard a stale copy. */
  version: z.int(),
  /** Null until the student has a round in progress. */
  scoredRound: scoredRoundSchema.nullable(),
});

export type Student = z.infer<typeof studentSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type LiveState = z.infer<typeof liveStateSchema>;

const assignmentParamsSchema = z.object({ assignmentId: idSchema });
const assignmentListSchema = z.object({
  assignments: z.array(assignmentSchema),
});

export const listStudentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/students',
  summary: "List the caller's students, those who need attention first",
  query: z.object({ today: calendarDateSchema }),
  response: z.object({ students: z.array(studentSchema) }),
});

export const createAssignmentsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/assignments',
  summary: 'Assign a drill to students; idempotent on batchId',
  body: assignmentFieldsSchema.extend({
    batchId: idSchema,
    linkIds: z.array(idSchema).min(1).max(LINK_LIMITS.maxLinkCount),
  }),
  response: emptySchema,
});

export const listOpenAssignmentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/assignments',
  summary: 'List the drills that the caller has yet to do, earliest due first',
  response: assignmentListSchema,
});

export const listLinkAssignmentsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/links/:linkId/assignments',
  summary: "List a link's open assignments, then the latest done ones",
  params: linkReferenceSchema,
  response: assignmentListSchema,
});

export const setAssignmentStatusEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/assignments/:assignmentId/status',
  summary: 'Mark an assignment done or open, as its student',
  params: assignmentParamsSchema,
  body: assignmentSchema.pick({ status: true }).extend({
    /** When it was marked done offline. Clamped to the period since its creation. */
    doneAt: timestampSchema.nullish(),
  }),
  response: emptySchema,
});

export const deleteAssignmentEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/assignments/:assignmentId',
  summary: 'Delete an assignment, as its coach',
  params: assignmentParamsSchema,
  response: emptySchema,
});

export const assignmentsChangedEvent = defineServerEvent({
  name: 'academy:assignments_changed',
  payload: emptySchema,
});

function defineLiveEvent(name: string) {
  return defineClientEvent({
    name,
    payload: linkReferenceSchema,
    response: emptySchema,
  });
}

/** Changes nothing if the student is already invited or live. */
export const inviteLiveEvent = defineLiveEvent('academy:live_invite');
export const acceptLiveEvent = defineLiveEvent('academy:live_accept');
/** Also declines or withdraws an invitation. */
export const stopLiveEvent = defineLiveEvent('academy:live_stop');

export const getLiveStateEndpoint = defineEndpoint({
  method: 'GET',
  path: '/links/:linkId/live',
  summary: 'Read the round of a student who accepted a live session',
  params: linkReferenceSchema,
  response: liveStateSchema,
});

export const liveStateEvent = defineServerEvent({
  name: 'academy:live_state',
  payload: liveStateSchema,
});
