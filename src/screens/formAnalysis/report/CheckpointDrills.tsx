import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Checkpoint } from '../../../../core/formAnalysis';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { listDrillsForTopic } from '../../../../core/training';
import { SectionHeader } from '../../../components/SectionHeader';
import { useProfile } from '../../../data/contexts';
import { usePeer } from '../../../data/links/linkQueries';
import { useAppNavigation } from '../../../navigation/hooks';
import { SPACING } from '../../../theme';
import { DrillRow } from '../../training/drills/DrillRow';

const DRILL_COUNT = 2;

interface Props {
  checkpoint: Checkpoint;
  bowType: BowType;
  /** The archer in the clip, whose level the drills suit. */
  archerId: string;
}

export function CheckpointDrills({ checkpoint, bowType, archerId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const { level } = usePeer(archerId) ?? profile;
  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('formAnalysis.report.drills')} />
      </View>
      {listDrillsForTopic(checkpoint, { level, bowType })
        .slice(0, DRILL_COUNT)
        .map(drill => (
          <DrillRow
            key={drill.id}
            drill={drill}
            onPress={() =>
              navigation.navigate('Drill', { drillId: drill.id, archerId })
            }
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
});
