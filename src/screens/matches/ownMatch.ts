import { getOtherSide, swapSides } from '../../../core/matches';
import type { Match } from '../../../core/protocol/matches';

/** A match in which the signed-in archer is side `a`, whether or not they are its host. */
export interface OwnMatch extends Omit<
  Match,
  'opponentId' | 'setPointsA' | 'setPointsB'
> {
  isHost: boolean;
}

export function toOwnMatch(match: Match, accountId: string): OwnMatch {
  if (match.hostId === accountId) return { ...match, isHost: true };
  const { winner, pendingSubmission: pending, resumeRequestedBy } = match;
  return {
    ...match,
    isHost: false,
    names: swapSides(match.names),
    winner: winner && getOtherSide(winner),
    turns: match.turns.map(turn => ({ ...turn, ...swapSides(turn) })),
    pendingSubmission: pending && {
      ...pending,
      side: getOtherSide(pending.side),
    },
    remainingAwayMs: swapSides(match.remainingAwayMs),
    resumeRequestedBy: resumeRequestedBy && getOtherSide(resumeRequestedBy),
  };
}

export function isInvitation({ status, isHost }: OwnMatch): boolean {
  return status === 'waiting' && !isHost;
}
