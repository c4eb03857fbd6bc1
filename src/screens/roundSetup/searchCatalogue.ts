import { once } from 'es-toolkit';
import MiniSearch from 'minisearch';
import {
  findCatalogueRound,
  ROUND_CATALOGUE,
  type CatalogueRound,
} from '../../../core/scoring';
import { formatStageDistances } from '../../format/rounds';
import { i18n } from '../../i18n';

const MIN_FUZZY_TERM_LENGTH = 5;

/** What archers also type for an indexed term, by field. */
const SYNONYMS: Record<string, Record<string, string[]>> = {
  name: {
    1: ['i'],
    2: ['ii'],
    5: ['five'],
    i: ['1'],
    ii: ['2'],
    iii: ['3'],
    iv: ['4'],
    v: ['5'],
    doz: ['dozen'],
    st: ['saint'],
    wa: ['fita'],
    triple: ['3', 'three', 'spot'],
  },
  details: {
    m: ['metres', 'meters'],
    yd: ['yards', 'yds', 'imperial'],
    five: ['5'],
  },
};

const normalizeTerm = (term: string) => term.toLowerCase();
const isWord = (term: string) => Number.isNaN(Number(term));

const getSearchIndex = once(() => {
  const index = new MiniSearch({
    fields: ['name', 'details'],
    // Digits and letters are separate terms, so that "wa720" and "WA 720" are one query.
    tokenize: text => text.match(/\d+|[a-z]+/gi) ?? [],
    processTerm: (term, fieldName = '') => [
      normalizeTerm(term),
      ...(SYNONYMS[fieldName]?.[normalizeTerm(term)] ?? []),
    ],
    searchOptions: {
      processTerm: normalizeTerm,
      combineWith: 'AND',
      boost: { name: 5 },
      prefix: (term, termIndex, terms) =>
        isWord(term) || termIndex === terms.length - 1,
      fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && isWord(term),
    },
  });
  index.addAll(
    ROUND_CATALOGUE.map(({ formatId, name, section, stages, isIndoor }) => ({
      id: formatId,
      name,
      details: [
        formatId,
        formatStageDistances(stages),
        i18n.t(`rounds.catalogue.sections.${section}`),
        i18n.t(`rounds.locations.${isIndoor ? 'indoor' : 'outdoor'}`),
      ].join(' '),
    })),
  );
  return index;
});

/** The rounds that match `query` by name, distance, organisation or location; best first. */
export function searchCatalogue(query: string): CatalogueRound[] {
  return getSearchIndex()
    .search(query)
    .flatMap(result => findCatalogueRound(result.id) ?? []);
}
