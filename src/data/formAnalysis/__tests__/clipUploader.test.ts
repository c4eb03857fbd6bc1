import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../../../../core/protocol/errors';
import { createMemoryStorage } from '../../../../dev/testing/memoryStorage';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { getSession } from '../../../../server/formAnalysis/__tests__/clipRequests';
import { getClipPaths } from '../../../../server/formAnalysis/clipPaths';
import { createApiClient, createRequestSender } from '../../api/httpClient';
import { JsonStorage } from '../../storage/jsonStorage';
import { ClipUploader } from '../clipUploader';

const MEGABYTE = 1024 * 1024;
const CLIP = randomBytes(2.5 * MEGABYTE);
const DETAILS = { angle: 'side', handedness: 'right', bowType: 'recurve' };

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

/** The real uploader and HTTP client. `onTransit` runs before each request and each response. */
async function openPhone({
  isPremium = true,
  onTransit = async () => {},
} = {}) {
  const account = await backend.createAccount({ isPremium });
  const connectivity = createStore(() => ({ isOnline: true }));
  const sendRequest = createRequestSender({
    apiUrl: backend.apiUrl,
    connectivity,
  });
  const storedFiles = new Map();
  const sentRanges = [];
  const options = {
    connectivity,
    appState: createStore(() => ({ isActive: true })),
    clock: { getNow: () => new Date() },
    storage: new JsonStorage(createMemoryStorage()),
    files: {
      storeFile: async (_file, name) => void storedFiles.set(name, CLIP),
      readChunk: async (name, offset, length) =>
        storedFiles.get(name).subarray(offset, offset + length),
      deleteStoredFile: async name => void storedFiles.delete(name),
    },
    api: createApiClient(async config => {
      await onTransit(config);
      const headers = {
        ...config.headers,
        Authorization: `Bearer ${account.accessToken}`,
      };
      const response = await sendRequest({ ...config, headers });
      if (config.method === 'PUT') sentRanges.push(headers['Content-Range']);
      await onTransit(config);
      return response;
    }),
    onUploadEnd: async () => {},
    reportError: () => {},
  };
  const phone = {
    account,
    connectivity,
    storedFiles,
    sentRanges,
    async restartApp() {
      phone.stopApp?.();
      phone.uploader = await ClipUploader.openUploader(options);
      phone.stopApp = phone.uploader.startUploading();
      await phone.uploader.resumeUploads();
    },
    addClip: () =>
      phone.uploader.addClip({ uri: 'clip', sizeBytes: CLIP.length }, DETAILS),
    getState: () => phone.uploader.state.getState(),
    waitUntilIdle: () => waitUntil(() => phone.getState().uploads.length === 0),
  };
  await phone.restartApp();
  return phone;
}

/** A phone that lost its network after the first chunk of the clip with `id`. */
async function interruptUpload() {
  let isInterrupted = false;
  const phone = await openPhone({
    async onTransit() {
      if (isInterrupted || phone.sentRanges.length === 0) return;
      isInterrupted = true;
      phone.connectivity.setState({ isOnline: false });
    },
  });
  const id = await phone.addClip();
  await phone.uploader.resumeUploads();
  return { phone, id };
}

test('an upload resumes from its last chunk after a lost network and a restart', async () => {
  const { phone, id } = await interruptUpload();
  expect(await getSession(phone.account, id)).toMatchObject({
    status: 'uploading',
    receivedBytes: MEGABYTE,
    summary: null,
  });

  await phone.restartApp();
  expect(phone.getState().activityById[id].errorCode).toBe('offline');
  phone.connectivity.setState({ isOnline: true });
  await phone.waitUntilIdle();

  expect(phone.sentRanges).toEqual([
    'bytes 0-1048575/2621440',
    'bytes 1048576-2097151/2621440',
    'bytes 2097152-2621439/2621440',
  ]);
  expect(phone.storedFiles.size).toBe(0);
});

test('lost requests, lost responses and restarts deliver the exact file', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { minLength: 8, maxLength: 20 }),
      async losses => {
        const remainingLosses = [...losses];
        const phone = await openPhone({
          async onTransit({ method }) {
            if (method === 'PUT' && remainingLosses.pop())
              throw new ServiceError('server_unavailable', 'Simulated loss');
          },
        });
        const id = await phone.addClip();
        await phone.uploader.resumeUploads();
        while (phone.getState().uploads.length > 0) await phone.restartApp();
        phone.stopApp();

        const session = await getSession(phone.account, id);
        const { originalPath } = getClipPaths(
          backend.dependencies.mediaDirectory,
          session,
        );
        expect(session.status).toBe('analysing');
        expect(CLIP.equals(await readFile(originalPath))).toBe(true);
      },
    ),
    { seed: 12, numRuns: 8 },
  );
});

test('clips that are filmed offline all wait, then all upload', async () => {
  const phone = await openPhone();
  phone.connectivity.setState({ isOnline: false });
  const ids = await Promise.all([phone.addClip(), phone.addClip()]);
  await phone.restartApp();
  expect(Object.values(phone.getState().activityById)).toEqual([
    { errorCode: 'offline' },
    { errorCode: 'offline' },
  ]);

  phone.connectivity.setState({ isOnline: true });
  await phone.waitUntilIdle();
  for (const id of ids)
    expect((await getSession(phone.account, id)).status).toBe('analysing');
});

test('an unreachable server is retried without a tap', async () => {
  const onTransit = jest
    .fn()
    .mockRejectedValueOnce(
      new ServiceError('server_unavailable', 'Simulated outage'),
    );
  const phone = await openPhone({ onTransit });
  const id = await phone.addClip();
  await phone.waitUntilIdle();

  expect((await getSession(phone.account, id)).status).toBe('analysing');
});

test('a clip that is deleted offline leaves the phone at once, and the server on reconnecting', async () => {
  const { phone, id } = await interruptUpload();
  expect(await phone.uploader.cancelUpload(id)).toBe(true);
  expect(phone.storedFiles.size).toBe(0);

  await phone.restartApp();
  phone.connectivity.setState({ isOnline: true });
  await phone.waitUntilIdle();

  expect((await getSession(phone.account, id)).code).toBe('not_found');
  expect(phone.sentRanges).toHaveLength(1);
});

test('a refused clip stays on the phone with the reason', async () => {
  const phone = await openPhone({ isPremium: false });
  const id = await phone.addClip();
  await phone.uploader.resumeUploads();

  expect(phone.getState().activityById[id].errorCode).toBe('premium_required');
  expect(phone.storedFiles.size).toBe(1);
});
