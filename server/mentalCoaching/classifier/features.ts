import { union, uniq, windowed } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import { splitWords } from '../../../core/mental/splitWords';
import { SYNONYM_GROUPS } from './synonymGroups';

/** A shorter stem is one edit away from too many other words. */
const MIN_FUZZY_LENGTH = 5;
const MAX_EDITS_PER_CHARACTER = 0.2;

export interface Features {
  embedding: readonly number[];
  /** Indexes into the model's vocabulary. */
  keywordIndexes: readonly number[];
  /** Indexes into `SYNONYM_GROUPS`. */
  groupIndexes: readonly number[];
}

export function calculateDotProduct(
  a: readonly number[],
  b: readonly number[],
): number {
  let total = 0;
  for (let index = 0; index < a.length; index += 1)
    total += (a[index] ?? 0) * (b[index] ?? 0);
  return total;
}

export function listStems(text: string): string[] {
  return splitWords(text).map(word => stemmer(word.replace(/\d/g, '0')));
}

const GROUP_INDEXES_BY_STEM = new Map(
  Object.values(SYNONYM_GROUPS).flatMap((words, index) =>
    listStems(words).map(stem => [stem, index] as const),
  ),
);

/** Each stem, and each pair of adjacent stems. */
export function listKeywords(stems: readonly string[]): string[] {
  return uniq([...stems, ...windowed(stems, 2).map(pair => pair.join(' '))]);
}

/** Finds the keywords of a fixed vocabulary in a message, also where they are misspelt. */
export class FeatureExtractor {
  private readonly indexesByKeyword: Map<string, number>;
  private readonly stemSearch = new MiniSearch<{ id: string }>({
    fields: ['id'],
    searchOptions: { fuzzy: MAX_EDITS_PER_CHARACTER, maxFuzzy: 2 },
  });

  constructor(vocabulary: readonly string[]) {
    this.indexesByKeyword = new Map(
      vocabulary.map((keyword, index) => [keyword, index]),
    );
    this.stemSearch.addAll(
      union(vocabulary, [...GROUP_INDEXES_BY_STEM.keys()])
        .filter(keyword => !keyword.includes(' '))
        .map(id => ({ id })),
    );
  }

  extractFeatures(text: string, embedding: readonly number[]): Features {
    const stems = listStems(text).map(stem => this.correctSpelling(stem));
    return {
      embedding,
      groupIndexes: uniq(
        stems.flatMap(stem => GROUP_INDEXES_BY_STEM.get(stem) ?? []),
      ),
      keywordIndexes: listKeywords(stems).flatMap(
        keyword => this.indexesByKeyword.get(keyword) ?? [],
      ),
    };
  }

  private correctSpelling(stem: string): string {
    if (stem.length < MIN_FUZZY_LENGTH || this.stemSearch.has(stem))
      return stem;
    const candidates = this.stemSearch
      .search(stem)
      .map(result => String(result.id));
    return candidates.find(candidate => candidate[0] === stem[0]) ?? stem;
  }
}
