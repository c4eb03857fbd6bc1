import { randomUUID } from 'node:crypto';
import { journalEntries } from '../../db/schema/mental';
import type { EntityStorage, Upsert } from '../entityStorage';
import type { RecordWriter, Row } from '../recordWriter';

/**
 * Keeps both texts when two phones edit one entry. Successive edits from one phone share a
 * `baseVersion`, so `parentRevisionId` decides whether an edit is stale wherever it is given.
 */
async function resolveTextEdit(
  { current, merged, patch, baseVersion }: Upsert<'journalEntry'>,
  writer: RecordWriter,
): Promise<Row<'journalEntry'>> {
  if (!current || patch.text === undefined) return merged;
  const { parentRevisionId, revisionId = randomUUID() } = patch;
  const edited = { ...merged, revisionId, isDeleted: false };
  const isStale =
    parentRevisionId === undefined
      ? (baseVersion ?? Infinity) < current.version
      : parentRevisionId !== current.revisionId;
  if (!isStale || current.isDeleted || patch.text === current.text) {
    return { ...edited, isConflictCopy: false };
  }

  // The phone's previous edit may already have become a copy, which this edit continues.
  const [earlierCopy] = await writer.listRows(
    'journalEntry',
    'revisionId',
    parentRevisionId ? [parentRevisionId] : [],
  );
  writer.putRow('journalEntry', {
    ...(earlierCopy ?? { ...current, id: randomUUID() }),
    ...patch,
    revisionId,
    isConflictCopy: true,
    isDeleted: false,
    recoveredVersion: null,
  });
  return current;
}

/** A tombstone keeps its fields, but a deleted entry's text must not outlive it. */
async function eraseDeletedTexts(writer: RecordWriter): Promise<void> {
  for (const entry of writer.listChangedRows('journalEntry')) {
    if (entry.isDeleted) writer.putRow('journalEntry', { ...entry, text: '' });
  }
}

export const journalEntryStorage: EntityStorage<'journalEntry'> = {
  table: journalEntries,
  resolveUpsert: resolveTextEdit,
  updateDerivedRows: eraseDeletedTexts,
};
