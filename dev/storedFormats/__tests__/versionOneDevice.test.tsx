import { openDevice } from '../../../src/data/device';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { deviceStorage, tokens } from '../version1/phone.json';

test('a version 1 phone stays signed in and keeps its settings', async () => {
  const storagesByName = { device: new Map(Object.entries(deviceStorage)) };
  const { authSession, settings } = await openDevice({
    openStorage: name => createMemoryStorage(storagesByName[name]),
    tokenStore: { readTokens: async () => tokens },
  });
  expect(authSession.state.getState().credentials).toEqual(JSON.parse(tokens));
  expect(settings.getState()).toEqual({
    theme: 'light',
    isHapticsEnabled: false,
    isSoundEnabled: false,
  });
});
