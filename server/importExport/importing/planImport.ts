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
import { sumArrowValues, tallyRound } from '../../../core/scoring';
import type { Queryable } from '../../db/database';
import type { ImportRow } from '../../db/schema/imports';
import { rounds } from '../../db/schema/rounds';
import { getEntityStorage } from '../../sync/entities';
import { isLiveRecordOf } from '../../sync/liveRecords';
import type {
  FileContent,
  ParsedRecord,
  ParsedRound,
} from '../parsing/parsedFile';
import { createSetupFinder } from '../setupQueries';
import { createSimilarRoundFinder } from './similarRounds';

/** An account has one record of these entities, which an import must not displace. */
const SINGLETON_ENTITIES: EntityName[] = ['plan'];

interface NewRecord {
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
  /** Left out, because each may be a correction of a stored round. */
  similarRounds: { round: NewRound; storedTotal: number }[];
}

/** Equal for copies of one round that arrived by different routes, and so have different ids. */
function getRoundFingerprint(
  { startedAt, stages }: Pick<RoundFields, 'startedAt' | 'stages'>,
  endTotals: number[],
): string {
  return [startedAt, stages[0].distanceM, ...endTotals].join();
}

function listStoredRounds(database: Queryable, accountId: string) {
  const { id, startedAt, stages, total, arrowCount, stageTallies } = rounds;
  return database
    .select({ id, startedAt, stages, total, arrowCount, stageTallies })
    .from(rounds)
    .where(isLiveRecordOf(rounds, accountId));
}

type StoredRound = Awaited<ReturnType<typeof listStoredRounds>>[number];

/** A tally reads no id, so none is derived for it. */
function tallyNewRound({ id, fields: { startedAt, stages }, ends }: NewRound) {
  const scoredEnds = ends.map(end => ({
    ...end,
    id,
    arrows: end.arrows.map((arrow, index) => ({ ...arrow, id, index })),
  }));
  return { startedAt, ...tallyRound(stages, scoredEnds) };
}

class ImportPlanner {
  readonly plan: ImportPlan = { rounds: [], records: [], similarRounds: [] };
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

  async planRounds(skipsSimilarRounds: boolean) {
    const storedRounds = await listStoredRounds(this.database, this.accountId);
    const newRounds = await this.selectNewRounds(storedRounds);
    const matchedIds = new Set(this.idsBySourceId.values());
    const findSimilarRound = createSimilarRoundFinder(
      storedRounds.filter(
        ({ id, arrowCount }) => arrowCount > 0 && !matchedIds.has(id),
      ),
    );
    const findSetup = await createSetupFinder(this.database, this.accountId);
    for (const round of newRounds) {
      const similarRound =
        skipsSimilarRounds &&
        storedRounds.length > 0 &&
        findSimilarRound(tallyNewRound(round));
      if (similarRound) {
        this.plan.similarRounds.push({
          round,
          storedTotal: similarRound.total,
        });
        continue;
      }
      const fields = this.remapReferences(round.fields) as RoundFields;
      fields.setupId ??= findSetup(round.setupName)?.id ?? null;
      this.plan.rounds.push({ ...round, fields });
    }
  }

  /** Gives each round of the file its id, and returns those that the account has no copy of. */
  private async selectNewRounds(storedRounds: StoredRound[]) {
    const liveIds = await this.indexLiveIds('round');
    const idsByFingerprint = new Map(
      storedRounds.map(round => {
        const endTotals = round.stageTallies.flatMap(tally => tally.endTotals);
        return [getRoundFingerprint(round, endTotals), round.id];
      }),
    );
    return this.file.rounds.flatMap(round => {
      const id = createNameBasedUuid(round.sourceId, this.accountId);
      const endTotals = round.ends.map(end => sumArrowValues(end.arrows));
      const existingId =
        liveIds.get(round.sourceId) ??
        liveIds.get(id) ??
        idsByFingerprint.get(getRoundFingerprint(round.fields, endTotals));
      this.idsBySourceId.set(round.sourceId, existingId ?? id);
      return existingId ? [] : { ...round, id };
    });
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
}

/** Leaves out what the account already holds. A deleted record counts as absent. */
export async function planImport(
  database: Queryable,
  { ownerId, choices }: ImportRow,
  file: FileContent,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(database, ownerId, file);
  // An export identifies its rounds by id.
  const skipsSimilarRounds =
    file.format !== 'nockline' && !choices.addsSimilarRounds;
  const recordsByEntity = groupBy(file.records, record => record.entity);
  for (const entity of ENTITY_NAMES) {
    if (entity === 'round') await planner.planRounds(skipsSimilarRounds);
    else if (entity in recordsByEntity)
      await planner.planRecords(entity, recordsByEntity[entity]);
  }
  return planner.plan;
}
