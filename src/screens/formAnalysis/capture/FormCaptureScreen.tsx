import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { CameraUnavailable } from './CameraUnavailable';
import { CaptureActions } from './CaptureActions';
import { CaptureOptions } from './CaptureOptions';
import { useFormCapture } from './useFormCapture';
import { Viewfinder } from './Viewfinder';

export function FormCaptureScreen() {
  const { t } = useTranslation();
  const capture = useFormCapture();
  const { camera, recording, settings } = capture;
  const isIdle = recording.phase === 'idle';

  return (
    <Screen
      title={t('formAnalysis.capture.title')}
      layout="fixed"
      headerActions={
        isIdle &&
        !camera.isUnavailable && (
          <IconButton
            icon={SwitchCamera}
            label={t('formAnalysis.capture.switchCamera')}
            onPress={camera.switchPosition}
          />
        )
      }
      footer={<CaptureActions {...capture} />}
    >
      {camera.isUnavailable ? (
        <CameraUnavailable {...camera} />
      ) : (
        <Viewfinder
          camera={camera}
          recording={recording}
          angle={settings.angle}
        />
      )}
      {isIdle && <CaptureOptions {...capture} />}
    </Screen>
  );
}
