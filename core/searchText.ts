import { deburr } from 'es-toolkit';

/** Removes case, accents, apostrophes and hash signs, which a search ignores. */
export function normalizeSearchText(text: string): string {
  // `deburr` copies one character at a time, so it receives only the non-ASCII ones.
  return text
    .replace(/[\u0080-\uffff]+/g, deburr)
    .toLowerCase()
    .replace(/['’#]/g, '');
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[^\s,]+/g) ?? [];
}
