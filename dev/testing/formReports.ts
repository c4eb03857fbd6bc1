import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { getOnlyRow } from '../../server/db/database';
import { formReports, formSessions } from '../../server/db/schema/formAnalysis';
import type { BaseDependencies } from '../../server/dependencies';
import { getClipPaths } from '../../server/formAnalysis/clipPaths';

/** Stores a ready session without analysing a clip, and returns its id. Its replay is not playable. */
export async function insertFormReport(
  { database, mediaDirectory, getNow }: BaseDependencies,
  ownerId: string,
): Promise<string> {
  const createdAt = getNow().toISOString();
  const session = await database
    .insert(formSessions)
    .values({
      id: randomUUID(),
      ownerId,
      createdAt,
      angle: 'side',
      handedness: 'right',
      bowType: 'recurve',
      status: 'ready',
      sizeBytes: 1,
    })
    .returning()
    .then(getOnlyRow);
  await database.insert(formReports).values({
    sessionId: session.id,
    analysedAt: createdAt,
    video: { width: 1280, height: 720, durationSeconds: 5, frameRate: 30 },
    shots: [
      {
        drawTimeSeconds: 1,
        anchorTimeSeconds: 2,
        releaseTimeSeconds: 3,
        followThroughEndTimeSeconds: 4,
        isReleaseCertain: true,
        timeScale: 1,
      },
    ],
    scores: {
      stance: 90,
      anchor: 80,
      bowArm: 70,
      release: 60,
      followThrough: 50,
    },
    notes: [],
    keypoints: { frames: [] },
    anchorPose: {},
  });
  const { directory, replayPath } = getClipPaths(mediaDirectory, session);
  await mkdir(directory, { recursive: true });
  await writeFile(replayPath, 'replay');
  return session.id;
}
