import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import {
  calculateDistance,
  calculateMidpoint,
  interpolateKeypoints,
  KEYPOINT_NAMES,
  MIN_KEYPOINT_CONFIDENCE,
  type FormAnalysis,
  type Shot,
  type Vector,
} from '../formAnalysis';

/** The anchor pose is read this long before the release, when the archer has settled. */
const ANCHOR_LEAD_SECONDS = 0.2;

/** The visible keypoints of one moment, in one unit for both axes. */
export const visiblePoseSchema = z.partialRecord(
  z.enum(KEYPOINT_NAMES),
  z.object({ x: z.number(), y: z.number() }),
);
export type VisiblePose = z.infer<typeof visiblePoseSchema>;

export type PoseTrack = Pick<FormAnalysis, 'video' | 'keypoints'>;

/** In pixels of the video. */
export function getPose(
  { video, keypoints }: PoseTrack,
  timeSeconds: number,
): VisiblePose {
  return Object.fromEntries(
    interpolateKeypoints(keypoints.frames, timeSeconds)
      .filter(({ conf }) => conf >= MIN_KEYPOINT_CONFIDENCE)
      .map(({ name, x, y }) => [
        name,
        { x: x * video.width, y: y * video.height },
      ]),
  );
}

export function getFullDrawTime(shot: Shot): number {
  return Math.max(
    shot.anchorTimeSeconds ?? shot.drawTimeSeconds,
    shot.releaseTimeSeconds - ANCHOR_LEAD_SECONDS,
  );
}

export function transformPose(
  pose: VisiblePose,
  transformPoint: (point: Vector) => Vector,
): VisiblePose {
  return mapValues(pose, point => point && transformPoint(point));
}

function measureTorso(pose: VisiblePose) {
  const { leftShoulder, rightShoulder, leftHip, rightHip } = pose;
  if (!leftShoulder || !rightShoulder) return null;
  const neck = calculateMidpoint(leftShoulder, rightShoulder);
  return {
    neck,
    width: calculateDistance(leftShoulder, rightShoulder),
    length:
      leftHip && rightHip
        ? calculateDistance(neck, calculateMidpoint(leftHip, rightHip))
        : null,
  };
}

/**
 * Moves and scales `pose` onto the torso of `target`. It is not rotated, so a difference
 * in lean remains. Null if either torso is not visible.
 */
export function alignPose(
  pose: VisiblePose,
  target: VisiblePose,
): VisiblePose | null {
  const [from, to] = [measureTorso(pose), measureTorso(target)];
  if (!from || !to) return null;
  const scale =
    from.length && to.length ? to.length / from.length : to.width / from.width;
  if (!Number.isFinite(scale)) return null;
  return transformPose(pose, ({ x, y }) => ({
    x: to.neck.x + (x - from.neck.x) * scale,
    y: to.neck.y + (y - from.neck.y) * scale,
  }));
}
