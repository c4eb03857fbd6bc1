import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { TUNING_METHODS } from '../../../core/protocol/entities/garage';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import { DISTANCE_UNITS } from '../../../core/units';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';

export const bowSetups = pgTable(
  'bow_setups',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    bowType: text({ enum: BOW_TYPES }).notNull(),
    riser: text().notNull(),
    limbs: text().notNull(),
    arrowModel: text().notNull(),
    fletching: text().notNull(),
    hasFingerRelease: boolean().notNull(),
    hasGlassLimbs: boolean().notNull(),
    drawWeightLb: doublePrecision(),
    drawLengthIn: doublePrecision(),
    bowSpeedFps: integer(),
    braceHeightCm: doublePrecision(),
    tillerMm: doublePrecision(),
    nockingPointMm: doublePrecision(),
    arrowLengthIn: doublePrecision(),
    balancePointIn: doublePrecision(),
    pointGrain: integer(),
    spine: integer(),
    windFactor: doublePrecision(),
    cmPerClick: doublePrecision(),
    notes: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  createSyncIndexes,
);

export const garageSettings = pgTable(
  'garage_settings',
  { ...createSyncColumns(), defaultSetupId: uuid() },
  createSyncIndexes,
);

export const sightMarks = pgTable(
  'sight_marks',
  {
    ...createSyncColumns(),
    setupId: uuid().notNull(),
    distanceM: doublePrecision().notNull(),
    distanceUnit: text({ enum: DISTANCE_UNITS }).notNull(),
    mark: doublePrecision().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  createSyncIndexes,
);

export const tuningLogs = pgTable(
  'tuning_logs',
  {
    ...createSyncColumns(),
    setupId: uuid().notNull(),
    method: text({ enum: TUNING_METHODS }).notNull(),
    stepIndex: integer().notNull(),
    done: boolean().notNull(),
    note: text().notNull(),
  },
  createSyncIndexes,
);
