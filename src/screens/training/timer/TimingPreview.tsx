import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AMBER_SECONDS, type EndTiming } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { formatQuantity } from '../../../format/quantities';
import { RADIUS, SIGNAL_SWATCHES, SPACING } from '../../../theme';

interface Props {
  /** Null while a custom time is invalid. */
  timing: EndTiming | null;
}

/** The three lights, each with the clock's reading when it comes on. */
export function TimingPreview({ timing }: Props) {
  const { t } = useTranslation();
  const lights = [
    ['red', timing?.walkUpSeconds],
    ['green', timing?.shootingSeconds],
    ['amber', timing && Math.min(AMBER_SECONDS, timing.shootingSeconds)],
  ] as const;

  return (
    <View style={styles.lights}>
      {lights.map(([light, seconds]) => {
        const { fill, foreground: color } = SIGNAL_SWATCHES[light];
        return (
          <View key={light} style={[styles.light, { backgroundColor: fill }]}>
            <AppText variant="heading" style={{ color }}>
              {t(`training.timer.lights.${light}`)}
            </AppText>
            <AppText variant="figure" style={{ color }}>
              {formatQuantity(seconds ?? '–', t('training.timer.secondsUnit'))}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lights: { flexGrow: 1, gap: SPACING.xs },
  light: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.default,
  },
});
