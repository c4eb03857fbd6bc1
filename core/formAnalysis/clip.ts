import { z } from 'zod';
import type { Handedness } from '../protocol/entities/profile';

/** The archer's tag. `front` looks from the target; `rear` looks towards it. */
export const CAMERA_ANGLES = ['side', 'front', 'rear', 'other'] as const;
export const cameraAngleSchema = z.enum(CAMERA_ANGLES);
export type CameraAngle = z.infer<typeof cameraAngleSchema>;

/** What the archer declares about a clip, and the analysis corrects. */
export interface ClipTags {
  angle: CameraAngle;
  handedness: Handedness;
}

export const CLIP_LIMITS = {
  maxSizeBytes: 500 * 1024 * 1024,
  maxDurationSeconds: 60,
  maxLongSidePixels: 4096,
  maxRecordingSeconds: 20,
} as const;

/** A recording that was stopped at 60 s ends a few frames later. */
const DURATION_TOLERANCE_SECONDS = 1;

/** A property is omitted when it is unknown. */
interface ClipProperties {
  sizeBytes?: number;
  durationSeconds?: number;
  width?: number;
  height?: number;
}

type ExceededLimit = 'fileTooLarge' | 'tooLong' | 'resolutionTooHigh';

export function findExceededLimit({
  sizeBytes = 0,
  durationSeconds = 0,
  width = 0,
  height = 0,
}: ClipProperties): ExceededLimit | null {
  if (sizeBytes > CLIP_LIMITS.maxSizeBytes) return 'fileTooLarge';
  if (
    durationSeconds >=
    CLIP_LIMITS.maxDurationSeconds + DURATION_TOLERANCE_SECONDS
  )
    return 'tooLong';
  return Math.max(width, height) > CLIP_LIMITS.maxLongSidePixels
    ? 'resolutionTooHigh'
    : null;
}
