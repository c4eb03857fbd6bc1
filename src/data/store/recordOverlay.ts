import { memoize } from 'es-toolkit';
import {
  getPartition,
  type EntityName,
  type SyncedRecord,
} from '../../../core/protocol/entities/registry';

/** The records of one entity that pending mutations changed, indexed by id and by partition. */
export class RecordOverlay {
  private readonly entity: EntityName;
  private readonly recordsById = new Map<string, SyncedRecord | null>();
  private readonly getPartitionRecords = memoize<
    (partition: string | null) => Map<string, SyncedRecord>
  >(() => new Map());

  constructor(entity: EntityName) {
    this.entity = entity;
  }

  /** By id; null marks a deleted record. */
  get records(): ReadonlyMap<string, SyncedRecord | null> {
    return this.recordsById;
  }

  listRecords(partition: string | null): SyncedRecord[] {
    return [...this.getPartitionRecords(partition).values()];
  }

  setRecord(id: string, record: SyncedRecord | null): void {
    const previous = this.recordsById.get(id);
    if (previous)
      this.getPartitionRecords(getPartition(this.entity, previous)).delete(id);
    if (record)
      this.getPartitionRecords(getPartition(this.entity, record)).set(
        id,
        record,
      );
    this.recordsById.set(id, record);
  }
}
