import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CoachChart } from '../../../../core/protocol/coachReports';
import type { Priority } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BarList } from '../../../components/charts/BarList';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { CheckpointBars } from '../../../components/charts/CheckpointBars';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { LineChart } from '../../../components/charts/LineChart';
import { useTheme } from '../../../theme';
import { EvidenceFace } from './EvidenceFace';

const MAX_END_LABEL_COUNT = 6;
const MIN_AXIS_ARROW_COUNT = 4;

interface Props<Kind = CoachChart['kind']> {
  chart: Extract<CoachChart, { kind: Kind }>;
}

export function EvidenceChart({
  chart,
  priority,
}: Props & { priority: Priority | undefined }) {
  const { t } = useTranslation();
  if (chart.kind === 'face')
    return (
      <EvidenceFace
        chart={chart}
        showsFlyersInitially={priority === 'flyers'}
      />
    );
  return (
    <Card title={t(`training.coach.charts.${chart.kind}`)}>
      {chart.kind === 'values' && <ValueChart chart={chart} />}
      {chart.kind === 'ends' && <EndChart chart={chart} />}
      {chart.kind === 'form' && <CheckpointBars scores={chart.scores} />}
      {chart.kind === 'weeks' && <WeekChart chart={chart} />}
      {chart.kind === 'matches' && (
        <BarList
          bars={(['practice', 'match'] as const).map(name => ({
            label: t(`training.coach.charts.${name}`),
            fraction: chart[`${name}Mean`] / chart.practiceMean,
            valueText: chart[`${name}Mean`].toFixed(2),
          }))}
        />
      )}
    </Card>
  );
}

function ValueChart({ chart: { bins } }: Props<'values'>) {
  const { t } = useTranslation();
  const { accent, warning } = useTheme().chartColors;
  return (
    <>
      <ColumnChart
        label={t('training.coach.charts.values')}
        minAxisValue={MIN_AXIS_ARROW_COUNT}
        columns={bins.map(({ value, arrowCount, isFlyer }) => ({
          label: value === 0 ? t('rounds.miss') : String(value),
          segments: [{ value: arrowCount, fill: isFlyer ? warning : accent }],
        }))}
      />
      <ChartLegend
        entries={[
          { label: t('training.coach.charts.ordinaryArrows'), fill: accent },
          { label: t('training.topics.flyers'), fill: warning },
        ]}
      />
    </>
  );
}

function WeekChart({ chart: { arrowCounts } }: Props<'weeks'>) {
  const { t } = useTranslation();
  return (
    <>
      <BarList
        bars={arrowCounts.map((arrowCount, index, { length }) => ({
          label: t('training.coach.charts.weeksAgo', {
            count: length - 1 - index,
          }),
          fraction: arrowCount / Math.max(...arrowCounts, 1),
          valueText: String(arrowCount),
        }))}
      />
      <AppText variant="caption" color="mutedText">
        {t('dashboard.volume.scope')}
      </AppText>
    </>
  );
}

function EndChart({ chart: { averages, highlightedIndexes } }: Props<'ends'>) {
  const { t } = useTranslation();
  const points = averages.map((average, index) => ({
    x: index + 1,
    y: average,
  }));
  const highlightedPoints = points.filter((_point, index) =>
    highlightedIndexes.includes(index),
  );
  return (
    <LineChart
      label={t('training.coach.charts.ends')}
      series={[
        { points, marker: 'hollow' },
        { points: highlightedPoints, marker: 'filled', color: 'warning' },
      ]}
      xAxis={{
        ticks: range(
          1,
          points.length + 1,
          Math.ceil(points.length / MAX_END_LABEL_COUNT),
        ),
      }}
    />
  );
}
