import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example';

test('the reachability check expects status 200 from the API', async () => {
  createConnectivity(API_URL);
  const [{ reachabilityUrl, reachabilityTest }] =
    NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe(`${API_URL}/health`);
  expect(await reachabilityTest({ status: 200 })).toBe(true);
  expect(await reachabilityTest({ status: 503 })).toBe(false);
});

test('an unknown connection state counts as online', () => {
  const connectivity = createConnectivity(API_URL);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });
  expect(connectivity.getState().isOnline).toBe(false);
  emitState({ isConnected: null });
  expect(connectivity.getState().isOnline).toBe(true);
});
