import { mapValues, medianBy } from 'es-toolkit';
import { calculateDistance, calculateMidpoint, type Vector } from './geometry';
import { MIN_KEYPOINT_CONFIDENCE, type KeypointName } from './keypoints';

const MIN_CLEAR_CONFIDENCE = 0.5;

/** `x` and `y` are in pixels of the decoded frame. */
export interface Landmark extends Vector {
  isInFrame: boolean;
  /** The model's estimate that nothing hides the landmark. Zero outside the frame. */
  confidence: number;
}

export type Pose = Record<KeypointName, Landmark>;

export interface PoseSample {
  timeSeconds: number;
  pose: Pose;
}

export function isVisible(landmark: Landmark): boolean {
  return landmark.confidence >= MIN_KEYPOINT_CONFIDENCE;
}

export function isClearlyVisible(landmark: Landmark): boolean {
  return landmark.confidence >= MIN_CLEAR_CONFIDENCE;
}

export function getShoulderCenter(pose: Pose): Vector {
  return calculateMidpoint(pose.leftShoulder, pose.rightShoulder);
}

export function getHipCenter(pose: Pose): Vector {
  return calculateMidpoint(pose.leftHip, pose.rightHip);
}

export function getHeadCenter(pose: Pose): Vector {
  return calculateMidpoint(
    pose.nose,
    calculateMidpoint(pose.leftEar, pose.rightEar),
  );
}

/** The length that changes least with the camera's direction. */
export function calculateTorsoLength(pose: Pose): number {
  return calculateDistance(getShoulderCenter(pose), getHipCenter(pose));
}

/** How far apart two poses are in position and scale, in torso lengths. */
export function comparePoses(first: Pose, second: Pose): number {
  const firstLength = calculateTorsoLength(first);
  const secondLength = calculateTorsoLength(second);
  const distance = calculateDistance(
    getShoulderCenter(first),
    getShoulderCenter(second),
  );
  return (
    (distance + Math.abs(firstLength - secondLength)) /
    Math.max(firstLength, secondLength)
  );
}

export function calculateMedianPose(poses: readonly [Pose, ...Pose[]]): Pose {
  return mapValues(poses[0], (_landmark, name) => ({
    x: medianBy(poses, pose => pose[name].x),
    y: medianBy(poses, pose => pose[name].y),
    confidence: medianBy(poses, pose => pose[name].confidence),
    isInFrame: poses.every(pose => pose[name].isInFrame),
  }));
}

/** Throws if `samples` is empty. */
export function findNearestSample<Sample extends PoseSample>(
  samples: readonly Sample[],
  timeSeconds: number,
): Sample {
  const getGap = (sample: Sample) => Math.abs(sample.timeSeconds - timeSeconds);
  return samples.reduce((nearest, sample) =>
    getGap(sample) < getGap(nearest) ? sample : nearest,
  );
}
