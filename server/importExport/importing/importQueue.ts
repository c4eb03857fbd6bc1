import { and, eq, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { ImportFailure, JobStatus } from '../../../core/protocol/imports';
import type { Queryable } from '../../db/database';
import { imports, type ImportRow } from '../../db/schema/imports';

export const IMPORT_TASK = 'processImport';

export const NO_JOB = { jobId: null, heartbeatAt: null };

export type ImportChanges = PgUpdateSetSource<typeof imports>;

/** The changes that set `status` and add its job, in one statement. */
export function createJobChanges(status: JobStatus): ImportChanges {
  return {
    status,
    progress: 0,
    failure: null,
    jobId: sql`(select id from graphile_worker.add_job(${IMPORT_TASK}))`,
  };
}

/** Returns undefined if no import names `jobId` any more. */
export async function updateJobImport(
  database: Queryable,
  jobId: string,
  changes: ImportChanges,
): Promise<ImportRow | undefined> {
  const [fileImport] = await database
    .update(imports)
    .set(changes)
    .where(eq(imports.jobId, jobId))
    .returning();
  return fileImport;
}

/** A job that is still running rolls back at its next batch. After a failed undo, the import stands. */
export async function failImportJobs(
  database: Queryable,
  condition: SQL,
  failure: ImportFailure = { cause: 'interrupted' },
): Promise<void> {
  await database
    .update(imports)
    .set({
      ...NO_JOB,
      failure,
      status: sql`case ${imports.status} when 'undoing' then 'imported' else 'failed' end`,
    })
    .where(and(isNotNull(imports.jobId), condition));
}

/** Lets the archer retry an import whose worker was killed. */
export function failStaleImports(database: Queryable): Promise<void> {
  const cutoff = sql`now() - interval '1 minute'`;
  return failImportJobs(database, lt(imports.heartbeatAt, cutoff));
}
