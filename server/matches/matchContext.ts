import type { ServerContext } from '../context';
import { createBatcher } from '../realtime/batcher';
import { publishDuelChanges } from './duelEvents';
import type { MatchRecord, Transition } from './matchRecord';
import { updateMatches, type MatchUpdate } from './updateMatches';

export interface MatchContext extends ServerContext {
  /** Commits `transition` and notifies the players. Concurrent calls share a transaction. */
  commitTransition(
    matchId: string,
    transition: Transition,
  ): Promise<MatchRecord>;
}

export function createMatchContext(context: ServerContext): MatchContext {
  const { database, realtime, getNow } = context;
  const commitUpdate = createBatcher<MatchUpdate, MatchRecord>(
    async updates => {
      const now = getNow();
      const { results, changes } = await database.transaction(transaction =>
        updateMatches(transaction, updates, now),
      );
      publishDuelChanges(realtime, changes, now);
      return results;
    },
  );
  return {
    ...context,
    commitTransition: (matchId, transition) =>
      commitUpdate({ matchId, transition }),
  };
}
