import { mapValues } from 'es-toolkit';
import type { Handedness } from '../../protocol/entities/profile';
import type { CameraAngle } from '../clip';
import { comparePoses, type Pose } from '../pose';
import {
  describeFullDraw,
  FINISH_OFFSETS_SECONDS,
  isSeenAcrossArrow,
  type FinishPoses,
  type FullDraw,
} from '../shotPoses';
import { isAtAnchor, isAtFullDraw } from './verifyRelease';

// Seconds before the release.
const FULL_DRAW_OFFSETS_SECONDS = [0.07, 0.17];
const ANCHOR_SEARCH_START_SECONDS = 0.3;
/** The end of a draw is slow enough to be within the anchor's tolerance for nearly this long. */
const MIN_HOLD_SECONDS = 0.5;
const MEASURED_HOLD_SECONDS = 1;
const ANCHOR_SEARCH_STEP_SECONDS = 0.5;

/** In torso lengths. A pose that is further from the full draw is someone else, or a cut. */
const MAX_BODY_SHIFT = 0.6;

/** Gives precise poses of one person. Each new frame is costly, so few are requested. */
export interface PoseSampler {
  angle: CameraAngle;
  handedness: Handedness;
  /** Null outside the clip, or when the person is not found. */
  estimatePose(timeSeconds: number): Promise<Pose | null>;
}

export interface ReleaseMoment {
  timeSeconds: number;
  /** Seconds of the clip per real second: above 1 in slow motion. */
  timeScale: number;
}

interface Hold {
  fullDraw: FullDraw;
  holdPoses: Pose[];
  anchorTimeSeconds: number | null;
}

const NO_HOLD = { holdPoses: [], anchorTimeSeconds: null };

export function samplePose(
  sampler: PoseSampler,
  release: ReleaseMoment,
  offsetSeconds: number,
): Promise<Pose | null> {
  return sampler.estimatePose(
    release.timeSeconds + offsetSeconds * release.timeScale,
  );
}

/** The latest pose before the release that `isExpected`, since the model can misread one frame. */
export async function sampleFullDraw(
  sampler: PoseSampler,
  release: ReleaseMoment,
  isExpected = isAtFullDraw,
): Promise<FullDraw | null> {
  for (const offset of FULL_DRAW_OFFSETS_SECONDS) {
    const pose = await samplePose(sampler, release, -offset);
    const fullDraw = pose && describeFullDraw([pose], sampler);
    if (fullDraw && isExpected(fullDraw)) return fullDraw;
  }
  return null;
}

export async function sampleFinish(
  sampler: PoseSampler,
  release: ReleaseMoment,
  fullDraw: FullDraw,
): Promise<FinishPoses> {
  const poses: FinishPoses = mapValues(FINISH_OFFSETS_SECONDS, () => null);
  for (const name of Object.keys(poses) as (keyof FinishPoses)[]) {
    const pose = await samplePose(
      sampler,
      release,
      FINISH_OFFSETS_SECONDS[name],
    );
    if (pose && comparePoses(pose, fullDraw.pose) < MAX_BODY_SHIFT)
      poses[name] = pose;
  }
  return poses;
}

/** Steps back from the release until the hand leaves its anchor. */
export async function sampleHold(
  sampler: PoseSampler,
  release: ReleaseMoment,
): Promise<Hold | null> {
  const drawnPoses = [];
  for (const offset of [
    ...FULL_DRAW_OFFSETS_SECONDS,
    ANCHOR_SEARCH_START_SECONDS,
  ]) {
    const pose = await samplePose(sampler, release, -offset);
    if (pose && isAtFullDraw(describeFullDraw([pose], sampler)))
      drawnPoses.push(pose);
  }
  const [lastPose, ...earlierPoses] = drawnPoses;
  const fullDraw =
    lastPose && describeFullDraw([lastPose, ...earlierPoses], sampler);
  const holdPoses = drawnPoses.filter(
    pose => fullDraw && isAtAnchor(fullDraw, pose),
  );
  if (!fullDraw || holdPoses.length < 2) {
    const lastDraw = await sampleFullDraw(
      sampler,
      release,
      draw => isSeenAcrossArrow(draw) || isAtFullDraw(draw),
    );
    return lastDraw && { ...NO_HOLD, fullDraw: lastDraw };
  }

  let holdSeconds = ANCHOR_SEARCH_START_SECONDS;
  const extendHold = async (stepSeconds: number): Promise<boolean> => {
    const offset = holdSeconds + stepSeconds;
    const pose = await samplePose(sampler, release, -offset);
    if (!pose || !isAtAnchor(fullDraw, pose)) return false;
    if (offset <= MEASURED_HOLD_SECONDS) holdPoses.push(pose);
    holdSeconds = offset;
    return true;
  };
  while (await extendHold(ANCHOR_SEARCH_STEP_SECONDS));
  await extendHold(ANCHOR_SEARCH_STEP_SECONDS / 2);
  if (holdSeconds < MIN_HOLD_SECONDS)
    return { ...NO_HOLD, fullDraw: describeFullDraw([lastPose], sampler) };
  return {
    fullDraw,
    holdPoses,
    anchorTimeSeconds: release.timeSeconds - holdSeconds * release.timeScale,
  };
}
