import { SIDES } from '../../core/matches';
import {
  duelChangedEvent,
  duelPresenceEvent,
  duelTurnLockedEvent,
  duelTurnSubmittedEvent,
} from '../../core/protocol/duels';
import type { Match } from '../../core/protocol/matches';
import type { ServerEvent } from '../../core/protocol/socketEvent';
import type { Realtime } from '../realtime/realtime';
import { getRemainingAwayMs } from './duelTransitions';
import { listPlayerIds, type MatchRecord } from './matchRecord';
import { toMatchView, toOpenTurnView } from './matchView';
import type { MatchChange } from './updateMatches';

const PUBLISHED_FIELDS = ['status', 'resumeRequestedBy'] as const;

/** Null for a change that does not need the whole match, such as a renewed lease. */
function selectEvent(
  { before, after }: MatchChange,
  now: Date,
): ServerEvent<Match> | null {
  if (after.turns.length > before.turns.length) return duelTurnLockedEvent;
  if (PUBLISHED_FIELDS.some(field => before[field] !== after[field]))
    return duelChangedEvent;
  const hasPresenceChanged = SIDES.some(
    side =>
      getRemainingAwayMs(before, side, now) !==
      getRemainingAwayMs(after, side, now),
  );
  return hasPresenceChanged ? duelPresenceEvent : null;
}

export function emitToPlayers(
  realtime: Realtime,
  event: ServerEvent<Match>,
  match: MatchRecord,
  now: Date,
): void {
  const playerIds = listPlayerIds(match);
  // The two views differ only while a submission is pending.
  const recipientGroups = match.pendingSubmission
    ? playerIds.map(accountId => [accountId])
    : [playerIds];
  for (const accountIds of recipientGroups) {
    const [viewerId] = accountIds;
    if (viewerId)
      realtime.emitToAccounts(
        accountIds,
        event,
        toMatchView(match, viewerId, now),
      );
  }
}

function emitPendingSubmission(realtime: Realtime, match: MatchRecord): void {
  const otherId =
    match.pendingSubmission?.side === 'a' ? match.guestId : match.hostId;
  if (!otherId) return;
  realtime.emitToAccounts(
    [otherId],
    duelTurnSubmittedEvent,
    toOpenTurnView(match, otherId),
  );
}

/** Call it after the transaction of `changes` has committed. */
export function publishDuelChanges(
  realtime: Realtime,
  changes: readonly MatchChange[],
  now: Date,
): void {
  for (const change of changes) {
    const { before, after } = change;
    if (after.opponentType === 'ai') continue;
    const event = selectEvent(change, now);
    if (event) {
      emitToPlayers(realtime, event, after, now);
    } else if (after.pendingSubmission !== before.pendingSubmission) {
      emitPendingSubmission(realtime, after);
    }
  }
}
