import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { linkAccounts } from '../../../dev/demo/linkAccounts';
import { insertFormReport } from '../../../dev/testing/formReports';
import { startScript } from '../../../dev/testing/subprocess';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  createLinkedPair,
  insertRound,
  PRIVATE_NOTES,
} from '../../links/__tests__/linkFixtures';
import { listAbuseReports } from '../../links/abuseReports';
import {
  playEnds,
  startDuel,
  TARGET,
} from '../../matches/__tests__/duelPlayers';

let backend;
let owner, friend, linkId;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  ({
    issuer: owner,
    redeemer: friend,
    linkId,
  } = await createLinkedPair(backend, 'friend'));
});
afterAll(() => backend.stop());

const createRound = () => insertRound(backend.dependencies, owner.accountId);
const shareRound = id =>
  owner.sendMessage('', { attachment: { type: 'round', id } });
const blockFriend = () => owner.sendRequest(`PUT /links/${linkId}/block`, {});

test('a round is private until it is shared, and again once it is withdrawn', async () => {
  const roundId = await createRound();
  const roundUrl = `/archers/${owner.accountId}/rounds/${roundId}`;
  expect((await friend.getBody('/feed')).items).toEqual([]);
  expect(await friend.getBody(roundUrl)).toMatchObject({ code: 'not_found' });

  await shareRound(roundId);
  expect((await friend.getBody(roundUrl)).ends).toHaveLength(20);
  for (const url of [roundUrl, '/feed', `/links/${linkId}/messages`]) {
    const json = JSON.stringify(await friend.getBody(url));
    expect(json).toContain(roundId);
    expect(json).not.toContain(PRIVATE_NOTES);
  }

  await owner.sendRequest(`DELETE /links/${linkId}/attachments/${roundId}`);
  await friend.waitForEvent('chat:attachment_withdrawn');
  expect((await friend.getBody('/feed')).items).toEqual([]);
  expect(await friend.getBody(roundUrl)).toMatchObject({ code: 'not_found' });
});

test('a shared form report omits the scores of other clips', async () => {
  await insertFormReport(backend.dependencies, owner.accountId);
  const id = await insertFormReport(backend.dependencies, owner.accountId);
  await owner.sendMessage('', { attachment: { type: 'formReport', id } });
  const url = `/form-sessions/${id}/report`;
  expect((await owner.getBody(url)).history).toHaveLength(1);
  expect((await friend.getBody(url)).history).toEqual([]);
});

test('the feed pages, and lists a round that was shared twice once', async () => {
  const roundIds = await Promise.all(range(17).map(createRound));
  await Promise.all([...roundIds, roundIds[0]].map(shareRound));
  const firstPage = await friend.getBody('/feed');
  const secondPage = await friend.getBody(
    `/feed?cursor=${firstPage.nextCursor}`,
  );
  const items = [...firstPage.items, ...secondPage.items];
  expect(items.map(item => item.round.id).sort()).toEqual(roundIds.sort());
  expect(secondPage.nextCursor).toBeNull();
  expect(await friend.getBody('/feed?cursor=x')).toMatchObject({
    code: 'invalid_request',
  });
});

test('a block revokes every link of the pair, cancels challenges and refuses a rematch', async () => {
  await linkAccounts(
    backend.dependencies,
    'coach',
    friend.accountId,
    owner.accountId,
  );
  const duel = await startDuel(owner, friend);
  await playEnds(duel.id, 3, [owner, 'X X X'], [friend, '9 9 9']);
  const id = randomUUID();
  await friend.sendRequest('POST /duels', {
    id,
    format: 'sets',
    target: TARGET,
    friendId: owner.accountId,
  });
  expect((await owner.getBody('/matches/open')).matches).toMatchObject([
    { id },
  ]);

  await blockFriend();
  expect((await friend.getBody('/links')).links).toEqual([]);
  await owner.waitForEvent(
    'duel:changed',
    match => match.id === id && match.finishReason === 'cancelled',
  );
  const rematch = await friend.sendRequest(`POST /matches/${duel.id}/rematch`);
  expect(rematch.body.code).toBe('not_found');
});

test('the operator command lists a report made after removal, with escaped text', async () => {
  await friend.sendMessage('Unkind \u001b[2J words');
  await friend.sendRequest(`DELETE /links/${linkId}`);
  await owner.sendRequest(`POST /links/${linkId}/reports`, {
    reason: 'bullying',
    details: 'It keeps happening',
  });
  const stdout = await startScript('list-reports', {
    DATABASE_URL: backend.databaseUrl,
  }).readStdout();
  for (const text of [
    owner.email,
    friend.email,
    'bullying',
    'It keeps happening',
    'Unkind \\x1B[2J words',
  ]) {
    expect(stdout).toContain(text);
  }
});

test('a report outlives the reported account, without its contact or messages', async () => {
  const fields = { reason: 'bullying', details: 'Before the deletion' };
  await friend.sendMessage('Unkind words');
  await owner.sendRequest(`POST /links/${linkId}/reports`, fields);
  expect((await friend.sendRequest('DELETE /account')).status).toBe(200);
  expect(
    await listAbuseReports(backend.dependencies.database, 1),
  ).toMatchObject([
    {
      ...fields,
      reporter: { email: owner.email },
      reported: 'deleted account',
      messages: [],
    },
  ]);
});
