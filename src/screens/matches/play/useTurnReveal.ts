import { useEffect, useState } from 'react';
import type { Turn } from '../../../../core/matches';
import { useHaptics } from '../../../data/useHaptics';

const REVEAL_DURATION_MS = 1800;

/** Reveals, one by one, the opponent's arrows of a turn that locks while the screen is open. */
export function useTurnReveal(turns: readonly Turn[]) {
  const triggerHaptic = useHaptics();
  const turnCount = turns.length;
  const lastTurn = turns.at(-1);
  const arrowCount =
    lastTurn && lastTurn.kind !== 'measurement' ? lastTurn.b.length : 0;
  const [progress, setProgress] = useState({
    turnCount,
    revealedCount: arrowCount,
  });
  const [dismissedTurnCount, setDismissedTurnCount] = useState(turnCount);
  const revealedCount =
    progress.turnCount === turnCount ? progress.revealedCount : 0;
  const isRevealing = revealedCount < arrowCount;

  useEffect(() => {
    if (!isRevealing) return;
    const timer = setTimeout(() => {
      triggerHaptic('tap');
      setProgress({ turnCount, revealedCount: revealedCount + 1 });
    }, REVEAL_DURATION_MS / arrowCount);
    return () => clearTimeout(timer);
  }, [isRevealing, turnCount, revealedCount, arrowCount, triggerHaptic]);

  return {
    isRevealing,
    revealedCount,
    isResultDismissed: dismissedTurnCount === turnCount,
    dismissResult: () => setDismissedTurnCount(turnCount),
  };
}
