import { inRange } from 'es-toolkit';
import { isBowArmExtended, resemblesFullDraw } from '../archerPose';
import type { PoseSample } from '../pose';
import type { Shot } from '../result';
import {
  calculateDrawArmShift,
  FINISH_OFFSETS_SECONDS,
  type FullDraw,
  type ShotPoses,
} from '../shotPoses';
import type { DetectedRelease } from './chooseReleases';
import { sampleFinish, sampleHold, type PoseSampler } from './sampleShot';

const MAX_FOLLOW_THROUGH_SECONDS = 1.5;
/** Between the start of the draw and the anchor. */
const MAX_DRAW_SECONDS = 4;
/** The draw starts when the hand was last this fraction of its furthest from the anchor. */
const DRAW_START_FRACTION = 0.85;

export interface ObservedShot {
  shot: Shot;
  /** Null when the release time shows no archer with a raised bow. */
  poses: ShotPoses | null;
  isTruncated: boolean;
}

function findDrawStart(
  samples: PoseSample[],
  fullDraw: FullDraw,
): number | undefined {
  const measureGap = ({ pose }: PoseSample) =>
    Math.abs(calculateDrawArmShift(fullDraw, pose, 'wrist').x);
  const threshold = DRAW_START_FRACTION * Math.max(...samples.map(measureGap));
  return samples.filter(sample => measureGap(sample) >= threshold).pop()
    ?.timeSeconds;
}

/** Finds the phases around `release`, and the poses that its measures need. */
export async function observeShot(
  sampler: PoseSampler,
  track: readonly PoseSample[],
  release: DetectedRelease,
  durationSeconds: number,
): Promise<ObservedShot> {
  const { timeSeconds, timeScale } = release;
  const { handedness } = sampler;
  const isBowRaised = ({ pose }: PoseSample) =>
    isBowArmExtended(pose, handedness) || resemblesFullDraw(pose, handedness);

  const finishSeconds = timeSeconds + FINISH_OFFSETS_SECONDS.finish * timeScale;
  const firstLowered = track.find(
    sample => sample.timeSeconds >= finishSeconds && !isBowRaised(sample),
  );

  const hold = await sampleHold(sampler, release);
  const anchorTimeSeconds = hold?.anchorTimeSeconds ?? null;
  const drawnSeconds = anchorTimeSeconds ?? timeSeconds;
  const drawSamples = track.filter(
    sample =>
      inRange(
        drawnSeconds - sample.timeSeconds,
        MAX_DRAW_SECONDS * timeScale,
      ) && isBowRaised(sample),
  );
  return {
    shot: {
      drawTimeSeconds:
        (hold && findDrawStart(drawSamples, hold.fullDraw)) ?? drawnSeconds,
      anchorTimeSeconds,
      releaseTimeSeconds: timeSeconds,
      followThroughEndTimeSeconds: Math.min(
        firstLowered?.timeSeconds ?? durationSeconds,
        timeSeconds + MAX_FOLLOW_THROUGH_SECONDS * timeScale,
      ),
      isReleaseCertain: release.isCertain,
      timeScale,
    },
    poses: hold && {
      ...hold.fullDraw,
      holdPoses: hold.holdPoses,
      finishPoses: await sampleFinish(sampler, release, hold.fullDraw),
    },
    isTruncated: finishSeconds > durationSeconds,
  };
}
