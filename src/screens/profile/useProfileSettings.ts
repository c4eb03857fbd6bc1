import { useStore } from 'zustand';
import type { UnitSystem } from '../../../core/protocol/entities/profile';
import { useAccount, useDevice, useProfile } from '../../data/contexts';

/** Units belong to the account and sync; the other settings belong to this phone. */
export function useProfileSettings() {
  const { settings, updateSettings } = useDevice();
  const { store } = useAccount();
  const profile = useProfile();
  return {
    units: profile.units,
    saveUnits: (units: UnitSystem) =>
      store.updateRecord('profile', profile, { units }),
    settings: useStore(settings),
    updateSettings,
  };
}
