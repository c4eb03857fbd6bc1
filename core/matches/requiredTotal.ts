import { MATCH_LENGTHS, SET_POINTS, WINNING_SET_POINTS } from './matchFormats';
import { getOtherSide, type Side } from './sides';
import { replayTurns, type TurnLog } from './turns';

interface RequiredTotal {
  goal: 'set' | 'lead' | 'match' | 'tiedSet' | 'tiedTotal';
  /** May be below zero or above the maximum of an end. */
  total: number;
}

/**
 * The lowest total with which `side` reaches its goal in the next end, if the other side shoots
 * `otherTotal`. The goal is a tie if a win requires more than `maxTotal`, unless a tie loses the match.
 */
export function calculateRequiredTotal(
  log: TurnLog,
  side: Side,
  otherTotal: number,
  maxTotal: number,
): RequiredTotal {
  const { scoreA, scoreB } = replayTurns(log);
  const score = { a: scoreA, b: scoreB };
  const otherScore = score[getOtherSide(side)];
  if (log.format === 'sets') {
    const missingPoints = WINNING_SET_POINTS - score[side];
    if (missingPoints <= SET_POINTS.tie)
      return { goal: 'match', total: otherTotal };
    const doesTieLoseMatch = otherScore + SET_POINTS.tie >= WINNING_SET_POINTS;
    if (otherTotal >= maxTotal && !doesTieLoseMatch)
      return { goal: 'tiedSet', total: otherTotal };
    return {
      goal: missingPoints <= SET_POINTS.win ? 'match' : 'set',
      total: otherTotal + 1,
    };
  }
  const tyingTotal = otherScore + otherTotal - score[side];
  if (tyingTotal >= maxTotal) return { goal: 'tiedTotal', total: tyingTotal };
  const isLastEnd = log.turns.length === MATCH_LENGTHS[log.format].endCount - 1;
  return { goal: isLastEnd ? 'match' : 'lead', total: tyingTotal + 1 };
}
