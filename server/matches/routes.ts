import { getMatchplayFormat } from '../../core/matches';
import { createDuelEndpoint } from '../../core/protocol/duels';
import {
  createArenaMatchEndpoint,
  getArenaRatingEndpoint,
  getMatchEndpoint,
  getWinRecordEndpoint,
  listMatchHistoryEndpoint,
  listOpenMatchesEndpoint,
  requestRematchEndpoint,
  submitArenaTurnEndpoint,
  withdrawFromMatchEndpoint,
} from '../../core/protocol/matches';
import { assertFound, hasLinkRole } from '../auth/accessPolicy';
import type { Caller } from '../auth/authentication';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { createArenaMatch, submitArenaTurn } from './arena';
import { getArenaRating } from './arenaRating';
import { createDuel } from './createDuel';
import { registerDeadlineSweep } from './deadlineSweep';
import { registerDuelHandlers } from './duelHandlers';
import { createMatchContext } from './matchContext';
import {
  countWinsAndLosses,
  getOwnMatch,
  getPlayer,
  listMatchHistory,
  listOpenMatches,
} from './matchQueries';
import { getPlayerSide, type MatchRecord } from './matchRecord';
import { withdrawFromMatch } from './matchTransitions';
import { toMatchView } from './matchView';
import { requestRematch } from './rematch';

export function registerMatchRoutes(serverContext: ServerContext): void {
  const context = createMatchContext(serverContext);
  const { app, database, commitTransition, getNow } = context;
  const toView = (match: MatchRecord, { accountId }: Caller) =>
    toMatchView(match, accountId, getNow());

  registerDuelHandlers(context);
  registerDeadlineSweep(context);

  registerEndpoint(app, listOpenMatchesEndpoint, async ({ caller }) => {
    const openMatches = await listOpenMatches(database, caller.accountId);
    return { matches: openMatches.map(match => toView(match, caller)) };
  });

  registerEndpoint(app, listMatchHistoryEndpoint, async ({ caller, query }) => {
    const { page, nextCursor } = await listMatchHistory(
      database,
      caller.accountId,
      query,
    );
    return { matches: page.map(match => toView(match, caller)), nextCursor };
  });

  registerEndpoint(app, getWinRecordEndpoint, ({ caller, query }) =>
    countWinsAndLosses(database, caller.accountId, query.opponentType),
  );

  registerEndpoint(app, getMatchEndpoint, async ({ caller, params }) => {
    const match = await getOwnMatch(database, caller.accountId, params.matchId);
    return toView(match, caller);
  });

  registerEndpoint(
    app,
    withdrawFromMatchEndpoint,
    async ({ caller, params }) => {
      const finishedMatch = await commitTransition(params.matchId, match =>
        withdrawFromMatch(match, getPlayerSide(match, caller.accountId)),
      );
      return toView(finishedMatch, caller);
    },
  );

  registerEndpoint(app, requestRematchEndpoint, async ({ caller, params }) => {
    const match = await requestRematch(
      context,
      caller.accountId,
      params.matchId,
    );
    return toView(match, caller);
  });

  registerEndpoint(app, createDuelEndpoint, async ({ caller, body }) => {
    const { friendId, ...settings } = body;
    const hostId = caller.accountId;
    if (friendId)
      assertFound(await hasLinkRole(database, hostId, 'friend', friendId));
    const match = await createDuel(context, {
      ...settings,
      hostId,
      invitedAccountId: friendId,
    });
    return toView(match, caller);
  });

  registerEndpoint(app, getArenaRatingEndpoint, ({ caller }) =>
    getArenaRating(database, caller.accountId),
  );

  registerEndpoint(app, createArenaMatchEndpoint, async ({ caller, body }) => {
    const { mode, ...settings } = body;
    const { bowType } = await getPlayer(database, caller.accountId);
    const match = await createArenaMatch(context, {
      ...settings,
      hostId: caller.accountId,
      format: mode === 'matchplay' ? getMatchplayFormat(bowType) : mode,
    });
    return toView(match, caller);
  });

  registerEndpoint(
    app,
    submitArenaTurnEndpoint,
    async ({ caller, params, body }) => {
      const match = await submitArenaTurn(
        context,
        caller.accountId,
        params.matchId,
        body,
      );
      return toView(match, caller);
    },
  );
}
