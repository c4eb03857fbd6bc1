import type { ComponentType, Ref } from 'react';
import type { TemporaryFile } from './files';

/** A property is absent if the platform cannot read it from the file. */
export interface VideoFile extends TemporaryFile {
  durationSeconds?: number;
  width?: number;
  height?: number;
}

export interface Recorder {
  /** Resolves after `stopRecording`, or after `maxDurationSeconds`. */
  recordVideo(maxDurationSeconds: number): Promise<VideoFile>;
  /** Does nothing unless a recording is in progress. */
  stopRecording(): Promise<void>;
}

export type CameraPosition = 'back' | 'front';

export interface CameraPreviewProps {
  ref: Ref<Recorder>;
  position: CameraPosition;
  onReady(): void;
  onError(error: unknown): void;
}

/** Records H.264 at 1080p or less, never mirrored, with sound if the microphone is allowed. */
export interface Camera {
  /** Prompts if the archer has not decided yet. Resolves to whether the camera is allowed. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's permission settings. Absent where an app cannot. */
  openSettings?(): Promise<void>;
  /** Fills its parent and shows the whole frame that it records. */
  Preview: ComponentType<CameraPreviewProps>;
}
