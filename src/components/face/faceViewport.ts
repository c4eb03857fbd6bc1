import { clamp, round } from 'es-toolkit';
import { MAX_COORDINATE } from '../../../core/protocol/entities/end';
import {
  getScoringRadius,
  hasPosition,
  type OptionalPosition,
  type Point,
  type ScoringSystem,
} from '../../../core/scoring';
import type { Size } from '../useLayoutSize';

/** A ten-thousandth of a radius is 0.06 mm on the largest face. */
const COORDINATE_DECIMALS = 4;

const FIT_MARGIN_FACTOR = 1.06;
/** Zooming in on a group stops at the gold. */
const MIN_FITTED_RADIUS = 0.2;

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

interface FitOptions {
  scoringSystem: ScoringSystem;
  arrows: readonly OptionalPosition[];
  /** Fits only the plotted arrows, not the whole face as well. */
  isZoomed: boolean;
}

/** A viewport, centred on the face, that shows every plotted arrow. */
export function createFittedViewport(
  size: Size,
  { scoringSystem, arrows, isZoomed }: FitOptions,
): FaceViewport {
  const points = arrows.filter(hasPosition);
  const viewRadius = points.reduce(
    (radius, { x, y }) => Math.max(radius, Math.abs(x), Math.abs(y)),
    isZoomed && points.length > 0
      ? MIN_FITTED_RADIUS
      : getScoringRadius(scoringSystem),
  );
  return createFaceViewport(size, viewRadius * FIT_MARGIN_FACTOR);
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
