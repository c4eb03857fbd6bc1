import { useEffect } from 'react';
import { useAccount } from '../../../data/contexts';

/** While `isEnabled`, sends each write at once instead of waiting for the rest of the end. */
export function useImmediateSync(isEnabled: boolean): void {
  const { store, syncScheduler } = useAccount();
  useEffect(() => {
    if (!isEnabled) return;
    return store.state.subscribe((state, previous) => {
      if (state.pendingCount > previous.pendingCount)
        syncScheduler.scheduleSync();
    });
  }, [store, syncScheduler, isEnabled]);
}
