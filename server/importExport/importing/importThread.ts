import type { LevelWithSilent } from 'pino';
import type { ImportFailure, JobStatus } from '../../../core/protocol/imports';
import { connectDatabase } from '../../db/database';
import { createLogger } from '../../logger';
import { ImportError } from '../parsing/parseErrors';
import { IMPORT_STEPS, type StepContext } from './importSteps';

export interface ImportTask extends Omit<StepContext, 'database'> {
  databaseUrl: string;
  logLevel: LevelWithSilent;
}

/** The function that the worker thread runs. Resolves to null on success. */
export async function runImportTask({
  databaseUrl,
  logLevel,
  ...context
}: ImportTask): Promise<ImportFailure | null> {
  const logger = createLogger(logLevel);
  const database = connectDatabase(databaseUrl, logger);
  try {
    const runStep = IMPORT_STEPS[context.fileImport.status as JobStatus];
    await runStep({ ...context, database });
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.failure;
    logger.error({ error }, 'An import step failed');
    return { cause: 'interrupted' };
  } finally {
    await database.$client.end();
  }
}
