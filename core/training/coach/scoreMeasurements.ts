import { groupBy, maxBy, range } from 'es-toolkit';
import type { CoachChart } from '../../protocol/coachReports';
import type { StageTally } from '../../protocol/entities/round';
import { getFormatKey } from '../../scoring';
import {
  calculateArrowMoments,
  calculateAverageByEnd,
  calculateFatigue,
  calculateNormalCdf,
} from '../../statistics';
import type { Evidence, EvidenceRound, Measurement } from './evidence';
import { compareSamples } from './sampleComparison';

/** The opening of a round is this fraction of its first distance. */
const OPENING_FRACTION = 1 / 6;
const MIN_END_COUNT = 6;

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
    Math.round(endCount * OPENING_FRACTION);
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
