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
  const runnerOptions = {
    pgPool: database.$client,
    logger: createJobLogger(logger),
    noHandleSignals: true,
  };
  // Analyses have their own runner, so that a queue of clips delays no other job.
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
        deleteExpiredAuthRows: () => deleteExpiredAuthRows(dependencies),
        deleteExpiredLinkCodes: () => deleteExpiredLinkCodes(dependencies),
        deleteAbandonedUploads: () => deleteAbandonedUploads(dependencies),
        unlockStaleAnalyses: () => unlockStaleAnalyses(database),
      },
      crontab: [
        '17 * * * * deleteExpiredAuthRows',
        '27 3 * * * deleteExpiredLinkCodes',
        '37 * * * * deleteAbandonedUploads',
        '* * * * * unlockStaleAnalyses',
      ].join('\n'),
    }),
  ];
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      await analyser.stop();
    },
  };
}
