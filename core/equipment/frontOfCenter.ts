import { round } from 'es-toolkit';

export const USUAL_FOC_RANGE_PERCENT = { min: 7, max: 20 };

export interface FrontOfCenter {
  /** Rounded to 1 decimal, so that `rating` agrees with the displayed figure. */
  percent: number;
  /** `negative` almost always means that `balancePoint` was measured from the wrong end. */
  rating: 'negative' | 'low' | 'usual' | 'high';
}

/**
 * Both lengths are measured from the nock throat, in the same unit.
 * Returns null unless `balancePoint` lies on the arrow.
 */
export function calculateFrontOfCenter(
  arrowLength: number,
  balancePoint: number,
): FrontOfCenter | null {
  if (!(balancePoint > 0 && balancePoint < arrowLength)) return null;
  const percent = round(
    ((balancePoint - arrowLength / 2) / arrowLength) * 100,
    1,
  );
  if (percent < 0) return { percent, rating: 'negative' };
  if (percent < USUAL_FOC_RANGE_PERCENT.min) return { percent, rating: 'low' };
  return {
    percent,
    rating: percent > USUAL_FOC_RANGE_PERCENT.max ? 'high' : 'usual',
  };
}
