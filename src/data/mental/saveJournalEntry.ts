import { v4 as createUuid } from 'uuid';
import type { JournalEntry } from '../../../core/protocol/entities/mental';
import type { LocalStore } from '../store/localStore';

type JournalContent = Pick<
  JournalEntry,
  'date' | 'mood' | 'text' | 'tags' | 'roundId'
>;

/**
 * `baseEntry` is the entry as it was when the archer began to edit, or null for a new one.
 * If it has been deleted meanwhile, `content` becomes a new entry.
 */
export async function saveJournalEntry(
  store: LocalStore,
  baseEntry: JournalEntry | null,
  content: JournalContent,
  now: Date,
): Promise<void> {
  const revision = {
    revisionId: createUuid(),
    parentRevisionId: baseEntry?.revisionId ?? null,
  };
  if (
    baseEntry &&
    (await store.records.getRecord('journalEntry', baseEntry.id))
  ) {
    await store.updateRecord('journalEntry', baseEntry, {
      ...content,
      ...(content.text !== baseEntry.text && revision),
    });
  } else {
    await store.createRecord('journalEntry', {
      ...content,
      ...revision,
      createdAt: now.toISOString(),
    });
  }
}
