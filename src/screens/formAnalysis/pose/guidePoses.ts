import { mapValues } from 'es-toolkit';
import type { CameraAngle, KeypointName } from '../../../../core/formAnalysis';
import type { VisiblePose } from '../../../../core/formReplay';
import type { Handedness } from '../../../../core/protocol/entities/profile';

/** An upright 9:16 picture. */
export const GUIDE_FRAME = { width: 90, height: 160 };

type Coordinates = Record<
  Exclude<KeypointName, 'leftEar' | 'rightEar'>,
  [x: number, y: number]
>;

const CHEST_VIEW: Coordinates = {
  nose: [41, 38],
  leftShoulder: [49, 50],
  rightShoulder: [31, 50],
  leftElbow: [64, 48],
  rightElbow: [16, 42],
  leftWrist: [79, 46],
  rightWrist: [33, 44],
  leftHip: [46, 83],
  rightHip: [34, 83],
  leftKnee: [48, 107],
  rightKnee: [32, 107],
  leftAnkle: [50, 131],
  rightAnkle: [30, 131],
};

const REAR_VIEW: Coordinates = {
  nose: [43, 38],
  leftShoulder: [39, 50],
  rightShoulder: [48, 51],
  leftElbow: [33, 49],
  rightElbow: [61, 42],
  leftWrist: [27, 48],
  rightWrist: [51, 44],
  leftHip: [40, 82],
  rightHip: [47, 83],
  leftKnee: [39, 105],
  rightKnee: [48, 107],
  leftAnkle: [38, 127],
  rightAnkle: [49, 131],
};

/** An archer at full draw in `GUIDE_FRAME`, as a camera at `angle` sees them. */
export function getGuidePose(
  angle: CameraAngle,
  handedness: Handedness,
): VisiblePose {
  const isAlongArrow = angle === 'front' || angle === 'rear';
  const isOppositeView = angle === 'front' || angle === 'other';
  const isMirrored = isOppositeView !== (handedness === 'left');
  return mapValues(isAlongArrow ? REAR_VIEW : CHEST_VIEW, ([x, y]) => ({
    x: isMirrored ? GUIDE_FRAME.width - x : x,
    y,
  }));
}
