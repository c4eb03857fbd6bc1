import { v4 as createUuid } from 'uuid';
import type { Round } from '../../core/protocol/entities/round';
import {
  getArrowValue,
  STANDARD_FORMATS,
  tallyRound,
  type Point,
  type ScoredEnd,
} from '../../core/scoring';

export interface ScoredRound {
  round: Round;
  ends: ScoredEnd[];
}

/** A number is a value from the keypad; a point is plotted on a ten-zone face. */
type Shot = number | Point;

/** A closed WA 18 with the given ends, unless `overrides` say otherwise. */
export function createScoredRound(
  shotsByEnd: readonly (readonly Shot[])[],
  overrides: Partial<Round> = {},
): ScoredRound {
  const ends = shotsByEnd.map((shots, endIndex) => ({
    id: createUuid(),
    index: endIndex,
    arrows: shots.map((shot, index) => ({
      id: createUuid(),
      index,
      ...(typeof shot === 'number'
        ? { value: shot, isX: false, x: null, y: null }
        : { ...getArrowValue(shot), ...shot }),
    })),
  }));
  const { stages = STANDARD_FORMATS.wa18.stages } = overrides;
  const round: Round = {
    ...STANDARD_FORMATS.wa18,
    id: createUuid(),
    version: 1,
    isIndoor: true,
    setupId: null,
    input: 'keypad',
    status: 'closed',
    startedAt: '2026-06-01T10:00:00.000Z',
    closedAt: '2026-06-01T12:00:00.000Z',
    notes: '',
    sightMoveArrowCounts: [],
    ...tallyRound(stages, ends),
    ...overrides,
  };
  return { round, ends };
}
