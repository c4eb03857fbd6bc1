import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { BREATHING_PATTERN_IDS } from '../../../../core/mental/breathing';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChipRow';
import { PicturePanel } from '../../../components/PicturePanel';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { useRouteParams } from '../../../navigation/hooks';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { RING_SWATCHES, SPACING, useTheme } from '../../../theme';
import { BreathingAnimation } from './BreathingAnimation';
import { useBreathing } from './useBreathing';

const PROGRESS_RING_WIDTH = 6;

export function BreathingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    patternId,
    pattern,
    status,
    position,
    fraction,
    selectPattern,
    toggleRunning,
  } = useBreathing(useRouteParams<'Breathing'>()?.patternId ?? 'lineReset');
  const activePosition = status === 'ready' ? null : position;
  useKeepAwake();

  return (
    <Screen
      title={t('mental.breathing.title')}
      layout="fixed"
      footer={
        <Button
          label={t(`mental.breathing.actions.${status}`)}
          variant={status === 'running' ? 'secondary' : 'primary'}
          onPress={toggleRunning}
        />
      }
    >
      <PicturePanel label={t('mental.breathing.picture')}>
        {({ width, height }) => {
          const diameter = Math.min(width, height) - 2 * SPACING.md;
          return (
            <View style={styles.center}>
              <CircularProgress
                size={diameter}
                width={PROGRESS_RING_WIDTH}
                rotation={0}
                fill={100 * fraction}
                tintColor={colors.accent}
                backgroundColor={colors.divider}
              />
              <View style={styles.center}>
                <BreathingAnimation
                  pattern={pattern}
                  size={diameter - 2 * SPACING.lg}
                  cycleIndex={activePosition?.cycleIndex ?? null}
                  isRunning={status === 'running'}
                />
              </View>
              <View style={styles.center}>
                <AppText
                  variant="total"
                  allowFontScaling={false}
                  style={styles.count}
                >
                  {activePosition?.remainingSeconds}
                </AppText>
              </View>
            </View>
          );
        }}
      </PicturePanel>
      <AppText aria-live="polite" variant="title" isCentered style={styles.cue}>
        {status === 'running'
          ? t(`mental.breathing.cues.${position?.phaseKind ?? 'exhale'}`)
          : t(`mental.breathing.statuses.${status}`)}
      </AppText>
      <StatsLine
        parts={
          activePosition
            ? [
                t('mental.breathing.progress', {
                  number: activePosition.cycleIndex + 1,
                  total: pattern.cycleCount,
                }),
              ]
            : [
                ...pattern.phases.map(({ kind, seconds }) =>
                  t(`mental.breathing.phases.${kind}`, { seconds }),
                ),
                t('mental.breathing.cycleCount', { count: pattern.cycleCount }),
              ]
        }
      />
      <ChoiceChips
        isCentered
        label={t('mental.breathing.pattern')}
        options={BREATHING_PATTERN_IDS}
        value={patternId}
        getOptionLabel={id => t(`mental.breathing.patterns.${id}.name`)}
        onChange={selectPattern}
      />
      <AppText
        variant="caption"
        color="mutedText"
        isCentered
        style={styles.description}
      >
        {t(`mental.breathing.patterns.${patternId}.description`)}{' '}
        {t('mental.breathing.caution')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { color: RING_SWATCHES.gold.foreground },
  cue: { marginTop: SPACING.sm },
  description: { minHeight: 54 },
});
