import { mapValues, median } from 'es-toolkit';
import { getElement } from '../../getElement';
import type { Handedness } from '../../protocol/entities/profile';
import { getArms, getBodyPosition, isBowArmExtended } from '../archerPose';
import {
  calculateTorsoLength,
  findNearestSample,
  getShoulderCenter,
  type Pose,
} from '../pose';
import type { DrawEpisode } from './drawEpisodes';
import {
  countChangedPixels,
  estimateCameraShift,
  type Box,
  type LumaFrame,
} from './frameDifference';

type MotionArea = 'drawArm' | 'bow';

/** The area that changed since the previous frame, in squared torso lengths. */
export type FrameMotion = Record<MotionArea, number>;

/** Frame n shows time n / `frameRate`. */
export interface Recording {
  frameRate: number;
  frameCount: number;
  readFrame(frameIndex: number): LumaFrame;
  /** One amplitude for each frame. Empty for a clip without sound. */
  loudness: readonly number[];
}

// In torso lengths from the shoulder centre, with x towards the target.
const AXIAL_BOXES = {
  drawArm: { left: -0.6, right: 0.6, top: -0.55, bottom: 0.25 },
  bow: { left: -0.7, right: 0.7, top: -1.8, bottom: 0.6 },
};

function createSideBoxes(reach: number): Record<MotionArea, Box> {
  const boxes = {
    drawArm: { left: -0.8, right: 0.3, top: -0.55, bottom: 0.25 },
    bow: {
      left: Math.abs(reach) / 2,
      right: Math.abs(reach) + 0.5,
      top: -1.5,
      bottom: 1.5,
    },
  };
  return reach > 0
    ? boxes
    : mapValues(boxes, box => ({ ...box, left: -box.right, right: -box.left }));
}

function chooseBoxes(
  poses: Pose[],
  handedness: Handedness,
): Record<MotionArea, Box> {
  const reaches = poses
    .filter(pose => isBowArmExtended(pose, handedness))
    .map(pose => getBodyPosition(pose, getArms(pose, handedness).bow.wrist).x);
  return reaches.length > poses.length / 4
    ? createSideBoxes(median(reaches))
    : AXIAL_BOXES;
}

/** The motion from each of `frameIndices` to the next. */
export function measureMotion(
  recording: Recording,
  frameIndices: readonly number[],
  { samples }: DrawEpisode,
  handedness: Handedness,
): FrameMotion[] {
  const poses = samples.map(sample => sample.pose);
  const boxes = chooseBoxes(poses, handedness);
  const torsoLength = median(poses.map(calculateTorsoLength));
  let current = recording.readFrame(getElement(frameIndices, 0));

  return frameIndices.slice(1).map(frameIndex => {
    const previous = current;
    current = recording.readFrame(frameIndex);
    const cameraShift = estimateCameraShift(previous, current);
    const { x, y } = getShoulderCenter(
      findNearestSample(samples, frameIndex / recording.frameRate).pose,
    );
    return mapValues(boxes, ({ left, right, top, bottom }) => {
      const box = {
        left: x + left * torsoLength,
        right: x + right * torsoLength,
        top: y + top * torsoLength,
        bottom: y + bottom * torsoLength,
      };
      return (
        countChangedPixels(previous, current, box, cameraShift) /
        torsoLength ** 2
      );
    });
  });
}
