import { isInRange } from '../isInRange';
import type { BowType } from '../protocol/entities/profile';
import type { NumberRange } from '../protocol/primitives';

// The figures of Easton's target arrow selection chart 301055-A, for carbon and A/C shafts.

export interface SpineRange {
  /** The stiffest spine, in thousandths of an inch of deflection. */
  minSpine: number;
  maxSpine: number;
}

export const CHART_LENGTH_RANGE_IN = { min: 21, max: 34 };

/** The highest draw weight of each row. The chart skips 20 lb recurve, which joins the first. */
const ROW_LIMITS_LB = {
  recurve: [20, 26, 31, 35, 39, 43, 47, 52, 57, 62, 67, 73],
  compound: [16, 23, 28, 34, 39, 44, 49, 54, 59, 64, 69, 76],
};

/** The chart is constant along its diagonals: a cell's index is its row plus its column. */
const SPINE_GROUPS: [minSpine: number, maxSpine: number][] = [
  [2000, 2000],
  [2000, 2000],
  [1800, 2000],
  [1700, 1800],
  [1400, 1750],
  [1200, 1450],
  [1050, 1250],
  [880, 1080],
  [750, 900],
  [700, 800],
  [625, 720],
  [600, 675],
  [570, 640],
  [500, 575],
  [450, 525],
  [400, 475],
  [370, 440],
  [340, 400],
  [310, 370],
  [300, 340],
  [250, 300],
  [200, 250],
  [200, 250],
  [200, 250],
  [150, 200],
];

function getRowLimitsLb(bowType: BowType): number[] {
  return ROW_LIMITS_LB[bowType === 'compound' ? 'compound' : 'recurve'];
}

export function getChartWeightRangeLb(bowType: BowType): NumberRange {
  return { min: 1, max: Math.max(...getRowLimitsLb(bowType)) };
}

/** Rounds `weightLb` and `lengthIn` half up to integers. Returns null outside the chart. */
export function readSpineChart(
  bowType: BowType,
  weightLb: number,
  lengthIn: number,
): SpineRange | null {
  const rowWeightLb = Math.round(weightLb);
  const columnLengthIn = Math.round(lengthIn);
  if (
    !isInRange(rowWeightLb, getChartWeightRangeLb(bowType)) ||
    !isInRange(columnLengthIn, CHART_LENGTH_RANGE_IN)
  ) {
    return null;
  }
  const rowIndex = getRowLimitsLb(bowType).findIndex(
    limitLb => rowWeightLb <= limitLb,
  );
  const group =
    SPINE_GROUPS[rowIndex + columnLengthIn - CHART_LENGTH_RANGE_IN.min];
  return group ? { minSpine: group[0], maxSpine: group[1] } : null;
}
