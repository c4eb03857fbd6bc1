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

type Axis = [origin: Vector | undefined, end: Vector | undefined];

function getSpine({
  leftShoulder,
  rightShoulder,
  leftHip,
  rightHip,
}: VisiblePose): Axis {
  return [
    leftHip && rightHip && calculateMidpoint(leftHip, rightHip),
    leftShoulder &&
      rightShoulder &&
      calculateMidpoint(leftShoulder, rightShoulder),
  ];
}

function getShoulderLine(pose: VisiblePose): Axis {
  return [pose.leftShoulder, pose.rightShoulder];
}

/**
 * Moves and scales `pose` onto the spine of `target`, or onto its shoulders if hips are hidden.
 * It is not rotated, so a difference in lean remains. Null if shoulders are hidden.
 */
export function alignPose(
  pose: VisiblePose,
  target: VisiblePose,
): VisiblePose | null {
  for (const getAxis of [getSpine, getShoulderLine]) {
    const [origin, end] = getAxis(pose);
    const [targetOrigin, targetEnd] = getAxis(target);
    if (!origin || !end || !targetOrigin || !targetEnd) continue;
    const scale =
      calculateDistance(targetOrigin, targetEnd) /
      calculateDistance(origin, end);
    if (!Number.isFinite(scale)) continue;
    return transformPose(pose, ({ x, y }) => ({
      x: targetOrigin.x + (x - origin.x) * scale,
      y: targetOrigin.y + (y - origin.y) * scale,
    }));
  }
  return null;
}
