import { useEffect, useEffectEvent } from 'react';
import type { MatchArrow } from '../../../../core/matches';
import { useDraft } from '../../../data/drafts/useDraft';
import type { OwnMatch } from '../ownMatch';

/** The arrows entered for the open turn. */
export function useTurnDraft({ id, turns, status }: OwnMatch) {
  const { draft, updateDraft } = useDraft('matchTurn', id);
  const turnIndex = turns.length;
  const getArrows = (value: typeof draft) =>
    value?.turnIndex === turnIndex ? value.arrows : [];

  const removeDraft = useEffectEvent(() => updateDraft(() => null));
  useEffect(() => {
    if (status === 'finished') removeDraft();
  }, [status]);

  return {
    draftArrows: getArrows(draft),
    updateDraft: (updateArrows: (arrows: MatchArrow[]) => MatchArrow[]) =>
      updateDraft(current => ({
        turnIndex,
        arrows: updateArrows(getArrows(current)),
      })),
  };
}
