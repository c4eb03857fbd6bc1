import { groupBy, uniq, without } from 'es-toolkit';
import { DAY_MS, getOffsetTimestamp } from '../durations';
import {
  ROUND_TYPES,
  type Round,
  type RoundType,
} from '../protocol/entities/round';
import {
  compareNewestFirst,
  getFormatKey,
  getRoundCompletion,
} from '../scoring';
import { MIN_ROUND_COUNT } from './trend';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: null };

export type Period = keyof typeof PERIOD_DAY_COUNTS;
export const PERIODS = Object.keys(PERIOD_DAY_COUNTS) as Period[];

export interface DashboardFilter {
  period: Period;
  /** Null selects every setup. */
  setupId: string | null;
  /** Null selects the type of the latest format with enough rounds, or else `all`. */
  roundType: RoundType | 'all' | null;
  /** Null selects the round type's latest format, preferring one with enough rounds. */
  formatKey: string | null;
}

export const DEFAULT_FILTER: DashboardFilter = {
  period: 'all',
  setupId: null,
  roundType: null,
  formatKey: null,
};

/** The rounds of one format, whatever their names and round types. */
export interface FormatRounds {
  formatKey: string;
  latestRound: Round;
  /** Oldest first. */
  rounds: Round[];
}

export interface RoundSelection {
  /** The complete rounds of the period and setup, in every format, oldest first. */
  rounds: Round[];
  roundTypes: RoundType[];
  roundType: RoundType | 'all';
  /** The formats of `roundType`, most recently shot first. */
  formats: FormatRounds[];
  format: FormatRounds | null;
}

/** Oldest first. */
export function listCompleteRounds(rounds: readonly Round[]): Round[] {
  return rounds
    .filter(round => getRoundCompletion(round) === 'complete')
    .sort((a, b) => compareNewestFirst(b, a));
}

/** The types that `rounds` were shot as, latest first; `custom` only if there is no other. */
function listRoundTypes(rounds: readonly Round[]): RoundType[] {
  const types = uniq(rounds.map(round => round.roundType).reverse());
  return types.length > 1 ? without(types, 'custom') : types;
}

function groupByFormat(rounds: readonly Round[]) {
  return Object.entries(groupBy(rounds, round => getFormatKey(round.stages)))
    .map(([formatKey, formatRounds]) => ({
      formatKey,
      latestRound: formatRounds.at(-1) as Round,
      rounds: formatRounds,
      roundTypes: listRoundTypes(formatRounds),
    }))
    .sort((a, b) => compareNewestFirst(a.latestRound, b.latestRound));
}

function hasEnoughRounds({ rounds }: FormatRounds): boolean {
  return rounds.length >= MIN_ROUND_COUNT;
}

/** Applies `filter` to `completeRounds`, the result of `listCompleteRounds`. */
export function selectRounds(
  completeRounds: readonly Round[],
  filter: DashboardFilter,
  now: Date,
): RoundSelection {
  const dayCount = PERIOD_DAY_COUNTS[filter.period];
  const periodStart =
    dayCount === null ? '' : getOffsetTimestamp(now, -dayCount * DAY_MS);
  const rounds = completeRounds.filter(
    ({ startedAt, setupId }) =>
      startedAt >= periodStart &&
      (filter.setupId === null || setupId === filter.setupId),
  );

  const allFormats = groupByFormat(rounds);
  const listFormats = (type: RoundType) =>
    allFormats.filter(format => format.roundTypes.includes(type));
  const roundType =
    filter.roundType ??
    allFormats.find(hasEnoughRounds)?.roundTypes[0] ??
    'all';
  const formats = roundType === 'all' ? [] : listFormats(roundType);

  return {
    rounds,
    roundTypes: ROUND_TYPES.filter(
      type => type === roundType || listFormats(type).length > 0,
    ),
    roundType,
    formats,
    format:
      formats.find(format => format.formatKey === filter.formatKey) ??
      formats.find(hasEnoughRounds) ??
      formats[0] ??
      null,
  };
}
