import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { meanBy, range, zip } from 'es-toolkit';
import { z } from 'zod';
import {
  calculateMatchState,
  HEAD_TO_HEAD_FORMATS,
  mapSides,
  MATCH_SCORING_SYSTEMS,
  sampleArrows,
  SIDES,
  type MatchState,
} from '../../core/matches';
import { createRandomGenerator } from '../../core/random';
import { parseArrowLabel } from '../../dev/testing/arrowLabels';
import {
  getDirectoryArgument,
  runAccuracyReport,
  type AccuracyFigure,
} from './accuracyReport';

const SAMPLED_ARROW_COUNT = 100_000;
const MAX_MEAN_ERROR = 0.02;

function createPairSchema<Value>(schema: z.ZodType<Value>) {
  return z.tuple([schema, schema]).transform(([a, b]) => ({ a, b }));
}

const arrowSchema = z.string().transform(parseArrowLabel);

const referenceMatchSchema = z.object({
  format: z.enum(HEAD_TO_HEAD_FORMATS),
  ends: createPairSchema(z.array(z.array(arrowSchema))),
  shoot_off: createPairSchema(arrowSchema).nullable(),
  official_score: createPairSchema(z.number()),
  winner: z.enum(SIDES),
  decided_by_distance: z.boolean().default(false),
});

type ReferenceMatch = z.infer<typeof referenceMatchSchema>;

/** The reference has no measurements, so `hasRadii` gives the official winner the smaller radius. */
function replayMatch(match: ReferenceMatch, hasRadii: boolean): MatchState {
  const { format, ends, shoot_off: shootOff, winner } = match;
  return calculateMatchState({
    format,
    ends: zip(ends.a, ends.b).map(([a, b]) => ({ a, b })),
    shootOffs: shootOff
      ? [
          mapSides(side => ({
            ...shootOff[side],
            ...(hasRadii && { radius: side === winner ? 0.01 : 0.02 }),
          })),
        ]
      : [],
  });
}

function hasOfficialResult(match: ReferenceMatch): boolean {
  const { scoreA, scoreB, winner } = replayMatch(
    match,
    match.decided_by_distance,
  );
  const { a, b } = match.official_score;
  return winner === match.winner && scoreA === a && scoreB === b;
}

function countCorrectMatches(
  name: string,
  matches: ReferenceMatch[],
  isCorrect: (match: ReferenceMatch) => boolean,
): AccuracyFigure {
  const correctCount = matches.filter(isCorrect).length;
  return {
    name,
    measured: `${correctCount} of ${matches.length}`,
    target: {
      description: 'all',
      isMet: correctCount > 0 && correctCount === matches.length,
    },
  };
}

function measureOpponentMeanError(): AccuracyFigure {
  const random = createRandomGenerator(1);
  const errors = MATCH_SCORING_SYSTEMS.flatMap(scoringSystem =>
    range(50, 100).map(tenths => {
      const rating = tenths / 10;
      const arrows = sampleArrows(
        random,
        rating,
        SAMPLED_ARROW_COUNT,
        scoringSystem,
      );
      return Math.abs(meanBy(arrows, arrow => arrow.value) - rating);
    }),
  );
  const maxError = Math.max(...errors);
  return {
    name: "Largest error of the AI opponent's mean, ratings 5 to 9.9",
    measured: maxError.toFixed(4),
    target: {
      description: `at most ${MAX_MEAN_ERROR}`,
      isMet: maxError <= MAX_MEAN_ERROR,
    },
  };
}

runAccuracyReport(async () => {
  const json = await readFile(
    path.join(getDirectoryArgument(), 'matches.json'),
    'utf8',
  );
  const matches = z
    .object({ arrow_matches: z.array(referenceMatchSchema) })
    .parse(JSON.parse(json)).arrow_matches;
  return [
    countCorrectMatches(
      'Matches replayed to their official score and winner',
      matches,
      hasOfficialResult,
    ),
    countCorrectMatches(
      'Matches decided by distance that have no winner without radii',
      matches.filter(match => match.decided_by_distance),
      match => replayMatch(match, false).winner === null,
    ),
    measureOpponentMeanError(),
  ];
});
