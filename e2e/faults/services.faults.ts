import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { syncChangedEvent } from '../../core/protocol/sync';
import { waitUntil } from '../../dev/testing/waitUntil';
import { getClipPaths } from '../../server/formAnalysis/clipPaths';
import { Deployment } from './support/deployment';
import { startDuel, submitEnd } from './support/duels';

let deployment, api, otherApi, phone;

beforeAll(async () => {
  deployment = await Deployment.createDeployment();
  [api, otherApi] = await Promise.all([
    deployment.startApi(),
    deployment.startApi(),
  ]);
});
beforeEach(async () => {
  phone = await deployment.openPhone(api);
});
afterEach(() => deployment.closePhones());
afterAll(() => deployment.stopDeployment());

test('SMTP down: the archer is told, and neither the last code nor the rate limit is consumed', async () => {
  const { email } = await deployment.createAccount();
  const newPhone = deployment.createPhone(api);
  await newPhone.authSession.requestCode(email);
  deployment.smtpProxy.setAvailable(false);
  const errorCodes = [];
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) {
    await newPhone.authSession
      .requestCode(email)
      .catch(error => errorCodes.push(error.code));
  }
  deployment.smtpProxy.setAvailable(true);

  expect(errorCodes).toEqual(Array(6).fill('mail_unavailable'));
  await newPhone.authSession.signIn(email, newPhone.readSignInCode(email));
  await newPhone.signIn(email);
  await newPhone.waitUntilSynced();
});

test('media directory not writable: scoring works, and the upload resumes by itself', async () => {
  const clip = randomBytes(100_000);
  await deployment.setMediaWritable(false);
  const id = await phone.addClip(clip);
  await phone.waitForUploadError(id, 'media_unavailable');
  await phone.scoreRound([10]);
  await phone.waitUntilSynced();

  await deployment.setMediaWritable(true);
  await phone.waitUntilUploaded();
  const { originalPath } = getClipPaths(deployment.mediaDirectory, {
    id,
    ownerId: phone.account.accountId,
  });
  expect(clip.equals(await readFile(originalPath))).toBe(true);
});

async function waitForNotification(sender, receiver) {
  const handleChange = jest.fn();
  receiver.account.socket.subscribeToEvent(syncChangedEvent, handleChange);
  await waitUntil(async () => {
    await sender.scoreRound([]);
    await sender.account.syncScheduler.syncNow();
    return handleChange.mock.calls.length > 0;
  });
}

test('connections cut during a sync: it is retried, and each process notifies the other', async () => {
  const otherPhone = await deployment.openPhone(otherApi, phone.email);
  const roundId = await phone.scoreRound([10]);
  await otherPhone.waitForTotal(roundId, 10);
  await deployment.interruptWrite(
    'ends',
    () => phone.addArrows(roundId, [9, 8]),
    () => deployment.terminateConnections(),
  );
  await otherPhone.waitForTotal(roundId, 27);
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);
  expect(api.process.output).toContain('"statusCode":503');

  // Each process resumes listening after its own random delay, and then closes its sockets.
  await waitForNotification(phone, otherPhone);
  await waitForNotification(otherPhone, phone);
});

test('database down: requests and events get 503 until it returns', async () => {
  const { matchId } = await startDuel(phone, await deployment.openPhone(api));
  const getHealthStatus = async () => (await fetch(`${api.url}/health`)).status;
  let roundId;
  await deployment.interruptWrite(
    'ends',
    async () => (roundId = await phone.scoreRound([10, 9, 8])),
    () => deployment.databaseProxy.setAvailable(false),
  );
  await phone.waitForSyncError('server_unavailable');
  expect(await Promise.all(range(20).map(getHealthStatus))).toEqual(
    Array(20).fill(503),
  );
  await expect(submitEnd(phone, matchId, 0, 'X X X')).rejects.toMatchObject({
    code: 'server_unavailable',
  });
  await expect(
    phone.authSession.refreshTokens(phone.account.accountId),
  ).rejects.toMatchObject({
    code: 'server_unavailable',
  });

  deployment.databaseProxy.setAvailable(true);
  await phone.waitUntilSynced();
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);
  expect(await getHealthStatus()).toBe(200);
  expect(api.process.output).not.toContain('"statusCode":500');
});
