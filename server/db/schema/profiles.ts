import { pgTable, text } from 'drizzle-orm/pg-core';
import {
  BOW_TYPES,
  HANDEDNESS_VALUES,
  LEVELS,
  ROLES,
  UNIT_SYSTEMS,
} from '../../../core/protocol/entities/profile';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';

export const profiles = pgTable(
  'profiles',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    bowType: text({ enum: BOW_TYPES }).notNull(),
    level: text({ enum: LEVELS }).notNull(),
    handedness: text({ enum: HANDEDNESS_VALUES }).notNull(),
    role: text({ enum: ROLES }).notNull(),
    units: text({ enum: UNIT_SYSTEMS }).notNull(),
    premiumUntil: isoTimestamp(),
  },
  createSyncIndexes,
);
