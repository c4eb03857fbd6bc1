import { clamp, round } from 'es-toolkit';
import { MAX_COORDINATE } from '../../../core/protocol/entities/end';
import type { Point } from '../../../core/scoring';
import type { Size } from '../useLayoutSize';

/** A ten-thousandth of a radius is 0.06 mm on the largest face. */
const COORDINATE_DECIMALS = 4;

/** A position in a view, in points from its top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

/** Maps face coordinates onto a view. */
export interface FaceViewport extends Size {
  /** The face position at the middle of the view. */
  center: Point;
  /** View points per face radius. */
  scale: number;
}

/** `viewRadius` is the distance, in face radii, from `center` to the nearest edge of the view. */
export function createFaceViewport(
  size: Size,
  viewRadius: number,
  center: Point = { x: 0, y: 0 },
): FaceViewport {
  return {
    ...size,
    center,
    scale: Math.min(size.width, size.height) / 2 / viewRadius,
  };
}

export function toViewPoint(
  { width, height, center, scale }: FaceViewport,
  { x, y }: Point,
): ViewPoint {
  return {
    x: width / 2 + (x - center.x) * scale,
    y: height / 2 - (y - center.y) * scale,
  };
}

function toStoredCoordinate(value: number): number {
  // Adding 0 turns -0 into 0.
  return (
    round(clamp(value, -MAX_COORDINATE, MAX_COORDINATE), COORDINATE_DECIMALS) +
    0
  );
}

export function toFacePoint(
  { width, height, center, scale }: FaceViewport,
  { x, y }: ViewPoint,
): Point {
  return {
    x: toStoredCoordinate(center.x + (x - width / 2) / scale),
    y: toStoredCoordinate(center.y - (y - height / 2) / scale),
  };
}
