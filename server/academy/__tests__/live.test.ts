import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../../core/durations';
import { simulateStudentRounds } from '../../../dev/demo/seedAcademy';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createLinkedPair,
  insertRound,
} from '../../links/__tests__/linkFixtures';

let backend;
let coach, student, linkId, round;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  ({
    issuer: coach,
    redeemer: student,
    linkId,
  } = await createLinkedPair(backend, 'coach'));
  [round] = simulateStudentRounds(0, 1, new Date());
  await insertRound(backend.dependencies, student.accountId);
  await coach.sendEvent('academy:live_invite', { linkId });
});
afterAll(() => backend.stop());

const acceptInvitation = () =>
  student.sendEvent('academy:live_accept', { linkId });
const readLiveState = () => coach.getBody(`/links/${linkId}/live`);

/** Resolves to the live states that the coach has received so far. */
async function shootEnd(endIndex) {
  const { id, ...fields } = round.ends[endIndex];
  const mutations = [
    {
      entity: 'round',
      recordId: round.id,
      fields: { ...round.fields, status: 'inProgress', closedAt: null },
    },
    { entity: 'end', recordId: id, fields },
  ].map(mutation => ({
    ...mutation,
    id: randomUUID(),
    operation: 'upsert',
    baseVersion: 0,
  }));
  const { body } = await student.sendRequest('POST /sync', {
    protocolVersion: 1,
    cursor: null,
    limit: 1,
    mutations,
  });
  expect(body.results).toMatchObject([{ code: 'ok' }, { code: 'ok' }]);
  await coach.flushEvents();
  return coach.listPayloads('academy:live_state');
}

test('the coach receives arrows only once the student has accepted', async () => {
  expect(await shootEnd(0)).toEqual([]);
  expect(await readLiveState()).toMatchObject({ code: 'not_found' });
  await acceptInvitation();
  const initialState = await readLiveState();
  expect(initialState.scoredRound.round.arrowCount).toBe(3);

  const [state] = await shootEnd(1);
  expect(state.version).toBeGreaterThan(initialState.version);
  expect(state.scoredRound.ends[1].arrows).toEqual(round.ends[1].arrows);
});

test('a round that closed before the session is not shown', async () => {
  await acceptInvitation();
  expect(await readLiveState()).toMatchObject({ scoredRound: null });
});

test.each([
  [
    'the student stops',
    () => student.sendEvent('academy:live_stop', { linkId }),
  ],
  ['the student unlinks', () => student.sendRequest(`DELETE /links/${linkId}`)],
  ['the session expires', () => backend.advanceClock(8 * HOUR_MS)],
])('an open socket receives nothing after %s', async (_name, endSession) => {
  await acceptInvitation();
  expect(await shootEnd(0)).toHaveLength(1);
  await endSession();
  expect(await shootEnd(1)).toHaveLength(1);
  expect(await readLiveState()).toMatchObject({ code: 'not_found' });
  expect(await acceptInvitation()).toMatchObject({ code: 'not_found' });
});

test('an invitation expires', async () => {
  backend.advanceClock(15 * MINUTE_MS);
  expect(await acceptInvitation()).toMatchObject({ code: 'not_found' });
  expect((await student.getBody('/links')).links).toMatchObject([
    { liveStatus: null },
  ]);
});
