import { run } from 'graphile-worker';
import { deleteExpiredAuthRows } from './auth/deleteExpiredAuthRows';
import type { BaseDependencies } from './dependencies';
import { createJobLogger } from './jobs/jobLogger';

export interface Worker {
  /** Resolves once the jobs in flight have finished. */
  stop(): Promise<void>;
}

export async function startWorker(
  dependencies: BaseDependencies,
): Promise<Worker> {
  const runner = await run({
    pgPool: dependencies.database.$client,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: {
      deleteExpiredAuthRows: () => deleteExpiredAuthRows(dependencies),
    },
    crontab: '17 * * * * deleteExpiredAuthRows',
  });
  return { stop: () => runner.stop() };
}
