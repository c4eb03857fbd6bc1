import { useTranslation } from 'react-i18next';
import {
  getTurnArrowCount,
  replayTurns,
  type BySide,
  type MatchArrow,
} from '../../../../core/matches';
import {
  canScoreValue,
  type ArrowValue,
  type Point,
} from '../../../../core/scoring';
import { useToast } from '../../../components/overlays/ToastContext';
import { useHaptics } from '../../../data/useHaptics';
import { formatArrowValue } from '../../../format/rounds';
import type { OwnMatch } from '../ownMatch';
import { useMatchActions } from './useMatchActions';
import { useTurnDraft } from './useTurnDraft';
import { useTurnReveal } from './useTurnReveal';

export type PlayStep =
  | 'entering'
  | 'submitted'
  | 'revealing'
  | 'turnResult'
  | 'abandoned'
  | 'finished';

/** What the screen shows. It lags behind the server while a turn is being revealed. */
export interface PlayView {
  step: PlayStep;
  /** Holds only the turns that have been revealed. */
  match: OwnMatch;
  /** The turn on the scoreboard, and its visible arrows. */
  turnIndex: number;
  arrows: BySide<MatchArrow[]>;
}

function buildPlayView(
  match: OwnMatch,
  draftArrows: MatchArrow[],
  reveal: ReturnType<typeof useTurnReveal>,
): PlayView {
  const { turns, status } = match;
  const lastTurn = turns.at(-1);
  if (lastTurn) {
    const turnIndex = turns.length - 1;
    if (reveal.isRevealing) {
      return {
        step: 'revealing',
        match: { ...match, turns: turns.slice(0, -1), winner: null },
        turnIndex,
        arrows: { a: lastTurn.a, b: lastTurn.b.slice(0, reveal.revealedCount) },
      };
    }
    if (status === 'finished')
      return { step: status, match, turnIndex, arrows: lastTurn };
    if (status === 'live' && !reveal.isResultDismissed) {
      return { step: 'turnResult', match, turnIndex, arrows: lastTurn };
    }
  }
  const submittedArrows = match.pendingSubmission?.arrows;
  const liveStep = submittedArrows ? 'submitted' : 'entering';
  return {
    step: status === 'abandoned' ? status : liveStep,
    match,
    turnIndex: turns.length,
    arrows: { a: submittedArrows ?? draftArrows, b: [] },
  };
}

export function useMatchPlay(match: OwnMatch) {
  const { t } = useTranslation();
  const showToast = useToast();
  const triggerHaptic = useHaptics();
  const actions = useMatchActions(match);
  const reveal = useTurnReveal(match.turns);
  const { draftArrows, updateDraft } = useTurnDraft(match);
  const { phase } = replayTurns(match);
  const arrowCount = getTurnArrowCount(match.format, phase);
  const view = buildPlayView(match, draftArrows, reveal);
  const tiedShootOff =
    phase === 'measurement' && !reveal.isRevealing
      ? match.turns.at(-1)
      : undefined;

  return {
    view: tiedShootOff ? { ...view, arrows: tiedShootOff } : view,
    phase,
    actions,
    draftArrows,
    isDraftComplete: draftArrows.length === arrowCount,
    startNextTurn: reveal.dismissResult,
    submitDraft: () => actions.submitArrows(draftArrows),
    undoArrow: () => updateDraft(arrows => arrows.slice(0, -1)),
    enterArrow(arrow: ArrowValue) {
      triggerHaptic('tap');
      updateDraft(arrows => [...arrows, arrow].slice(0, arrowCount));
    },
    plotShootOffArrow(position: Point) {
      const arrow = tiedShootOff?.a[0];
      if (!arrow) return;
      if (canScoreValue(position, arrow, match.target.scoringSystem)) {
        triggerHaptic('tap');
        updateDraft(() => [{ ...arrow, position }]);
      } else {
        showToast({
          message: t('matches.wrongPosition', {
            value: formatArrowValue(arrow),
          }),
          isError: true,
        });
      }
    },
  };
}

export type MatchPlay = ReturnType<typeof useMatchPlay>;
