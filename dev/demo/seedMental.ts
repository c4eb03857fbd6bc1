import { randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { toCalendarDate } from '../../core/calendarDate';
import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import type { ProgrammeStage } from '../../core/mental/programme';
import type { JournalEntry } from '../../core/protocol/entities/mental';
import { rounds } from '../../server/db/schema/rounds';
import type { BaseDependencies } from '../../server/dependencies';
import { upsertRecord } from '../../server/sync/recordOperations';
import { writeRecords } from '../../server/sync/writeRecords';
import { routines } from '../../src/locales/en/mental/routines';
import type { DemoArcher } from './demoArchers';

/** One for each of the latest rounds, newest first. */
const ENTRIES: Pick<JournalEntry, 'mood' | 'text' | 'tags'>[] = [
  {
    mood: 4,
    text: 'Took one long breath before every arrow. Let down twice, and both of the next shots were golds.',
    tags: ['practice', 'focus'],
  },
  {
    mood: 2,
    text: 'Came straight from work and never really arrived. Eat something first next time.',
    tags: ['tired'],
  },
  {
    mood: 3,
    text: 'An ordinary evening. The grip felt better with a softer thumb.',
    tags: ['form'],
  },
  {
    mood: 5,
    text: 'Did not look at the total once. The whole round felt slow and quiet.',
    tags: ['competition', 'focus'],
  },
  {
    mood: 4,
    text: 'Shaky for the first end, then settled. Box breathing behind the line helped.',
    tags: ['competition', 'nerves'],
  },
  {
    mood: 2,
    text: 'One bad arrow in the fourth end and I chased it for the rest of the half.',
    tags: ['reset'],
  },
  {
    mood: 3,
    text: 'Cold hands. Kept to the routine anyway.',
    tags: ['practice'],
  },
  {
    mood: 4,
    text: 'Shot with the juniors and remembered that this is fun.',
    tags: ['practice'],
  },
  {
    mood: 1,
    text: 'Slept badly and rushed everything. Should have stopped at half way.',
    tags: ['tired'],
  },
  {
    mood: 3,
    text: 'Tried saying “through” from anchor. Worth keeping.',
    tags: ['focus'],
  },
];

const CONTROLLED_SESSION_STAGES: ProgrammeStage[] = [
  'blankBale',
  'blankBale',
  'blankBale',
  'aimOnly',
];

export async function seedMental(
  { database, getNow }: BaseDependencies,
  accountId: string,
  { profile: { bowType } }: DemoArcher,
): Promise<void> {
  const latestRounds = await database
    .select()
    .from(rounds)
    .where(eq(rounds.ownerId, accountId))
    .orderBy(desc(rounds.startedAt))
    .limit(ENTRIES.length);

  await writeRecords(database, accountId, async writer => {
    for (const [index, { id, startedAt }] of latestRounds.entries()) {
      await upsertRecord(writer, 'journalEntry', randomUUID(), {
        ...ENTRIES[index],
        date: toCalendarDate(new Date(startedAt)),
        roundId: id,
        createdAt: startedAt,
        revisionId: randomUUID(),
        parentRevisionId: null,
      });
    }
    await upsertRecord(writer, 'routine', randomUUID(), {
      name: routines.defaultName,
      steps: routines.templates[bowType],
    });
    for (const [index, stage] of CONTROLLED_SESSION_STAGES.entries()) {
      await upsertRecord(writer, 'programmeSession', randomUUID(), {
        stage,
        wasControlled: true,
        loggedAt: getOffsetTimestamp(
          getNow(),
          (index - CONTROLLED_SESSION_STAGES.length) * DAY_MS,
        ),
      });
    }
  });
}
