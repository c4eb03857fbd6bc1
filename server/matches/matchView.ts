import { pick } from 'es-toolkit';
import { mapSides, replayTurns } from '../../core/matches';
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

function getMatchMode({ opponentType, format }: MatchRecord): Match['mode'] {
  if (opponentType === 'friend') return 'duel';
  return format === 'qualification' ? format : 'matchplay';
}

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
  const setScore = match.format === 'sets' ? replayTurns(match) : null;
  return {
    ...pick(match, PUBLIC_FIELDS),
    mode: getMatchMode(match),
    opponentId: match.guestId,
    setPointsA: setScore?.scoreA ?? 0,
    setPointsB: setScore?.scoreB ?? 0,
    aiRating: match.aiOpponent?.rating ?? null,
    pendingSubmission: toOpenTurnView(match, accountId).pendingSubmission,
    remainingAwayMs: mapSides(side => getRemainingAwayMs(match, side, now)),
  };
}
