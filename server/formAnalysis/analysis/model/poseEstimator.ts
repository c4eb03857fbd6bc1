import { mapValues } from 'es-toolkit';
import type { KeypointName, Vector } from '../../../../core/formAnalysis';
import type { Landmark, Pose } from '../../../../core/formAnalysis/pose';
import { getElement } from '../../../../core/getElement';
import type { VideoFrame } from '../video/decodeVideo';
import { loadModel } from './loadModel';
import {
  convertToFramePosition,
  createBodyRegion,
  type Region,
} from './region';
import { calculateSigmoid } from './sigmoid';

const INPUT_SIZE = 256;
const HEATMAP_SIZE = 64;
const HEATMAP_KERNEL_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;
const MIN_POSE_PROBABILITY = 0.5;
/** Joints below the frame are often placed just inside it, nearer its edge than a foot is tall. */
const FOOT_HEIGHT_PER_REGION_SIZE = 0.035;

// Offsets in a landmark's output row.
const ROW = { x: 0, y: 1, visibility: 3, length: 5 };

const LANDMARK_INDICES: Record<KeypointName, number> = {
  nose: 0,
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
};
const REGION_LANDMARK_INDICES = { hipCenter: 33, top: 34 };

export interface PoseEstimate {
  pose: Pose;
  /** Where to look for this person in a nearby frame. */
  region: Region;
}

/** Resolves to null when `region` holds no person. */
export type EstimatePose = (
  frame: VideoFrame,
  region: Region,
) => Promise<PoseEstimate | null>;

/** Moves `position`, in fractions of the input, to the centroid of the heat around it. */
function refinePosition(
  position: Vector,
  heatmaps: Float32Array,
  landmarkIndex: number,
): Vector {
  const [column, row] = [position.x, position.y].map(value =>
    Math.floor(value * HEATMAP_SIZE),
  ) as [number, number];
  const total = { x: 0, y: 0, weight: 0 };
  let peak = 0;
  for (
    let y = row - HEATMAP_KERNEL_RADIUS;
    y <= row + HEATMAP_KERNEL_RADIUS;
    y += 1
  ) {
    for (
      let x = column - HEATMAP_KERNEL_RADIUS;
      x <= column + HEATMAP_KERNEL_RADIUS;
      x += 1
    ) {
      if (Math.min(x, y) < 0 || Math.max(x, y) >= HEATMAP_SIZE) continue;
      const weight = calculateSigmoid(
        getElement(
          heatmaps,
          (landmarkIndex * HEATMAP_SIZE + y) * HEATMAP_SIZE + x,
        ),
      );
      total.x += x * weight;
      total.y += y * weight;
      total.weight += weight;
      peak = Math.max(peak, weight);
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return position;
  return {
    x: total.x / total.weight / HEATMAP_SIZE,
    y: total.y / total.weight / HEATMAP_SIZE,
  };
}

export async function loadPoseEstimator(
  variant: 'full' | 'heavy',
  threadCount: number,
): Promise<EstimatePose> {
  const runModel = await loadModel({
    fileName: `pose_landmark_${variant}.tflite`,
    inputSize: INPUT_SIZE,
    blackLevel: 0,
    threadCount,
    outputIndices: { rows: 0, probability: 1, heatmaps: 3 },
  });

  return async (frame, region) => {
    const { rows, probability, heatmaps } = await runModel(frame, region);
    if (getElement(probability, 0) < MIN_POSE_PROBABILITY) return null;

    function readLandmark(index: number): Landmark {
      const readValue = (offset: number) =>
        getElement(rows, index * ROW.length + offset);
      const refined = refinePosition(
        { x: readValue(ROW.x) / INPUT_SIZE, y: readValue(ROW.y) / INPUT_SIZE },
        heatmaps,
        index,
      );
      const { x, y } = convertToFramePosition(region, refined.x, refined.y);
      // The model reports joints that it invents outside the frame as visible.
      const isInFrame =
        x >= 0 &&
        y >= 0 &&
        x <= frame.width &&
        y <= frame.height - FOOT_HEIGHT_PER_REGION_SIZE * region.size;
      return {
        x,
        y,
        confidence: isInFrame ? calculateSigmoid(readValue(ROW.visibility)) : 0,
        isInFrame,
      };
    }

    const { hipCenter, top } = mapValues(REGION_LANDMARK_INDICES, readLandmark);
    return {
      pose: mapValues(LANDMARK_INDICES, readLandmark),
      region: createBodyRegion(hipCenter, top),
    };
  };
}
