import { startTestBackend } from '../../../dev/testing/testBackend';
import { closeRound } from '../rounds/roundActions';
import { SimulatedPhone } from './simulatedPhone';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

const truncateText = text => text.slice(0, Math.floor(text.length / 2));

const hasDataLoss = phone => phone.storage.state.getState().hasDataLoss;

async function corruptValue(phone, key, corruptText = truncateText) {
  phone.storedValues.set(key, corruptText(phone.storedValues.get(key)));
  await phone.restartApp();
}

async function readScreenData(phone) {
  const { records } = phone.store;
  const rounds = await phone.listRounds();
  return {
    rounds,
    roundsById: await Promise.all(rounds.map(({ id }) => phone.getRound(id))),
    profiles: await records.listRecords('profile'),
    homeSummary: await records.getHomeSummary(),
    bestScores: await records.getBestScores(),
  };
}

async function listArrowValues(phone) {
  const [{ ends }] = await phone.listRounds();
  return ends.flatMap(end => end.arrows.map(arrow => arrow.value));
}

/** A synced phone with a complete round and, a month later, the empty round `roundId`. */
async function openSyncedPhone() {
  const phone = await SimulatedPhone.openPhone(await backend.createAccount());
  const startedAt = new Date('2026-05-10T12:00:00Z');
  const closedRoundId = await phone.startRound(startedAt);
  for (let index = 0; index < 60; index += 1)
    await phone.addArrow(closedRoundId, 9);
  await closeRound(phone.store, await phone.getRound(closedRoundId), startedAt);
  const roundId = await phone.startRound();
  await phone.runSync();
  return { phone, roundId };
}

test('any one corrupt value of a synced phone is restored by a pull', async () => {
  const { phone } = await openSyncedPhone();
  const expected = await readScreenData(phone);
  const intactValues = new Map(phone.storedValues);
  expect(intactValues.size).toBeGreaterThan(10);

  for (const key of intactValues.keys()) {
    phone.storedValues = new Map(intactValues);
    await corruptValue(phone, key);
    await readScreenData(phone);
    await phone.runSync({ pageSize: 10 });
    expect(phone.store.state.getState().isRepairing).toBe(false);

    await phone.restartApp();
    expect([key, await readScreenData(phone)]).toEqual([key, expected]);
    expect(phone.store.state.getState().isRepairing).toBe(false);
    expect(hasDataLoss(phone)).toBe(false);
  }
});

test('a page does not overwrite a corrupt value with only its own changes', async () => {
  const { phone, roundId } = await openSyncedPhone();
  for (const value of [1, 2, 3]) await phone.addArrow(roundId, value);
  await phone.runSync();
  const otherPhone = await SimulatedPhone.openPhone(phone.account);
  await otherPhone.runSync();
  await otherPhone.addArrow(roundId, 4);
  await otherPhone.runSync();

  await corruptValue(phone, `ends:${roundId}`);
  await phone.runSync();
  await phone.restartApp();
  expect(await listArrowValues(phone)).toEqual([1, 2, 3, 4]);
});

describe.each([
  ['truncated', truncateText],
  ['valid JSON of another type', () => '42'],
])('with unsynced arrows and a value that is %s', (_name, corruptText) => {
  const VALUES = [1, 2, 3, 4, 5, 6];

  test.each([0, 3, 5])(
    'entry %d loses only its own arrow, and the loss is reported',
    async entryIndex => {
      const { phone, roundId } = await openSyncedPhone();
      for (const value of VALUES) await phone.addArrow(roundId, value);
      const { sequence } = phone.store.outboxEntries[entryIndex];
      await corruptValue(phone, `outbox:${sequence}`, corruptText);
      await phone.addArrow(roundId, 7);
      await phone.restartApp();
      await phone.runSync();

      expect((await listArrowValues(phone)).sort()).toEqual([
        ...VALUES.toSpliced(entryIndex, 1),
        7,
      ]);
      expect(hasDataLoss(phone)).toBe(true);
      await phone.storage.acknowledgeDataLoss();
      await phone.restartApp();
      expect(hasDataLoss(phone)).toBe(false);
    },
  );

  test.each(['outbox', 'outboxBackup'])(
    'a round whose creation is corrupt in %s keeps its settings and arrows',
    async keyPrefix => {
      const phone = await SimulatedPhone.openPhone(
        await backend.createAccount(),
      );
      await phone.runSync();
      const roundId = await phone.startRound();
      for (const value of VALUES) await phone.addArrow(roundId, value);
      const expectedRounds = await phone.listRounds();
      const [{ sequence }] = phone.store.outboxEntries;
      await corruptValue(phone, `${keyPrefix}:${sequence}`, corruptText);
      expect(await phone.listRounds()).toEqual(expectedRounds);
      expect(hasDataLoss(phone)).toBe(false);

      await phone.runSync();
      const otherPhone = await SimulatedPhone.openPhone(phone.account);
      await otherPhone.runSync();
      expect(await listArrowValues(otherPhone)).toEqual(VALUES);
      expect(phone.storedValues.has(`${keyPrefix}:${sequence}`)).toBe(false);
    },
  );

  test('the index is rebuilt, and nothing is lost', async () => {
    const { phone, roundId } = await openSyncedPhone();
    for (const value of VALUES) await phone.addArrow(roundId, value);
    await corruptValue(phone, 'outboxIndex', corruptText);
    await phone.addArrow(roundId, 7);
    await phone.restartApp();
    await phone.runSync();

    expect(await listArrowValues(phone)).toEqual([...VALUES, 7]);
    expect(phone.store.outboxEntries).toEqual([]);
    expect(hasDataLoss(phone)).toBe(false);
  });
});

test('a corrupt value that exists only on the phone is reported once', async () => {
  const phone = await SimulatedPhone.openPhone(await backend.createAccount());
  await phone.storage.writeValue('draft', { text: 'Windy' });
  await corruptValue(phone, 'draft');
  expect(await phone.storage.readValue('draft')).toBeNull();
  expect(hasDataLoss(phone)).toBe(true);

  await phone.storage.acknowledgeDataLoss();
  await phone.storage.readValue('draft');
  expect(hasDataLoss(phone)).toBe(false);
});
