import { memoize, union } from 'es-toolkit';
import { applyPatch } from '../../../core/protocol/entities/applyPatch';
import {
  getEntityDefinition,
  getPartition,
  type EntityName,
  type RecordOf,
} from '../../../core/protocol/entities/registry';
import type { Mutation } from '../../../core/protocol/sync';
import { tallyRound } from '../../../core/scoring';
import type { ValueReader } from '../storage/cachedStorage';
import { readBestScores, type BestScores } from './bestScores';
import { readCollection, readMonths, readRecord } from './confirmedRecords';
import { readHomeSummary, type HomeSummary } from './homeSummary';
import { RecordOverlay } from './recordOverlay';

/** The confirmed records with pending mutations applied on top: what screens show. */
export class RecordView {
  private readonly reader: ValueReader;
  private readonly getOverlay = memoize(
    (entity: EntityName) => new RecordOverlay(entity),
  );

  constructor(reader: ValueReader) {
    this.reader = reader;
  }

  /** `parentId` is required for an entity that is partitioned by parent. */
  async getRecord<Name extends EntityName>(
    entity: Name,
    id: string,
    parentId: string | null = null,
  ): Promise<RecordOf<Name> | null> {
    const { records } = this.getOverlay(entity);
    const record = records.has(id)
      ? records.get(id)
      : await readRecord(this.reader, entity, id, parentId);
    return record as RecordOf<Name> | null;
  }

  /** The records of one partition (a month or a parent id), in no particular order. */
  async listRecords<Name extends EntityName>(
    entity: Name,
    partition: string | null = null,
  ): Promise<RecordOf<Name>[]> {
    const collection = await readCollection(this.reader, entity, partition);
    const overlay = this.getOverlay(entity);
    const { isEmpty } = getEntityDefinition(entity);
    return [
      ...Object.values(collection).filter(
        record => !overlay.records.has(record.id),
      ),
      ...overlay.listRecords(partition).filter(record => !isEmpty?.(record)),
    ] as RecordOf<Name>[];
  }

  /** The partitions of a monthly entity, newest first. A month may be empty. */
  async listMonths(entity: EntityName): Promise<string[]> {
    const pendingMonths = [...this.getOverlay(entity).records.values()].flatMap(
      record => (record && getPartition(entity, record)) ?? [],
    );
    const confirmedMonths = await readMonths(this.reader, entity);
    return union(confirmedMonths, pendingMonths).sort().reverse();
  }

  /** The records of a monthly entity from the month of `startDate` on; by default, all. */
  async listRecordsSince<Name extends EntityName>(
    entity: Name,
    startDate = '',
  ): Promise<RecordOf<Name>[]> {
    const months = await this.listMonths(entity);
    const recordsByMonth = await Promise.all(
      months
        .filter(month => month >= startDate.slice(0, month.length))
        .map(month => this.listRecords(entity, month)),
    );
    return recordsByMonth.flat();
  }

  /** Reads whole months, newest first, until there are at least `minCount` records. */
  async listLatestRecords<Name extends EntityName>(
    entity: Name,
    minCount: number,
  ): Promise<{ records: RecordOf<Name>[]; hasMore: boolean }> {
    const records: RecordOf<Name>[] = [];
    for (const month of await this.listMonths(entity)) {
      if (records.length >= minCount) return { records, hasMore: true };
      records.push(...(await this.listRecords(entity, month)));
    }
    return { records, hasMore: false };
  }

  getHomeSummary(): Promise<HomeSummary> {
    return readHomeSummary(this.reader, this.getOverlay('round').records);
  }

  getBestScores(): Promise<BestScores> {
    return readBestScores(this.reader, this.getOverlay('round').records);
  }

  async applyMutations(mutations: readonly Mutation[]): Promise<void> {
    const touchedRoundIds = new Set<string>();
    for (const { entity, recordId, operation, fields } of mutations) {
      const parentId = getPartition(entity, fields);
      const current = await this.getRecord(entity, recordId, parentId);
      this.getOverlay(entity).setRecord(
        recordId,
        operation === 'delete'
          ? null
          : applyPatch(entity, recordId, current && { ...current }, fields),
      );
      if (entity === 'round') touchedRoundIds.add(recordId);
      if (entity === 'end') touchedRoundIds.add(String(fields.roundId));
    }

    for (const roundId of touchedRoundIds) {
      const round = await this.getRecord('round', roundId);
      if (!round) continue;
      const tally = tallyRound(
        round.stages,
        await this.listRecords('end', roundId),
      );
      this.getOverlay('round').setRecord(roundId, { ...round, ...tally });
    }
  }
}

export type RecordReader = Omit<RecordView, 'applyMutations'>;
