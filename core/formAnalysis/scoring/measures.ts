import type { Checkpoint, MeasurementNote, MeasureName } from '../result';
import type { ShotPoses } from '../shotPoses';
import * as finish from './finishMeasures';
import * as hold from './holdMeasures';

interface Measure {
  checkpoint: Checkpoint;
  unit: MeasurementNote['unit'];
  /** The distance outside the reference, in `unit`, at which the score is 50. */
  halfScoreDistance: number;
  measureValue(shot: ShotPoses): number | null;
}

function defineAngle(
  checkpoint: Checkpoint,
  halfScoreDistance: number,
  measureValue: Measure['measureValue'],
): Measure {
  return { checkpoint, unit: 'degrees', halfScoreDistance, measureValue };
}

function defineLength(...parameters: Parameters<typeof defineAngle>): Measure {
  return { ...defineAngle(...parameters), unit: 'shoulderWidths' };
}

export const MEASURES: Record<MeasureName, Measure> = {
  trunkLean: defineAngle('stance', 5, hold.measureTrunkLean),
  trunkTilt: defineAngle('stance', 7, hold.measureTrunkTilt),
  stanceWidth: defineLength('stance', 0.4, hold.measureStanceWidth),
  bodySway: defineAngle('stance', 4, hold.measureBodySway),
  anchorDistance: defineLength('anchor', 0.25, hold.measureAnchorDistance),
  anchorDrift: defineLength('anchor', 0.15, hold.measureAnchorDrift),
  drawElbowHeight: defineAngle('anchor', 12, hold.measureDrawElbowHeight),
  bowElbowAngle: defineAngle('bowArm', 11, hold.measureBowElbowAngle),
  shoulderTilt: defineAngle('bowArm', 9, hold.measureShoulderTilt),
  bowHandDrift: defineLength('bowArm', 0.2, hold.measureBowHandDrift),
  drawHandTravel: defineLength('release', 0.22, finish.measureDrawHandTravel),
  drawElbowTravel: defineLength('release', 0.18, finish.measureDrawElbowTravel),
  headMovement: defineLength('release', 0.14, finish.measureHeadMovement),
  bowArmDrop: defineAngle('followThrough', 7, finish.measureBowArmDrop),
  postureChange: defineAngle('followThrough', 6, finish.measurePostureChange),
};

/** These replace a measure of the chest side in other views, and reveal fewer faults. */
export const SUBSTITUTE_MEASURES: readonly MeasureName[] = [
  'trunkTilt',
  'bowHandDrift',
  'drawElbowTravel',
];

/** These need a hold, whatever the view. */
export const HOLD_MEASURES: readonly MeasureName[] = [
  'bodySway',
  'anchorDrift',
  'bowHandDrift',
];

/** These refine a checkpoint's score, but say too little to give one by themselves. */
export const SUPPORTING_MEASURES: readonly MeasureName[] = [
  'bodySway',
  'shoulderTilt',
  'headMovement',
];
