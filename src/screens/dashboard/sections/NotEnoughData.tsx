import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { MIN_ROUND_COUNT } from '../../../../core/statistics';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { FilterProps } from './FilterBar';

export function NotEnoughData({ dashboard, filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { roundCount, roundType } = dashboard;
  const isNarrowed = filter.period !== 'all' || filter.setupId !== null;

  return (
    <EmptyState
      icon={ChartLine}
      title={t('dashboard.notEnoughData.title')}
      message={
        isNarrowed || roundType !== 'all'
          ? t('dashboard.notEnoughData.filtered', {
              count: roundCount,
              min: MIN_ROUND_COUNT,
            })
          : t('dashboard.notEnoughData.message', {
              count: MIN_ROUND_COUNT - roundCount,
            })
      }
    >
      {isNarrowed && (
        <Button
          variant="text"
          label={t('dashboard.filters.clear')}
          onPress={() => onChange({ period: 'all', setupId: null })}
        />
      )}
    </EmptyState>
  );
}
