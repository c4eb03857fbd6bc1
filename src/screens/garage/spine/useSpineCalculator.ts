import {
  CHART_POINT_GRAIN,
  suggestSpineRange,
  type SpineInput,
} from '../../../../core/equipment';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import type { SetupValues } from '../../../data/garage/setupActions';
import { findInvalidMeasurement, getValidMeasurement } from '../measurements';
import { useSetupDraft } from '../useSetupDraft';

const INPUT_NAMES = [
  'drawWeightLb',
  'arrowLengthIn',
  'pointGrain',
  'bowSpeedFps',
] as const;

function getSpineInput(values: SetupValues): SpineInput | null {
  const { drawWeightLb, arrowLengthIn, pointGrain } = values;
  if (drawWeightLb === null || arrowLengthIn === null) return null;
  return {
    ...values,
    drawWeightLb,
    arrowLengthIn,
    pointGrain: pointGrain ?? CHART_POINT_GRAIN,
  };
}

export function useSpineCalculator(setup: BowSetup | null) {
  const draft = useSetupDraft(setup);
  const invalidName = findInvalidMeasurement(draft.values, INPUT_NAMES);
  const input = invalidName ? null : getSpineInput(draft.values);
  return {
    draft,
    input,
    invalidName,
    range: input && suggestSpineRange(input),
    ownSpine: getValidMeasurement(draft.values, 'spine'),
  };
}
