import path from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/**
 * Runs the export `functionName` of the TypeScript module at `modulePath` in one worker thread,
 * which is replaced if it crashes. An idle thread does not keep the process alive.
 */
export function createThreadPool<Task, Result>(
  modulePath: string,
  functionName: string,
  options: PoolOptions,
): Piscina<Task, Result> {
  return new Piscina({
    filename: path.join(__dirname, 'threadEntry.js'),
    name: functionName,
    workerData: { modulePath },
    execArgv: [],
    maxThreads: 1,
    ...options,
  });
}
