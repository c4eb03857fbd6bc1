import {
  calculateRadius,
  isSameArrowValue,
  type ArrowValue,
  type Point,
} from '../scoring';
import type { MatchTarget } from './matchFormats';
import { findLeadingSide, type BySide, type Side } from './sides';

/** `position` and `radius` are set only on a shoot-off arrow that has been measured. */
export interface MatchArrow extends ArrowValue {
  position?: Point;
  /** The distance from the centre, in face radii. */
  radius?: number;
}

export type ShootOff = BySide<MatchArrow>;

function isMeasured({ a, b }: ShootOff): boolean {
  return typeof a.radius === 'number' && typeof b.radius === 'number';
}

/** Two misses have no position on the face, so they are shot again. */
export function needsMeasurement(shootOff: ShootOff): boolean {
  const { a, b } = shootOff;
  return isSameArrowValue(a, b) && a.value > 0 && !isMeasured(shootOff);
}

/** Compares value, then X, then distance from the centre. */
export function findShootOffWinner(shootOff: ShootOff): Side | null {
  return findLeadingSide(
    shootOff,
    arrow => arrow.value,
    arrow => (arrow.isX ? 1 : 0),
    ({ radius = 0 }) => (isMeasured(shootOff) ? -radius : 0),
  );
}

export function getFaceRadiusMm({ faceDiameterCm }: MatchTarget): number {
  return (faceDiameterCm * 10) / 2;
}

/** The radius of `position`, rounded to a whole millimetre on the face of `target`. */
export function measureRadius(position: Point, target: MatchTarget): number {
  const faceRadiusMm = getFaceRadiusMm(target);
  return Math.round(calculateRadius(position) * faceRadiusMm) / faceRadiusMm;
}
