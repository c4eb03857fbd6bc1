import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { ZodError } from 'zod';
import { errorBodySchema, type ErrorBody } from '../../core/protocol/endpoint';
import { ServiceError } from '../../core/protocol/errors';
import { isDatabaseUnavailable } from '../db/connectionErrors';
import { isMediaUnavailable } from '../mediaAvailability';

/** The error of a response stream whose client has disconnected. Some streams set no code. */
const CLIENT_DISCONNECT_MESSAGE = /^premature close$/i;

/** Maps any failure of a route or a socket handler to the API's one error shape. */
export function toErrorBody(
  error: unknown,
  logger: FastifyBaseLogger,
): ErrorBody {
  if (error instanceof ServiceError) return errorBodySchema.parse(error);
  if (error instanceof ZodError) {
    return { code: 'invalid_request', message: error.message };
  }

  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return { code: 'payload_too_large', message };
  if (statusCode < 500 || CLIENT_DISCONNECT_MESSAGE.test(message))
    return { code: 'invalid_request', message };

  logger.error({ error }, 'Request failed');
  if (isMediaUnavailable(error))
    return {
      code: 'media_unavailable',
      message: 'The media directory is unavailable',
    };
  return isDatabaseUnavailable(error)
    ? { code: 'server_unavailable', message: 'The database is unavailable' }
    : { code: 'internal_error', message: 'Internal server error' };
}
