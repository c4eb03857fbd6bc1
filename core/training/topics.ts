import { CHECKPOINTS } from '../formAnalysis';

/** What a deep-dive can name. The values are stored in reports and plans. */
export const PRIORITIES = [
  'offCentre',
  'verticalSpread',
  'horizontalSpread',
  'flyers',
  'fatigue',
  'slowStart',
  'pressure',
  'lowVolume',
  'risingVolume',
  ...CHECKPOINTS,
] as const;

export type Priority = (typeof PRIORITIES)[number];

/** A problem that drills address. */
export type DrillTopic = Priority | 'targetPanic' | 'focus';
