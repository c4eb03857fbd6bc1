import type { BowType } from '../../protocol/entities/profile';
import type { MeasurementNote, MeasureName } from '../result';

/** Most views foreshorten the shoulders, so their width is derived from the torso's length. */
const SHOULDER_WIDTH_PER_TORSO_LENGTH = 0.65;

type Reference = MeasurementNote['reference'];

/** The range of elite recurve archers, widened by the model's error and by accepted styles. */
const RECURVE_REFERENCES: Record<MeasureName, Reference> = {
  trunkLean: { min: -4, max: 4 },
  trunkTilt: { min: null, max: 6 },
  stanceWidth: { min: 0.7, max: 1.4 },
  bodySway: { min: null, max: 3 },
  anchorDistance: { min: null, max: 0.8 },
  anchorDrift: { min: null, max: 0.1 },
  drawElbowHeight: { min: -10, max: 15 },
  bowElbowAngle: { min: 165, max: null },
  shoulderTilt: { min: -10, max: 7 },
  bowHandDrift: { min: null, max: 0.15 },
  drawHandTravel: { min: 0.4, max: null },
  drawElbowTravel: { min: 0.35, max: null },
  headMovement: { min: null, max: 0.1 },
  bowArmDrop: { min: -4, max: 5 },
  postureChange: { min: null, max: 4 },
};

/** A release aid and a face anchor both shorten the recoil. A compound is shot with a softer elbow. */
const REFERENCES: Record<BowType, Record<MeasureName, Reference>> = {
  recurve: RECURVE_REFERENCES,
  barebow: {
    ...RECURVE_REFERENCES,
    drawHandTravel: { min: 0.25, max: null },
    drawElbowTravel: { min: 0.28, max: null },
  },
  compound: {
    ...RECURVE_REFERENCES,
    anchorDistance: { min: null, max: 1 },
    drawElbowHeight: { min: -10, max: 25 },
    bowElbowAngle: { min: 160, max: null },
    drawHandTravel: { min: 0.1, max: null },
    drawElbowTravel: { min: 0.1, max: null },
  },
};

export function getReference(
  measure: MeasureName,
  bowType: BowType,
): Reference {
  return REFERENCES[bowType][measure];
}

export function convertToShoulderWidths(torsoLengths: number): number {
  return torsoLengths / SHOULDER_WIDTH_PER_TORSO_LENGTH;
}
