import { noop, range } from 'es-toolkit';
import { z } from 'zod';
import { isCompletePatch } from '../../../core/protocol/entities/applyPatch';
import { ENTITY_NAMES } from '../../../core/protocol/entities/registry';
import type { ServerErrorCode } from '../../../core/protocol/errors';
import { mutationSchema, type Mutation } from '../../../core/protocol/sync';
import type { JsonStorage } from '../storage/jsonStorage';

export interface Rejection {
  code: ServerErrorCode;
  attemptCount: number;
  rejectedAtMs: number;
}

export interface OutboxEntry {
  sequence: number;
  mutation: Mutation;
  rejection?: Rejection;
  /** The server has applied it, but the pull has not yet delivered the result. */
  isAcknowledged?: boolean;
}

/**
 * Lists the entries below `nextSequence` that are still pending. Entries appended since
 * follow it without a gap, so an append is one write and loading needs no key scan.
 */
interface OutboxIndex {
  nextSequence: number;
  entries: Omit<OutboxEntry, 'mutation'>[];
}

const indexSchema = z.object({
  nextSequence: z.int(),
  entries: z.array(z.object({ sequence: z.int() })),
});
const storedMutationSchema = mutationSchema.extend({
  entity: z.enum(ENTITY_NAMES),
});

const INDEX_KEY = 'outboxIndex';
const ENTRY_KEY_PREFIX = 'outbox:';
const FIRST_PROBE_SIZE = 4;

const getEntryKey = (sequence: number) => `${ENTRY_KEY_PREFIX}${sequence}`;
const getBackupKey = (sequence: number) => `outboxBackup:${sequence}`;

/**
 * A record's creation is stored twice, since its later mutations and child records are
 * unreachable without it. Each mutation of an end is complete, so none depends on another.
 */
function hasBackup({ entity, fields }: Mutation): boolean {
  return entity !== 'end' && isCompletePatch(entity, fields);
}

/** One invalid mutation would make the server refuse every request that holds it. */
function isValidMutation(value: unknown): value is Mutation {
  return storedMutationSchema.safeParse(value).success;
}

/** The durable queue of mutations that the server has not confirmed, oldest first. */
export class Outbox {
  private pendingEntries: OutboxEntry[] = [];
  private nextSequence = 0;
  private readonly storage: JsonStorage;

  constructor(storage: JsonStorage) {
    this.storage = storage;
  }

  get entries(): readonly OutboxEntry[] {
    return this.pendingEntries;
  }

  /** A corrupt index is rebuilt from the keys. A corrupt entry without a backup is dropped, and recorded as lost. */
  async loadEntries(): Promise<void> {
    const index = await this.readIndex();
    await this.readMutations(index.entries);
    this.nextSequence = index.nextSequence;

    for (let probeSize = FIRST_PROBE_SIZE; ; probeSize *= 4) {
      const sequences = range(this.nextSequence, this.nextSequence + probeSize);
      const storedCount = await this.readMutations(
        sequences.map(sequence => ({ sequence })),
      );
      this.nextSequence += storedCount;
      if (storedCount < probeSize) break;
    }

    const appendedCount = this.nextSequence - index.nextSequence;
    if (this.pendingEntries.length < index.entries.length + appendedCount) {
      await this.storage.recordDataLoss({
        [INDEX_KEY]: this.createIndex(this.pendingEntries),
      });
    }
  }

  async appendMutation(mutation: Mutation): Promise<void> {
    const sequence = this.nextSequence;
    await this.storage.writeValues({
      [getEntryKey(sequence)]: mutation,
      ...(hasBackup(mutation) && { [getBackupKey(sequence)]: mutation }),
    });
    this.pendingEntries.push({ sequence, mutation });
    this.nextSequence += 1;
  }

  /**
   * Keeps only `entries`. `writeValues` stores the index, and lets the caller put other
   * values in the same atomic write.
   */
  async replaceEntries(
    entries: OutboxEntry[],
    writeValues: (values: Record<string, unknown>) => Promise<void>,
  ): Promise<void> {
    await writeValues({ [INDEX_KEY]: this.createIndex(entries) });

    const keptSequences = new Set(entries.map(entry => entry.sequence));
    const removedKeys = this.pendingEntries
      .filter(entry => !keptSequences.has(entry.sequence))
      .flatMap(({ sequence, mutation }) =>
        hasBackup(mutation)
          ? [getEntryKey(sequence), getBackupKey(sequence)]
          : getEntryKey(sequence),
      );
    this.pendingEntries = entries;
    await this.storage.removeValues(removedKeys);
  }

  private createIndex(entries: OutboxEntry[]): OutboxIndex {
    return {
      nextSequence: this.nextSequence,
      entries: entries.map(({ mutation, ...entry }) => entry),
    };
  }

  private async readIndex(): Promise<OutboxIndex> {
    const index = await this.storage.readValue(INDEX_KEY, noop);
    if (indexSchema.safeParse(index).success) return index as OutboxIndex;

    // The index is corrupt, or absent because nothing has been pulled yet.
    const sequences = (await this.storage.listKeys())
      .filter(key => key.startsWith(ENTRY_KEY_PREFIX))
      .map(key => Number(key.slice(ENTRY_KEY_PREFIX.length)))
      .sort((left, right) => left - right);
    return {
      nextSequence: (sequences.at(-1) ?? -1) + 1,
      entries: sequences.map(sequence => ({ sequence })),
    };
  }

  /** Adds each of `entries` whose mutation or backup is valid. Returns how many have a stored value, valid or not. */
  private async readMutations(
    entries: OutboxIndex['entries'],
  ): Promise<number> {
    const corruptKeys = new Set<string>();
    const values = await this.storage.readValues(
      entries.map(entry => getEntryKey(entry.sequence)),
      key => corruptKeys.add(key),
    );
    let storedCount = 0;
    for (const [index, entry] of entries.entries()) {
      const value = values[index];
      if (value === null && !corruptKeys.has(getEntryKey(entry.sequence)))
        continue;
      storedCount += 1;
      const mutation = isValidMutation(value)
        ? value
        : await this.readBackup(entry.sequence);
      if (mutation) this.pendingEntries.push({ ...entry, mutation });
    }
    return storedCount;
  }

  private async readBackup(sequence: number): Promise<Mutation | null> {
    const value = await this.storage.readValue(getBackupKey(sequence), noop);
    return isValidMutation(value) ? value : null;
  }
}
