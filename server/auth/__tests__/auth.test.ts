import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/durations';
import { generateEmail } from '../../../dev/testing/testAccount';
import { startTestBackend } from '../../../dev/testing/testBackend';
import {
  accounts,
  rateLimits,
  sessions,
  signInCodes,
} from '../../db/schema/accounts';
import { deleteExpiredAuthRows } from '../deleteExpiredAuthRows';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(() => backend.advanceClock(HOUR_MS));
afterAll(() => backend.stop());

async function requestCode(email) {
  await backend.sendRequest('POST /auth/code', { email });
  const mail = backend.inbox.mails.find(
    ({ to }) => to === email.trim().toLowerCase(),
  );
  return mail.text.match(/\b\d{6}\b/)[0];
}

const submitCode = async (email, code) =>
  (await backend.sendRequest('POST /auth/session', { email, code })).body;
const signIn = async email => submitCode(email, await requestCode(email));
const refreshTokens = async ({ refreshToken }) =>
  (await backend.sendRequest('POST /auth/refresh', { refreshToken })).body;
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function getSyncStatus({ accessToken }) {
  const request = { protocolVersion: 1, cursor: null, limit: 1, mutations: [] };
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await backend.sendRequest('POST /sync', request, { headers })).status;
}

describe('a sign-in code', () => {
  test('works once and is not stored in plaintext', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const rows = await backend.dependencies.database.select().from(signInCodes);
    expect(rows.find(row => row.email === email).codeHash).toMatch(
      /^[\w-]{43}$/,
    );

    const results = await Promise.all([
      submitCode(email, code),
      submitCode(email, code),
    ]);
    expect(results.filter(result => result.accessToken)).toHaveLength(1);
    expect((await submitCode(email, code)).code).toBe('code_expired');
  });

  test('lasts 10 minutes', async () => {
    const emails = [generateEmail(), generateEmail()];
    const codes = await Promise.all(emails.map(requestCode));
    backend.advanceClock(9 * MINUTE_MS);
    expect(await submitCode(emails[0], codes[0])).toHaveProperty('accessToken');
    backend.advanceClock(MINUTE_MS);
    expect((await submitCode(emails[1], codes[1])).code).toBe('code_expired');
  });

  test('allows 5 attempts, even in parallel', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const results = await Promise.all(
      range(9).map(() => submitCode(email, getWrongCode(code))),
    );
    expect(results.filter(result => result.code === 'wrong_code')).toHaveLength(
      5,
    );
    expect((await submitCode(email, code)).code).toBe('too_many_attempts');
    expect(await signIn(email)).toHaveProperty('accessToken');
  });

  test('ignores the case and outer spaces of the email, and spaces in the code', async () => {
    const email = generateEmail();
    const { accountId } = await signIn(email);
    const code = await requestCode(`  ${email.toUpperCase()}`);
    const spacedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
    expect(await submitCode(`${email} `, spacedCode)).toMatchObject({
      accountId,
    });
  });
});

describe('rate limits', () => {
  test('stop a mail flood to one address', async () => {
    const email = generateEmail();
    const responses = await Promise.all(
      range(8).map(index =>
        backend.sendRequest(
          'POST /auth/code',
          { email },
          { remoteAddress: `127.0.1.${index}` },
        ),
      ),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
    expect(backend.inbox.mails.filter(({ to }) => to === email)).toHaveLength(
      5,
    );
  });

  test('stop guessing across emails from one network', async () => {
    const results = await Promise.all(
      range(301).map(() => submitCode(generateEmail(), '123456')),
    );
    expect(
      results.filter(result => result.code === 'rate_limited'),
    ).toHaveLength(1);
  });

  test('admit a club of 40 on one address', async () => {
    const results = await Promise.all(
      range(40).map(() => signIn(generateEmail())),
    );
    expect(results.filter(result => result.accessToken)).toHaveLength(40);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const credentials = await signIn(generateEmail());
    backend.advanceClock(14 * MINUTE_MS);
    expect(await getSyncStatus(credentials)).toBe(200);
    backend.advanceClock(MINUTE_MS + 1000);
    expect(await getSyncStatus(credentials)).toBe(401);
    expect(await getSyncStatus(await refreshTokens(credentials))).toBe(200);
  });

  test('a refresh token lasts 180 days from its last use', async () => {
    let credentials = await signIn(generateEmail());
    for (const idleDays of [179, 179]) {
      backend.advanceClock(idleDays * DAY_MS);
      credentials = await refreshTokens(credentials);
      expect(credentials).toHaveProperty('accessToken');
    }
    backend.advanceClock(180 * DAY_MS);
    expect((await refreshTokens(credentials)).code).toBe('session_expired');
  });

  test('a refresh token can be retried until its successor is used', async () => {
    const first = await signIn(generateEmail());
    const second = await refreshTokens(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await refreshTokens(first)).refreshToken).toBe(second.refreshToken);

    expect(await refreshTokens(second)).toHaveProperty('accessToken');
    expect((await refreshTokens(first)).code).toBe('session_expired');
  });

  test('a refresh token with an edited generation is refused', async () => {
    const { refreshToken } = await signIn(generateEmail());
    for (const generation of ['1', '1e99', '-1', 'x']) {
      const editedToken = refreshToken.replace('.0.', `.${generation}.`);
      expect((await refreshTokens({ refreshToken: editedToken })).code).toBe(
        'session_expired',
      );
    }
  });

  test("an account proof restores a lost account's id only for its own email", async () => {
    const { email, accountId, accountProof } = await signIn(generateEmail());
    await backend.dependencies.database
      .delete(accounts)
      .where(eq(accounts.id, accountId));
    async function signInWithProof(address) {
      const request = {
        email: address,
        code: await requestCode(address),
        accountProof,
      };
      return (await backend.sendRequest('POST /auth/session', request)).body;
    }

    const otherAccount = await signInWithProof(generateEmail());
    expect(otherAccount).toHaveProperty('accessToken');
    expect(otherAccount.accountId).not.toBe(accountId);
    expect((await signInWithProof(email)).accountId).toBe(accountId);
  });

  test('sign-out revokes both tokens of that device only', async () => {
    const email = generateEmail();
    const credentials = await signIn(email);
    const otherDevice = await signIn(email);
    await backend.sendRequest('POST /auth/sign-out', {
      refreshToken: credentials.refreshToken,
    });

    expect(await getSyncStatus(credentials)).toBe(401);
    expect((await refreshTokens(credentials)).code).toBe('session_expired');
    expect(await getSyncStatus(otherDevice)).toBe(200);
  });
});

test('deleteExpiredAuthRows keeps only what is still valid', async () => {
  const { database } = backend.dependencies;
  await requestCode(generateEmail());
  backend.advanceClock(181 * DAY_MS);
  await backend.createCredentials(generateEmail());
  await deleteExpiredAuthRows(backend.dependencies);

  const rowCounts = await Promise.all(
    [signInCodes, rateLimits, sessions].map(table => database.$count(table)),
  );
  expect(rowCounts).toEqual([0, 0, 1]);
});
