import { meanBy } from 'es-toolkit';
import {
  calculateCentroid,
  calculateRadius,
  hasPosition,
  type OptionalPosition,
  type Point,
} from './point';

/** Counter-clockwise from the positive x axis, 45° apart. */
const DIRECTIONS = [
  'right',
  'upRight',
  'up',
  'upLeft',
  'left',
  'downLeft',
  'down',
  'downRight',
] as const;

export type Direction = (typeof DIRECTIONS)[number];

/** The centroid offset, in face radii, above which a group has a bias. */
export const BIAS_THRESHOLD = 0.1;

export interface Grouping {
  centroid: Point;
  /** The mean distance to the centroid, in face radii. */
  spread: number;
  biasDirection: Direction | null;
}

/** The compass octant in which `point` lies. */
export function getDirection({ x, y }: Point): Direction {
  const octant = Math.round(Math.atan2(y, x) / (Math.PI / 4));
  return DIRECTIONS.at(octant) as Direction;
}

/** Returns null unless at least two of `arrows` have a position. */
export function calculateGrouping(
  arrows: readonly OptionalPosition[],
): Grouping | null {
  const points = arrows.filter(hasPosition);
  if (points.length < 2) return null;

  const centroid = calculateCentroid(points);
  return {
    centroid,
    spread: meanBy(points, ({ x, y }) =>
      Math.hypot(x - centroid.x, y - centroid.y),
    ),
    biasDirection:
      calculateRadius(centroid) > BIAS_THRESHOLD
        ? getDirection(centroid)
        : null,
  };
}
