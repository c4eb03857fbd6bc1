import { mapValues } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { DISTANCE_UNITS } from '../../units';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  type NumberRange,
} from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { BOW_TYPES, nameSchema } from './profile';
import { DISTANCE_RANGE_M } from './round';

export const TUNING_METHODS = ['paper', 'bareShaft'] as const;
export type TuningMethod = (typeof TUNING_METHODS)[number];

export const SIGHT_MARK_RANGE = { min: -1000, max: 1000 };

export interface MeasurementRule extends NumberRange {
  isInteger?: boolean;
}

/** The numeric fields of a setup. Each is null until it is entered. */
export const MEASUREMENT_RULES = {
  drawWeightLb: { min: 5, max: 100 },
  drawLengthIn: { min: 12, max: 36 },
  /** The maker's rating of a compound. */
  bowSpeedFps: { min: 150, max: 400, isInteger: true },
  braceHeightCm: { min: 10, max: 30 },
  /** The string gap at the upper limb minus the gap at the lower limb. */
  tillerMm: { min: -25, max: 25 },
  /** The height above square. */
  nockingPointMm: { min: -15, max: 30 },
  /** From the nock throat to the end of the shaft. */
  arrowLengthIn: { min: 12, max: 36 },
  /** From the nock throat. */
  balancePointIn: { min: 4, max: 36 },
  pointGrain: { min: 20, max: 400, isInteger: true },
  /** The deflection in thousandths of an inch. */
  spine: { min: 100, max: 3000, isInteger: true },
  windFactor: { min: 0.01, max: 1 },
  cmPerClick: { min: 0.01, max: 20 },
} satisfies Record<string, MeasurementRule>;

export type MeasurementName = keyof typeof MEASUREMENT_RULES;

function createMeasurementSchema(rule: MeasurementRule) {
  const schema = createRangeSchema(rule);
  return (rule.isInteger ? schema.int() : schema).nullable();
}

const partNameSchema = createTextSchema(80);
export const MAX_NOTE_LENGTH = 2000;

export const bowSetupFieldsSchema = z.strictObject({
  name: nameSchema,
  bowType: z.enum(BOW_TYPES),
  riser: partNameSchema,
  limbs: partNameSchema,
  arrowModel: partNameSchema,
  fletching: partNameSchema,
  /** Ignored unless `bowType` is compound. */
  hasFingerRelease: z.boolean(),
  /** Wood and fibreglass, not carbon. Ignored if `bowType` is compound. */
  hasGlassLimbs: z.boolean(),
  ...mapValues(MEASUREMENT_RULES, createMeasurementSchema),
  notes: createTextSchema(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
});

export type BowSetupFields = z.infer<typeof bowSetupFieldsSchema>;

/** The optional fields of a new setup. */
export const BLANK_SETUP_FIELDS: Omit<
  BowSetupFields,
  'name' | 'bowType' | 'createdAt'
> = {
  riser: '',
  limbs: '',
  arrowModel: '',
  fletching: '',
  hasFingerRelease: false,
  hasGlassLimbs: false,
  ...mapValues(MEASUREMENT_RULES, () => null),
  notes: '',
};

export const sightMarkFieldsSchema = z.strictObject({
  setupId: idSchema,
  distanceM: createRangeSchema(DISTANCE_RANGE_M),
  /** The unit in which the distance was typed. */
  distanceUnit: z.enum(DISTANCE_UNITS),
  mark: createRangeSchema(SIGHT_MARK_RANGE),
  createdAt: timestampSchema,
});

/** Every phone writes this one record, so an account never has two default setups. */
export const GARAGE_SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

export interface TuningStepKey {
  setupId: string;
  method: TuningMethod;
  stepIndex: number;
}

export function getTuningLogId(key: TuningStepKey): string {
  return createNameBasedUuid(`${key.method}:${key.stepIndex}`, key.setupId);
}

const OWNING_SETUP = { entity: 'bowSetup', onDelete: 'cascade' } as const;

export const garageEntities = {
  bowSetup: defineEntity({
    storageKey: 'bowSetups',
    clientFields: bowSetupFieldsSchema,
    serverFields: {},
    isDeletable: true,
  }),
  garageSettings: defineEntity({
    storageKey: 'garageSettings',
    clientFields: z.strictObject({ defaultSetupId: idSchema.nullable() }),
    serverFields: {},
    isDeletable: false,
    deriveId: () => GARAGE_SETTINGS_ID,
    references: { defaultSetupId: { entity: 'bowSetup', onDelete: 'setNull' } },
  }),
  sightMark: defineEntity({
    storageKey: 'sightMarks',
    clientFields: sightMarkFieldsSchema,
    serverFields: {},
    isDeletable: true,
    references: { setupId: OWNING_SETUP },
  }),
  tuningLog: defineEntity({
    storageKey: 'tuningLogs',
    clientFields: z.strictObject({
      setupId: idSchema,
      method: z.enum(TUNING_METHODS),
      stepIndex: z.int().min(0).max(99),
      done: z.boolean(),
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    serverFields: {},
    isDeletable: true,
    references: { setupId: OWNING_SETUP },
    deriveId: getTuningLogId,
    mergeFields(current, patch) {
      const merged = { ...current, ...patch };
      // Two phones can each create a step's log; the initial values of one must erase nothing.
      const isCreation = patch.stepIndex !== undefined;
      return isCreation
        ? {
            ...merged,
            done: merged.done || current.done,
            note: merged.note || current.note,
          }
        : merged;
    },
  }),
};

export type BowSetup = InferRecord<typeof garageEntities.bowSetup>;
export type SightMark = InferRecord<typeof garageEntities.sightMark>;
export type TuningLog = InferRecord<typeof garageEntities.tuningLog>;
