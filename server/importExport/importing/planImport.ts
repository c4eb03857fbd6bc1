import { sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Fields } from '../../../core/protocol/entities/defineEntity';
import {
  ENTITY_NAMES,
  getEntityDefinition,
  type EntityName,
} from '../../../core/protocol/entities/registry';
import type { RoundFields } from '../../../core/protocol/entities/round';
import { sumArrowValues } from '../../../core/scoring';
import type { Queryable } from '../../db/database';
import { rounds } from '../../db/schema/rounds';
import { getEntityStorage } from '../../sync/entities';
import { isLiveRecordOf } from '../../sync/liveRecords';
import type {
  FileContent,
  ParsedRecord,
  ParsedRound,
} from '../parsing/parsedFile';
import { selectSetupNames } from '../setupNames';

/** An account has one record of these entities, which an import must not displace. */
const SINGLETON_ENTITIES: EntityName[] = ['plan'];

export interface NewRecord {
  entity: EntityName;
  id: string;
  fields: Fields;
}

export type NewRound = ParsedRound & { id: string };

/** What a file adds to an account, under the account's own ids. */
export interface ImportPlan {
  rounds: NewRound[];
  /** In registry order. */
  records: NewRecord[];
}

/** Equal for copies of one round that arrived by different routes, and so have different ids. */
function getRoundFingerprint(
  { startedAt, stages }: Pick<RoundFields, 'startedAt' | 'stages'>,
  endTotals: number[],
): string {
  return [startedAt, stages[0].distanceM, ...endTotals].join();
}

class ImportPlanner {
  readonly plan: ImportPlan = { rounds: [], records: [] };
  private readonly database: Queryable;
  private readonly accountId: string;
  private readonly file: FileContent;
  private readonly idsBySourceId = new Map<unknown, string>();

  constructor(database: Queryable, accountId: string, file: FileContent) {
    this.database = database;
    this.accountId = accountId;
    this.file = file;
  }

  async planRecords(entity: EntityName, records: ParsedRecord[]) {
    const { deriveId } = getEntityDefinition(entity);
    const liveIds = await this.indexLiveIds(entity);
    if (SINGLETON_ENTITIES.includes(entity) && liveIds.size > 0) return;
    for (const { sourceId, fields: sourceFields } of records) {
      const fields = this.remapReferences(sourceFields);
      const id =
        deriveId?.(fields, this.accountId) ??
        liveIds.get(sourceId) ??
        createNameBasedUuid(sourceId, this.accountId);
      this.idsBySourceId.set(sourceId, id);
      if (!liveIds.has(id)) this.plan.records.push({ entity, id, fields });
      liveIds.set(id, id);
    }
  }

  async planRounds() {
    const liveIds = await this.indexLiveIds('round');
    const idsByFingerprint = await this.indexRoundFingerprints();
    const setupIdsByName = await this.indexSetupNames();
    for (const round of this.file.rounds) {
      const id = createNameBasedUuid(round.sourceId, this.accountId);
      const endTotals = round.ends.map(end => sumArrowValues(end.arrows));
      const existingId =
        liveIds.get(round.sourceId) ??
        liveIds.get(id) ??
        idsByFingerprint.get(getRoundFingerprint(round.fields, endTotals));
      this.idsBySourceId.set(round.sourceId, existingId ?? id);
      if (existingId) continue;
      const fields = this.remapReferences(round.fields) as RoundFields;
      fields.setupId ??=
        setupIdsByName.get(round.setupName?.toLowerCase() ?? '') ?? null;
      this.plan.rounds.push({ ...round, id, fields });
    }
  }

  /** Any `…Id` field that holds the source id of an earlier record refers to that record. */
  private remapReferences(fields: Fields): Fields {
    return mapValues(
      fields,
      (value, field) =>
        (field.endsWith('Id') && this.idsBySourceId.get(value)) || value,
    );
  }

  /**
   * The ids of the live records, each keyed by itself and by the id that the record
   * would have received had the export's account imported it.
   */
  private async indexLiveIds(entity: EntityName) {
    const { table } = getEntityStorage(entity);
    const { sourceAccountId } = this.file;
    const rows = await this.database
      .select({ id: sql<string>`${table.id}` })
      .from(table)
      .where(isLiveRecordOf(table, this.accountId));
    const liveIds = new Map<string, string>();
    for (const { id } of rows) {
      liveIds.set(id, id);
      if (sourceAccountId && sourceAccountId !== this.accountId)
        liveIds.set(createNameBasedUuid(id, sourceAccountId), id);
    }
    return liveIds;
  }

  private async indexRoundFingerprints() {
    const { id, startedAt, stages, stageTallies } = rounds;
    const rows = await this.database
      .select({ id, startedAt, stages, stageTallies })
      .from(rounds)
      .where(isLiveRecordOf(rounds, this.accountId));
    return new Map(
      rows.map(round => {
        const endTotals = round.stageTallies.flatMap(tally => tally.endTotals);
        return [getRoundFingerprint(round, endTotals), round.id];
      }),
    );
  }

  private async indexSetupNames() {
    const rows = await selectSetupNames(this.database, this.accountId);
    return new Map(rows.map(({ id, name }) => [name.toLowerCase(), id]));
  }
}

/** Leaves out what the account already holds. A deleted record counts as absent. */
export async function planImport(
  database: Queryable,
  accountId: string,
  file: FileContent,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(database, accountId, file);
  const recordsByEntity = groupBy(file.records, record => record.entity);
  for (const entity of ENTITY_NAMES) {
    if (entity === 'round') await planner.planRounds();
    else if (entity in recordsByEntity)
      await planner.planRecords(entity, recordsByEntity[entity]);
  }
  return planner.plan;
}
