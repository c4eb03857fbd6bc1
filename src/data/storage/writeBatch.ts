import { uniq } from 'es-toolkit';
import type { ValueReader } from './cachedStorage';
import type { BatchReader } from './jsonStorage';

/** Collects values for one atomic write. Reads see the staged values. */
export class WriteBatch implements ValueReader {
  readonly stagedValues: Record<string, unknown> = {};
  private readonly loadedValues = new Map<string, unknown>();
  private readonly readValues: BatchReader;

  constructor(readValues: BatchReader) {
    this.readValues = readValues;
  }

  /** Loads `keys` in one storage call, so that reading them needs none. */
  async preloadValues(keys: string[]): Promise<void> {
    const missingKeys = uniq(keys).filter(key => !this.loadedValues.has(key));
    const values = await this.readValues(missingKeys);
    missingKeys.forEach((key, index) =>
      this.loadedValues.set(key, values[index]),
    );
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    if (!this.loadedValues.has(key)) await this.preloadValues([key]);
    return this.loadedValues.get(key) as Value | null;
  }

  stageValue(key: string, value: unknown): void {
    this.loadedValues.set(key, value);
    this.stagedValues[key] = value;
  }
}
