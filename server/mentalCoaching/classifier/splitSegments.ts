import { windowed } from 'es-toolkit';

const MIN_WORD_COUNT = 4;
const MAX_WORD_COUNT = 20;

/**
 * The sentences of `text`, to be scored apart, since the embedding of a long text averages them.
 * A long sentence becomes overlapping windows. Empty if `text` is one short sentence.
 */
export function splitSegments(text: string): string[] {
  const sentences = text
    .split(/[.!?;\n]+/)
    .map(sentence => sentence.match(/\S+/g) ?? [])
    .filter(words => words.length > 0);
  const segments = sentences.flatMap(words =>
    words.length > MAX_WORD_COUNT
      ? windowed(words, MAX_WORD_COUNT, MAX_WORD_COUNT / 2, {
          partialWindows: true,
        })
      : [words],
  );
  if (segments.length === 1) return [];
  return segments
    .filter(words => words.length >= MIN_WORD_COUNT)
    .map(words => words.join(' '));
}
