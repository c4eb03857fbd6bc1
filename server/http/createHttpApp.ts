import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { MINUTE_MS } from '../../core/durations';
import { ERROR_STATUSES, ServiceError } from '../../core/protocol/errors';
import { version } from '../../package.json';
import type { ServerDependencies } from '../dependencies';
import { toErrorBody } from './errorBody';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 100;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorBody(error, request.log);
  reply.status(ERROR_STATUSES[body.code]).send(body);
}

export async function createHttpApp(
  dependencies: ServerDependencies,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The built-in refusal lacks the API's error shape.
    return503OnClosing: false,
    trustProxy: dependencies.trustedProxies,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new ServiceError('not_found', `No such ${request.method} route`);
  });

  // A keep-alive connection that becomes idle during shutdown would delay it until its timeout.
  app.addHook('preClose', async () => {
    const timer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    ).unref();
    app.server.once('close', () => clearInterval(timer));
  });

  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  await app.register(helmet);
  await app.register(staticFiles, { serve: false });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(cors, {
    origin: dependencies.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Nockline API', version },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  app.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { hide: true } },
    () => app.swagger(),
  );
  return app;
}
