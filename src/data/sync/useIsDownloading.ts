import { useStore } from 'zustand';
import { useAccount } from '../contexts';

/** Whether a pull is unfinished, so that this phone holds only part of the history. */
export function useIsDownloading(): boolean {
  return useStore(
    useAccount().store.state,
    state => state.downloadedRoundCount !== null,
  );
}
