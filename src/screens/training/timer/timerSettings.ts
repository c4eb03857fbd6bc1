import { z } from 'zod';
import { createRangeSchema } from '../../../../core/protocol/primitives';
import {
  DEFAULT_WALK_UP_SECONDS,
  PRESET_SECONDS_PER_ARROW,
  type EndTiming,
} from '../../../../core/training';
import type { StoredSettings } from '../../../data/storedSettings';

export const TIMER_PRESETS = [
  'standard',
  'extended',
  'long',
  'custom',
] as const;
export const LINE_ORDERS = ['single', 'abFirst', 'cdFirst'] as const;
export const SHOOTING_RANGE_SECONDS = { min: 5, max: 900 };
export const WALK_UP_RANGE_SECONDS = { min: 3, max: 60 };

export type LineOrder = (typeof LINE_ORDERS)[number];

/** AB and CD take turns to shoot first. */
export const NEXT_LINE_ORDERS: Record<LineOrder, LineOrder> = {
  single: 'single',
  abFirst: 'cdFirst',
  cdFirst: 'abFirst',
};

export type TimerSettings = StoredSettings['shotTimer'];

export const customTimesSchema = z.object({
  shootingSeconds: createRangeSchema(SHOOTING_RANGE_SECONDS).int(),
  walkUpSeconds: createRangeSchema(WALK_UP_RANGE_SECONDS).int(),
});

/** Null if the preset is `custom` and its times are invalid. */
export function getEndTiming(settings: TimerSettings): EndTiming | null {
  const { preset, arrowsPerEnd, lineOrder } = settings;
  const times =
    preset === 'custom'
      ? customTimesSchema.safeParse(settings).data
      : {
          shootingSeconds: PRESET_SECONDS_PER_ARROW[preset] * arrowsPerEnd,
          walkUpSeconds: DEFAULT_WALK_UP_SECONDS,
        };
  return times ? { ...times, lineCount: lineOrder === 'single' ? 1 : 2 } : null;
}
