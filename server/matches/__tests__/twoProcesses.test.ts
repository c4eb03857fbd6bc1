import { range } from 'es-toolkit';
import { MAX_AWAY_MS } from '../../../core/protocol/duels';
import { startApiProcess } from '../../../dev/testing/serverProcess';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { PRESENCE_LEASE_MS } from '../duelTransitions';
import { connectPlayer, playEnds, startDuel } from './duelPlayers';

const PROCESS_START_TIMEOUT_MS = 90_000;

let backend, apiProcesses, host, guest;

const createPlayers = () =>
  Promise.all(
    apiProcesses.map(async ({ url }) =>
      connectPlayer(await backend.createAccount(), url),
    ),
  );
const killApiProcesses = () => Promise.all(apiProcesses.map(api => api.kill()));

beforeAll(async () => {
  backend = await startTestBackend();
  apiProcesses = await Promise.all([
    startApiProcess(backend),
    startApiProcess(backend),
  ]);
  [host, guest] = await createPlayers();
}, PROCESS_START_TIMEOUT_MS);

afterAll(async () => {
  await killApiProcesses();
  await backend.stop();
});

test('simultaneous and repeated submits lock each end exactly once', async () => {
  const duels = await Promise.all(range(20).map(() => startDuel(host, guest)));
  const submissions = [
    [host, 'X 9 8'],
    [guest, '9 9 9'],
  ];
  await Promise.all(
    duels.map(({ id }) => playEnds(id, 5, ...submissions, ...submissions)),
  );

  for (const player of [host, guest]) {
    for (const { id } of duels) {
      const listLockedTurnCounts = () =>
        player
          .listPayloads('duel:end_locked')
          .filter(match => match.id === id)
          .map(match => match.turns.length);
      await player.waitForEvent(
        'duel:end_locked',
        () => listLockedTurnCounts().length >= 5,
      );
      expect((await player.getMatch(id)).turns).toHaveLength(5);
      expect(listLockedTurnCounts().sort()).toEqual([1, 2, 3, 4, 5]);
    }
  }
});

test('a third account can neither join nor listen on either process', async () => {
  const thirdPlayers = await createPlayers();
  const { id, roomCode } = await startDuel(host, guest);
  for (const player of thirdPlayers) {
    expect((await player.sendEvent('duel:join', { roomCode })).code).toBe(
      'room_full',
    );
    const results = [
      await player.reportPresence(id),
      await player.submitArrows(id, 0, '9 9 9'),
      await player.sendEvent('duel:resume', { matchId: id }),
      await player.getMatch(id),
      (await player.sendRequest(`POST /matches/${id}/withdrawal`)).body,
      (await player.sendRequest(`POST /matches/${id}/rematch`)).body,
    ];
    expect(results.map(result => result.code)).toEqual(
      Array(6).fill('not_found'),
    );
  }
  await playEnds(id, 3, [host, 'X X X'], [guest, '9 9 9']);
  for (const player of [host, guest]) {
    await player.waitForEvent(
      'duel:end_locked',
      match => match.id === id && match.winner === 'a',
    );
  }
  expect(thirdPlayers.flatMap(player => player.events)).toEqual([]);
  expect(
    backend.app
      .listSocketEventNames()
      .filter(name => name.startsWith('duel:'))
      .sort(),
  ).toEqual(['duel:end_submit', 'duel:join', 'duel:presence', 'duel:resume']);
});

test('the deadline is enforced after both API processes are killed', async () => {
  const { id } = await startDuel(host, guest);
  await playEnds(id, 1, [host, 'X X X'], [guest, '9 9 9']);
  await killApiProcesses();
  const reconnectedHost = await connectPlayer(host, backend.apiUrl);
  backend.advanceClock(PRESENCE_LEASE_MS + MAX_AWAY_MS);
  const match = await reconnectedHost.waitForEvent(
    'duel:changed',
    payload => payload.id === id,
  );
  expect(match).toMatchObject({
    status: 'abandoned',
    turns: [{ kind: 'end' }],
  });
});
