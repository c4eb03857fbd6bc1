import { useQuery } from '@tanstack/react-query';
import { useAccount } from './contexts';

/** Settings of this account that stay on this phone, under `storageKey`. */
export function useStoredSettings<Settings extends object>(
  storageKey: string,
  defaultSettings: Settings,
) {
  const { storage, queryClient } = useAccount();
  const queryKey = ['storedSettings', storageKey];
  const query = useQuery({
    queryKey,
    queryFn: async (): Promise<Settings> => ({
      ...defaultSettings,
      ...(await storage.readValue<Partial<Settings>>(storageKey)),
    }),
    staleTime: 'static',
  });

  async function saveSettings(settings: Settings) {
    await storage.writeValue(storageKey, settings);
    queryClient.setQueryData(queryKey, settings);
  }

  return { query, saveSettings };
}
