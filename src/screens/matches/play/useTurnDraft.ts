import { useEffect, useState } from 'react';
import type { MatchArrow } from '../../../../core/matches';
import { useErrorToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import type { OwnMatch } from '../ownMatch';

/** Stored under `matchDraft:<matchId>`. */
interface TurnDraft {
  turnIndex: number;
  arrows: MatchArrow[];
}

/** The arrows entered for the open turn. They are stored on the phone, so they survive a restart. */
export function useTurnDraft({ id, turns, status }: OwnMatch) {
  const { storage } = useAccount();
  const showError = useErrorToast();
  const [draft, setDraft] = useState<TurnDraft | null>(null);
  const storageKey = `matchDraft:${id}`;
  const turnIndex = turns.length;
  const isFinished = status === 'finished';
  const getArrows = (value: TurnDraft | null) =>
    value?.turnIndex === turnIndex ? value.arrows : [];

  useEffect(() => {
    storage
      .readValue<TurnDraft>(storageKey)
      .then(stored => setDraft(current => current ?? stored), showError);
  }, [storage, storageKey, showError]);

  useEffect(() => {
    if (isFinished) storage.removeValues([storageKey]).catch(showError);
    else if (draft) storage.writeValue(storageKey, draft).catch(showError);
  }, [storage, storageKey, showError, draft, isFinished]);

  return {
    draftArrows: getArrows(draft),
    updateDraft: (updateArrows: (arrows: MatchArrow[]) => MatchArrow[]) =>
      setDraft(current => ({
        turnIndex,
        arrows: updateArrows(getArrows(current)),
      })),
  };
}
