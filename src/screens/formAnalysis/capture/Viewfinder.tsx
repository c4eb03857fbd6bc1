import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { CameraAngle } from '../../../../core/formAnalysis';
import { fitViewport, projectPose } from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { PicturePanel } from '../../../components/PicturePanel';
import { useProfile } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';
import { OVERLAY_COLORS, RING_SWATCHES, SPACING } from '../../../theme';
import { getGuidePose, GUIDE_FRAME } from '../pose/guidePoses';
import { Skeleton } from '../pose/Skeleton';
import { VideoBadge } from '../VideoBadge';
import type { CameraAccess } from './useCameraAccess';
import type { Recording } from './useRecording';

interface Props {
  camera: CameraAccess;
  recording: Recording;
  angle: CameraAngle;
}

export function Viewfinder({ camera, recording, angle }: Props) {
  const { t } = useTranslation();
  const { Preview } = usePlatform().camera;
  const guidePose = getGuidePose(angle, useProfile().handedness);
  const { phase, remainingSeconds, recorderRef } = recording;

  return (
    <View style={styles.viewfinder}>
      <PicturePanel label={t('formAnalysis.capture.preview')}>
        {size => (
          <View style={[size, styles.picture]}>
            {camera.status !== 'requesting' && (
              <Preview
                ref={recorderRef}
                position={camera.position}
                onReady={camera.reportReady}
                onError={camera.reportFailure}
              />
            )}
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <Skeleton
                isDashed
                pose={projectPose(fitViewport(size, GUIDE_FRAME), guidePose)}
              />
            </Svg>
          </View>
        )}
      </PicturePanel>
      {phase === 'countdown' && (
        <View role="timer" style={styles.countdown}>
          <AppText
            variant="total"
            color="onPrimary"
            allowFontScaling={false}
            style={styles.countdownDigits}
          >
            {remainingSeconds}
          </AppText>
          <VideoBadge label={t('formAnalysis.capture.getReady')} />
        </View>
      )}
      {phase === 'recording' && (
        <VideoBadge
          label={t('formAnalysis.capture.recording', {
            seconds: remainingSeconds,
          })}
          style={styles.recordingBadge}
        >
          <View style={styles.recordingLight} />
        </VideoBadge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  picture: { backgroundColor: OVERLAY_COLORS.backdrop },
  countdown: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Legible from the shooting line.
  countdownDigits: {
    fontSize: 180,
    textShadowColor: OVERLAY_COLORS.outline,
    textShadowRadius: 12,
  },
  recordingBadge: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
  },
  recordingLight: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: RING_SWATCHES.red.fill,
  },
});
