import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createAppState } from '../appState';
import { unavailableBilling } from '../billing';
import type { PlatformServices } from '../platformServices';
import { playBuzzer } from './buzzer';
import { nativeCamera } from './camera';
import { createConnectivity } from './connectivity';
import { pickDocument } from './documentPicker';
import { nativeFiles } from './files';
import { triggerHaptic } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { notifeeNotifications } from './notifications';
import { shareFile, shareText } from './share';
import { keychainTokenStore } from './tokenStore';
import { pickVideo } from './videoPicker';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    deviceName: getDeviceName(),
    tokenStore: keychainTokenStore,
    openStorage: createAsyncStorage,
    connectivity: createConnectivity(apiUrl),
    appState: createAppState(),
    clock: { getNow: () => new Date() },
    billing: unavailableBilling,
    notifications: notifeeNotifications,
    camera: nativeCamera,
    files: nativeFiles,
    pickVideo,
    pickDocument,
    shareFile,
    shareText,
    playBuzzer,
    triggerHaptic,
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    DatePicker: NativeDatePicker,
  };
}
