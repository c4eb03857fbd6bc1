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
import { createConnectivity } from './connectivity';
import { triggerHaptic } from './haptics';
import { NativeDatePicker } from './NativeDatePicker';
import { notifeeNotifications } from './notifications';
import { keychainTokenStore } from './tokenStore';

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
    playBuzzer,
    triggerHaptic,
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    DatePicker: NativeDatePicker,
  };
}
