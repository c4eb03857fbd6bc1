import { range } from 'es-toolkit';
import { createRandomGenerator } from '../../../core/random';
import { getFormatKey, STANDARD_FORMATS } from '../../../core/scoring';
import { findBestRound, listCompleteRounds } from '../../../core/statistics';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createPersonalBestQuery } from '../dashboard/dashboardQueries';
import { saveGoal } from '../dashboard/goalActions';
import {
  closeRound,
  deleteRound,
  recordSightMove,
  reopenRound,
  startRound,
} from '../rounds/roundActions';
import { createRecentVolumeQuery } from '../training/planQueries';
import { SimulatedPhone } from './simulatedPhone';

const { wa18 } = STANDARD_FORMATS;
const ONE_ARROW_SETTINGS = {
  ...wa18,
  stages: [{ ...wa18.stages[0], arrowsPerEnd: 1, endCount: 1 }],
  isIndoor: true,
  setupId: null,
  input: 'keypad',
};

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

async function scoreRound(value, monthIndex) {
  const date = new Date(Date.UTC(2020, monthIndex, 15));
  const roundId = await startRound(phone.store, ONE_ARROW_SETTINGS, date);
  await phone.addArrow(roundId, value);
  await closeRound(phone.store, await phone.getRound(roundId), date);
  return phone.getRound(roundId);
}

function readBestMargin(round) {
  return createPersonalBestQuery(round).readData(phone.store.records);
}

test('the indexed personal best matches a full scan through adds, deletes and syncs', async () => {
  const random = createRandomGenerator(1);
  for (const step of range(60)) {
    const best = findBestRound(await phone.listRounds());
    if (step < 15 || !best || random() < 0.4)
      await scoreRound(Math.floor(random() * 11), step);
    else await (random() < 0.5 ? deleteRound : reopenRound)(phone.store, best);
    // The phone is offline from step 15 to 39.
    if ((step < 15 || step >= 40) && step % 2 === 0) await phone.runSync();

    const rounds = listCompleteRounds(await phone.listRounds());
    const margins = await Promise.all(rounds.map(readBestMargin));
    expect(rounds.filter((_round, index) => margins[index] !== null)).toEqual(
      rounds.length > 1 ? [findBestRound(rounds)] : [],
    );
  }
});

test('announcing a personal best reads no month of the history', async () => {
  for (const value of range(8)) await scoreRound(value, value);
  const best = await scoreRound(10, 8);
  await phone.runSync();
  await phone.restartApp();
  const readValue = jest.spyOn(phone.storedValues, 'get');
  expect(await readBestMargin(best)).toBe(3);
  expect(readValue.mock.calls).toEqual([['bestScores']]);
});

test('goals that two offline phones set for one format become one record', async () => {
  const formatKey = getFormatKey(wa18.stages);
  await saveGoal(phone.store, formatKey, 500);
  await saveGoal(otherPhone.store, formatKey, 520);
  for (const device of [phone, otherPhone, phone]) await device.runSync();
  expect(await phone.store.records.listRecords('goal')).toMatchObject([
    { formatKey, score: 520 },
  ]);
});

test('unscored arrows and sight moves sync, and a move can be undone', async () => {
  const fields = { date: '2026-06-01', arrowCount: 30 };
  await phone.store.createRecord('arrowLog', fields);
  const roundId = await phone.startRound();
  await phone.addArrow(roundId, 7);
  await recordSightMove(phone.store, await phone.getRound(roundId));
  await phone.addArrow(roundId, 9);
  const undoMove = await recordSightMove(
    phone.store,
    await phone.getRound(roundId),
  );
  await undoMove();
  await phone.runSync();
  await otherPhone.runSync();

  expect(
    await otherPhone.store.records.listRecords('arrowLog', '2026-06'),
  ).toMatchObject([fields]);
  expect((await otherPhone.getRound(roundId)).sightMoveArrowCounts).toEqual([
    1,
  ]);
});

test('the recent volume omits the weeks before the first record, but counts a break', async () => {
  const readVolume = today =>
    createRecentVolumeQuery(today).readData(phone.store.records);
  expect(await readVolume('2020-06-20')).toBeNull();

  for (const date of ['2020-06-12', '2020-06-19'])
    await phone.store.createRecord('arrowLog', { date, arrowCount: 72 });
  expect(await readVolume('2020-06-20')).toBe(72);

  await scoreRound(9, 0);
  expect(await readVolume('2020-06-20')).toBe(36);
  expect(await readVolume('2020-09-20')).toBe(0);
});
