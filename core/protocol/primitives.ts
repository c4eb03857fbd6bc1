import { z } from 'zod';

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.uuid().lowercase();

/** An instant in the format of `Date.toISOString`, so that timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .regex(/^(19|2\d)/);

/** A calendar date, `yyyy-MM-dd`, in the archer's time zone. */
export const calendarDateSchema = z.iso.date().regex(/^(19|2\d)/);

export const emptySchema = z.object({});

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Text that a user typed, trimmed. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => text === removeUnstorableCharacters(text),
      'Text contains NUL or an unpaired surrogate',
    );
}

export interface NumberRange {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: NumberRange) {
  return z.number().min(min).max(max);
}
