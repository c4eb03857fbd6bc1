import { isEqual, limitAsync, pickBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  isCompletePatch,
  parsePatch,
} from '../../../core/protocol/entities/applyPatch';
import type {
  Fields,
  RecordIdentity,
} from '../../../core/protocol/entities/defineEntity';
import type {
  ClientFieldsOf,
  EntityName,
  RecordOf,
} from '../../../core/protocol/entities/registry';
import {
  getRecordKey,
  type Mutation,
  type SyncResponse,
} from '../../../core/protocol/sync';
import type { JsonStorage } from '../storage/jsonStorage';
import { ConfirmedStorage } from './confirmedStorage';
import { Outbox, type OutboxEntry } from './outbox';
import { RecordView, type RecordReader } from './recordView';
import {
  applyResults,
  isPermanentlyRejected,
  isRejectedDelete,
} from './rejections';

type MutationDraft = Omit<Mutation, 'id'>;

interface LocalStoreState {
  /** Null if the next pull starts from the beginning. */
  cursor: string | null;
  /** The rounds that an unfinished pull has stored; null at other times. */
  downloadedRoundCount: number | null;
  /** A confirmed value was corrupt, and the pull that replaces it has not finished. */
  isRepairing: boolean;
  /** The number of mutations that the server has not confirmed. */
  pendingCount: number;
  rejectedEntries: OutboxEntry[];
}

type ChangeListener = (entities: ReadonlySet<EntityName>) => void;

/** One account's records on this phone. Every write is durable before it is visible. */
export class LocalStore {
  readonly state = createStore<LocalStoreState>(() => ({
    cursor: null,
    downloadedRoundCount: null,
    isRepairing: false,
    pendingCount: 0,
    rejectedEntries: [],
  }));
  private readonly storage: JsonStorage;
  private readonly confirmedStorage: ConfirmedStorage;
  private readonly outbox: Outbox;
  private readonly runExclusively = limitAsync(
    (runWrite: () => Promise<void>) => runWrite(),
    1,
  );
  private readonly changeListeners = new Set<ChangeListener>();
  private view: RecordView;

  private constructor(storage: JsonStorage) {
    this.storage = storage;
    this.confirmedStorage = new ConfirmedStorage(storage, () =>
      this.state.setState({ cursor: null, isRepairing: true }),
    );
    this.outbox = new Outbox(storage);
    this.view = new RecordView(this.confirmedStorage);
  }

  static async openStore(storage: JsonStorage): Promise<LocalStore> {
    const store = new LocalStore(storage);
    const [cursor] = await Promise.all([
      store.confirmedStorage.readCursor(),
      store.confirmedStorage.readDownloadedRoundCount(),
      store.outbox.loadEntries(),
    ]);
    await store.rebuildView(cursor);
    return store;
  }

  get records(): RecordReader {
    return this.view;
  }

  /** The records as the server last sent them, without pending mutations. */
  get confirmedRecords(): RecordReader {
    return new RecordView(this.confirmedStorage);
  }

  get outboxEntries(): readonly OutboxEntry[] {
    return this.outbox.entries;
  }

  subscribeToChanges(listener: ChangeListener): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Returns the record's id. Given the `id` of a deleted record, it restores that record. */
  async createRecord<Name extends EntityName>(
    entity: Name,
    fields: ClientFieldsOf<Name>,
    id: string = createUuid(),
  ): Promise<string> {
    if (!isCompletePatch(entity, fields)) {
      throw new Error(`fields is incomplete for a new ${entity}`);
    }
    await this.enqueueMutation(async () =>
      createDraft(entity, { id, version: 0 }, 'upsert', fields),
    );
    return id;
  }

  /** Sends the `fields` that differ from `record`, the copy that the archer was editing. */
  async updateRecord<Name extends EntityName>(
    entity: Name,
    record: RecordOf<Name>,
    fields: Partial<ClientFieldsOf<Name>>,
  ): Promise<void> {
    const changedFields = pickBy(
      fields as Fields,
      (value, name) => !isEqual(value, record[name as keyof typeof record]),
    );
    if (Object.keys(changedFields).length === 0) return;
    await this.enqueueMutation(async () =>
      createDraft(entity, record, 'upsert', changedFields),
    );
  }

  deleteRecord(
    entity: EntityName,
    record: RecordIdentity,
    fields: Fields = {},
  ): Promise<void> {
    return this.enqueueMutation(async () =>
      createDraft(entity, record, 'delete', fields),
    );
  }

  /**
   * Calls `buildDraft` while no other write runs, so that it reads current records,
   * and saves the mutation that it returns.
   */
  enqueueMutation(
    buildDraft: (records: RecordReader) => Promise<MutationDraft | null>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const draft = await buildDraft(this.view);
      if (!draft) return;
      const { entity, operation } = draft;
      const fields =
        operation === 'delete'
          ? draft.fields
          : parsePatch(entity, draft.fields);
      const mutation = { ...draft, id: createUuid(), fields };

      if (operation === 'delete') {
        await this.removeEntries(
          entry =>
            isRejectedDelete(entry) &&
            getRecordKey(entry.mutation) === getRecordKey(mutation),
        );
      }
      await this.outbox.appendMutation(mutation);
      await this.view.applyMutations([mutation]);
      this.state.setState({ pendingCount: this.outbox.entries.length });
      this.notifyListeners([mutation]);
    });
  }

  discardMutation(mutationId: string): Promise<void> {
    return this.runExclusively(() =>
      this.removeEntries(entry => entry.mutation.id === mutationId),
    );
  }

  /** Stores a page, its cursor and the mutation results in one atomic write. Calls must not overlap. */
  async applySyncResponse(
    requestCursor: string | null,
    response: SyncResponse,
    nowMs: number,
  ): Promise<void> {
    const { changes, latestChanges = [], cursor, results } = response;
    const isUnchanged =
      cursor === requestCursor &&
      this.state.getState().downloadedRoundCount === null &&
      results.length === 0 &&
      !this.outbox.entries.some(entry => entry.isAcknowledged);
    if (isUnchanged) return;

    // Staging reads only confirmed values, so a tap does not have to wait for it.
    const writePage = await this.confirmedStorage.stagePage(
      requestCursor,
      response,
    );
    if (!writePage) return;
    await this.runExclusively(async () => {
      const { entries } = this.outbox;
      await this.outbox.replaceEntries(
        applyResults(entries, response, nowMs),
        writePage,
      );
      if (!response.hasMore)
        this.state.setState({ isRepairing: this.confirmedStorage.isCorrupt });
      await this.rebuildView(cursor);
      this.notifyListeners([
        ...changes,
        ...latestChanges,
        ...entries.map(entry => entry.mutation),
      ]);
    });
  }

  /** Makes the next sync pull every record again. */
  resetCursor(): Promise<void> {
    return this.runExclusively(async () => {
      await this.confirmedStorage.removeCursor();
      this.state.setState({ cursor: null });
    });
  }

  private async removeEntries(isRemoved: (entry: OutboxEntry) => boolean) {
    const removedEntries = this.outbox.entries.filter(isRemoved);
    if (removedEntries.length === 0) return;
    await this.outbox.replaceEntries(
      this.outbox.entries.filter(entry => !isRemoved(entry)),
      values => this.storage.writeValues(values),
    );
    await this.rebuildView(this.state.getState().cursor);
    this.notifyListeners(removedEntries.map(entry => entry.mutation));
  }

  private async rebuildView(cursor: string | null): Promise<void> {
    const { entries } = this.outbox;
    const view = new RecordView(this.confirmedStorage);
    await view.applyMutations(
      entries
        .filter(entry => !isRejectedDelete(entry))
        .map(entry => entry.mutation),
    );
    const downloadedRoundCount =
      await this.confirmedStorage.readDownloadedRoundCount();
    this.view = view;
    this.state.setState({
      cursor: this.confirmedStorage.isCorrupt ? null : cursor,
      downloadedRoundCount,
      pendingCount: entries.length,
      rejectedEntries: entries.filter(isPermanentlyRejected),
    });
  }

  private notifyListeners(changes: readonly { entity: EntityName }[]): void {
    const entities = new Set(changes.map(change => change.entity));
    // A round's tally is derived from its ends.
    if (entities.has('end')) entities.add('round');
    for (const listener of this.changeListeners) listener(entities);
  }
}

export function createDraft(
  entity: EntityName,
  { id, version }: RecordIdentity,
  operation: Mutation['operation'],
  fields: Fields,
): MutationDraft {
  return { entity, recordId: id, operation, baseVersion: version, fields };
}
