import { range } from 'es-toolkit';
import { DAY_MS } from '../../core/durations';
import type { InputMode } from '../../core/protocol/entities/round';
import type { RandomGenerator } from '../../core/random';
import {
  STANDARD_FORMATS,
  tallyRound,
  type RoundFormat,
} from '../../core/scoring';
import type { Evidence } from '../../core/training/coach/evidence';
import {
  simulateRound,
  type ArcherModel,
  type SimulatedRound,
} from './simulateRound';

/** Per axis, in face radii. */
export const CLUB_SIGMA = 0.15;

interface DailyRoundOptions {
  /** How the archer differs from a centred, circular group of `CLUB_SIGMA`. */
  fault?: Partial<ArcherModel>;
  roundCount?: number;
  input?: InputMode;
  format?: RoundFormat;
  lastStartedAt?: Date;
}

/** One round a day, oldest first. */
export function simulateDailyRounds(
  random: RandomGenerator,
  {
    fault,
    roundCount = 5,
    input,
    format = STANDARD_FORMATS.wa720_70,
    lastStartedAt = new Date(Date.now() - DAY_MS),
  }: DailyRoundOptions = {},
): SimulatedRound[] {
  const model = { sigmaX: CLUB_SIGMA, sigmaY: CLUB_SIGMA, ...fault };
  return range(1 - roundCount, 1).map(dayOffset =>
    simulateRound(random, {
      format,
      model,
      input,
      startedAt: new Date(lastStartedAt.getTime() + dayOffset * DAY_MS),
    }),
  );
}

/** The evidence of a club recurve archer who has recorded nothing but `rounds`. */
export function createEvidence(rounds: readonly SimulatedRound[]): Evidence {
  return {
    archer: { level: 'club', bowType: 'recurve' },
    rounds: rounds.map(({ fields, ends }) => ({
      ...fields,
      ...tallyRound(fields.stages, ends),
      bowType: null,
      ends,
    })),
    matches: [],
    formReports: [],
    weeklyArrowCounts: null,
  };
}
