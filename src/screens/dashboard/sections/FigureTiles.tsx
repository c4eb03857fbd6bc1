import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../../core/statistics';
import { StatTiles } from '../../../components/StatTiles';
import { formatPercent } from '../../../format/quantities';
import { formatCurrentValue } from '../dashboardText';

interface Props {
  dashboard: Dashboard;
}

export function FigureTiles({ dashboard }: Props) {
  const { t } = useTranslation();
  const { consistency, fatigue, handicap } = dashboard;
  const noValue = t('dashboard.noValue');
  return (
    <StatTiles
      stats={[
        {
          label: t('dashboard.consistency'),
          value: consistency?.toFixed(2) ?? noValue,
        },
        {
          label: t('dashboard.fatigue.label'),
          // Rounding first keeps a gain below 0.05% from reading "-0.0%".
          value: fatigue
            ? formatPercent(round(fatigue.dropPercent, 1).toFixed(1))
            : noValue,
        },
        {
          label: t('dashboard.trend.metrics.handicap'),
          value: handicap ? formatCurrentValue(handicap) : noValue,
        },
      ]}
    />
  );
}
