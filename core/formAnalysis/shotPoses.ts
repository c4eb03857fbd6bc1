import type { Handedness } from '../protocol/entities/profile';
import {
  detectHandedness,
  getArms,
  getBodyPosition,
  isBowArmEndOn,
  isBowArmExtended,
  isDrawArmAtFace,
  type Arm,
} from './archerPose';
import type { CameraAngle, ClipTags } from './clip';
import { subtractVectors, type Vector } from './geometry';
import { calculateMedianPose, calculateTorsoLength, type Pose } from './pose';

// In torso lengths. Square on, the bow wrist is about 1.25 from the shoulder centre (its reach)
// and 1.9 from the draw elbow (the span).
const MIN_SIDE_VIEW_REACH = 1.05;
/** About 35° off square. With a shorter span and reach, a `side` tag is wrong. */
const MIN_SIDE_VIEW_SPAN = 1.55;
/** About 20° off square. With a longer span, any other tag is wrong. */
const MAX_OBLIQUE_VIEW_SPAN = 1.78;

/** `axial` looks along the arrow, from the front or the rear. */
export type View = 'chest' | 'back' | 'chestOblique' | 'backOblique' | 'axial';

/** The archer in the instant before a release. */
export interface FullDraw {
  pose: Pose;
  handedness: Handedness;
  bow: Arm;
  draw: Arm;
  view: View;
  /** 1 when the target is to the right in the image, otherwise -1. */
  targetDirection: number;
  torsoLength: number;
  isBowArmForeshortened: boolean;
  /** True in an axial view from the front. */
  isBowTowardsCamera: boolean;
}

/** Relative to the release. */
export const FINISH_OFFSETS_SECONDS = {
  reaction: 0.1,
  recoil: 0.2,
  finish: 0.4,
  rest: 0.7,
};

/** A pose is null when the clip has ended or the archer is lost. */
export type FinishPoses = Record<
  keyof typeof FINISH_OFFSETS_SECONDS,
  Pose | null
>;

export interface ShotPoses extends FullDraw {
  /** Up to the last second at anchor. Empty for a shot without a pause. */
  holdPoses: Pose[];
  finishPoses: FinishPoses;
}

export function describeFullDraw(
  poses: readonly [Pose, ...Pose[]],
  declared: ClipTags,
): FullDraw {
  const pose = calculateMedianPose(poses);
  const handedness = detectHandedness(poses, declared.handedness);
  const arms = getArms(pose, handedness);
  const reach = getBodyPosition(pose, arms.bow.wrist).x;
  const span = Math.abs(reach - getBodyPosition(pose, arms.draw.elbow).x);
  const isBowArmForeshortened =
    Math.abs(reach) < MIN_SIDE_VIEW_REACH && span < MIN_SIDE_VIEW_SPAN;
  // Seen from the chest, a right-handed archer shoots to the right.
  const side = reach > 0 === (handedness === 'right') ? 'chest' : 'back';
  const isSquareOn =
    declared.angle === 'side'
      ? !isBowArmForeshortened
      : span > MAX_OBLIQUE_VIEW_SPAN;
  const lateralView: View = isSquareOn ? side : `${side}Oblique`;
  return {
    ...arms,
    pose,
    handedness,
    view: isBowArmExtended(pose, handedness) ? lateralView : 'axial',
    targetDirection: reach > 0 ? 1 : -1,
    torsoLength: calculateTorsoLength(pose),
    isBowArmForeshortened,
    isBowTowardsCamera:
      ['front', 'other'].includes(declared.angle) &&
      isBowArmEndOn(pose, handedness),
  };
}

/** `declared`, unless `view` contradicts it. */
export function correctAngle(declared: CameraAngle, view: View): CameraAngle {
  if (view === 'chest') return 'side';
  if (view === 'back') return declared === 'side' ? 'side' : 'other';
  return declared === 'side' ? 'other' : declared;
}

/**
 * How far a joint of the draw arm is from its position at `fullDraw`, relative to the nose.
 * In torso lengths, with x towards the target.
 */
export function calculateDrawArmShift(
  fullDraw: FullDraw,
  pose: Pose,
  joint: keyof Arm,
): Vector {
  const { x, y } = subtractVectors(
    subtractVectors(getArms(pose, fullDraw.handedness).draw[joint], pose.nose),
    subtractVectors(fullDraw.draw[joint], fullDraw.pose.nose),
  );
  return {
    x: (x * fullDraw.targetDirection) / fullDraw.torsoLength,
    y: y / fullDraw.torsoLength,
  };
}

export function isSeenAcrossArrow({ view }: FullDraw): boolean {
  return view !== 'axial';
}

export function isDrawHandHidden({
  view,
  pose,
  handedness,
}: FullDraw): boolean {
  if (view === 'axial') return !isDrawArmAtFace(pose, handedness);
  return view === 'back' || view === 'backOblique';
}
