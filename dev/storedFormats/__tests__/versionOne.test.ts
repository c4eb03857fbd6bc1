import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectDatabase } from '../../../server/db/database';
import journal from '../../../server/db/migrations/meta/_journal.json';
import { accounts } from '../../../server/db/schema/accounts';
import { describeRecords } from '../../../server/importExport/__tests__/accountRecords';
import { createLogger } from '../../../server/logger';
import { SimulatedPhone } from '../../../src/data/__tests__/simulatedPhone';
import { DraftStore } from '../../../src/data/drafts/draftStore';
import {
  createDatabaseIfMissing,
  generateTemporaryDatabaseUrl,
} from '../../server/databases';
import { importFile } from '../../testing/importRequests';
import { startTestBackend } from '../../testing/testBackend';
import expectedRecords from '../version1/expectedRecords.json';
import storedValues from '../version1/phoneStorage.json';
import { getFixtureTime, listAllRecords } from './fixtureSupport';

/** The number of migrations that had been applied when `database.sql` was written. */
const MIGRATION_COUNT = 1;

const readFixture = name =>
  readFileSync(path.join(__dirname, '../version1', name));

/** Loads the rows into the schema of version 1. The backend applies any later migrations. */
async function restoreDatabase(databaseUrl) {
  const directory = await mkdtemp(path.join(tmpdir(), 'nockline-migrations-'));
  await cp(path.join(__dirname, '../../../server/db/migrations'), directory, {
    recursive: true,
  });
  await writeFile(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({
      ...journal,
      entries: journal.entries.slice(0, MIGRATION_COUNT),
    }),
  );
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl, createLogger('error'));
  try {
    await migrate(database, { migrationsFolder: directory });
    await database.$client.query(String(readFixture('database.sql')));
  } finally {
    await database.$client.end();
    await rm(directory, { recursive: true });
  }
}

let backend;
let account;
beforeEach(async () => {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await restoreDatabase(databaseUrl);
  backend = await startTestBackend({
    databaseUrl,
    hasWorker: true,
    overrides: { getNow: getFixtureTime },
  });
  const [{ email }] = await backend.dependencies.database
    .select()
    .from(accounts);
  const { accountId, accessToken } = await backend.createCredentials(email);
  const headers = { authorization: `Bearer ${accessToken}` };
  account = {
    accountId,
    sendRequest: (route, body) => backend.sendRequest(route, body, { headers }),
  };
});
afterEach(() => backend.stop());

async function pullRecords() {
  const phone = await SimulatedPhone.openPhone(account);
  await phone.runSync();
  return listAllRecords(phone.store.records);
}

test('a version 1 database migrates and serves every record', async () => {
  expect(Object.values(expectedRecords)).not.toContainEqual([]);
  expect(await pullRecords()).toMatchObject(expectedRecords);
});

test('version 1 phone storage opens offline, then syncs its outbox', async () => {
  const phone = await SimulatedPhone.openPhone(account);
  phone.storedValues = new Map(Object.entries(storedValues));
  await phone.restartApp();
  const { store, storage } = phone;
  const pendingRound = { status: 'inProgress', total: 34, arrowCount: 4 };
  const bestRound = expectedRecords.round.find(
    round => round.formatId === 'wa18',
  );

  expect(await listAllRecords(store.confirmedRecords)).toMatchObject(
    expectedRecords,
  );
  const { openRounds, recentRounds } = await store.records.getHomeSummary();
  expect(openRounds).toMatchObject([pendingRound]);
  expect(recentRounds).toHaveLength(expectedRecords.round.length);
  expect(JSON.stringify(await store.records.getBestScores())).toContain(
    bestRound.id,
  );
  expect(
    (await DraftStore.openStore(storage)).getDraft('journalEntry', 'new'),
  ).toMatchObject({ values: { mood: 4, text: 'Steady' } });
  expect(store.state.getState()).toMatchObject({
    cursor: expect.any(String),
    isRepairing: false,
    pendingCount: 7,
  });
  expect(storage.state.getState().hasDataLoss).toBe(false);

  await phone.runSync();
  expect(store.outboxEntries).toEqual([]);
  const records = await pullRecords();
  expect(records).toMatchObject({
    round: expect.arrayContaining([expect.objectContaining(pendingRound)]),
    routine: [{ name: 'Finals' }],
    sightMark: [],
  });
  expect(await listAllRecords(store.records)).toEqual(records);
});

test('a version 1 export imports every record into a new account', async () => {
  const newAccount = await backend.createAccount();
  await importFile(newAccount, readFixture('export.zip'));
  expect(await describeRecords(backend, newAccount)).toEqual(
    await describeRecords(backend, account),
  );
});
