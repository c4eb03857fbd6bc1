import { z } from 'zod';
import type { Handedness } from '../protocol/entities/profile';

/** Left and right are the archer's own. */
export const KEYPOINT_NAMES = [
  'nose',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type KeypointName = (typeof KEYPOINT_NAMES)[number];

/**
 * A keypoint with a lower `conf` is hidden or outside the frame. The model rates a hand that
 * holds a bow or a string as low as 0.2, even in clear view.
 */
export const MIN_KEYPOINT_CONFIDENCE = 0.1;

/** `x` and `y` are fractions of the upright frame, from its top left corner. */
const keypointSchema = z.object({
  name: z.enum(KEYPOINT_NAMES),
  x: z.number(),
  y: z.number(),
  conf: z.number(),
});

/** `t` is in seconds of the replay copy. `points` is empty while the archer is not in frame. */
const keypointFrameSchema = z.object({
  t: z.number(),
  points: z.array(keypointSchema),
});

/** Frames ascend by `t` and are densest around each release. */
export const keypointsSchema = z.object({
  frames: z.array(keypointFrameSchema),
});

type Keypoint = z.infer<typeof keypointSchema>;
export type KeypointFrame = z.infer<typeof keypointFrameSchema>;
export type Keypoints = z.infer<typeof keypointsSchema>;

export type BodySide = 'left' | 'right';

export function getArmSides(
  handedness: Handedness,
): Record<'bow' | 'draw', BodySide> {
  return { bow: handedness === 'right' ? 'left' : 'right', draw: handedness };
}

/** The pose at `timeSeconds`, linear between the two nearest frames. Empty if either is empty. */
export function interpolateKeypoints(
  frames: readonly KeypointFrame[],
  timeSeconds: number,
): Keypoint[] {
  const nextIndex = frames.findIndex(frame => frame.t >= timeSeconds);
  const next = frames[nextIndex];
  const previous = frames[nextIndex - 1];
  if (!next) return frames[frames.length - 1]?.points ?? [];
  if (!previous || next.t === timeSeconds) return next.points;
  const fraction = (timeSeconds - previous.t) / (next.t - previous.t);
  return previous.points.flatMap(({ name, x, y, conf }) => {
    const end = next.points.find(point => point.name === name);
    if (!end) return [];
    return {
      name,
      x: x + (end.x - x) * fraction,
      y: y + (end.y - y) * fraction,
      conf: Math.min(conf, end.conf),
    };
  });
}
