import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDialogs } from '../../components/overlays/DialogProvider';
import { useAccount } from '../../data/contexts';
import { useSyncStatus } from '../../data/sync/useSyncStatus';

export function useSyncDetails() {
  const { t } = useTranslation();
  const { storage, store, syncScheduler } = useAccount();
  const { requestConfirmation } = useDialogs();
  const { pendingCount, rejectedEntries } = useStore(store.state);

  async function confirmDiscard(mutationId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.discardMutation(mutationId);
    syncScheduler.scheduleSync();
  }

  return {
    ...useSyncStatus(),
    pendingCount,
    rejectedEntries,
    syncNow: () => syncScheduler.syncNow(),
    confirmDiscard,
    acknowledgeDataLoss: () => storage.acknowledgeDataLoss(),
  };
}
