import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { EntityName } from '../../core/protocol/entities/registry';
import { syncChangedEvent, syncEndpoint } from '../../core/protocol/sync';
import type { BillingStatus } from '../platform/billing';
import type { PlatformServices } from '../platform/platformServices';
import type { AuthSession } from './api/authSession';
import type { ApiClient } from './api/httpClient';
import { SocketClient } from './api/socketClient';
import { DraftStore } from './drafts/draftStore';
import { ClipUploader } from './formAnalysis/clipUploader';
import { cacheSessionChange } from './formAnalysis/sessionCache';
import { isRemoteQuery, refreshQueries } from './remoteCache';
import { getAccountStorageName } from './storage/accountStorageName';
import { openJsonStorage, type JsonStorage } from './storage/jsonStorage';
import { LocalStore } from './store/localStore';
import { submitReceipt } from './submitReceipt';
import { SyncScheduler } from './sync/syncScheduler';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set on queries of the local store: the entities whose changes invalidate the query. */
    queryMeta: { entities?: readonly EntityName[] };
  }
}

/** The services of the signed-in account. Nothing in it outlives the sign-in but its storage. */
export interface Account {
  accountId: string;
  /** For values that stay on this phone, such as settings. Records go through `store`. */
  storage: JsonStorage;
  store: LocalStore;
  drafts: DraftStore;
  api: ApiClient;
  socket: SocketClient;
  syncScheduler: SyncScheduler;
  clipUploader: ClipUploader;
  queryClient: QueryClient;
  /** Starts sync, uploads and the socket, and returns the function that stops them. */
  startServices(): () => void;
}

interface AccountOptions {
  accountId: string;
  platform: PlatformServices;
  authSession: AuthSession;
  reportError(error: unknown): void;
}

function refreshLocalQueries(
  queryClient: QueryClient,
  changedEntities: ReadonlySet<EntityName>,
): Promise<void> {
  return refreshQueries(queryClient, {
    predicate: ({ meta }) =>
      meta?.entities?.some(entity => changedEntities.has(entity)) ?? false,
  });
}

export async function openAccount({
  accountId,
  platform,
  authSession,
  reportError,
}: AccountOptions): Promise<Account> {
  const storage = await openJsonStorage(
    platform.openStorage(getAccountStorageName(accountId)),
  );
  const [store, drafts] = await Promise.all([
    LocalStore.openStore(storage),
    DraftStore.openStore(storage),
  ]);
  const api = authSession.createAccountApi(accountId);
  const socket = new SocketClient({
    ...platform,
    getAccessToken: () => authSession.state.getState().credentials?.accessToken,
    refreshTokens: () => authSession.refreshTokens(accountId),
  });
  const syncScheduler = new SyncScheduler({
    ...platform,
    store,
    reportError,
    sendRequest: body => api.callEndpoint(syncEndpoint, { body }),
  });
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    // Offline, a request fails at once with `offline` instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const clipUploader = await ClipUploader.openUploader({
    ...platform,
    storage,
    api,
    reportError,
    onUploadEnd: session => cacheSessionChange(queryClient, session),
  });

  const pullChanges = () => syncScheduler.syncNow().catch(reportError);

  const submitStatus = (status: BillingStatus) =>
    submitReceipt({ api, syncScheduler }, status).catch(reportError);

  function startServices() {
    const stopFunctions = [
      store.subscribeToChanges(entities =>
        refreshLocalQueries(queryClient, entities),
      ),
      socket.subscribeToEvent(syncChangedEvent, pullChanges),
      // Events are lost while the socket is down, so everything remote is read again.
      socket.state.subscribe(({ isConnected }) => {
        if (!isConnected) return;
        pullChanges();
        platform.billing.getStatus().then(submitStatus, reportError);
        queryClient.invalidateQueries({ predicate: isRemoteQuery });
      }),
      platform.billing.addStatusListener(submitStatus),
      syncScheduler.startScheduling(),
      clipUploader.startUploading(),
      socket.openConnection(),
      () => queryClient.clear(),
    ];
    return () => {
      for (const stopService of stopFunctions) stopService();
    };
  }

  return {
    accountId,
    storage,
    store,
    drafts,
    api,
    socket,
    syncScheduler,
    clipUploader,
    queryClient,
    startServices,
  };
}
