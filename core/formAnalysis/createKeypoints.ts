import { range, round, sortBy } from 'es-toolkit';
import type { Handedness } from '../protocol/entities/profile';
import { getArms, isBowArmExtended, isDrawArmAtFace } from './archerPose';
import {
  getArmSides,
  KEYPOINT_NAMES,
  type KeypointFrame,
  type KeypointName,
  type Keypoints,
} from './keypoints';
import { isClearlyVisible, type Pose, type PoseSample } from './pose';

/** The two models place joints differently, so alternating between them would flicker. */
const PRECISE_SAMPLE_RADIUS_SECONDS = 0.26;
/** A longer gap between samples means that the archer was lost. */
const MAX_GAP_SECONDS = 0.7;
const LOSS_MARGIN_SECONDS = 0.1;

/** From the rear the body hides the bow arm, and the model invents one. */
function hideOccludedBowArm(pose: Pose, handedness: Handedness): Pose {
  const { elbow, wrist } = getArms(pose, handedness).bow;
  if (
    isClearlyVisible(wrist) ||
    isBowArmExtended(pose, handedness) ||
    !isDrawArmAtFace(pose, handedness)
  )
    return pose;
  const side = getArmSides(handedness).bow;
  return {
    ...pose,
    [`${side}Elbow`]: { ...elbow, confidence: 0 },
    [`${side}Wrist`]: { ...wrist, confidence: 0 },
  };
}

function swapSide(name: KeypointName): KeypointName {
  return name.replace(/left|right/, side =>
    side === 'left' ? 'right' : 'left',
  ) as KeypointName;
}

export function mirrorKeypoints({ frames }: Keypoints): Keypoints {
  return {
    frames: frames.map(({ t, points }) => ({
      t,
      points: points.map(point => ({
        ...point,
        name: swapSide(point.name),
        x: round(1 - point.x, 3),
      })),
    })),
  };
}

/** The skeleton for the replay: `preciseSamples` where there are any, and `track` elsewhere. */
export function createKeypoints(
  track: readonly PoseSample[],
  preciseSamples: readonly PoseSample[],
  video: { width: number; height: number; durationSeconds: number },
  handedness: Handedness,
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
  )
    .map(sample => ({
      ...sample,
      pose: hideOccludedBowArm(sample.pose, handedness),
    }))
    .map(({ timeSeconds, pose }) => ({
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
