import { pgTable, text } from 'drizzle-orm/pg-core';
import { BOW_TYPES } from '../../../core/protocol/entities/profile';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';

export const bowSetups = pgTable(
  'bow_setups',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    bowType: text({ enum: BOW_TYPES }).notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  createSyncIndexes,
);
