import { range, round, sortBy } from 'es-toolkit';
import {
  KEYPOINT_NAMES,
  type KeypointFrame,
  type Keypoints,
} from './keypoints';
import type { PoseSample } from './pose';

/** The two models place joints differently, so alternating between them would flicker. */
const PRECISE_SAMPLE_RADIUS_SECONDS = 0.26;
/** A longer gap between samples means that the archer was lost. */
const MAX_GAP_SECONDS = 0.7;
const LOSS_MARGIN_SECONDS = 0.1;

/** The skeleton for the replay: `preciseSamples` where there are any, and `track` elsewhere. */
export function createKeypoints(
  track: readonly PoseSample[],
  preciseSamples: readonly PoseSample[],
  video: { width: number; height: number; durationSeconds: number },
): Keypoints {
  const coarseSamples = track.filter(({ timeSeconds }) =>
    preciseSamples.every(
      precise =>
        Math.abs(precise.timeSeconds - timeSeconds) >
        PRECISE_SAMPLE_RADIUS_SECONDS,
    ),
  );
  const poseFrames = sortBy(
    [...coarseSamples, ...preciseSamples],
    ['timeSeconds'],
  ).map(({ timeSeconds, pose }) => ({
    t: round(timeSeconds, 3),
    points: KEYPOINT_NAMES.map(name => ({
      name,
      x: round(pose[name].x / video.width, 3),
      y: round(pose[name].y / video.height, 3),
      conf: round(pose[name].confidence, 2),
    })),
  }));
  const emptyFrames = range(poseFrames.length + 1).flatMap(
    (index): KeypointFrame[] => {
      const start = poseFrames[index - 1]?.t ?? 0;
      const end = poseFrames[index]?.t ?? video.durationSeconds;
      return end - start > MAX_GAP_SECONDS
        ? [{ t: round(start + LOSS_MARGIN_SECONDS, 3), points: [] }]
        : [];
    },
  );
  return { frames: sortBy([...poseFrames, ...emptyFrames], ['t']) };
}
