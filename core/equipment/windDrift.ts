import { round } from 'es-toolkit';
import { SCORING_RINGS, type ScoringSystem } from '../scoring';

/** Centimetres of drift per metre of distance, per m/s of crosswind. */
export const DEFAULT_WIND_FACTOR = 0.11;

const DRIFT_DECIMALS = 9;

export interface WindFace {
  faceDiameterCm: number;
  scoringSystem: ScoringSystem;
}

interface WindInput extends WindFace {
  distanceM: number;
  speedMps: number;
  /** Where the wind comes from: 12 is the target, and 3 is the archer's right. */
  clockHour: number;
  windFactor: number | null;
  cmPerClick: number | null;
}

/** Every value is signed, positive to the right. */
export interface WindCorrection {
  driftCm: number;
  /** The aiming point, in radii of the full face. */
  aimOffX: number;
  aimOffRings: number;
  /** The sight follows the arrows. Null without `cmPerClick`. */
  sightClicks: number | null;
}

/** The width of the outermost ring, in radii of the full face. */
function getRingWidth(scoringSystem: ScoringSystem): number {
  const [innerRadius = 0, outerRadius = 1] = SCORING_RINGS[scoringSystem]
    .slice(-2)
    .map(ring => ring.outerRadius);
  return outerRadius - innerRadius;
}

/** Rounds half away from zero, so that mirrored winds agree, and never returns -0. */
function roundSymmetrically(value: number, decimals: number): number {
  return Math.sign(value) * round(Math.abs(value), decimals) + 0;
}

export function calculateWindCorrection({
  distanceM,
  speedMps,
  clockHour,
  windFactor,
  cmPerClick,
  faceDiameterCm,
  scoringSystem,
}: WindInput): WindCorrection {
  const crosswindMps = speedMps * Math.sin((clockHour * Math.PI) / 6);
  const driftCm = roundSymmetrically(
    -crosswindMps * distanceM * (windFactor ?? DEFAULT_WIND_FACTOR),
    DRIFT_DECIMALS,
  );
  const aimOffX = roundSymmetrically(
    -driftCm / (faceDiameterCm / 2),
    DRIFT_DECIMALS,
  );
  return {
    driftCm,
    aimOffX,
    aimOffRings: aimOffX / getRingWidth(scoringSystem),
    sightClicks:
      cmPerClick === null ? null : roundSymmetrically(driftCm / cmPerClick, 0),
  };
}
