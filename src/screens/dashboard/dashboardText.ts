import type { Round } from '../../../core/protocol/entities/round';
import { getExpectedArrowCount } from '../../../core/scoring';
import {
  MIN_ROUND_COUNT,
  type Dashboard,
  type ScoreForecast,
  type TrendDirection,
  type TrendSeries,
} from '../../../core/statistics';
import { formatPercent } from '../../format/quantities';
import {
  formatFaceSizes,
  formatRoundTitle,
  formatStageDistances,
} from '../../format/rounds';
import { joinDistinctParts } from '../../format/text';
import { i18n } from '../../i18n';
import type { Colors } from '../../theme';

export const TREND_COLORS: Record<TrendDirection, keyof Colors> = {
  improving: 'success',
  declining: 'warning',
  unclear: 'mutedText',
};

/** "Improving over 12 rounds" */
export function formatTrendVerdict({
  direction,
  roundCount,
}: TrendSeries): string {
  return i18n.t(`dashboard.trend.${direction}`, { count: roundCount });
}

export function formatCurrentValue({
  metric,
  currentValue,
}: TrendSeries): string {
  return currentValue.toFixed(metric === 'handicap' ? 0 : 2);
}

/** "34% chance today". An estimate is never shown as 0% or 100%. */
export function formatGoalOdds(probability: number): string {
  let odds = formatPercent(Math.round(probability * 100));
  if (probability < 0.01) odds = i18n.t('dashboard.goal.belowOnePercent');
  if (probability > 0.99)
    odds = i18n.t('dashboard.goal.aboveNinetyNinePercent');
  return i18n.t('dashboard.goal.odds', { odds });
}

export function formatForecastBasis(forecast: ScoreForecast | null): string {
  return forecast
    ? i18n.t('dashboard.goal.basis', {
        count: forecast.roundCount,
        mean: Math.round(forecast.meanTotal),
      })
    : i18n.t('dashboard.goal.needsRounds', { count: MIN_ROUND_COUNT });
}

/** For each of `rounds`, the fewest words that tell its format from the others'. */
export function listFormatLabels(
  rounds: readonly Round[],
  roundType: Dashboard['roundType'],
): string[] {
  return joinDistinctParts(
    rounds.map(round => {
      const { stages } = round;
      const arrowCount = getExpectedArrowCount(stages);
      return [
        roundType === 'custom' && formatRoundTitle(round),
        formatStageDistances(stages),
        formatFaceSizes(stages),
        i18n.t(`rounds.scoringSystems.${stages[0].scoringSystem}`),
        arrowCount !== null &&
          i18n.t('rounds.arrowCount', { count: arrowCount }),
      ];
    }),
  );
}
