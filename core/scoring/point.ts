import { meanBy } from 'es-toolkit';

/** A position in radii of the full face, from its centre, with x to the right and y upward. */
export interface Point {
  x: number;
  y: number;
}

/** The position of an arrow, which is null when it was entered on the keypad. */
export interface OptionalPosition {
  x: number | null;
  y: number | null;
}

export function hasPosition<T extends OptionalPosition>(
  arrow: T,
): arrow is T & Point {
  return arrow.x !== null && arrow.y !== null;
}

/**
 * The distance from the centre, rounded to 12 decimals so that a point exactly on a
 * line, such as (0.18, 0.24), compares equal to that line's radius.
 */
export function calculateRadius({ x, y }: Point): number {
  return Math.round(Math.hypot(x, y) * 1e12) / 1e12;
}

export function calculateCentroid(points: readonly Point[]): Point {
  return {
    x: meanBy(points, point => point.x),
    y: meanBy(points, point => point.y),
  };
}
