import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import AdmZip from 'adm-zip';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { filterAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { connectDatabase } from '../../../server/db/database';
import journal from '../../../server/db/migrations/meta/_journal.json';
import { describeRecords } from '../../../server/importExport/__tests__/accountRecords';
import { createLogger } from '../../../server/logger';
import { SimulatedPhone } from '../../../src/data/__tests__/simulatedPhone';
import { AuthSession } from '../../../src/data/api/authSession';
import { createRequestSender } from '../../../src/data/api/httpClient';
import { openDevice } from '../../../src/data/device';
import { ClipUploader } from '../../../src/data/formAnalysis/clipUploader';
import {
  createDatabaseIfMissing,
  generateTemporaryDatabaseUrl,
} from '../../server/databases';
import { parseArrowLabels } from '../../testing/arrowLabels';
import { importFile, runImportStep } from '../../testing/importRequests';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { startTestBackend } from '../../testing/testBackend';
import expected from '../version1/expected.json';
import phoneFixture from '../version1/phone.json';
import {
  downloadExport,
  getFixtureTime,
  listAllRecords,
  readLocalValues,
  requestBody,
  sendMentalMessage,
} from './fixtureSupport';

jest.mock('@sentry/react-native', () => ({}));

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
  new AdmZip(readFixture('media.zip')).extractAllTo(
    backend.dependencies.mediaDirectory,
  );
  const { email } = JSON.parse(phoneFixture.tokens);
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

async function openStoredPhone() {
  const phone = await SimulatedPhone.openPhone(account);
  phone.storedValues = new Map(Object.entries(phoneFixture.accountStorage));
  await phone.restartApp();
  return phone;
}

/** The parsed lines of each JSON Lines file, by entry name. */
function readJsonLines(zipBytes) {
  const entries = new AdmZip(zipBytes)
    .getEntries()
    .filter(entry => entry.name.endsWith('.jsonl'));
  return Object.fromEntries(
    entries.map(entry => [
      entry.entryName,
      String(entry.getData())
        .match(/.+/g)
        .map(line => JSON.parse(line)),
    ]),
  );
}

// This test belongs with the newest version's fixtures.
test('the fixtures cover every table, entity, kind of draft and setting', async () => {
  const { database } = backend.dependencies;
  const { rows: tables } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const emptyTables = await filterAsync(
    tables.map(table => table.tablename),
    async name => (await database.$count(sql`${sql.identifier(name)}`)) === 0,
  );
  // It holds only packets in transit.
  expect(emptyTables).toEqual(['socket_io_attachments']);
  expect(Object.values(await pullRecords())).not.toContainEqual([]);

  const { storage } = await openStoredPhone();
  const { drafts, settings } = await readLocalValues(storage);
  expect(Object.values(drafts)).not.toContainEqual({});
  for (const [key, value] of Object.entries(settings))
    expect(await storage.readValue(key)).toEqual(value);
});

test('a version 1 database migrates and serves every record and video', async () => {
  expect(await pullRecords()).toMatchObject(expected.records);
  for (const [route, body] of Object.entries(expected.responses))
    expect([route, await requestBody(account, route)]).toMatchObject([
      route,
      body,
    ]);
  expect(readJsonLines(await downloadExport(backend, account))).toMatchObject(
    readJsonLines(readFixture('export.zip')),
  );

  const [{ id }] = expected.responses['GET /form-sessions'].sessions;
  const { videoUrl } = await requestBody(account, `GET /form-sessions/${id}`);
  expect((await backend.app.inject(videoUrl)).headers['content-type']).toBe(
    'video/mp4',
  );
  const { body } = await backend.sendRequest('POST /auth/refresh', {
    refreshToken: expected.deletedRefreshToken,
  });
  expect(body.code).toBe('account_deleted');
});

test('a version 1 match, conversation, coach report and import can be continued', async () => {
  const { responses } = expected;
  const [match] = responses['GET /matches/open'].matches;
  const { turns } = await requestBody(
    account,
    `POST /arena/matches/${match.id}/turns`,
    { turnIndex: 1, arrows: parseArrowLabels('9 9 9') },
  );
  expect(turns).toMatchObject([...match.turns, {}]);

  const [{ id }] = responses['GET /mental-conversations'].conversations;
  const { choices, messages } = await requestBody(
    account,
    `GET /mental-conversations/${id}`,
  );
  const conversation = await sendMentalMessage(account, id, choices[0], true);
  expect(conversation.messages.length).toBeGreaterThan(messages.length + 1);

  const report = await requestBody(account, 'POST /coach-reports', {
    utcOffsetMin: 0,
  });
  expect(report.body.roundCount).toBeGreaterThan(0);

  await runImportStep(account, responses['GET /imports'].imports[0].id, 'undo');
  expect((await pullRecords()).round).toHaveLength(
    expected.records.round.length - 1,
  );
});

test('a version 1 phone stays signed in and keeps its settings', async () => {
  const { deviceStorage, tokens } = phoneFixture;
  const storagesByName = { device: new Map(Object.entries(deviceStorage)) };
  const { authSession, settings } = await openDevice({
    openStorage: name => createMemoryStorage(storagesByName[name]),
    tokenStore: { readTokens: async () => tokens },
  });
  expect(authSession.state.getState().credentials).toEqual(JSON.parse(tokens));
  expect(settings.getState()).toEqual({
    theme: 'light',
    isHapticsEnabled: false,
    isSoundEnabled: false,
  });
});

test('a version 1 pending clip is uploaded with the stored tokens', async () => {
  const platform = {
    apiUrl: backend.apiUrl,
    connectivity: createStore(() => ({ isOnline: true })),
    appState: createStore(() => ({})),
    tokenStore: {
      readTokens: async () => phoneFixture.tokens,
      writeTokens: jest.fn(),
    },
    files: {
      readChunk: async name =>
        new TextEncoder().encode(phoneFixture.storedFiles[name]).buffer,
      deleteStoredFile: jest.fn(),
    },
  };
  const sendRequest = createRequestSender(platform);
  const authSession = new AuthSession(platform, config =>
    sendRequest({ ...config, proxy: false }),
  );
  await authSession.loadCredentials();
  await authSession.refreshTokens(account.accountId);
  const onUploadEnd = jest.fn();
  const reportError = jest.fn();
  const uploader = await ClipUploader.openUploader({
    ...platform,
    storage: (await openStoredPhone()).storage,
    api: authSession.createAccountApi(account.accountId),
    onUploadEnd,
    reportError,
  });
  const stopUploading = uploader.startUploading();
  await uploader.resumeUploads();
  stopUploading();
  expect(reportError).not.toHaveBeenCalled();
  expect(onUploadEnd.mock.calls).toMatchObject([
    [{ status: 'analysing', angle: 'rear', handedness: 'left' }],
  ]);
});

test('version 1 phone storage opens offline, then syncs its outbox', async () => {
  const phone = await openStoredPhone();
  const { store, storage } = phone;
  const pendingRound = { status: 'inProgress', total: 34, arrowCount: 4 };
  const bestRound = expected.records.round.find(
    round => round.formatId === 'wa18',
  );

  expect(await listAllRecords(store.confirmedRecords)).toMatchObject(
    expected.records,
  );
  const { openRounds, recentRounds } = await store.records.getHomeSummary();
  expect(openRounds).toMatchObject([pendingRound]);
  expect(recentRounds).toHaveLength(expected.records.round.length);
  expect(JSON.stringify(await store.records.getBestScores())).toContain(
    bestRound.id,
  );
  expect(await readLocalValues(storage)).toMatchObject(expected.localValues);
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
