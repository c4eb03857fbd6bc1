import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { DAY_MS, MINUTE_MS } from '../../../core/durations';
import {
  ARCHER_CLIP_RELEASE_SECONDS,
  renderArcherClip,
  runTrustedFfmpeg,
} from '../../../dev/testing/archerClip';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { revokeSession } from '../../auth/sessions';
import { createJobLogger } from '../../jobs/jobLogger';
import { describeWithFfmpeg } from '../analysis/__tests__/support/clipFixture';
import { createAnalyser } from '../analysis/analyser';
import { runAnalysisJob } from '../analysisJob';
import { ANALYSIS_TASK, unlockStaleAnalyses } from '../analysisQueue';
import { getClipPaths } from '../clipPaths';
import { getSession, uploadClip } from './clipRequests';

const PRIVATE_METADATA = 'filmed-at-home';

describeWithFfmpeg('the analysis job', () => {
  let backend;
  let analyser;
  let account;
  let clip;
  /** The real analyser's result for `clip`, reused by the tests that are not about analysis. */
  let readyResult;

  beforeAll(async () => {
    backend = await startTestBackend();
    analyser = createAnalyser(backend.dependencies);
    const [renderedPath, videoPath] = ['rendered.mp4', 'tagged.mp4'].map(name =>
      path.join(backend.dependencies.mediaDirectory, name),
    );
    await renderArcherClip(renderedPath);
    await runTrustedFfmpeg(
      ['-i', renderedPath, '-c', 'copy'],
      ['-metadata', 'location=+51.5000-000.1200/'],
      ['-metadata', `title=${PRIVATE_METADATA}`],
      videoPath,
    );
    clip = await readFile(videoPath);
    readyResult = await analyser.analyseVideo({
      videoPath,
      angle: 'side',
      handedness: 'right',
      bowType: 'recurve',
    });
  });
  beforeEach(async () => {
    account = await backend.createAccount({ isPremium: true });
  });
  afterAll(() => Promise.all([analyser.stop(), backend.stop()]));

  const runQuery = (text, values = []) =>
    backend.dependencies.database.$client.query(text, values);
  const readResource = async (id, name) =>
    (await account.sendRequest(`GET /form-sessions/${id}/${name}`)).body;
  const getVideoUrl = async id => (await getSession(account, id)).videoUrl;
  const requestReplay = (url, headers = {}) =>
    backend.app.inject({ url, headers });
  const moveRelease = (id, releaseTimeSeconds) =>
    account.sendRequest(`POST /form-sessions/${id}/rescore`, {
      shotIndex: 0,
      releaseTimeSeconds,
    });
  const getClipDirectory = id =>
    getClipPaths(backend.dependencies.mediaDirectory, {
      id,
      ownerId: account.accountId,
    }).directory;

  function runQueuedJobs(analyseVideo = async () => readyResult) {
    const { database, logger } = backend.dependencies;
    return runOnce({
      pgPool: database.$client,
      logger: createJobLogger(logger),
      noHandleSignals: true,
      taskList: {
        [ANALYSIS_TASK]: (_payload, { job }) =>
          runAnalysisJob(
            { ...backend.dependencies, analyser: { analyseVideo } },
            job,
          ),
      },
    });
  }

  async function createReport(details = {}) {
    const id = await uploadClip(account, clip, details);
    await runQueuedJobs();
    return id;
  }

  /** Leaves the queued job as a worker that was killed during attempt `attemptCount` would. */
  function simulateKilledWorker(attemptCount) {
    return runQuery(
      `update graphile_worker._private_jobs
       set locked_by = 'killed', locked_at = now() - interval '2 minutes', attempts = $1`,
      [attemptCount],
    );
  }

  test('a killed analyser fails the clip, and a retry gives its report', async () => {
    const id = await uploadClip(account, clip);
    await runQueuedJobs((request, options) => {
      process.kill(analyser.getProcessId(), 'SIGKILL');
      return analyser.analyseVideo(request, options);
    });
    expect(await getSession(account, id)).toMatchObject({
      status: 'failed',
      failureReason: 'crashed',
      summary: null,
    });

    const sendRetry = () =>
      account.sendRequest(`POST /form-sessions/${id}/retry`, {});
    await Promise.all([sendRetry(), sendRetry()]);
    expect((await runQuery('select from graphile_worker.jobs')).rowCount).toBe(
      1,
    );
    await runQueuedJobs(analyser.analyseVideo);

    const { sessionId, shots, scores } = await readResource(id, 'report');
    expect(sessionId).toBe(id);
    expect(
      Math.abs(shots[0].releaseTimeSeconds - ARCHER_CLIP_RELEASE_SECONDS),
    ).toBeLessThanOrEqual(0.1);
    expect(await getSession(account, id)).toMatchObject({
      status: 'ready',
      failureReason: null,
      progress: null,
      summary: { scores },
    });
    expect(await readdir(getClipDirectory(id))).toEqual([
      'original',
      'replay.mp4',
    ]);
  });

  test('a moved release is scored again, and the old report stays until then', async () => {
    const id = await createReport();
    const original = await readResource(id, 'report');
    const movedSeconds = ARCHER_CLIP_RELEASE_SECONDS - 0.5;
    expect((await moveRelease(id, 99)).body.code).toBe('invalid_request');

    await moveRelease(id, movedSeconds);
    expect((await moveRelease(id, 1)).body.code).toBe('analysis_in_progress');
    await runQueuedJobs(async () => ({
      status: 'failed',
      failureReason: 'timeout',
    }));
    expect(await readResource(id, 'report')).toEqual(original);

    await moveRelease(id, movedSeconds);
    await runQueuedJobs(analyser.analyseVideo);
    const { shots, scores } = await readResource(id, 'report');
    expect(shots).toMatchObject([
      { releaseTimeSeconds: movedSeconds, isReleaseCertain: true },
    ]);
    expect(scores.release).toBeLessThan(original.scores.release);
  });

  test('a running job shows its progress, keeps its lock, and stops when the clip is deleted', async () => {
    const id = await uploadClip(account, clip);
    const running = runQueuedJobs((_request, { onProgress, signal }) => {
      onProgress({ stage: 'tracking', fraction: 0.5 });
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    });
    await waitUntil(
      async () => (await getSession(account, id)).progress.stage === 'tracking',
    );

    await runQuery(
      `update graphile_worker._private_jobs set locked_at = now() - interval '5 minutes'`,
    );
    await unlockStaleAnalyses(backend.dependencies.database);
    const { rows } = await runQuery(
      'select locked_by from graphile_worker.jobs',
    );
    expect(rows).toEqual([{ locked_by: expect.any(String) }]);

    await account.sendRequest(`DELETE /form-sessions/${id}`);
    await running;
    expect(existsSync(getClipDirectory(id))).toBe(false);
  });

  test.each([
    [1, 'ready'],
    [3, 'failed'],
  ])(
    'after %d killed workers, the sweep leads to %s',
    async (attemptCount, expectedStatus) => {
      const id = await uploadClip(account, clip);
      await simulateKilledWorker(attemptCount);
      await runQueuedJobs();
      expect((await getSession(account, id)).status).toBe('analysing');

      await unlockStaleAnalyses(backend.dependencies.database);
      await runQueuedJobs();
      expect((await getSession(account, id)).status).toBe(expectedStatus);
    },
  );

  test('the session takes the angle and handedness that the clip shows', async () => {
    const id = await createReport({ angle: 'front', handedness: 'left' });
    expect(await getSession(account, id)).toMatchObject({
      angle: 'side',
      handedness: 'right',
    });
  });

  test('history holds the earlier clips from the same angle, also after premium ends', async () => {
    const firstId = await createReport();
    const rearTags = { angle: 'rear', handedness: 'right' };
    await uploadClip(account, clip, rearTags);
    await runQueuedJobs(async () => ({ ...readyResult, tags: rearTags }));
    const lastId = await createReport();
    backend.advanceClock(366 * DAY_MS);

    expect((await readResource(firstId, 'report')).history).toEqual([]);
    expect((await readResource(lastId, 'report')).history).toMatchObject([
      {
        sessionId: firstId,
        scores: readyResult.analysis.scores,
        anchorPose: { leftWrist: { x: expect.any(Number) } },
      },
    ]);
    expect((await requestReplay(await getVideoUrl(lastId))).statusCode).toBe(
      200,
    );
  });

  test('the session list marks a snap shot', async () => {
    await createReport();
    await uploadClip(account, clip);
    const notes = [
      { kind: 'notVisible', checkpoint: 'anchor', cause: 'noHold' },
    ];
    await runQueuedJobs(async () => ({
      ...readyResult,
      analysis: { ...readyResult.analysis, notes },
    }));

    const { body } = await account.sendRequest('GET /form-sessions');
    expect(body.sessions.map(({ summary }) => summary.isSnapShot)).toEqual([
      true,
      false,
    ]);
  });

  test('the replay is private, has no metadata, and supports Range', async () => {
    const videoUrl = await getVideoUrl(await createReport());
    const { headers, rawPayload } = await requestReplay(videoUrl);
    const part = await requestReplay(videoUrl, { range: 'bytes=100-199' });

    expect(headers).toMatchObject({
      'content-type': 'video/mp4',
      'cache-control': 'private, no-store',
    });
    // `loci` is the MP4 box that holds a location.
    for (const text of [PRIVATE_METADATA, 'loci'])
      expect([clip.includes(text), rawPayload.includes(text)]).toEqual([
        true,
        false,
      ]);
    expect(part.statusCode).toBe(206);
    expect(part.rawPayload).toEqual(rawPayload.subarray(100, 200));
  });

  test('a videoUrl serves one clip, until it expires, the clip is deleted or its sign-in ends', async () => {
    const id = await createReport();
    const otherId = await uploadClip(account, clip);
    const videoUrl = await getVideoUrl(id);
    const getStatus = async target => (await requestReplay(target)).statusCode;

    expect(await getVideoUrl(otherId)).toBeNull();
    await runQueuedJobs();
    const otherUrl = await getVideoUrl(otherId);
    expect(await getStatus(otherUrl)).toBe(200);
    expect(await getStatus(videoUrl.replace(id, otherId))).toBe(401);
    expect(await getStatus(videoUrl.split('?')[0])).toBe(401);
    await account.sendRequest(`DELETE /form-sessions/${otherId}`);
    expect(await getStatus(otherUrl)).toBe(404);

    await revokeSession(backend.dependencies, account.refreshToken);
    expect(await getStatus(videoUrl)).toBe(401);

    backend.advanceClock(MINUTE_MS);
    const newUrl = await getVideoUrl(id);
    expect(await getStatus(newUrl)).toBe(200);
    backend.advanceClock(15 * MINUTE_MS);
    expect(await getStatus(newUrl)).toBe(401);
  });
});
