import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { CameraAngle } from '../../../../core/formAnalysis';
import { fitViewport, projectPose } from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { PicturePanel } from '../../../components/PicturePanel';
import { useProfile } from '../../../data/contexts';
import { usePlatform } from '../../../platform/PlatformContext';
import { OVERLAY_COLORS, RADIUS, RING_SWATCHES, SPACING } from '../../../theme';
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
        <View style={styles.recordingFrame}>
          <VideoBadge
            label={t('formAnalysis.capture.recording', {
              seconds: remainingSeconds,
            })}
          >
            <View style={styles.recordingLight} />
          </VideoBadge>
        </View>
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
    borderRadius: RADIUS.default,
    backgroundColor: `${OVERLAY_COLORS.outline}88`,
  },
  // The digits and the border must be visible from the shooting line.
  countdownDigits: { fontSize: 180 },
  recordingFrame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 6,
    borderRadius: RADIUS.default,
    borderColor: RING_SWATCHES.red.fill,
  },
  recordingLight: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: RING_SWATCHES.red.fill,
  },
});
