import { z } from 'zod';
import type { ClipTags } from './clip';
import { keypointsSchema } from './keypoints';

export const CHECKPOINTS = [
  'stance',
  'anchor',
  'bowArm',
  'release',
  'followThrough',
] as const;
export const checkpointSchema = z.enum(CHECKPOINTS);
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Faults of the server, after which the same clip may succeed. */
const TRANSIENT_FAILURE_REASONS = [
  'ffmpegMissing',
  'timeout',
  'crashed',
] as const;

export const FAILURE_REASONS = [
  'unreadableVideo',
  'fileTooLarge',
  'tooLong',
  'resolutionTooHigh',
  'noArcher',
  'archerOutOfFrame',
  'noShot',
  ...TRANSIENT_FAILURE_REASONS,
] as const;
export const failureReasonSchema = z.enum(FAILURE_REASONS);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export function isTransientFailure(reason: FailureReason): boolean {
  return TRANSIENT_FAILURE_REASONS.some(transient => transient === reason);
}

export const ANALYSIS_STAGES = ['reading', 'tracking', 'measuring'] as const;

export const analysisProgressSchema = z.object({
  stage: z.enum(ANALYSIS_STAGES),
  /** Of the whole analysis. It never decreases. */
  fraction: z.number().min(0).max(1),
});
export type AnalysisProgress = z.infer<typeof analysisProgressSchema>;

/** Times are in seconds of the replay copy, and ascend in the order of the fields. */
export const shotSchema = z.object({
  drawTimeSeconds: z.number(),
  /** Null for a shot without a pause at full draw. */
  anchorTimeSeconds: z.number().nullable(),
  releaseTimeSeconds: z.number(),
  followThroughEndTimeSeconds: z.number(),
  isReleaseCertain: z.boolean(),
  /** Seconds of the replay per real second: above 1 in slow motion. */
  timeScale: z.number(),
});
export type Shot = z.infer<typeof shotSchema>;
export type Release = Pick<Shot, 'releaseTimeSeconds' | 'isReleaseCertain'>;

/** A score is null when the camera could not see the checkpoint. */
export const checkpointScoresSchema = z.record(
  checkpointSchema,
  z.int().min(0).max(100).nullable(),
);
export type CheckpointScores = z.infer<typeof checkpointScoresSchema>;

export const MEASURE_NAMES = [
  'trunkLean',
  'trunkTilt',
  'stanceWidth',
  'bodySway',
  'anchorDistance',
  'anchorDrift',
  'drawElbowHeight',
  'bowElbowAngle',
  'shoulderTilt',
  'bowHandDrift',
  'drawHandTravel',
  'drawElbowTravel',
  'headMovement',
  'bowArmDrop',
  'postureChange',
] as const;
export type MeasureName = (typeof MEASURE_NAMES)[number];

const measurementNoteSchema = z.object({
  kind: z.literal('measurement'),
  checkpoint: checkpointSchema,
  measure: z.enum(MEASURE_NAMES),
  unit: z.enum(['degrees', 'shoulderWidths']),
  /** The median over the clip's shots. */
  value: z.number(),
  /** A null bound is open. */
  reference: z.object({
    min: z.number().nullable(),
    max: z.number().nullable(),
  }),
  verdict: z.enum(['good', 'low', 'high']),
});

const notVisibleNoteSchema = z.object({
  kind: z.literal('notVisible'),
  checkpoint: checkpointSchema,
  cause: z.enum(['hiddenFromCamera', 'feetHidden', 'noHold', 'clipEndsEarly']),
});

/** The checkpoint has a score, but from fewer measures than the chest side gives. */
const partlyVisibleNoteSchema = z.object({
  kind: z.literal('partlyVisible'),
  checkpoint: checkpointSchema,
  missingMeasures: z.array(z.enum(MEASURE_NAMES)),
});

export const formNoteSchema = z.discriminatedUnion('kind', [
  measurementNoteSchema,
  notVisibleNoteSchema,
  partlyVisibleNoteSchema,
]);
export type MeasurementNote = z.infer<typeof measurementNoteSchema>;
export type NotVisibleNote = z.infer<typeof notVisibleNoteSchema>;
export type FormNote = z.infer<typeof formNoteSchema>;

export const formAnalysisSchema = z.object({
  /** The upright frame, in pixels of the original. */
  video: z.object({
    width: z.number(),
    height: z.number(),
    durationSeconds: z.number(),
    /** Of the replay copy, in frames a second. */
    frameRate: z.number(),
  }),
  shots: z.array(shotSchema),
  scores: checkpointScoresSchema,
  /** In the order of `CHECKPOINTS`; within a checkpoint, the largest fault comes first. */
  notes: z.array(formNoteSchema),
  keypoints: keypointsSchema,
});
export type FormAnalysis = z.infer<typeof formAnalysisSchema>;

export interface AnalysedClip {
  analysis: FormAnalysis;
  /** As the clip shows them. */
  tags: ClipTags;
}

export type AnalysisResult =
  | ({ status: 'ready' } & AnalysedClip)
  | { status: 'failed'; failureReason: FailureReason };
