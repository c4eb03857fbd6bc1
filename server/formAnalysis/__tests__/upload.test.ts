import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, readFile, truncate } from 'node:fs/promises';
import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { DAY_MS } from '../../../core/durations';
import { CLIP_LIMITS } from '../../../core/formAnalysis';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { getClipPaths } from '../clipPaths';
import { deleteAbandonedUploads } from '../sessionActions';
import {
  createSession,
  getSession,
  sendChunk,
  sendRange,
  uploadClip,
} from './clipRequests';

const FILE = randomBytes(100);

let backend;
let account;

beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  account = await backend.createAccount({ isPremium: true });
});
afterAll(() => backend.stop());

const getPaths = session =>
  getClipPaths(backend.dependencies.mediaDirectory, session);
const runQuery = (text, values = []) =>
  backend.dependencies.database.$client.query(text, values);
const countJobs = async () =>
  (await runQuery('select from graphile_worker.jobs')).rowCount;
const failOwnSessions = () =>
  runQuery(`update form_sessions set status = 'failed' where owner_id = $1`, [
    account.accountId,
  ]);

test('an upload whose file is shorter than receivedBytes resumes from the end of the file', async () => {
  const { body: session } = await createSession(account, FILE.length);
  const { originalPath } = getPaths(session);
  await sendRange(account, session.id, FILE, 0, 60);
  await truncate(originalPath, 20);

  const { body } = await sendRange(account, session.id, FILE, 60);
  expect(body).toMatchObject({ status: 'uploading', receivedBytes: 20 });
  await sendRange(account, session.id, FILE, 20);
  expect(await readFile(originalPath)).toEqual(FILE);
});

test('repeated, overlapping, early and concurrent chunks give the same file and one job', async () => {
  const offset = fc.integer({ min: 0, max: FILE.length - 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(offset, offset), { maxLength: 6 }),
      async ranges => {
        const initialJobCount = await countJobs();
        const { body: session } = await createSession(account, FILE.length);
        const responses = await Promise.all(
          [...ranges, [0, 99], [0, 99]].map(bounds =>
            sendRange(
              account,
              session.id,
              FILE,
              Math.min(...bounds),
              Math.max(...bounds) + 1,
            ),
          ),
        );

        expect(
          responses.filter(({ status }) => ![200, 409].includes(status)),
        ).toEqual([]);
        expect(await readFile(getPaths(session).originalPath)).toEqual(FILE);
        expect((await getSession(account, session.id)).status).toBe(
          'analysing',
        );
        expect(await countJobs()).toBe(initialJobCount + 1);
      },
    ),
    { seed: 3, numRuns: 10 },
  );
});

test('a repeated chunk or creation changes nothing, and a gap is refused', async () => {
  const { body: session } = await createSession(account, FILE.length);
  const { id } = session;
  await sendRange(account, id, FILE, 0, 40);
  await sendRange(account, id, randomBytes(100), 0, 40);

  expect((await sendRange(account, id, FILE, 41, 60)).body.code).toBe(
    'upload_offset_mismatch',
  );
  expect((await createSession(account, FILE.length, { id })).body).toEqual({
    ...session,
    receivedBytes: 40,
  });
  expect(await readFile(getPaths(session).originalPath)).toEqual(
    FILE.subarray(0, 40),
  );
  expect(
    (await account.sendRequest(`GET /form-sessions/${id}/report`)).status,
  ).toBe(404);
});

test('bytes that a crashed request wrote without committing are discarded', async () => {
  const { body: session } = await createSession(account, FILE.length);
  const { originalPath } = getPaths(session);
  await sendRange(account, session.id, FILE, 0, 40);
  await appendFile(originalPath, 'partial write');
  await sendRange(account, session.id, FILE, 40);

  expect(await readFile(originalPath)).toEqual(FILE);
});

test.each([
  '',
  'bytes 0-8/100',
  'bytes 0-9/99',
  'bytes 0-9/*',
  'bytes 95-104/100',
  'items 0-9/100',
])('Content-Range "%s" on 10 bytes of 100 is refused', async contentRange => {
  const { body: session } = await createSession(account, FILE.length);
  const { body } = await sendChunk(
    account,
    session.id,
    FILE.subarray(0, 10),
    contentRange,
  );

  expect(body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('Content-Range'),
  });
  expect((await getSession(account, session.id)).receivedBytes).toBe(0);
});

test.each([0, CLIP_LIMITS.maxSizeBytes + 1])(
  'sizeBytes %d is refused before any upload',
  async sizeBytes => {
    expect((await createSession(account, sizeBytes)).status).toBe(400);
  },
);

test('every route that starts an analysis needs premium', async () => {
  const { id } = (await createSession(account, FILE.length)).body;
  backend.advanceClock(366 * DAY_MS);
  const responses = [
    await createSession(account, FILE.length),
    await sendRange(account, id, FILE),
    await account.sendRequest(`POST /form-sessions/${id}/retry`, {}),
    await account.sendRequest(`POST /form-sessions/${id}/rescore`, {
      shotIndex: 0,
      releaseTimeSeconds: 1,
    }),
  ];

  expect(responses.map(({ status }) => status)).toEqual([402, 402, 402, 402]);
});

test('another account can neither read nor change a session', async () => {
  const other = await backend.createAccount({ isPremium: true });
  const { body: session } = await createSession(account, FILE.length);
  const path = `/form-sessions/${session.id}`;
  const responses = [
    await createSession(other, FILE.length, { id: session.id }),
    await sendRange(other, session.id, FILE),
    await other.sendRequest(`GET /form-sessions?archerId=${account.accountId}`),
    await other.sendRequest(`GET ${path}`),
    await other.sendRequest(`POST ${path}/retry`, {}),
  ];
  await other.sendRequest(`DELETE ${path}`);

  expect(countBy(responses, ({ status }) => status)).toEqual({ 404: 5 });
  expect(await getSession(account, session.id)).toEqual(session);
});

test('concurrent requests cannot pass the limit of 10 unfinished clips', async () => {
  const responses = await Promise.all(
    range(13).map(() => createSession(account, 1)),
  );

  expect(countBy(responses, ({ body }) => body.code ?? body.status)).toEqual({
    uploading: 10,
    too_many_analyses: 3,
  });
});

test('an account stores 20 GB, lists it in pages, and frees space by deleting', async () => {
  const ids = [];
  while (ids.length < 40) {
    ids.unshift(
      (await createSession(account, CLIP_LIMITS.maxSizeBytes)).body.id,
    );
    await failOwnSessions();
  }
  const { body: firstPage } = await account.sendRequest('GET /form-sessions');
  const { body: lastPage } = await account.sendRequest(
    `GET /form-sessions?cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.sessions, ...lastPage.sessions].map(({ id }) => id),
  ).toEqual(ids);
  expect(lastPage.nextCursor).toBeNull();
  expect(
    (await createSession(account, CLIP_LIMITS.maxSizeBytes)).body.code,
  ).toBe('video_storage_full');
  await account.sendRequest(`DELETE /form-sessions/${ids[0]}`);
  expect((await createSession(account, CLIP_LIMITS.maxSizeBytes)).status).toBe(
    200,
  );
});

test('only an upload that is unfinished after 7 days is deleted', async () => {
  const finishedId = await uploadClip(account, FILE);
  const { body: abandoned } = await createSession(account, FILE.length);
  await sendRange(account, abandoned.id, FILE, 0, 40);
  backend.advanceClock(8 * DAY_MS);
  const { body: recent } = await createSession(account, FILE.length);
  await deleteAbandonedUploads(backend.dependencies);

  const { body } = await account.sendRequest('GET /form-sessions');
  expect(body.sessions.map(({ id }) => id)).toEqual([recent.id, finishedId]);
  expect(existsSync(getPaths(abandoned).directory)).toBe(false);
});
