import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { extent } from 'simple-statistics';
import type { FormatStatistics } from '../../../../core/statistics';
import { LineChart, type Series } from '../../../components/charts/LineChart';
import { formatStageDistances } from '../../../format/rounds';
import { joinParts } from '../../../format/text';
import { SectionCard } from './SectionCard';

const MAX_TICK_COUNT = 12;

interface Props {
  format: FormatStatistics;
}

/** One line for each stage. */
export function AverageByEndCard({
  format: { averagesByEnd, latestRound },
}: Props) {
  const { t } = useTranslation();
  const endCount = averagesByEnd.flat().length;
  const [min, max] = extent(averagesByEnd.flat());
  const series = averagesByEnd.map((averages, stageIndex): Series => {
    const firstEndNumber = averagesByEnd.slice(0, stageIndex).flat().length + 1;
    return {
      points: averages.map((y, index) => ({ x: firstEndNumber + index, y })),
    };
  });
  const subtitle = joinParts(
    t('dashboard.averageByEnd.subtitle', {
      min: min.toFixed(2),
      max: max.toFixed(2),
    }),
    formatStageDistances(latestRound.stages),
  );
  // The axis spans whole points, so that noise does not fill the chart.
  const axisMax = Math.max(Math.ceil(max), 1);

  return (
    <SectionCard title={t('dashboard.averageByEnd.title')} subtitle={subtitle}>
      <LineChart
        label={subtitle}
        height={150}
        series={series}
        xAxis={{
          ticks: range(1, endCount + 1, Math.ceil(endCount / MAX_TICK_COUNT)),
        }}
        yAxis={{ domain: [Math.min(Math.floor(min), axisMax - 1), axisMax] }}
      />
    </SectionCard>
  );
}
