import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { healthEndpoint } from '../../../core/protocol/health';

export function createConnectivity(apiUrl: string) {
  // By default, iOS polls a Google address and expects status 204.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}${healthEndpoint.path}`,
    reachabilityTest: async response => response.status === 200,
  });
  const connectivity = createStore(() => ({ isOnline: true }));
  NetInfo.addEventListener(({ isConnected }) =>
    connectivity.setState({ isOnline: isConnected !== false }),
  );
  return connectivity;
}
