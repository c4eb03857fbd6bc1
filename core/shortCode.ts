import { range } from 'es-toolkit';
import { z } from 'zod';

/** Omits every member of the look-alike groups 0OQ, 1IL, 2Z, 5S, 6G, 8B and UV. */
const SHORT_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
const SHORT_CODE_LENGTH = 6;

const MAX_TYPED_LENGTH = 300;
const EMBEDDED_CODE_PATTERN = new RegExp(
  `\\b[${SHORT_CODE_ALPHABET}]{${SHORT_CODE_LENGTH}}\\b`,
  'g',
);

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

/**
 * Ignores case, character width, spaces and punctuation. If `text` is a pasted message
 * that contains exactly one code, it returns that code.
 */
function normalizeShortCode(text: string): string {
  const embeddedCodes = text.match(EMBEDDED_CODE_PATTERN);
  if (embeddedCodes?.length === 1) return embeddedCodes[0];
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
