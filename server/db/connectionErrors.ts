import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Lost connection, deadlock, lack of resources, shutdown, I/O failure, and a read-only standby. */
const UNAVAILABLE_SQLSTATE = /^(08|40|53|57|58|25006)/;
const NETWORK_ERROR_CODE =
  /^(ECONN|EHOST|ENET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
/** pg gives its own connection errors no code. */
const CLIENT_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** Whether `error` is a failure of PostgreSQL or of the connection to it, not of the query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DrizzleQueryError)
    return isDatabaseUnavailable(error.cause);
  if (error instanceof DatabaseError)
    return (
      error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    );
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code) ||
    CLIENT_ERROR_MESSAGE.test(message)
  );
}
