import type { Round } from '../../../core/protocol/entities/round';
import { useIsDownloading } from '../sync/useIsDownloading';
import { useLocalQuery } from '../useLocalQuery';
import { createPersonalBestQuery } from './dashboardQueries';

/** Null if `round` is not a personal best, or if a better round may still be downloading. */
export function usePersonalBestMargin(round: Round): number | null {
  const { data: margin = null } = useLocalQuery(createPersonalBestQuery(round));
  return useIsDownloading() ? null : margin;
}
