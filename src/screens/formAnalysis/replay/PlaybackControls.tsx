import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { includesTime, listPhases } from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../theme';
import { PHASE_COLORS, Scrubber } from './Scrubber';
import type { Playback } from './usePlayback';

interface Props {
  playback: Playback;
  canPlay: boolean;
  /** The release marker follows the playhead, which stays within the shot. */
  isMovingRelease: boolean;
}

export function PlaybackControls({
  playback,
  canPlay,
  isMovingRelease,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { segment, timeSeconds, frameRate, isPlaying, seekToTime } = playback;
  const { releaseTimeSeconds, isReleaseCertain } = segment.shot;
  const phases = listPhases(segment, frameRate);
  const stepFrames = (frameCount: number) =>
    seekToTime(
      timeSeconds + frameCount / frameRate,
      isMovingRelease ? segment : undefined,
    );

  return (
    <>
      <View style={styles.transport}>
        <IconButton
          isRepeatable
          isDisabled={!canPlay || isMovingRelease}
          icon={isPlaying ? Pause : Play}
          label={t(`formAnalysis.replay.${isPlaying ? 'pause' : 'play'}`)}
          onPress={playback.togglePlayback}
        />
        <Scrubber
          range={segment}
          phases={phases}
          timeSeconds={timeSeconds}
          releaseTimeSeconds={
            isMovingRelease ? timeSeconds : releaseTimeSeconds
          }
          isReleaseCertain={isReleaseCertain}
          onSeek={seconds => seekToTime(seconds, segment)}
          onStep={stepFrames}
        />
        <IconButton
          isRepeatable
          icon={StepBack}
          label={t('formAnalysis.replay.previousFrame')}
          onPress={() => stepFrames(-1)}
        />
        <IconButton
          isRepeatable
          icon={StepForward}
          label={t('formAnalysis.replay.nextFrame')}
          onPress={() => stepFrames(1)}
        />
      </View>
      <View style={styles.phases}>
        {phases.map(phase => {
          const name = t(`formAnalysis.replay.phases.${phase.name}`);
          const backgroundColor = colors[PHASE_COLORS[phase.name]];
          return (
            <Tappable
              key={phase.name}
              isRepeatable
              aria-label={t('formAnalysis.replay.goToPhase', { phase: name })}
              style={styles.phase}
              onPress={() => seekToTime(phase.startSeconds)}
            >
              <View style={[styles.swatch, { backgroundColor }]} />
              <AppText
                variant="chip"
                color={includesTime(phase, timeSeconds) ? 'text' : 'mutedText'}
              >
                {phase.name === 'release' && !isReleaseCertain
                  ? t('formAnalysis.replay.uncertainRelease')
                  : name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', marginTop: SPACING.sm },
  phases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.xs,
  },
  phase: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
