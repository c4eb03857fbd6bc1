import { memoize } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { DAY_MS } from '../../../core/durations';
import { createMemoryStorage } from '../../../dev/testing/memoryStorage';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { eraseAccount, repeatErasures } from '../accountErasure';
import { AuthSession } from '../api/authSession';
import { createRequestSender } from '../api/httpClient';
import { getAccountStorageName } from '../storage/accountStorageName';
import { openJsonStorage } from '../storage/jsonStorage';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

/** A phone with an unsynced arrow and a clip that awaits upload. */
async function openPhone(account) {
  const fileNames = new Set(['clip-1', 'clip-of-another-account']);
  let tokens = JSON.stringify(account);
  const platform = {
    apiUrl: backend.apiUrl,
    connectivity: createStore(() => ({ isOnline: true })),
    openStorage: memoize(() => createMemoryStorage()),
    notifications: { cancelNotifications: jest.fn() },
    files: {
      deleteStoredFile: name => fileNames.delete(name),
      deleteSharedFiles: jest.fn(),
    },
    tokenStore: {
      readTokens: async () => tokens,
      writeTokens: async value => void (tokens = value),
      clearTokens: async () => void (tokens = null),
    },
  };
  const deviceStorage = await openJsonStorage(platform.openStorage('device'));
  const storage = platform.openStorage(
    getAccountStorageName(account.accountId),
  );
  await storage.setMany({ 'outbox:1': '{}', pendingUploads: '[{"id":"1"}]' });

  const sendRequest = createRequestSender(platform);
  const session = new AuthSession(
    platform,
    config => sendRequest({ ...config, proxy: false }),
    accountId => eraseAccount(platform, deviceStorage, accountId),
  );
  await session.loadCredentials();
  return { platform, deviceStorage, storage, fileNames, session };
}

test('a deletion whose response was lost still erases the phone, late writes included', async () => {
  const account = await backend.createAccount();
  const { platform, deviceStorage, storage, fileNames, session } =
    await openPhone(account);
  await account.sendRequest('DELETE /account');

  await session.deleteAccount(account.accountId);
  expect(await storage.getAllKeys()).toEqual([]);
  expect([...fileNames]).toEqual(['clip-of-another-account']);
  expect(await platform.tokenStore.readTokens()).toBeNull();

  await storage.setItem('cursor', '"1"');
  await repeatErasures(platform, deviceStorage);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('no other error erases anything', async () => {
  const account = await backend.createAccount();
  const { platform, storage, fileNames, session } = await openPhone(account);

  platform.connectivity.setState({ isOnline: false });
  await expect(session.deleteAccount(account.accountId)).rejects.toMatchObject({
    code: 'offline',
  });
  platform.connectivity.setState({ isOnline: true });
  backend.advanceClock(200 * DAY_MS);
  await expect(session.deleteAccount(account.accountId)).rejects.toMatchObject({
    code: 'session_expired',
  });

  expect(await storage.getAllKeys()).toHaveLength(2);
  expect(fileNames.size).toBe(2);
});
