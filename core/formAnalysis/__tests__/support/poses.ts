import { mapValues } from 'es-toolkit';
import { describeFullDraw } from '../../shotPoses';

/** A right-handed archer at full draw, seen from the chest, with a torso of 100 pixels. */
const FULL_DRAW = {
  nose: [320, 170],
  leftEar: [315, 165],
  rightEar: [295, 165],
  leftShoulder: [333, 200],
  rightShoulder: [267, 200],
  leftElbow: [381, 199],
  rightElbow: [228, 189],
  leftWrist: [428, 198],
  rightWrist: [284, 190],
  leftHip: [320, 300],
  rightHip: [280, 300],
  leftKnee: [326, 380],
  rightKnee: [274, 380],
  leftAnkle: [332, 455],
  rightAnkle: [268, 455],
};

export const RECOIL = { rightWrist: [248, 184], rightElbow: [222, 214] };

/** A joint whose y is above 480 is outside the frame. */
export function createPose(overrides = {}) {
  return mapValues({ ...FULL_DRAW, ...overrides }, ([x, y]) => ({
    x,
    y,
    isInFrame: y <= 480,
    confidence: y <= 480 ? 1 : 0,
  }));
}

export function createObservedShot({
  held = {},
  released = RECOIL,
  angle = 'side',
  hasHold = true,
  transformPose = pose => pose,
} = {}) {
  const pose = transformPose(createPose(held));
  const finish = transformPose(createPose({ ...held, ...released }));
  return {
    isTruncated: false,
    poses: {
      ...describeFullDraw([pose], { angle, handedness: 'right' }),
      holdPoses: hasHold ? [pose, pose] : [],
      finishPoses: { reaction: finish, recoil: finish, finish, rest: finish },
    },
  };
}
