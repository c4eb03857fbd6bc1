import { clamp, range, round } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getOffsetTimestamp, MINUTE_MS } from '../../core/durations';
import {
  MAX_COORDINATE,
  type EndFields,
} from '../../core/protocol/entities/end';
import {
  MAX_INDOOR_DISTANCE_M,
  type InputMode,
  type RoundFields,
} from '../../core/protocol/entities/round';
import { sampleNormal, type RandomGenerator } from '../../core/random';
import {
  getArrowValue,
  type Point,
  type RoundFormat,
} from '../../core/scoring';

const FLYER_SPREAD_FACTOR = 3;
const OPEN_PRACTICE_END_COUNT = 10;
const END_DURATION_MS = 5 * MINUTE_MS;

/** A normal distribution of arrows, in face radii, with optional faults. */
export interface ArcherModel {
  sigmaX: number;
  sigmaY: number;
  /** Rotates the group's axes counter-clockwise. */
  tiltRadians?: number;
  offset?: Point;
  /** The share of arrows with three times the spread. */
  flyerRate?: number;
  lastThirdSpreadFactor?: number;
}

export interface SimulatedRound {
  id: string;
  fields: RoundFields;
  ends: (EndFields & { id: string })[];
}

interface RoundOptions {
  format: RoundFormat;
  model: ArcherModel;
  startedAt: Date;
  input?: InputMode;
  setupId?: string | null;
}

function samplePoint(
  random: RandomGenerator,
  model: ArcherModel,
  isLastThird: boolean,
): Point {
  const {
    sigmaX,
    sigmaY,
    tiltRadians = 0,
    offset = { x: 0, y: 0 },
    flyerRate = 0,
    lastThirdSpreadFactor = 1,
  } = model;
  const factor =
    (random() < flyerRate ? FLYER_SPREAD_FACTOR : 1) *
    (isLastThird ? lastThirdSpreadFactor : 1);
  const x = sampleNormal(random, 0, sigmaX * factor);
  const y = sampleNormal(random, 0, sigmaY * factor);
  const cosine = Math.cos(tiltRadians);
  const sine = Math.sin(tiltRadians);
  const toCoordinate = (value: number) =>
    round(clamp(value, -MAX_COORDINATE, MAX_COORDINATE), 4) + 0;
  return {
    x: toCoordinate(offset.x + x * cosine - y * sine),
    y: toCoordinate(offset.y + x * sine + y * cosine),
  };
}

/** A complete, closed round. */
export function simulateRound(
  random: RandomGenerator,
  { format, model, startedAt, input = 'face', setupId = null }: RoundOptions,
): SimulatedRound {
  const roundId = createUuid();
  const endStages = format.stages.flatMap(stage =>
    range(stage.endCount ?? OPEN_PRACTICE_END_COUNT).map(() => stage),
  );
  const ends = endStages.map((stage, endIndex) => ({
    id: createUuid(),
    roundId,
    index: endIndex,
    distanceM: stage.distanceM,
    deletedArrowIds: [],
    arrows: range(stage.arrowsPerEnd).map(index => {
      const point = samplePoint(
        random,
        model,
        endIndex >= (endStages.length * 2) / 3,
      );
      const position = input === 'face' ? point : { x: null, y: null };
      return {
        id: createUuid(),
        index,
        ...getArrowValue(point, stage.scoringSystem),
        ...position,
      };
    }),
  }));

  const fields: RoundFields = {
    ...format,
    isIndoor: (format.stages[0].distanceM ?? Infinity) <= MAX_INDOOR_DISTANCE_M,
    setupId,
    input,
    status: 'closed',
    startedAt: startedAt.toISOString(),
    closedAt: getOffsetTimestamp(startedAt, ends.length * END_DURATION_MS),
    notes: '',
    sightMoveArrowCounts: [],
  };
  return { id: roundId, fields, ends };
}
