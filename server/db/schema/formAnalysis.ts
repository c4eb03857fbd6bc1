import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  CAMERA_ANGLES,
  FAILURE_REASONS,
  type FormAnalysis,
  type Release,
} from '../../../core/formAnalysis';
import type { VisiblePose } from '../../../core/formReplay';
import {
  BOW_TYPES,
  HANDEDNESS_VALUES,
} from '../../../core/protocol/entities/profile';
import {
  FORM_SESSION_STATUSES,
  type JobProgress,
} from '../../../core/protocol/formSessions';
import { isoTimestamp } from '../isoTimestamp';
import { createAccountColumn } from './accounts';

export const formSessions = pgTable(
  'form_sessions',
  {
    id: uuid().primaryKey(),
    ownerId: createAccountColumn(),
    /** Orders sessions by creation, without ties. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    createdAt: isoTimestamp().notNull(),
    angle: text({ enum: CAMERA_ANGLES }).notNull(),
    handedness: text({ enum: HANDEDNESS_VALUES }).notNull(),
    bowType: text({ enum: BOW_TYPES }).notNull(),
    status: text({ enum: FORM_SESSION_STATUSES }).notNull(),
    sizeBytes: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    progress: json().$type<JobProgress>(),
    failureReason: text({ enum: FAILURE_REASONS }),
    /** Set once the archer has moved a release. They replace release detection. */
    releases: json().$type<Release[]>(),
    /** The only job that may write the result. Null unless the status is `analysing`. */
    jobId: text(),
    /** By the database's clock. */
    heartbeatAt: isoTimestamp(),
  },
  table => [index().on(table.ownerId, table.sequence), index().on(table.jobId)],
);

export const formReports = pgTable('form_reports', {
  sessionId: uuid()
    .primaryKey()
    .references(() => formSessions.id, { onDelete: 'cascade' }),
  analysedAt: isoTimestamp().notNull(),
  video: json().$type<FormAnalysis['video']>().notNull(),
  shots: json().$type<FormAnalysis['shots']>().notNull(),
  scores: json().$type<FormAnalysis['scores']>().notNull(),
  notes: json().$type<FormAnalysis['notes']>().notNull(),
  keypoints: json().$type<FormAnalysis['keypoints']>().notNull(),
  /** Derived from `keypoints`, so that a list reads none of them. */
  anchorPose: json().$type<VisiblePose>().notNull(),
});

export type FormSessionRow = typeof formSessions.$inferSelect;
