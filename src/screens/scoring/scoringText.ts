import type { UnitSystem } from '../../../core/protocol/entities/profile';
import type { Round } from '../../../core/protocol/entities/round';
import {
  calculateAverageArrow,
  calculatePace,
  calculateRadius,
  getDirection,
  getExpectedArrowCount,
  getExpectedEndCount,
  isInnerTenScoring,
  type Point,
  type Scorecard,
  type ScorecardRow,
} from '../../../core/scoring';
import type { ArrowLocation } from '../../data/rounds/arrowActions';
import { formatLength } from '../../format/quantities';
import {
  formatArrowProgress,
  formatFaceSizes,
  formatStageDistances,
} from '../../format/rounds';
import { joinParts } from '../../format/text';
import { i18n } from '../../i18n';
import type { ArrowEditor } from './useArrowEditor';

/** An offset's component below this share of its length is not worth a sight move. */
const MIN_COMPONENT_SHARE = 0.2;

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
    isInnerTenScoring(stage.scoringSystem) && i18n.t('rounds.setup.innerTen'),
  );
}

/** The projected total, or the average arrow in open practice and after the last arrow. */
export function formatPace(round: Round): string | null {
  const total = calculatePace(round);
  const hasArrowsLeft =
    round.arrowCount < (getExpectedArrowCount(round.stages) ?? 0);
  if (total !== null && hasArrowsLeft) return i18n.t('scoring.pace', { total });
  const average = calculateAverageArrow(round);
  return average === null
    ? null
    : i18n.t('scoring.average', { average: average.toFixed(2) });
}

/** "21 / 60 · 3 X", about as wide as the arrow progress that it extends from the first X. */
export function formatProgressWithXCount(round: Round): string {
  if (round.xCount === 0) return formatArrowProgress(round);
  const expected = getExpectedArrowCount(round.stages);
  return joinParts(
    expected === null
      ? formatArrowProgress(round)
      : i18n.t('scoring.shortProgress', { shot: round.arrowCount, expected }),
    i18n.t('rounds.xCount', { count: round.xCount }),
  );
}

/** The one-based numbers of an arrow and its end, as translation options. */
export function getArrowNumbers({ row, arrow }: ArrowLocation) {
  return { arrow: row.arrows.indexOf(arrow) + 1, end: row.endNumber };
}

/** What the archer needs to know before the next tap, if anything. */
export function formatEditingHint(
  { rows, nextRow }: Scorecard,
  { selection, isMoving }: Pick<ArrowEditor, 'selection' | 'isMoving'>,
): string | null {
  if (selection?.row.duplicate)
    return i18n.t('scoring.duplicate.selectedHint', getArrowNumbers(selection));
  if (selection && isMoving)
    return i18n.t('scoring.moveHint', getArrowNumbers(selection));
  const overfullRow = rows.find(row => row.isOverfull);
  if (overfullRow) {
    return i18n.t(
      overfullRow.duplicate ? 'scoring.duplicate.hint' : 'scoring.overfullHint',
      { end: overfullRow.endNumber },
    );
  }
  if (!nextRow) return null;
  if (rows.some(row => row.endIndex > nextRow.endIndex))
    return i18n.t('scoring.gapHint', { end: nextRow.endNumber });

  const { rowIndex, stage, stageIndex, arrows } = nextRow;
  const startsStage =
    arrows.length === 0 && (rows[rowIndex - 1]?.stageIndex ?? 0) < stageIndex;
  return startsStage
    ? i18n.t('scoring.stageHint', {
        stage: joinParts(
          formatStageDistances([stage]),
          formatFaceSizes([stage]),
        ),
      })
    : null;
}

/** "3.9 cm right and 2.0 cm high" */
export function formatSightOffset(offsetCm: Point, units: UnitSystem): string {
  const minLengthCm = calculateRadius(offsetCm) * MIN_COMPONENT_SHARE;
  return [
    { ...offsetCm, y: 0 },
    { ...offsetCm, x: 0 },
  ]
    .filter(component => calculateRadius(component) >= minLengthCm)
    .map(component =>
      i18n.t('scoring.sight.component', {
        length: formatLength(calculateRadius(component), units),
        direction: i18n.t(
          `rounds.grouping.directions.${getDirection(component)}`,
        ),
      }),
    )
    .join(i18n.t('scoring.sight.componentSeparator'));
}
