import type { BowSetupFields } from '../../core/protocol/entities/garage';
import type { BowType } from '../../core/protocol/entities/profile';

interface DemoSetup {
  fields: Partial<BowSetupFields>;
  /** Marks by distance, in the profile's distance unit. */
  marks: Record<number, number>;
}

export const DEMO_SETUPS: Record<BowType, DemoSetup> = {
  recurve: {
    fields: {
      riser: '25 in aluminium',
      limbs: 'Medium carbon and foam',
      drawWeightLb: 38,
      drawLengthIn: 27.5,
      braceHeightCm: 22.5,
      tillerMm: 4,
      nockingPointMm: 9,
      arrowModel: 'Barrelled carbon and aluminium',
      arrowLengthIn: 28,
      balancePointIn: 17.9,
      pointGrain: 100,
      spine: 650,
      fletching: '45 mm curled vanes',
      cmPerClick: 0.5,
      notes: '18 strands, 24 twists. Medium button spring.',
    },
    marks: { 18: 1.9, 30: 3.2, 50: 5.8, 60: 7.3, 70: 8.9 },
  },
  compound: {
    fields: {
      drawWeightLb: 56,
      drawLengthIn: 29,
      bowSpeedFps: 318,
      braceHeightCm: 17.78,
      arrowModel: '4 mm carbon',
      arrowLengthIn: 28,
      pointGrain: 120,
      spine: 400,
    },
    marks: { 20: 15, 30: 21.5, 40: 29.5, 60: 47.5 },
  },
  barebow: {
    fields: { drawWeightLb: 24, hasGlassLimbs: true, tillerMm: -2 },
    marks: {},
  },
};
