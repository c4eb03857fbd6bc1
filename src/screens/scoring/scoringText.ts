import type { Round } from '../../../core/protocol/entities/round';
import {
  calculateAverageArrow,
  calculatePace,
  getExpectedEndCount,
  type ScorecardRow,
} from '../../../core/scoring';
import type { ArrowLocation } from '../../data/rounds/arrowActions';
import { formatStageDistances } from '../../format/rounds';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';

/** "End 6 of 12 · 70 m" */
export function formatEndPosition(
  round: Round,
  { endNumber, stage }: ScorecardRow,
): string {
  const count = getExpectedEndCount(round.stages);
  const key =
    round.roundType === 'threeD' ? 'scoring.targetOf' : 'scoring.endOf';
  return joinParts(
    count === null
      ? i18n.t('scoring.end', { number: endNumber })
      : i18n.t(key, { number: endNumber, count }),
    formatStageDistances([stage]),
  );
}

/** The projected total, or the average arrow in open practice. */
export function formatPace(round: Round): string | null {
  const total = calculatePace(round);
  if (total !== null) return i18n.t('scoring.pace', { total });
  const average = calculateAverageArrow(round);
  return average === null
    ? null
    : i18n.t('scoring.average', { average: average.toFixed(2) });
}

/** What the archer needs to know before the next tap, if anything. */
export function formatEditingHint(
  round: Round,
  selection: ArrowLocation | null,
): string | null {
  if (!selection)
    return round.isOverfull ? i18n.t('scoring.overfullHint') : null;
  const { row, arrow } = selection;
  return i18n.t('scoring.replaceHint', {
    arrow: row.arrows.indexOf(arrow) + 1,
    end: row.endNumber,
  });
}
