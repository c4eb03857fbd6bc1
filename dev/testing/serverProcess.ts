import {
  DEV_MAIL_SENDER,
  DEV_TOKEN_SECRET,
  type Backend,
} from '../server/backend';
import { startScript, type Subprocess } from './subprocess';

/** Fastify logs this at the `info` level. */
const LISTENING_PATTERN = /(?<=Server listening at )http:\/\/127\.0\.0\.1:\d+/;

interface ServerProcess {
  url: string;
  /** Sends SIGKILL, so the process runs no shutdown code. */
  kill(): Promise<unknown>;
}

export async function waitForServer(
  subprocess: Subprocess,
): Promise<ServerProcess> {
  const [url] = await subprocess.waitForOutput(LISTENING_PATTERN);
  return { url, kill: () => subprocess.sendSignal('SIGKILL') };
}

/** Prints the line that `waitForServer` expects, for a server without a logger. */
export function reportListening(url: string): void {
  console.log(`Server listening at ${url}`);
}

/** The environment in which the production API and worker use the given resources. */
export function createServerEnvironment(
  databaseUrl: string,
  mediaDirectory: string,
  smtpUrl: string,
) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: smtpUrl,
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    MAIL_FROM: DEV_MAIL_SENDER,
    LOG_LEVEL: 'info',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** A production API or worker that shares the database and sessions of `backend`. */
export function startProductionProcess(
  scriptName: 'server' | 'worker',
  { databaseUrl, dependencies, inbox }: Backend,
): Subprocess {
  return startScript(scriptName, {
    ...createServerEnvironment(
      databaseUrl,
      dependencies.mediaDirectory,
      inbox.smtpUrl,
    ),
    // Benchmarks and simulations send far more requests than a phone.
    ACCOUNT_REQUESTS_PER_MINUTE: String(Number.MAX_SAFE_INTEGER),
  });
}

export function startApiProcess(backend: Backend): Promise<ServerProcess> {
  return waitForServer(startProductionProcess('server', backend));
}
