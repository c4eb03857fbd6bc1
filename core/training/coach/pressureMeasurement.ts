import {
  groupBy,
  isEqual,
  isSubsetWith,
  maxBy,
  mean,
  sumBy,
  uniqBy,
} from 'es-toolkit';
import { sampleVariance } from 'simple-statistics';
import type { Stage } from '../../protocol/entities/round';
import {
  getTargetKey,
  isSameArrowValue,
  MISS,
  SCORING_RINGS,
} from '../../scoring';
import { sumColumns } from '../../statistics';
import {
  listStageTallies,
  scaleToRound,
  type Evidence,
  type EvidenceMatch,
  type EvidenceRound,
  type Measurement,
} from './evidence';
import {
  compareSamples,
  type Sample,
  type SamplePair,
} from './sampleComparison';

const MIN_COMPARED_ARROW_COUNT = 30;

function summarizeSample(values: number[]): Sample {
  return {
    arrowCount: values.length,
    mean: mean(values),
    variance: sampleVariance(values),
  };
}

/** The face of `stage` may omit outer rings, as a triple face does. */
function isComparable(match: EvidenceMatch, stage: Stage): boolean {
  return (
    stage.distanceM === match.distanceM &&
    stage.faceDiameterCm === match.faceDiameterCm &&
    isSubsetWith(
      SCORING_RINGS[match.scoringSystem],
      SCORING_RINGS[stage.scoringSystem],
      isEqual,
    )
  );
}

/** The arrow values of `rounds`, grouped by distance, face and scoring system. */
function listPracticeTargets(rounds: readonly EvidenceRound[]) {
  const stageTallies = listStageTallies(rounds);
  const talliesByKey = groupBy(stageTallies, ({ stage }) =>
    getTargetKey(stage),
  );
  return uniqBy(stageTallies, ({ stage }) => getTargetKey(stage)).map(
    ({ stage }) => ({
      stage,
      values: sumColumns(
        (talliesByKey[getTargetKey(stage)] ?? []).map(
          ({ tally }) => tally.valueCounts,
        ),
      ).flatMap((count, value) => new Array<number>(count).fill(value)),
    }),
  );
}

/** Each match is rescored on, and paired with, its comparable target with the most practice arrows. */
function listSamplePairs({ rounds, matches }: Evidence): SamplePair[] {
  const targets = listPracticeTargets(rounds);
  const findTarget = (match: EvidenceMatch) =>
    maxBy(
      targets.filter(({ stage }) => isComparable(match, stage)),
      ({ values }) => values.length,
    );

  return targets.flatMap(target => {
    const rings = SCORING_RINGS[target.stage.scoringSystem];
    const matchValues = matches
      .filter(match => findTarget(match) === target)
      .flatMap(match => match.arrows)
      .map(
        arrow =>
          (rings.find(ring => isSameArrowValue(ring, arrow)) ?? MISS).value,
      );
    return Math.min(matchValues.length, target.values.length) >=
      MIN_COMPARED_ARROW_COUNT
      ? {
          tested: summarizeSample(matchValues),
          control: summarizeSample(target.values),
        }
      : [];
  });
}

/** Compares match arrows with the arrows of rounds at the same distance and face size. */
export function measurePressure(evidence: Evidence): Measurement | null {
  const pairs = listSamplePairs(evidence);
  if (pairs.length === 0) return null;

  const { comparison } = compareSamples(pairs);
  return {
    ...comparison,
    pointsPerRound: scaleToRound(evidence, comparison.value),
    chart: {
      kind: 'matches',
      practiceMean: comparison.reference,
      practiceArrowCount: sumBy(pairs, pair => pair.control.arrowCount),
      matchMean: comparison.observed,
      matchArrowCount: sumBy(pairs, pair => pair.tested.arrowCount),
    },
  };
}
