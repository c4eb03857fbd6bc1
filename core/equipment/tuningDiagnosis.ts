import type { TuningMethod } from '../protocol/entities/garage';
import type { Handedness } from '../protocol/entities/profile';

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
  handedness: Handedness;
  releaseType: ReleaseType;
}

// Each list starts with the cheapest and most reversible change.
const SPINE_ADJUSTMENTS = {
  stiff: ['increaseDrawWeight', 'useHeavierPoint', 'useWeakerShaft'],
  weak: ['decreaseDrawWeight', 'useLighterPoint', 'useStifferShaft'],
} as const;

export type TuningAdjustment =
  | (typeof SPINE_ADJUSTMENTS)['stiff' | 'weak'][number]
  | `${'raise' | 'lower'}${'NockingPoint' | 'Rest'}`
  | `${'soften' | 'stiffen'}Plunger`
  | `moveRest${'Left' | 'Right'}`
  | `check${'Clearance' | 'Tiller' | 'CamTiming' | 'Grip' | 'CamLean'}`;

export interface TuningFinding {
  cause:
    | 'nockHigh'
    | 'nockLow'
    | 'stiff'
    | 'weak'
    | 'restTooFarLeft'
    | 'restTooFarRight';
  /** In the order to try them. */
  adjustments: TuningAdjustment[];
}

// A bare shaft planes away from its tail, so it lands opposite to the side of a paper tear.

function diagnoseVertical({
  method,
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
        ? [nockAdjustment, 'checkClearance', 'checkTiller']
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
  const reaction = isTailLeft === (handedness === 'right') ? 'weak' : 'stiff';
  if (releaseType === 'fingers') {
    return {
      cause: reaction,
      adjustments: [
        reaction === 'weak' ? 'stiffenPlunger' : 'softenPlunger',
        'checkClearance',
        ...SPINE_ADJUSTMENTS[reaction],
      ],
    };
  }
  // A release aid barely bends the shaft sideways, so alignment precedes spine.
  return {
    cause: isTailLeft ? 'restTooFarLeft' : 'restTooFarRight',
    adjustments: [
      isTailLeft ? 'moveRestRight' : 'moveRestLeft',
      'checkGrip',
      'checkClearance',
      'checkCamLean',
      ...SPINE_ADJUSTMENTS[reaction],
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
