import { mkdir, rm } from 'node:fs/promises';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { moveRelease } from '../../core/formReplay';
import { ServiceError } from '../../core/protocol/errors';
import type { NewFormSession } from '../../core/protocol/formSessions';
import { formSessions } from '../db/schema/formAnalysis';
import type { BaseDependencies } from '../dependencies';
import { appendChunk, type Chunk } from '../http/chunkedUpload';
import {
  assertQueueCapacity,
  assertStorageCapacity,
  lockUsage,
} from './accountLimits';
import { enqueueAnalysis } from './analysisQueue';
import { getClipPaths } from './clipPaths';
import {
  getAnalysis,
  lockOwnSession,
  matchOwnSession,
  type StoredSession,
} from './sessionQueries';

const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export function createFormSession(
  { database, getNow }: BaseDependencies,
  ownerId: string,
  newSession: NewFormSession,
): Promise<StoredSession> {
  return database.transaction(async transaction => {
    const usage = await lockUsage(transaction, ownerId);
    const createdAt = getNow().toISOString();
    const { rowCount } = await transaction
      .insert(formSessions)
      .values({ ...newSession, ownerId, createdAt, status: 'uploading' })
      .onConflictDoNothing();
    if (rowCount === 1) {
      assertStorageCapacity(usage, newSession.sizeBytes);
      assertQueueCapacity(usage);
    }
    return lockOwnSession(transaction, ownerId, newSession.id);
  });
}

export function storeVideoChunk(
  { database, mediaDirectory }: BaseDependencies,
  ownerId: string,
  id: string,
  chunk: Chunk,
): Promise<StoredSession> {
  return database.transaction(async transaction => {
    const session = await lockOwnSession(transaction, ownerId, id);
    if (session.status !== 'uploading') return session;
    const { directory, originalPath } = getClipPaths(mediaDirectory, session);
    await mkdir(directory, { recursive: true });
    const receivedBytes = await appendChunk(originalPath, session, chunk);
    if (receivedBytes === session.sizeBytes) {
      const queued = await enqueueAnalysis(transaction, id, { receivedBytes });
      return { ...session, ...queued };
    }
    await transaction
      .update(formSessions)
      .set({ receivedBytes })
      .where(eq(formSessions.id, id));
    return { ...session, receivedBytes };
  });
}

/** Does nothing unless the status is `failed`. */
export function retryAnalysis(
  { database }: BaseDependencies,
  ownerId: string,
  id: string,
): Promise<StoredSession> {
  return database.transaction(async transaction => {
    const usage = await lockUsage(transaction, ownerId);
    const session = await lockOwnSession(transaction, ownerId, id);
    if (session.status !== 'failed') return session;
    assertQueueCapacity(usage);
    return { ...session, ...(await enqueueAnalysis(transaction, id)) };
  });
}

export function rescoreSession(
  { database }: BaseDependencies,
  ownerId: string,
  id: string,
  move: { shotIndex: number; releaseTimeSeconds: number },
): Promise<StoredSession> {
  const { shotIndex, releaseTimeSeconds } = move;
  return database.transaction(async transaction => {
    assertQueueCapacity(await lockUsage(transaction, ownerId));
    const session = await lockOwnSession(transaction, ownerId, id);
    if (session.status === 'analysing')
      throw new ServiceError('analysis_in_progress', 'status is analysing');
    const analysis = await getAnalysis(transaction, id);
    const releases = moveRelease(analysis, shotIndex, releaseTimeSeconds);
    if (!releases) {
      throw new ServiceError(
        'invalid_request',
        `releaseTimeSeconds ${releaseTimeSeconds} is outside the segment of shotIndex ${shotIndex}`,
      );
    }
    const queued = await enqueueAnalysis(transaction, id, { releases });
    return { ...session, ...queued };
  });
}

/** The files are deleted before the commit, so a crash leaves no video without a row. */
function deleteSessions(
  { database, mediaDirectory }: BaseDependencies,
  condition: SQL | undefined,
): Promise<void> {
  return database.transaction(async transaction => {
    const sessions = await transaction
      .delete(formSessions)
      .where(condition)
      .returning();
    for (const session of sessions) {
      const { directory } = getClipPaths(mediaDirectory, session);
      // A running job can add a file while the directory is being emptied.
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    }
  });
}

export function deleteFormSession(
  dependencies: BaseDependencies,
  ownerId: string,
  id: string,
): Promise<void> {
  return deleteSessions(dependencies, matchOwnSession(ownerId, id));
}

/** A phone that still holds the clip creates its session again. */
export function deleteAbandonedUploads(
  dependencies: BaseDependencies,
): Promise<void> {
  const cutoff = getOffsetTimestamp(dependencies.getNow(), -UPLOAD_LIFETIME_MS);
  return deleteSessions(
    dependencies,
    and(
      eq(formSessions.status, 'uploading'),
      lt(formSessions.createdAt, cutoff),
    ),
  );
}
