import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { ZodError } from 'zod';
import { errorBodySchema, type ErrorBody } from '../../core/protocol/endpoint';
import { ServiceError } from '../../core/protocol/errors';

/** Socket errors, and the SQLSTATE classes for lost connections, shutdown and overload. */
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/;

function isDatabaseUnavailable(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return (
    cause instanceof Error &&
    'code' in cause &&
    CONNECTION_ERROR_CODE.test(String(cause.code))
  );
}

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
  if (statusCode < 500) return { code: 'invalid_request', message };

  logger.error({ error }, 'Request failed');
  return isDatabaseUnavailable(error)
    ? { code: 'server_unavailable', message: 'The database is unavailable' }
    : { code: 'internal_error', message: 'Internal server error' };
}
