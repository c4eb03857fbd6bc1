import { z } from 'zod';
import {
  MATCH_FORMATS,
  MATCH_LENGTHS,
  MATCH_SCORING_SYSTEMS,
  MAX_MATCH_ARROW_VALUE,
  SIDES,
  TURN_KINDS,
} from '../matches';
import { DISTANCE_UNITS } from '../units';
import { defineEndpoint } from './endpoint';
import { DISTANCE_RANGE_M, FACE_DIAMETER_RANGE_CM } from './entities/round';
import { createRangeSchema, idSchema, timestampSchema } from './primitives';

export const OPPONENT_TYPES = ['ai', 'friend'] as const;
const ARENA_MODES = ['matchplay', 'qualification'] as const;
export const MATCH_STATUSES = [
  'waiting',
  'live',
  'finished',
  'abandoned',
] as const;
/** A `cancelled` match has no arrows and stays out of the history. */
export const FINISH_REASONS = [
  'decided',
  'conceded',
  'cancelled',
  'accountDeleted',
] as const;

export type OpponentType = (typeof OPPONENT_TYPES)[number];

const sideSchema = z.enum(SIDES);

function createBySideSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.object({ a: schema, b: schema });
}

const arrowsSchema = z
  .array(
    z
      .object({
        value: z.int().min(0).max(MAX_MATCH_ARROW_VALUE),
        isX: z.boolean(),
        position: z.object({ x: z.number(), y: z.number() }).optional(),
        /** Calculated by the server from `position`; ignored in a submission. */
        radius: z.number().optional(),
      })
      .refine(
        ({ isX, value }) => !isX || value === MAX_MATCH_ARROW_VALUE,
        'isX requires value 10',
      ),
  )
  .max(MATCH_LENGTHS.qualification.arrowsPerEnd);

export const matchTargetSchema = z.object({
  distanceM: createRangeSchema(DISTANCE_RANGE_M),
  distanceUnit: z.enum(DISTANCE_UNITS),
  faceDiameterCm: createRangeSchema(FACE_DIAMETER_RANGE_CM),
  scoringSystem: z.enum(MATCH_SCORING_SYSTEMS),
});

/** A match as one of its players may see it. The host is side `a`. */
export const matchSchema = z.object({
  id: idSchema,
  /** Increases with every change, so that a client can discard a stale copy. */
  version: z.int(),
  mode: z.enum([...ARENA_MODES, 'duel']),
  opponentType: z.enum(OPPONENT_TYPES),
  format: z.enum(MATCH_FORMATS),
  target: matchTargetSchema,
  hostId: idSchema.nullable(),
  /** The account of side `b`. */
  opponentId: idSchema.nullable(),
  /** Null for a side that has not joined, or whose account was deleted. */
  names: createBySideSchema(z.string().nullable()),
  aiRating: z.number().nullable(),
  roomCode: z.string().nullable(),
  rematchOfId: idSchema.nullable(),
  createdAt: timestampSchema,
  status: z.enum(MATCH_STATUSES),
  /** 0 unless `format` is `sets`. */
  setPointsA: z.int(),
  setPointsB: z.int(),
  winner: sideSchema.nullable(),
  finishReason: z.enum(FINISH_REASONS).nullable(),
  turns: z.array(
    createBySideSchema(arrowsSchema).extend({ kind: z.enum(TURN_KINDS) }),
  ),
  /** The first submission of the open turn. Only its own side receives `arrows`. */
  pendingSubmission: z
    .object({ side: sideSchema, arrows: arrowsSchema.nullable() })
    .nullable(),
  /** For a side that is away from a live duel, the time until the duel is abandoned. */
  remainingAwayMs: createBySideSchema(z.number().nullable()),
  resumeRequestedBy: sideSchema.nullable(),
});

export type Match = z.infer<typeof matchSchema>;

export const matchReferenceSchema = z.object({ matchId: idSchema });

export const submissionSchema = z.object({
  /** The number of locked turns that the sender has seen. It makes the submission idempotent. */
  turnIndex: z.int().min(0),
  arrows: arrowsSchema,
});

export type Submission = z.infer<typeof submissionSchema>;

export const listOpenMatchesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/open',
  summary: "List the caller's waiting and live matches, newest first",
  response: z.object({ matches: z.array(matchSchema) }),
});

export const listMatchHistoryEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/history',
  summary:
    "List a page of the caller's finished and abandoned matches, newest first",
  query: z.object({
    opponentType: z.enum(OPPONENT_TYPES),
    cursor: idSchema.optional(),
  }),
  response: z.object({
    matches: z.array(matchSchema),
    nextCursor: idSchema.nullable(),
  }),
});

export const getWinRecordEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/record',
  summary: "Count the caller's wins and losses",
  query: z.object({ opponentType: z.enum(OPPONENT_TYPES) }),
  response: z.object({ winCount: z.int(), lossCount: z.int() }),
});

export const getMatchEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:matchId',
  summary: "Read one of the caller's matches",
  params: matchReferenceSchema,
  response: matchSchema,
});

export const withdrawFromMatchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/matches/:matchId/withdrawal',
  summary: 'Concede a match, or cancel it if no end is locked',
  params: matchReferenceSchema,
  response: matchSchema,
});

export const requestRematchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/matches/:matchId/rematch',
  summary:
    "Start a finished match's rematch, or join the one that is open. Needs premium against an AI opponent",
  params: matchReferenceSchema,
  response: matchSchema,
});

export const getArenaRatingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/arena/rating',
  summary: "Calculate the rating of the caller's next AI opponent",
  isPremium: true,
  response: z.object({ rating: z.number(), missingRoundCount: z.int() }),
});

export const createArenaMatchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/arena/matches',
  summary:
    'Start a match against an AI opponent; a repeated id returns the same match',
  isPremium: true,
  body: z.object({
    id: idSchema,
    mode: z.enum(ARENA_MODES),
    target: matchTargetSchema,
  }),
  response: matchSchema,
});

export const submitArenaTurnEndpoint = defineEndpoint({
  method: 'POST',
  path: '/arena/matches/:matchId/turns',
  summary: "Submit the caller's arrows and reveal the AI opponent's",
  isPremium: true,
  params: matchReferenceSchema,
  body: submissionSchema,
  response: matchSchema,
});
