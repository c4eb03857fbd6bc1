import DataLoader from 'dataloader';
import QuickLRU from 'quick-lru';
import type { BatchReader, JsonStorage } from './jsonStorage';

const MAX_CACHED_KEY_COUNT = 400;

export interface ValueReader {
  readValue<Value>(key: string): Promise<Value | null>;
}

/** Keeps recently used values parsed. Callers must not mutate what they read. */
export class CachedStorage implements ValueReader {
  private readonly storage: JsonStorage;
  private readonly cache = new QuickLRU<string, Promise<unknown>>({
    maxSize: MAX_CACHED_KEY_COUNT,
  });
  /** Joins concurrent reads, such as every month of the history, into one storage call. */
  private readonly loader: DataLoader<string, unknown>;

  constructor(storage: JsonStorage, readValues: BatchReader) {
    this.storage = storage;
    this.loader = new DataLoader(keys => readValues([...keys]), {
      cache: false,
      batchScheduleFn: dispatch => Promise.resolve().then(dispatch),
    });
  }

  readValue<Value>(key: string): Promise<Value | null> {
    let value = this.cache.get(key);
    if (!value) {
      value = this.loader.load(key);
      value.catch(() => this.cache.delete(key));
      this.cache.set(key, value);
    }
    return value as Promise<Value | null>;
  }

  /** Writes all of `values` or none. */
  async writeValues(values: Record<string, unknown>): Promise<void> {
    await this.storage.writeValues(values);
    for (const [key, value] of Object.entries(values)) {
      // Only cached keys are updated, so that a long pull evicts nothing.
      if (this.cache.has(key)) this.cache.set(key, Promise.resolve(value));
    }
  }
}
