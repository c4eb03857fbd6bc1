import { randomUUID } from 'node:crypto';
import { getDateAtOffset } from '../../../core/calendarDate';
import { DAY_MS } from '../../../core/durations';
import { BLANK_SETUP_FIELDS } from '../../../core/protocol/entities/garage';
import { createRandomGenerator } from '../../../core/random';
import { DRILL_IDS } from '../../../core/training';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateDailyRounds } from '../../../dev/demo/simulateEvidence';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { deleteRecord, upsertRecord } from '../../sync/recordOperations';
import { writeRecords } from '../../sync/writeRecords';
import { saveFormScores } from './saveFormScores';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

const OFFSET = { offset: { x: 0.15, y: 0 } };

function simulateRounds({ daysAgo = 1, seed = 1, ...options } = {}) {
  const lastStartedAt = new Date(
    backend.dependencies.getNow() - daysAgo * DAY_MS,
  );
  return simulateDailyRounds(createRandomGenerator(seed), {
    lastStartedAt,
    ...options,
  });
}

async function createClient(rounds, options = { isPremium: true }) {
  const { database } = backend.dependencies;
  const { accountId, sendRequest } = await backend.createAccount(options);
  await saveRounds(database, accountId, rounds);
  return {
    accountId,
    saveRounds: newRounds => saveRounds(database, accountId, newRounds),
    writeRecords: applyChanges =>
      writeRecords(database, accountId, applyChanges),
    requestReport: async () =>
      (await sendRequest('POST /coach-reports', { utcOffsetMin: 0 })).body,
  };
}

test('a deep-dive needs premium', async () => {
  const client = await createClient([], { isPremium: false });
  expect((await client.requestReport()).code).toBe('premium_required');
});

test('simultaneous and repeated requests give one report', async () => {
  const client = await createClient(simulateRounds({ fault: OFFSET }));
  const [first, second] = await Promise.all([
    client.requestReport(),
    client.requestReport(),
  ]);
  expect(first.priority).toBe('offCentre');
  expect([second.id, (await client.requestReport()).id]).toEqual([
    first.id,
    first.id,
  ]);
});

test("the advice and drills are for the rounds' setup, or for the profile's bow without one", async () => {
  const client = await createClient([]);
  const setupId = randomUUID();
  await client.writeRecords(writer =>
    upsertRecord(writer, 'bowSetup', setupId, {
      ...BLANK_SETUP_FIELDS,
      name: 'Field bow',
      bowType: 'barebow',
      createdAt: backend.dependencies.getNow().toISOString(),
    }),
  );
  const rounds = simulateRounds({ fault: OFFSET });
  for (const { fields } of rounds) fields.setupId = setupId;
  await client.saveRounds(rounds);
  expect((await client.requestReport()).body).toMatchObject({
    bowType: 'barebow',
    drillIds: expect.arrayContaining([DRILL_IDS.crawlLadder]),
  });

  await client.writeRecords(writer =>
    deleteRecord(writer, 'bowSetup', setupId),
  );
  expect((await client.requestReport()).body.bowType).toBe('recurve');
});

test("deleted and incomplete rounds, and another account's, are no evidence", async () => {
  await createClient(simulateRounds({ fault: OFFSET }));
  const rounds = simulateRounds({ fault: OFFSET, roundCount: 3 });
  rounds[0].ends.pop();
  const client = await createClient(rounds);
  await client.writeRecords(writer =>
    deleteRecord(writer, 'round', rounds[1].id, { expectedArrowCount: 72 }),
  );
  expect((await client.requestReport()).body).toMatchObject({
    verdict: 'tooLittleData',
    roundCount: 1,
  });
});

test('logged arrows count toward volume', async () => {
  const client = await createClient(simulateRounds({ daysAgo: 30 }));
  expect((await client.requestReport()).priority).toBe('lowVolume');
  const date = getDateAtOffset(
    new Date(backend.dependencies.getNow() - 10 * DAY_MS),
    0,
  );
  await client.writeRecords(writer =>
    upsertRecord(writer, 'arrowLog', randomUUID(), { date, arrowCount: 300 }),
  );
  expect((await client.requestReport()).body).toMatchObject({
    verdict: 'noClearFault',
    followUp: { outcome: 'reached', currentValue: 75 },
  });
});

test('a weak checkpoint in a stored form report becomes the priority', async () => {
  const client = await createClient([]);
  const scores = {
    stance: 88,
    anchor: 52,
    bowArm: null,
    release: 79,
    followThrough: 90,
  };
  await saveFormScores(backend.dependencies, client.accountId, scores);
  expect(await client.requestReport()).toMatchObject({
    priority: 'anchor',
    body: { findings: [{ observed: 52, chart: { scores } }] },
  });
});

test('a snap shot makes the anchor the priority', async () => {
  const client = await createClient([]);
  await saveFormScores(
    backend.dependencies,
    client.accountId,
    { stance: 88, anchor: null, bowArm: 90, release: 60, followThrough: 90 },
    [{ kind: 'notVisible', checkpoint: 'anchor', cause: 'noHold' }],
  );
  expect((await client.requestReport()).priority).toBe('anchor');
});

test('the next report says that the last priority was fixed', async () => {
  const client = await createClient(
    simulateRounds({ fault: OFFSET, roundCount: 12 }),
  );
  expect((await client.requestReport()).body.roundCount).toBe(10);
  backend.advanceClock(7 * DAY_MS);
  await client.saveRounds(simulateRounds({ seed: 2, roundCount: 2 }));
  expect(await client.requestReport()).toMatchObject({
    priority: null,
    body: {
      followUp: { outcome: 'reached', target: { priority: 'offCentre' } },
    },
  });
});
