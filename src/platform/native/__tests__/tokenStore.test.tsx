import { setGenericPassword } from 'react-native-keychain';
import { keychainTokenStore } from '../tokenStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

test('tokens are stored for this device only, until they are cleared', async () => {
  await keychainTokenStore.writeTokens('secret');
  expect(await keychainTokenStore.readTokens()).toBe('secret');
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');

  await keychainTokenStore.clearTokens();
  expect(await keychainTokenStore.readTokens()).toBeNull();
});
