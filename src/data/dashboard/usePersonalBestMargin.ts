import { useStore } from 'zustand';
import type { Round } from '../../../core/protocol/entities/round';
import { useAccount } from '../contexts';
import { useLocalQuery } from '../useLocalQuery';
import { createPersonalBestQuery } from './dashboardQueries';

/** Null if `round` is not a personal best, or if a better round may still be downloading. */
export function usePersonalBestMargin(round: Round): number | null {
  const { data: margin = null } = useLocalQuery(createPersonalBestQuery(round));
  const isDownloading = useStore(
    useAccount().syncScheduler.activity,
    activity => activity.downloadedRoundCount !== null,
  );
  return isDownloading ? null : margin;
}
