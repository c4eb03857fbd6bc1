import { round, sumBy } from 'es-toolkit';
import type {
  CoordinateSums,
  RoundTally,
  Stage,
  StageTally,
} from '../protocol/entities/round';
import { hasPosition, type Point } from './point';
import {
  buildScorecard,
  sumArrowValues,
  type ScorecardRow,
  type ScoredEnd,
} from './scorecard';
import { MAX_ARROW_VALUE } from './scoringSystems';

const SUM_DECIMALS = 8;

function sumCoordinates(points: readonly Point[]): CoordinateSums {
  const sumTerm = (getTerm: (point: Point) => number) =>
    // Adding 0 turns -0, which JSON does not preserve, into 0.
    round(sumBy(points, getTerm), SUM_DECIMALS) + 0;
  return {
    count: points.length,
    x: sumTerm(({ x }) => x),
    y: sumTerm(({ y }) => y),
    xx: sumTerm(({ x }) => x * x),
    yy: sumTerm(({ y }) => y * y),
  };
}

function tallyStage(rows: readonly ScorecardRow[]): StageTally {
  const arrows = rows.flatMap(row => row.arrows);
  const valueCounts = new Array<number>(MAX_ARROW_VALUE + 1).fill(0);
  for (const { value } of arrows) {
    valueCounts[value] = (valueCounts[value] ?? 0) + 1;
  }
  return {
    endTotals: rows.map(row => row.total),
    endArrowCounts: rows.map(row => row.arrows.length),
    endSquareSums: rows.map(row =>
      sumBy(row.arrows, ({ value }) => value ** 2),
    ),
    valueCounts,
    coordinateSums: sumCoordinates(arrows.filter(hasPosition)),
  };
}

export function tallyRound(
  stages: readonly Stage[],
  ends: readonly ScoredEnd[],
): RoundTally {
  const rows = buildScorecard(stages, ends).rows.filter(
    row => row.arrows.length > 0,
  );
  const arrows = rows.flatMap(row => row.arrows);
  return {
    total: sumArrowValues(arrows),
    xCount: arrows.filter(arrow => arrow.isX).length,
    arrowCount: arrows.length,
    hitCount: arrows.filter(arrow => arrow.value > 0).length,
    isOverfull: rows.some(row => row.isOverfull),
    stageTallies: stages.map((_stage, stageIndex) =>
      tallyStage(rows.filter(row => row.stageIndex === stageIndex)),
    ),
  };
}
