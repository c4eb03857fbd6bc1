import { z } from 'zod';
import { PROGRAMME_STAGES } from '../../mental/programme';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';
import { nameSchema } from './profile';

export const MOODS = [1, 2, 3, 4, 5] as const;
export const MAX_TAG_COUNT = 12;
export const MAX_ROUTINE_STEP_COUNT = 30;
export const MAX_ROUTINE_STEP_LENGTH = 200;

export type Mood = (typeof MOODS)[number];

export const tagSchema = createTextSchema(40).min(1);
export const routineStepSchema = createTextSchema(MAX_ROUTINE_STEP_LENGTH).min(
  1,
);

export const journalEntryFieldsSchema = z.strictObject({
  date: calendarDateSchema,
  mood: z.literal(MOODS),
  text: createTextSchema(10_000),
  tags: z.array(tagSchema).max(MAX_TAG_COUNT),
  roundId: idSchema.nullable(),
  createdAt: timestampSchema,
  /** Random, and replaced whenever `text` changes. */
  revisionId: idSchema,
  /** The `revisionId` of the text that this one was edited from. */
  parentRevisionId: idSchema.nullable(),
});

export const routineFieldsSchema = z.strictObject({
  name: nameSchema,
  steps: z.array(routineStepSchema).min(1).max(MAX_ROUTINE_STEP_COUNT),
});

export const mentalEntities = {
  journalEntry: defineEntity({
    storageKey: 'journalEntries',
    clientFields: journalEntryFieldsSchema,
    serverFields: { isConflictCopy: false },
    isDeletable: true,
    partitioning: { by: 'month', field: 'date' },
    references: { roundId: { entity: 'round', onDelete: 'setNull' } },
  }),
  routine: defineEntity({
    storageKey: 'routines',
    clientFields: routineFieldsSchema,
    serverFields: {},
    isDeletable: true,
  }),
  programmeSession: defineEntity({
    storageKey: 'programmeSessions',
    clientFields: z.strictObject({
      stage: z.enum(PROGRAMME_STAGES),
      wasControlled: z.boolean(),
      loggedAt: timestampSchema,
    }),
    serverFields: {},
    isDeletable: true,
  }),
};

export type JournalEntry = InferRecord<typeof mentalEntities.journalEntry>;
export type Routine = InferRecord<typeof mentalEntities.routine>;
export type ProgrammeSession = InferRecord<
  typeof mentalEntities.programmeSession
>;
