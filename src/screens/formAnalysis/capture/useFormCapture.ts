import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findExceededLimit } from '../../../../core/formAnalysis';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../../data/contexts';
import { DEFAULT_STORED_SETTINGS } from '../../../data/storedSettings';
import { useStoredSettings } from '../../../data/useStoredSettings';
import { useAppNavigation } from '../../../navigation/hooks';
import type { VideoFile } from '../../../platform/camera';
import { usePlatform } from '../../../platform/PlatformContext';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { useCameraAccess } from './useCameraAccess';
import { useRecording } from './useRecording';

export function useFormCapture() {
  const { t } = useTranslation();
  const { files, pickVideo } = usePlatform();
  const { clipUploader } = useAccount();
  const { handedness, bowType: usualBowType } = useProfile();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { query, saveSettings } = useStoredSettings('captureSettings');
  const settings = query.data ?? DEFAULT_STORED_SETTINGS.captureSettings;
  const [bowType, setBowType] = useState(usualBowType);
  useKeepAwake();

  async function submitVideo(video: VideoFile) {
    const refusal =
      video.sizeBytes === 0 ? 'unreadableVideo' : findExceededLimit(video);
    if (refusal) {
      const message = t(`formAnalysis.failures.${refusal}.message`);
      showToast({ message, isError: true });
      return files.deleteTemporaryFile(video);
    }
    const details = { angle: settings.angle, handedness, bowType };
    const sessionId = await clipUploader.addClip(video, details);
    navigation.replace('FormReport', { sessionId });
  }

  return {
    camera: useCameraAccess(),
    recording: useRecording(submitVideo),
    settings,
    saveSettings,
    bowType,
    setBowType,
    async chooseVideo() {
      const video = await pickVideo();
      if (video) await submitVideo(video);
    },
  };
}

export type FormCapture = ReturnType<typeof useFormCapture>;
