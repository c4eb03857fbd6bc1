import { randomUUID } from 'node:crypto';
import {
  createDuelEndpoint,
  joinDuelEvent,
  reportPresenceEvent,
  submitDuelTurnEvent,
} from '../../../core/protocol/duels';
import { parseArrowLabels } from '../../../dev/testing/arrowLabels';
import { TARGET } from '../../../server/matches/__tests__/duelPlayers';

/** The heartbeat of the duel screen. Resolves to the match. */
export function reportPresence(phone, matchId) {
  return phone.account.socket.sendEvent(reportPresenceEvent, {
    matchId,
    isPresent: true,
  });
}

export async function startDuel(host, guest) {
  const { id, roomCode } = await host.account.api.callEndpoint(
    createDuelEndpoint,
    {
      body: { id: randomUUID(), format: 'sets', target: TARGET },
    },
  );
  await reportPresence(host, id);
  await guest.account.socket.sendEvent(joinDuelEvent, { roomCode });
  return { matchId: id, roomCode };
}

export function submitEnd(phone, matchId, turnIndex, labels) {
  return phone.account.socket.sendEvent(submitDuelTurnEvent, {
    matchId,
    turnIndex,
    arrows: parseArrowLabels(labels),
  });
}
