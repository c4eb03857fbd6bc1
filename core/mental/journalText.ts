import { uniq } from 'es-toolkit';
import type { JournalEntry } from '../protocol/entities/mental';
import { normalizeSearchText, splitSearchWords } from '../searchText';

/** Splits on commas and hash signs, so "Wind, #clicker #wind" gives two tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;#，、]/).map(tag => tag.trim().toLowerCase());
  return uniq(tags.filter(Boolean));
}

/** The entries whose text or tags contain every word of `query`, ignoring case and accents. */
export function searchEntries<
  Entry extends Pick<JournalEntry, 'text' | 'tags'>,
>(entries: readonly Entry[], query: string): Entry[] {
  const words = splitSearchWords(query);
  return entries.filter(({ text, tags }) => {
    const content = normalizeSearchText([text, ...tags].join(' '));
    return words.every(word => content.includes(word));
  });
}
