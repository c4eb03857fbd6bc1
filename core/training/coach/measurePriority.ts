import type { Priority } from '../topics';
import type { Evidence, Measurement } from './evidence';
import { measureFlyers } from './flyerMeasurements';
import { measureOffset, measureSpread } from './groupMeasurements';
import {
  measureForm,
  measureLowVolume,
  measureRisingVolume,
} from './guidelineMeasurements';
import { measurePressure } from './pressureMeasurement';
import { measureFatigue, measureSlowStart } from './scoreMeasurements';

/** Null if `evidence` lacks the records that `priority` is measured from. */
export function measurePriority(
  evidence: Evidence,
  priority: Priority,
): Measurement | null {
  switch (priority) {
    case 'offCentre':
      return measureOffset(evidence);
    case 'verticalSpread':
      return measureSpread(evidence, 'height');
    case 'horizontalSpread':
      return measureSpread(evidence, 'width');
    case 'flyers':
      return measureFlyers(evidence);
    case 'fatigue':
      return measureFatigue(evidence);
    case 'slowStart':
      return measureSlowStart(evidence);
    case 'pressure':
      return measurePressure(evidence);
    case 'lowVolume':
      return measureLowVolume(evidence);
    case 'risingVolume':
      return measureRisingVolume(evidence);
    default:
      return measureForm(evidence, priority);
  }
}
