import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createRandomGenerator } from '../../../core/random';
import { STANDARD_FORMATS } from '../../../core/scoring';
import { DEMO_ARCHERS } from '../../../dev/demo/demoArchers';
import { seedGarage } from '../../../dev/demo/seedGarage';
import { simulateRound } from '../../../dev/demo/simulateRound';
import { TEST_PROFILE } from '../../../dev/testing/testAccount';
import { startTestBackend } from '../../../dev/testing/testBackend';

const { fields: ROUND_FIELDS } = simulateRound(createRandomGenerator(1), {
  format: STANDARD_FORMATS.wa18,
  model: { sigmaX: 0.1, sigmaY: 0.1 },
  startedAt: new Date('2026-05-01T10:00:00Z'),
});

let backend;
let account;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  account = await backend.createAccount();
});
afterAll(() => backend.stop());

function createMutation(entity, recordId, fields, operation = 'upsert') {
  return {
    id: randomUUID(),
    entity,
    recordId,
    operation,
    baseVersion: 0,
    fields,
  };
}

const createRound = (fields = {}) =>
  createMutation('round', randomUUID(), { ...ROUND_FIELDS, ...fields });
const createArrow = (value, index = 0) => ({
  id: randomUUID(),
  index,
  value,
  isX: false,
  x: null,
  y: null,
});
const createEnd = (round, arrows, endId = randomUUID(), deletedArrowIds = []) =>
  createMutation('end', endId, {
    roundId: round.recordId,
    index: 0,
    distanceM: 18,
    arrows,
    deletedArrowIds,
  });

async function sendSync(mutations, overrides = {}, sender = account) {
  const request = {
    protocolVersion: 1,
    cursor: null,
    limit: 500,
    mutations,
    ...overrides,
  };
  const { status, body } = await sender.sendRequest('POST /sync', request);
  return {
    status,
    ...body,
    codes: body.results?.map(result => result.code),
    getRecord: ({ recordId }) =>
      body.changes.find(change => change.recordId === recordId)?.record,
  };
}

test('a replayed mutation is acknowledged but not applied again', async () => {
  const round = createRound();
  const firstEdit = createMutation('round', round.recordId, { notes: 'first' });
  await sendSync([
    round,
    firstEdit,
    createMutation('round', round.recordId, { notes: 'second' }),
  ]);

  const response = await sendSync([firstEdit]);
  expect(response.codes).toEqual(['ok']);
  expect(response.getRecord(round)).toMatchObject({
    ...ROUND_FIELDS,
    notes: 'second',
  });
});

test('arrows merge by id, and a tombstone outlasts a late edit', async () => {
  const round = createRound();
  const [nine, eight] = [createArrow(9, 0), createArrow(8, 1)];
  const end = createEnd(round, [nine]);
  const response = await sendSync([
    round,
    end,
    createEnd(round, [eight], end.recordId),
    createEnd(round, [], end.recordId, [nine.id]),
    createEnd(round, [{ ...nine, value: 10 }], end.recordId),
  ]);
  expect(response.getRecord(end).arrows).toEqual([eight]);
  expect(response.getRecord(round)).toMatchObject({ total: 8, arrowCount: 1 });
});

test('an end that arrives before its closed round is counted', async () => {
  const round = createRound({ status: 'closed' });
  await sendSync([createEnd(round, [{ ...createArrow(10), isX: true }])]);
  expect((await sendSync([round])).getRecord(round)).toMatchObject({
    total: 10,
    xCount: 1,
  });
});

test('a delete must count every arrow, and a new arrow restores the round', async () => {
  const round = createRound();
  const end = createEnd(round, [createArrow(9, 0), createArrow(8, 1)]);
  const createDelete = expectedArrowCount =>
    createMutation('round', round.recordId, { expectedArrowCount }, 'delete');
  await sendSync([round, end]);
  expect((await sendSync([createDelete(1)])).codes).toEqual([
    'round_has_more_arrows',
  ]);

  const afterDelete = await sendSync([createDelete(2)]);
  expect([afterDelete.getRecord(round), afterDelete.getRecord(end)]).toEqual([
    null,
    null,
  ]);

  const afterArrow = await sendSync([createEnd(round, [createArrow(7)])], {
    cursor: afterDelete.cursor,
  });
  expect(afterArrow.getRecord(round).total).toBe(24);
  expect(afterArrow.getRecord(end).arrows).toHaveLength(2);
});

test('a reference to a deleted setup becomes null, whichever arrives first', async () => {
  const setupId = await seedGarage(
    backend.dependencies,
    account.accountId,
    DEMO_ARCHERS[0],
  );
  const [earlierRound, laterRound] = [
    createRound({ setupId }),
    createRound({ setupId }),
  ];
  expect((await sendSync([earlierRound])).getRecord(earlierRound).setupId).toBe(
    setupId,
  );

  const response = await sendSync([
    createMutation('bowSetup', setupId, {}, 'delete'),
    laterRound,
  ]);
  expect(response.getRecord(earlierRound).setupId).toBeNull();
  expect(response.getRecord(laterRound).setupId).toBeNull();
});

test('a rejection holds back only later mutations of its own record', async () => {
  const [round, otherRound] = [createRound(), createRound()];
  const response = await sendSync([
    round,
    createMutation('round', round.recordId, { notes: 'NUL \0' }),
    createMutation('round', round.recordId, { notes: 'valid' }),
    createMutation('constructor', randomUUID(), {}),
    createMutation('round', randomUUID(), { notes: 'no such round' }),
    otherRound,
  ]);
  expect(response.codes).toEqual([
    'ok',
    'invalid_fields',
    'held_back',
    'invalid_fields',
    'missing_record',
    'ok',
  ]);
  expect(response.getRecord(round).notes).toBe('');
});

test("a client cannot write the server's fields or a second profile", async () => {
  const response = await sendSync([
    createMutation('profile', account.accountId, {
      premiumUntil: '2099-01-01T00:00:00.000Z',
    }),
    createRound({ total: 600 }),
    createRound({ ownerId: randomUUID() }),
    createMutation('profile', randomUUID(), TEST_PROFILE),
  ]);
  expect(response.codes).toEqual([
    'invalid_fields',
    'invalid_fields',
    'invalid_fields',
    'forbidden',
  ]);
});

test("an account can neither read nor change another's record", async () => {
  const round = createRound();
  await sendSync([round]);
  const response = await sendSync(
    [
      createEnd(round, [createArrow(1)]),
      createMutation(
        'round',
        round.recordId,
        { expectedArrowCount: 99 },
        'delete',
      ),
    ],
    {},
    await backend.createAccount(),
  );
  expect(response.getRecord(round)).toBeUndefined();
  expect((await sendSync([])).getRecord(round)).toMatchObject({
    arrowCount: 0,
  });
});

test('paged pulls miss no record while other devices push', async () => {
  const rounds = range(60).map(() => createRound());
  let isPushing = true;
  const pushes = Promise.all(
    rounds.map(round => sendSync([round], { limit: 1 })),
  ).finally(() => {
    isPushing = false;
  });

  const pulledIds = new Set();
  let page = { cursor: null };
  for (let isDone = false; !isDone;) {
    const wasPushing = isPushing;
    page = await sendSync([], { cursor: page.cursor, limit: 7 });
    for (const change of page.changes) pulledIds.add(change.recordId);
    isDone = !wasPushing && !page.hasMore;
  }
  await pushes;
  expect(pulledIds).toEqual(
    new Set([account.accountId, ...rounds.map(round => round.recordId)]),
  );
});

test('a page stays within its limit, and holds the latest records only on request', async () => {
  const [firstRound, secondRound] = [createRound(), createRound()];
  await sendSync([firstRound, secondRound]);

  const page = await sendSync([], { limit: 2, needsLatest: true });
  expect(page.changes).toHaveLength(2);
  expect(page.latestChanges).toMatchObject([
    { recordId: secondRound.recordId },
  ]);
  expect(await sendSync([], { limit: 2 })).not.toHaveProperty('latestChanges');
});

test.each([
  [
    '501 mutations',
    { mutations: range(501).map(() => createRound()) },
    400,
    'invalid_request',
  ],
  [
    'over 1 MB',
    { mutations: [createRound({ notes: 'a'.repeat(2 ** 20) })] },
    413,
    'payload_too_large',
  ],
  ['a malformed cursor', { cursor: 'x' }, 400, 'invalid_request'],
  [
    'another protocol version',
    { protocolVersion: 2 },
    426,
    'unsupported_protocol',
  ],
])('a request with %s is refused', async (_title, overrides, status, code) => {
  expect(await sendSync([], overrides)).toMatchObject({
    status,
    code,
    message: expect.any(String),
  });
});
