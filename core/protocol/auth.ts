import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, emptySchema, idSchema } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** Accepts a code pasted with spaces or hyphens. */
export const signInCodeSchema = z
  .string()
  .max(40)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  accountId: idSchema,
  email: z.string(),
  /** Sent with the next sign-in, so that an account that a database restore lost keeps its id. */
  accountProof: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a one-time sign-in code',
  isPublic: true,
  body: z.object({ email: emailSchema }),
  response: emptySchema,
});

export const createSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a sign-in code for tokens, creating the account if needed',
  isPublic: true,
  body: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    deviceName: createTextSchema(80).optional(),
    accountProof: z.string().max(200).optional(),
  }),
  response: credentialsSchema,
});

export const refreshSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Rotate the access token and the refresh token',
  isPublic: true,
  body: refreshTokenBodySchema,
  response: credentialsSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke the session of a refresh token',
  isPublic: true,
  body: refreshTokenBodySchema,
  response: emptySchema,
});
