import { compact, difference, once } from 'es-toolkit';
import MiniSearch from 'minisearch';
import { DRILLS, getDrill, type Drill } from '../../../../core/training';
import { i18n } from '../../../i18n';
import { getDrillText, listSpecificBowTypes } from './drillText';

/** Two swapped letters are two edits. */
const EDIT_DISTANCES = [0, 1, 2];
const MIN_FUZZY_TERM_LENGTH = 4;

function createSearchDocument(drill: Drill) {
  const { id, key, skill, level, topics } = drill;
  const { title, purpose, equipment, steps } = getDrillText(id);
  const tags = [
    i18n.t(`training.skills.${skill}`),
    i18n.t(`common.levels.${level}`),
    ...topics.map(topic => i18n.t(`training.topics.${topic}`)),
    ...listSpecificBowTypes(drill),
  ];
  return {
    id,
    title,
    keywords: i18n.t('training.drillSearch', { returnObjects: true }).keywords[
      key
    ],
    purpose,
    tags: tags.join(' '),
    details: [equipment, ...steps].join(' '),
  };
}

const getSearchIndex = once(() => {
  const index = new MiniSearch({
    fields: ['title', 'keywords', 'tags', 'purpose', 'details'],
    searchOptions: {
      boost: { title: 6, keywords: 6, tags: 4, purpose: 2 },
      combineWith: 'AND',
      prefix: true,
    },
  });
  index.addAll(DRILLS.map(createSearchDocument));
  return index;
});

/** A query of stop words alone is returned unchanged, since "an" is also the start of "anchor". */
function removeStopWords(query: string): string {
  const stopWords = i18n.t('training.drillSearch.stopWords', {
    returnObjects: true,
  });
  return (
    difference(compact(query.toLowerCase().split(/\s/)), stopWords).join(' ') ||
    query
  );
}

/**
 * The drills that match every word of `query`, best first, at the smallest edit distance
 * that matches any. A blank `query` matches every drill.
 */
export function searchDrills(query: string): readonly Drill[] {
  if (query.trim() === '') return DRILLS;
  for (const editDistance of EDIT_DISTANCES) {
    const results = getSearchIndex().search(removeStopWords(query), {
      fuzzy: term => term.length >= MIN_FUZZY_TERM_LENGTH && editDistance,
    });
    if (results.length > 0) return results.map(({ id }) => getDrill(id));
  }
  return [];
}
