import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Checkpoint } from '../../../../core/formAnalysis';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { listDrillsForTopic } from '../../../../core/training';
import { SectionHeader } from '../../../components/SectionHeader';
import { useProfile } from '../../../data/contexts';
import { SPACING } from '../../../theme';
import { DrillRow } from '../../training/drills/DrillRow';

const DRILL_COUNT = 2;

interface Props {
  checkpoint: Checkpoint;
  bowType: BowType;
}

export function CheckpointDrills({ checkpoint, bowType }: Props) {
  const { t } = useTranslation();
  const { level } = useProfile();
  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('formAnalysis.report.drills')} />
      </View>
      {listDrillsForTopic(checkpoint, { level, bowType })
        .slice(0, DRILL_COUNT)
        .map(drill => (
          <DrillRow key={drill.id} drill={drill} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
});
