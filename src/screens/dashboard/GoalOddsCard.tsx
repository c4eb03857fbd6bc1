import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Round } from '../../../core/protocol/entities/round';
import type { NumberRange } from '../../../core/protocol/primitives';
import { calculateGoalOdds, forecastScore } from '../../../core/statistics';
import { AppText } from '../../components/AppText';
import { LineChart } from '../../components/charts/LineChart';
import { Notice } from '../../components/Notice';
import { formatPercent } from '../../format/quantities';
import { formatForecastBasis, formatGoalOdds } from './dashboardText';
import { SectionCard } from './sections/SectionCard';

const CHART_HEIGHT_FRACTION = 0.4;
const CURVE_STEP_COUNT = 60;
const CURVE_HALF_WIDTH_IN_SCALES = 3.5;
const MIN_CURVE_HALF_WIDTH = 5;

interface Props {
  rounds: readonly Round[];
  goalScore: number;
  scoreRange: NumberRange;
}

/** The odds of every score near the archer's level, with `goalScore` marked. */
export function GoalOddsCard({ rounds, goalScore, scoreRange }: Props) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const forecast = forecastScore(rounds);
  if (!forecast)
    return <Notice tone="info" message={formatForecastBasis(null)} />;

  const { meanTotal, scale } = forecast;
  const halfWidth = Math.max(
    scale * CURVE_HALF_WIDTH_IN_SCALES,
    MIN_CURVE_HALF_WIDTH,
  );
  const minScore = Math.max(
    Math.min(meanTotal - halfWidth, goalScore),
    scoreRange.min,
  );
  const maxScore = Math.min(
    Math.max(meanTotal + halfWidth, goalScore),
    scoreRange.max,
  );
  const getPoint = (score: number) => ({
    x: score,
    y: 100 * calculateGoalOdds(forecast, score),
  });
  const curve = range(CURVE_STEP_COUNT + 1).map(step =>
    getPoint(minScore + ((maxScore - minScore) * step) / CURVE_STEP_COUNT),
  );

  return (
    <SectionCard
      title={formatGoalOdds(calculateGoalOdds(forecast, goalScore))}
      subtitle={formatForecastBasis(forecast)}
    >
      <LineChart
        label={t('dashboard.goal.curve')}
        height={windowHeight * CHART_HEIGHT_FRACTION}
        series={[
          { points: curve },
          { points: [getPoint(goalScore)], color: 'warning' },
        ]}
        yAxis={{
          domain: [0, 100],
          ticks: [0, 25, 50, 75, 100],
          formatTick: formatPercent,
        }}
      />
      <AppText variant="caption" color="mutedText" isCentered>
        {t('dashboard.goal.curve')}
      </AppText>
    </SectionCard>
  );
}
