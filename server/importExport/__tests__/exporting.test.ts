import AdmZip from 'adm-zip';
import { parse } from 'csv-parse/sync';
import { getTableName, sql } from 'drizzle-orm';
import { pick, sortBy, sumBy, uniqBy } from 'es-toolkit';
import {
  ENTITY_NAMES,
  getEntityDefinition,
} from '../../../core/protocol/entities/registry';
import { createRandomGenerator } from '../../../core/random';
import {
  create3dFormat,
  createCustomFormat,
  findCatalogueRound,
  pickFormat,
  STANDARD_FORMATS,
} from '../../../core/scoring';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateRound } from '../../../dev/demo/simulateRound';
import {
  importFile,
  requestExportPath,
  runImportStep,
} from '../../../dev/testing/importRequests';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createLogger } from '../../logger';
import { getEntityStorage } from '../../sync/entities';
import { ONLINE_SOURCES } from '../exporting/onlineRecords';
import {
  createFullAccount,
  describeRecords,
  FORMULA_NAME,
  listRecords,
} from './accountRecords';
import { seedOnlineRecords } from './seedOnlineRecords';

const UNEXPORTED_TABLES = {
  accounts: 'The manifest holds the email and the creation time',
  sessions: 'Credentials',
  sign_in_codes: 'Credentials',
  link_codes: 'Credentials',
  deleted_account_tokens: 'Belongs to no account',
  rate_limits: 'Belongs to no account',
  applied_mutations: 'Sync bookkeeping',
  import_undo_logs: 'Import bookkeeping',
  socket_io_attachments: 'Packets in transit',
};

const NOTHING_NEW = { roundCount: 0, recordCounts: [], lineErrorCount: 0 };

let backend;
let database;
let account;
let peer;
let zipBytes;
beforeAll(async () => {
  backend = await startTestBackend({
    hasWorker: true,
    overrides: { logger: createLogger('silent') },
  });
  ({ database } = backend.dependencies);
  account = await createFullAccount(backend);
  peer = await createFullAccount(backend);
  await seedOnlineRecords(backend, account, peer);
  await seedOnlineRecords(backend, peer, await backend.createAccount());
  zipBytes = await downloadExport(account);
});
afterAll(() => backend.stop());

async function downloadExport(owner) {
  const response = await fetch(
    backend.apiUrl + (await requestExportPath(owner, 'Asia/Seoul')),
  );
  return Buffer.from(await response.arrayBuffer());
}

const readEntry = name => new AdmZip(zipBytes).readFile(name);

test('every table is exported or deliberately left out', async () => {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const exportedTables = [
    ...ENTITY_NAMES.map(getEntityStorage),
    ...Object.values(ONLINE_SOURCES),
  ].map(({ table }) => getTableName(table));
  expect(rows.map(row => row.tablename).sort()).toEqual(
    [...exportedTables, ...Object.keys(UNEXPORTED_TABLES)].sort(),
  );
});

test("an export holds the account's online records, and no one else's", () => {
  for (const name of Object.keys(ONLINE_SOURCES)) {
    const text = String(readEntry(`online/${name}.jsonl`));
    expect([name, text.match(/\n/g)?.length]).toEqual([name, 1]);
    expect(text).not.toContain(peer.email);
  }
});

test('imported into a new account, an export gives equal records of every entity', async () => {
  const expected = await describeRecords(backend, account);
  expect(
    Object.keys(expected).filter(entity => expected[entity].length === 0),
  ).toEqual([]);
  const newAccount = await backend.createAccount();
  const { id } = await importFile(newAccount, zipBytes);
  expect(await describeRecords(backend, newAccount)).toEqual(expected);

  for (const entity of ENTITY_NAMES) {
    const { deriveId } = getEntityDefinition(entity);
    if (!deriveId) continue;
    for (const record of await listRecords(backend, newAccount, entity))
      expect(record.id).toBe(deriveId(record, newAccount.accountId));
  }
  expect((await importFile(newAccount, zipBytes)).summary).toMatchObject(
    NOTHING_NEW,
  );
  const returnedZip = await downloadExport(newAccount);
  expect((await importFile(account, returnedZip)).summary).toMatchObject(
    NOTHING_NEW,
  );

  await runImportStep(newAccount, id, 'undo');
  expect(
    Object.values(await describeRecords(backend, newAccount)).flat(),
  ).toEqual([]);
});

test('imported into its own account, neither the zip nor its CSV adds anything', async () => {
  for (const file of [zipBytes, readEntry('arrows.csv')]) {
    const { summary } = await importFile(account, file);
    expect(summary).toMatchObject({ ...NOTHING_NEW, existingRoundCount: 22 });
  }
});

test('the CSV holds every arrow, and keeps text from becoming a formula', async () => {
  const rows = parse(readEntry('arrows.csv'), { bom: true, columns: true });
  const rounds = await listRecords(backend, account, 'round');
  expect(rows).toHaveLength(sumBy(rounds, round => round.arrowCount));
  expect(sumBy(rows, row => Number(row.Points))).toBe(
    sumBy(rounds, round => round.total),
  );
  expect(rows[0]).toMatchObject({
    Round: `'${FORMULA_NAME}`,
    Setup: "'+Blue bow",
  });
  expect(rows.some(row => row.x.startsWith('-0.'))).toBe(true);
});

test('the CSV alone gives equal scores in a new account', async () => {
  const newAccount = await backend.createAccount();
  await importFile(newAccount, readEntry('arrows.csv'));
  const describeRounds = async owner =>
    sortBy(await listRecords(backend, owner, 'round'), ['startedAt']).map(
      round => ({
        ...pick(round, [
          'name',
          'formatId',
          'stages',
          'isIndoor',
          'xCount',
          'stageTallies',
        ]),
        startedAt: round.startedAt.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length),
      }),
    );
  expect(await describeRounds(newAccount)).toEqual(
    await describeRounds(account),
  );
});

test('the CSV names every kind of round, and imports each with its format', async () => {
  const [stage] = STANDARD_FORMATS.wa18.stages;
  const formats = [
    STANDARD_FORMATS.wa18,
    { ...STANDARD_FORMATS.wa18, name: 'Practice' },
    pickFormat(findCatalogueRound('portsmouth')),
    create3dFormat(12, 2),
    createCustomFormat({ ...stage, endCount: null }),
    createCustomFormat({ ...stage, endCount: 4 }),
  ];
  const random = createRandomGenerator(1);
  const owner = await backend.createAccount();
  await saveRounds(
    database,
    owner.accountId,
    formats.map((format, index) =>
      simulateRound(random, {
        format,
        model: { sigmaX: 0.1, sigmaY: 0.1 },
        input: 'keypad',
        startedAt: new Date(2026, 2, index + 1),
      }),
    ),
  );
  const csvBytes = new AdmZip(await downloadExport(owner)).readFile(
    'arrows.csv',
  );

  const firstRows = uniqBy(
    parse(csvBytes, { bom: true, columns: true }),
    row => row['Round ID'],
  );
  expect(firstRows.map(row => [row.Round, row.Distance, row.Unit])).toEqual([
    ['WA 18m', '18', 'm'],
    ['Practice', '18', 'm'],
    ['Portsmouth', '20', 'yd'],
    ['3D', '', ''],
    ['Practice', '18', 'm'],
    ['Custom', '18', 'm'],
  ]);

  const newAccount = await backend.createAccount();
  await importFile(newAccount, csvBytes);
  const importedRounds = await listRecords(backend, newAccount, 'round');
  expect(sortBy(importedRounds, ['startedAt']).map(pickFormat)).toEqual(
    formats,
  );
});

test('a failed query fails the download', async () => {
  await database.execute(sql`alter table routines rename to hidden_routines`);
  await expect(downloadExport(account)).rejects.toMatchObject({
    message: 'terminated',
  });
  await database.execute(sql`alter table hidden_routines rename to routines`);
});
