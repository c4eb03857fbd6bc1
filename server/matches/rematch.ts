import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import { ServiceError } from '../../core/protocol/errors';
import { hasLinkRole } from '../auth/accessPolicy';
import { assertPremium } from '../billing/premiumStatus';
import type { Queryable } from '../db/database';
import { matches } from '../db/schema/matches';
import { createArenaMatch } from './arena';
import { createDuel } from './createDuel';
import { joinDuel } from './duelTransitions';
import type { MatchContext } from './matchContext';
import { getOwnMatch, getPlayer, hasPlayer } from './matchQueries';
import { listPlayerIds, type MatchRecord } from './matchRecord';

/**
 * An opponent met by room code has no link to block. Once their invitation is declined,
 * withdrawn or expired, only a new room or an invitation from `guestId` permits another.
 */
async function assertCanInvite(
  database: Queryable,
  hostId: string,
  guestId: string,
): Promise<void> {
  if (await hasLinkRole(database, hostId, 'friend', guestId)) return;
  const [latestMatch] = await database
    .select({ hostId: matches.hostId, rematchOfId: matches.rematchOfId })
    .from(matches)
    .where(
      and(
        hasPlayer(hostId),
        hasPlayer(guestId),
        or(
          isNull(matches.rematchOfId),
          eq(matches.hostId, guestId),
          eq(matches.finishReason, 'cancelled'),
        ),
      ),
    )
    .orderBy(desc(matches.createdAt))
    .limit(1);
  if (latestMatch?.hostId === hostId && latestMatch.rematchOfId) {
    throw new ServiceError(
      'rematch_declined',
      "The caller's last rematch with this opponent was cancelled",
    );
  }
}

/** In a duel, the first player to ask invites the other, and the second accepts. */
export async function requestRematch(
  context: MatchContext,
  accountId: string,
  matchId: string,
): Promise<MatchRecord> {
  const { database, commitTransition } = context;
  const previousMatch = await getOwnMatch(database, accountId, matchId);
  const { format, target, status, aiOpponent } = previousMatch;
  if (status !== 'finished' || previousMatch.turns.length === 0) {
    throw new ServiceError(
      'invalid_request',
      'matchId must name a finished match with at least one end',
    );
  }
  const settings = {
    id: randomUUID(),
    hostId: accountId,
    format,
    target,
    rematchOfId: matchId,
  };
  if (aiOpponent) {
    await assertPremium(context, accountId);
    return createArenaMatch(context, settings, aiOpponent.name);
  }

  const invitedAccountId = listPlayerIds(previousMatch).find(
    playerId => playerId !== accountId,
  );
  if (!invitedAccountId) {
    throw new ServiceError('not_found', "The opponent's account is deleted");
  }
  await assertCanInvite(database, accountId, invitedAccountId);
  const rematch = await createDuel(context, { ...settings, invitedAccountId });
  const player = await getPlayer(database, accountId);
  return commitTransition(rematch.id, (match, now) =>
    joinDuel(match, player, now),
  );
}
