import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isEqual, range, round } from 'es-toolkit';
import {
  findCatalogueRound,
  getMaxScore,
  STANDARD_FORMATS,
} from '../../../core/scoring';
import {
  calculateFatigue,
  calculateHandicap,
  FATIGUE_FLAG_PERCENT,
  predictScore,
} from '../../../core/statistics';
import { createScoredRound } from '../../../dev/testing/scoredRounds';
import type { AccuracyFigure } from '../accuracyReport';

interface ReferenceRound {
  codename: string;
  location: string;
  max_score: number;
  passes: {
    arrow_count: number;
    distance_m: number;
    face_diameter_cm: number;
    scoring_system: string;
  }[];
}

interface ReferenceFiles {
  rounds: { rounds: ReferenceRound[] };
  handicaps: {
    handicap_from_score: { round: string; score: number; handicap: number }[];
    expected_scores: { round: string; handicap: number; table_score: number }[];
  };
  matches: {
    scorecards_72: { total: number; has_zero_end: boolean; ends: string[][] }[];
    level_statistics: {
      total_range: [number, number];
      card_count: number;
      drop_over_5_percent_count: number;
      gain_over_5_percent_count: number;
    }[];
  };
}

const VALUES_BY_LABEL: Record<string, number> = { X: 10, M: 0 };

function countMatches<Item>(
  name: string,
  items: Item[],
  isMatch: (item: Item) => boolean,
): AccuracyFigure {
  const matchCount = items.filter(isMatch).length;
  return {
    name,
    measured: `${matchCount} of ${items.length}`,
    target: { description: 'all', isMet: matchCount === items.length },
  };
}

/** Compares arrow by arrow, since the catalogue merges equal passes into one stage. */
function isInCatalogue(reference: ReferenceRound): boolean {
  const format = findCatalogueRound(reference.codename);
  if (!format) return false;
  const expectedTargets = reference.passes.flatMap(pass =>
    range(pass.arrow_count).map(() => [
      round(pass.distance_m, 3),
      pass.face_diameter_cm,
      pass.scoring_system,
    ]),
  );
  const targets = format.stages.flatMap(stage =>
    range((stage.endCount ?? 0) * stage.arrowsPerEnd).map(() => [
      stage.distanceM,
      stage.faceDiameterCm,
      stage.scoringSystem,
    ]),
  );
  return (
    isEqual(targets, expectedTargets) &&
    getMaxScore(format.stages) === reference.max_score &&
    format.isIndoor === (reference.location === 'indoor')
  );
}

function compareFatigueCounts({
  scorecards_72: cards,
  level_statistics: levels,
}: ReferenceFiles['matches']): AccuracyFigure[] {
  const formatCounts = (
    cardCount: number,
    dropCount: number,
    gainCount: number,
  ) => `${dropCount} drops and ${gainCount} gains in ${cardCount} cards`;

  return levels.map(level => {
    const [minTotal, maxTotal] = level.total_range;
    const results = cards
      .filter(
        card =>
          !card.has_zero_end &&
          card.total >= minTotal &&
          card.total <= maxTotal,
      )
      .flatMap(card => {
        const values = card.ends.map(labels =>
          labels.map(label => VALUES_BY_LABEL[label] ?? Number(label)),
        );
        return (
          calculateFatigue([
            createScoredRound(values, STANDARD_FORMATS.wa720_70).round,
          ]) ?? []
        );
      });
    const measured = formatCounts(
      results.length,
      results.filter(result => result.isFlagged).length,
      // Inclusive: the reference counts a card that gains exactly 5%, from 180 to 189.
      results.filter(result => result.dropPercent <= -FATIGUE_FLAG_PERCENT)
        .length,
    );
    const expected = formatCounts(
      level.card_count,
      level.drop_over_5_percent_count,
      level.gain_over_5_percent_count,
    );
    return {
      name: `Fatigue on real cards of ${minTotal} to ${maxTotal}`,
      measured,
      target: { description: expected, isMet: measured === expected },
    };
  });
}

export async function compareWithReference(
  directory: string,
): Promise<AccuracyFigure[]> {
  const readReference = async <Name extends keyof ReferenceFiles>(
    name: Name,
  ): Promise<ReferenceFiles[Name]> =>
    JSON.parse(await readFile(path.join(directory, `${name}.json`), 'utf8'));
  const { rounds } = await readReference('rounds');
  const handicaps = await readReference('handicaps');

  return [
    countMatches(
      'Target rounds in the catalogue',
      rounds.filter(({ location }) => location !== 'field'),
      isInCatalogue,
    ),
    countMatches(
      'Handicaps',
      handicaps.handicap_from_score,
      row => calculateHandicap(row.round, row.score) === row.handicap,
    ),
    countMatches(
      'Predicted scores',
      handicaps.expected_scores,
      row => predictScore(row.round, row.handicap) === row.table_score,
    ),
    ...compareFatigueCounts(await readReference('matches')),
  ];
}
