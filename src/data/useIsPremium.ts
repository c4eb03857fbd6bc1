import { useStore } from 'zustand';
import { isPremiumActive } from '../../core/protocol/billing';
import { useAccount, useProfile } from './contexts';

/** Decides only what the app shows. The server checks every premium request itself. */
export function useIsPremium(): boolean {
  const { serverClock } = useAccount().syncScheduler;
  const { premiumUntil } = useProfile();
  return useStore(serverClock.state, () =>
    isPremiumActive(premiumUntil, serverClock.getNow()),
  );
}
