import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk, mapValues } from 'es-toolkit';
import { ServiceError } from '../../../core/protocol/errors';

/** The version of the key layout. Raising it requires a migration in `openJsonStorage`. */
const STORAGE_VERSION = 1;

/** SQLite allows 999 parameters in the `IN` list of a read or a delete. */
const MAX_KEYS_PER_QUERY = 900;

async function mapStorageError<Result>(
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new ServiceError(
      'storage_failed',
      `Storage failed: ${String(error)}`,
    );
  }
}

/** AsyncStorage with JSON values. A missing key reads as null. */
export class JsonStorage {
  private readonly storage: AsyncStorage;

  constructor(storage: AsyncStorage) {
    this.storage = storage;
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const [value = null] = await this.readValues<Value>([key]);
    return value;
  }

  async readValues<Value>(keys: string[]): Promise<(Value | null)[]> {
    const values: (Value | null)[] = [];
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      const texts = await mapStorageError(this.storage.getMany(batch));
      for (const key of batch) values.push(JSON.parse(texts[key] ?? 'null'));
    }
    return values;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return mapStorageError(this.storage.setItem(key, JSON.stringify(value)));
  }

  /** Writes all of `values` or none. */
  writeValues(values: Record<string, unknown>): Promise<void> {
    const texts = mapValues(values, value => JSON.stringify(value));
    return mapStorageError(this.storage.setMany(texts));
  }

  async removeValues(keys: string[]): Promise<void> {
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      await mapStorageError(this.storage.removeMany(batch));
    }
  }
}

/** Throws `storage_too_new` for a layout written by a later release. */
export async function openJsonStorage(
  asyncStorage: AsyncStorage,
): Promise<JsonStorage> {
  const storage = new JsonStorage(asyncStorage);
  const version = await storage.readValue<number>('storageVersion');
  if (version === null) {
    await storage.writeValue('storageVersion', STORAGE_VERSION);
  } else if (version > STORAGE_VERSION) {
    throw new ServiceError(
      'storage_too_new',
      `storageVersion ${version} is above ${STORAGE_VERSION}`,
    );
  }
  return storage;
}
