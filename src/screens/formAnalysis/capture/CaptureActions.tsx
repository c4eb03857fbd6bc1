import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import type { FormCapture } from './useFormCapture';

export function CaptureActions({
  camera,
  recording,
  settings,
  chooseVideo,
}: FormCapture) {
  const { t } = useTranslation();
  const { phase } = recording;
  const pickAction = {
    label: t('formAnalysis.capture.chooseVideo'),
    isDisabled: phase === 'countdown',
    onPress: chooseVideo,
  };
  // The same parent keeps the button mounted, so a press survives the camera's refusal.
  if (camera.isUnavailable) {
    return (
      <EqualColumns>
        <Button {...pickAction} />
      </EqualColumns>
    );
  }

  const discardAction = {
    label: t('formAnalysis.capture.discard'),
    onPress: recording.discardRecording,
  };
  const primaryActions = {
    idle: {
      label: t('formAnalysis.capture.record'),
      isDisabled: camera.status !== 'ready',
      onPress: () => recording.startCountdown(settings.timerSeconds),
    },
    countdown: {
      label: t('common.cancel'),
      onPress: recording.cancelCountdown,
    },
    recording: {
      label: t('formAnalysis.capture.stop'),
      onPress: recording.stopRecording,
    },
  };

  // One button serves every phase, so its double-tap guard spans a change of phase.
  return (
    <EqualColumns>
      <Button
        variant="secondary"
        {...(phase === 'recording' ? discardAction : pickAction)}
      />
      <Button {...primaryActions[phase]} />
    </EqualColumns>
  );
}
