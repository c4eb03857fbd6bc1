import { round } from 'es-toolkit';
import type { BowType } from '../protocol/entities/profile';
import { readSpineChart, type SpineRange } from './spineChart';

export const CHART_POINT_GRAIN = 100;
const POINT_ADJUSTMENT_LB_PER_GRAIN = 3 / 25;
const FINGER_RELEASE_ADJUSTMENT_LB = 5;
const GLASS_LIMB_ADJUSTMENT_LB = -5;
const SPEED_ADJUSTMENTS = [
  { maxSpeedFps: 275, adjustmentLb: -10 },
  { maxSpeedFps: 300, adjustmentLb: -5 },
  { maxSpeedFps: 320, adjustmentLb: 0 },
  { maxSpeedFps: 340, adjustmentLb: 5 },
  { maxSpeedFps: 350, adjustmentLb: 10 },
  { maxSpeedFps: Infinity, adjustmentLb: 15 },
];

export interface SpineInput {
  bowType: BowType;
  drawWeightLb: number;
  arrowLengthIn: number;
  pointGrain: number;
  /** Compound only. Without it, the chart's 301 to 320 fps applies. */
  bowSpeedFps?: number | null;
  /** Compound only. */
  hasFingerRelease?: boolean;
  /** Recurve and barebow only. */
  hasGlassLimbs?: boolean;
}

function getBowAdjustmentLb({
  bowType,
  bowSpeedFps,
  hasFingerRelease,
  hasGlassLimbs,
}: SpineInput): number {
  if (bowType !== 'compound')
    return hasGlassLimbs ? GLASS_LIMB_ADJUSTMENT_LB : 0;
  const speedRow = bowSpeedFps
    ? SPEED_ADJUSTMENTS.find(row => bowSpeedFps <= row.maxSpeedFps)
    : undefined;
  return (
    (speedRow?.adjustmentLb ?? 0) +
    (hasFingerRelease ? FINGER_RELEASE_ADJUSTMENT_LB : 0)
  );
}

/** The draw weight at which the chart is read, after the chart's adjustments. */
export function calculateChartWeightLb(input: SpineInput): number {
  const pointAdjustmentLb =
    (input.pointGrain - CHART_POINT_GRAIN) * POINT_ADJUSTMENT_LB_PER_GRAIN;
  return round(
    input.drawWeightLb + pointAdjustmentLb + getBowAdjustmentLb(input),
    6,
  );
}

/** Returns null outside the chart. */
export function suggestSpineRange(input: SpineInput): SpineRange | null {
  if (input.drawWeightLb <= 0 || input.pointGrain <= 0) return null;
  return readSpineChart(
    input.bowType,
    calculateChartWeightLb(input),
    input.arrowLengthIn,
  );
}

export function classifySpine(
  spine: number,
  { minSpine, maxSpine }: SpineRange,
): 'stiff' | 'matched' | 'weak' {
  if (spine < minSpine) return 'stiff';
  return spine > maxSpine ? 'weak' : 'matched';
}
