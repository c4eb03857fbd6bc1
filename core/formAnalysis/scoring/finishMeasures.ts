import { median, minBy } from 'es-toolkit';
import { getArms, isRaised, type Arm } from '../archerPose';
import { isAtFullDraw } from '../detection/verifyRelease';
import {
  calculateDistance,
  calculateLength,
  convertToDegrees,
  subtractVectors,
  type Vector,
} from '../geometry';
import {
  getHeadCenter,
  getHipCenter,
  isClearlyVisible,
  isVisible,
  type Pose,
} from '../pose';
import { calculateDrawArmShift, type ShotPoses } from '../shotPoses';
import { convertToShoulderWidths } from './references';

/** In torso lengths. The substitute for the length of a foreshortened arm. */
const MIN_ARM_LENGTH = 0.95;

// Each measure is null where the view does not show it.

/**
 * How far a point moved, in pixels: in the image or against the hips, whichever is less.
 * Camera shake shows only in the first, and a misplaced hip only in the second.
 */
function calculateMovement(
  start: Pose,
  end: Pose,
  getPoint: (pose: Pose) => Vector,
): Vector {
  const inImage = subtractVectors(getPoint(end), getPoint(start));
  const hipShift = subtractVectors(getHipCenter(end), getHipCenter(start));
  return minBy([inImage, subtractVectors(inImage, hipShift)], calculateLength);
}

/** The model estimates an occluded arm as lowered, with low confidence. */
function findRecoilShift(shot: ShotPoses, joint: keyof Arm): Vector | null {
  const { recoil } = shot.finishPoses;
  if (!recoil) return null;
  // Short of full draw, the travel would include the rest of the draw.
  if (shot.holdPoses.length === 0 && !isAtFullDraw(shot)) return null;
  const isFollowed = [shot.pose, recoil].every(pose => {
    const landmark = getArms(pose, shot.handedness).draw[joint];
    return isRaised(pose, landmark)
      ? isVisible(landmark)
      : isClearlyVisible(landmark);
  });
  return isFollowed ? calculateDrawArmShift(shot, recoil, joint) : null;
}

/** Positive away from the target. */
export function measureDrawHandTravel(shot: ShotPoses): number | null {
  const shift = shot.view === 'chest' ? findRecoilShift(shot, 'wrist') : null;
  return shift && convertToShoulderWidths(-shift.x);
}

/** Replaces the hand's travel where that is hidden or foreshortened. */
export function measureDrawElbowTravel(shot: ShotPoses): number | null {
  const shift =
    measureDrawHandTravel(shot) === null
      ? findRecoilShift(shot, 'elbow')
      : null;
  return shift && convertToShoulderWidths(calculateLength(shift));
}

/** Only movement that lasts until the finish counts: the rest is the model's jitter. */
export function measureHeadMovement({
  pose,
  torsoLength,
  finishPoses: { recoil, finish },
}: ShotPoses): number | null {
  if (!recoil) return null;
  const distances = [recoil, finish ?? recoil].map(end =>
    calculateLength(calculateMovement(pose, end, getHeadCenter)),
  );
  return convertToShoulderWidths(Math.min(...distances) / torsoLength);
}

/** Only a drop that is still there at the recoil counts: the rest is the model's jitter. */
export function measureBowArmDrop(shot: ShotPoses): number | null {
  const { pose, bow } = shot;
  const { reaction, recoil } = shot.finishPoses;
  const getBowWrist = (finishPose: Pose) =>
    getArms(finishPose, shot.handedness).bow.wrist;
  if (shot.view === 'axial' || !reaction) return null;
  if (!bow.wrist.isInFrame || !getBowWrist(reaction).isInFrame) return null;
  const drops = [reaction, recoil ?? reaction].map(
    end => calculateMovement(pose, end, getBowWrist).y,
  );
  const armLength = Math.max(
    calculateDistance(bow.shoulder, bow.wrist),
    MIN_ARM_LENGTH * shot.torsoLength,
  );
  const sine = median([0, ...drops]) / armLength;
  // No arm falls 45° in 0.1 s: the model has lost the wrist.
  return Math.abs(sine) < Math.SQRT1_2
    ? convertToDegrees(Math.asin(sine))
    : null;
}

/** The angle through which the head swings about the hips. */
export function measurePostureChange({
  pose,
  finishPoses: { finish },
}: ShotPoses): number | null {
  if (!finish?.nose.isInFrame) return null;
  const { x } = calculateMovement(pose, finish, getHeadCenter);
  return convertToDegrees(
    Math.atan2(
      Math.abs(x),
      calculateDistance(getHeadCenter(pose), getHipCenter(pose)),
    ),
  );
}
