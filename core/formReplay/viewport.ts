import { clamp } from 'es-toolkit';
import type { FormAnalysis, Vector } from '../formAnalysis';
import {
  getFullDrawTime,
  getPose,
  transformPose,
  type VisiblePose,
} from './pose';

/** Room for the head and the bow, as a fraction of the longer side of the keypoints' bounds. */
const MARGIN_FRACTION = 0.2;

interface Extent {
  width: number;
  height: number;
}

type Rectangle = Vector & Extent;

/** Maps a point of a picture to a view. */
export interface Viewport {
  scale: number;
  offset: Vector;
}

export function projectPoint(
  { scale, offset }: Viewport,
  { x, y }: Vector,
): Vector {
  return { x: offset.x + x * scale, y: offset.y + y * scale };
}

export function projectPose(
  viewport: Viewport,
  pose: VisiblePose,
): VisiblePose {
  return transformPose(pose, point => projectPoint(viewport, point));
}

/** The bounds of `points` with a margin. Null for fewer than two distinct points. */
export function calculateBounds(points: readonly Vector[]): Rectangle | null {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - x, Math.max(...ys) - y];
  const margin = Math.max(width, height) * MARGIN_FRACTION;
  if (margin <= 0) return null;
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** The part of the frame that holds the archer from full draw to follow-through. */
export function calculateArcherBounds(
  analysis: Pick<FormAnalysis, 'video' | 'keypoints' | 'shots'>,
): Rectangle | null {
  return calculateBounds(
    analysis.shots
      .flatMap(shot => [
        getFullDrawTime(shot),
        shot.followThroughEndTimeSeconds,
      ])
      .flatMap(timeSeconds => Object.values(getPose(analysis, timeSeconds))),
  );
}

/** Centres `frame`, or its `zoomRegion`, in `view`, leaving no more of the view empty than necessary. */
export function fitViewport(
  view: Extent,
  frame: Extent,
  zoomRegion: Rectangle | null = null,
): Viewport {
  const region = zoomRegion ?? { x: 0, y: 0, ...frame };
  const getFitScale = ({ width, height }: Extent) =>
    Math.min(view.width / width, view.height / height);
  const scale = Math.max(getFitScale(region), getFitScale(frame));

  function getOffset(axis: keyof Vector, side: keyof Extent) {
    const freeSpace = view[side] - frame[side] * scale;
    const center = region[axis] + region[side] / 2;
    return freeSpace > 0
      ? freeSpace / 2
      : clamp(view[side] / 2 - center * scale, freeSpace, 0);
  }

  return {
    scale,
    offset: { x: getOffset('x', 'width'), y: getOffset('y', 'height') },
  };
}
