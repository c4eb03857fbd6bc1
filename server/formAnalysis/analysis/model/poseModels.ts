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
    estimatePrecisePose: await loadPoseEstimator('heavy', 2),
    // Tracking shares the cores with FFmpeg, so a second thread only adds overhead.
    estimateCoarsePose: await loadPoseEstimator('full', 1),
    detectPeople: await loadPersonDetector(),
  };
}
