import { randomUUID } from 'node:crypto';
import { ServiceError } from '../../core/protocol/errors';
import { assertPremium } from '../billing/premiumStatus';
import { createArenaMatch } from './arena';
import { createDuel } from './createDuel';
import { joinDuel } from './duelTransitions';
import type { MatchContext } from './matchContext';
import { getOwnMatch, getPlayer } from './matchQueries';
import { listPlayerIds, type MatchRecord } from './matchRecord';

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
  const rematch = await createDuel(context, { ...settings, invitedAccountId });
  const player = await getPlayer(database, accountId);
  return commitTransition(rematch.id, (match, now) =>
    joinDuel(match, player, now),
  );
}
