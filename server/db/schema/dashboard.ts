import { date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';

export const goals = pgTable(
  'goals',
  {
    ...createSyncColumns(),
    formatKey: text().notNull(),
    score: integer().notNull(),
  },
  createSyncIndexes,
);

export const arrowLogs = pgTable(
  'arrow_logs',
  {
    ...createSyncColumns(),
    date: date().notNull(),
    arrowCount: integer().notNull(),
  },
  createSyncIndexes,
);
