import { groupBy, sumBy, uniqWith } from 'es-toolkit';
import type { ArrowLog, Goal } from '../protocol/entities/dashboard';
import type { Round } from '../protocol/entities/round';
import {
  compareNewestFirst,
  getFormatKey,
  isSameArrowValue,
  listArrowValues,
  type ArrowValue,
  type RoundFormat,
} from '../scoring';
import {
  calculateAverageByEnd,
  calculateConsistency,
  sumColumns,
} from './endStatistics';
import { calculateFatigue, type Fatigue } from './fatigue';
import { forecastScore, type ScoreForecast } from './goalOdds';
import { findBestRound } from './personalBests';
import { hasPlottedArrows } from './plottedRounds';
import {
  DEFAULT_FILTER,
  listCompleteRounds,
  selectRounds,
  type DashboardFilter,
  type FormatRounds,
  type RoundSelection,
} from './roundSelection';
import { MIN_ROUND_COUNT } from './trend';
import { buildTrendSeries, type TrendSeries } from './trendSeries';
import {
  calculateWeeklyVolume,
  type DatedArrowCount,
  type WeekVolume,
} from './weeklyVolume';

/** One archer's records, in any order. */
interface DashboardRecords {
  rounds: readonly Round[];
  goals: readonly Goal[];
  arrowLogs: readonly ArrowLog[];
  /** Omitted for a coach, who has no access to plans. */
  doneSessions?: readonly DatedArrowCount[];
}

export type FormatOption = Omit<FormatRounds, 'rounds'>;

export interface ValueCount extends ArrowValue {
  count: number;
}

export interface FormatStatistics extends FormatOption {
  averageArrow: TrendSeries | null;
  /** Best value first. */
  valueCounts: ValueCount[];
  /** One array per stage. */
  averagesByEnd: number[][];
  goalScore: number | null;
  forecast: ScoreForecast | null;
  /** The rounds to pass, with their ends, to `analysePlottedRounds`; newest first. */
  plottedRounds: Pick<Round, 'id' | 'stages'>[];
}

export interface Dashboard extends Pick<
  RoundSelection,
  'roundTypes' | 'roundType'
> {
  formats: FormatOption[];
  /** Null when the selection spans formats or is empty. */
  format: FormatStatistics | null;
  roundCount: number;
  hasEnoughData: boolean;
  consistency: number | null;
  fatigue: Fatigue | null;
  /** Spans every format, whichever is selected. */
  handicap: TrendSeries | null;
  /** Of all time and every setup, newest first. */
  personalBests: Round[];
  weeks: WeekVolume[];
}

function countValues({ latestRound, rounds }: FormatRounds): ValueCount[] {
  const values = uniqWith(
    latestRound.stages.flatMap(stage => listArrowValues(stage.scoringSystem)),
    isSameArrowValue,
  ).sort((a, b) => b.value - a.value);
  const counts = sumColumns(
    rounds.flatMap(round => round.stageTallies).map(tally => tally.valueCounts),
  );
  const xCount = sumBy(rounds, round => round.xCount);
  return values.map(({ value, isX }) => ({
    value,
    isX,
    count: isX ? xCount : (counts[value] ?? 0) - (value === 10 ? xCount : 0),
  }));
}

function toFormatOption({
  formatKey,
  latestRound,
}: FormatRounds): FormatOption {
  return { formatKey, latestRound };
}

/** The forecast comes from `unfilteredRounds`, so that a goal's odds do not change with the filter. */
function buildFormatStatistics(
  format: FormatRounds,
  unfilteredRounds: readonly Round[],
  goals: readonly Goal[],
): FormatStatistics {
  const { formatKey, latestRound, rounds } = format;
  const goal = goals.find(candidate => candidate.formatKey === formatKey);
  return {
    ...toFormatOption(format),
    averageArrow: buildTrendSeries(rounds, 'averageArrow'),
    valueCounts: countValues(format),
    averagesByEnd: latestRound.stages.map((_stage, stageIndex) =>
      calculateAverageByEnd(rounds, stageIndex),
    ),
    goalScore: goal?.score ?? null,
    forecast: forecastScore(unfilteredRounds),
    plottedRounds: rounds
      .filter(hasPlottedArrows)
      .map(({ id, stages }) => ({ id, stages }))
      .reverse(),
  };
}

/** Every figure that the rounds' tallies give. It reads no arrows, and the result is JSON. */
export function buildDashboard(
  records: DashboardRecords,
  filter: DashboardFilter,
  now: Date,
): Dashboard {
  const completeRounds = listCompleteRounds(records.rounds);
  const roundsByFormatKey = groupBy(completeRounds, round =>
    getFormatKey(round.stages),
  );
  const listUnfilteredRounds = ({ formatKey }: FormatOption) =>
    roundsByFormatKey[formatKey] ?? [];
  const { rounds, roundTypes, roundType, formats, format } = selectRounds(
    completeRounds,
    filter,
    now,
  );
  const spansFormats = roundType === 'all';
  const selectedRounds = spansFormats ? rounds : (format?.rounds ?? []);
  // A 3D end is one or two arrows at an unknown distance, so its variance would dominate the pool.
  const targetRounds = selectedRounds.filter(
    round => round.roundType !== 'threeD',
  );

  return {
    roundTypes,
    roundType,
    formats: formats.map(toFormatOption),
    format:
      format &&
      buildFormatStatistics(
        format,
        listUnfilteredRounds(format),
        records.goals,
      ),
    roundCount: selectedRounds.length,
    hasEnoughData: selectedRounds.length >= MIN_ROUND_COUNT,
    consistency: calculateConsistency(
      targetRounds.length > 0 ? targetRounds : selectedRounds,
    ),
    fatigue: calculateFatigue(selectedRounds),
    handicap: buildTrendSeries(rounds, 'handicap'),
    personalBests: (spansFormats
      ? Object.values(roundsByFormatKey)
      : formats.map(listUnfilteredRounds)
    )
      .flatMap(formatRounds => findBestRound(formatRounds) ?? [])
      .sort(compareNewestFirst),
    weeks: calculateWeeklyVolume(
      records.rounds,
      records.arrowLogs,
      now,
      records.doneSessions,
    ),
  };
}

/** The trend that the dashboard of `rounds` opens with, and its format if it has one. */
export function buildHeadline(
  rounds: readonly Round[],
  now: Date,
): { trend: TrendSeries | null; format: RoundFormat | null } {
  const completeRounds = listCompleteRounds(rounds);
  const { format } = selectRounds(completeRounds, DEFAULT_FILTER, now);
  return {
    trend: format
      ? buildTrendSeries(format.rounds, 'averageArrow')
      : buildTrendSeries(completeRounds, 'handicap'),
    format: format?.latestRound ?? null,
  };
}
