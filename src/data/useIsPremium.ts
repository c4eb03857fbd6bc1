import { isPremiumActive } from '../../core/protocol/billing';
import { usePlatform } from '../platform/PlatformContext';
import { useProfile } from './contexts';

/** Decides only what the app shows. The server checks every premium request itself. */
export function useIsPremium(): boolean {
  return isPremiumActive(
    useProfile().premiumUntil,
    usePlatform().clock.getNow(),
  );
}
