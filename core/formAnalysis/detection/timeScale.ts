import { getArms } from '../archerPose';
import { calculateDrawArmShift } from '../shotPoses';
import {
  sampleFinish,
  sampleFullDraw,
  type PoseSampler,
  type ReleaseMoment,
} from './sampleShot';
import { MIN_CLEAR_RECOIL } from './verifyRelease';

/** Real time, and 120 and 240 frames a second played at 30. An export does not say which it is. */
export const TIME_SCALES = [1, 4, 8];

/** At real speed, the hand covers well over this fraction of its recoil within 0.2 s. */
const MIN_EARLY_RECOIL_FRACTION = 0.45;
/** A hand that covers less than this fraction within 0.4 s was pulled back after the shot. */
const MIN_STEADY_RECOIL_FRACTION = 0.3;
/** In torso lengths. */
const MAX_BOW_HAND_FALL = 0.3;

async function isRecoilSlowed(
  sampler: PoseSampler,
  release: ReleaseMoment,
): Promise<boolean> {
  const fullDraw = await sampleFullDraw(sampler, release);
  if (!fullDraw || fullDraw.view === 'axial') return false;
  const { recoil, finish, rest } = await sampleFinish(
    sampler,
    release,
    fullDraw,
  );
  if (!recoil || !finish || !rest) return false;
  const measureTravel = (pose: typeof rest) =>
    -calculateDrawArmShift(fullDraw, pose, 'wrist').x;
  const totalTravel = measureTravel(rest);
  const bowHandFall =
    getArms(rest, fullDraw.handedness).bow.wrist.y - fullDraw.bow.wrist.y;
  return (
    totalTravel > MIN_CLEAR_RECOIL &&
    measureTravel(recoil) < MIN_EARLY_RECOIL_FRACTION * totalTravel &&
    measureTravel(finish) > MIN_STEADY_RECOIL_FRACTION * totalTravel &&
    bowHandFall < MAX_BOW_HAND_FALL * fullDraw.torsoLength
  );
}

/** The least time scale, from that of `release` up, at which the recoil has its natural speed. */
export async function estimateTimeScale(
  sampler: PoseSampler,
  release: ReleaseMoment,
): Promise<number> {
  const nextScale = TIME_SCALES.find(scale => scale > release.timeScale);
  return nextScale && (await isRecoilSlowed(sampler, release))
    ? estimateTimeScale(sampler, { ...release, timeScale: nextScale })
    : release.timeScale;
}
