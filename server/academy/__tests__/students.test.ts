import { randomUUID } from 'node:crypto';
import { omit, range } from 'es-toolkit';
import { Client } from 'pg';
import { addCalendarDays, toCalendarDate } from '../../../core/calendarDate';
import { buildDashboard, DEFAULT_FILTER } from '../../../core/statistics';
import { DRILL_IDS } from '../../../core/training';
import {
  insertAssignment,
  insertMessage,
  linkAccounts,
} from '../../../dev/demo/linkAccounts';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateStudentRounds } from '../../../dev/demo/seedAcademy';
import { startTestBackend } from '../../../dev/testing/testBackend';

const TODAY = toCalendarDate(new Date());
/** Arguments of `simulateStudentRounds`. */
const STUDENT_INDEXES = { improving: 1, declining: 4, inactive: 7 };

let backend;
let coach;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  coach = await backend.createAccount({ role: 'coach' });
});
afterAll(() => backend.stop());

async function createStudent(name, history = 'improving', roundCount = 8) {
  const { dependencies } = backend;
  const student = await backend.createAccount({ name });
  const link = await linkAccounts(
    dependencies,
    'coach',
    coach.accountId,
    student.accountId,
  );
  const rounds = simulateStudentRounds(
    STUDENT_INDEXES[history],
    roundCount,
    new Date(),
  );
  await saveRounds(dependencies.database, student.accountId, rounds);
  return { ...student, linkId: link.id, rounds };
}

const getBody = async (account, url) =>
  (await account.sendRequest(`GET ${url}`)).body;
const listStudents = async () =>
  (await getBody(coach, `/students?today=${TODAY}`)).students;

test('students who need attention come first, with their reasons', async () => {
  const { dependencies } = backend;
  const activeStudent = await createStudent('Ann');
  await createStudent('Bob', 'improving', 0);
  await createStudent('Cat', 'inactive');
  await createStudent('Dev', 'declining');
  const overdueStudent = await createStudent('Eve');
  const { accountId, linkId } = await createStudent('Fay');
  await insertAssignment(dependencies, {
    linkId: activeStudent.linkId,
    dueDate: TODAY,
  });
  await insertAssignment(dependencies, {
    linkId: overdueStudent.linkId,
    dueDate: addCalendarDays(TODAY, -1),
  });
  await insertMessage(dependencies, accountId, { linkId, body: 'Help' });

  const students = await listStudents();
  expect(
    students.map(({ link, attentionReasons }) => [
      link.peer.name,
      ...attentionReasons,
    ]),
  ).toEqual([
    ['Fay', 'unread'],
    ['Eve', 'overdue'],
    ['Dev', 'declining'],
    ['Cat', 'inactive'],
    ['Ann'],
    ['Bob'],
  ]);
  expect(students.slice(-2)).toMatchObject([
    {
      lastActivityAt: activeStudent.rounds[0].fields.startedAt,
      trend: { direction: 'improving' },
    },
    { lastActivityAt: null, trend: null },
  ]);
});

test('the student list makes as many queries for 100 students as for 3', async () => {
  const addStudents = count =>
    Promise.all(range(count).map(() => createStudent('Sam', 'improving', 1)));
  async function countQueries(expectedStudentCount) {
    const spy = jest.spyOn(Client.prototype, 'query');
    expect(await listStudents()).toHaveLength(expectedStudentCount);
    // The duel deadline sweep runs on a timer.
    const calls = spy.mock.calls.filter(
      ([query]) => query.text && !query.text.includes('"matches"'),
    );
    spy.mockRestore();
    return calls.length;
  }
  await addStudents(3);
  const smallCount = await countQueries(3);
  await addStudents(97);
  expect([smallCount, await countQueries(100)]).toEqual([4, 4]);
});

test("the coach's dashboard equals one built from the pages of the student's rounds", async () => {
  const { accountId, rounds } = await createStudent('Ann', 'improving', 35);
  const firstPage = await getBody(coach, `/archers/${accountId}/rounds`);
  const secondPage = await getBody(
    coach,
    `/archers/${accountId}/rounds?cursor=${firstPage.nextCursor}`,
  );
  const listedRounds = [...firstPage.rounds, ...secondPage.rounds];
  expect(listedRounds.map(({ id }) => id)).toEqual(rounds.map(({ id }) => id));

  const { dashboard, plots } = await getBody(
    coach,
    `/archers/${accountId}/dashboard?period=all&plottedRoundLimit=20`,
  );
  const records = { rounds: listedRounds, goals: [], arrowLogs: [] };
  expect(dashboard).toMatchObject(
    omit(buildDashboard(records, DEFAULT_FILTER, new Date()), ['weeks']),
  );
  expect(plots.groups[0].arrows).toHaveLength(20 * 60);
});

describe('assignments', () => {
  const assignDrill = (students, fields) =>
    coach.sendRequest('POST /assignments', {
      batchId: randomUUID(),
      linkIds: students.map(student => student.linkId),
      drillId: DRILL_IDS.blankBale,
      dueDate: TODAY,
      note: 'Slowly',
      ...fields,
    });

  test('a repeated batch assigns once, and each student completes their own', async () => {
    const ann = await createStudent('Ann', 'improving', 0);
    const bob = await createStudent('Bob', 'improving', 0);
    const batchId = randomUUID();
    await Promise.all(range(2).map(() => assignDrill([ann, bob], { batchId })));
    const { assignments } = await getBody(ann, '/assignments');
    expect(assignments).toMatchObject([
      { note: 'Slowly', status: 'open', doneAt: null },
    ]);

    await ann.sendRequest(`PUT /assignments/${assignments[0].id}/status`, {
      status: 'done',
    });
    expect((await getBody(ann, '/assignments')).assignments).toEqual([]);
    expect((await getBody(bob, '/assignments')).assignments).toHaveLength(1);
    expect(await listStudents()).toMatchObject([
      { openAssignmentCount: 0 },
      { openAssignmentCount: 1, overdueCount: 0 },
    ]);
    expect(
      await getBody(coach, `/links/${ann.linkId}/assignments`),
    ).toMatchObject({
      assignments: [{ status: 'done', doneAt: expect.any(String) }],
    });
  });

  test('an offline completion keeps its time, clamped to the period since the assignment', async () => {
    const ann = await createStudent('Ann', 'improving', 0);
    const startedAt = new Date().toISOString();
    await assignDrill([ann]);
    const markedAt = new Date().toISOString();
    const getAssignment = async () =>
      (await getBody(coach, `/links/${ann.linkId}/assignments`)).assignments[0];
    const { id } = await getAssignment();
    async function markDone(doneAt) {
      await ann.sendRequest(`PUT /assignments/${id}/status`, {
        status: 'done',
        doneAt,
      });
      return Date.parse((await getAssignment()).doneAt);
    }

    expect(await markDone(markedAt)).toBe(Date.parse(markedAt));
    expect(await markDone('2001-01-01T00:00:00.000Z')).toBeGreaterThanOrEqual(
      Date.parse(startedAt),
    );
    expect(await markDone('2099-01-01T00:00:00.000Z')).toBeLessThanOrEqual(
      Date.now(),
    );
  });

  test('a past due date or an unlinked student assigns nothing', async () => {
    const ann = await createStudent('Ann', 'improving', 0);
    const bob = await createStudent('Bob', 'improving', 0);
    await bob.sendRequest(`DELETE /links/${bob.linkId}`);
    const pastResponse = await assignDrill([ann], {
      dueDate: addCalendarDays(TODAY, -3),
    });
    expect(pastResponse.body.code).toBe('due_date_past');
    expect((await assignDrill([ann, bob])).body.code).toBe('not_found');
    expect((await getBody(ann, '/assignments')).assignments).toEqual([]);
  });
});
