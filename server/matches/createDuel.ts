import { duelChangedEvent } from '../../core/protocol/duels';
import { assertNotBlocked } from '../auth/accessPolicy';
import type { ServerContext } from '../context';
import { emitToPlayers } from './duelEvents';
import { getRoomDeadline } from './duelTransitions';
import { insertMatch, type MatchSettings } from './insertMatch';
import type { MatchRecord } from './matchRecord';

interface DuelSettings extends MatchSettings {
  /** Reserves the room for this account, which sees it as a challenge among its open matches. */
  invitedAccountId?: string;
}

export async function createDuel(
  context: ServerContext,
  { invitedAccountId, ...settings }: DuelSettings,
): Promise<MatchRecord> {
  if (invitedAccountId)
    await assertNotBlocked(context.database, settings.hostId, invitedAccountId);
  const now = context.getNow();
  const createdAt = now.toISOString();
  const match = await insertMatch(context, {
    ...settings,
    opponentType: 'friend',
    status: 'waiting',
    guestId: invitedAccountId,
    createdAt,
    deadlineAt: getRoomDeadline(createdAt),
  });
  emitToPlayers(context.realtime, duelChangedEvent, match, now);
  return match;
}
