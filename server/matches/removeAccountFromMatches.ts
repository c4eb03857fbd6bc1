import { and, isNull, ne, or } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { matches } from '../db/schema/matches';
import { hasPlayer, listMatchIds } from './matchQueries';
import { getPlayerSide, type Transition } from './matchRecord';
import { finishMatch } from './matchTransitions';
import { updateMatches, type MatchChange } from './updateMatches';

/**
 * Deletes the matches that have no other player, and finishes the account's open duels.
 * Call it first in the transaction that deletes the account, and pass the result to
 * `publishDuelChanges` after the commit.
 */
export async function removeAccountFromMatches(
  transaction: Queryable,
  accountId: string,
  now: Date,
): Promise<MatchChange[]> {
  await transaction
    .delete(matches)
    .where(
      and(
        hasPlayer(accountId),
        or(isNull(matches.hostId), isNull(matches.guestId)),
      ),
    );
  const matchIds = await listMatchIds(
    transaction,
    and(hasPlayer(accountId), ne(matches.status, 'finished')),
  );
  const transition: Transition = match => ({
    ...finishMatch(
      match,
      match.turns.length > 0 ? 'accountDeleted' : 'cancelled',
    ),
    names: { ...match.names, [getPlayerSide(match, accountId)]: null },
  });
  const updates = matchIds.map(matchId => ({ matchId, transition }));
  return (await updateMatches(transaction, updates, now)).changes;
}
