import { deburr } from 'es-toolkit';

/** Removes case, accents, apostrophes and hash signs, which a search ignores. */
export function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’#]/g, '');
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(/[\s,]+/);
}
