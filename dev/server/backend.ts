import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Credentials } from '../../core/protocol/auth';
import { issueCredentials } from '../../server/auth/authentication';
import { createSmtpMailer } from '../../server/auth/mailer';
import { createSession } from '../../server/auth/sessions';
import { explainBusyPort } from '../../server/command';
import { createServer } from '../../server/createServer';
import { migrateDatabase } from '../../server/db/migrateDatabase';
import { openDatabase } from '../../server/db/openDatabase';
import type { ServerDependencies } from '../../server/dependencies';
import { createLogger } from '../../server/logger';
import { startWorker } from '../../server/startWorker';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from './databases';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { startMailInbox, type MailInbox } from './mailInbox';

export const DEV_TOKEN_SECRET = 'a-token-secret-only-for-development';
export const DEV_MAIL_SENDER = 'Nockline <sign-in@nockline.test>';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real API, and optionally the worker, with development stand-ins. */
export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  app: FastifyInstance;
  dependencies: ServerDependencies;
  inbox: MailInbox;
  /** The test login: opens a session for `email` without a code. */
  createCredentials(email: string, deviceName?: string): Promise<Credentials>;
  stop(): Promise<void>;
}

interface BackendOptions {
  /** A free port by default. */
  port?: number;
  hasWorker?: boolean;
  overrides?: Partial<ServerDependencies>;
}

export async function startBackend(
  databaseUrl: string,
  mediaDirectory: string,
  { port = 0, hasWorker = false, overrides }: BackendOptions = {},
): Promise<Backend> {
  const logger = overrides?.logger ?? createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(mediaDirectory, { recursive: true });
  const database = await openDatabase(databaseUrl, logger);
  await migrateDatabase(database, logger);
  const inbox = await startMailInbox();

  const dependencies: ServerDependencies = {
    database,
    logger,
    mediaDirectory,
    getNow: () => new Date(),
    mailer: createSmtpMailer(inbox.smtpUrl, DEV_MAIL_SENDER),
    purchaseVerifier: fakePurchaseVerifier,
    tokenSecret: DEV_TOKEN_SECRET,
    allowedOrigins: [LOOPBACK_ORIGIN],
    trustedProxies: [],
    // Benchmarks and simulations send far more requests than a phone.
    maxAccountRequestsPerMinute: Infinity,
    ...overrides,
  };
  const app = await createServer(dependencies);
  const apiUrl = await explainBusyPort(
    app.listen({ host: '127.0.0.1', port }),
    port,
    'PORT',
  );
  const worker = hasWorker ? await startWorker(dependencies) : null;

  return {
    apiUrl,
    databaseUrl,
    app,
    dependencies,
    inbox,
    createCredentials: async (email, deviceName) =>
      issueCredentials(
        app,
        dependencies,
        await createSession(dependencies, { email, deviceName }),
      ),
    async stop() {
      await Promise.all([app.close(), worker?.stop(), inbox.stop()]);
      await database.$client.end();
    },
  };
}

/** A backend whose database and media directory are deleted when it stops. */
export async function startTemporaryBackend({
  databaseUrl = generateTemporaryDatabaseUrl(),
  ...options
}: BackendOptions & { databaseUrl?: string } = {}): Promise<Backend> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'nockline-media-'));
  const backend = await startBackend(databaseUrl, mediaDirectory, options);
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
