import type { CameraAngle } from '../../core/formAnalysis';
import type { LinkKind } from '../../core/protocol/links';
import { DEFAULT_WALK_UP_SECONDS } from '../../core/training';
import type { JsonStorage } from './storage/jsonStorage';

/** The stored format of the account's settings that stay on this phone, by storage key. */
export interface StoredSettings {
  captureSettings: { angle: CameraAngle; timerSeconds: number };
  reminders: { isEnabled: boolean; hour: number };
  /** The unused codes that were each sent to someone from this phone. */
  sharedLinkCodes: Record<LinkKind, string[]>;
  shotTimer: {
    preset: 'standard' | 'extended' | 'long' | 'custom';
    arrowsPerEnd: number;
    lineOrder: 'single' | 'abFirst' | 'cdFirst';
    /** Like `walkUpSeconds`, applies only to the `custom` preset. */
    shootingSeconds: number | null;
    walkUpSeconds: number | null;
  };
}

export const DEFAULT_STORED_SETTINGS: StoredSettings = {
  captureSettings: { angle: 'side', timerSeconds: 0 },
  reminders: { isEnabled: false, hour: 8 },
  sharedLinkCodes: { coach: [], friend: [] },
  shotTimer: {
    preset: 'standard',
    arrowsPerEnd: 6,
    lineOrder: 'single',
    shootingSeconds: 150,
    walkUpSeconds: DEFAULT_WALK_UP_SECONDS,
  },
};

export async function readStoredSettings<Key extends keyof StoredSettings>(
  storage: JsonStorage,
  storageKey: Key,
): Promise<StoredSettings[Key]> {
  return {
    ...DEFAULT_STORED_SETTINGS[storageKey],
    ...(await storage.readValue<Partial<StoredSettings[Key]>>(storageKey)),
  };
}
