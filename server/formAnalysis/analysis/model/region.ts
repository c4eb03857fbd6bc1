import { calculateDistance, type Vector } from '../../../../core/formAnalysis';

/** A square in a frame, in pixels, turned clockwise by `rotationRadians`. */
export interface Region {
  center: Vector;
  size: number;
  rotationRadians: number;
}

const REGION_SIZE_PER_BODY_RADIUS = 2.5;

/** The region that the landmark models expect. `top` is on the circle that encloses the body. */
export function createBodyRegion(hipCenter: Vector, top: Vector): Region {
  return {
    center: hipCenter,
    size: REGION_SIZE_PER_BODY_RADIUS * calculateDistance(hipCenter, top),
    rotationRadians: Math.atan2(top.x - hipCenter.x, hipCenter.y - top.y),
  };
}

/** Converts fractions of `region`, from its top left corner, to pixels of the frame. */
export function convertToFramePosition(
  { center, size, rotationRadians }: Region,
  x: number,
  y: number,
): Vector {
  const cosine = size * Math.cos(rotationRadians);
  const sine = size * Math.sin(rotationRadians);
  return {
    x: center.x + (x - 0.5) * cosine - (y - 0.5) * sine,
    y: center.y + (x - 0.5) * sine + (y - 0.5) * cosine,
  };
}
