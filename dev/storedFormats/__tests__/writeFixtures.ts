import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { QueryClient } from '@tanstack/react-query';
import AdmZip from 'adm-zip';
import {
  create3dFormat,
  createCustomFormat,
  STANDARD_FORMATS,
} from '../../../core/scoring';
import { createFullAccount } from '../../../server/importExport/__tests__/accountRecords';
import { SimulatedPhone } from '../../../src/data/__tests__/simulatedPhone';
import { DraftStore } from '../../../src/data/drafts/draftStore';
import { ClipUploader } from '../../../src/data/formAnalysis/clipUploader';
import { storeOpenAssignments } from '../../../src/data/links/assignmentStorage';
import { openJsonStorage } from '../../../src/data/storage/jsonStorage';
import { parseArrowLabels } from '../../testing/arrowLabels';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { runProgram } from '../../testing/subprocess';
import { startTestBackend } from '../../testing/testBackend';
import { createOnlineRecords } from './createOnlineRecords';
import {
  downloadExport,
  getFixtureTime,
  listAllRecords,
  readLocalValues,
  requestBody,
} from './fixtureSupport';

const { wa18 } = STANDARD_FORMATS;
const SHORT_HISTORY = {
  roundCount: 3,
  formats: [
    wa18,
    createCustomFormat({ ...wa18.stages[0], endCount: 3 }),
    create3dFormat(2, 2),
  ],
};

/** Leaves a new record, arrows, an update and a delete in the outbox. */
async function writeOutbox(phone, { routine, sightMark }) {
  const roundId = await phone.startRound();
  for (const value of [10, 9, 8, 7]) await phone.addArrow(roundId, value);
  await phone.store.updateRecord('routine', routine[0], { name: 'Finals' });
  await phone.store.deleteRecord('sightMark', sightMark[0]);
}

async function writeDraftsAndSettings(storage, { journalEntry: [entry] }) {
  const drafts = await DraftStore.openStore(storage);
  await drafts.setDraft('journalEntry', entry.id, {
    baseEntry: entry,
    values: {
      date: entry.date,
      mood: 4,
      text: 'Steady',
      tags: 'wind, focus',
      roundId: entry.roundId,
    },
  });
  await drafts.setDraft('matchTurn', randomUUID(), {
    turnIndex: 1,
    arrows: parseArrowLabels('X 9'),
  });
  await drafts.setDraft('message', randomUUID(), {
    text: 'See you at six',
    unconfirmedMessage: { id: randomUUID(), body: 'See you' },
  });
  await storage.writeValues({
    captureSettings: { angle: 'rear', timerSeconds: 10 },
    reminders: { isEnabled: true, hour: 18 },
    sharedLinkCodes: { coach: ['3KNR93'], friend: [] },
    shotTimer: {
      preset: 'custom',
      arrowsPerEnd: 3,
      lineOrder: 'cdFirst',
      shootingSeconds: 90,
      walkUpSeconds: 20,
    },
  });
}

/** Resolves to the text of each file that the uploader stored, by name. */
async function writePendingUpload(storage) {
  const text = 'clip';
  const storedFiles = {};
  const uploader = await ClipUploader.openUploader({
    storage,
    clock: { getNow: getFixtureTime },
    files: { storeFile: async (_file, name) => (storedFiles[name] = text) },
  });
  await uploader.addClip(
    { sizeBytes: text.length },
    { angle: 'rear', handedness: 'left', bowType: 'barebow' },
  );
  return storedFiles;
}

async function createDeviceStorage() {
  const values = new Map();
  const storage = await openJsonStorage(createMemoryStorage(values));
  await storage.writeValue('settings', {
    theme: 'light',
    isHapticsEnabled: false,
    isSoundEnabled: false,
  });
  return Object.fromEntries(values);
}

async function dumpRows(databaseUrl) {
  const dump = await runProgram(
    'pg_dump',
    '--data-only',
    '--column-inserts',
    '--rows-per-insert=1000',
    '--schema=public',
    '--exclude-table=socket_io_attachments',
    databaseUrl,
  );
  return dump.replace(/^((--|\\|SET |.*set_config).*)?\n/gm, '');
}

/** Leaves out `videoUrl`, which is signed for each session and is not stored. */
async function readResponses(account, routes) {
  const responses = {};
  for (const route of routes)
    responses[route] = await requestBody(account, route);
  return JSON.parse(
    JSON.stringify(responses, (key, value) =>
      key === 'videoUrl' ? undefined : value,
    ),
  );
}

/** Resolves to the content of each file, by name. */
async function createFixtures(backend) {
  const account = await createFullAccount(backend, SHORT_HISTORY);
  const responses = await readResponses(
    account,
    await createOnlineRecords(backend, account),
  );
  const deletedAccount = await backend.createAccount();
  await requestBody(deletedAccount, 'DELETE /account');
  await requestBody(backend, 'POST /auth/code', { email: account.email });

  const phone = await SimulatedPhone.openPhone(account);
  await phone.store.createRecord('arrowLog', {
    date: '2026-06-14',
    arrowCount: 30,
  });
  await phone.runSync();
  const records = await listAllRecords(phone.store.records);
  await writeOutbox(phone, records);
  await writeDraftsAndSettings(phone.storage, records);
  await storeOpenAssignments(
    { storage: phone.storage, queryClient: new QueryClient() },
    responses['GET /links'].links,
    responses['GET /assignments'].assignments,
  );
  const storedFiles = await writePendingUpload(phone.storage);

  const media = new AdmZip();
  media.addLocalFolder(backend.dependencies.mediaDirectory);
  return {
    'phone.json': JSON.stringify(
      {
        tokens: JSON.stringify(await backend.createCredentials(account.email)),
        deviceStorage: await createDeviceStorage(),
        accountStorage: Object.fromEntries(phone.storedValues),
        storedFiles,
      },
      null,
      2,
    ),
    'export.zip': await downloadExport(backend, account),
    'media.zip': media.toBuffer(),
    'database.sql': await dumpRows(backend.databaseUrl),
    'expected.json': JSON.stringify({
      records,
      responses,
      localValues: await readLocalValues(phone.storage),
      deletedRefreshToken: deletedAccount.refreshToken,
    }),
  };
}

async function writeFixtures(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  const backend = await startTestBackend({
    hasWorker: true,
    overrides: { getNow: getFixtureTime },
  });
  const contentsByName = await createFixtures(backend).finally(backend.stop);
  for (const [name, content] of Object.entries(contentsByName))
    await writeFile(path.join(outputDirectory, name), content);
}

writeFixtures(process.argv[2]);
