import { range } from 'es-toolkit';
import { z } from 'zod';

/** Omits every member of the look-alike groups 0OQ, 1IL, 2Z, 5S, 6G, 8B and UV. */
export const SHORT_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
export const SHORT_CODE_LENGTH = 6;

const MAX_TYPED_LENGTH = 40;

/** `getRandomInteger` returns an integer in [0, `limit`), as `crypto.randomInt` does. */
export function generateShortCode(
  getRandomInteger: (limit: number) => number,
): string {
  return range(SHORT_CODE_LENGTH)
    .map(() =>
      SHORT_CODE_ALPHABET.charAt(getRandomInteger(SHORT_CODE_ALPHABET.length)),
    )
    .join('');
}

/** Ignores case and character width, and the spaces and punctuation of a pasted code. */
export function normalizeShortCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** A code as a user typed it. The output is normalised, and need not be an issued code. */
export const shortCodeSchema = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .overwrite(normalizeShortCode)
  .min(1);
