import jwt from '@fastify/jwt';
import type { FastifyInstance } from 'fastify';
import type { Credentials } from '../../core/protocol/auth';
import { ServiceError } from '../../core/protocol/errors';
import { assertPremium } from '../billing/premiumStatus';
import type { ServerDependencies } from '../dependencies';
import { createAccountProof } from './accountProof';
import { calculateHmac } from './hmac';
import { createRequestLimiter } from './requestLimiter';
import { assertSessionActive, type Session } from './sessions';

/** The signed-in sender of a request or a socket event. */
export interface Caller {
  accountId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
    isPremium?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

const ACCESS_TOKEN_LIFETIME = '15m';

export function issueCredentials(
  app: FastifyInstance,
  { tokenSecret, getNow }: ServerDependencies,
  { sessionId, accountId, email, refreshToken }: Session,
): Credentials {
  const accessToken = app.jwt.sign(
    { accountId, sessionId },
    { expiresIn: ACCESS_TOKEN_LIFETIME, clockTimestamp: getNow().getTime() },
  );
  const accountProof = createAccountProof(tokenSecret, accountId, email);
  return { accessToken, refreshToken, accountId, email, accountProof };
}

function verifyAccessToken(
  app: FastifyInstance,
  accessToken: string,
  now: Date,
): Caller {
  try {
    return app.jwt.verify<Caller>(accessToken, {
      clockTimestamp: now.getTime(),
    });
  } catch {
    throw new ServiceError(
      'unauthenticated',
      'The access token is missing, invalid or expired',
    );
  }
}

export async function authenticateCaller(
  app: FastifyInstance,
  { database, getNow }: ServerDependencies,
  accessToken: string,
): Promise<Caller> {
  const { accountId, sessionId } = verifyAccessToken(
    app,
    accessToken,
    getNow(),
  );
  await assertSessionActive(database, sessionId);
  return { accountId, sessionId };
}

/** Requires an access token on every route but `isPublic` ones, and premium on `isPremium` ones. */
export async function registerAuthentication(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  await app.register(jwt, {
    secret: calculateHmac(dependencies.tokenSecret, 'key', 'accessToken'),
  });
  const countRequest = createRequestLimiter(dependencies);
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    const { isPublic, isPremium } = request.routeOptions.config;
    if (request.is404 || isPublic) return;
    const { authorization = '' } = request.headers;
    const accessToken = authorization.replace(/^Bearer /i, '');
    request.caller = await authenticateCaller(app, dependencies, accessToken);
    countRequest(request.caller.accountId);
    if (isPremium) await assertPremium(dependencies, request.caller.accountId);
  });
}
