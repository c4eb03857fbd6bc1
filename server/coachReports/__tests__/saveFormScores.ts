import { randomUUID } from 'node:crypto';
import { formReports, formSessions } from '../../db/schema/formAnalysis';

/** Stores a form report that holds only `scores` and `notes`, which are all that the coach reads. */
export async function saveFormScores(
  { database, getNow },
  accountId,
  scores,
  notes = [],
) {
  const sessionId = randomUUID();
  const createdAt = getNow().toISOString();
  await database.insert(formSessions).values({
    id: sessionId,
    ownerId: accountId,
    createdAt,
    angle: 'side',
    handedness: 'right',
    bowType: 'recurve',
    status: 'ready',
    sizeBytes: 1,
  });
  await database.insert(formReports).values({
    sessionId,
    analysedAt: createdAt,
    scores,
    video: {},
    shots: [],
    notes,
    keypoints: {},
    anchorPose: {},
  });
}
