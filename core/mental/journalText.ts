import { uniq } from 'es-toolkit';
import type { JournalEntry } from '../protocol/entities/mental';
import { normalizeSearchText, splitSearchWords } from '../searchText';

/** Splits on commas and hash signs, so "Wind, #clicker #wind" gives two tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;#，、]/).map(tag => tag.trim().toLowerCase());
  return uniq(tags.filter(Boolean));
}

type SearchableEntry = Pick<JournalEntry, 'text' | 'tags'>;

/** Records are immutable, so each is normalised once, not on every keystroke. */
const normalizedTexts = new WeakMap<SearchableEntry, string>();

function getNormalizedText(entry: SearchableEntry): string {
  let text = normalizedTexts.get(entry);
  if (text === undefined) {
    text = normalizeSearchText([entry.text, ...entry.tags].join(' '));
    normalizedTexts.set(entry, text);
  }
  return text;
}

/** The entries whose text or tags contain every word of `query`, ignoring case and accents. */
export function searchEntries<Entry extends SearchableEntry>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const words = splitSearchWords(query);
  return entries.filter(entry =>
    words.every(word => getNormalizedText(entry).includes(word)),
  );
}
