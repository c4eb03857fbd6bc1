import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { DAY_MS, MINUTE_MS } from '../../core/durations';
import { Deployment } from './support/deployment';
import { reportPresence, startDuel, submitEnd } from './support/duels';

let deployment, api, phone;

beforeAll(async () => {
  deployment = await Deployment.createDeployment();
  api = await deployment.startApi();
});
beforeEach(async () => {
  phone = await deployment.openPhone(api);
});
afterEach(() => deployment.closePhones());
afterAll(() => deployment.stopDeployment());

const STORAGE_FAILURE = { code: 'storage_failed' };

test('storage full: a refused arrow or clip is reported, and saved arrows survive', async () => {
  const roundId = await phone.scoreRound([10, 9]);
  phone.isStorageFull = true;
  await expect(phone.addArrows(roundId, [1])).rejects.toMatchObject(
    STORAGE_FAILURE,
  );
  await expect(phone.addClip(randomBytes(10))).rejects.toMatchObject(
    STORAGE_FAILURE,
  );
  expect(phone.storedFiles.size).toBe(0);
  await phone.restartApp();
  await phone.waitForSyncError('storage_failed');
  expect((await phone.getRound(roundId)).total).toBe(19);
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9]);

  phone.isStorageFull = false;
  await phone.addArrows(roundId, [8]);
  await phone.waitUntilSynced();
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);
});

test('a corrupt confirmed value is pulled again once a screen reads it', async () => {
  const roundId = await phone.scoreRound([10, 9, 8]);
  await phone.waitUntilSynced();
  phone.storedValues.set(`ends:${roundId}`, '{"');
  await phone.restartApp();
  await phone.waitUntilSynced();
  await phone.account.syncScheduler.syncNow();

  const { store, storage } = phone.account;
  expect(await store.records.listRecords('end', roundId)).toEqual([]);
  expect(store.state.getState().isRepairing).toBe(true);
  await phone.waitUntilSynced();
  expect(await store.records.listRecords('end', roundId)).toMatchObject([
    { arrows: [{ value: 10 }, { value: 9 }, { value: 8 }] },
  ]);
  expect(storage.state.getState().hasDataLoss).toBe(false);
});

test('a captive portal acknowledges nothing and signs nobody out', async () => {
  const portal = createServer((request, response) => {
    response.setHeader('Content-Type', 'text/html');
    request.resume().on('end', () => response.end('<html>Log in</html>'));
  });
  await once(portal.listen(0, '127.0.0.1').unref(), 'listening');
  const routeToPort = port => {
    api.port = port;
    api.proxy.closeConnections();
  };
  const apiPort = api.port;
  routeToPort(portal.address().port);

  const roundId = await phone.scoreRound([10, 9, 8]);
  await phone.waitForSyncError('server_unavailable');
  const clipId = await phone.addClip(randomBytes(1000));
  await phone.waitForUploadError(clipId, 'server_unavailable');
  const expectedError = {
    code: 'server_unavailable',
    message: expect.stringContaining('unexpected body'),
  };
  const { authSession, account } = phone;
  await expect(
    authSession.refreshTokens(account.accountId),
  ).rejects.toMatchObject(expectedError);
  await expect(authSession.requestCode(phone.email)).rejects.toMatchObject(
    expectedError,
  );
  expect(account.store.state.getState().pendingCount).toBe(4);

  routeToPort(apiPort);
  portal.close();
  await Promise.all([phone.waitUntilSynced(), phone.waitUntilUploaded()]);
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);
});

test.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])(
  'a clock that is a day %s affects no merge, duel or expiry',
  async (_direction, clockErrorMs) => {
    const skewedPhone = Object.assign(deployment.createPhone(api), {
      clockErrorMs,
    });
    await skewedPhone.signIn(phone.email);
    const roundId = await skewedPhone.scoreRound([10]);
    await phone.waitForTotal(roundId, 10);

    for (const [index, writer] of [phone, skewedPhone, phone].entries()) {
      const notes = `Edit ${index}`;
      await writer.account.store.updateRecord(
        'round',
        await writer.getRound(roundId),
        { notes },
      );
      for (const reader of [writer, phone, skewedPhone]) {
        await reader.account.syncScheduler.syncNow();
        expect((await reader.getRound(roundId)).notes).toBe(notes);
      }
    }

    const serverNow = skewedPhone.account.syncScheduler.serverClock.getNow();
    expect(Math.abs(serverNow - Date.now())).toBeLessThan(2 * MINUTE_MS);

    const guest = await deployment.openPhone(api);
    await skewedPhone.waitUntilSynced();
    const { matchId } = await startDuel(skewedPhone, guest);
    await submitEnd(skewedPhone, matchId, 0, 'X X X');
    await submitEnd(guest, matchId, 0, '9 9 9');
    expect(await reportPresence(skewedPhone, matchId)).toMatchObject({
      status: 'live',
      turns: [{ kind: 'end' }],
    });
  },
);
