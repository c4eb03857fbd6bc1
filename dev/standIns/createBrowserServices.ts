import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAppState } from '../../src/platform/appState';
import type { PlatformServices } from '../../src/platform/platformServices';
import { FakeBilling } from '../FakeBilling';
import { BrowserDatePicker } from './BrowserDatePicker';
import { playBuzzer } from './buzzer';
import { browserCamera } from './camera';
import { connectivity } from './connectivity';
import { pickDocument } from './documentPicker';
import { browserFiles, shareFile } from './files';
import { setKeepAwake } from './keepAwake';
import { browserNotifications } from './notifications';
import { getTokenStorageKey } from './tokenStorageKey';
import { pickVideo } from './videoPicker';

const VIBRATION_PATTERNS_MS = {
  tap: [15],
  success: [15, 60, 15],
  warning: [120],
};

export type BrowserServices = PlatformServices & { billing: FakeBilling };

/** Each `deviceName` has its own tokens and storage, so that two tabs are two phones. */
export function createBrowserServices(
  apiUrl: string,
  deviceName: string,
): BrowserServices {
  const tokenKey = getTokenStorageKey(deviceName);
  const openStorage = (name: string) =>
    createAsyncStorage(`${deviceName}/${name}`);
  return {
    apiUrl,
    deviceName,
    tokenStore: {
      readTokens: async () => localStorage.getItem(tokenKey),
      writeTokens: async tokens => localStorage.setItem(tokenKey, tokens),
      clearTokens: async () => localStorage.removeItem(tokenKey),
    },
    openStorage,
    connectivity,
    appState: createAppState(),
    clock: { getNow: () => new Date() },
    billing: new FakeBilling(openStorage('fakeBilling')),
    notifications: browserNotifications,
    camera: browserCamera,
    files: browserFiles,
    pickVideo,
    pickDocument,
    shareFile,
    shareText: text => navigator.clipboard.writeText(text).then(() => true),
    playBuzzer,
    triggerHaptic: cue => void navigator.vibrate?.(VIBRATION_PATTERNS_MS[cue]),
    setKeepAwake,
    DatePicker: BrowserDatePicker,
  };
}
