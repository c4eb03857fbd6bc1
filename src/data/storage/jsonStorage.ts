import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { attempt, chunk, mapValues, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../../../core/protocol/errors';

/** The version of the key layout. Raising it requires a migration in `openJsonStorage`. */
const STORAGE_VERSION = 1;

/** SQLite allows 999 parameters in the `IN` list of a read or a delete. */
const MAX_KEYS_PER_QUERY = 900;

const DATA_LOSS_KEY = 'hasDataLoss';

type CorruptionHandler = (key: string) => unknown;

/** Reads several values in one storage call. */
export type BatchReader = (keys: string[]) => Promise<unknown[]>;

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

/**
 * AsyncStorage with JSON values. A missing or corrupt value reads as null. A corrupt one
 * counts as lost, unless its reader passes an `onCorruption` that restores it.
 */
export class JsonStorage {
  readonly state = createStore(() => ({ hasDataLoss: false }));
  private readonly storage: AsyncStorage;

  constructor(storage: AsyncStorage) {
    this.storage = storage;
  }

  async readValue<Value>(
    key: string,
    onCorruption?: CorruptionHandler,
  ): Promise<Value | null> {
    const [value = null] = await this.readValues<Value>([key], onCorruption);
    return value;
  }

  async readValues<Value>(
    keys: string[],
    onCorruption: CorruptionHandler = key =>
      this.recordDataLoss({ [key]: null }),
  ): Promise<(Value | null)[]> {
    const values: (Value | null)[] = [];
    for (const batch of chunk(keys, MAX_KEYS_PER_QUERY)) {
      const texts = await mapStorageError(this.storage.getMany(batch));
      for (const key of batch) {
        const [error, value] = attempt<Value, SyntaxError>(() =>
          JSON.parse(texts[key] ?? 'null'),
        );
        if (error) await onCorruption(key);
        values.push(value);
      }
    }
    return values;
  }

  /** Its cost grows with the history, so only recovery calls it. */
  listKeys(): Promise<string[]> {
    return mapStorageError(this.storage.getAllKeys());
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

  /** Sets `hasDataLoss`, in the same write as the `replacements` of the corrupt values. */
  async recordDataLoss(replacements: Record<string, unknown>): Promise<void> {
    this.state.setState({ hasDataLoss: true });
    // If the write fails, the values stay corrupt and the next read reports them again.
    await Promise.allSettled([
      this.writeValues({ ...replacements, [DATA_LOSS_KEY]: true }),
    ]);
  }

  async acknowledgeDataLoss(): Promise<void> {
    await this.removeValues([DATA_LOSS_KEY]);
    this.state.setState({ hasDataLoss: false });
  }
}

/** Throws `storage_too_new` for a layout written by a later release. */
export async function openJsonStorage(
  asyncStorage: AsyncStorage,
): Promise<JsonStorage> {
  const storage = new JsonStorage(asyncStorage);
  const [version, hasDataLoss] = await Promise.all([
    storage.readValue<number>('storageVersion', noop),
    storage.readValue<boolean>(DATA_LOSS_KEY),
  ]);
  if (hasDataLoss) storage.state.setState({ hasDataLoss });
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
