import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { IMPORT_LIMITS } from '../../../core/protocol/imports';
import {
  importFile,
  previewFile,
  runImportStep,
} from '../../../dev/testing/importRequests';
import {
  createMyTargetsCsv,
  createNinesExport,
  createNinesSheet,
} from '../../../dev/testing/scoreFiles';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { SimulatedPhone } from '../../../src/data/__tests__/simulatedPhone';
import { imports } from '../../db/schema/imports';
import { createLogger } from '../../logger';
import { upsertRecord } from '../../sync/recordOperations';
import { writeRecords } from '../../sync/writeRecords';
import { failStaleImports } from '../importing/importQueue';
import { listRecords } from './accountRecords';
import {
  createZip,
  listVersionOneFiles,
  VERSION_ONE_RECORDS,
} from './versionOneExport';

let backend;
let database;
let account;
beforeAll(async () => {
  backend = await startTestBackend({
    hasWorker: true,
    overrides: { logger: createLogger('silent') },
  });
  ({ database } = backend.dependencies);
});
beforeEach(async () => {
  account = await backend.createAccount();
});
afterAll(() => backend.stop());

const listRounds = (owner = account) => listRecords(backend, owner, 'round');

const listUploads = () =>
  readdir(
    path.join(
      backend.dependencies.mediaDirectory,
      account.accountId,
      'imports',
    ),
  );

const saveRecord = (entity, id, fields) =>
  writeRecords(database, account.accountId, writer =>
    upsertRecord(writer, entity, id, fields),
  );

test('560 rounds of 72 nines arrive whole, and reach a second device', async () => {
  const preview = await previewFile(account, createNinesExport(560));
  const expected = { roundCount: 560, arrowCount: 40_320, total: 362_880 };
  expect(preview).toMatchObject({ status: 'ready', summary: expected });
  expect(await listRounds()).toEqual([]);

  const result = await runImportStep(account, preview.id, 'confirm');
  expect(result).toMatchObject({ status: 'imported', summary: expected });

  const phone = await SimulatedPhone.openPhone(account);
  await phone.runSync();
  const rounds = await phone.listRounds();
  const arrows = rounds.flatMap(round => round.ends.flatMap(end => end.arrows));
  expect([rounds.length, arrows.length]).toEqual([560, 40_320]);
  expect(sumBy(arrows, arrow => arrow.value)).toBe(362_880);
  expect(sumBy(rounds, round => round.total)).toBe(362_880);
  expect(await listUploads()).toEqual([]);
});

test('a file adds only its new rounds, and two accounts never share an id', async () => {
  await importFile(account, createNinesSheet(2));
  const { summary } = await importFile(
    account,
    createNinesSheet(3),
    'Asia/Seoul',
  );
  expect(summary).toMatchObject({ roundCount: 1, existingRoundCount: 2 });

  const other = await backend.createAccount();
  await importFile(other, createNinesSheet(3));
  const rounds = [...(await listRounds()), ...(await listRounds(other))];
  expect(new Set(rounds.map(round => round.id)).size).toBe(6);
});

test('an undo removes only what its import added, and the file can be imported again', async () => {
  await importFile(account, createNinesSheet(1));
  const { id } = await importFile(account, createNinesSheet(3));
  expect(await runImportStep(account, id, 'undo')).toMatchObject({
    status: 'undone',
    keptRecordCount: 0,
  });
  expect(await listRounds()).toHaveLength(1);
  expect(await listRecords(backend, account, 'end')).toHaveLength(12);

  await importFile(account, createNinesSheet(3));
  expect((await listRounds()).map(round => round.total)).toEqual([
    648, 648, 648,
  ]);
});

test('an undo keeps what was edited or is in use since', async () => {
  const { id } = await importFile(account, createZip(listVersionOneFiles()));
  const [setup] = await listRecords(backend, account, 'bowSetup');
  const [routine] = await listRecords(backend, account, 'routine');
  const { id: _id, ...mark } = VERSION_ONE_RECORDS.sightMark;
  await saveRecord('sightMark', randomUUID(), {
    ...mark,
    setupId: setup.id,
    mark: 7,
  });
  await saveRecord('routine', routine.id, { name: 'Edited' });

  expect((await runImportStep(account, id, 'undo')).keptRecordCount).toBe(2);
  expect(await listRecords(backend, account, 'bowSetup')).toHaveLength(1);
  expect(await listRecords(backend, account, 'sightMark')).toMatchObject([
    { mark: 7 },
  ]);
  expect(await listRecords(backend, account, 'routine')).toMatchObject([
    { name: 'Edited' },
  ]);
  expect(await listRounds()).toEqual([]);
});

test('a round is linked to the setup that has the name of its bow', async () => {
  const { id, ...setup } = VERSION_ONE_RECORDS.bowSetup;
  await saveRecord('bowSetup', id, setup);
  await importFile(account, createMyTargetsCsv([{ Bow: 'BLUE BOW' }]));
  expect(await listRounds()).toMatchObject([{ setupId: id }]);
});

test('an ambiguous date waits for an answer', async () => {
  const { id, failure } = await previewFile(
    account,
    'Date,Distance,1\n01/02/2024,18,9',
    'Pacific/Auckland',
  );
  expect(failure).toEqual({
    cause: 'ambiguousDates',
    line: 2,
    value: '01/02/2024',
  });
  expect((await runImportStep(account, id, 'confirm')).status).toBe('failed');

  await runImportStep(account, id, 'preview', { dateOrder: 'dayFirst' });
  await runImportStep(account, id, 'confirm');
  expect(await listRounds()).toMatchObject([
    { startedAt: '2024-01-31T23:00:00.000Z' },
  ]);
});

test("a compound archer's indoor round waits for its ten ring, and keeps the earlier answer", async () => {
  account = await backend.createAccount({ bowType: 'compound' });
  const { id } = await previewFile(
    account,
    'Date,Distance,Bow,1\n01/02/2024,18,Old recurve,9\n01/03/2024,18,Hoyt,10',
  );
  const { failure } = await runImportStep(account, id, 'preview', {
    dateOrder: 'dayFirst',
  });
  expect(failure).toEqual({ cause: 'ambiguousTens', line: 3 });
  const { summary } = await runImportStep(account, id, 'preview', {
    tenRing: 'inner',
  });
  expect(
    summary.latestRounds.map(round => round.stages[0].scoringSystem),
  ).toEqual(['10_zone_compound', '10_zone']);
});

describe('a round that is imported again', () => {
  const SHEET = `Date,Distance,Arrows
2024-03-14,18,X 9 8
,,9 9 7
,,8 7 7
,,10 9 6`;

  test.each(
    Object.entries({
      'an arrow': SHEET.replace('9 9 7', '9 9 9'),
      'a missing end': SHEET.replace(',,8', ',,5 5 4\n,,8'),
      'the distance': SHEET.replace(',18,', ',25,'),
      'the date': SHEET.replace('2024-03', '2024-05'),
    }),
  )(
    'is skipped and reported after a correction of %s',
    async (_part, correctedSheet) => {
      await importFile(account, SHEET);
      const { summary } = await importFile(
        account,
        correctedSheet,
        'Asia/Seoul',
      );
      expect(summary).toMatchObject({
        roundCount: 0,
        existingRoundCount: 0,
        similarRoundCount: 1,
        similarRounds: [{ storedTotal: 99 }],
      });
      expect(await listRounds()).toMatchObject([{ total: 99 }]);
    },
  );

  test('is added if the archer says that it is another round, or has deleted the first', async () => {
    const correctedSheet = SHEET.replace('9 9 7', '9 9 9');
    const firstImport = await importFile(account, SHEET);
    const { id } = await previewFile(account, correctedSheet);
    const { summary } = await runImportStep(account, id, 'preview', {
      addsSimilarRounds: true,
    });
    expect(summary).toMatchObject({ roundCount: 1, similarRoundCount: 0 });

    await runImportStep(account, firstImport.id, 'undo');
    await importFile(account, correctedSheet);
    expect(await listRounds()).toMatchObject([{ total: 101 }]);
  });

  test('is told from a second round of the same day', async () => {
    await importFile(account, SHEET);
    await importFile(
      account,
      'Date,Distance,Arrows\n2024-03-14,18,9 9 7\n,,9 8 7\n,,X 9 8\n,,10 7 6',
    );
    expect(await listRounds()).toHaveLength(2);
  });
});

test('a failure in a later batch imports nothing, and a retry imports everything', async () => {
  const file = `${createNinesSheet(150)}2024-03-14,18,7`;
  await database.execute(
    sql`alter table rounds add constraint simulated_failure check (total <> 7)`,
  );
  const { id, failure } = await importFile(account, file);
  await database.execute(
    sql`alter table rounds drop constraint simulated_failure`,
  );
  expect(failure).toEqual({ cause: 'interrupted' });
  expect(await listRounds()).toEqual([]);

  await runImportStep(account, id, 'preview');
  await runImportStep(account, id, 'confirm');
  expect(await listRounds()).toHaveLength(151);
});

test('an import whose worker was killed can be retried', async () => {
  const { id } = await previewFile(account, createNinesSheet(1));
  await database
    .update(imports)
    .set({
      status: 'importing',
      jobId: '0',
      heartbeatAt: sql`now() - interval '2 minutes'`,
    })
    .where(eq(imports.id, id));
  await failStaleImports(database);
  expect((await runImportStep(account, id, 'preview')).status).toBe('ready');
});

test('an account keeps only its latest unconfirmed file', async () => {
  await previewFile(account, createNinesSheet(1));
  const { id } = await previewFile(account, createNinesSheet(2));
  expect(await listUploads()).toEqual([id]);
  await account.sendRequest(`DELETE /imports/${id}`);
  expect(await listUploads()).toEqual([]);
});

test.each([
  [0, 'import_file_empty'],
  [IMPORT_LIMITS.maxSizeBytes + 1, 'import_file_too_large'],
])(
  'a file of %d bytes is refused before it is sent',
  async (sizeBytes, code) => {
    const request = { fileName: 'scores.csv', sizeBytes, timeZone: 'UTC' };
    const { body } = await account.sendRequest('POST /imports', request);
    expect(body.code).toBe(code);
  },
);
