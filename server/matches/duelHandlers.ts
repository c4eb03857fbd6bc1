import { MINUTE_MS } from '../../core/durations';
import type { Side } from '../../core/matches';
import {
  joinDuelEvent,
  reportPresenceEvent,
  resumeDuelEvent,
  submitDuelTurnEvent,
} from '../../core/protocol/duels';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { SocketCaller } from '../realtime/realtime';
import {
  joinDuel,
  markAway,
  markPresent,
  requestResume,
} from './duelTransitions';
import type { MatchContext } from './matchContext';
import { getPlayer, getRoomMatchId } from './matchQueries';
import {
  createMatchNotFoundError,
  getPlayerSide,
  type MatchRecord,
} from './matchRecord';
import { submitTurn } from './matchTransitions';
import { toMatchView, toOpenTurnView } from './matchView';

const JOINS_PER_ACCOUNT: RateLimit = {
  name: 'duelJoinsPerAccount',
  maxRequestCount: 30,
  windowMs: 15 * MINUTE_MS,
};

export function registerDuelHandlers(context: MatchContext): void {
  const { database, realtime, commitTransition, getNow } = context;

  function updateOwnDuel(
    matchId: string,
    { accountId }: SocketCaller,
    transition: (match: MatchRecord, side: Side, now: Date) => MatchRecord,
  ) {
    return commitTransition(matchId, (match, now) => {
      if (match.opponentType !== 'friend')
        throw createMatchNotFoundError(matchId);
      return transition(match, getPlayerSide(match, accountId), now);
    });
  }

  function updatePresence(
    matchId: string,
    caller: SocketCaller,
    isPresent: boolean,
  ) {
    return updateOwnDuel(matchId, caller, (match, side, now) =>
      (isPresent ? markPresent : markAway)(match, side, caller.socketId, now),
    );
  }

  /** A phone shows one duel at a time, so each duel replaces the socket's previous one. */
  function markAwayOnDisconnect(matchId: string, caller: SocketCaller) {
    caller.setDisconnectHandler('duel', () =>
      updatePresence(matchId, caller, false),
    );
  }

  realtime.registerEvent(joinDuelEvent, async ({ roomCode }, caller) => {
    const { accountId, socketId } = caller;
    await enforceRateLimit(context, JOINS_PER_ACCOUNT, accountId);
    const matchId = await getRoomMatchId(database, roomCode);
    const player = await getPlayer(database, accountId);
    const updatedMatch = await commitTransition(matchId, (match, now) => {
      const joinedMatch = joinDuel(match, player, now);
      const side = getPlayerSide(joinedMatch, accountId);
      return markPresent(joinedMatch, side, socketId, now);
    });
    markAwayOnDisconnect(matchId, caller);
    return toMatchView(updatedMatch, accountId, getNow());
  });

  realtime.registerEvent(
    reportPresenceEvent,
    async ({ matchId, isPresent }, caller) => {
      const match = await updatePresence(matchId, caller, isPresent);
      if (isPresent) markAwayOnDisconnect(matchId, caller);
      return toMatchView(match, caller.accountId, getNow());
    },
  );

  realtime.registerEvent(submitDuelTurnEvent, async (submission, caller) => {
    const updatedMatch = await updateOwnDuel(
      submission.matchId,
      caller,
      (match, side) => submitTurn(match, side, submission),
    );
    return toOpenTurnView(updatedMatch, caller.accountId);
  });

  realtime.registerEvent(resumeDuelEvent, async ({ matchId }, caller) => {
    const match = await updateOwnDuel(matchId, caller, requestResume);
    return toMatchView(match, caller.accountId, getNow());
  });
}
