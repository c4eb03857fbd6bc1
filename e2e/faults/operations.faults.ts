import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { listSessionsEndpoint } from '../../core/protocol/account';
import { getExportLinkEndpoint } from '../../core/protocol/imports';
import { Deployment } from './support/deployment';
import { reportPresence, startDuel } from './support/duels';

const MAX_REQUESTS_PER_MINUTE = 50;

let deployment, api, phone;

beforeAll(async () => {
  deployment = await Deployment.createDeployment();
  deployment.environment.ACCOUNT_REQUESTS_PER_MINUTE = MAX_REQUESTS_PER_MINUTE;
  api = await deployment.startApi();
});
beforeEach(async () => {
  phone = await deployment.openPhone(api);
});
afterEach(() => deployment.closePhones());
afterAll(() => deployment.stopDeployment());

test('production refuses to start without its secrets', async () => {
  const server = deployment.startProcess('server', {
    TOKEN_SECRET: undefined,
    SMTP_URL: undefined,
  });
  expect(await server.exit).toBe(1);
  expect(server.output).toContain(
    'Invalid environment. TOKEN_SECRET: not set; SMTP_URL: not set',
  );
});

test('a client that disconnects before its response is not logged as an error', async () => {
  await deployment.interruptWrite(
    'ends',
    // The response is large enough to be compressed, and so to be streamed.
    () => phone.scoreRound(Array(60).fill(9)),
    async () => {
      api.proxy.closeConnections();
      await phone.waitForSyncError('server_unavailable');
    },
  );
  await phone.waitUntilSynced();
  expect(api.process.output.match(/"level":[456]0.*/g)).toBeNull();
});

test('an account past its request limit is refused, and others are served', async () => {
  const { api: client } = phone.account;
  for (const sendRequest of [
    () => reportPresence(phone, randomUUID()),
    () => client.callEndpoint(listSessionsEndpoint, {}),
  ]) {
    // The burst can span two windows.
    const results = await Promise.allSettled(
      range(3 * MAX_REQUESTS_PER_MINUTE).map(sendRequest),
    );
    expect(results.map(result => result.reason?.code)).toContain(
      'rate_limited',
    );
  }
  const otherPhone = await deployment.openPhone(api);
  await otherPhone.account.syncScheduler.syncNow();
});

test('the log holds no code, token, address or user text, even of a failed query', async () => {
  const notes = 'A private note';
  const { store, api: client } = phone.account;
  const { roomCode } = await startDuel(phone, await deployment.openPhone(api));
  const exportLink = await client.callEndpoint(getExportLinkEndpoint, {
    query: {},
  });
  const exportUrl = new URL(exportLink.path, api.url);
  for (const url of [
    exportUrl,
    `${api.url}/unknown${exportUrl.search}`,
    `${api.url}/%zz${exportUrl.search}`,
  ])
    await (await fetch(url)).arrayBuffer();

  const roundId = await phone.scoreRound([10]);
  await phone.waitUntilSynced();
  // PostgreSQL's error quotes the failing row, and Drizzle's quotes the parameters.
  await deployment.runQuery(
    `alter table rounds add constraint empty_notes check (notes = '')`,
  );
  await store.updateRecord('round', await phone.getRound(roundId), { notes });
  await phone.waitForSyncError('internal_error');
  await api.process.sendSignal('SIGTERM');

  const { output } = api.process;
  const { accessToken, refreshToken, email } =
    phone.authSession.state.getState().credentials;
  expect(output).toContain('empty_notes');
  const secrets = [
    notes,
    email,
    accessToken,
    refreshToken,
    exportUrl.searchParams.get('token'),
    deployment.environment.TOKEN_SECRET,
  ];
  expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  for (const code of [roomCode, phone.readSignInCode(email)])
    expect(output).not.toMatch(new RegExp(`[ "/=]${code}\\b`));
});
