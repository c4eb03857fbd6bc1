import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { SelectField } from '../../../components/form/SelectField';
import type { Comparison } from './useComparison';

export function ComparisonPicker({
  earlierShots,
  selectedShot,
  selectShot,
}: Comparison) {
  const { t } = useTranslation();
  if (!selectedShot) {
    return (
      <AppText variant="caption" color="mutedText" isCentered>
        {t('formAnalysis.replay.noEarlierShot')}
      </AppText>
    );
  }
  return (
    <SelectField
      label={t('formAnalysis.replay.earlierShot')}
      options={earlierShots.map(shot => shot.id)}
      value={selectedShot.id}
      getOptionLabel={id =>
        earlierShots.find(shot => shot.id === id)?.label ?? ''
      }
      onChange={selectShot}
    />
  );
}
