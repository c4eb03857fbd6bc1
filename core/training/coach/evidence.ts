import { mapValues, meanBy, sumBy } from 'es-toolkit';
import { CHECKPOINTS, type CheckpointScores } from '../../formAnalysis';
import type { CoachChart, CoachReportBody } from '../../protocol/coachReports';
import type { BowType } from '../../protocol/entities/profile';
import type { Round, Stage, StageTally } from '../../protocol/entities/round';
import {
  getMaxArrowValue,
  type ArrowValue,
  type ScoredEnd,
} from '../../scoring';
import { calculateArrowMoments } from '../../statistics';
import type { ArcherCategory } from '../drills/drillLibrary';
import type { Priority } from '../topics';

export interface EvidenceRound extends Pick<
  Round,
  | 'startedAt'
  | 'stages'
  | 'stageTallies'
  | 'total'
  | 'arrowCount'
  | 'sightMoveArrowCounts'
> {
  /** Of the round's setup; null without one. */
  bowType: BowType | null;
  ends: readonly ScoredEnd[];
}

export interface EvidenceMatch extends Pick<
  Stage,
  'distanceM' | 'faceDiameterCm' | 'scoringSystem'
> {
  startedAt: string;
  arrows: readonly ArrowValue[];
}

/** An archer's recent records. */
export interface Evidence {
  archer: ArcherCategory;
  /** Complete, oldest first. */
  rounds: readonly EvidenceRound[];
  matches: readonly EvidenceMatch[];
  formReports: readonly { createdAt: string; scores: CheckpointScores }[];
  /** The last four weeks, oldest first; null if the archer has no older round. */
  weeklyArrowCounts: number[] | null;
}

/** One candidate priority, measured whether or not it is a fault. */
export interface Measurement {
  /** The figure that a target is set for, with its standard error and a suitable target. */
  value: number;
  standardError: number;
  targetValue: number;
  /** `value` as the difference of the rounded `reference` and `observed`, so that they add up. */
  reportedValue?: number;
  /** Whether the effect size reaches the threshold for reporting it. */
  hasMinEffectSize: boolean;
  /** For an archer without the fault; null for a guideline, which has no test. */
  pValue: number | null;
  pointsPerRound: number;
  observed: number;
  reference: number;
  chart: CoachChart;
}

export function filterEvidenceAfter(
  evidence: Evidence,
  timestamp: string,
): Evidence {
  return {
    ...evidence,
    rounds: evidence.rounds.filter(round => round.startedAt > timestamp),
    matches: evidence.matches.filter(match => match.startedAt > timestamp),
    formReports: evidence.formReports.filter(
      report => report.createdAt > timestamp,
    ),
  };
}

/** The evidence for `priority`, without the records that precede a reached target. */
export function applyCutoffs(
  evidence: Evidence,
  cutoffs: CoachReportBody['cutoffs'],
  priority: Priority,
): Evidence {
  if (!CHECKPOINTS.some(checkpoint => checkpoint === priority)) {
    const cutoff = cutoffs[priority];
    return cutoff ? filterEvidenceAfter(evidence, cutoff) : evidence;
  }
  // A form chart shows every checkpoint, so each one's cutoff applies to its own scores.
  return {
    ...evidence,
    formReports: evidence.formReports.map(({ createdAt, scores }) => ({
      createdAt,
      scores: mapValues(scores, (score, checkpoint) =>
        createdAt > (cutoffs[checkpoint] ?? '') ? score : null,
      ),
    })),
  };
}

export function listStageTallies(
  rounds: readonly EvidenceRound[],
): { stage: Stage; tally: StageTally }[] {
  return rounds.flatMap(({ stages, stageTallies }) =>
    stages.flatMap((stage, index) => {
      const tally = stageTallies[index];
      return tally ? { stage, tally } : [];
    }),
  );
}

/** Scales `pointsPerArrow` to the archer's average round. */
export function scaleToRound(
  { rounds }: Evidence,
  pointsPerArrow: number,
): number {
  return pointsPerArrow * meanBy(rounds, round => round.arrowCount);
}

/** The points by which the average round falls short of a perfect one; 0 without rounds. */
export function calculateDroppedPoints({ rounds }: Evidence): number {
  const droppedPoints = sumBy(listStageTallies(rounds), ({ stage, tally }) => {
    const { arrowCount, total } = calculateArrowMoments(tally);
    return arrowCount * getMaxArrowValue(stage.scoringSystem) - total;
  });
  return droppedPoints / Math.max(rounds.length, 1);
}
