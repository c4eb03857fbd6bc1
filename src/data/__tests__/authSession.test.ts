import { createStore } from 'zustand/vanilla';
import { DAY_MS, HOUR_MS } from '../../../core/durations';
import { ServiceError } from '../../../core/protocol/errors';
import { syncEndpoint } from '../../../core/protocol/sync';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { AuthSession } from '../api/authSession';
import { createRequestSender } from '../api/httpClient';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function openSession(transformResponse = (_url, body) => body) {
  const account = await backend.createAccount();
  let storedTokens = JSON.stringify(account);
  const tokenStore = {
    readTokens: async () => storedTokens,
    writeTokens: async tokens => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
  const sendRequest = createRequestSender({
    apiUrl: backend.apiUrl,
    connectivity: createStore(() => ({ isOnline: true })),
  });
  const session = new AuthSession(
    { tokenStore, deviceName: 'Test' },
    async config =>
      transformResponse(
        config.url,
        await sendRequest({ ...config, proxy: false }),
      ),
  );
  await session.loadCredentials();
  const api = session.createAccountApi(account.accountId);
  const body = { protocolVersion: 1, cursor: null, limit: 1, mutations: [] };
  return {
    account,
    session,
    tokenStore,
    callApi: () => api.callEndpoint(syncEndpoint, { body }),
  };
}

test('a lost refresh response does not sign the archer out', async () => {
  let remainingLossCount = 2;
  const { callApi } = await openSession((url, body) => {
    if (url !== '/auth/refresh' || remainingLossCount === 0) return body;
    remainingLossCount -= 1;
    throw new ServiceError('server_unavailable', 'Simulated packet loss');
  });
  backend.advanceClock(HOUR_MS);

  await expect(callApi()).rejects.toMatchObject({ code: 'server_unavailable' });
  await expect(callApi()).rejects.toMatchObject({ code: 'server_unavailable' });
  await expect(callApi()).resolves.toHaveProperty('cursor');
});

test('an expired refresh token ends the session and says why', async () => {
  const { account, session, callApi } = await openSession();
  backend.advanceClock(181 * DAY_MS);

  await expect(callApi()).rejects.toMatchObject({ code: 'session_expired' });
  expect(session.state.getState()).toEqual({
    credentials: null,
    termination: { code: 'session_expired', email: account.email },
  });
});

test("a captive portal's page is not taken for a response", async () => {
  const { session, callApi } = await openSession(
    () => '<html>Log in to the Wi-Fi</html>',
  );
  await expect(callApi()).rejects.toMatchObject({ code: 'server_unavailable' });
  expect(session.state.getState().credentials).not.toBeNull();
});

test("one account's client never sends another account's token", async () => {
  const { session, tokenStore, callApi } = await openSession();
  await tokenStore.writeTokens(JSON.stringify(await backend.createAccount()));
  await session.loadCredentials();
  await expect(callApi()).rejects.toMatchObject({ code: 'session_expired' });
});
