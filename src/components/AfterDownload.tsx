import type { PropsWithChildren } from 'react';
import { useIsDownloading } from '../data/sync/useIsDownloading';
import { SyncStatusLine } from './SyncStatusLine';

/** Replaces `children`, an empty state, with the sync status while a pull may still deliver records. */
export function AfterDownload({ children }: PropsWithChildren) {
  return useIsDownloading() ? <SyncStatusLine /> : children;
}
