import { z } from 'zod';
import {
  ANALYSIS_STAGES,
  analysisProgressSchema,
  cameraAngleSchema,
  checkpointScoresSchema,
  CLIP_LIMITS,
  failureReasonSchema,
  formAnalysisSchema,
} from '../formAnalysis';
import { visiblePoseSchema } from '../formReplay';
import { defineEndpoint, MAX_CHUNK_BYTES } from './endpoint';
import { BOW_TYPES, HANDEDNESS_VALUES } from './entities/profile';
import { emptySchema, idSchema, timestampSchema } from './primitives';

export const FORM_ACCOUNT_LIMITS = {
  maxClipCount: 2000,
  /** Of the uploaded files. */
  maxStoredGigabytes: 20,
  /** Clips that are uploading, queued or being analysed. */
  maxUnfinishedCount: 10,
} as const;

export const FORM_SESSION_STATUSES = [
  'uploading',
  'analysing',
  'ready',
  'failed',
] as const;

const newFormSessionSchema = z.object({
  /** Chosen by the phone, so that a repeated request creates nothing. */
  id: idSchema,
  angle: cameraAngleSchema,
  handedness: z.enum(HANDEDNESS_VALUES),
  bowType: z.enum(BOW_TYPES),
  sizeBytes: z.int().min(1).max(CLIP_LIMITS.maxSizeBytes),
});

const jobProgressSchema = analysisProgressSchema.extend({
  stage: z.enum(['queued', ...ANALYSIS_STAGES, 'preparingReplay']),
});

const reportSummarySchema = z.object({
  analysedAt: timestampSchema,
  scores: checkpointScoresSchema,
  /** Whether no shot of the clip has a hold. */
  isSnapShot: z.boolean(),
  /** The first shot at full draw. */
  anchorPose: visiblePoseSchema,
});

const formSessionSchema = newFormSessionSchema.extend({
  ownerId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(FORM_SESSION_STATUSES),
  /** The replay, relative to the API and signed for the caller for 15 minutes. Null without a report. */
  videoUrl: z.string().startsWith('/').nullable(),
  receivedBytes: z.int(),
  /** Set while the status is `analysing`. */
  progress: jobProgressSchema.nullable(),
  /** Set while the status is `failed`. */
  failureReason: failureReasonSchema.nullable(),
  /** Set once a report exists. It remains during a rescore, and if one fails. */
  summary: reportSummarySchema.nullable(),
});

const historyEntrySchema = reportSummarySchema.extend({
  sessionId: idSchema,
  createdAt: timestampSchema,
});

const formReportSchema = formAnalysisSchema.extend({
  sessionId: idSchema,
  /** Earlier clips with the same angle and handedness, oldest first. */
  history: z.array(historyEntrySchema),
});

export type NewFormSession = z.infer<typeof newFormSessionSchema>;
export type JobProgress = z.infer<typeof jobProgressSchema>;
export type FormSession = z.infer<typeof formSessionSchema>;
export type FormReport = z.infer<typeof formReportSchema>;

export const formSessionParamsSchema = z.object({ id: idSchema });

export const createFormSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/form-sessions',
  summary: 'Create a form session, or return the one that has this id',
  isPremium: true,
  body: newFormSessionSchema,
  response: formSessionSchema,
});

export const uploadVideoChunkEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/form-sessions/:id/video',
  summary:
    'Store an application/octet-stream chunk at its Content-Range. The last one starts the analysis',
  isPremium: true,
  maxBodyBytes: MAX_CHUNK_BYTES,
  params: formSessionParamsSchema,
  response: formSessionSchema,
});

export const listFormSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/form-sessions',
  summary: "List an archer's form sessions, newest first",
  query: z.object({
    /** The caller by default. */
    archerId: idSchema.optional(),
    cursor: z.coerce.number().int().min(0).optional(),
  }),
  response: z.object({
    sessions: z.array(formSessionSchema),
    nextCursor: z.int().nullable(),
  }),
});

export const getFormSessionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/form-sessions/:id',
  summary: "Read a form session's status and progress",
  params: formSessionParamsSchema,
  response: formSessionSchema,
});

export const getFormReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/form-sessions/:id/report',
  summary: "Read a form session's report",
  params: formSessionParamsSchema,
  response: formReportSchema,
});

export const retryAnalysisEndpoint = defineEndpoint({
  method: 'POST',
  path: '/form-sessions/:id/retry',
  summary: 'Queue a failed analysis again',
  isPremium: true,
  params: formSessionParamsSchema,
  body: emptySchema,
  response: formSessionSchema,
});

export const moveReleaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/form-sessions/:id/rescore',
  summary: "Move one shot's release and score the clip again",
  isPremium: true,
  params: formSessionParamsSchema,
  body: z.object({
    shotIndex: z.int().min(0),
    releaseTimeSeconds: z.number(),
  }),
  response: formSessionSchema,
});

export const deleteFormSessionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/form-sessions/:id',
  summary: 'Delete a form session with its videos and report, if it exists',
  params: formSessionParamsSchema,
  response: emptySchema,
});
