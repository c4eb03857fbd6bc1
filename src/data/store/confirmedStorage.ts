import type { SyncResponse } from '../../../core/protocol/sync';
import { CachedStorage, type ValueReader } from '../storage/cachedStorage';
import type { BatchReader, JsonStorage } from '../storage/jsonStorage';
import { WriteBatch } from '../storage/writeBatch';
import { stageChanges } from './confirmedRecords';
import { stageRoundSummaries } from './roundSummaries';

const CURSOR_KEY = 'cursor';
const DOWNLOADED_ROUND_COUNT_KEY = 'downloadedRoundCount';

/** Stores a staged page together with `otherValues`, atomically. */
type PageWriter = (otherValues: Record<string, unknown>) => Promise<void>;

/**
 * The stored values that a pull can reproduce. A corrupt one reads as null, and stays in storage
 * until the first page of a new pull replaces it, so that a restart detects it again.
 */
export class ConfirmedStorage implements ValueReader {
  private readonly corruptKeys = new Set<string>();
  private readonly readValues: BatchReader;
  private readonly cachedStorage: CachedStorage;

  constructor(storage: JsonStorage, onCorruption: () => void) {
    this.readValues = keys =>
      storage.readValues(keys, key => {
        this.corruptKeys.add(key);
        onCorruption();
      });
    this.cachedStorage = new CachedStorage(storage, this.readValues);
  }

  get isCorrupt(): boolean {
    return this.corruptKeys.size > 0;
  }

  readValue<Value>(key: string): Promise<Value | null> {
    return this.cachedStorage.readValue(key);
  }

  readCursor(): Promise<string | null> {
    return this.readValue(CURSOR_KEY);
  }

  /** Null unless a pull has further pages. */
  readDownloadedRoundCount(): Promise<number | null> {
    return this.readValue(DOWNLOADED_ROUND_COUNT_KEY);
  }

  removeCursor(): Promise<void> {
    return this.cachedStorage.writeValues({ [CURSOR_KEY]: null });
  }

  /** Returns null if a value is corrupt and the page is not the first, so the pull must restart. */
  async stagePage(
    requestCursor: string | null,
    { changes, latestChanges = [], cursor, hasMore }: SyncResponse,
  ): Promise<PageWriter | null> {
    const batch = new WriteBatch(this.readValues);
    const allChanges = [...changes, ...latestChanges];
    await stageChanges(batch, allChanges);
    await stageRoundSummaries(batch, allChanges);
    const previousCount = await this.readDownloadedRoundCount();
    if (hasMore) {
      const rounds = changes.filter(
        ({ entity, record }) => entity === 'round' && record,
      );
      const baseCount = requestCursor === null ? 0 : (previousCount ?? 0);
      batch.stageValue(DOWNLOADED_ROUND_COUNT_KEY, baseCount + rounds.length);
    } else if (previousCount !== null) {
      batch.stageValue(DOWNLOADED_ROUND_COUNT_KEY, null);
    }
    if (this.isCorrupt && requestCursor !== null) return null;

    const replacedKeys = [...this.corruptKeys];
    return async otherValues => {
      await this.cachedStorage.writeValues({
        ...Object.fromEntries(replacedKeys.map(key => [key, null])),
        ...batch.stagedValues,
        ...otherValues,
        [CURSOR_KEY]: cursor,
      });
      for (const key of replacedKeys) this.corruptKeys.delete(key);
    };
  }
}
