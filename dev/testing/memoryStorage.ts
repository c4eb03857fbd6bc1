import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** AsyncStorage over `values`. `beforeWrite` may throw, to simulate a crash or a full disk. */
export function createMemoryStorage(
  values = new Map<string, string>(),
  beforeWrite?: () => void,
): AsyncStorage {
  const storage: AsyncStorage = {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(entries) {
      beforeWrite?.();
      for (const [key, value] of Object.entries(entries))
        values.set(key, value);
    },
    removeItem: key => storage.removeMany([key]),
    async removeMany(keys) {
      beforeWrite?.();
      for (const key of keys) values.delete(key);
    },
    clear: () => storage.removeMany([...values.keys()]),
  };
  return storage;
}
