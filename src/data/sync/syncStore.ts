import { getErrorCode } from '../../../core/protocol/errors';
import {
  PROTOCOL_VERSION,
  type SyncRequest,
  type SyncResponse,
} from '../../../core/protocol/sync';
import type { Clock } from '../../platform/platformServices';
import type { LocalStore } from '../store/localStore';
import { selectDueMutations } from './mutationBatch';
import { recoverRecords } from './recoverRecords';

/** About 60 rounds. A write waits for the page that is being stored. */
export const DEFAULT_PAGE_SIZE = 800;

export interface SyncOptions {
  store: LocalStore;
  clock: Clock;
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
  pageSize?: number;
  onResponse?(response: SyncResponse): void;
}

/** Pushes every due mutation and pulls until the store has caught up with the server. */
export async function syncStore({
  store,
  clock,
  sendRequest,
  pageSize = DEFAULT_PAGE_SIZE,
  onResponse,
}: SyncOptions): Promise<void> {
  // A mutation that is rejected during this call is not due again before it returns.
  const startedAtMs = clock.getNow().getTime();
  const sendSyncRequest = (request: Omit<SyncRequest, 'protocolVersion'>) =>
    sendRequest({ protocolVersion: PROTOCOL_VERSION, ...request });

  let hasMore = true;
  for (;;) {
    const mutations = selectDueMutations(store.outboxEntries, startedAtMs);
    const { cursor, downloadedRoundCount } = store.state.getState();
    if (!hasMore && cursor !== null && mutations.length === 0) return;
    try {
      const response = await sendSyncRequest({
        cursor,
        limit: pageSize,
        needsLatest: cursor === null || downloadedRoundCount === null,
        mutations,
      });
      await store.applySyncResponse(cursor, response, startedAtMs);
      onResponse?.(response);
      ({ hasMore } = response);
    } catch (error) {
      if (getErrorCode(error) !== 'epoch_changed') throw error;
      await recoverRecords(store.confirmedRecords, batch =>
        sendSyncRequest({ cursor: null, limit: 1, mutations: batch }),
      );
      await store.resetCursor();
      hasMore = true;
    }
  }
}
