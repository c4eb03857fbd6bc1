import { z } from 'zod';
import { defineEndpoint, type EndpointRequest } from './endpoint';
import { ENTITY_NAMES, type EntityName } from './entities/registry';
import { SERVER_ERROR_CODES } from './errors';
import { emptySchema, idSchema, timestampSchema } from './primitives';
import { defineServerEvent } from './socketEvent';

export const PROTOCOL_VERSION = 1;
export const MAX_MUTATIONS_PER_REQUEST = 500;
export const MAX_SYNC_REQUEST_BYTES = 1_000_000;
const MAX_CHANGES_PER_PAGE = 2000;

export const mutationSchema = z.object({
  id: idSchema,
  /** Not an enum: an unknown entity rejects its own mutation, not the whole request. */
  entity: z.string().max(40),
  recordId: idSchema,
  /** `recover` sends a whole confirmed record back after the database was restored. */
  operation: z.enum(['upsert', 'delete', 'recover']),
  /** The version of the record that the client edited; 0 for a new record. */
  baseVersion: z.int().min(0),
  fields: z.record(z.string(), z.unknown()),
});

export type ReceivedMutation = z.infer<typeof mutationSchema>;

export interface Mutation extends ReceivedMutation {
  entity: EntityName;
}

const mutationResultSchema = z.object({
  id: z.string(),
  /** `held_back`: not attempted, because an earlier mutation of the record was rejected. */
  code: z.enum(['ok', 'held_back', ...SERVER_ERROR_CODES]),
});

export type MutationResult = z.infer<typeof mutationResultSchema>;

const changeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  recordId: z.string(),
  partition: z.string().nullable(),
  /** Null for a tombstone. */
  record: z.looseObject({ id: z.string(), version: z.number() }).nullable(),
});

export type Change = z.infer<typeof changeSchema>;

const syncResponseSchema = z.object({
  results: z.array(mutationResultSchema),
  changes: z.array(changeSchema),
  /** The newest records of later pages, which deliver them again. Apply them after `changes`. */
  latestChanges: z.array(changeSchema).optional(),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});

export const syncEndpoint = defineEndpoint({
  method: 'POST',
  path: '/sync',
  summary: 'Push mutations, then pull the changes that follow a cursor',
  maxBodyBytes: MAX_SYNC_REQUEST_BYTES,
  body: z.object({
    protocolVersion: z.int(),
    cursor: z.string().max(80).nullable(),
    limit: z.int().min(1).max(MAX_CHANGES_PER_PAGE),
    /** Requests `latestChanges`, should the pull have further pages. */
    needsLatest: z.boolean().optional(),
    mutations: z.array(mutationSchema).max(MAX_MUTATIONS_PER_REQUEST),
  }),
  response: syncResponseSchema,
});

export type SyncRequest = EndpointRequest<typeof syncEndpoint>['body'];
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** Tells an account's devices that a pull has changes for them. */
export const syncChangedEvent = defineServerEvent({
  name: 'sync:changed',
  payload: emptySchema,
});

export function getRecordKey(target: {
  entity: string;
  recordId: string;
}): string {
  return `${target.entity}:${target.recordId}`;
}
