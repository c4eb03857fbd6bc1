import { hash, randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { sql } from 'drizzle-orm';
import { CommandError } from '../../server/command';
import type { Database } from '../../server/db/database';
import { openDatabase } from '../../server/db/openDatabase';
import { createLogger } from '../../server/logger';

export function getDevDatabaseUrl(): string {
  const url = parseDatabaseUrl(
    process.env.DATABASE_URL ?? 'postgres://localhost/nockline_dev',
  );
  // As in psql. node-postgres reads USER instead, which a container may not set.
  url.username ||= encodeURIComponent(
    process.env.PGUSER ?? userInfo().username,
  );
  return url.href;
}

function parseDatabaseUrl(databaseUrl: string): URL {
  if (!URL.canParse(databaseUrl)) {
    throw new CommandError(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
  return new URL(databaseUrl);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(parseDatabaseUrl(databaseUrl), { pathname: name }).href;
}

/** Runs `runStatements` on the maintenance database of the server at `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  runStatements: (database: Database, name: string) => Promise<unknown>,
): Promise<void> {
  const database = await openDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  try {
    await runStatements(database, getDatabaseName(databaseUrl));
  } finally {
    await database.$client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (database, name) => {
    const { rowCount } = await database.execute(
      sql`select from pg_database where datname = ${name}`,
    );
    if (rowCount) return;
    await database
      .execute(sql`create database ${sql.identifier(name)}`)
      .catch((error: Error) => {
        throw new CommandError(
          `Cannot create database ${name} (${String(error.cause)}). Set DATABASE_URL to a role that has CREATEDB.`,
        );
      });
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (database, name) =>
    database.execute(sql`drop database ${sql.identifier(name)} with (force)`),
  );
}

/** A hash keeps the name within PostgreSQL's 63 bytes. */
function getTemporaryNamePrefix(devDatabaseUrl: string): string {
  const digest = hash('sha256', getDatabaseName(devDatabaseUrl));
  return `nockline_test_${digest.slice(0, 12)}_`;
}

/** The address of an unused database on the development server. */
export function generateTemporaryDatabaseUrl(): string {
  const devDatabaseUrl = getDevDatabaseUrl();
  return replaceDatabaseName(
    devDatabaseUrl,
    getTemporaryNamePrefix(devDatabaseUrl) + randomBytes(6).toString('hex'),
  );
}

/** Drops the temporary databases of the processes whose `DATABASE_URL` was `devDatabaseUrl`. */
export function dropTemporaryDatabases(devDatabaseUrl: string): Promise<void> {
  return administerDatabase(devDatabaseUrl, async database => {
    const { rows } = await database.execute<{ datname: string }>(
      sql`select datname from pg_database where starts_with(datname, ${getTemporaryNamePrefix(devDatabaseUrl)})`,
    );
    for (const { datname } of rows)
      await dropDatabase(replaceDatabaseName(devDatabaseUrl, datname));
  });
}
