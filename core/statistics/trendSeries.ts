import { chunk, meanBy, memoize, round as roundNumber } from 'es-toolkit';
import type { Round } from '../protocol/entities/round';
import { calculateAverageArrow, getFormatKey } from '../scoring';
import {
  calculateArrowWeightedMean,
  type RoundValue,
} from './arrowWeightedMean';
import { calculateRoundHandicap } from './handicap';
import { calculateTrend, type Trend } from './trend';

const MAX_POINT_COUNT = 100;
const MOVING_AVERAGE_ROUND_COUNT = 5;

/** A long history repeats few totals, so each is solved once. Takes complete rounds. */
function createHandicapReader() {
  return memoize(calculateRoundHandicap, {
    getCacheKey: ({ formatId, isIndoor, total, stages }) =>
      `${formatId}/${isIndoor}/${total}/${getFormatKey(stages)}`,
  });
}

const METRICS = {
  averageArrow: {
    createReader: () => calculateAverageArrow,
    isLowerBetter: false,
    decimalCount: 2,
  },
  handicap: {
    createReader: createHandicapReader,
    isLowerBetter: true,
    decimalCount: 0,
  },
};

export type TrendMetric = keyof typeof METRICS;

export interface TrendPoint {
  /** The round's index in the series. */
  index: number;
  startedAt: string;
  value: number;
  /** The mean of this round and the four before it, weighted by their arrows. */
  movingAverage: number;
}

export interface TrendSeries extends Trend {
  metric: TrendMetric;
  roundCount: number;
  /** At most 100: in a longer series, each point is the mean of consecutive rounds. */
  points: TrendPoint[];
  /** The latest moving average; an integer for a handicap. */
  currentValue: number;
}

function mergePoints(points: (TrendPoint & RoundValue)[]): TrendPoint {
  return {
    startedAt: (points.at(-1) as TrendPoint).startedAt,
    index: meanBy(points, point => point.index),
    value: calculateArrowWeightedMean(points),
    movingAverage: meanBy(points, point => point.movingAverage),
  };
}

/** `rounds` are complete and oldest first. Null if fewer than three have the metric. */
export function buildTrendSeries(
  rounds: readonly Round[],
  metric: TrendMetric,
): TrendSeries | null {
  const { createReader, isLowerBetter, decimalCount } = METRICS[metric];
  const getValue = createReader();
  const samples: RoundValue[] = [];
  const points: (TrendPoint & RoundValue)[] = [];
  const getMovingAverage = () =>
    calculateArrowWeightedMean(samples.slice(-MOVING_AVERAGE_ROUND_COUNT));
  for (const round of rounds) {
    const value = getValue(round);
    if (value === null) continue;
    const { arrowCount } = round;
    samples.push({ value, arrowCount });
    points.push({
      index: points.length,
      startedAt: round.startedAt,
      value,
      arrowCount,
      movingAverage: getMovingAverage(),
    });
  }
  const trend = calculateTrend(
    samples.map(sample => sample.value),
    { isLowerBetter, weights: samples.map(sample => sample.arrowCount) },
  );

  return (
    trend && {
      ...trend,
      metric,
      roundCount: points.length,
      points: chunk(points, Math.ceil(points.length / MAX_POINT_COUNT)).map(
        mergePoints,
      ),
      currentValue: roundNumber(getMovingAverage(), decimalCount),
    }
  );
}
