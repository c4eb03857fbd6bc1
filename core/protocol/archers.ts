import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { PERIODS, type Dashboard, type PlotAnalysis } from '../statistics';
import { defineEndpoint } from './endpoint';
import { arrowLogFieldsSchema } from './entities/dashboard';
import { endFieldsSchema } from './entities/end';
import { ROUND_TYPES, roundFieldsSchema } from './entities/round';
import { idSchema } from './primitives';

const MAX_PLOTTED_ROUND_COUNT = 500;

const stageTallySchema = z.object({
  endTotals: z.array(z.int()),
  endArrowCounts: z.array(z.int()),
  endSquareSums: z.array(z.int()),
  valueCounts: z.array(z.int()),
  coordinateSums: z.record(z.enum(['count', 'x', 'y', 'xx', 'yy']), z.number()),
});

export const roundSchema = z.object({
  ...roundFieldsSchema.shape,
  id: idSchema,
  version: z.int(),
  total: z.int(),
  xCount: z.int(),
  arrowCount: z.int(),
  hitCount: z.int(),
  isOverfull: z.boolean(),
  stageTallies: z.array(stageTallySchema),
});

export const scoredRoundSchema = z.object({
  round: roundSchema,
  ends: z.array(
    endFieldsSchema
      .pick({ index: true, arrows: true })
      .extend({ id: idSchema }),
  ),
});

export type ScoredRound = z.infer<typeof scoredRoundSchema>;

const archerParamsSchema = z.object({ archerId: idSchema });

export const listArcherRoundsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/archers/:archerId/rounds',
  summary: "List a page of a student's rounds, newest first",
  params: archerParamsSchema,
  query: z.object({ cursor: idSchema.optional() }),
  response: z.object({
    rounds: z.array(roundSchema),
    nextCursor: idSchema.nullable(),
  }),
});

export const getArcherRoundEndpoint = defineEndpoint({
  method: 'GET',
  path: '/archers/:archerId/rounds/:roundId',
  summary: "Read a student's round, or one that a friend shared",
  params: archerParamsSchema.extend({ roundId: idSchema }),
  response: scoredRoundSchema,
});

export const getArcherDashboardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/archers/:archerId/dashboard',
  summary: "Calculate a student's dashboard",
  params: archerParamsSchema,
  query: z.object({
    period: z.enum(PERIODS),
    setupId: idSchema.nullable().default(null),
    roundType: z
      .enum([...ROUND_TYPES, 'all'])
      .nullable()
      .default(null),
    formatKey: z.string().nullable().default(null),
    plottedRoundLimit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PLOTTED_ROUND_COUNT),
  }),
  response: z.object({
    dashboard: z.custom<Omit<Dashboard, 'weeks'>>(isPlainObject),
    plots: z.custom<PlotAnalysis>(isPlainObject),
    setups: z.array(z.object({ id: idSchema, name: z.string() })),
    /** The inputs of `calculateWeeklyVolume`, whose weeks follow the phone's time zone. */
    volume: z.object({
      rounds: z.array(roundSchema.pick({ startedAt: true, arrowCount: true })),
      arrowLogs: z.array(z.object(arrowLogFieldsSchema.shape)),
    }),
  }),
});
