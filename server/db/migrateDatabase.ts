import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger';
import type { Database } from './database';

/** Applies pending migrations. An advisory lock serialises concurrent calls. */
export async function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), {
      migrationsFolder: path.join(__dirname, 'migrations'),
    });
    await runMigrations({
      pgPool: database.$client,
      logger: createJobLogger(logger),
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
