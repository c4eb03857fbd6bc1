import { useTranslation } from 'react-i18next';
import type { Round } from '../../../core/protocol/entities/round';
import {
  getDirection,
  type Scorecard,
  type ScorecardRow,
} from '../../../core/scoring';
import {
  getSightAdvice,
  isEndBiasSignificant,
  type SightAdvice,
} from '../../../core/statistics';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../data/contexts';
import { setupListQuery } from '../../data/garage/setupQueries';
import { getBowType } from '../../data/rounds/getBowType';
import { recordSightMove } from '../../data/rounds/roundActions';
import { useLocalQuery } from '../../data/useLocalQuery';
import { formatSightOffset } from './scoringText';

export function useSightAdvice(round: Round, { rows, nextRow }: Scorecard) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const profile = useProfile();
  const { data: setups = [] } = useLocalQuery(setupListQuery);
  const bowType = getBowType(round.setupId, setups, profile);
  // The i18next context selects the wording for a bow without a sight.
  const context = bowType;
  const { requestConfirmation } = useDialogs();
  const showToast = useToast();
  const recordMoveLabel = t('scoring.sight.moved', { context });

  async function recordMove() {
    const savedRound = await store.records.getRecord('round', round.id);
    if (!savedRound) return;
    const undoMove = await recordSightMove(store, savedRound);
    showToast({
      message: t('scoring.sight.recorded', { context }),
      action: { label: t('common.undo'), onPress: undoMove },
    });
  }

  async function explainAdvice({ arrowCount, offsetCm }: SightAdvice) {
    const hasMoved = await requestConfirmation({
      title: t('scoring.sight.title', {
        context,
        direction: t(`scoring.sight.directions.${getDirection(offsetCm)}`),
      }),
      message: t('scoring.sight.message', {
        context,
        count: arrowCount,
        offset: formatSightOffset(offsetCm, profile.units),
      }),
      confirmLabel: recordMoveLabel,
      cancelLabel: t('scoring.sight.notNow'),
    });
    if (hasMoved) await recordMove();
  }

  return {
    /** For the end about to be shot, so it lapses when the distance changes. */
    advice: getSightAdvice(
      nextRow ? rows.slice(0, nextRow.rowIndex + 1) : rows,
      round.sightMoveArrowCounts,
    ),
    isBiasSignificant: (row: ScorecardRow) =>
      isEndBiasSignificant(
        rows.slice(0, row.rowIndex + 1),
        round.sightMoveArrowCounts,
      ),
    bowType,
    explainAdvice,
    recordMove,
    recordMoveLabel,
  };
}
