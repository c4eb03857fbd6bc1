import { canScoreValue, isSameArrowValue, toArrowValue } from '../scoring';
import {
  hasInnerTen,
  MATCH_LENGTHS,
  type MatchFormat,
  type MatchTarget,
} from './matchFormats';
import {
  calculateMatchState,
  type MatchPhase,
  type MatchScorecard,
  type MatchState,
} from './matchState';
import { measureRadius, type MatchArrow } from './shootOff';
import type { BySide, Side } from './sides';

export const TURN_KINDS = ['end', 'shootOff', 'measurement'] as const;

/** One submission from each side. A measurement repeats the shoot-off arrows with their positions. */
export interface Turn extends BySide<MatchArrow[]> {
  kind: (typeof TURN_KINDS)[number];
}

/** A match as it is stored: its locked turns, in order. */
export interface TurnLog {
  format: MatchFormat;
  turns: Turn[];
}

export interface MatchLog extends TurnLog {
  target: MatchTarget;
}

export function buildMatchScorecard({
  format,
  turns,
}: TurnLog): MatchScorecard {
  const scorecard: MatchScorecard = { format, ends: [], shootOffs: [] };
  for (const { kind, a, b } of turns) {
    if (kind === 'measurement') scorecard.shootOffs.pop();
    if (kind === 'end') scorecard.ends.push({ a, b });
    else if (a[0] && b[0]) scorecard.shootOffs.push({ a: a[0], b: b[0] });
  }
  return scorecard;
}

export function replayTurns(log: TurnLog): MatchState {
  return calculateMatchState(buildMatchScorecard(log));
}

export function getTurnArrowCount(
  format: MatchFormat,
  phase: MatchPhase,
): number {
  return phase === 'end' ? MATCH_LENGTHS[format].arrowsPerEnd : 1;
}

/** The stored form of the `arrows` that `side` submits, or null if they are invalid for the next turn. */
export function parseSubmission(
  match: MatchLog,
  side: Side,
  arrows: readonly MatchArrow[],
): MatchArrow[] | null {
  const { phase } = replayTurns(match);
  const { target } = match;
  if (
    phase === 'decided' ||
    arrows.length !== getTurnArrowCount(match.format, phase) ||
    (hasInnerTen(target) && arrows.some(arrow => arrow.isX))
  ) {
    return null;
  }
  if (phase !== 'measurement') return arrows.map(toArrowValue);

  const [arrow] = arrows;
  const lockedArrow = match.turns.at(-1)?.[side][0];
  if (!arrow?.position || !lockedArrow) return null;
  const { position } = arrow;
  return isSameArrowValue(arrow, lockedArrow) &&
    canScoreValue(position, arrow, target.scoringSystem)
    ? [{ ...lockedArrow, position, radius: measureRadius(position, target) }]
    : null;
}
