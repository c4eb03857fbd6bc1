import type { Handedness } from '../protocol/entities/profile';
import { calculateDistance, calculateElevation, type Vector } from './geometry';
import { getArmSides, type BodySide } from './keypoints';
import {
  calculateTorsoLength,
  getHeadCenter,
  getShoulderCenter,
  isClearlyVisible,
  type Landmark,
  type Pose,
} from './pose';

// In torso lengths.
const MIN_BOW_ARM_REACH = 0.55;
const MAX_ANCHOR_DISTANCE = 0.55;
const MAX_DRAW_ARM_DEPTH = 0.3;

/** Covers field shots uphill and downhill. */
const MAX_BOW_ARM_ELEVATION_DEGREES = 35;
/** At full draw, the draw hand is nearer the body than this fraction of the bow hand's reach. */
const MAX_DRAW_HAND_ADVANCE = 0.45;

export interface Arm {
  shoulder: Landmark;
  elbow: Landmark;
  wrist: Landmark;
}

export function getArms(
  pose: Pose,
  handedness: Handedness,
): Record<'bow' | 'draw', Arm> {
  const getArm = (side: BodySide) => ({
    shoulder: pose[`${side}Shoulder`],
    elbow: pose[`${side}Elbow`],
    wrist: pose[`${side}Wrist`],
  });
  const sides = getArmSides(handedness);
  return { bow: getArm(sides.bow), draw: getArm(sides.draw) };
}

/** `point` relative to the shoulder centre, in torso lengths. */
export function getBodyPosition(pose: Pose, point: Vector): Vector {
  const origin = getShoulderCenter(pose);
  const torsoLength = calculateTorsoLength(pose);
  return {
    x: (point.x - origin.x) / torsoLength,
    y: (point.y - origin.y) / torsoLength,
  };
}

/** False in a view along the arrow, which foreshortens the arm. */
export function isBowArmExtended(pose: Pose, handedness: Handedness): boolean {
  const { wrist } = getArms(pose, handedness).bow;
  return (
    Math.abs(getBodyPosition(pose, wrist).x) > MIN_BOW_ARM_REACH &&
    Math.abs(calculateElevation(getShoulderCenter(pose), wrist)) <
      MAX_BOW_ARM_ELEVATION_DEGREES
  );
}

/** True at about shoulder height or above. */
export function isRaised(pose: Pose, joint: Vector): boolean {
  return getBodyPosition(pose, joint).y < MAX_DRAW_ARM_DEPTH;
}

function isArmAtFace(pose: Pose, { elbow, wrist }: Arm): boolean {
  return (
    isRaised(pose, elbow) &&
    calculateDistance(wrist, getHeadCenter(pose)) <
      MAX_ANCHOR_DISTANCE * calculateTorsoLength(pose)
  );
}

export function isDrawArmAtFace(pose: Pose, handedness: Handedness): boolean {
  return isArmAtFace(pose, getArms(pose, handedness).draw);
}

/** Seen from the target, the bow hand appears just below the face. */
export function isBowArmEndOn(pose: Pose, handedness: Handedness): boolean {
  return isArmAtFace(pose, getArms(pose, handedness).bow);
}

/** True while the bow is raised and the draw hand is out towards it. */
export function isDrawHandAtBow(pose: Pose, handedness: Handedness): boolean {
  const { bow, draw } = getArms(pose, handedness);
  return (
    isBowArmExtended(pose, handedness) &&
    getBodyPosition(pose, draw.wrist).x / getBodyPosition(pose, bow.wrist).x >
      MAX_DRAW_HAND_ADVANCE
  );
}

/** Either arm suffices, because most views hide one of them. */
export function resemblesFullDraw(pose: Pose, handedness: Handedness): boolean {
  if (!isBowArmExtended(pose, handedness))
    return isDrawArmAtFace(pose, handedness) || isBowArmEndOn(pose, handedness);
  const { wrist } = getArms(pose, handedness).draw;
  const isLowered =
    isClearlyVisible(wrist) &&
    getBodyPosition(pose, wrist).y > 2 * MAX_DRAW_ARM_DEPTH;
  return !isLowered && !isDrawHandAtBow(pose, handedness);
}

export function reverseHandedness(handedness: Handedness): Handedness {
  return handedness === 'right' ? 'left' : 'right';
}

/** The handedness that `poses` show. A selfie camera's mirrored clip reverses `declared`. */
export function detectHandedness(
  poses: readonly Pose[],
  declared: Handedness,
): Handedness {
  const opposite = reverseHandedness(declared);
  const countMatches = (handedness: Handedness) =>
    poses.filter(
      pose =>
        isBowArmExtended(pose, handedness) &&
        resemblesFullDraw(pose, handedness),
    ).length;
  const minCount = Math.max(2 * countMatches(declared), poses.length / 10);
  return countMatches(opposite) > minCount ? opposite : declared;
}
