import { queryOptions } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import type {
  JournalEntry,
  Mood,
} from '../../../core/protocol/entities/mental';
import type { Account } from '../account';
import type { LocalQuery } from '../useLocalQuery';

const STORAGE_KEY = 'journalDrafts';

export interface JournalFormValues {
  date: string;
  mood: Mood | null;
  text: string;
  /** As typed, separated by commas. */
  tags: string;
  roundId: string | null;
}

export interface JournalDraft {
  /** The entry as it was when editing began; null for a new one. */
  baseEntry: JournalEntry | null;
  values: JournalFormValues;
}

/** The unsaved entries on this phone, by entry id. */
export function getDraftsQueryOptions({ storage }: Account) {
  return queryOptions({
    queryKey: [STORAGE_KEY],
    queryFn: async () =>
      (await storage.readValue<Record<string, JournalDraft>>(STORAGE_KEY)) ??
      {},
    // Only `writeDraft` changes the value, and it updates the cache itself.
    staleTime: 'static',
    gcTime: Infinity,
  });
}

export interface EntryWithDraft {
  entry: JournalEntry | null;
  draft: JournalDraft | undefined;
}

export function createEntryWithDraftQuery(
  account: Account,
  entryId: string,
): LocalQuery<EntryWithDraft> {
  return {
    key: ['journalEntry', entryId],
    entities: ['journalEntry'],
    async readData(records) {
      const drafts = await account.queryClient.ensureQueryData(
        getDraftsQueryOptions(account),
      );
      return {
        entry: await records.getRecord('journalEntry', entryId),
        draft: drafts[entryId],
      };
    },
  };
}

/** A null `draft` removes it. */
export async function writeDraft(
  account: Account,
  entryId: string,
  draft: JournalDraft | null,
): Promise<void> {
  const { queryClient, storage } = account;
  const options = getDraftsQueryOptions(account);
  await queryClient.ensureQueryData(options);
  const drafts = queryClient.setQueryData(options.queryKey, (current = {}) =>
    draft ? { ...current, [entryId]: draft } : omit(current, [entryId]),
  );
  await storage.writeValue(STORAGE_KEY, drafts);
}
