import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { SECOND_MS } from '../../core/durations';
import type {
  Camera,
  CameraPosition,
  CameraPreviewProps,
} from '../../src/platform/camera';
import { createTemporaryFile } from './files';

const FACING_MODES = { back: 'environment', front: 'user' };
/** A webcam is cropped to the picture of an upright phone. */
const UPRIGHT_ASPECT_RATIO = 9 / 16;

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Prompts if necessary. A missing device counts as a refusal. */
function requestDevice(kind: 'audio' | 'video'): Promise<boolean> {
  return navigator.mediaDevices
    .getUserMedia({ [kind]: true })
    .then(closeStream)
    .then(
      () => true,
      () => false,
    );
}

async function openStream(position: CameraPosition): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: await requestDevice('audio'),
    video: {
      facingMode: FACING_MODES[position],
      height: { ideal: 720 },
      aspectRatio: UPRIGHT_ASPECT_RATIO,
    },
  });
}

function CameraPreview({
  ref,
  position,
  onReady,
  onError,
}: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current as HTMLVideoElement;
    const pendingStream = openStream(position).then(
      stream => (video.srcObject = stream),
      (error: unknown) => void reportError(error),
    );
    return () =>
      void pendingStream.then(stream => stream && closeStream(stream));
  }, [position]);

  useImperativeHandle(ref, () => ({
    recordVideo: maxDurationSeconds =>
      new Promise((resolve, reject) => {
        const stream = videoRef.current?.srcObject as MediaStream;
        const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4' });
        const timer = setTimeout(
          () => recorder.stop(),
          maxDurationSeconds * SECOND_MS,
        );
        recorder.onerror = reject;
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(timer);
          resolve(createTemporaryFile(data));
        };
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopRecording: async () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onPlaying={onReady}
    />
  );
}

export const browserCamera: Camera = {
  requestPermission: () => requestDevice('video'),
  Preview: CameraPreview,
};
