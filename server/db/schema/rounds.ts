import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Arrow } from '../../../core/protocol/entities/end';
import {
  INPUT_MODES,
  ROUND_STATUSES,
  ROUND_TYPES,
  type Round,
  type StageTally,
} from '../../../core/protocol/entities/round';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';

export const rounds = pgTable(
  'rounds',
  {
    ...createSyncColumns(),
    roundType: text({ enum: ROUND_TYPES }).notNull(),
    formatId: text(),
    name: text(),
    stages: jsonb().$type<Round['stages']>().notNull(),
    isIndoor: boolean().notNull(),
    setupId: uuid(),
    input: text({ enum: INPUT_MODES }).notNull(),
    status: text({ enum: ROUND_STATUSES }).notNull(),
    startedAt: isoTimestamp().notNull(),
    closedAt: isoTimestamp(),
    notes: text().notNull(),
    sightMoveArrowCounts: integer().array().notNull(),
    total: integer().notNull(),
    xCount: integer().notNull(),
    arrowCount: integer().notNull(),
    hitCount: integer().notNull(),
    isOverfull: boolean().notNull(),
    stageTallies: jsonb().$type<StageTally[]>().notNull(),
  },
  table => [
    ...createSyncIndexes(table),
    index().on(table.ownerId, table.startedAt),
  ],
);

export const ends = pgTable(
  'ends',
  {
    ...createSyncColumns(),
    /** No foreign key: an end may arrive before its round. */
    roundId: uuid().notNull(),
    index: integer().notNull(),
    distanceM: doublePrecision(),
    /** Arrows are always read and merged with their end, so they share its row. */
    arrows: jsonb().$type<Arrow[]>().notNull(),
    deletedArrowIds: uuid().array().notNull(),
  },
  table => [
    ...createSyncIndexes(table),
    index().on(table.ownerId, table.roundId),
  ],
);
