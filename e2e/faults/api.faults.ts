import { randomBytes } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { getClipPaths } from '../../server/formAnalysis/clipPaths';
import { Deployment } from './support/deployment';
import { reportPresence, startDuel, submitEnd } from './support/duels';

const MEGABYTE = 1024 * 1024;
/** Below the 72 s for which an idle keep-alive connection would delay the exit. */
const MAX_SHUTDOWN_MS = 45_000;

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

const killApi = () => api.process.sendSignal('SIGKILL');

test('SIGKILL during a sync: each arrow is stored exactly once', async () => {
  const roundId = await phone.scoreRound([10, 9, 8]);
  await phone.waitUntilSynced();
  await deployment.interruptWrite(
    'ends',
    () => phone.addArrows(roundId, [7, 6, 5, 4]),
    killApi,
  );
  await phone.waitForSyncError('server_unavailable');
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);

  await api.restartProcess();
  await phone.waitUntilSynced();
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([
    10, 9, 8, 7, 6, 5, 4,
  ]);
});

test('SIGKILL between writing a chunk and committing it: the clip arrives intact', async () => {
  const clip = randomBytes(2.5 * MEGABYTE);
  const { files } = phone.platform;
  const { readChunk } = files;
  const pause = new Promise(resolvePause => {
    files.readChunk = async (name, offset, length) => {
      if (offset === MEGABYTE) {
        files.readChunk = readChunk;
        await new Promise(resumeUpload => resolvePause(resumeUpload));
      }
      return readChunk(name, offset, length);
    };
  });
  const id = await phone.addClip(clip);
  const { originalPath } = getClipPaths(deployment.mediaDirectory, {
    id,
    ownerId: phone.account.accountId,
  });
  await deployment.interruptWrite('form_sessions', await pause, killApi);
  expect((await stat(originalPath)).size).toBe(2 * MEGABYTE);
  await phone.waitForUploadError(id, 'server_unavailable');

  await api.restartProcess();
  await phone.waitUntilUploaded();
  expect(clip.equals(await readFile(originalPath))).toBe(true);
});

test('SIGKILL during a duel: acknowledged ends remain, and play continues', async () => {
  const guest = await deployment.openPhone(api);
  const { matchId } = await startDuel(phone, guest);
  await submitEnd(phone, matchId, 0, 'X X X');
  await submitEnd(guest, matchId, 0, '9 9 9');
  await submitEnd(phone, matchId, 1, 'X X 9');
  let pendingError;
  await deployment.interruptWrite(
    'matches',
    () =>
      void (pendingError = submitEnd(guest, matchId, 1, '8 8 8').catch(
        error => error,
      )),
    killApi,
  );
  expect(await pendingError).toMatchObject({ code: 'server_unavailable' });

  await api.restartProcess();
  await Promise.all([phone.waitUntilSynced(), guest.waitUntilSynced()]);
  await submitEnd(guest, matchId, 1, '8 8 8');
  await submitEnd(phone, matchId, 2, 'X X X');
  await submitEnd(guest, matchId, 2, '7 7 7');
  const match = await reportPresence(guest, matchId);
  expect(match).toMatchObject({ status: 'finished', winner: 'a' });
  expect(match.turns).toHaveLength(3);
});

/** Resolves to the result of `startWrite`, whose write to `tableName` is in flight at SIGTERM. */
async function terminateDuringWrite(tableName, startWrite) {
  let results;
  await deployment.interruptWrite(
    tableName,
    () => void (results = Promise.allSettled([startWrite()])),
    async () => {
      api.process.sendSignal('SIGTERM');
      await api.process.waitForOutput(/Shutting down/);
    },
  );
  const timeout = setTimeout(MAX_SHUTDOWN_MS, 'timeout', { ref: false });
  expect(await Promise.race([api.process.exit, timeout])).toBe(0);
  return (await results)[0];
}

test('SIGTERM finishes a sync in flight', async () => {
  let roundId;
  const result = await terminateDuringWrite('ends', async () => {
    roundId = await phone.scoreRound([10, 9, 8]);
    await phone.account.syncScheduler.syncNow();
  });
  expect(result).toEqual({ status: 'fulfilled' });
  expect(await deployment.listStoredArrowValues(roundId)).toEqual([10, 9, 8]);
  await api.restartProcess();
});

test('SIGTERM acknowledges a socket event in flight', async () => {
  const { matchId } = await startDuel(phone, await deployment.openPhone(api));
  expect(
    await terminateDuringWrite('matches', () =>
      submitEnd(phone, matchId, 0, 'X X X'),
    ),
  ).toMatchObject({ status: 'fulfilled', value: { turnIndex: 0 } });
});
