import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/durations';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { links } from '../../db/schema/links';
import { deleteExpiredLinkCodes } from '../issueCodes';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function createIssuer(kind = 'coach', count = 1) {
  const account = await backend.createAccount({ role: 'coach', name: 'Helen' });
  const { body } = await account.sendRequest('POST /link-codes', {
    kind,
    count,
  });
  const codes = body.codes.map(({ code }) => code);
  return { ...account, codes, code: codes[0] };
}

async function redeemCode(account, code) {
  const { body } = await account.sendRequest('POST /links', { code });
  return body.code ?? 'linked';
}

const listLinks = async account =>
  (await account.sendRequest('GET /links')).body.links;

test('a code links once, however it is typed, and a preview does not use it', async () => {
  const coach = await createIssuer();
  const student = await backend.createAccount();
  const code = ` ${[...coach.code.toLowerCase()].join(' ')}\n`;
  const preview = await student.sendRequest('POST /link-codes/preview', {
    code,
  });
  expect(preview.body).toEqual({ kind: 'coach', name: 'Helen' });
  expect(await listLinks(coach)).toEqual([]);

  expect(await redeemCode(student, code)).toBe('linked');
  expect(await redeemCode(student, code)).toBe('link_code_used');
  expect(await listLinks(coach)).toMatchObject([{ peerRole: 'student' }]);
  expect(await listLinks(student)).toMatchObject([
    { peerRole: 'coach', peer: { name: 'Helen' } },
  ]);
  expect(
    await backend.dependencies.database
      .select()
      .from(links)
      .where(eq(links.code, coach.code)),
  ).toMatchObject([
    {
      issuerId: coach.accountId,
      redeemerId: student.accountId,
      status: 'active',
    },
  ]);
});

test('each refusal has its own error code, and leaves the code usable', async () => {
  const coach = await createIssuer('coach', 3);
  const [firstCode, secondCode, cancelledCode] = coach.codes;
  const student = await backend.createAccount();
  await coach.sendRequest('POST /link-codes/cancellation', {
    code: cancelledCode,
  });

  expect(await redeemCode(coach, firstCode)).toBe('link_code_own');
  expect(await redeemCode(student, '000000')).toBe('link_code_unknown');
  expect(await redeemCode(student, cancelledCode)).toBe('link_code_expired');
  expect(await redeemCode(student, firstCode)).toBe('linked');
  expect(await redeemCode(student, secondCode)).toBe('already_linked');
  const { body } = await coach.sendRequest('GET /link-codes?kind=coach');
  expect(body.codes).toMatchObject([{ code: secondCode }]);
});

test('a batch holds distinct codes, and only a coach issues coach codes', async () => {
  const { codes } = await createIssuer('coach', 30);
  expect(new Set(codes).size).toBe(30);
  expect(codes.join('')).toMatch(/^[^01OIL]{180}$/);
  const archer = await backend.createAccount();
  const { body } = await archer.sendRequest('POST /link-codes', {
    kind: 'coach',
    count: 1,
  });
  expect(body.code).toBe('forbidden');
});

test('of students who enter one code at the same moment, exactly one links', async () => {
  const coach = await createIssuer();
  const students = await Promise.all(
    range(8).map(() => backend.createAccount()),
  );
  const results = await Promise.all(
    students.map(student => redeemCode(student, coach.code)),
  );
  expect(results.sort()).toEqual([
    ...Array(7).fill('link_code_used'),
    'linked',
  ]);
  expect(await listLinks(coach)).toHaveLength(1);
});

test('simultaneous entries cannot give a student a fourth coach', async () => {
  const student = await backend.createAccount();
  const coaches = await Promise.all(range(8).map(() => createIssuer()));
  const results = await Promise.all(
    coaches.map(({ code }) => redeemCode(student, code)),
  );
  expect(results.filter(result => result === 'too_many_coaches')).toHaveLength(
    5,
  );
  const coachLinks = await listLinks(student);
  expect(coachLinks).toHaveLength(3);

  await student.sendRequest(`DELETE /links/${coachLinks[0].id}`);
  const { code } = coaches[results.indexOf('too_many_coaches')];
  expect(await redeemCode(student, code)).toBe('linked');
});

test("two archers who enter each other's friend code at once get one link", async () => {
  const [a, b] = await Promise.all([
    createIssuer('friend'),
    createIssuer('friend'),
  ]);
  const results = await Promise.all([
    redeemCode(a, b.code),
    redeemCode(b, a.code),
  ]);
  expect(results.sort()).toEqual(['already_linked', 'linked']);
});

test('a block refuses codes in both directions without disclosing itself', async () => {
  const blocker = await createIssuer('friend', 2);
  const blocked = await createIssuer('friend');
  await redeemCode(blocked, blocker.code);
  const [{ id }] = await listLinks(blocker);
  await blocker.sendRequest(`PUT /links/${id}/block`, {});
  await blocked.sendRequest(`DELETE /links/${id}/block`);

  expect(await redeemCode(blocked, blocker.codes[1])).toBe('link_code_unknown');
  expect(await redeemCode(blocker, blocked.code)).toBe('peer_blocked');
  const { body } = await blocked.sendRequest('GET /links/revoked');
  expect(body.links).toMatchObject([{ id, isBlocked: false }]);

  await blocker.sendRequest(`DELETE /links/${id}/block`);
  expect(await listLinks(blocker)).toEqual([]);
  expect(await redeemCode(blocker, blocked.code)).toBe('linked');
  expect(await listLinks(blocker)).toMatchObject([{ id }]);
});

test('previews and entries share a rate limit, which refuses a valid code too', async () => {
  const { code } = await createIssuer();
  const student = await backend.createAccount();
  await Promise.all(
    range(30).map(() =>
      student.sendRequest('POST /link-codes/preview', { code: '000000' }),
    ),
  );
  expect(await redeemCode(student, code)).toBe('rate_limited');
  backend.advanceClock(15 * MINUTE_MS);
  expect(await redeemCode(student, code)).toBe('linked');
});

test('a code expires after 48 hours, and is deleted 90 days later', async () => {
  const { codes } = await createIssuer('coach', 2);
  backend.advanceClock(48 * HOUR_MS - MINUTE_MS);
  expect(await redeemCode(await backend.createAccount(), codes[0])).toBe(
    'linked',
  );
  backend.advanceClock(MINUTE_MS);
  const student = await backend.createAccount();
  await deleteExpiredLinkCodes(backend.dependencies);
  expect(await redeemCode(student, codes[1])).toBe('link_code_expired');
  backend.advanceClock(91 * DAY_MS);
  await deleteExpiredLinkCodes(backend.dependencies);
  expect(await redeemCode(student, codes[1])).toBe('link_code_unknown');
});
