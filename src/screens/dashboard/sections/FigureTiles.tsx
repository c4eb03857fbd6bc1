import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dashboard } from '../../../../core/statistics';
import { Glossary } from '../../../components/glossary/Glossary';
import { InfoButton } from '../../../components/InfoButton';
import { StatTiles } from '../../../components/StatTiles';
import { formatPercent } from '../../../format/quantities';
import { formatCurrentValue } from '../dashboardText';

const GLOSSARY_TERMS = [
  'currentValue',
  'consistency',
  'fatigue',
  'handicap',
  'flyers',
] as const;

interface Props {
  dashboard: Dashboard;
}

export function FigureTiles({ dashboard }: Props) {
  const { t } = useTranslation();
  const { consistency, fatigue, handicap } = dashboard;
  const noValue = t('dashboard.noValue');
  return (
    <View>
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
      <InfoButton label={t('dashboard.glossary')}>
        <Glossary terms={GLOSSARY_TERMS} />
      </InfoButton>
    </View>
  );
}
