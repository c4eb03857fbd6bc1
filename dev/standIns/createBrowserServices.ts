import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAppState } from '../../src/platform/appState';
import type { PlatformServices } from '../../src/platform/platformServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { connectivity } from './connectivity';
import { setKeepAwake } from './keepAwake';
import { getTokenStorageKey } from './tokenStorageKey';

const VIBRATION_PATTERNS_MS = {
  tap: [15],
  success: [15, 60, 15],
  warning: [120],
};

/** Each `deviceName` has its own tokens and storage, so that two tabs are two phones. */
export function createBrowserServices(
  apiUrl: string,
  deviceName: string,
): PlatformServices {
  const tokenKey = getTokenStorageKey(deviceName);
  return {
    apiUrl,
    deviceName,
    tokenStore: {
      readTokens: async () => localStorage.getItem(tokenKey),
      writeTokens: async tokens => localStorage.setItem(tokenKey, tokens),
      clearTokens: async () => localStorage.removeItem(tokenKey),
    },
    openStorage: name => createAsyncStorage(`${deviceName}/${name}`),
    connectivity,
    appState: createAppState(),
    clock: { getNow: () => new Date() },
    triggerHaptic: cue => void navigator.vibrate?.(VIBRATION_PATTERNS_MS[cue]),
    setKeepAwake,
    DatePicker: BrowserDatePicker,
  };
}
