import { useStore } from 'zustand';
import { useIsOnline } from '../../platform/useIsOnline';
import { useAccount } from '../contexts';

export function useSyncStatus() {
  const { storage, store, syncScheduler } = useAccount();
  const hasPending = useStore(store.state, state => state.pendingCount > 0);
  const hasRejected = useStore(
    store.state,
    state => state.rejectedEntries.length > 0,
  );
  const isRepairing = useStore(store.state, state => state.isRepairing);
  const { hasDataLoss } = useStore(storage.state);
  const activity = useStore(syncScheduler.activity);
  const isOnline = useIsOnline();
  const downloadedRoundCount = useStore(
    store.state,
    state => state.downloadedRoundCount,
  );
  const isDownloading = downloadedRoundCount !== null;

  function getStatus() {
    if (hasDataLoss) return 'dataLoss';
    if (hasRejected) return 'rejected';
    if (isRepairing) return 'repairing';
    if (!hasPending && !isDownloading) return 'saved';
    if (!hasPending && (!isOnline || activity.errorCode))
      return 'downloadPaused';
    if (!isOnline) return 'waitingForConnection';
    if (activity.errorCode) return 'retrying';
    return isDownloading ? 'downloading' : 'saving';
  }

  return { status: getStatus(), downloadedRoundCount, ...activity } as const;
}
