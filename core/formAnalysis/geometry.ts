/** A position in an image, in one unit for both axes, with y downward. */
export interface Vector {
  x: number;
  y: number;
}

/** In pixels. */
export interface FrameSize {
  width: number;
  height: number;
}

export function subtractVectors(end: Vector, start: Vector): Vector {
  return { x: end.x - start.x, y: end.y - start.y };
}

export function calculateLength({ x, y }: Vector): number {
  return Math.hypot(x, y);
}

export function calculateDistance(first: Vector, second: Vector): number {
  return calculateLength(subtractVectors(first, second));
}

export function calculateMidpoint(first: Vector, second: Vector): Vector {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** The angle at `joint` in degrees, from 0 (folded) to 180 (straight). */
export function calculateJointAngle(
  first: Vector,
  joint: Vector,
  second: Vector,
): number {
  const a = subtractVectors(first, joint);
  const b = subtractVectors(second, joint);
  return Math.abs(
    convertToDegrees(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y)),
  );
}

/** Degrees by which `end` lies above the horizontal through `start`, from -90 to 90. */
export function calculateElevation(start: Vector, end: Vector): number {
  return convertToDegrees(
    Math.atan2(start.y - end.y, Math.abs(end.x - start.x)),
  );
}
