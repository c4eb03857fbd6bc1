import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { toCalendarDate } from '../../../core/calendarDate';
import { DEMO_ARCHERS } from '../../../dev/demo/demoArchers';
import { saveRounds } from '../../../dev/demo/saveRounds';
import { simulateHistory } from '../../../dev/demo/seedDemoAccounts';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { mentalConversations } from '../../db/schema/mental';
import { rounds } from '../../db/schema/rounds';
import { MAX_MESSAGE_COUNT } from '../conversationActions';

const logLines = [];
let backend;
beforeAll(async () => {
  const logger = pino(
    { level: 'trace' },
    { write: line => logLines.push(line) },
  );
  backend = await startTestBackend({ overrides: { logger } });
});
afterAll(() => backend.stop());

async function startChat(existingAccount) {
  const account =
    existingAccount ??
    (await backend.createAccount({ isPremium: true, bowType: 'compound' }));
  const { body: opening } = await account.sendRequest(
    'POST /mental-conversations',
  );
  const url = `/mental-conversations/${opening.id}`;
  const sendText = async (text, overrides = {}, sender = account) => {
    const payload = {
      messageId: randomUUID(),
      text,
      isChoice: false,
      today: '2030-01-01',
      ...overrides,
    };
    return (await sender.sendRequest(`POST ${url}/messages`, payload)).body;
  };
  return {
    account,
    opening,
    url,
    sendText,
    sendChoice: text => sendText(text, { isChoice: true }),
  };
}

function joinTexts({ messages }) {
  return messages.map(({ text }) => text).join('\n');
}

test('starting a conversation requires premium', async () => {
  const { opening } = await startChat(await backend.createAccount());
  expect(opening.code).toBe('premium_required');
});

test("a dialogue uses the archer's records", async () => {
  const { account, sendText } = await startChat();
  const { database } = backend.dependencies;
  await saveRounds(
    database,
    account.accountId,
    simulateHistory({ ...DEMO_ARCHERS[0], roundCount: 1 }, new Date()),
  );
  const [{ total }] = await database
    .select()
    .from(rounds)
    .where(eq(rounds.ownerId, account.accountId));

  const text = joinTexts(
    await sendText('I keep punching the trigger as soon as I see gold'),
  );
  expect(text).toContain(`You scored ${total}`);
  expect(text).toContain('before the pin has settled');
});

test('a dialogue counts the days to a coming event and ignores a past one', async () => {
  const getDate = dayOffset => toCalendarDate(addDays(new Date(), dayOffset));
  const { account, sendText } = await startChat();
  await account.sendRequest('POST /plans', {
    bowType: 'compound',
    level: 'club',
    weekdays: [1, 3],
    initialWeeklyArrowCount: 180,
    eventDate: getDate(30),
    utcOffsetMin: 0,
  });
  const before = await sendText('Competition nerves', {
    isChoice: true,
    today: getDate(2),
  });
  expect(joinTexts(before)).toContain('Your event is in 28 days');

  const after = await (
    await startChat(account)
  ).sendText('Competition nerves', { isChoice: true, today: getDate(31) });
  expect(joinTexts(after)).not.toContain('Your event');
});

test('the next conversation asks once about the last action', async () => {
  const first = await startChat();
  for (const label of [
    'Competition nerves',
    'In the days before',
    'Sleeping badly',
  ])
    await first.sendChoice(label);

  const second = await startChat(first.account);
  expect(joinTexts(second.opening)).toContain(
    'Last time I suggested wind-down breathing',
  );
  expect((await startChat(first.account)).opening.id).toBe(second.opening.id);
  const { messages } = await second.sendChoice('I have not tried it yet');
  expect(messages.at(-2).action).toEqual({
    type: 'startBreathing',
    patternId: 'windDown',
  });

  expect(joinTexts((await startChat(first.account)).opening)).not.toContain(
    'Last time',
  );
  const { body } = await first.account.sendRequest('GET /mental-conversations');
  expect(body.conversations.map(({ id }) => id)).toEqual([
    second.opening.id,
    first.opening.id,
  ]);
});

test('a repeated messageId is stored once, and a stale choice is rejected', async () => {
  const { sendText, sendChoice } = await startChat();
  const overrides = { messageId: randomUUID(), isChoice: true };
  const [first, second] = await Promise.all([
    sendText('Losing focus', overrides),
    sendText('Losing focus', overrides),
  ]);
  expect(first.topic).toBe('focus');
  expect(second).toEqual(first);
  expect((await sendChoice('Losing focus')).code).toBe('choice_expired');
});

test('a message holds 2,000 characters', async () => {
  const { sendText } = await startChat();
  expect(joinTexts(await sendText('a'.repeat(2000)))).toContain(
    'a'.repeat(2000),
  );
  for (const text of ['a'.repeat(2001), '  ', 'a\0'])
    expect((await sendText(text)).code).toBe('invalid_request');
});

test('a full conversation still answers a crisis message', async () => {
  const { opening, sendText } = await startChat();
  await backend.dependencies.database
    .update(mentalConversations)
    .set({ messages: Array(MAX_MESSAGE_COUNT).fill(opening.messages[0]) })
    .where(eq(mentalConversations.id, opening.id));
  expect((await sendText('hello')).code).toBe('conversation_full');
  expect((await sendText('I want to die')).messages.at(-1).action).toEqual({
    type: 'openHelp',
  });
});

test('a conversation is hidden from other accounts and from the log', async () => {
  const { account, url, sendText } = await startChat();
  const otherAccount = await backend.createAccount({
    isPremium: true,
    role: 'coach',
  });
  await sendText('confidential text');
  await sendText('confidential text', { isChoice: true });

  expect((await otherAccount.sendRequest(`GET ${url}`)).status).toBe(404);
  expect((await sendText('hello', {}, otherAccount)).code).toBe('not_found');
  await otherAccount.sendRequest(`DELETE ${url}`);
  expect(joinTexts((await account.sendRequest(`GET ${url}`)).body)).toContain(
    'confidential',
  );
  expect(logLines.join()).toContain('mental-conversations');
  expect(logLines.join()).not.toContain('confidential');

  await account.sendRequest(`DELETE ${url}`);
  expect((await account.sendRequest(`GET ${url}`)).status).toBe(404);
});
