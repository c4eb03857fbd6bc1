import type { TuningMethod } from '../protocol/entities/garage';
import type { BowType, Handedness } from '../protocol/entities/profile';

export const RELEASE_TYPES = ['fingers', 'releaseAid'] as const;
export type ReleaseType = (typeof RELEASE_TYPES)[number];

/**
 * As the archer sees it: the fletching's tear relative to the point's hole, or the bare
 * shaft relative to the fletched group.
 */
export interface TuningObservation {
  vertical: 'high' | 'level' | 'low';
  horizontal: 'left' | 'center' | 'right';
}

interface TuningInput extends TuningObservation {
  method: TuningMethod;
  bowType: BowType;
  handedness: Handedness;
  releaseType: ReleaseType;
}

// Each list starts with the cheapest and most reversible change.
const SPINE_ADJUSTMENTS = {
  stiff: [
    'softenPlunger',
    'checkClearance',
    'increaseDrawWeight',
    'useHeavierPoint',
    'useWeakerShaft',
  ],
  weak: [
    'stiffenPlunger',
    'checkClearance',
    'decreaseDrawWeight',
    'useLighterPoint',
    'useStifferShaft',
  ],
} as const;

type TuningAdjustment =
  | (typeof SPINE_ADJUSTMENTS)['stiff' | 'weak'][number]
  | `${'raise' | 'lower'}${'NockingPoint' | 'Rest'}`
  | `moveRest${'Left' | 'Right'}`
  | `check${'Clearance' | 'Tiller' | 'CamTiming' | 'Grip' | 'CamLean' | 'Spine'}`;

export interface TuningFinding {
  cause: 'nockHigh' | 'nockLow' | 'stiff' | 'weak' | 'restMisaligned';
  /** In the order to try them. */
  adjustments: readonly TuningAdjustment[];
}

// A bare shaft planes away from its tail, so it lands opposite to the side of a paper tear.

function diagnoseVertical({
  method,
  bowType,
  vertical,
  releaseType,
}: TuningInput): TuningFinding {
  const isTailHigh = (vertical === 'high') === (method === 'paper');
  const cause = isTailHigh ? 'nockHigh' : 'nockLow';
  const nockAdjustment = isTailHigh ? 'lowerNockingPoint' : 'raiseNockingPoint';
  const restAdjustment = isTailHigh ? 'raiseRest' : 'lowerRest';
  return {
    cause,
    adjustments:
      releaseType === 'fingers'
        ? [
            nockAdjustment,
            'checkClearance',
            bowType === 'compound' ? 'checkCamTiming' : 'checkTiller',
          ]
        : [nockAdjustment, restAdjustment, 'checkClearance', 'checkCamTiming'],
  };
}

function diagnoseHorizontal({
  method,
  horizontal,
  handedness,
  releaseType,
}: TuningInput): TuningFinding {
  const isTailLeft = (horizontal === 'left') === (method === 'paper');
  if (releaseType === 'fingers') {
    const cause = isTailLeft === (handedness === 'right') ? 'weak' : 'stiff';
    return { cause, adjustments: SPINE_ADJUSTMENTS[cause] };
  }
  // A release aid bends the shaft vertically, so the side does not distinguish stiff from weak.
  return {
    cause: 'restMisaligned',
    adjustments: [
      isTailLeft ? 'moveRestRight' : 'moveRestLeft',
      'checkGrip',
      'checkClearance',
      'checkCamLean',
      'checkSpine',
    ],
  };
}

/** The findings in the order to correct them, vertical first. Empty for a tuned bow. */
export function diagnoseTuning(input: TuningInput): TuningFinding[] {
  return [
    ...(input.vertical === 'level' ? [] : [diagnoseVertical(input)]),
    ...(input.horizontal === 'center' ? [] : [diagnoseHorizontal(input)]),
  ];
}
