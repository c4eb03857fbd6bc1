import { range } from 'es-toolkit';
import type { ServerErrorCode } from '../../../core/protocol/errors';
import type { Mutation } from '../../../core/protocol/sync';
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

const INDEX_KEY = 'outboxIndex';
const FIRST_PROBE_SIZE = 4;

const getEntryKey = (sequence: number) => `outbox:${sequence}`;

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

  async loadEntries(): Promise<void> {
    const index = await this.storage.readValue<OutboxIndex>(INDEX_KEY);
    await this.readMutations(index?.entries ?? []);
    this.nextSequence = index?.nextSequence ?? 0;

    for (let probeSize = FIRST_PROBE_SIZE; ; probeSize *= 4) {
      const sequences = range(this.nextSequence, this.nextSequence + probeSize);
      const foundCount = await this.readMutations(
        sequences.map(sequence => ({ sequence })),
      );
      this.nextSequence += foundCount;
      if (foundCount < probeSize) return;
    }
  }

  async appendMutation(mutation: Mutation): Promise<void> {
    const sequence = this.nextSequence;
    await this.storage.writeValue(getEntryKey(sequence), mutation);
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
    const index: OutboxIndex = {
      nextSequence: this.nextSequence,
      entries: entries.map(({ mutation, ...entry }) => entry),
    };
    await writeValues({ [INDEX_KEY]: index });

    const keptSequences = new Set(entries.map(entry => entry.sequence));
    const removedKeys = this.pendingEntries
      .filter(entry => !keptSequences.has(entry.sequence))
      .map(entry => getEntryKey(entry.sequence));
    this.pendingEntries = entries;
    await this.storage.removeValues(removedKeys);
  }

  /** Adds each of `entries` that has a stored mutation, and returns how many had one. */
  private async readMutations(
    entries: OutboxIndex['entries'],
  ): Promise<number> {
    const mutations = await this.storage.readValues<Mutation>(
      entries.map(entry => getEntryKey(entry.sequence)),
    );
    entries.forEach((entry, index) => {
      const mutation = mutations[index];
      if (mutation) this.pendingEntries.push({ ...entry, mutation });
    });
    return mutations.filter(Boolean).length;
  }
}
