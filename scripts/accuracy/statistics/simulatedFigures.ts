import { chunk, meanBy } from 'es-toolkit';
import { STANDARD_FORMATS } from '../../../core/scoring';
import {
  buildTrendSeries,
  calculateFatigue,
  calculateGoalOdds,
  forecastScore,
} from '../../../core/statistics';
import {
  CLUB_ARCHER,
  measureFatiguePatternRate,
  measureSightAdviceRate,
  simulateRounds,
} from '../../../dev/testing/evidenceRates';
import type { AccuracyFigure } from '../accuracyReport';

const ROUND_COUNT = 6000;
const OFFSET_ROUND_COUNT = 1000;
const SIGMAS_BY_LEVEL = {
  elite: 0.08,
  club: CLUB_ARCHER.sigmaX,
  beginner: 0.35,
};
const ELONGATED_MODELS = {
  '2:1 vertical': { sigmaX: 0.125, sigmaY: 0.25 },
  '5:1 horizontal': { sigmaX: 0.5, sigmaY: 0.1 },
  '5:1 diagonal': { sigmaX: 0.5, sigmaY: 0.1, tiltRadians: Math.PI / 4 },
};
const FORMAT_IDS = ['wa18', 'wa720_70'] as const;

function reportRate(
  name: string,
  rate: number,
  { min = 0, max = 1 } = {},
): AccuracyFigure {
  const description =
    min > 0
      ? `at least ${Math.round(min * 100)}%`
      : `at most ${Math.round(max * 100)}%`;
  return {
    name,
    measured: `${(rate * 100).toFixed(1)}%`,
    target:
      min > 0 || max < 1
        ? { description, isMet: rate >= min && rate <= max }
        : undefined,
  };
}

function measureEvidenceRates(): AccuracyFigure[] {
  return Object.entries(SIGMAS_BY_LEVEL)
    .flatMap(([level, sigma]) =>
      FORMAT_IDS.map(formatId => ({ level, sigma, formatId })),
    )
    .flatMap(({ level, sigma, formatId }, seed) => {
      const model = { sigmaX: sigma, sigmaY: sigma };
      const options = {
        format: STANDARD_FORMATS[formatId],
        model,
        roundCount: ROUND_COUNT,
        seed,
      };
      const rounds = simulateRounds(options);
      const offsetRounds = simulateRounds({
        ...options,
        roundCount: OFFSET_ROUND_COUNT,
        model: { ...model, offset: { x: 0.12, y: -0.16 } },
      });
      const prefix = `${level}, ${formatId}`;
      return [
        reportRate(
          `${prefix}, false sight advice`,
          measureSightAdviceRate(rounds),
          { max: 0.08 },
        ),
        reportRate(
          `${prefix}, offset of 0.2 found`,
          measureSightAdviceRate(offsetRounds),
          { min: 0.9 },
        ),
        ...[1, 3].map(poolSize =>
          reportRate(
            `${prefix}, false fatigue pattern in pools of ${poolSize}`,
            measureFatiguePatternRate(rounds, poolSize),
            { max: 0.07 },
          ),
        ),
      ];
    });
}

function measureElongatedGroupRates(): AccuracyFigure[] {
  return Object.entries(ELONGATED_MODELS).map(([shape, model], seed) =>
    reportRate(
      `${shape} group, wa18, false sight advice`,
      measureSightAdviceRate(
        simulateRounds({
          format: STANDARD_FORMATS.wa18,
          model,
          roundCount: ROUND_COUNT,
          seed,
        }),
      ),
      { max: 0.08 },
    ),
  );
}

/** Figures without a target, for a club archer on a WA 18. */
function measureClubRates(): AccuracyFigure[] {
  const options = {
    format: STANDARD_FORMATS.wa18,
    model: CLUB_ARCHER,
    roundCount: 22_000,
    seed: 100,
  };
  const rounds = simulateRounds(options).map(({ round }) => round);
  const histories = chunk(rounds, 11);
  const goalTrials = histories.flatMap(([nextRound, ...knownRounds]) => {
    const forecast = forecastScore(knownRounds);
    if (!forecast || !nextRound) return [];
    const goalScore = Math.round(forecast.meanTotal) + 8;
    return {
      odds: calculateGoalOdds(forecast, goalScore),
      isReached: nextRound.total >= goalScore,
    };
  });

  return [
    reportRate(
      'Fatigue flag with no fault',
      meanBy(rounds, round => Number(calculateFatigue([round])?.isFlagged)),
    ),
    reportRate(
      '"Improving" with no change, 11 rounds',
      meanBy(histories, history =>
        Number(
          buildTrendSeries(history, 'averageArrow')?.direction === 'improving',
        ),
      ),
    ),
    reportRate(
      'Goal 8 above the mean, stated odds',
      meanBy(goalTrials, trial => trial.odds),
    ),
    reportRate(
      'Goal 8 above the mean, reached',
      meanBy(goalTrials, trial => Number(trial.isReached)),
    ),
  ];
}

export function measureSimulatedFigures(): AccuracyFigure[] {
  return [
    ...measureEvidenceRates(),
    ...measureElongatedGroupRates(),
    ...measureClubRates(),
  ];
}
