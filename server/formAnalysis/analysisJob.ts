import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import type { Job } from 'graphile-worker';
import type { AnalysisResult } from '../../core/formAnalysis';
import { getFullDrawTime, getPose } from '../../core/formReplay';
import { getElement } from '../../core/getElement';
import type { JobProgress } from '../../core/protocol/formSessions';
import {
  formReports,
  formSessions,
  type FormSessionRow,
} from '../db/schema/formAnalysis';
import type { BaseDependencies } from '../dependencies';
import { isMediaWritable } from '../mediaAvailability';
import type { Analyser } from './analysis/analyser';
import { AnalysisError } from './analysis/analysisError';
import { createReplayCopy } from './analysis/replayCopy';
import { HEARTBEAT_INTERVAL_MS } from './analysisQueue';
import { getClipPaths } from './clipPaths';

/** After this many interrupted attempts, the clip itself is the likely cause. */
const MAX_ATTEMPT_COUNT = 3;
/** The share of the progress bar that precedes the replay copy. */
const ANALYSIS_FRACTION = 0.8;
const MEDIA_CHECK_INTERVAL_MS = 2000;

interface JobDependencies extends BaseDependencies {
  analyser: Analyser;
}

interface RunOptions {
  signal: AbortSignal;
  onProgress(progress: JobProgress): void;
}

/** The replay appears whole or not at all. */
async function writeReplay(
  videoPath: string,
  replayPath: string,
  signal: AbortSignal,
) {
  const outputPath = `${replayPath}.${randomUUID()}`;
  try {
    await createReplayCopy({ videoPath, outputPath, signal });
    await rename(outputPath, replayPath);
  } finally {
    await rm(outputPath, { force: true });
  }
}

async function processClip(
  { analyser, mediaDirectory, logger }: JobDependencies,
  session: FormSessionRow,
  { signal, onProgress }: RunOptions,
): Promise<AnalysisResult> {
  const { angle, handedness, bowType } = session;
  const { originalPath: videoPath, replayPath } = getClipPaths(
    mediaDirectory,
    session,
  );
  const releases = session.releases ?? undefined;
  try {
    const result = await analyser.analyseVideo(
      { videoPath, angle, handedness, bowType, releases },
      {
        signal,
        onProgress: ({ stage, fraction }) =>
          onProgress({ stage, fraction: fraction * ANALYSIS_FRACTION }),
      },
    );
    if (result.status === 'ready' && !existsSync(replayPath)) {
      onProgress({ stage: 'preparingReplay', fraction: ANALYSIS_FRACTION });
      await writeReplay(videoPath, replayPath, signal);
    }
    return result;
  } catch (error) {
    if (!signal.aborted) logger.error({ error }, 'Processing a clip failed');
    const failureReason =
      error instanceof AnalysisError ? error.reason : 'crashed';
    return { status: 'failed', failureReason };
  }
}

/** A failure during an outage of the media directory is not the clip's, so the clip is processed again after it. */
async function processClipWithRetry(
  dependencies: JobDependencies,
  session: FormSessionRow,
  options: RunOptions,
): Promise<AnalysisResult> {
  const { mediaDirectory, logger } = dependencies;
  const isBlocked = async () =>
    !options.signal.aborted && !(await isMediaWritable(mediaDirectory));
  for (;;) {
    const result = await processClip(dependencies, session, options);
    if (result.status === 'ready' || !(await isBlocked())) return result;
    logger.error('MEDIA_DIRECTORY is not writable; analyses wait for it');
    options.onProgress({ stage: 'queued', fraction: 0 });
    while (await isBlocked()) await delay(MEDIA_CHECK_INTERVAL_MS);
  }
}

/** Returns the job's session, or undefined if it was deleted or another attempt finished it. */
async function writeHeartbeat(
  { database }: BaseDependencies,
  jobId: string,
  progress: JobProgress,
): Promise<FormSessionRow | undefined> {
  const [session] = await database
    .update(formSessions)
    .set({ progress, heartbeatAt: sql`now()` })
    .where(eq(formSessions.jobId, jobId))
    .returning();
  return session;
}

function saveResult(
  { database, getNow }: BaseDependencies,
  jobId: string,
  result: AnalysisResult,
): Promise<void> {
  return database.transaction(async transaction => {
    const [session] = await transaction
      .update(formSessions)
      .set({
        ...(result.status === 'ready' && result.tags),
        status: result.status,
        failureReason: result.status === 'failed' ? result.failureReason : null,
        progress: null,
        jobId: null,
      })
      .where(eq(formSessions.jobId, jobId))
      .returning();
    if (!session || result.status === 'failed') return;

    const { analysis } = result;
    const report = {
      ...analysis,
      analysedAt: getNow().toISOString(),
      anchorPose: getPose(
        analysis,
        getFullDrawTime(getElement(analysis.shots, 0)),
      ),
    };
    await transaction
      .insert(formReports)
      .values({ ...report, sessionId: session.id })
      .onConflictDoUpdate({ target: formReports.sessionId, set: report });
  });
}

/** Analyses the clip whose session names `job`. Running it again changes nothing. */
export async function runAnalysisJob(
  dependencies: JobDependencies,
  { id: jobId, attempts }: Pick<Job, 'id' | 'attempts'>,
): Promise<void> {
  let progress: JobProgress = { stage: 'reading', fraction: 0 };
  const session = await writeHeartbeat(dependencies, jobId, progress);
  if (!session) return;
  if (attempts > MAX_ATTEMPT_COUNT) {
    return saveResult(dependencies, jobId, {
      status: 'failed',
      failureReason: 'crashed',
    });
  }

  const controller = new AbortController();
  const processing = processClipWithRetry(dependencies, session, {
    signal: controller.signal,
    onProgress: latestProgress => (progress = latestProgress),
  });
  try {
    do {
      const result = await Promise.race([
        processing,
        delay(HEARTBEAT_INTERVAL_MS),
      ]);
      if (result) return await saveResult(dependencies, jobId, result);
    } while (await writeHeartbeat(dependencies, jobId, progress));
  } finally {
    controller.abort();
  }
}
