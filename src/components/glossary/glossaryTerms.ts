import { i18n } from '../../i18n';
import type { glossary } from '../../locales/en/glossary';

export type GlossaryTerm = keyof typeof glossary.entries;

export const SCORING_TERMS = ['end', 'xAndMiss', 'lineCutter'] as const;
export const GROUP_TERMS = [
  'group',
  'spread',
  'bias',
  'couldBeChance',
] as const;

/** Excludes terms, such as "face" and "hold", that instructions also use in another sense. */
const INSTRUCTION_TERMS = [
  'anchor',
  'boss',
  'clicker',
  'crawl',
  'end',
  'gold',
  'hook',
  'letDown',
  'nock',
  'peep',
  'riser',
  'tab',
] as const;

/** The terms that start a word in `instructions`. */
export function findGlossaryTerms(instructions: string): GlossaryTerm[] {
  return INSTRUCTION_TERMS.filter(term =>
    new RegExp(`\\b${i18n.t(`glossary.entries.${term}.term`)}`, 'i').test(
      instructions,
    ),
  );
}
