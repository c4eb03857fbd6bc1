import { useStore } from 'zustand';
import { usePlatform } from './PlatformContext';

export function useIsOnline(): boolean {
  return useStore(usePlatform().connectivity, state => state.isOnline);
}
