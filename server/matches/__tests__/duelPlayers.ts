import { randomUUID } from 'node:crypto';
import { parseArrowLabels } from '../../../dev/testing/arrowLabels';
import { connectSocket } from '../../../dev/testing/testSocket';
import { waitUntil } from '../../../dev/testing/waitUntil';

const EVENT_TIMEOUT_MS = 10_000;

export const TARGET = {
  distanceM: 70,
  distanceUnit: 'm',
  faceDiameterCm: 122,
  scoringSystem: '10_zone',
};

/** A connected account that records every event that it receives. */
export async function connectPlayer(account, apiUrl) {
  const socket = await connectSocket(apiUrl, account.accessToken);
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  /** Resolves to the response, or to `{code, message}`. */
  async function sendEvent(name, payload) {
    const { data, error } = await socket.emitWithAck(name, payload);
    return data ?? error;
  }

  const listPayloads = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    ...account,
    socket,
    events,
    sendEvent,
    listPayloads,
    getMatch: async matchId =>
      (await account.sendRequest(`GET /matches/${matchId}`)).body,
    submitArrows: (matchId, turnIndex, labels, position) =>
      sendEvent('duel:end_submit', {
        matchId,
        turnIndex,
        arrows: parseArrowLabels(labels).map(arrow => ({ ...arrow, position })),
      }),
    reportPresence: (matchId, isPresent = true) =>
      sendEvent('duel:presence', { matchId, isPresent }),
    waitForEvent: (name, isExpected = () => true) =>
      waitUntil(() => listPayloads(name).find(isExpected), {
        timeoutMs: EVENT_TIMEOUT_MS,
        intervalMs: 5,
      }),
  };
}

export async function createRoom(host, id = randomUUID()) {
  const { body } = await host.sendRequest('POST /duels', {
    id,
    format: 'sets',
    target: TARGET,
  });
  return body;
}

export async function startDuel(host, guest) {
  const { id, roomCode } = await createRoom(host);
  await host.reportPresence(id);
  return guest.sendEvent('duel:join', { roomCode });
}

/** Plays `endCount` ends from the start, with simultaneous submissions. */
export async function playEnds(matchId, endCount, ...submissions) {
  for (let turnIndex = 0; turnIndex < endCount; turnIndex += 1) {
    await Promise.all(
      submissions.map(([player, labels]) =>
        player.submitArrows(matchId, turnIndex, labels),
      ),
    );
  }
}
