import { pick } from 'es-toolkit';
import { mapSides } from '../../core/matches';
import type { OpenTurn } from '../../core/protocol/duels';
import type { Match } from '../../core/protocol/matches';
import { getRemainingAwayMs } from './duelTransitions';
import { getPlayerSide, type MatchRecord } from './matchRecord';

const PUBLIC_FIELDS = [
  'id',
  'version',
  'opponentType',
  'format',
  'target',
  'hostId',
  'names',
  'roomCode',
  'rematchOfId',
  'createdAt',
  'status',
  'winner',
  'finishReason',
  'turns',
  'resumeRequestedBy',
] as const;

export function toOpenTurnView(
  match: MatchRecord,
  accountId: string,
): OpenTurn {
  const ownSide = getPlayerSide(match, accountId);
  const { id, version, turns, pendingSubmission: pending } = match;
  return {
    id,
    version,
    turnIndex: turns.length,
    pendingSubmission: pending && {
      side: pending.side,
      arrows: pending.side === ownSide ? pending.arrows : null,
    },
  };
}

/** What `accountId` may see: neither the AI opponent's seed nor the other side's unlocked arrows. */
export function toMatchView(
  match: MatchRecord,
  accountId: string,
  now: Date,
): Match {
  return {
    ...pick(match, PUBLIC_FIELDS),
    aiRating: match.aiOpponent?.rating ?? null,
    pendingSubmission: toOpenTurnView(match, accountId).pendingSubmission,
    remainingAwayMs: mapSides(side => getRemainingAwayMs(match, side, now)),
  };
}
