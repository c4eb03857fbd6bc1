import { chunk, meanBy, range } from 'es-toolkit';
import { createRandomGenerator } from '../../core/random';
import {
  buildScorecard,
  tallyRound,
  type RoundFormat,
} from '../../core/scoring';
import { calculateFatigue, getSightAdvice } from '../../core/statistics';
import { simulateRound, type ArcherModel } from '../demo/simulateRound';
import type { ScoredRound } from './scoredRounds';

/** Averages 8 an arrow, with no fault. */
export const CLUB_ARCHER: ArcherModel = { sigmaX: 0.2, sigmaY: 0.2 };

interface SimulationOptions {
  format: RoundFormat;
  model: ArcherModel;
  roundCount: number;
  seed: number;
}

export function simulateRounds({
  format,
  model,
  roundCount,
  seed,
}: SimulationOptions): ScoredRound[] {
  const random = createRandomGenerator(seed);
  return range(roundCount).map(index => {
    const { id, fields, ends } = simulateRound(random, {
      format,
      model,
      startedAt: new Date(index),
    });
    const tally = tallyRound(format.stages, ends);
    return { round: { id, version: 1, ...fields, ...tally }, ends };
  });
}

/** The share of `rounds` in which sight advice appears after any end. */
export function measureSightAdviceRate(rounds: readonly ScoredRound[]): number {
  return meanBy(rounds, ({ round, ends }) => {
    const { rows } = buildScorecard(round.stages, ends);
    return Number(
      rows.some(row => getSightAdvice(rows.slice(0, row.endNumber), [])),
    );
  });
}

/** The share of pools of `poolSize` rounds that show a fatigue pattern. */
export function measureFatiguePatternRate(
  rounds: readonly ScoredRound[],
  poolSize: number,
): number {
  return meanBy(
    chunk(
      rounds.map(({ round }) => round),
      poolSize,
    ),
    pool => Number(calculateFatigue(pool)?.isPattern ?? false),
  );
}
