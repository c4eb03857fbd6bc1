import { deleteExpiredAuthRows } from './auth/deleteExpiredAuthRows';
import type { BaseDependencies } from './dependencies';
import { createAnalyser } from './formAnalysis/analysis/analyser';
import { runAnalysisJob } from './formAnalysis/analysisJob';
import {
  ANALYSIS_TASK,
  UNLOCK_INTERVAL_MS,
  unlockStaleAnalyses,
} from './formAnalysis/analysisQueue';
import { deleteAbandonedUploads } from './formAnalysis/sessionActions';
import { discardAbandonedImports } from './importExport/importing/importActions';
import {
  failStaleImports,
  IMPORT_TASK,
} from './importExport/importing/importQueue';
import { createImportRunner } from './importExport/importing/importRunner';
import { startPeriodicTask } from './jobs/periodicTask';
import { startRunner } from './jobs/startRunner';
import { deleteExpiredLinkCodes } from './links/issueCodes';

interface Worker {
  /** Resolves once the jobs in flight have finished. */
  stop(): Promise<void>;
}

export async function startWorker(
  dependencies: BaseDependencies,
): Promise<Worker> {
  const { database, logger } = dependencies;
  const analyser = createAnalyser({ logger });
  const importRunner = createImportRunner(dependencies);
  // Analyses and imports have their own runners, so that their queues delay no other job.
  const stopFunctions = [
    await startRunner(dependencies, {
      taskList: {
        [ANALYSIS_TASK]: (_payload, { job }) =>
          runAnalysisJob({ ...dependencies, analyser }, job),
      },
      parsedCronItems: [],
    }),
    await startRunner(dependencies, {
      taskList: {
        [IMPORT_TASK]: (_payload, { job }) => importRunner.runJob(job.id),
      },
      parsedCronItems: [],
    }),
    await startRunner(dependencies, {
      taskList: {
        deleteExpiredAuthRows: () => deleteExpiredAuthRows(dependencies),
        deleteExpiredLinkCodes: () => deleteExpiredLinkCodes(dependencies),
        deleteAbandonedUploads: () => deleteAbandonedUploads(dependencies),
        discardAbandonedImports: () => discardAbandonedImports(dependencies),
        failStaleImports: () => failStaleImports(database),
      },
      crontab: [
        '17 * * * * deleteExpiredAuthRows',
        '27 3 * * * deleteExpiredLinkCodes',
        '37 * * * * deleteAbandonedUploads',
        '52 * * * * discardAbandonedImports',
        '* * * * * failStaleImports',
      ].join('\n'),
    }),
    startPeriodicTask(
      () => unlockStaleAnalyses(database),
      UNLOCK_INTERVAL_MS,
      error => logger.warn({ error }, 'Unlocking stale analyses failed'),
    ),
  ];
  return {
    async stop() {
      await Promise.all(stopFunctions.map(stopTask => stopTask()));
      await Promise.all([analyser.stop(), importRunner.stop()]);
    },
  };
}
