import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { BlastCount } from '../../core/training';
import type { Billing } from './billing';
import type { Camera, VideoFile } from './camera';
import type { Files, PickedDocument, SharedFile } from './files';
import type { Notifications } from './notifications';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

/** Holds one secret string in the platform keystore. */
export interface TokenStore {
  readTokens(): Promise<string | null>;
  writeTokens(tokens: string): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

export type HapticCue = 'tap' | 'success' | 'warning';

export interface DatePickerProps {
  label: string;
  /** Like the two bounds, a calendar date in the format `yyyy-MM-dd`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(value: string): void;
}

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface PlatformServices {
  apiUrl: string;
  /** Identifies this phone in the list of signed-in devices. */
  deviceName: string;
  tokenStore: TokenStore;
  openStorage(name: string): AsyncStorage;
  connectivity: ReadonlyStore<{ isOnline: boolean }>;
  appState: ReadonlyStore<{ isActive: boolean }>;
  clock: Clock;
  billing: Billing;
  notifications: Notifications;
  camera: Camera;
  files: Files;
  /** Resolves to null if the archer cancels. */
  pickVideo(): Promise<VideoFile | null>;
  /** Resolves to null if the archer cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the share sheet, from which the file can also be saved. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to false if the user dismissed the share sheet. */
  shareText(text: string): Promise<boolean>;
  playBuzzer(blastCount: BlastCount): Promise<void>;
  triggerHaptic(cue: HapticCue): void;
  setKeepAwake(isEnabled: boolean): void;
  DatePicker: ComponentType<DatePickerProps>;
}
