import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHECKPOINTS } from '../../../../core/formAnalysis';
import { AppText } from '../../../components/AppText';
import { SelectField } from '../../../components/form/SelectField';
import { StatsLine } from '../../../components/StatsLine';
import { SPACING } from '../../../theme';
import type { Comparison } from './useComparison';

export function ComparisonPicker({
  earlierShots,
  selectedShot,
  selectShot,
  currentScores,
}: Comparison) {
  const { t } = useTranslation();
  if (!selectedShot) {
    return (
      <AppText variant="caption" color="mutedText" isCentered>
        {t('formAnalysis.replay.noEarlierShot')}
      </AppText>
    );
  }
  const scoreChanges = CHECKPOINTS.flatMap(checkpoint => {
    const earlier = selectedShot.scores?.[checkpoint] ?? null;
    const current = currentScores[checkpoint];
    if (earlier === null || current === null) return [];
    return t('formAnalysis.replay.scoreChange', {
      checkpoint: t(`formAnalysis.checkpoints.${checkpoint}`),
      earlier,
      current,
    });
  });
  return (
    <View style={styles.container}>
      <SelectField
        label={t('formAnalysis.replay.earlierShot')}
        options={earlierShots.map(shot => shot.id)}
        value={selectedShot.id}
        getOptionLabel={id =>
          earlierShots.find(shot => shot.id === id)?.label ?? ''
        }
        onChange={selectShot}
      />
      {scoreChanges.length > 0 && <StatsLine parts={scoreChanges} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
