import { createStore } from 'zustand/vanilla';
import { reportUnexpectedError } from '../crashReporting';
import type {
  PlatformServices,
  ReadonlyStore,
} from '../platform/platformServices';
import { eraseAccount, repeatErasures } from './accountErasure';
import { AuthSession } from './api/authSession';
import { createRequestSender } from './api/httpClient';
import { openJsonStorage } from './storage/jsonStorage';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

/** Settings of this phone. They are not synced and apply to every account on it. */
export interface DeviceSettings {
  theme: (typeof THEME_PREFERENCES)[number];
  isHapticsEnabled: boolean;
  isSoundEnabled: boolean;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  theme: 'dark',
  isHapticsEnabled: true,
  isSoundEnabled: true,
};

/** The services that exist whether or not anyone is signed in. */
export interface Device {
  authSession: AuthSession;
  settings: ReadonlyStore<DeviceSettings>;
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
}

export async function openDevice(platform: PlatformServices): Promise<Device> {
  const storage = await openJsonStorage(platform.openStorage('device'));
  const authSession = new AuthSession(
    platform,
    createRequestSender(platform),
    accountId => eraseAccount(platform, storage, accountId),
  );
  const [storedSettings] = await Promise.all([
    storage.readValue<Partial<DeviceSettings>>('settings'),
    repeatErasures(platform, storage).catch(reportUnexpectedError),
    // Unreadable tokens lead to sign-in, which replaces them and keeps the account's records.
    authSession.loadCredentials().catch(reportUnexpectedError),
  ]);
  const settings = createStore(() => ({
    ...DEFAULT_SETTINGS,
    ...storedSettings,
  }));

  return {
    authSession,
    settings,
    updateSettings(changes) {
      settings.setState(changes);
      return storage.writeValue('settings', settings.getState());
    },
  };
}
