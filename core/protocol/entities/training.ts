import { z } from 'zod';
import { SKILLS } from '../../training/drills/drillDefinitions';
import { DRILL_IDS, type DrillId } from '../../training/drills/drillIds';
import { PRIORITIES } from '../../training/topics';
import {
  calendarDateSchema,
  createRangeSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { BOW_TYPES, LEVELS } from './profile';

export const PLAN_PHASES = ['base', 'build', 'competition', 'taper'] as const;
export const SESSION_STATUSES = ['pending', 'done', 'skipped'] as const;

export type PlanPhase = (typeof PLAN_PHASES)[number];

export const drillIdSchema = z.enum(DRILL_IDS);
export const prioritySchema = z.enum(PRIORITIES);

export const PLAN_ARROW_COUNT_RANGE = { min: 0, max: 5000 };

const arrowCountSchema = createRangeSchema(PLAN_ARROW_COUNT_RANGE).int();

export const planFieldsSchema = z.strictObject({
  bowType: z.enum(BOW_TYPES),
  level: z.enum(LEVELS),
  /** ISO weekdays: Monday is 1. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .refine(
      days => new Set(days).size === days.length,
      'weekdays must be unique',
    ),
  startDate: calendarDateSchema,
  eventDate: calendarDateSchema,
  /** The archer's weekly volume before the plan. */
  initialWeeklyArrowCount: arrowCountSchema,
  priority: prioritySchema.nullable(),
  createdAt: timestampSchema,
});

export type PlanFields = z.infer<typeof planFieldsSchema>;

const sessionFieldsSchema = z.strictObject({
  planId: idSchema,
  date: calendarDateSchema,
  status: z.enum(SESSION_STATUSES),
  /** The date that the planner chose, if the archer moved the session. */
  rescheduledFrom: calendarDateSchema.nullable(),
  phase: z.enum(PLAN_PHASES),
  isLightWeek: z.boolean(),
  skill: z.enum(SKILLS),
  priority: prioritySchema.nullable(),
  /** In shooting order, starting with a warm-up. */
  drillIds: z.array(drillIdSchema).max(10),
  /** The one of `drillIds` that was carried over from a missed session. */
  carriedDrillId: drillIdSchema.nullable(),
  arrowCount: arrowCountSchema,
});

export type SessionFields = z.infer<typeof sessionFieldsSchema>;

/** How a regeneration changed one session. */
export interface SessionChange {
  sessionId: string;
  date: string;
  /** Null for an added session. */
  previousArrowCount: number | null;
  /** Null for a removed session. */
  arrowCount: number | null;
  addedDrillIds: DrillId[];
}

/**
 * The planner's output is in client fields, so that a phone can return it after a database
 * restore. `server/sync/entities/training.ts` restricts what a phone may edit.
 */
export const trainingEntities = {
  plan: defineEntity({
    storageKey: 'plans',
    clientFields: planFieldsSchema,
    serverFields: {
      /** The length of `weekdays`. */
      daysPerWeek: 0,
      /** Whether a session or the priority changed after the last generation. */
      isOutdated: false,
      /** The archer's calendar date at the last generation. */
      generatedOn: null as string | null,
      /** The result of the last regeneration; null before the first. */
      changes: null as SessionChange[] | null,
    },
    isDeletable: true,
  }),
  planSession: defineEntity({
    storageKey: 'planSessions',
    clientFields: sessionFieldsSchema,
    serverFields: {},
    isDeletable: false,
    partitioning: { by: 'month', field: 'date' },
  }),
};

export type Plan = InferRecord<typeof trainingEntities.plan>;
export type PlanSession = InferRecord<typeof trainingEntities.planSession>;
