import { detectHandedness } from '../../../core/formAnalysis/archerPose';
import type { PoseSampler } from '../../../core/formAnalysis/detection/sampleShot';
import {
  comparePoses,
  findNearestSample,
  type Pose,
  type PoseSample,
} from '../../../core/formAnalysis/pose';
import type { AnalysisRequest } from './analysisRequest';
import type { PoseModels } from './model/poseModels';
import type { TrackSample } from './trackPeople';
import type { DecodedVideo } from './video/decodeVideo';

/** In torso lengths. Within it frames share one crop, because a moving crop adds jitter. */
const MAX_SHARED_CROP_DISTANCE = 0.3;
const MAX_SHARED_CROP_SECONDS = 3;

export interface PreciseSampler extends PoseSampler {
  /** Every pose that has been estimated so far. */
  listSamples(): PoseSample[];
}

/** Runs the heavy model on the person of `track`, at most once for each frame. */
export function createPreciseSampler(
  models: PoseModels,
  video: DecodedVideo,
  track: readonly TrackSample[],
  { angle, handedness }: AnalysisRequest,
): PreciseSampler {
  const posesByFrame = new Map<number, Pose | null>();
  const cropSamples: TrackSample[] = [];

  function chooseCropSample(timeSeconds: number): TrackSample {
    const nearest = findNearestSample(track, timeSeconds);
    const shared = cropSamples.find(
      sample =>
        Math.abs(sample.timeSeconds - timeSeconds) < MAX_SHARED_CROP_SECONDS &&
        comparePoses(sample.pose, nearest.pose) < MAX_SHARED_CROP_DISTANCE,
    );
    if (!shared) cropSamples.push(nearest);
    return shared ?? nearest;
  }

  return {
    angle,
    handedness: detectHandedness(
      track.map(sample => sample.pose),
      handedness,
    ),
    async estimatePose(timeSeconds) {
      const frameIndex = Math.round(timeSeconds * video.frameRate);
      if (
        !posesByFrame.has(frameIndex) &&
        frameIndex >= 0 &&
        (await video.waitForFrame(frameIndex))
      ) {
        const region = {
          ...chooseCropSample(timeSeconds).region,
          rotationRadians: 0,
        };
        const estimate = await models.estimatePrecisePose(
          video.readFrame(frameIndex),
          region,
        );
        posesByFrame.set(frameIndex, estimate?.pose ?? null);
      }
      return posesByFrame.get(frameIndex) ?? null;
    },
    listSamples: () =>
      [...posesByFrame].flatMap(([frameIndex, pose]) =>
        pose ? { timeSeconds: frameIndex / video.frameRate, pose } : [],
      ),
  };
}
