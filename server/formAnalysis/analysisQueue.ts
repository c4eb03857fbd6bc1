import { eq, sql } from 'drizzle-orm';
import { SECOND_MS } from '../../core/durations';
import { getOnlyRow, type Queryable } from '../db/database';
import { formSessions, type FormSessionRow } from '../db/schema/formAnalysis';

export const ANALYSIS_TASK = 'analyseClip';
export const HEARTBEAT_INTERVAL_MS = SECOND_MS / 2;
export const UNLOCK_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 20 * SECOND_MS;

/** Adds the job and sets the status in one transaction. Returns the updated row. */
export async function enqueueAnalysis(
  transaction: Queryable,
  sessionId: string,
  changes?: Partial<Pick<FormSessionRow, 'receivedBytes' | 'releases'>>,
): Promise<FormSessionRow> {
  return transaction
    .update(formSessions)
    .set({
      ...changes,
      status: 'analysing',
      progress: { stage: 'queued', fraction: 0 },
      failureReason: null,
      jobId: sql`(select id from graphile_worker.add_job(${ANALYSIS_TASK}))`,
    })
    .where(eq(formSessions.id, sessionId))
    .returning()
    .then(getOnlyRow);
}

/** Releases the jobs of killed workers, which graphile-worker would keep locked for 4 hours. */
export async function unlockStaleAnalyses(database: Queryable): Promise<void> {
  const cutoff = sql`now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'`;
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      left join ${formSessions} on ${formSessions.jobId} = jobs.id::text
      where task_identifier = ${ANALYSIS_TASK}
        and locked_by is not null
        and greatest(locked_at, ${formSessions.heartbeatAt}) < ${cutoff}
    ))
  `);
}
