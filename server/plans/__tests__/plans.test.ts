import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { addCalendarDays, getDateAtOffset } from '../../../core/calendarDate';
import { DAY_MS } from '../../../core/durations';
import { pickClientFields } from '../../../core/protocol/entities/applyPatch';
import { createRandomGenerator } from '../../../core/random';
import { DRILL_IDS } from '../../../core/training';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateDailyRounds } from '../../../dev/demo/simulateEvidence';
import { startTestBackend } from '../../../dev/testing/testBackend';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  // Noon in UTC, so that no test crosses midnight.
  backend.advanceClock(DAY_MS / 2 - (Date.now() % DAY_MS));
});
afterAll(() => backend.stop());

const getDate = dayOffset =>
  addCalendarDays(getDateAtOffset(backend.dependencies.getNow(), 0), dayOffset);

async function createClient({ isPremium = true } = {}) {
  const account = await backend.createAccount({ isPremium });
  async function syncRecords(...drafts) {
    const mutations = drafts.map(draft => ({
      id: randomUUID(),
      operation: 'upsert',
      baseVersion: 1,
      ...draft,
    }));
    const { body } = await account.sendRequest('POST /sync', {
      protocolVersion: 1,
      cursor: null,
      limit: 2000,
      mutations,
    });
    const listRecords = name =>
      body.changes.flatMap(
        ({ entity, record }) => (entity === name && record) || [],
      );
    return {
      code: body.results[0]?.code,
      plans: listRecords('plan'),
      sessions: sortBy(listRecords('planSession'), ['date']),
    };
  }
  return {
    ...account,
    syncRecords,
    editSession: ({ id }, fields) =>
      syncRecords({ entity: 'planSession', recordId: id, fields }),
    createPlan: changes =>
      account.sendRequest('POST /plans', {
        bowType: 'recurve',
        level: 'club',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        initialWeeklyArrowCount: 252,
        eventDate: getDate(28),
        utcOffsetMin: 0,
        ...changes,
      }),
    async regeneratePlan() {
      const { plans } = await syncRecords();
      await account.sendRequest(`POST /plans/${plans[0].id}/regeneration`, {
        utcOffsetMin: 0,
      });
      return syncRecords();
    },
  };
}

async function createClientWithPlan() {
  const client = await createClient();
  await client.createPlan();
  const { plans, sessions } = await client.syncRecords();
  return { client, plan: plans[0], sessions };
}

test('a plan needs premium', async () => {
  const client = await createClient({ isPremium: false });
  expect((await client.createPlan()).body.code).toBe('premium_required');
});

test('a plan holds its days per week, and its sessions hold drill UUIDs', async () => {
  const client = await createClient();
  await client.createPlan({ weekdays: [1, 3, 5] });
  const { plans, sessions } = await client.syncRecords();
  expect(plans[0].daysPerWeek).toBe(3);
  expect(sessions[0].drillIds[0]).toBe(DRILL_IDS.shoulderActivation);
});

test('invalid input is rejected and keeps the current plan', async () => {
  const { client, plan } = await createClientWithPlan();
  expect((await client.createPlan({ eventDate: getDate(-1) })).body.code).toBe(
    'event_date_past',
  );
  expect((await client.createPlan({ eventDate: getDate(800) })).body.code).toBe(
    'event_date_too_far',
  );
  expect((await client.createPlan({ weekdays: [] })).body.code).toBe(
    'invalid_request',
  );
  expect((await client.syncRecords()).plans).toEqual([plan]);
});

test("a plan starts on the date in the archer's time zone", async () => {
  const client = await createClient();
  await client.createPlan({ utcOffsetMin: 13 * 60 });
  expect((await client.syncRecords()).sessions[0].date).toBe(getDate(1));
});

test('a stale edit from another phone leaves a done session as it is', async () => {
  const { client, sessions } = await createClientWithPlan();
  await client.editSession(sessions[0], { status: 'done' });
  const result = await client.editSession(sessions[0], {
    status: 'skipped',
    date: getDate(3),
  });
  expect(result.code).toBe('ok');
  expect(result.sessions[0]).toMatchObject({
    id: sessions[0].id,
    status: 'done',
    date: getDate(0),
  });
});

test('marking done a session that a regeneration removed restores it', async () => {
  const { client, sessions } = await createClientWithPlan();
  await client.editSession(sessions[1], { date: sessions[2].date });
  const regenerated = await client.regeneratePlan();
  expect(regenerated.plans[0].changes).toContainEqual(
    expect.objectContaining({ sessionId: sessions[2].id, arrowCount: null }),
  );

  await client.editSession(sessions[2], { status: 'done' });
  const result = await client.regeneratePlan();
  expect(
    result.sessions.filter(({ date }) => date === sessions[2].date),
  ).toMatchObject([{ id: sessions[2].id, status: 'done' }]);
});

test('a new priority rewrites later sessions, and marking one done restores what the archer saw', async () => {
  const { client, sessions } = await createClientWithPlan();
  const rounds = simulateDailyRounds(createRandomGenerator(1), {
    fault: { sigmaY: 0.24 },
  });
  await saveRounds(backend.dependencies.database, client.accountId, rounds);
  const { body: report } = await client.sendRequest('POST /coach-reports', {
    utcOffsetMin: 0,
  });
  const regenerated = await client.regeneratePlan();
  expect(regenerated.sessions[0]).toEqual(sessions[0]);
  expect(
    regenerated.sessions.slice(1, 4).flatMap(session => session.drillIds),
  ).toEqual(expect.arrayContaining(report.body.drillIds));

  const seenFields = pickClientFields('planSession', {
    ...sessions[2],
    status: 'done',
  });
  expect(
    (await client.editSession(sessions[2], seenFields)).sessions[2],
  ).toMatchObject(seenFields);
});

test('replacing or deleting a plan keeps only its done sessions', async () => {
  const { client, sessions } = await createClientWithPlan();
  const [doneSession] = (
    await client.editSession(sessions[0], { status: 'done' })
  ).sessions;
  const { body } = await client.createPlan({ eventDate: getDate(3) });
  expect((await client.syncRecords()).sessions).toMatchObject([
    doneSession,
    { planId: body.planId, date: getDate(1) },
    { planId: body.planId, date: getDate(2) },
  ]);

  const result = await client.syncRecords({
    entity: 'plan',
    recordId: body.planId,
    operation: 'delete',
    fields: {},
  });
  expect(result).toMatchObject({ plans: [], sessions: [doneSession] });
});

test("a phone cannot write a plan, create a session, pass the event or reach another account's plan", async () => {
  const { client, plan, sessions } = await createClientWithPlan();
  const planEdit = {
    entity: 'plan',
    recordId: plan.id,
    fields: { eventDate: getDate(90) },
  };
  expect((await client.syncRecords(planEdit)).code).toBe('forbidden');
  expect(
    (
      await client.editSession(
        { id: randomUUID() },
        pickClientFields('planSession', sessions[0]),
      )
    ).code,
  ).toBe('forbidden');
  expect(
    (await client.editSession(sessions[0], { date: getDate(29) })).code,
  ).toBe('session_date_outside_plan');

  const otherClient = await createClient();
  const response = await otherClient.sendRequest(
    `POST /plans/${plan.id}/regeneration`,
    { utcOffsetMin: 0 },
  );
  expect(response.body.code).toBe('not_found');
});

test('missed days cause one regeneration, which a repeated request leaves as it is', async () => {
  const { client, sessions } = await createClientWithPlan();
  backend.advanceClock(5 * DAY_MS);
  const result = await client.regeneratePlan();
  expect(result.sessions.slice(0, 6)).toEqual(sessions.slice(0, 6));
  expect(result.plans[0].changes.length).toBeGreaterThan(0);
  expect(await client.regeneratePlan()).toEqual(result);
});
