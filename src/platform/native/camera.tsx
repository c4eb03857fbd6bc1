import { useEffect, useImperativeHandle, useRef } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  useMicrophonePermission,
  useVideoOutput,
  VisionCamera,
  type Recorder,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../camera';
import { setMicrophoneActive } from './buzzer';
import { describeFile } from './files';

function CameraPreview({
  ref,
  position,
  onReady,
  onError,
}: CameraPreviewProps) {
  const recorderRef = useRef<Recorder>(null);
  const isStopRequestedRef = useRef(false);
  const isAudioEnabled = useMicrophonePermission().hasPermission;
  const output = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    enableAudio: isAudioEnabled,
    fileType: 'mp4',
  });

  useEffect(() => {
    setMicrophoneActive(isAudioEnabled);
    return () => setMicrophoneActive(false);
  }, [isAudioEnabled]);

  async function stopRecording() {
    isStopRequestedRef.current = true;
    if (recorderRef.current?.isRecording)
      await recorderRef.current.stopRecording();
  }

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDuration) {
      isStopRequestedRef.current = false;
      if (Platform.OS === 'ios')
        await output.setOutputSettings({ codec: 'h264' });
      const recorder = await output.createRecorder({ maxDuration });
      recorderRef.current = recorder;
      const path = await new Promise<string>((resolve, reject) => {
        recorder
          .startRecording(resolve, reject)
          // A recorder cannot be stopped while it is starting.
          .then(() =>
            isStopRequestedRef.current ? stopRecording() : undefined,
          )
          .catch(reject);
      });
      return describeFile(path);
    },
    stopRecording,
  }));

  return (
    <CameraView
      isActive
      device={position}
      outputs={[output]}
      mirrorMode="off"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined')
      await VisionCamera.requestCameraPermission();
    if (VisionCamera.cameraPermissionStatus !== 'authorized') return false;
    if (VisionCamera.microphonePermissionStatus === 'not-determined')
      await VisionCamera.requestMicrophonePermission();
    return true;
  },
  openSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
