import { memoize } from 'es-toolkit';
import type { ServerContext } from '../context';
import { createBatcher } from '../realtime/batcher';
import { publishDuelChanges } from './duelEvents';
import type { MatchRecord, Transition } from './matchRecord';
import { updateMatches, type MatchUpdate } from './updateMatches';

/**
 * Matches are split across this many concurrent transactions. With one, two API processes
 * that serve the two sides of the same duels wait for each other's whole batch.
 */
const SHARD_COUNT = 4;

export interface MatchContext extends ServerContext {
  /** Commits `transition` and notifies the players. Concurrent calls share a transaction. */
  commitTransition(
    matchId: string,
    transition: Transition,
  ): Promise<MatchRecord>;
}

function getShardIndex(matchId: string): number {
  return parseInt(matchId.slice(-2), 16) % SHARD_COUNT;
}

export function createMatchContext(context: ServerContext): MatchContext {
  const { database, realtime, getNow } = context;

  async function commitUpdates(updates: readonly MatchUpdate[]) {
    const now = getNow();
    const { results, changes } = await database.transaction(transaction =>
      updateMatches(transaction, updates, now),
    );
    publishDuelChanges(realtime, changes, now);
    return results;
  }

  const getShardBatcher = memoize<
    (shardIndex: number) => (update: MatchUpdate) => Promise<MatchRecord>
  >(() => createBatcher(commitUpdates));
  return {
    ...context,
    commitTransition: (matchId, transition) =>
      getShardBatcher(getShardIndex(matchId))({ matchId, transition }),
  };
}
