import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Routes graphile-worker's log to `logger`. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(scope => (level, message, metadata) => {
    // The message of a failed job quotes its error, which can hold query parameters.
    if (metadata?.error) {
      logger.error({ ...scope, error: metadata.error }, 'Job failed');
    } else {
      logger[level === 'warning' ? 'warn' : level](scope, message);
    }
  });
}
