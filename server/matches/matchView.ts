import { pick } from 'es-toolkit';
import { mapSides } from '../../core/matches';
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

/** What `accountId` may see: neither the AI opponent's seed nor the other side's unlocked arrows. */
export function toMatchView(
  match: MatchRecord,
  accountId: string,
  now: Date,
): Match {
  const ownSide = getPlayerSide(match, accountId);
  const { pendingSubmission: pending } = match;
  return {
    ...pick(match, PUBLIC_FIELDS),
    aiRating: match.aiOpponent?.rating ?? null,
    pendingSubmission: pending && {
      side: pending.side,
      arrows: pending.side === ownSide ? pending.arrows : null,
    },
    remainingAwayMs: mapSides(side => getRemainingAwayMs(match, side, now)),
  };
}
