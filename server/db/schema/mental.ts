import { isNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { PROGRAMME_STAGES } from '../../../core/mental/programme';
import { TOPICS } from '../../../core/mental/topics';
import type { Mood } from '../../../core/protocol/entities/mental';
import type { MentalMessage } from '../../../core/protocol/mentalChat';
import type { ChatState, Outcome } from '../../mentalCoaching/chatState';
import { isoTimestamp } from '../isoTimestamp';
import { createSyncColumns, createSyncIndexes } from '../syncColumns';
import { createAccountColumn } from './accounts';

export const journalEntries = pgTable(
  'journal_entries',
  {
    ...createSyncColumns(),
    date: date().notNull(),
    mood: integer().$type<Mood>().notNull(),
    text: text().notNull(),
    tags: text().array().notNull(),
    roundId: uuid(),
    createdAt: isoTimestamp().notNull(),
    revisionId: uuid().notNull(),
    parentRevisionId: uuid(),
    isConflictCopy: boolean().notNull(),
  },
  table => [
    ...createSyncIndexes(table),
    index().on(table.ownerId, table.roundId),
  ],
);

export const routines = pgTable(
  'routines',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    steps: text().array().notNull(),
  },
  createSyncIndexes,
);

export const programmeSessions = pgTable(
  'programme_sessions',
  {
    ...createSyncColumns(),
    stage: text({ enum: PROGRAMME_STAGES }).notNull(),
    wasControlled: boolean().notNull(),
    loggedAt: isoTimestamp().notNull(),
  },
  createSyncIndexes,
);

export const mentalConversations = pgTable(
  'mental_conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: createAccountColumn(),
    topic: text({ enum: TOPICS }),
    /** The start of the message that led to the first topic; null until the archer writes. */
    preview: text(),
    state: jsonb().$type<ChatState>().notNull(),
    /** The latest action suggested, which the next conversation asks about. */
    outcome: jsonb().$type<Outcome>(),
    /** Messages are always read with their conversation, so they share its row. */
    messages: jsonb().$type<MentalMessage[]>().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    index().on(table.ownerId, table.updatedAt),
    uniqueIndex().on(table.ownerId).where(isNull(table.preview)),
  ],
);
