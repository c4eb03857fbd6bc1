import { deburr, uniq } from 'es-toolkit';
import type { JournalEntry } from '../protocol/entities/mental';

/** Splits on commas and hash signs, so "Wind, #clicker #wind" gives two tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;#，、]/).map(tag => tag.trim().toLowerCase());
  return uniq(tags.filter(Boolean));
}

function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’#]/g, '');
}

/** The entries whose text or tags contain every word of `query`, ignoring case and accents. */
export function searchEntries<
  Entry extends Pick<JournalEntry, 'text' | 'tags'>,
>(entries: readonly Entry[], query: string): Entry[] {
  const words = normalizeText(query).split(/[\s,]+/);
  return entries.filter(({ text, tags }) => {
    const content = normalizeText([text, ...tags].join(' '));
    return words.every(word => content.includes(word));
  });
}
