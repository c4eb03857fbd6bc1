import {
  getArms,
  isDrawArmAtFace,
  isRaised,
  resemblesFullDraw,
} from '../archerPose';
import { calculateDistance, calculateLength } from '../geometry';
import { isClearlyVisible, type Pose } from '../pose';
import {
  calculateDrawArmShift,
  isDrawHandHidden,
  type FinishPoses,
  type FullDraw,
} from '../shotPoses';
import { isSharpOnset, type ReleaseCandidate } from './releaseCandidates';

// In torso lengths.
const MAX_HAND_TO_NOSE = 0.9;
const MAX_HAND_ABOVE_NOSE = 0.15;
const MAX_AXIAL_SHOULDER_WIDTH = 0.5;
const MAX_ANCHOR_SHIFT = 0.1;
const MIN_RECOIL = 0.06;
export const MIN_CLEAR_RECOIL = 0.12;
const MIN_LET_DOWN_ADVANCE = 0.25;

/** `confirmed`: the draw arm recoiled. `plausible`: it did not, as in a dead release. */
export type ReleaseVerdict = 'confirmed' | 'plausible' | 'rejected';

export function isUpperBodyInFrame(pose: Pose): boolean {
  return [pose.nose, pose.leftShoulder, pose.rightShoulder].every(
    isClearlyVisible,
  );
}

export function isBehindNose(
  { handedness, targetDirection }: FullDraw,
  pose: Pose,
): boolean {
  return (
    (getArms(pose, handedness).draw.wrist.x - pose.nose.x) * targetDirection < 0
  );
}

export function isAtFullDraw(fullDraw: FullDraw): boolean {
  const { pose, handedness, bow, draw, torsoLength } = fullDraw;
  if (!isUpperBodyInFrame(pose) || !resemblesFullDraw(pose, handedness))
    return false;
  const isAxial = fullDraw.view === 'axial';
  if (
    isAxial &&
    calculateDistance(bow.shoulder, draw.shoulder) >
      MAX_AXIAL_SHOULDER_WIDTH * torsoLength
  )
    return false;
  if (isDrawHandHidden(fullDraw))
    return !isAxial || fullDraw.isBowTowardsCamera;
  if (pose.nose.y - draw.wrist.y > MAX_HAND_ABOVE_NOSE * torsoLength)
    return false;
  if (isAxial) return isRaised(pose, bow.wrist) || !isClearlyVisible(bow.wrist);

  return (
    isBehindNose(fullDraw, pose) &&
    calculateDistance(draw.wrist, pose.nose) < MAX_HAND_TO_NOSE * torsoLength
  );
}

export function isAtAnchor(fullDraw: FullDraw, pose: Pose): boolean {
  // The model infers a hidden hand from the shoulders, less precisely.
  const tolerance = MAX_ANCHOR_SHIFT * (isDrawHandHidden(fullDraw) ? 2 : 1);
  return (
    calculateLength(calculateDrawArmShift(fullDraw, pose, 'wrist')) < tolerance
  );
}

function hasRecoiled(
  fullDraw: FullDraw,
  pose: Pose | null,
  minDistance: number,
): boolean {
  if (!pose) return false;
  return fullDraw.view === 'axial'
    ? !isDrawHandHidden(fullDraw) && !isDrawArmAtFace(pose, fullDraw.handedness)
    : calculateDrawArmShift(fullDraw, pose, 'wrist').x < -minDistance;
}

/** In a let-down the hand follows the string back to the bow. */
function hasFollowedString(
  fullDraw: FullDraw,
  pose: Pose | null,
  minDistance: number,
): boolean {
  if (!pose || fullDraw.view === 'axial') return false;
  const { bow, draw } = getArms(pose, fullDraw.handedness);
  const isOnArrowLine =
    isRaised(pose, draw.wrist) || draw.wrist.y < bow.wrist.y;
  return (
    isOnArrowLine &&
    calculateDrawArmShift(fullDraw, pose, 'wrist').x > minDistance
  );
}

export function verifyRelease(
  candidate: ReleaseCandidate,
  fullDraw: FullDraw,
  finishPoses: FinishPoses,
): ReleaseVerdict {
  const { reaction, recoil, finish, rest } = finishPoses;
  if (!isSharpOnset(candidate) || candidate.timeScale > 1) {
    // A weak onset needs stronger evidence from the landmarks.
    const isClear =
      fullDraw.view !== 'axial' &&
      !hasFollowedString(fullDraw, reaction, MIN_CLEAR_RECOIL) &&
      [recoil, finish ?? recoil].every(pose =>
        hasRecoiled(fullDraw, pose, MIN_CLEAR_RECOIL),
      );
    return isClear ? 'confirmed' : 'rejected';
  }
  if ([reaction, recoil].some(pose => hasRecoiled(fullDraw, pose, MIN_RECOIL)))
    return 'confirmed';
  const isLetDown = [finish, rest].some(pose =>
    hasFollowedString(fullDraw, pose, MIN_LET_DOWN_ADVANCE),
  );
  return reaction && !isLetDown ? 'plausible' : 'rejected';
}
