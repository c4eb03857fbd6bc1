import { MATCH_LENGTHS, SET_POINTS, WINNING_SET_POINTS } from './matchFormats';
import { getOtherSide, type Side } from './sides';
import { replayTurns, type TurnLog } from './turns';

export interface RequiredTotal {
  goal: 'set' | 'lead' | 'match';
  /** May be below zero or above the maximum of an end. */
  total: number;
}

/** The lowest total with which `side` reaches its goal in the next end, if the other side shoots `otherTotal`. */
export function calculateRequiredTotal(
  log: TurnLog,
  side: Side,
  otherTotal: number,
): RequiredTotal {
  const { scoreA, scoreB } = replayTurns(log);
  const score = { a: scoreA, b: scoreB };
  if (log.format === 'sets') {
    const missingPoints = WINNING_SET_POINTS - score[side];
    return {
      goal: missingPoints <= SET_POINTS.win ? 'match' : 'set',
      total: missingPoints <= SET_POINTS.tie ? otherTotal : otherTotal + 1,
    };
  }
  const isLastEnd = log.turns.length === MATCH_LENGTHS[log.format].endCount - 1;
  return {
    goal: isLastEnd ? 'match' : 'lead',
    total: score[getOtherSide(side)] + otherTotal + 1 - score[side],
  };
}
