import { useStore } from 'zustand';
import { useDevice, useProfile } from '../../data/contexts';
import { useAppNavigation } from '../../navigation/hooks';
import { usePremiumStatusText } from '../premium/usePremiumStatusText';
import { useSignOut } from './useSignOut';

export function useProfileSettings() {
  const device = useDevice();
  const navigation = useAppNavigation();
  return {
    profile: useProfile(),
    email: useStore(
      device.authSession.state,
      state => state.credentials?.email,
    ),
    settings: useStore(device.settings),
    updateSettings: device.updateSettings,
    openEditor: () => navigation.navigate('EditProfile'),
    premiumStatusText: usePremiumStatusText(),
    openPaywall: () => navigation.navigate('Paywall'),
    confirmSignOut: useSignOut(),
  };
}
