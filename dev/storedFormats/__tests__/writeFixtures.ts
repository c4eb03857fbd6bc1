import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  create3dFormat,
  createCustomFormat,
  STANDARD_FORMATS,
} from '../../../core/scoring';
import { createFullAccount } from '../../../server/importExport/__tests__/accountRecords';
import { SimulatedPhone } from '../../../src/data/__tests__/simulatedPhone';
import { DraftStore } from '../../../src/data/drafts/draftStore';
import { requestExportPath } from '../../testing/importRequests';
import { startTestBackend } from '../../testing/testBackend';
import { getFixtureTime, listAllRecords } from './fixtureSupport';

const { wa18 } = STANDARD_FORMATS;
const SHORT_HISTORY = {
  roundCount: 3,
  formats: [
    wa18,
    createCustomFormat({ ...wa18.stages[0], endCount: 3 }),
    create3dFormat(2, 2),
  ],
};

/** Leaves a new record, arrows, an update and a delete in the outbox, and a journal draft. */
async function writeOfflineChanges(phone) {
  const { store, storage } = phone;
  const roundId = await phone.startRound();
  for (const value of [10, 9, 8, 7]) await phone.addArrow(roundId, value);
  const { routine, sightMark } = await listAllRecords(store.records);
  await store.updateRecord('routine', routine[0], { name: 'Finals' });
  await store.deleteRecord('sightMark', sightMark[0]);
  const drafts = await DraftStore.openStore(storage);
  await drafts.setDraft('journalEntry', 'new', {
    baseEntry: null,
    values: { date: '2026-06-15', mood: 4, text: 'Steady', tags: '', roundId },
  });
}

function dumpRows(databaseUrl) {
  const dump = execFileSync('pg_dump', [
    '--data-only',
    '--column-inserts',
    '--rows-per-insert=1000',
    '--schema=public',
    '--exclude-table=sessions',
    '--exclude-table=rate_limits',
    databaseUrl,
  ]);
  return String(dump).replace(/^((--|\\|SET |.*set_config).*)?\n/gm, '');
}

async function writeFixtures(outputDirectory) {
  await mkdir(outputDirectory);
  const backend = await startTestBackend({
    overrides: { getNow: getFixtureTime },
  });
  try {
    const account = await createFullAccount(backend, SHORT_HISTORY);
    const phone = await SimulatedPhone.openPhone(account);
    await phone.runSync();
    const records = await listAllRecords(phone.store.records);
    await writeOfflineChanges(phone);
    const response = await backend.app.inject(await requestExportPath(account));
    const storedValues = Object.fromEntries(phone.storedValues);
    const files = {
      'database.sql': dumpRows(backend.databaseUrl),
      'expectedRecords.json': JSON.stringify(records),
      'export.zip': response.rawPayload,
      'phoneStorage.json': JSON.stringify(storedValues, null, 2),
    };
    for (const [name, content] of Object.entries(files))
      await writeFile(path.join(outputDirectory, name), content);
  } finally {
    await backend.stop();
  }
}

writeFixtures(process.argv[2]);
