import { useQuery } from '@tanstack/react-query';
import { useAccount } from './contexts';
import { readStoredSettings, type StoredSettings } from './storedSettings';

/** Settings of this account that stay on this phone, under `storageKey`. */
export function useStoredSettings<Key extends keyof StoredSettings>(
  storageKey: Key,
) {
  const { storage, queryClient } = useAccount();
  const queryKey = ['storedSettings', storageKey];
  const query = useQuery({
    queryKey,
    queryFn: () => readStoredSettings(storage, storageKey),
    staleTime: 'static',
  });

  async function saveSettings(settings: StoredSettings[Key]) {
    await storage.writeValue(storageKey, settings);
    queryClient.setQueryData(queryKey, settings);
  }

  return { query, saveSettings };
}
