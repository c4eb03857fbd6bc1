import { loadPersonDetector, type DetectPeople } from './personDetector';
import { loadPoseEstimator, type EstimatePose } from './poseEstimator';

export interface PoseModels {
  detectPeople: DetectPeople;
  /** BlazePose full, for tracking. */
  estimateCoarsePose: EstimatePose;
  /** BlazePose heavy, for measuring. It costs over four times as much. */
  estimatePrecisePose: EstimatePose;
}

/** Loads one model at a time, the largest first, to keep peak memory low. */
export async function loadPoseModels(): Promise<PoseModels> {
  return {
    estimatePrecisePose: await loadPoseEstimator('heavy'),
    estimateCoarsePose: await loadPoseEstimator('full'),
    detectPeople: await loadPersonDetector(),
  };
}
