import { takeRightWhile } from 'es-toolkit';
import { isBowArmExtended, isDrawArmAtFace } from '../archerPose';
import type { PoseSample } from '../pose';
import type { Shot } from '../result';
import { FINISH_OFFSETS, type ShotPoses } from '../shotPoses';
import type { DetectedRelease } from './chooseRelease';
import { findDrawEpisodes } from './drawEpisodes';
import { sampleFinish, sampleHold, type PoseSampler } from './sampleShot';
import { isAtFullDraw } from './verifyRelease';

const MAX_FOLLOW_THROUGH_SECONDS = 1.5;
/** How long before full draw a raised bow counts as part of the draw. */
const MAX_RAISE_SECONDS = 1;

export interface ObservedShot {
  shot: Shot;
  /** Null when the release time shows no archer with a raised bow. */
  poses: ShotPoses | null;
  isCutShort: boolean;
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
    isBowArmExtended(pose, handedness) || isDrawArmAtFace(pose, handedness);

  const earlierSamples = track.filter(
    sample => sample.timeSeconds < timeSeconds,
  );
  const episode = findDrawEpisodes(earlierSamples, handedness).find(
    ({ endSeconds }) => timeSeconds - endSeconds < MAX_RAISE_SECONDS / 2,
  );
  const drawnSeconds = episode?.startSeconds ?? timeSeconds;
  const [firstRaised] = takeRightWhile(
    earlierSamples.filter(sample => sample.timeSeconds < drawnSeconds),
    sample =>
      isBowRaised(sample) &&
      drawnSeconds - sample.timeSeconds < MAX_RAISE_SECONDS * timeScale,
  );

  const finishSeconds = timeSeconds + FINISH_OFFSETS.finish * timeScale;
  const firstLowered = track.find(
    sample => sample.timeSeconds >= finishSeconds && !isBowRaised(sample),
  );

  const hold = await sampleHold(sampler, release);
  const isDrawn = hold !== null && isAtFullDraw(hold.fullDraw);
  const isMeasurable =
    hold !== null && (isDrawn || hold.fullDraw.view !== 'axial');
  const anchorTimeSeconds = isDrawn ? hold.anchorTimeSeconds : null;
  return {
    shot: {
      drawTimeSeconds: Math.min(
        firstRaised?.timeSeconds ?? drawnSeconds,
        anchorTimeSeconds ?? timeSeconds,
      ),
      anchorTimeSeconds,
      releaseTimeSeconds: timeSeconds,
      followThroughEndTimeSeconds: Math.min(
        firstLowered?.timeSeconds ?? durationSeconds,
        timeSeconds + MAX_FOLLOW_THROUGH_SECONDS * timeScale,
      ),
      isReleaseCertain: release.isCertain,
    },
    poses: isMeasurable
      ? {
          ...hold.fullDraw,
          holdPoses: isDrawn ? hold.holdPoses : [],
          finishPoses: await sampleFinish(sampler, release, hold.fullDraw),
        }
      : null,
    isCutShort: finishSeconds > durationSeconds,
  };
}
