import type { ComponentType } from 'react';
import { useIsPremium } from '../../data/useIsPremium';
import { PaywallScreen } from './PaywallScreen';

/** Shows the paywall in place of `PremiumScreen`, which opens as soon as a purchase succeeds. */
export function requirePremium(PremiumScreen: ComponentType): ComponentType {
  return function PremiumGate() {
    return useIsPremium() ? <PremiumScreen /> : <PaywallScreen />;
  };
}
