import {
  calculateElevation,
  calculateJointAngle,
  calculateMidpoint,
  getArmSides,
  type Vector,
} from '../formAnalysis';
import type { Handedness } from '../protocol/entities/profile';
import { getPose, type VisiblePose, type PoseTrack } from './pose';
import { includesTime, type TimeRange } from './timeline';

interface AngleMark {
  name: 'bowElbow' | 'drawForearm' | 'trunk';
  position: Vector;
  /** Inside the bow elbow, of the forearm above level, or of the trunk from upright. */
  degrees: number;
}

/** The angles, as they appear in the picture, whose keypoints are visible. */
export function listAngleMarks(
  pose: VisiblePose,
  handedness: Handedness,
): AngleMark[] {
  const { bow, draw } = getArmSides(handedness);
  const { leftShoulder, rightShoulder, leftHip, rightHip } = pose;
  const bowShoulder = pose[`${bow}Shoulder`];
  const [bowElbow, bowWrist] = [pose[`${bow}Elbow`], pose[`${bow}Wrist`]];
  const [drawElbow, drawWrist] = [pose[`${draw}Elbow`], pose[`${draw}Wrist`]];
  const marks: AngleMark[] = [];
  if (bowShoulder && bowElbow && bowWrist) {
    const degrees = calculateJointAngle(bowShoulder, bowElbow, bowWrist);
    marks.push({ name: 'bowElbow', position: bowElbow, degrees });
  }
  if (drawElbow && drawWrist) {
    const degrees = calculateElevation(drawWrist, drawElbow);
    marks.push({ name: 'drawForearm', position: drawElbow, degrees });
  }
  if (leftShoulder && rightShoulder && leftHip && rightHip) {
    const pelvis = calculateMidpoint(leftHip, rightHip);
    const neck = calculateMidpoint(leftShoulder, rightShoulder);
    const degrees = 90 - calculateElevation(pelvis, neck);
    marks.push({ name: 'trunk', position: pelvis, degrees });
  }
  return marks;
}

type HandPath = (Vector & { timeSeconds: number })[];

/** The visible positions of each wrist during `range`. */
export function traceHandPaths(track: PoseTrack, range: TimeRange): HandPath[] {
  const samples = track.keypoints.frames
    .filter(({ t }) => includesTime(range, t))
    .map(({ t }) => ({ timeSeconds: t, pose: getPose(track, t) }));
  return (['leftWrist', 'rightWrist'] as const).map(name =>
    samples.flatMap(({ timeSeconds, pose: { [name]: point } }) =>
      point ? { ...point, timeSeconds } : [],
    ),
  );
}
