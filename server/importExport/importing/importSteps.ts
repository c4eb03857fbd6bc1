import { rm } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import type { JobStatus } from '../../../core/protocol/imports';
import { getOnlyRow, type Queryable } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import {
  imports,
  importUndoLogs,
  type ImportRow,
} from '../../db/schema/imports';
import type { BaseDependencies } from '../../dependencies';
import { writeRecords } from '../../sync/writeRecords';
import { ImportError } from '../parsing/parseErrors';
import { applyPlan } from './applyPlan';
import { getImportFilePath } from './importPaths';
import { NO_JOB, updateJobImport, type ImportChanges } from './importQueue';
import { parseUpload } from './parseUpload';
import { planImport } from './planImport';
import { removeImportedRecords } from './removeImportedRecords';
import { summarizePlan } from './summarizePlan';
import type { JobTransaction } from './writeInBatches';

export interface StepContext extends Pick<
  BaseDependencies,
  'database' | 'mediaDirectory'
> {
  jobId: string;
  fileImport: ImportRow;
}

async function updateOwnImport(
  database: Queryable,
  jobId: string,
  changes: ImportChanges,
): Promise<void> {
  if (!(await updateJobImport(database, jobId, changes)))
    throw new ImportError({ cause: 'interrupted' });
}

/** Commits the writes of `runStep` and the changes that it returns together, or neither. */
function commitStep(
  { database, jobId, fileImport }: StepContext,
  runStep: (job: JobTransaction) => Promise<ImportChanges>,
): Promise<void> {
  const accountId = fileImport.ownerId;
  const reportProgress = (fraction: number) =>
    updateOwnImport(database, jobId, {
      progress: sql`greatest(${imports.progress}, ${fraction})`,
    });
  return writeRecords(database, accountId, async (_writer, transaction) => {
    const changes = await runStep({ transaction, accountId, reportProgress });
    await updateOwnImport(transaction, jobId, { ...changes, ...NO_JOB });
  });
}

async function previewFile(context: StepContext): Promise<void> {
  const { database, jobId, fileImport } = context;
  const file = await parseUpload(context, fileImport);
  const plan = await planImport(database, fileImport, file);
  await updateOwnImport(database, jobId, {
    ...NO_JOB,
    status: 'ready',
    summary: summarizePlan(file, plan),
    lineErrors: file.lineErrors,
  });
}

async function importFile(context: StepContext): Promise<void> {
  const { mediaDirectory, fileImport } = context;
  const file = await parseUpload(context, fileImport);
  await commitStep(context, async job => {
    const { transaction, accountId } = job;
    // The account may have changed since the preview.
    const plan = await planImport(transaction, fileImport, file);
    const recordIds = await applyPlan(job, plan);
    await transaction.insert(importUndoLogs).values({
      importId: fileImport.id,
      recordIds,
      accountVersion: sql`(select version from ${accounts} where id = ${accountId})`,
    });
    return { status: 'imported', summary: summarizePlan(file, plan) };
  });
  await rm(getImportFilePath(mediaDirectory, fileImport), { force: true });
}

function undoImport(context: StepContext): Promise<void> {
  return commitStep(context, async job => {
    const undoLog = await job.transaction
      .delete(importUndoLogs)
      .where(eq(importUndoLogs.importId, context.fileImport.id))
      .returning()
      .then(getOnlyRow);
    const keptRecordCount = await removeImportedRecords(job, undoLog);
    return { status: 'undone', keptRecordCount };
  });
}

export const IMPORT_STEPS: Record<
  JobStatus,
  (context: StepContext) => Promise<void>
> = { reading: previewFile, importing: importFile, undoing: undoImport };
