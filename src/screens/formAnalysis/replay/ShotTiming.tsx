import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Shot } from '../../../../core/formAnalysis';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { StatsLine } from '../../../components/StatsLine';
import { formatReplayTime } from '../sessionText';

interface Props {
  shot: Shot;
  onMoveRelease?(): void;
}

export function ShotTiming({ shot, onMoveRelease }: Props) {
  const { t } = useTranslation();
  const { anchorTimeSeconds, releaseTimeSeconds, timeScale } = shot;
  return (
    <>
      <View style={styles.row}>
        <StatsLine
          parts={[
            anchorTimeSeconds === null
              ? t('formAnalysis.release.noHold')
              : t('formAnalysis.release.hold', {
                  value: (
                    (releaseTimeSeconds - anchorTimeSeconds) /
                    timeScale
                  ).toFixed(1),
                }),
            t('formAnalysis.release.time', {
              time: formatReplayTime(releaseTimeSeconds),
            }),
          ]}
        />
        {onMoveRelease && (
          <Button
            variant="text"
            label={t('formAnalysis.release.move')}
            onPress={onMoveRelease}
          />
        )}
      </View>
      {!shot.isReleaseCertain && (
        <Notice tone="warning" message={t('formAnalysis.release.uncertain')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
  },
});
