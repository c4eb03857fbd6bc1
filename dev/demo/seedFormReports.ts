import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { DAY_MS } from '../../core/durations';
import { upsertAccount } from '../../server/auth/sessions';
import { formSessions } from '../../server/db/schema/formAnalysis';
import type { BaseDependencies } from '../../server/dependencies';
import {
  createFormSession,
  storeVideoChunk,
} from '../../server/formAnalysis/sessionActions';
import { renderClipBytes } from '../testing/renderClipBytes';
import { DEMO_ARCHERS } from './demoArchers';

/** Oldest first. The faults decrease, and the last clip still has a weak checkpoint. */
const DEMO_CLIPS = [
  { ageDays: 30, faults: { bowElbowDegrees: 144, leanDegrees: 10 } },
  { ageDays: 16, faults: { bowElbowDegrees: 150, leanDegrees: 6 } },
  { ageDays: 2, faults: { bowElbowDegrees: 154 } },
];

/**
 * Uploads drawn clips for each premium demo account that has no form session. Resolves once
 * they are queued for the worker. Needs FFmpeg; run `seedDemoAccounts` first.
 */
export async function seedFormReports(
  dependencies: BaseDependencies,
): Promise<void> {
  const { database, getNow } = dependencies;
  const getClipBytes = memoize(renderClipBytes);
  for (const { email, isPremium, profile } of DEMO_ARCHERS) {
    if (!isPremium) continue;
    const ownerId = await upsertAccount(dependencies, email);
    if (await database.$count(formSessions, eq(formSessions.ownerId, ownerId)))
      continue;
    for (const clip of DEMO_CLIPS) {
      const bytes = await getClipBytes(clip);
      const sizeBytes = bytes.length;
      const filmedAt = new Date(getNow().getTime() - clip.ageDays * DAY_MS);
      const { id } = await createFormSession(
        { ...dependencies, getNow: () => filmedAt },
        ownerId,
        {
          id: randomUUID(),
          angle: 'side',
          handedness: 'right',
          bowType: profile.bowType,
          sizeBytes,
        },
      );
      await storeVideoChunk(dependencies, ownerId, id, {
        offset: 0,
        sizeBytes,
        bytes,
      });
    }
  }
}
