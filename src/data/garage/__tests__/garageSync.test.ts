import { BLANK_SETUP_FIELDS } from '../../../../core/protocol/entities/garage';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { SimulatedPhone } from '../../__tests__/simulatedPhone';
import { createSetup, getSetupValues, setDefaultSetup } from '../setupActions';
import { defaultSetupQuery, setupUsageQuery } from '../setupQueries';
import { saveTuningLog } from '../tuningLogs';

let backend;
let phone;
let otherPhone;
let setupId;

const addSetup = name =>
  createSetup(
    phone.store,
    { ...BLANK_SETUP_FIELDS, name, bowType: 'recurve' },
    new Date(),
  );
const getSetup = ({ store }) => store.records.getRecord('bowSetup', setupId);
const getDefaultSetup = ({ store }) =>
  defaultSetupQuery.readData(store.records);

async function syncPhones() {
  for (const device of [phone, otherPhone, phone]) {
    await device.runSync();
    expect(device.store.state.getState().pendingCount).toBe(0);
  }
}

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  const account = await backend.createAccount();
  phone = await SimulatedPhone.openPhone(account);
  otherPhone = await SimulatedPhone.openPhone(account);
  setupId = await addSetup('Outdoor');
  await syncPhones();
});
afterAll(() => backend.stop());

test('offline edits to different fields of one setup are both kept', async () => {
  await phone.store.updateRecord('bowSetup', await getSetup(phone), {
    drawWeightLb: 38.5,
  });
  await otherPhone.store.updateRecord('bowSetup', await getSetup(otherPhone), {
    tillerMm: -3.175,
  });
  await syncPhones();
  for (const device of [phone, otherPhone]) {
    expect(await getSetup(device)).toMatchObject({
      drawWeightLb: 38.5,
      tillerMm: -3.175,
    });
  }
});

test('a duplicate of a synced setup does not become the default', async () => {
  await createSetup(
    phone.store,
    getSetupValues(await getSetup(phone)),
    new Date(),
  );
  await syncPhones();
  expect(await otherPhone.store.records.listRecords('bowSetup')).toHaveLength(
    2,
  );
  expect((await getDefaultSetup(otherPhone)).id).toBe(setupId);
});

test('of two defaults marked offline, the last to arrive wins on both phones', async () => {
  const [indoorId, fieldId] = [
    await addSetup('Indoor'),
    await addSetup('Field'),
  ];
  await syncPhones();
  await setDefaultSetup(phone.store, indoorId);
  await setDefaultSetup(otherPhone.store, fieldId);
  await syncPhones();
  expect((await getDefaultSetup(phone)).id).toBe(fieldId);
  expect((await getDefaultSetup(otherPhone)).id).toBe(fieldId);
});

test.each([
  [{ done: true }, { note: 'Nock 9 mm' }],
  [{ note: 'Nock 9 mm' }, { done: true }],
])(
  'first writes %p and %p to one tuning step merge, and can be cleared',
  async (changes, otherChanges) => {
    const key = { setupId, method: 'paper', stepIndex: 2 };
    await saveTuningLog(phone.store, key, changes);
    await saveTuningLog(otherPhone.store, key, otherChanges);
    await syncPhones();
    expect(await phone.store.records.listRecords('tuningLog')).toMatchObject([
      { done: true, note: 'Nock 9 mm' },
    ]);

    await saveTuningLog(otherPhone.store, key, { done: false, note: '' });
    await syncPhones();
    expect(await phone.store.records.listRecords('tuningLog')).toMatchObject([
      { done: false, note: '' },
    ]);
  },
);

async function scoreRound(values, startedAt = undefined) {
  const roundId = await phone.startRound(startedAt);
  await phone.store.updateRecord('round', await phone.getRound(roundId), {
    setupId,
  });
  for (const value of values) await phone.addArrow(roundId, value);
  return roundId;
}

test('usage sums the rounds of a setup across months', async () => {
  await scoreRound([10, 9]);
  await scoreRound([0], new Date('2024-01-10T12:00:00Z'));
  await phone.addArrow(await phone.startRound(), 5);
  expect(await setupUsageQuery.readData(phone.store.records)).toEqual({
    [setupId]: { arrowCount: 3, total: 19 },
  });
});

test('deleting a setup keeps its rounds, and removes its marks, logs and default status', async () => {
  const roundId = await scoreRound([10, 9]);
  await saveTuningLog(
    phone.store,
    { setupId, method: 'paper', stepIndex: 0 },
    { done: true },
  );
  await phone.store.deleteRecord('bowSetup', await getSetup(phone));
  expect(await getDefaultSetup(phone)).toBeNull();
  await otherPhone.store.createRecord('sightMark', {
    setupId,
    distanceM: 30,
    distanceUnit: 'm',
    mark: 4,
    createdAt: new Date().toISOString(),
  });
  await syncPhones();

  const { records } = otherPhone.store;
  expect(await otherPhone.getRound(roundId)).toMatchObject({
    setupId: null,
    total: 19,
  });
  expect(await records.listRecords('sightMark')).toEqual([]);
  expect(await records.listRecords('tuningLog')).toEqual([]);
  expect(await getDefaultSetup(otherPhone)).toBeNull();
});
