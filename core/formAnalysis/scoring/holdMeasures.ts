import { getArms, getBodyPosition } from '../archerPose';
import {
  calculateDistance,
  calculateElevation,
  calculateJointAngle,
  calculateLength,
  convertToDegrees,
  subtractVectors,
} from '../geometry';
import {
  getHipCenter,
  getShoulderCenter,
  isVisible,
  type Landmark,
  type Pose,
} from '../pose';
import {
  calculateDrawArmShift,
  isDrawHandHidden,
  type ShotPoses,
} from '../shotPoses';
import { convertToShoulderWidths } from './references';

/** In torso lengths. Legs that the frame cuts off are estimated shorter than this. */
const MIN_LEG_LENGTH = 0.7;

// Each measure is null where the view does not show it.

function isSquareOn({ view }: ShotPoses): boolean {
  return view === 'chest' || view === 'back';
}

function areHipsInFrame({ pose }: ShotPoses): boolean {
  return pose.leftHip.isInFrame && pose.rightHip.isInFrame;
}

function isAnchorSeen(shot: ShotPoses): boolean {
  return (
    shot.holdPoses.length > 0 &&
    isVisible(shot.draw.wrist) &&
    !isDrawHandHidden(shot)
  );
}

/** One foot may hide the other, but the frame may cut off neither. */
export function findVisibleAnkles({
  pose,
  torsoLength,
}: ShotPoses): Landmark[] {
  const ankles = [pose.leftAnkle, pose.rightAnkle];
  if (!ankles.every(ankle => ankle.isInFrame)) return [];
  return ankles.filter(
    ankle =>
      isVisible(ankle) &&
      ankle.y - getHipCenter(pose).y > MIN_LEG_LENGTH * torsoLength,
  );
}

/** Degrees from the vertical, positive to the right in the image. */
function calculateTrunkAngle(pose: Pose): number {
  const { x, y } = subtractVectors(getShoulderCenter(pose), getHipCenter(pose));
  return convertToDegrees(Math.atan2(x, -y));
}

/** Positive away from the target. */
export function measureTrunkLean(shot: ShotPoses): number | null {
  if (!isSquareOn(shot) || !areHipsInFrame(shot)) return null;
  return -shot.targetDirection * calculateTrunkAngle(shot.pose);
}

export function measureTrunkTilt(shot: ShotPoses): number | null {
  if (isSquareOn(shot) || !areHipsInFrame(shot)) return null;
  return Math.abs(calculateTrunkAngle(shot.pose));
}

export function measureStanceWidth(shot: ShotPoses): number | null {
  const [first, second] = findVisibleAnkles(shot);
  if (!isSquareOn(shot) || !first || !second) return null;
  return (
    calculateDistance(first, second) /
    calculateDistance(shot.bow.shoulder, shot.draw.shoulder)
  );
}

export function measureBodySway(shot: ShotPoses): number | null {
  if (shot.holdPoses.length === 0 || !areHipsInFrame(shot)) return null;
  const angles = shot.holdPoses.map(calculateTrunkAngle);
  return Math.max(...angles) - Math.min(...angles);
}

export function measureAnchorDistance(shot: ShotPoses): number | null {
  if (shot.view !== 'chest' || !isAnchorSeen(shot)) return null;
  return convertToShoulderWidths(
    calculateDistance(shot.draw.wrist, shot.pose.nose) / shot.torsoLength,
  );
}

export function measureAnchorDrift(shot: ShotPoses): number | null {
  if (!isAnchorSeen(shot)) return null;
  const shifts = shot.holdPoses.map(pose =>
    calculateLength(calculateDrawArmShift(shot, pose, 'wrist')),
  );
  return convertToShoulderWidths(Math.max(...shifts));
}

/** Positive above the line through both wrists. */
export function measureDrawElbowHeight(shot: ShotPoses): number | null {
  const { bow, draw } = shot;
  if (
    shot.view !== 'chest' ||
    !isAnchorSeen(shot) ||
    !draw.elbow.isInFrame ||
    !bow.wrist.isInFrame
  )
    return null;
  return (
    calculateElevation(draw.wrist, draw.elbow) -
    calculateElevation(bow.wrist, draw.wrist)
  );
}

/** Foreshortening exaggerates a bend, so the arm must show at nearly its full length. */
export function measureBowElbowAngle({
  bow,
  view,
  isBowArmForeshortened,
}: ShotPoses): number | null {
  if (view === 'axial' || isBowArmForeshortened || !bow.wrist.isInFrame)
    return null;
  return calculateJointAngle(bow.shoulder, bow.elbow, bow.wrist);
}

/** From the front or obliquely from the back, which show the bow hand but not the arm's angles. */
export function measureBowHandDrift(shot: ShotPoses): number | null {
  const isApplicable =
    shot.isBowTowardsCamera ||
    (shot.view === 'backOblique' && shot.isBowArmForeshortened);
  if (
    !isApplicable ||
    !isVisible(shot.bow.wrist) ||
    shot.holdPoses.length === 0
  )
    return null;
  const locateHand = (pose: Pose) =>
    getBodyPosition(pose, getArms(pose, shot.handedness).bow.wrist);
  const shifts = shot.holdPoses.map(pose =>
    calculateDistance(locateHand(pose), locateHand(shot.pose)),
  );
  return convertToShoulderWidths(Math.max(...shifts));
}

/** Relative to the trunk, so that a lean is not counted twice. Positive when the bow shoulder is higher. */
export function measureShoulderTilt(shot: ShotPoses): number | null {
  const lean = measureTrunkLean(shot);
  return lean === null
    ? null
    : calculateElevation(shot.draw.shoulder, shot.bow.shoulder) - lean;
}
