import { z } from 'zod';
import { SCORING_SYSTEMS } from '../../scoring/scoringSystems';
import { DISTANCE_UNITS } from '../../units';
import {
  createRangeSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import { defineEntity, type InferRecord } from './defineEntity';

export const ROUND_TYPES = [
  'indoor18',
  'outdoor70',
  'wa720',
  'wa1440',
  'threeD',
  'custom',
] as const;
export const INPUT_MODES = ['face', 'keypad'] as const;
export const ROUND_STATUSES = ['inProgress', 'closed'] as const;

export type RoundType = (typeof ROUND_TYPES)[number];
export type InputMode = (typeof INPUT_MODES)[number];

/** The number of latest closed rounds that are readable without the history. */
export const RECENT_ROUND_COUNT = 20;
export const MAX_END_COUNT = 200;
export const MAX_ROUND_NAME_LENGTH = 80;
export const MAX_ROUND_NOTES_LENGTH = 2000;
/** Where nothing else says so, a round up to this distance counts as indoor. */
export const MAX_INDOOR_DISTANCE_M = 25;
export const DISTANCE_RANGE_M = { min: 0.5, max: 200 };
export const FACE_DIAMETER_RANGE_CM = { min: 10, max: 200 };
export const ARROWS_PER_END_RANGE = { min: 1, max: 12 };
export const END_COUNT_RANGE = { min: 1, max: MAX_END_COUNT };
export const MAX_ARROW_COUNT = MAX_END_COUNT * ARROWS_PER_END_RANGE.max;

/** A run of ends at one distance on one face. */
export const stageSchema = z.strictObject({
  /** Null when unmarked, as in 3D. */
  distanceM: createRangeSchema(DISTANCE_RANGE_M).nullable(),
  /** The unit in which the distance is displayed. */
  distanceUnit: z.enum(DISTANCE_UNITS),
  /** The diameter of the full face; null for 3D targets. */
  faceDiameterCm: createRangeSchema(FACE_DIAMETER_RANGE_CM).nullable(),
  scoringSystem: z.enum(SCORING_SYSTEMS),
  arrowsPerEnd: createRangeSchema(ARROWS_PER_END_RANGE).int(),
  /** Null in open practice. */
  endCount: createRangeSchema(END_COUNT_RANGE).int().nullable(),
});

export type Stage = z.infer<typeof stageSchema>;

const stagesSchema = z
  .tuple([stageSchema], stageSchema)
  .refine(
    stages =>
      stages.reduce(
        (endCount, stage) => endCount + (stage.endCount ?? MAX_END_COUNT),
        0,
      ) <= MAX_END_COUNT,
    `stages must hold at most ${MAX_END_COUNT} ends, and open practice has one stage`,
  );

export const roundFieldsSchema = z.strictObject({
  roundType: z.enum(ROUND_TYPES),
  /** The codename of a published format, such as `wa720_70`. */
  formatId: createTextSchema(60).nullable(),
  /** Replaces the round type as the title. */
  name: createTextSchema(MAX_ROUND_NAME_LENGTH).nullable(),
  /** A copy of the format, so that a later correction to it changes no old score. */
  stages: stagesSchema,
  isIndoor: z.boolean(),
  setupId: idSchema.nullable(),
  input: z.enum(INPUT_MODES),
  status: z.enum(ROUND_STATUSES),
  startedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  notes: createTextSchema(MAX_ROUND_NOTES_LENGTH),
  /** For each sight move, the number of arrows that preceded it. */
  sightMoveArrowCounts: z
    .array(z.int().min(0).max(MAX_ARROW_COUNT))
    .max(MAX_ARROW_COUNT),
});

export type RoundFields = z.infer<typeof roundFieldsSchema>;

export const roundDeleteFieldsSchema = z.strictObject({
  expectedArrowCount: z.int().min(0),
});

/** Sums over the arrows that have a position. They pool across rounds by addition. */
export interface CoordinateSums {
  count: number;
  x: number;
  y: number;
  xx: number;
  yy: number;
}

/** The three `end…` arrays are parallel, in shooting order. */
export interface StageTally {
  endTotals: number[];
  endArrowCounts: number[];
  /** The sum of the squared arrow values of each end. */
  endSquareSums: number[];
  /** The number of arrows of each value, indexed by value. */
  valueCounts: number[];
  coordinateSums: CoordinateSums;
}

/** What lists and statistics need from a round's arrows without reading them. */
export interface RoundTally {
  total: number;
  xCount: number;
  arrowCount: number;
  hitCount: number;
  /** Whether merged devices left more arrows or ends than the format has. */
  isOverfull: boolean;
  /** One entry per stage. */
  stageTallies: StageTally[];
}

const EMPTY_TALLY: RoundTally = {
  total: 0,
  xCount: 0,
  arrowCount: 0,
  hitCount: 0,
  isOverfull: false,
  stageTallies: [],
};

export const roundEntity = defineEntity({
  storageKey: 'rounds',
  clientFields: roundFieldsSchema,
  serverFields: EMPTY_TALLY,
  isDeletable: true,
  partitioning: { by: 'month', field: 'startedAt' },
  references: { setupId: { entity: 'bowSetup', onDelete: 'setNull' } },
});

export type Round = InferRecord<typeof roundEntity>;
