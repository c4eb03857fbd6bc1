import { range, sumBy } from 'es-toolkit';
import { calculateDistance, type Vector } from '../../../../core/formAnalysis';
import { getElement } from '../../../../core/getElement';
import type { VideoFrame } from '../video/decodeVideo';
import { loadModel } from './loadModel';
import {
  convertToFramePosition,
  createBodyRegion,
  type Region,
} from './region';
import { calculateSigmoid } from './sigmoid';

const INPUT_SIZE = 224;
const MIN_PROBABILITY = 0.3;

// Offsets in an anchor's output row.
const ROW = { face: 0, faceWidth: 2, hipCenter: 4, top: 6, length: 12 };

const ANCHORS = [
  { stride: 8, anchorsPerCell: 2 },
  { stride: 16, anchorsPerCell: 2 },
  { stride: 32, anchorsPerCell: 6 },
].flatMap(({ stride, anchorsPerCell }) => {
  const centers = range(stride / 2, INPUT_SIZE, stride);
  return centers.flatMap(y =>
    centers.flatMap(x => range(anchorsPerCell).map(() => ({ x, y }))),
  );
});

interface Detection {
  probability: number;
  face: Vector;
  faceWidth: number;
  hipCenter: Vector;
  top: Vector;
}

export interface Person {
  face: Vector;
  region: Region;
}

/** Finds the people inside `searchRegion`, the most probable first. */
export type DetectPeople = (
  frame: VideoFrame,
  searchRegion: Region,
) => Promise<Person[]>;

/** Weighted non-maximum suppression: the detections of one face are averaged. */
function mergeDetections(detections: Detection[]): Person[] {
  const clusters: [Detection, ...Detection[]][] = [];
  for (const detection of detections.toSorted(
    (a, b) => b.probability - a.probability,
  )) {
    const cluster = clusters.find(
      ([best]) =>
        calculateDistance(best.face, detection.face) < best.faceWidth / 2,
    );
    if (cluster) cluster.push(detection);
    else clusters.push([detection]);
  }
  return clusters.map(cluster => {
    const totalWeight = sumBy(cluster, member => member.probability);
    const averagePoint = (name: 'face' | 'hipCenter' | 'top') => ({
      x:
        sumBy(cluster, member => member[name].x * member.probability) /
        totalWeight,
      y:
        sumBy(cluster, member => member[name].y * member.probability) /
        totalWeight,
    });
    return {
      face: averagePoint('face'),
      region: createBodyRegion(averagePoint('hipCenter'), averagePoint('top')),
    };
  });
}

export async function loadPersonDetector(): Promise<DetectPeople> {
  const runModel = await loadModel({
    fileName: 'pose_solution_packed_assets.data',
    inputSize: INPUT_SIZE,
    blackLevel: -1,
    threadCount: 1,
    outputIndices: { rows: 0, logits: 1 },
  });

  return async (frame, searchRegion) => {
    const { rows, logits } = await runModel(frame, searchRegion);
    const detections = ANCHORS.flatMap((anchor, index) => {
      const probability = calculateSigmoid(getElement(logits, index));
      if (probability < MIN_PROBABILITY) return [];
      const readValue = (offset: number) =>
        getElement(rows, index * ROW.length + offset);
      const readPoint = (offset: number) =>
        convertToFramePosition(
          searchRegion,
          (anchor.x + readValue(offset)) / INPUT_SIZE,
          (anchor.y + readValue(offset + 1)) / INPUT_SIZE,
        );
      return {
        probability,
        face: readPoint(ROW.face),
        faceWidth: (readValue(ROW.faceWidth) / INPUT_SIZE) * searchRegion.size,
        hipCenter: readPoint(ROW.hipCenter),
        top: readPoint(ROW.top),
      };
    });
    return mergeDetections(detections);
  };
}
