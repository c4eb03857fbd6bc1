import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../../../core/durations';
import type { EndTiming } from '../../../../core/training';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { IconButton } from '../../../components/IconButton';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { useAppNavigation } from '../../../navigation/hooks';
import { createThemedStyles, SIGNAL_SWATCHES, SPACING } from '../../../theme';
import type { LineOrder } from './timerSettings';
import { useEndTimer } from './useEndTimer';

const PHASE_LIGHTS = {
  walkUp: 'red',
  shooting: 'green',
  warning: 'amber',
  finished: 'red',
} as const;
const LINES = {
  single: [],
  abFirst: ['ab', 'cd'],
  cdFirst: ['cd', 'ab'],
} as const;

/** The font size, in dial diameters, at which three digits fill the dial. */
const DIGIT_SIZE_RATIO = 0.42;

interface Props {
  timing: EndTiming;
  endNumber: number;
  lineOrder: LineOrder;
  onNextEnd(): unknown;
  onShowSettings(isEndFinished: boolean): void;
}

export function RunningEnd({
  timing,
  endNumber,
  lineOrder,
  onNextEnd,
  onShowSettings,
}: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [dialArea, handleDialLayout] = useLayoutSize();
  const { phase, lineIndex, remainingMs, isPaused, togglePause, finishLine } =
    useEndTimer(timing);

  const light = isPaused ? 'red' : PHASE_LIGHTS[phase];
  const { fill, foreground: color } = SIGNAL_SWATCHES[light];
  const isFinished = phase === 'finished';
  const line = LINES[lineOrder].at(lineIndex);
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const phaseSeconds =
    phase === 'walkUp' ? timing.walkUpSeconds : timing.shootingSeconds;
  const diameter = dialArea ? Math.min(dialArea.width, dialArea.height) : 0;

  return (
    <View
      style={[styles.screen, { backgroundColor: fill, paddingTop: insets.top }]}
    >
      <StatusBar
        barStyle={light === 'red' ? 'light-content' : 'dark-content'}
      />
      <View style={styles.display}>
        <AppText role="heading" variant="title" isCentered style={{ color }}>
          {t('training.timer.endNumber', { endNumber })}
        </AppText>
        {line && !isFinished && (
          <AppText
            variant="total"
            isCentered
            allowFontScaling={false}
            style={[styles.line, { color }]}
          >
            {t(`training.timer.lines.${line}`)}
          </AppText>
        )}
        <View style={styles.dialArea} onLayout={handleDialLayout}>
          {diameter > 0 && (
            <CircularProgress
              size={diameter}
              width={10}
              rotation={0}
              fill={(100 * remainingSeconds) / phaseSeconds}
              tintColor={color}
              backgroundColor={`${color}33`}
              style={styles.dial}
            >
              {() => (
                <AppText
                  role="timer"
                  variant="total"
                  allowFontScaling={false}
                  style={{ color, fontSize: diameter * DIGIT_SIZE_RATIO }}
                >
                  {remainingSeconds}
                </AppText>
              )}
            </CircularProgress>
          )}
        </View>
        <AppText
          aria-live="polite"
          variant="total"
          isCentered
          maxFontSizeMultiplier={1.1}
          style={{ color }}
        >
          {t(`training.timer.phases.${isPaused ? 'paused' : phase}`)}
        </AppText>
        {(isFinished || isPaused) && (
          <View style={styles.backButton}>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              color="onPrimary"
              onPress={navigation.goBack}
            />
          </View>
        )}
      </View>
      <View
        style={[styles.actions, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <EqualColumns>
          {isFinished || isPaused ? (
            <Button
              variant="secondary"
              label={t('training.timer.settings')}
              onPress={() => onShowSettings(isFinished)}
            />
          ) : (
            <Button
              variant="secondary"
              label={t('training.timer.finishEarly')}
              onPress={finishLine}
            />
          )}
          {isFinished ? (
            <Button label={t('training.timer.nextEnd')} onPress={onNextEnd} />
          ) : (
            <Button
              label={t(`training.timer.${isPaused ? 'resume' : 'pause'}`)}
              onPress={togglePause}
            />
          )}
        </EqualColumns>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1 },
  display: { flex: 1, gap: SPACING.sm, padding: SPACING.lg },
  backButton: { position: 'absolute', top: SPACING.sm, left: SPACING.xs },
  line: { fontSize: 72 },
  dialArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute' },
  actions: { padding: SPACING.md, backgroundColor: colors.background },
}));
