import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { meanBy, range } from 'es-toolkit';
import { createRandomGenerator } from '../../../core/random';
import { create3dFormat, STANDARD_FORMATS } from '../../../core/scoring';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateRound } from '../../../dev/demo/simulateRound';
import { parseArrowLabels } from '../../../dev/testing/arrowLabels';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { rounds } from '../../db/schema/rounds';
import { connectPlayer, TARGET } from './duelPlayers';

let backend, archer;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  archer = await backend.createAccount({ isPremium: true });
});

async function createMatch(
  mode = 'matchplay',
  account = archer,
  target = TARGET,
) {
  const settings = { id: randomUUID(), mode, target };
  return (await account.sendRequest('POST /arena/matches', settings)).body;
}

async function submitArrows(matchId, turnIndex, labels, account = archer) {
  const submission = { turnIndex, arrows: parseArrowLabels(labels) };
  return (
    await account.sendRequest(
      `POST /arena/matches/${matchId}/turns`,
      submission,
    )
  ).body;
}

test('Arena needs premium', async () => {
  expect(
    (await createMatch('matchplay', await backend.createAccount())).code,
  ).toBe('premium_required');
});

test('an Arena match takes arrows only from its archer, through its own endpoint', async () => {
  const { id } = await createMatch();
  const otherArcher = await backend.createAccount({ isPremium: true });
  expect((await submitArrows(id, 0, '9 9 9', otherArcher)).code).toBe(
    'not_found',
  );
  const player = await connectPlayer(archer, backend.apiUrl);
  expect((await player.submitArrows(id, 0, '9 9 9')).code).toBe('not_found');
});

test.each([
  ['recurve', 'sets'],
  ['barebow', 'sets'],
  ['compound', 'cumulative'],
])('%s matchplay uses %s', async (bowType, format) => {
  const account = await backend.createAccount({ isPremium: true, bowType });
  expect(await createMatch('matchplay', account)).toMatchObject({
    mode: 'matchplay',
    opponentId: null,
    format,
    aiRating: 8,
    names: { b: expect.any(String) },
  });
});

test("an end is revealed only after the archer's own, and a retry gives the same arrows", async () => {
  const match = await createMatch();
  expect(JSON.stringify(match)).not.toMatch(/seed|isX/);
  const [response, retryResponse] = await Promise.all([
    submitArrows(match.id, 0, '9 9 9'),
    submitArrows(match.id, 0, '9 9 9'),
  ]);
  expect(response.turns).toHaveLength(1);
  expect(response.turns[0].b).toHaveLength(3);
  expect(retryResponse).toEqual(response);
  expect(await submitArrows(match.id, 0, 'X X X')).toEqual(response);
});

test('neither side scores an X on an inner-ten target', async () => {
  const account = await backend.createAccount({
    isPremium: true,
    level: 'competitive',
  });
  const target = { ...TARGET, scoringSystem: '10_zone_compound' };
  const { id } = await createMatch('qualification', account, target);
  expect((await submitArrows(id, 0, 'X 9 9 9 9 9', account)).code).toBe(
    'invalid_request',
  );
  for (const turnIndex of range(12))
    await submitArrows(id, turnIndex, '10 9 9 9 9 9', account);
  const { turns } = (await account.sendRequest(`GET /matches/${id}`)).body;
  const opponentArrows = turns.flatMap(turn => turn.b);
  expect(opponentArrows).toHaveLength(72);
  expect(opponentArrows).toContainEqual({ value: 10, isX: false });
  expect(opponentArrows).not.toContainEqual({ value: 10, isX: true });
});

test('a win is counted in the record, and a rematch has the same opponent', async () => {
  const { id, names } = await createMatch();
  for (const turnIndex of range(5)) {
    if ((await submitArrows(id, turnIndex, 'X X X')).winner) break;
  }
  expect(
    (await archer.sendRequest('GET /matches/record?opponentType=ai')).body,
  ).toEqual({ winCount: 1, lossCount: 0 });
  expect(
    (await archer.sendRequest(`POST /matches/${id}/rematch`)).body,
  ).toMatchObject({
    names,
    status: 'live',
    turns: [],
    rematchOfId: id,
  });
});

test('a finished qualification is saved as one round', async () => {
  const { id } = await createMatch('qualification');
  const listRounds = () =>
    backend.dependencies.database
      .select()
      .from(rounds)
      .where(eq(rounds.ownerId, archer.accountId));
  for (const turnIndex of range(11))
    await submitArrows(id, turnIndex, 'X 10 10 9 9 9');
  expect(await listRounds()).toEqual([]);
  expect(await submitArrows(id, 11, 'X 10 10 9 9 9')).toMatchObject({
    winner: 'a',
  });
  expect((await submitArrows(id, 11, 'X 10 10 9 9 9')).status).toBe('finished');
  expect(await listRounds()).toMatchObject([
    {
      id,
      formatId: 'wa720_70',
      status: 'closed',
      total: 684,
      xCount: 12,
      arrowCount: 72,
    },
  ]);
});

test('the rating uses ten-zone rounds that are older than a page of 3D rounds', async () => {
  const random = createRandomGenerator(1);
  const history = range(31).map(index =>
    simulateRound(random, {
      format: index < 6 ? STANDARD_FORMATS.wa18 : create3dFormat(2, 1),
      model: { sigmaX: 0.12, sigmaY: 0.12 },
      startedAt: new Date(2026, 0, index + 1),
    }),
  );
  await saveRounds(backend.dependencies.database, archer.accountId, history);
  const ratedArrows = history
    .slice(1, 6)
    .flatMap(round => round.ends.flatMap(end => end.arrows));
  expect((await createMatch()).aiRating).toBeCloseTo(
    meanBy(ratedArrows, arrow => arrow.value),
    10,
  );
});

test('history pages list every match once, newest first', async () => {
  const expectedIds = [];
  while (expectedIds.length < 22) {
    const { id } = await createMatch();
    await submitArrows(id, 0, '9 9 9');
    await archer.sendRequest(`POST /matches/${id}/withdrawal`);
    expectedIds.unshift(id);
  }
  const route = 'GET /matches/history?opponentType=ai';
  const firstPage = (await archer.sendRequest(route)).body;
  const lastPage = (
    await archer.sendRequest(`${route}&cursor=${firstPage.nextCursor}`)
  ).body;
  expect(
    [...firstPage.matches, ...lastPage.matches].map(match => match.id),
  ).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});
