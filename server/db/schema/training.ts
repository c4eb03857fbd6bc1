import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CoachReportBody } from '../../../core/protocol/coachReports';
import { BOW_TYPES, LEVELS } from '../../../core/protocol/entities/profile';
import {
  PLAN_PHASES,
  SESSION_STATUSES,
  type SessionChange,
} from '../../../core/protocol/entities/training';
import { PRIORITIES, SKILLS, type DrillId } from '../../../core/training';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';
import { createAccountColumn } from './accounts';

export const plans = pgTable(
  'plans',
  {
    ...createSyncColumns(),
    bowType: text({ enum: BOW_TYPES }).notNull(),
    level: text({ enum: LEVELS }).notNull(),
    daysPerWeek: integer().notNull(),
    weekdays: integer().array().notNull(),
    startDate: date().notNull(),
    eventDate: date().notNull(),
    initialWeeklyArrowCount: integer().notNull(),
    priority: text({ enum: PRIORITIES }),
    createdAt: isoTimestamp().notNull(),
    isOutdated: boolean().notNull(),
    generatedOn: date(),
    changes: jsonb().$type<SessionChange[]>(),
  },
  createSyncIndexes,
);

export const planSessions = pgTable(
  'plan_sessions',
  {
    ...createSyncColumns(),
    planId: uuid().notNull(),
    date: date().notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
    rescheduledFrom: date(),
    phase: text({ enum: PLAN_PHASES }).notNull(),
    isLightWeek: boolean().notNull(),
    skill: text({ enum: SKILLS }).notNull(),
    priority: text({ enum: PRIORITIES }),
    drillIds: uuid().array().$type<DrillId[]>().notNull(),
    carriedDrillId: uuid().$type<DrillId>(),
    arrowCount: integer().notNull(),
  },
  table => [...createSyncIndexes(table), index().on(table.ownerId, table.date)],
);

export const coachReports = pgTable(
  'coach_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createAccountColumn(),
    createdAt: isoTimestamp().notNull(),
    priority: text({ enum: PRIORITIES }),
    body: jsonb().$type<CoachReportBody>().notNull(),
  },
  table => [index().on(table.ownerId, table.createdAt)],
);
