import type { Logger } from 'pino';
import { CommandError, runCommand } from '../command';
import { databaseEnvironmentSchema, parseEnvironment } from '../environment';
import { createLogger } from '../logger';
import { connectDatabase, type Database } from './database';

/** Connects and verifies the connection. Throws a `CommandError` if it fails. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<Database> {
  const database = connectDatabase(databaseUrl, logger);
  try {
    await database.$client.query('select 1');
    return database;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}

/** Runs an operator command against the database at `DATABASE_URL`. */
export function runDatabaseCommand(
  main: (database: Database, logger: Logger) => Promise<void>,
): void {
  runCommand(async () => {
    const environment = parseEnvironment(databaseEnvironmentSchema);
    const logger = createLogger(environment.LOG_LEVEL);
    const database = await openDatabase(environment.DATABASE_URL, logger);
    await main(database, logger);
    await database.$client.end();
  });
}
