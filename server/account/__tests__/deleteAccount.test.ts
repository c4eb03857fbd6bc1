import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { previewFile } from '../../../dev/testing/importRequests';
import { renderClipBytes } from '../../../dev/testing/renderClipBytes';
import { createNinesSheet } from '../../../dev/testing/scoreFiles';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  getSession,
  uploadClip,
} from '../../formAnalysis/__tests__/clipRequests';
import {
  createFullAccount,
  listRecords,
} from '../../importExport/__tests__/accountRecords';
import { seedOnlineRecords } from '../../importExport/__tests__/seedOnlineRecords';
import { createLogger } from '../../logger';
import {
  connectPlayer,
  playEnds,
  startDuel,
} from '../../matches/__tests__/duelPlayers';

let backend;
let database;
beforeAll(async () => {
  backend = await startTestBackend({
    hasWorker: true,
    overrides: { logger: createLogger('silent') },
  });
  ({ database } = backend.dependencies);
});
afterAll(() => backend.stop());

/** Every row of every table in every schema, as text. Empty tables are left out. */
async function dumpTables() {
  const { rows: tables } = await database.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const textsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const { rows } = await database.execute(
      sql`select source::text from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as source`,
    );
    if (rows.length > 0) textsByTable[tablename] = JSON.stringify(rows);
  }
  return textsByTable;
}

async function listTablesWithTraces(traces) {
  return Object.entries(await dumpTables())
    .filter(([, text]) => traces.some(trace => text.includes(trace)))
    .map(([table]) => table);
}

const refreshTokens = ({ refreshToken }) =>
  backend.sendRequest('POST /auth/refresh', { refreshToken });

test('no trace of the account remains, even with an analysis and an import running', async () => {
  const account = await createFullAccount(backend);
  const peer = await backend.createAccount();
  const [{ name }] = await listRecords(backend, account, 'profile');
  const traces = [account.accountId, account.email, name];
  await seedOnlineRecords(backend, account, peer);
  await backend.sendRequest('POST /auth/code', { email: account.email });
  expect((await listTablesWithTraces(traces)).length).toBeGreaterThan(25);

  const clip = await renderClipBytes();
  const { id: importId } = await previewFile(account, createNinesSheet(3000));
  await account.sendRequest(`POST /imports/${importId}/confirm`, {});
  await waitUntil(async () => {
    const { body } = await account.sendRequest(`GET /imports/${importId}`);
    return body.progress > 0;
  });
  const runningClipId = await uploadClip(account, clip);
  await uploadClip(account, clip);
  await waitUntil(
    async () =>
      (await getSession(account, runningClipId)).progress.stage !== 'queued',
  );

  expect((await account.sendRequest('DELETE /account')).status).toBe(200);
  await waitUntil(async () => !('_private_jobs' in (await dumpTables())));
  expect(await listTablesWithTraces(traces)).toEqual([]);
  expect(await readdir(backend.dependencies.mediaDirectory)).toEqual([]);

  // A row that names no account, such as a form report, shows once the last account is gone.
  await peer.sendRequest('DELETE /account');
  const remainingTables = Object.keys(await dumpTables()).filter(
    table => !/^_|^migrations$/.test(table),
  );
  expect(remainingTables.sort()).toEqual([
    'deleted_account_tokens',
    'rate_limits',
  ]);
});

test('an opponent keeps the match without the name, and a student is told that the link ended', async () => {
  const coach = await backend.createAccount({ isPremium: true });
  const student = await backend.createAccount();
  const host = await connectPlayer(coach, backend.apiUrl);
  const guest = await connectPlayer(student, backend.apiUrl);
  const { id } = await startDuel(host, guest);
  await playEnds(id, 1, [host, '9 9 9'], [guest, '10 9 9']);
  await seedOnlineRecords(backend, coach, student);

  await host.sendRequest('DELETE /account');
  await guest.waitForEvent('links:changed');
  await waitUntil(() => host.socket.disconnected);
  const match = await guest.getMatch(id);
  guest.socket.close();
  expect(match).toMatchObject({
    status: 'finished',
    finishReason: 'accountDeleted',
    hostId: null,
    names: { a: null },
  });
  expect(match.turns).toHaveLength(1);
});

test('only the tokens of a deleted account get account_deleted, and its email starts again empty', async () => {
  const account = await createFullAccount(backend);
  const otherPhone = await backend.createCredentials(account.email);
  const { body: rotated } = await refreshTokens(otherPhone);
  await account.sendRequest('DELETE /account');
  const newAccount = await backend.createCredentials(account.email);

  for (const credentials of [account, otherPhone, rotated])
    expect((await refreshTokens(credentials)).body.code).toBe(
      'account_deleted',
    );
  expect((await refreshTokens({ refreshToken: 'unknown' })).body.code).toBe(
    'session_expired',
  );
  expect((await account.sendRequest('GET /sessions')).status).toBe(401);
  expect(newAccount.accountId).not.toBe(account.accountId);
  expect(await listRecords(backend, newAccount, 'round')).toEqual([]);
});

test('a device is signed out by its own account alone', async () => {
  const account = await backend.createAccount();
  const tablet = await backend.createCredentials(account.email, 'Tablet');
  const { body } = await account.sendRequest('GET /sessions');
  expect(body.sessions).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, deviceName: 'Tablet' },
  ]);

  const route = `DELETE /sessions/${body.sessions[1].id}`;
  const stranger = await backend.createAccount();
  expect((await stranger.sendRequest(route)).status).toBe(404);
  expect((await account.sendRequest(route)).status).toBe(200);
  expect((await refreshTokens(tablet)).body.code).toBe('session_expired');
});
