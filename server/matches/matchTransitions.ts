import {
  getOtherSide,
  mapSides,
  parseSubmission,
  replayTurns,
  type Side,
} from '../../core/matches';
import { ServiceError } from '../../core/protocol/errors';
import type { Submission } from '../../core/protocol/matches';
import type { MatchRecord } from './matchRecord';

export function finishMatch(
  match: MatchRecord,
  finishReason: NonNullable<MatchRecord['finishReason']>,
  winner: Side | null = null,
): MatchRecord {
  if (match.status === 'finished') return match;
  return {
    ...match,
    status: 'finished',
    finishReason,
    winner,
    pendingSubmission: null,
    presence: {},
    resumeRequestedBy: null,
  };
}

/** Holds a turn's first submission, and locks the turn on its second. A repeat changes nothing. */
export function submitTurn(
  match: MatchRecord,
  side: Side,
  submission: Submission,
): MatchRecord {
  const { turnIndex } = submission;
  const { turns, pendingSubmission: pending } = match;
  const isRepeat =
    turnIndex < turns.length ||
    (turnIndex === turns.length && pending?.side === side);
  if (isRepeat) return match;

  const { phase } = replayTurns(match);
  if (match.status !== 'live' || phase === 'decided') {
    throw new ServiceError('match_not_live', `status is ${match.status}`);
  }
  const arrows = parseSubmission(match, side, submission.arrows);
  if (!arrows || turnIndex > turns.length) {
    throw new ServiceError(
      'invalid_request',
      `Expected turnIndex ${turns.length} with arrows that are valid in phase ${phase}`,
    );
  }
  if (!pending) return { ...match, pendingSubmission: { side, arrows } };

  const turn = {
    kind: phase,
    ...mapSides(turnSide => (turnSide === side ? arrows : pending.arrows)),
  };
  const lockedMatch = {
    ...match,
    turns: [...turns, turn],
    pendingSubmission: null,
  };
  const { winner } = replayTurns(lockedMatch);
  return winner ? finishMatch(lockedMatch, 'decided', winner) : lockedMatch;
}

export function withdrawFromMatch(match: MatchRecord, side: Side): MatchRecord {
  return match.turns.length === 0
    ? finishMatch(match, 'cancelled')
    : finishMatch(match, 'conceded', getOtherSide(side));
}
