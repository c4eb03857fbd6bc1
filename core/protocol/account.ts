import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema, timestampSchema } from './primitives';

const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  createdAt: timestampSchema,
  /** The time of the last token refresh. */
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});

export type DeviceSession = z.infer<typeof deviceSessionSchema>;

export const listSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/sessions',
  summary: "List the caller's signed-in devices, the current one first",
  response: z.object({ sessions: z.array(deviceSessionSchema) }),
});

export const revokeSessionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/sessions/:id',
  summary: "Sign out one of the caller's devices",
  params: z.object({ id: idSchema }),
  response: emptySchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/account',
  summary: "Delete the caller's account with every record, video and token",
  response: emptySchema,
});
