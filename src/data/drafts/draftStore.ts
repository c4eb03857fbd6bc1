import { limitAsync, omit, zipObject } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from '../storage/jsonStorage';
import { DRAFT_KINDS, type DraftKind, type DraftsByKind } from './draftKinds';

type DraftState = { [Kind in DraftKind]: Record<string, DraftsByKind[Kind]> };

const getStorageKey = (kind: DraftKind) => `drafts:${kind}`;

/** Unfinished input that survives a restart. It stays on this phone, and is read from memory. */
export class DraftStore {
  readonly state: StoreApi<DraftState>;
  private readonly storage: JsonStorage;
  private readonly writeDrafts = limitAsync(
    (kind: DraftKind) =>
      this.storage.writeValue(getStorageKey(kind), this.state.getState()[kind]),
    1,
  );

  private constructor(storage: JsonStorage, initialState: DraftState) {
    this.storage = storage;
    this.state = createStore(() => initialState);
  }

  static async openStore(storage: JsonStorage): Promise<DraftStore> {
    const values = await storage.readValues(DRAFT_KINDS.map(getStorageKey));
    const state = zipObject(
      DRAFT_KINDS,
      values.map(value => value ?? {}),
    );
    return new DraftStore(storage, state as DraftState);
  }

  getDraft<Kind extends DraftKind>(
    kind: Kind,
    id: string,
  ): DraftsByKind[Kind] | null {
    return this.state.getState()[kind][id] ?? null;
  }

  /** A null `draft` removes it. `state` changes synchronously, even if the write then fails. */
  async setDraft<Kind extends DraftKind>(
    kind: Kind,
    id: string,
    draft: DraftsByKind[Kind] | null,
  ): Promise<void> {
    if (draft === this.getDraft(kind, id)) return;
    const current: Record<string, unknown> = this.state.getState()[kind];
    const drafts = draft ? { ...current, [id]: draft } : omit(current, [id]);
    this.state.setState({ [kind]: drafts });
    await this.writeDrafts(kind);
  }
}
