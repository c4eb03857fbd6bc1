import { eq } from 'drizzle-orm';
import { DAY_MS } from '../../../core/durations';
import { MAX_AWAY_MS } from '../../../core/protocol/duels';
import { parseArrowLabels } from '../../../dev/testing/arrowLabels';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { accounts, sessions } from '../../db/schema/accounts';
import { matches } from '../../db/schema/matches';
import { listRecentMatchArrows } from '../matchArrows';
import { removeAccountFromMatches } from '../removeAccountFromMatches';
import { connectPlayer, createRoom, playEnds, startDuel } from './duelPlayers';

let backend, database, host, guest;

const createPlayer = async name =>
  connectPlayer(await backend.createAccount({ name }), backend.apiUrl);
const playHostWins = (matchId, endCount) =>
  playEnds(matchId, endCount, [host, 'X 9 9'], [guest, '9 8 7']);

beforeAll(async () => {
  backend = await startTestBackend();
  ({ database } = backend.dependencies);
});
afterAll(() => backend.stop());
beforeEach(async () => {
  [host, guest] = await Promise.all(['Ada', 'Ben'].map(createPlayer));
});

test('wrong, full and finished rooms have their own errors', async () => {
  const thirdPlayer = await createPlayer('Cy');
  const { id, roomCode } = await createRoom(host);
  expect((await createRoom(host, id)).roomCode).toBe(roomCode);
  expect((await createRoom(thirdPlayer, id)).code).toBe('invalid_request');
  expect((await host.sendEvent('duel:join', { roomCode })).status).toBe(
    'waiting',
  );
  expect(
    (await guest.sendEvent('duel:join', { roomCode: 'OOOOOO' })).code,
  ).toBe('room_not_found');
  expect(
    await guest.sendEvent('duel:join', {
      roomCode: ` ${roomCode.toLowerCase()} `,
    }),
  ).toMatchObject({
    status: 'live',
    names: { a: 'Ada', b: 'Ben' },
  });
  expect((await thirdPlayer.sendEvent('duel:join', { roomCode })).code).toBe(
    'room_full',
  );
  await playHostWins(id, 3);
  expect((await thirdPlayer.sendEvent('duel:join', { roomCode })).code).toBe(
    'room_finished',
  );
});

test('arrows stay hidden until the end locks, and a repeated submit changes nothing', async () => {
  const { id } = await startDuel(host, guest);
  const firstResponse = await host.submitArrows(id, 0, 'X 9 8');
  expect(await host.submitArrows(id, 0, 'X X X')).toEqual(firstResponse);
  await guest.waitForEvent('duel:end_submitted');
  const receivedData = [
    guest.events,
    await guest.getMatch(id),
    await guest.reportPresence(id),
    await guest.sendRequest('GET /matches/open'),
  ];
  expect(JSON.stringify(receivedData)).not.toContain('isX');

  await guest.submitArrows(id, 0, '9 9 9');
  const lockedMatch = await guest.waitForEvent('duel:end_locked');
  expect(lockedMatch.turns).toEqual([
    { kind: 'end', a: parseArrowLabels('X 9 8'), b: parseArrowLabels('9 9 9') },
  ]);
  await host.submitArrows(id, 0, 'X X X');
  expect(await host.getMatch(id)).toEqual(lockedMatch);
});

test('a duel reports its mode, opponent and set points', async () => {
  const { id } = await startDuel(host, guest);
  await playHostWins(id, 2);
  await host.submitArrows(id, 2, '9 9 9');
  await guest.submitArrows(id, 2, '9 9 9');
  expect(await guest.getMatch(id)).toMatchObject({
    mode: 'duel',
    opponentId: guest.accountId,
    setPointsA: 5,
    setPointsB: 1,
  });
});

test('an invalid submission is refused without affecting a simultaneous valid one', async () => {
  const { id } = await startDuel(host, guest);
  const results = await Promise.all([
    host.submitArrows(id, 0, '9 9'),
    host.submitArrows(id, 0, '11 9 9'),
    host.submitArrows(id, 1, '9 9 9'),
    guest.submitArrows(id, 0, '9 9 9'),
  ]);
  expect(
    results.map(result => result.code ?? result.pendingSubmission.side),
  ).toEqual(['invalid_request', 'invalid_request', 'invalid_request', 'b']);
});

test('a revoked session cannot submit', async () => {
  const { id } = await startDuel(host, guest);
  await database.delete(sessions).where(eq(sessions.accountId, host.accountId));
  expect((await host.submitArrows(id, 0, '9 9 9')).code).toBe(
    'unauthenticated',
  );
});

test('equal shoot-off arrows are measured, and equal distances shoot again', async () => {
  const { id } = await startDuel(host, guest);
  await playEnds(id, 5, [host, '9 9 9'], [guest, '9 9 9']);
  async function playShootOff(turnIndex, hostPosition, guestPosition) {
    await host.submitArrows(id, turnIndex, '9');
    await guest.submitArrows(id, turnIndex, '9');
    expect((await guest.getMatch(id)).winner).toBeNull();
    await host.submitArrows(id, turnIndex + 1, '9', hostPosition);
    await guest.submitArrows(id, turnIndex + 1, '9', guestPosition);
    return guest.getMatch(id);
  }
  expect(
    (await playShootOff(5, { x: 0.14, y: 0 }, { x: 0, y: -0.14 })).status,
  ).toBe('live');
  expect(
    await playShootOff(7, { x: 0.18, y: 0 }, { x: 0.12, y: 0 }),
  ).toMatchObject({ status: 'finished', winner: 'b' });
});

test('three minutes away abandons a duel, which resumes with its ends once both agree', async () => {
  const { id } = await startDuel(host, guest);
  await playHostWins(id, 1);
  await guest.reportPresence(id, false);
  backend.advanceClock(MAX_AWAY_MS - 10_000);
  const { status, remainingAwayMs } = await host.reportPresence(id);
  expect(status).toBe('live');
  expect(remainingAwayMs.b).toBeLessThanOrEqual(10_000);

  backend.advanceClock(10_001);
  await host.waitForEvent(
    'duel:changed',
    match => match.status === 'abandoned',
  );
  expect((await guest.submitArrows(id, 1, '9 9 9')).code).toBe(
    'match_not_live',
  );
  await host.sendEvent('duel:resume', { matchId: id });
  expect((await host.sendEvent('duel:resume', { matchId: id })).status).toBe(
    'abandoned',
  );
  expect(await guest.sendEvent('duel:resume', { matchId: id })).toMatchObject({
    status: 'live',
    turns: [{ kind: 'end' }],
  });
  expect(await guest.submitArrows(id, 1, '9 9 9')).toMatchObject({
    pendingSubmission: { side: 'b' },
  });
});

test('a disconnect starts the countdown, and a reconnect stops it', async () => {
  const { id } = await startDuel(host, guest);
  await guest.submitArrows(id, 0, 'X 9 8');
  guest.socket.disconnect();
  const { remainingAwayMs } = await host.waitForEvent('duel:presence');
  expect(remainingAwayMs).toEqual({ a: null, b: MAX_AWAY_MS });
  const reconnectedGuest = await connectPlayer(guest, backend.apiUrl);
  expect(await reconnectedGuest.reportPresence(id)).toMatchObject({
    remainingAwayMs: { a: null, b: null },
    pendingSubmission: { arrows: parseArrowLabels('X 9 8') },
  });
});

test('an unused room closes after a day and stays out of the history', async () => {
  const { roomCode } = await createRoom(host);
  backend.advanceClock(DAY_MS + 1);
  expect((await guest.sendEvent('duel:join', { roomCode })).code).toBe(
    'room_finished',
  );
  expect(
    (await host.sendRequest('GET /matches/history?opponentType=friend')).body
      .matches,
  ).toEqual([]);
});

const requestRematch = async (player, matchId) =>
  (await player.sendRequest(`POST /matches/${matchId}/rematch`)).body;

test('a rematch is reserved for the opponent, and cannot be requested again once declined', async () => {
  const { id } = await startDuel(host, guest);
  await playHostWins(id, 3);
  const invitation = await requestRematch(guest, id);
  await host.waitForEvent('duel:changed', match => match.rematchOfId === id);
  const thirdPlayer = await createPlayer('Cy');
  expect((await thirdPlayer.sendEvent('duel:join', invitation)).code).toBe(
    'room_full',
  );
  await host.sendRequest(`POST /matches/${invitation.id}/withdrawal`);
  expect((await requestRematch(guest, id)).code).toBe('rematch_declined');

  expect((await requestRematch(host, id)).status).toBe('waiting');
  expect((await requestRematch(guest, id)).status).toBe('live');
});

test('simultaneous rematch requests share one room', async () => {
  const { id } = await startDuel(host, guest);
  await playHostWins(id, 3);
  const rematches = await Promise.all(
    [host, guest].map(player => requestRematch(player, id)),
  );
  expect(rematches[0].id).toBe(rematches[1].id);
  expect((await host.getMatch(rematches[0].id)).status).toBe('live');
});

test('a concession counts in both records, and each side keeps its own arrows', async () => {
  const { id, createdAt } = await startDuel(host, guest);
  await playHostWins(id, 1);
  await host.sendRequest(`POST /matches/${id}/withdrawal`);
  const getRecord = async player =>
    (await player.sendRequest('GET /matches/record?opponentType=friend')).body;
  expect(await getRecord(host)).toEqual({ winCount: 0, lossCount: 1 });
  expect(await getRecord(guest)).toEqual({ winCount: 1, lossCount: 0 });
  expect(
    await listRecentMatchArrows(database, guest.accountId, createdAt),
  ).toMatchObject([
    { distanceM: 70, faceDiameterCm: 122, arrows: parseArrowLabels('9 8 7') },
  ]);
});

test("deleting an account ends its duels and keeps the opponent's copy without the name", async () => {
  const { id } = await startDuel(host, guest);
  const emptyRoom = await createRoom(host);
  await playHostWins(id, 1);
  const deleteAccount = ({ accountId }) =>
    database.transaction(async transaction => {
      await removeAccountFromMatches(
        transaction,
        accountId,
        backend.dependencies.getNow(),
      );
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
    });

  await deleteAccount(host);
  expect(await guest.getMatch(id)).toMatchObject({
    status: 'finished',
    finishReason: 'accountDeleted',
    hostId: null,
    names: { a: null, b: 'Ben' },
    turns: [{ kind: 'end' }],
  });
  expect(await database.$count(matches, eq(matches.id, emptyRoom.id))).toBe(0);
  await deleteAccount(guest);
  expect(await database.$count(matches, eq(matches.id, id))).toBe(0);
});
