import {
  getArms,
  isBowArmExtended,
  isRaised,
  resemblesFullDraw,
} from '../archerPose';
import { calculateDistance } from '../geometry';
import type { Pose } from '../pose';
import {
  calculateDrawArmShift,
  isSeenAcrossArrow,
  type FullDraw,
} from '../shotPoses';
import {
  isSharpOnset,
  MIN_ONSET_STRENGTH,
  type ReleaseCandidate,
} from './releaseCandidates';
import {
  sampleFinish,
  sampleFullDraw,
  samplePose,
  type PoseSampler,
} from './sampleShot';
import {
  isAtFullDraw,
  isBehindNose,
  isUpperBodyInFrame,
  verifyRelease,
  type ReleaseVerdict,
} from './verifyRelease';

/** This long before the release, the hand is still on its way back from the bow. */
const DRAW_OFFSET_SECONDS = 0.55;

// In torso lengths.
const MIN_DRAW_TRAVEL = 0.1;
const MIN_SWEEP_TRAVEL = 0.3;
const MIN_SWEEP_END_TO_NOSE = 0.45;

function isDrawing(fullDraw: FullDraw): boolean {
  const { pose, draw } = fullDraw;
  return (
    isSeenAcrossArrow(fullDraw) &&
    isUpperBodyInFrame(pose) &&
    isRaised(pose, draw.wrist)
  );
}

/** True if the hand ends further back than a string can be drawn, while the bow stays up. */
function hasPassedFace(fullDraw: FullDraw, pose: Pose | null): boolean {
  const { handedness, torsoLength } = fullDraw;
  return (
    pose !== null &&
    isUpperBodyInFrame(pose) &&
    isBowArmExtended(pose, handedness) &&
    isBehindNose(fullDraw, pose) &&
    calculateDrawArmShift(fullDraw, pose, 'wrist').x < -MIN_SWEEP_TRAVEL &&
    calculateDistance(getArms(pose, handedness).draw.wrist, pose.nose) >
      MIN_SWEEP_END_TO_NOSE * torsoLength
  );
}

/** Checks that `candidate` ends a draw, and that the hand does not return with the string. */
export async function verifySnapShot(
  sampler: PoseSampler,
  candidate: ReleaseCandidate,
): Promise<ReleaseVerdict> {
  const fullDraw = await sampleFullDraw(sampler, candidate, isDrawing);
  if (!fullDraw) return 'rejected';
  const drawPose = await samplePose(sampler, candidate, -DRAW_OFFSET_SECONDS);
  if (
    !drawPose ||
    calculateDrawArmShift(fullDraw, drawPose, 'wrist').x < MIN_DRAW_TRAVEL
  )
    return 'rejected';

  const finishPoses = await sampleFinish(sampler, candidate, fullDraw);
  const { recoil, finish } = finishPoses;
  if ([recoil, finish].some(pose => hasPassedFace(fullDraw, pose)))
    return 'confirmed';
  // A shorter rearward travel can be the rest of the draw, so the pixels must show more.
  const isOnsetSufficient = isAtFullDraw(fullDraw)
    ? candidate.strength >= MIN_ONSET_STRENGTH
    : isSharpOnset(candidate) &&
      resemblesFullDraw(fullDraw.pose, fullDraw.handedness);
  return isOnsetSufficient
    ? verifyRelease(candidate, fullDraw, finishPoses)
    : 'rejected';
}
