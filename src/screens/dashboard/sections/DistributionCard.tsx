import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { FormatStatistics } from '../../../../core/statistics';
import { getArrowSwatch } from '../../../components/ArrowBadge';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { formatPercent } from '../../../format/quantities';
import { formatArrowValue } from '../../../format/rounds';
import { SectionCard } from './SectionCard';

interface Props {
  format: FormatStatistics;
}

export function DistributionCard({
  format: { valueCounts, latestRound },
}: Props) {
  const { t } = useTranslation();
  const { scoringSystem } = latestRound.stages[0];
  const arrowCount = sumBy(valueCounts, ({ count }) => count);
  const shares = valueCounts.map(valueCount => ({
    label: formatArrowValue(valueCount),
    value: (100 * valueCount.count) / arrowCount,
    fill: getArrowSwatch(valueCount, scoringSystem).fill,
  }));

  return (
    <SectionCard
      title={t('dashboard.distribution.title')}
      subtitle={t('dashboard.distribution.subtitle', { count: arrowCount })}
    >
      <ColumnChart
        label={shares
          .map(
            ({ label, value }) =>
              `${label}: ${formatPercent(Math.round(value))}`,
          )
          .join(', ')}
        height={150}
        columns={shares.map(share => ({
          label: share.label,
          segments: [share],
        }))}
        minAxisValue={10}
        formatValue={formatPercent}
      />
    </SectionCard>
  );
}
