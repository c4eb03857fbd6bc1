import { groupBy, maxBy, mean, range, sumBy } from 'es-toolkit';
import { sampleVariance } from 'simple-statistics';
import type { CoachChart } from '../../protocol/coachReports';
import type { StageTally } from '../../protocol/entities/round';
import { getFormatKey } from '../../scoring';
import {
  calculateArrowMoments,
  calculateAverageByEnd,
  calculateFatigue,
  calculateNormalCdf,
  standardizeDifference,
  sumColumns,
  type ArrowMoments,
} from '../../statistics';
import {
  listStageTallies,
  scaleToRound,
  type Evidence,
  type EvidenceMatch,
  type EvidenceRound,
  type Measurement,
} from './evidence';

/** The opening of a round is this share of its first distance. */
const OPENING_SHARE = 1 / 6;
const MIN_END_COUNT = 6;
const MIN_COMPARED_ARROW_COUNT = 30;
const MIN_DROP_PER_ARROW = 0.05;

type Sample = Omit<ArrowMoments, 'total'>;

/** Arrows that may be worse, and arrows at the same target to compare them with. */
interface SamplePair {
  tested: Sample;
  control: Sample;
}

/** A stratified, one-sided z test of whether the tested arrows score less. */
function compareSamples(pairs: readonly SamplePair[]) {
  const testedCount = sumBy(pairs, pair => pair.tested.arrowCount);
  const getWeight = (pair: SamplePair) => pair.tested.arrowCount / testedCount;
  const observed = sumBy(pairs, pair => getWeight(pair) * pair.tested.mean);
  const reference = sumBy(pairs, pair => getWeight(pair) * pair.control.mean);
  const variance = sumBy(pairs, pair => {
    const { tested, control } = pair;
    // The pooled variance times (1/n₁ + 1/n₂) reduces to this.
    const differenceVariance =
      tested.variance / control.arrowCount +
      control.variance / tested.arrowCount;
    return getWeight(pair) ** 2 * differenceVariance;
  });
  const drop = reference - observed;
  const standardError = Math.sqrt(variance);
  return {
    lostPoints: drop * testedCount,
    comparison: {
      value: drop,
      standardError,
      targetValue: drop / 2,
      isMaterial: drop >= MIN_DROP_PER_ARROW,
      pValue: calculateNormalCdf(-standardizeDifference(drop, standardError)),
      observed,
      reference,
    },
  };
}

/** The average by end of the most frequent format, at its first distance. */
export function createEndsChart(
  rounds: readonly EvidenceRound[],
  listHighlightedIndexes: (endCount: number) => number[] = () => [],
): CoachChart {
  const formats = groupBy(
    rounds,
    ({ stages }) => `${getFormatKey(stages)}/${stages[0].arrowsPerEnd}`,
  );
  const averages = calculateAverageByEnd(
    maxBy(Object.values(formats), ({ length }) => length) ?? [],
    0,
  );
  return {
    kind: 'ends',
    averages,
    highlightedIndexes: listHighlightedIndexes(averages.length),
  };
}

function hasEnoughEnds(tally: StageTally): boolean {
  return tally.endTotals.length >= MIN_END_COUNT;
}

export function measureFatigue({ rounds }: Evidence): Measurement | null {
  const stageTallies = rounds
    .flatMap(round => round.stageTallies)
    .filter(hasEnoughEnds);
  const fatigue = calculateFatigue([{ stageTallies }]);
  if (!fatigue) return null;

  const countThirdEnds = (endCount: number) => Math.floor(endCount / 3);
  const { comparison, lostPoints } = compareSamples(
    stageTallies.map(tally => {
      const endCount = countThirdEnds(tally.endTotals.length);
      return {
        tested: calculateArrowMoments(tally, -endCount),
        control: calculateArrowMoments(tally, 0, endCount),
      };
    }),
  );
  return {
    ...comparison,
    // The dashboard's statistic decides, so that the coach never claims more than it does.
    pValue: calculateNormalCdf(-fatigue.tStatistic),
    pointsPerRound: lostPoints / rounds.length,
    chart: createEndsChart(rounds, endCount =>
      range(endCount - countThirdEnds(endCount), endCount),
    ),
  };
}

export function measureSlowStart({ rounds }: Evidence): Measurement | null {
  const tallies = rounds
    .flatMap(round => round.stageTallies.slice(0, 1))
    .filter(hasEnoughEnds);
  if (tallies.length === 0) return null;

  const countOpeningEnds = (endCount: number) =>
    Math.round(endCount * OPENING_SHARE);
  const { comparison, lostPoints } = compareSamples(
    tallies.map(tally => {
      const endCount = countOpeningEnds(tally.endTotals.length);
      return {
        tested: calculateArrowMoments(tally, 0, endCount),
        control: calculateArrowMoments(tally, endCount),
      };
    }),
  );
  return {
    ...comparison,
    pointsPerRound: lostPoints / tallies.length,
    chart: createEndsChart(rounds, endCount =>
      range(countOpeningEnds(endCount)),
    ),
  };
}

function describeValues(values: number[]): Sample {
  return {
    arrowCount: values.length,
    mean: mean(values),
    variance: sampleVariance(values),
  };
}

/** Compares match arrows with the arrows of rounds at the same distance and face. */
export function measurePressure(evidence: Evidence): Measurement | null {
  const getKey = (target: Omit<EvidenceMatch, 'startedAt' | 'arrows'>) =>
    [target.distanceM, target.faceDiameterCm, target.scoringSystem].join();
  const practiceStages = groupBy(
    listStageTallies(evidence.rounds),
    ({ stage }) => getKey(stage),
  );
  const pairs = Object.entries(groupBy(evidence.matches, getKey)).flatMap(
    ([key, matches]) => {
      const matchValues = matches.flatMap(match =>
        match.arrows.map(arrow => arrow.value),
      );
      const practiceValues = sumColumns(
        (practiceStages[key] ?? []).map(({ tally }) => tally.valueCounts),
      ).flatMap((count, value) => new Array<number>(count).fill(value));
      return Math.min(matchValues.length, practiceValues.length) >=
        MIN_COMPARED_ARROW_COUNT
        ? {
            tested: describeValues(matchValues),
            control: describeValues(practiceValues),
          }
        : [];
    },
  );
  if (pairs.length === 0) return null;

  const { comparison } = compareSamples(pairs);
  return {
    ...comparison,
    pointsPerRound: scaleToRound(evidence, comparison.value),
    chart: {
      kind: 'matches',
      practiceMean: comparison.reference,
      matchMean: comparison.observed,
    },
  };
}
