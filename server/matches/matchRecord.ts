import type { BySide, Side } from '../../core/matches';
import { ServiceError } from '../../core/protocol/errors';
import type { matches } from '../db/schema/matches';

/** A whole match, with what its players must not see. `toMatchView` makes it safe to send. */
export type MatchRecord = typeof matches.$inferSelect & {
  names: BySide<string | null>;
};

/** Returns `match` itself if nothing changes, and throws a `ServiceError` to refuse. */
export type Transition = (match: MatchRecord, now: Date) => MatchRecord;

export function createMatchNotFoundError(matchId: string): ServiceError {
  return new ServiceError('not_found', `The caller has no match ${matchId}`);
}

/** Throws `not_found` for a third account, so that a refusal does not reveal the match. */
export function getPlayerSide(match: MatchRecord, accountId: string): Side {
  if (match.hostId === accountId) return 'a';
  if (match.guestId === accountId) return 'b';
  throw createMatchNotFoundError(match.id);
}

export function listPlayerIds({ hostId, guestId }: MatchRecord): string[] {
  return [hostId, guestId].filter(accountId => accountId !== null);
}
