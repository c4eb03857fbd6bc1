import { intersection, isSubset } from 'es-toolkit';
import type { Choice } from './chatState';
import { listStems } from './classifier/features';

const NEGATION_STEMS = listStems(
  'no not never neither nope nah nothing hardly cannot cant couldnt dont doesnt didnt isnt arent wasnt hasnt havent wont',
);
const FILLER_STEMS = listStems('a am and but i is it my of on or the to in');

function listNegations(stems: readonly string[]): string[] {
  return intersection(stems, NEGATION_STEMS);
}

/** The one choice whose label has every word of `text` and agrees with it on negation. */
export function matchLabel(
  choices: readonly Choice[],
  text: string,
): Choice | undefined {
  const isNegated = (stems: string[]) => listNegations(stems).length > 0;
  const expandedText = text.replace(/\b(did|have)n['’]?t\b/gi, '$1 not');
  const typedStems = listStems(expandedText).filter(
    stem => !FILLER_STEMS.includes(stem),
  );
  const matches = choices.filter(({ label }) => {
    const labelStems = listStems(label);
    return (
      isSubset(labelStems, typedStems) &&
      isNegated(labelStems) === isNegated(typedStems)
    );
  });
  return typedStems.length > 0 && matches.length === 1 ? matches[0] : undefined;
}

/** The one choice that has a keyword in `text`, unless `text` has a negation outside its keywords. */
export function matchKeywords(
  choices: readonly Choice[],
  text: string,
): Choice | undefined {
  const joinStems = (stems: string[]) => ` ${stems.join(' ')} `;
  const typedStems = listStems(text);
  const stemmedText = joinStems(typedStems);
  const listMatchedStems = ({ keywords }: Choice) =>
    (keywords?.split(',') ?? [])
      .map(listStems)
      .filter(stems => stemmedText.includes(joinStems(stems)))
      .flat();

  const [choice, otherChoice] = choices.filter(
    candidate => listMatchedStems(candidate).length > 0,
  );
  if (!choice || otherChoice) return undefined;
  return isSubset(listMatchedStems(choice), listNegations(typedStems))
    ? choice
    : undefined;
}
