import { run } from 'graphile-worker';
import { deleteExpiredAuthRows } from './auth/deleteExpiredAuthRows';
import type { BaseDependencies } from './dependencies';
import { createAnalyser } from './formAnalysis/analysis/analyser';
import { runAnalysisJob } from './formAnalysis/analysisJob';
import {
  ANALYSIS_TASK,
  unlockStaleAnalyses,
} from './formAnalysis/analysisQueue';
import { deleteAbandonedUploads } from './formAnalysis/sessionActions';
import { discardAbandonedImports } from './importExport/importing/importActions';
import {
  failStaleImports,
  IMPORT_TASK,
} from './importExport/importing/importQueue';
import { createImportRunner } from './importExport/importing/importRunner';
import { createJobLogger } from './jobs/jobLogger';
import { deleteExpiredLinkCodes } from './links/issueCodes';

export interface Worker {
  /** Resolves once the jobs in flight have finished. */
  stop(): Promise<void>;
}

export async function startWorker(
  dependencies: BaseDependencies,
): Promise<Worker> {
  const { database, logger } = dependencies;
  const analyser = createAnalyser({ logger });
  const importRunner = createImportRunner(dependencies);
  const runnerOptions = {
    pgPool: database.$client,
    logger: createJobLogger(logger),
    noHandleSignals: true,
  };
  // Analyses and imports have their own runners, so that their queues delay no other job.
  const runners = [
    await run({
      ...runnerOptions,
      taskList: {
        [ANALYSIS_TASK]: (_payload, { job }) =>
          runAnalysisJob({ ...dependencies, analyser }, job),
      },
      parsedCronItems: [],
    }),
    await run({
      ...runnerOptions,
      taskList: {
        [IMPORT_TASK]: (_payload, { job }) => importRunner.runJob(job.id),
      },
      parsedCronItems: [],
    }),
    await run({
      ...runnerOptions,
      taskList: {
        deleteExpiredAuthRows: () => deleteExpiredAuthRows(dependencies),
        deleteExpiredLinkCodes: () => deleteExpiredLinkCodes(dependencies),
        deleteAbandonedUploads: () => deleteAbandonedUploads(dependencies),
        unlockStaleAnalyses: () => unlockStaleAnalyses(database),
        discardAbandonedImports: () => discardAbandonedImports(dependencies),
        failStaleImports: () => failStaleImports(database),
      },
      crontab: [
        '17 * * * * deleteExpiredAuthRows',
        '27 3 * * * deleteExpiredLinkCodes',
        '37 * * * * deleteAbandonedUploads',
        '* * * * * unlockStaleAnalyses',
        '52 * * * * discardAbandonedImports',
        '* * * * * failStaleImports',
      ].join('\n'),
    }),
  ];
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      await Promise.all([analyser.stop(), importRunner.stop()]);
    },
  };
}
