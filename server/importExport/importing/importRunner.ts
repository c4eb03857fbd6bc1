import { eq, sql } from 'drizzle-orm';
import type { LevelWithSilent } from 'pino';
import { MINUTE_MS, SECOND_MS } from '../../../core/durations';
import type { ImportFailure } from '../../../core/protocol/imports';
import { imports } from '../../db/schema/imports';
import type { BaseDependencies } from '../../dependencies';
import { createThreadPool } from '../../jobs/threadPool';
import { failImportJobs, updateJobImport } from './importQueue';
import type { ImportTask } from './importThread';

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
/** The thread stays loaded from a preview to its confirmation, and then frees its memory. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const JOB_TIMEOUT_MS = 20 * MINUTE_MS;
const MAX_HEAP_MEGABYTES = 3072;

interface ImportRunner {
  /** Runs the step of the import that names `jobId`. Running it again changes nothing. */
  runJob(jobId: string): Promise<void>;
  stop(): Promise<void>;
}

/** Parses and writes in a worker thread, so that a large file blocks no event loop. */
export function createImportRunner({
  database,
  logger,
  mediaDirectory,
}: BaseDependencies): ImportRunner {
  const pool = createThreadPool<ImportTask, ImportFailure | null>(
    require.resolve('./importThread'),
    'runImportTask',
    {
      minThreads: 0,
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    },
  );
  const settings = {
    databaseUrl: database.$client.options.connectionString ?? '',
    logLevel: logger.level as LevelWithSilent,
    mediaDirectory,
  };

  function logFailure(error: unknown): ImportFailure {
    logger.error({ error }, 'An import job failed');
    return { cause: 'interrupted' };
  }

  return {
    async runJob(jobId) {
      const writeHeartbeat = () =>
        updateJobImport(database, jobId, { heartbeatAt: sql`now()` });
      const fileImport = await writeHeartbeat();
      if (!fileImport) return;
      const timer = setInterval(
        () => writeHeartbeat().catch(logFailure),
        HEARTBEAT_INTERVAL_MS,
      );
      const failure = await pool
        .run(
          { ...settings, jobId, fileImport },
          { signal: AbortSignal.timeout(JOB_TIMEOUT_MS) },
        )
        .catch(logFailure);
      clearInterval(timer);
      if (failure)
        await failImportJobs(database, eq(imports.jobId, jobId), failure);
    },
    stop: () => pool.destroy(),
  };
}
