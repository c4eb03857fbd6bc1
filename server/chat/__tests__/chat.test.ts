import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { insertFormReport } from '../../../dev/testing/formReports';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createLinkedPair,
  insertRound,
} from '../../links/__tests__/linkFixtures';

let backend;
let coach, student, linkId;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  ({
    issuer: coach,
    redeemer: student,
    linkId,
  } = await createLinkedPair(backend, 'coach'));
});
afterAll(() => backend.stop());

const getUnreadCount = async member =>
  (await member.getBody('/links')).links[0].unreadCount;

test('concurrent messages get consecutive sequences, and pages hold each once', async () => {
  await Promise.all(
    range(90).map(index =>
      (index % 2 ? coach : student).sendMessage(`${index}`),
    ),
  );
  const messages = [];
  let query = '';
  while (query !== null) {
    const page = await student.getBody(`/links/${linkId}/messages${query}`);
    messages.push(...page.messages);
    query = page.nextCursor && `?cursor=${page.nextCursor}`;
  }
  expect(messages.map(message => message.sequence)).toEqual(range(90, 0, -1));
  expect(new Set(messages.map(message => message.body)).size).toBe(90);
});

test('a repeated send is stored and delivered once', async () => {
  const id = randomUUID();
  const [message, repeatedMessage] = await Promise.all(
    range(2).map(() => student.sendMessage('Hello', { id })),
  );
  expect(repeatedMessage).toEqual(message);
  await coach.flushEvents();
  expect(coach.listPayloads('chat:message')).toEqual([message]);
  expect(await student.sendMessage('Next')).toMatchObject({ sequence: 2 });
});

test("the unread count covers the peer's messages after the read sequence", async () => {
  const markRead = sequence =>
    coach.sendRequest(`PUT /links/${linkId}/read-sequence`, { sequence });
  for (const member of [student, coach, student])
    await member.sendMessage('Hi');
  expect([await getUnreadCount(coach), await getUnreadCount(student)]).toEqual([
    2, 1,
  ]);
  await markRead(2);
  await markRead(0);
  expect(await getUnreadCount(coach)).toBe(1);
  await markRead(999);
  await student.sendMessage('Later');
  expect(await getUnreadCount(coach)).toBe(1);
});

test('a body holds 1 to 4,000 characters and is stored as typed', async () => {
  const body = "<b>'; --\n{{name}}".padEnd(3999, 'é') + '🎯';
  expect(await student.sendMessage(body)).toMatchObject({ body });
  for (const invalidBody of [`${body}x`, ' \n', 'a\0b']) {
    expect(await student.sendMessage(invalidBody)).toMatchObject({
      code: 'invalid_request',
    });
  }
});

test("an attachment must be the sender's record, and its card follows a deletion", async () => {
  const round = {
    type: 'round',
    id: await insertRound(backend.dependencies, student.accountId),
  };
  const report = {
    type: 'formReport',
    id: await insertFormReport(backend.dependencies, student.accountId),
  };
  for (const attachment of [round, report]) {
    expect(await coach.sendMessage('', { attachment })).toMatchObject({
      code: 'not_found',
    });
    expect(await student.sendMessage('', { attachment })).toMatchObject({
      [attachment.type]: { id: attachment.id },
    });
  }
  await student.sendRequest(`DELETE /form-sessions/${report.id}`);
  expect(
    (await coach.getBody(`/links/${linkId}/messages`)).messages,
  ).toMatchObject([
    { sequence: 2, attachmentType: 'formReport', formReport: null },
    { sequence: 1, round: { arrowCount: 60 } },
  ]);
});

test('an open socket cannot send after unlinking', async () => {
  await student.sendRequest(`DELETE /links/${linkId}`);
  await coach.waitForEvent('links:changed');
  expect(await coach.sendMessage('Hello')).toMatchObject({ code: 'not_found' });
  await student.flushEvents();
  expect(student.listPayloads('chat:message')).toEqual([]);
});
