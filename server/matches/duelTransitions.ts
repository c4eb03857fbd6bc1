import { DAY_MS, getOffsetTimestamp } from '../../core/durations';
import { mapSides, SIDES, type Side } from '../../core/matches';
import { HEARTBEAT_INTERVAL_MS, MAX_AWAY_MS } from '../../core/protocol/duels';
import { ServiceError } from '../../core/protocol/errors';
import type { MatchRecord } from './matchRecord';
import { finishMatch } from './matchTransitions';

export const PRESENCE_LEASE_MS = 2 * HEARTBEAT_INTERVAL_MS;
const ROOM_LIFETIME_MS = DAY_MS;

function getAwayFromMs(match: MatchRecord, side: Side): number {
  return Date.parse(match.presence[side]?.awayFrom ?? match.createdAt);
}

function isLiveDuel({ opponentType, status }: MatchRecord): boolean {
  return opponentType === 'friend' && status === 'live';
}

/** Null unless `side` is away from a live duel. */
export function getRemainingAwayMs(
  match: MatchRecord,
  side: Side,
  now: Date,
): number | null {
  const awayMs = now.getTime() - getAwayFromMs(match, side);
  return isLiveDuel(match) && awayMs >= 0
    ? Math.max(0, MAX_AWAY_MS - awayMs)
    : null;
}

export function getRoomDeadline(createdAt: string): string {
  return getOffsetTimestamp(new Date(createdAt), ROOM_LIFETIME_MS);
}

export function calculateDeadline(match: MatchRecord): string | null {
  if (match.status === 'waiting') return getRoomDeadline(match.createdAt);
  if (!isLiveDuel(match)) return null;
  const awayFromMs = Math.min(...SIDES.map(side => getAwayFromMs(match, side)));
  return getOffsetTimestamp(new Date(awayFromMs), MAX_AWAY_MS);
}

export function enforceDeadline(match: MatchRecord, now: Date): MatchRecord {
  if (!match.deadlineAt || Date.parse(match.deadlineAt) >= now.getTime())
    return match;
  return match.status === 'waiting'
    ? finishMatch(match, 'cancelled')
    : { ...match, status: 'abandoned' };
}

/** A side that is already away gets the whole of `MAX_AWAY_MS` from `now`. */
function startPlay(match: MatchRecord, now: Date): MatchRecord {
  const awayFrom = now.toISOString();
  return {
    ...match,
    status: 'live',
    resumeRequestedBy: null,
    presence: mapSides(side => {
      const presence = match.presence[side];
      return presence && presence.awayFrom > awayFrom
        ? presence
        : { socketId: null, awayFrom };
    }),
  };
}

export function markPresent(
  match: MatchRecord,
  side: Side,
  socketId: string,
  now: Date,
): MatchRecord {
  if (match.status === 'finished') return match;
  const awayFrom = getOffsetTimestamp(now, PRESENCE_LEASE_MS);
  return {
    ...match,
    presence: { ...match.presence, [side]: { socketId, awayFrom } },
  };
}

/** Ends the lease of `socketId`. A lease that has expired or passed to another socket stays as it is. */
export function markAway(
  match: MatchRecord,
  side: Side,
  socketId: string,
  now: Date,
): MatchRecord {
  const presence = match.presence[side];
  const awayFrom = now.toISOString();
  if (presence?.socketId !== socketId || presence.awayFrom <= awayFrom)
    return match;
  return {
    ...match,
    presence: { ...match.presence, [side]: { socketId: null, awayFrom } },
  };
}

/** Makes `player` the guest and starts the duel. Its own players may join again. */
export function joinDuel(
  match: MatchRecord,
  player: { accountId: string; name: string },
  now: Date,
): MatchRecord {
  const { accountId, name } = player;
  if (match.status === 'finished') {
    throw new ServiceError('room_finished', 'status is finished');
  }
  if (match.hostId === accountId) return match;
  if (match.guestId !== null && match.guestId !== accountId) {
    throw new ServiceError('room_full', 'guestId is another account');
  }
  return match.status === 'waiting'
    ? startPlay(
        { ...match, guestId: accountId, names: { ...match.names, b: name } },
        now,
      )
    : match;
}

export function requestResume(
  match: MatchRecord,
  side: Side,
  now: Date,
): MatchRecord {
  if (match.status !== 'abandoned' || match.resumeRequestedBy === side)
    return match;
  return match.resumeRequestedBy
    ? startPlay(match, now)
    : { ...match, resumeRequestedBy: side };
}
