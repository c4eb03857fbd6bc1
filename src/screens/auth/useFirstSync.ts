import { useStore } from 'zustand';
import { ServiceError } from '../../../core/protocol/errors';
import { useAccount, useDevice } from '../../data/contexts';
import { useIsOnline } from '../../platform/useIsOnline';

export function useFirstSync() {
  const { authSession } = useDevice();
  const { syncScheduler } = useAccount();
  const syncErrorCode = useStore(
    syncScheduler.activity,
    state => state.errorCode,
  );
  const errorCode = useIsOnline() ? syncErrorCode : 'offline';

  return {
    error: errorCode && new ServiceError(errorCode, 'The first sync failed'),
    retrySync: () => syncScheduler.syncNow(),
    signOut: () => authSession.signOut(),
  };
}
