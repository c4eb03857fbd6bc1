import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getFormSessionEndpoint } from '../../core/protocol/formSessions';
import { renderArcherClip } from '../../dev/testing/archerClip';
import { waitUntil } from '../../dev/testing/waitUntil';
import { Deployment } from './support/deployment';

let deployment, phone, worker, clip;

beforeAll(async () => {
  deployment = await Deployment.createDeployment();
  const clipPath = path.join(deployment.directory, 'clip.mp4');
  const [api] = await Promise.all([
    deployment.startApi(),
    renderArcherClip(clipPath),
  ]);
  clip = await readFile(clipPath);
  worker = deployment.startProcess('worker');
  phone = await deployment.openPhone(api);
});
afterAll(() => deployment.stopDeployment());

const getSession = id =>
  phone.account.api.callEndpoint(getFormSessionEndpoint, { params: { id } });

const getStage = async id => (await getSession(id)).progress?.stage ?? 'queued';

async function startAnalysis() {
  const id = await phone.addClip(clip);
  await phone.waitUntilUploaded();
  await waitUntil(async () => (await getStage(id)) !== 'queued');
  return id;
}

async function waitForReport(id) {
  await waitUntil(() =>
    getSession(id).then(
      ({ status }) => status !== 'analysing',
      // The API may still be reconnecting to the database.
      () => false,
    ),
  );
  expect(await getSession(id)).toMatchObject({
    status: 'ready',
    failureReason: null,
    summary: { scores: expect.anything() },
  });
}

test('SIGKILL during an analysis: the next worker produces the report', async () => {
  const id = await startAnalysis();
  await worker.sendSignal('SIGKILL');
  expect((await getSession(id)).status).toBe('analysing');

  worker = deployment.startProcess('worker');
  await waitForReport(id);
});

test('a database outage during an analysis: the same worker produces the report', async () => {
  let id;
  await deployment.interruptWrite(
    'form_reports',
    async () => (id = await startAnalysis()),
    () => deployment.databaseProxy.setAvailable(false),
  );
  await worker.waitForOutput(/Restarting a job runner failed/);
  await expect(getSession(id)).rejects.toMatchObject({
    code: 'server_unavailable',
  });

  deployment.databaseProxy.setAvailable(true);
  expect(await Promise.race([waitForReport(id), worker.exit])).toBeUndefined();
});

test('an unwritable media directory postpones an analysis instead of failing it', async () => {
  const id = await startAnalysis();
  await deployment.setMediaWritable(false);
  await waitUntil(async () => (await getStage(id)) === 'queued');

  await deployment.setMediaWritable(true);
  await waitForReport(id);
});

test('SIGTERM finishes an analysis in flight', async () => {
  const id = await startAnalysis();
  expect(await worker.sendSignal('SIGTERM')).toBe(0);
  expect((await getSession(id)).status).toBe('ready');
});
