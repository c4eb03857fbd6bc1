import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { pino, type LevelWithSilent, type Logger } from 'pino';

/** Omits query parameters and PostgreSQL's messages, which can quote user text. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    return { code, routine, table, column, constraint };
  }
  return { stack: error instanceof Error ? error.stack : String(error) };
}

/** Logs the route pattern, not the URL, which can hold a code or a token. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    serializers: {
      error: serializeError,
      err: serializeError,
      req: serializeRequest,
    },
  });
}
