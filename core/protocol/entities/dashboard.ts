import { v5 as createNameUuid } from 'uuid';
import { z } from 'zod';
import { MAX_ARROW_VALUE } from '../../scoring/scoringSystems';
import {
  calendarDateSchema,
  createRangeSchema,
  createTextSchema,
} from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { MAX_ARROW_COUNT, MAX_END_COUNT } from './round';

const MAX_SCORE = MAX_ARROW_COUNT * MAX_ARROW_VALUE;
const MAX_STAGE_KEY_LENGTH = 80;

export const LOGGED_ARROW_COUNT_RANGE = { min: 1, max: 2000 };

const GOAL_ID_NAMESPACE = '7b0f6f0e-3c55-4b6d-9a57-1d3e8c2a64f1';

/** Derived from `formatKey`, so that two offline phones write the same record. */
export function getGoalId(formatKey: string): string {
  return createNameUuid(formatKey, GOAL_ID_NAMESPACE);
}

const goalFieldsSchema = z.strictObject({
  /** The `getFormatKey` of the rounds that the goal applies to. */
  formatKey: createTextSchema(MAX_END_COUNT * MAX_STAGE_KEY_LENGTH).min(1),
  score: z.int().min(1).max(MAX_SCORE),
});

export const arrowLogFieldsSchema = z.strictObject({
  date: calendarDateSchema,
  arrowCount: createRangeSchema(LOGGED_ARROW_COUNT_RANGE).int(),
});

export const dashboardEntities = {
  goal: defineEntity({
    storageKey: 'goals',
    clientFields: goalFieldsSchema,
    serverFields: {},
    isDeletable: true,
    deriveId: ({ formatKey }) => getGoalId(formatKey),
  }),
  /** Arrows that were shot without a score, such as blank-bale work. */
  arrowLog: defineEntity({
    storageKey: 'arrowLogs',
    clientFields: arrowLogFieldsSchema,
    serverFields: {},
    isDeletable: true,
    partitioning: { by: 'month', field: 'date' },
  }),
};

export type Goal = InferRecord<typeof dashboardEntities.goal>;
export type ArrowLog = InferRecord<typeof dashboardEntities.arrowLog>;
