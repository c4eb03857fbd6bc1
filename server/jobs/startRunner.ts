import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { BaseDependencies } from '../dependencies';
import { createJobLogger } from './jobLogger';

const RESTART_DELAY_MS = 2000;

/**
 * Runs the jobs of `options`. A runner stops if it cannot record a job's outcome, as in a database
 * outage, and is then started again. Returns the function that finishes the jobs in flight.
 */
export async function startRunner(
  { database, logger }: BaseDependencies,
  options: RunnerOptions,
): Promise<() => Promise<void>> {
  const createRunner = () =>
    run({
      pgPool: database.$client,
      logger: createJobLogger(logger),
      noHandleSignals: true,
      // Without batching, the failure to record an outcome is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      ...options,
    });
  let runner: Runner | null = await createRunner();
  let isStopping = false;

  // `stop` rejects if the runner is already stopping.
  const stopRunner = () => runner?.stop().catch(noop);

  async function superviseRunner() {
    for (;;) {
      await runner?.promise;
      runner = null;
      if (isStopping) return;
      await setTimeout(RESTART_DELAY_MS);
      try {
        runner = await createRunner();
        if (isStopping) await stopRunner();
      } catch (error) {
        logger.warn({ error }, 'Restarting a job runner failed');
      }
    }
  }

  const supervision = superviseRunner();
  return async () => {
    isStopping = true;
    await Promise.all([stopRunner(), supervision]);
  };
}
