import { z } from 'zod';
import { checkpointScoresSchema } from '../formAnalysis';
import { defineEndpoint } from './endpoint';
import { BOW_TYPES } from './entities/profile';
import { stageSchema } from './entities/round';
import { drillIdSchema, prioritySchema } from './entities/training';
import { timeZoneSchema } from './plans';
import { idSchema, timestampSchema } from './primitives';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const chartSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('face'),
    stage: stageSchema,
    arrows: z.array(pointSchema),
    fit: z.object({
      center: pointSchema,
      sigmaX: z.number(),
      sigmaY: z.number(),
    }),
  }),
  z.object({
    kind: z.literal('values'),
    /** Best value first. */
    bins: z.array(
      z.object({ value: z.int(), arrowCount: z.int(), isFlyer: z.boolean() }),
    ),
  }),
  z.object({
    kind: z.literal('ends'),
    averages: z.array(z.number()),
    highlightedIndexes: z.array(z.int()),
  }),
  /** Oldest week first. */
  z.object({ kind: z.literal('weeks'), arrowCounts: z.array(z.int()) }),
  z.object({ kind: z.literal('form'), scores: checkpointScoresSchema }),
  z.object({
    kind: z.literal('matches'),
    practiceMean: z.number(),
    practiceArrowCount: z.int(),
    matchMean: z.number(),
    matchArrowCount: z.int(),
  }),
]);

const findingSchema = z.object({
  priority: prioritySchema,
  /** The points per round that fixing it would recover. */
  pointsPerRound: z.number(),
  /** `guideline` marks a finding that rests on a threshold instead of a statistical test. */
  confidence: z.enum(['high', 'moderate', 'guideline']),
  /** The archer's figure and the one that it is compared with. Lengths are in face radii. */
  observed: z.number(),
  reference: z.number(),
  chart: chartSchema,
});

const targetSchema = z.object({
  priority: prioritySchema,
  setAt: timestampSchema,
  initialValue: z.number(),
  initialStandardError: z.number(),
  targetValue: z.number(),
});

const followUpSchema = z.object({
  target: targetSchema,
  outcome: z.enum(['reached', 'improved', 'unchanged', 'worse', 'unmeasured']),
  /** From the records after `target.setAt`; null if `outcome` is `unmeasured`. */
  currentValue: z.number().nullable(),
});

const reportBodySchema = z.object({
  verdict: z.enum(['priority', 'noClearFault', 'tooLittleData']),
  roundCount: z.int(),
  arrowCount: z.int(),
  averageArrow: z.number().nullable(),
  consistency: z.number().nullable(),
  /** Most points first. The first is the priority. */
  findings: z.array(findingSchema),
  /** Shown when there are no findings. */
  overviewChart: chartSchema.nullable(),
  /** The bow that the advice and the drills are for. */
  bowType: z.enum(BOW_TYPES),
  drillIds: z.array(drillIdSchema),
  target: targetSchema.nullable(),
  followUp: followUpSchema.nullable(),
  /** For each priority whose target was reached, the time before which records no longer count. */
  cutoffs: z.partialRecord(prioritySchema, timestampSchema),
  missingEvidence: z.array(z.enum(['rounds', 'plottedArrows', 'formReport'])),
});

export type CoachChart = z.infer<typeof chartSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type CoachTarget = z.infer<typeof targetSchema>;
export type FollowUp = z.infer<typeof followUpSchema>;
export type CoachReportBody = z.infer<typeof reportBodySchema>;

export const createCoachReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/coach-reports',
  summary:
    'Run a deep-dive; returns the latest report if its result is unchanged',
  isPremium: true,
  body: timeZoneSchema,
  response: z.object({
    id: idSchema,
    createdAt: timestampSchema,
    priority: prioritySchema.nullable(),
    body: reportBodySchema,
  }),
});
