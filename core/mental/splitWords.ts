import { deburr } from 'es-toolkit';

/** The Latin-script words of `text`, in lower case, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’‘`]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}
