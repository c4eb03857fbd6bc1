import type { AccuracyFigure } from '../accuracyReport';

/** A figure whose target is that every one of `results` is true. */
export function createCountFigure(
  name: string,
  results: boolean[],
): AccuracyFigure {
  const matchCount = results.filter(Boolean).length;
  return {
    name,
    measured: `${matchCount} of ${results.length}`,
    target: {
      description: 'all',
      isMet: matchCount > 0 && matchCount === results.length,
    },
  };
}
