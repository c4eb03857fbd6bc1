import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import { getDirection, type Scorecard } from '../../../core/scoring';
import { getSightAdvice, type SightAdvice } from '../../../core/statistics';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../data/contexts';
import { recordSightMove } from '../../data/rounds/roundActions';
import { formatSightOffset } from './scoringText';

export function useSightAdvice(round: Round, { rows, nextRow }: Scorecard) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { units } = useProfile();
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();

  async function recordMove() {
    const undoMove = await recordSightMove(store, round);
    showToast({
      message: t('scoring.sight.recorded'),
      action: { label: t('common.undo'), onPress: undoMove },
    });
  }

  async function explainAdvice({ arrowCount, offsetCm }: SightAdvice) {
    const hasMoved = await requestConfirmation({
      title: t('scoring.sight.title', {
        direction: t(`scoring.sight.directions.${getDirection(offsetCm)}`),
      }),
      message: t('scoring.sight.message', {
        count: arrowCount,
        offset: formatSightOffset(offsetCm, units),
      }),
      confirmLabel: t('scoring.sight.moved'),
      cancelLabel: t('scoring.sight.notNow'),
    });
    if (hasMoved) await recordMove();
  }

  /** Whether there was advice when the end was finished, before any later sight move. */
  function isBiasSignificant(endNumber: number): boolean {
    const shotRows = rows.slice(0, endNumber);
    const arrowCount = sumBy(shotRows, row => row.arrows.length);
    const earlierMoves = round.sightMoveArrowCounts.filter(
      count => count < arrowCount,
    );
    return getSightAdvice(shotRows, earlierMoves) !== null;
  }

  return {
    /** For the end about to be shot, so it lapses when the distance changes. */
    advice: getSightAdvice(
      rows.slice(0, nextRow?.endNumber),
      round.sightMoveArrowCounts,
    ),
    isBiasSignificant,
    explainAdvice,
    recordMove,
  };
}
