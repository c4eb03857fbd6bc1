import { randomUUID } from 'node:crypto';
import { range, rangeRight } from 'es-toolkit';
import { DAY_MS } from '../../../core/durations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { resetSyncEpochs } from '../../../server/sync/cursor';
import { removeArrow, updateArrow } from '../rounds/arrowActions';
import { closeRound, deleteRound } from '../rounds/roundActions';
import { SimulatedPhone } from './simulatedPhone';

let backend;
let phone;
let otherPhone;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  const account = await backend.createAccount();
  phone = await SimulatedPhone.openPhone(account);
  otherPhone = await SimulatedPhone.openPhone(account);
});
afterAll(() => backend.stop());

test('simultaneous taps fill consecutive slots and stop when the round is full', async () => {
  const roundId = await phone.startRound();
  const changes = await Promise.all(
    range(62).map(() => phone.addArrow(roundId, 9)),
  );
  expect(changes.filter(change => change === null)).toHaveLength(2);
  expect(await phone.getRound(roundId)).toMatchObject({
    total: 540,
    isOverfull: false,
  });
});

test('a failed write is reported, shows no arrow and blocks no later one', async () => {
  const roundId = await phone.startRound();
  phone.remainingWriteCount = 0;
  await expect(phone.addArrow(roundId, 9)).rejects.toMatchObject({
    code: 'storage_failed',
  });
  phone.remainingWriteCount = Infinity;
  await phone.addArrow(roundId, 8);
  await phone.restartApp();
  expect(await phone.getRound(roundId)).toMatchObject({
    total: 8,
    arrowCount: 1,
  });
});

test('no request holds more than 500 mutations or 1 MB', async () => {
  const round = await phone.getRound(await phone.startRound());
  for (const index of range(900)) {
    const notes = index < 600 ? `note ${index}` : `${index}`.padEnd(2000, '弓');
    await phone.store.updateRecord('round', round, { notes });
  }
  await phone.restartApp();
  await phone.runSync();

  const { sentRequests } = phone;
  expect(
    Math.max(...sentRequests.map(request => request.mutations.length)),
  ).toBe(500);
  expect(
    Math.max(
      ...sentRequests.map(request =>
        Buffer.byteLength(JSON.stringify(request)),
      ),
    ),
  ).toBeLessThan(1e6);
  expect(phone.store.state.getState().pendingCount).toBe(0);
  expect((await phone.getRound(round.id)).notes).toMatch(/^899/);
});

test('a rejected mutation retries with backoff, holds back only its record, and can be discarded', async () => {
  const unknownRound = { id: randomUUID(), version: 1 };
  await phone.store.updateRecord('round', unknownRound, { notes: 'first' });
  await phone.store.updateRecord('round', unknownRound, { notes: 'second' });
  await phone.runSync();
  const roundId = await phone.startRound();
  await phone.runSync();
  expect(
    phone.sentRequests.at(-1).mutations.map(({ recordId }) => recordId),
  ).toEqual([roundId]);

  for (const delayMs of [1000, 2000, 4000, 8000]) {
    expect(phone.store.state.getState().rejectedEntries).toEqual([]);
    phone.nowMs += delayMs;
    await phone.runSync();
  }
  const [entry] = phone.store.state.getState().rejectedEntries;
  expect(entry.rejection).toMatchObject({
    code: 'missing_record',
    attemptCount: 5,
  });
  await phone.store.discardMutation(entry.mutation.id);
  expect(
    phone.store.outboxEntries.map(({ mutation }) => mutation.fields),
  ).toEqual([{ notes: 'second' }]);
});

test('a second delete replaces one that was rejected', async () => {
  const roundId = await phone.startRound();
  await phone.runSync();
  await otherPhone.runSync();
  await otherPhone.addArrow(roundId, 9);
  await otherPhone.runSync();

  await deleteRound(phone.store, await phone.getRound(roundId));
  await phone.runSync();
  expect((await phone.getRound(roundId)).total).toBe(9);

  await deleteRound(phone.store, await phone.getRound(roundId));
  await phone.runSync();
  expect(await phone.listRounds()).toEqual([]);
  expect(phone.store.outboxEntries).toEqual([]);
});

test('start-up reads the same keys for 40 rounds as for none', async () => {
  async function listStartUpKeys() {
    const readSpy = jest.spyOn(phone.storedValues, 'get');
    await phone.restartApp();
    await phone.store.records.getHomeSummary();
    const keys = readSpy.mock.calls.map(([key]) => key.replace(/\d+$/, ''));
    readSpy.mockRestore();
    return keys;
  }
  const emptyAccountKeys = await listStartUpKeys();
  for (const index of range(40)) {
    const startedAt = new Date(phone.nowMs - index * 9 * DAY_MS);
    await closeRound(
      phone.store,
      await phone.getRound(await phone.startRound(startedAt)),
      startedAt,
    );
  }
  await phone.runSync();

  expect(await listStartUpKeys()).toEqual(emptyAccountKeys);
  expect(
    (await phone.store.records.getHomeSummary()).recentRounds,
  ).toHaveLength(20);
});

test('the first page of a long pull gives Home, its arrows and the profile', async () => {
  for (const daysAgo of rangeRight(25)) {
    const startedAt = new Date(phone.nowMs - daysAgo * DAY_MS);
    const roundId = await phone.startRound(startedAt);
    await phone.addArrow(roundId, 9);
    if (daysAgo > 0)
      await closeRound(phone.store, await phone.getRound(roundId), startedAt);
  }
  await phone.runSync();
  const [profile] = await phone.store.records.listRecords('profile');
  await phone.store.updateRecord('profile', profile, { name: 'Renamed' });
  await phone.runSync();

  await expect(
    otherPhone.runSync({
      pageSize: 3,
      async onTransit() {
        if (otherPhone.sentRequests.length > 1)
          throw new Error('Simulated packet loss');
      },
    }),
  ).rejects.toThrow('Simulated');

  const { records } = otherPhone.store;
  expect(await records.listRecords('profile')).toMatchObject([
    { name: 'Renamed' },
  ]);
  expect(await records.getHomeSummary()).toEqual(
    await phone.store.records.getHomeSummary(),
  );
  const rounds = await otherPhone.listRounds();
  expect(rounds).toHaveLength(22);
  expect(await phone.listRounds()).toEqual(expect.arrayContaining(rounds));
});

test.each([
  ['the stale phone', () => [otherPhone, phone]],
  ['the current phone', () => [phone, otherPhone]],
])(
  'phones send back what a restored backup lacks, starting with %s',
  async (_title, listPhones) => {
    const { database } = backend.dependencies;
    const tables = [
      'accounts',
      'sessions',
      'profiles',
      'rounds',
      'ends',
      'applied_mutations',
    ];
    const runForEachTable = buildSql =>
      database.$client.query(tables.map(buildSql).join(';'));

    const roundId = await phone.startRound();
    const { after: editedArrow } = await phone.addArrow(roundId, 1);
    await phone.addArrow(roundId, 2);
    await phone.runSync();
    await runForEachTable(
      table => `create table backup_${table} as table ${table}`,
    );

    await updateArrow(phone.store, roundId, editedArrow.id, { value: 5 });
    await phone.runSync();
    await otherPhone.runSync();
    await removeArrow(phone.store, roundId);
    await updateArrow(phone.store, roundId, editedArrow.id, { value: 10 });
    const laterRoundId = await phone.startRound(new Date(phone.nowMs + DAY_MS));
    await phone.addArrow(laterRoundId, 7);
    await phone.runSync();
    await phone.addArrow(laterRoundId, 8);

    await database.$client.query('delete from accounts');
    await runForEachTable(
      table =>
        `insert into ${table} table backup_${table}; drop table backup_${table}`,
    );
    await resetSyncEpochs(database, new Date());
    for (const device of [...listPhones(), ...listPhones()])
      await device.runSync();

    const rounds = await otherPhone.listRounds();
    expect(rounds.map(round => round.total)).toEqual([15, 10]);
    expect(await phone.listRounds()).toEqual(rounds);
  },
);
