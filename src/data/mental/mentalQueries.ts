import { chunk, orderBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { searchEntries } from '../../../core/mental/journalText';
import {
  calculateMoodTrend,
  type MoodTrend,
} from '../../../core/mental/moodTrend';
import type {
  JournalEntry,
  ProgrammeSession,
  Routine,
} from '../../../core/protocol/entities/mental';
import type { Round } from '../../../core/protocol/entities/round';
import { compareNewestFirst } from '../../../core/scoring';
import { latestRoundsQuery } from '../rounds/roundQueries';
import type { LocalQuery } from '../useLocalQuery';

const TAG_SAMPLE_SIZE = 50;
/** A search reads this many months in one storage call. Input is handled between calls. */
const SEARCH_BATCH_MONTH_COUNT = 12;

export const routineListQuery: LocalQuery<Routine[]> = {
  key: ['routines'],
  entities: ['routine'],
  readData: async records =>
    sortBy(await records.listRecords('routine'), [
      ({ name }) => name.toLowerCase(),
      'id',
    ]),
};

export function createRoutineQuery(
  routineId: string | undefined,
): LocalQuery<Routine | null> {
  return {
    key: ['routine', routineId],
    entities: ['routine'],
    readData: async records =>
      routineId ? records.getRecord('routine', routineId) : null,
  };
}

export const programmeSessionsQuery: LocalQuery<ProgrammeSession[]> = {
  key: ['programmeSessions'],
  entities: ['programmeSession'],
  readData: records => records.listRecords('programmeSession'),
};

export function createJournalEntryQuery(
  entryId: string,
): LocalQuery<JournalEntry | null> {
  return {
    key: ['journalEntry', entryId],
    entities: ['journalEntry'],
    readData: records => records.getRecord('journalEntry', entryId),
  };
}

/** At least the latest `minCount` entries that match `searchText`, newest first. */
export function createJournalQuery(
  minCount: number,
  searchText = '',
): LocalQuery<{ entries: JournalEntry[]; hasMore: boolean }> {
  return {
    key: ['journal', minCount, searchText],
    entities: ['journalEntry'],
    async readData(records) {
      const entries: JournalEntry[] = [];
      const months = await records.listMonths('journalEntry');
      const batchSize = searchText === '' ? 1 : SEARCH_BATCH_MONTH_COUNT;
      for (const batch of chunk(months, batchSize)) {
        const entriesByMonth = await Promise.all(
          batch.map(month => records.listRecords('journalEntry', month)),
        );
        for (const monthEntries of entriesByMonth) {
          if (entries.length >= minCount) return { entries, hasMore: true };
          const matches = searchEntries(monthEntries, searchText);
          entries.push(
            ...orderBy(matches, ['date', 'createdAt', 'id'], ['desc']),
          );
        }
      }
      return { entries, hasMore: false };
    },
  };
}

/** Most recently used first. */
export const recentTagsQuery: LocalQuery<string[]> = {
  key: ['recentJournalTags'],
  entities: ['journalEntry'],
  async readData(records) {
    const { entries } =
      await createJournalQuery(TAG_SAMPLE_SIZE).readData(records);
    return uniq(entries.flatMap(entry => entry.tags));
  },
};

/** The latest rounds, those of the month of `date`, and the one already linked. Newest first. */
export function createLinkableRoundsQuery(
  date: string,
  linkedRoundId: string | null,
): LocalQuery<Round[]> {
  const month = date.slice(0, 'yyyy-MM'.length);
  return {
    key: ['linkableRounds', month, linkedRoundId],
    entities: ['round'],
    async readData(records) {
      const rounds = [
        ...(await latestRoundsQuery.readData(records)),
        ...(await records.listRecords('round', month)),
      ];
      const linkedRound =
        linkedRoundId && (await records.getRecord('round', linkedRoundId));
      if (linkedRound) rounds.push(linkedRound);
      return uniqBy(rounds, ({ id }) => id).sort(compareNewestFirst);
    },
  };
}

export function createMoodTrendQuery(firstDate: string): LocalQuery<MoodTrend> {
  return {
    key: ['moodTrend', firstDate],
    entities: ['journalEntry', 'round'],
    async readData(records) {
      const entries = await records.listRecordsSince('journalEntry', firstDate);
      const rounds = await records.listRecordsSince('round', firstDate);
      return calculateMoodTrend(
        entries.filter(({ date }) => date >= firstDate),
        rounds.filter(({ startedAt }) => startedAt >= firstDate),
      );
    },
  };
}
