import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Backend } from '../server/backend';

interface ServerProcess {
  url: string;
  /** Sends SIGKILL, so the process runs no shutdown code. */
  kill(): Promise<void>;
}

/** Runs the TypeScript module `entryPath`, which sends its URL to the parent once it listens. */
export async function startServerProcess(
  entryPath: string,
  entryArguments: string[] = [],
): Promise<ServerProcess> {
  const child = fork(entryPath, entryArguments, {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [url]: unknown[] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string')
    throw new Error(`${entryPath} exited before it listened`);
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}

/** Called by the module that `startServerProcess` runs. */
export function reportListening(url: string): void {
  process.on('disconnect', () => process.exit());
  process.send?.(url);
}

/** Another API on the database of `backend`, in a process of its own. */
export function startApiProcess(backend: Backend): Promise<ServerProcess> {
  return startServerProcess(path.join(__dirname, 'apiProcess.ts'), [
    backend.databaseUrl,
    backend.dependencies.mediaDirectory,
  ]);
}
