import { isEqual } from 'es-toolkit';
import type { Round } from '../../../core/protocol/entities/round';
import {
  rankScores,
  toRankedScore,
  type RankedScore,
} from '../../../core/statistics';
import type { ValueReader } from '../storage/cachedStorage';
import type { WriteBatch } from '../storage/writeBatch';
import { readCollection, readMonths } from './confirmedRecords';
import type { ChangedRounds } from './homeSummary';

const STORAGE_KEY = 'bestScores';
/** A personal best is announced from the best score and the next. */
const REQUIRED_SCORE_COUNT = 2;
/** The surplus absorbs unsynced edits and deletes. */
const STORED_SCORE_COUNT = 5;

/** The highest scores by format key, best first. Its size does not depend on the history's. */
export type BestScores = Record<string, RankedScore[]>;

function listScores(records: Iterable<unknown>): RankedScore[] {
  return [...records].flatMap(record =>
    record ? (toRankedScore(record as Round) ?? []) : [],
  );
}

async function readHistoryScores(reader: ValueReader): Promise<RankedScore[]> {
  const months = await readMonths(reader, 'round');
  const collections = await Promise.all(
    months.map(month => readCollection(reader, 'round', month)),
  );
  return listScores(collections.flatMap(Object.values));
}

/**
 * The stored scores with `changedRounds` applied on top; the first `requiredCount` of each
 * format are exact. The history is read only if the changes leave a full ranking with
 * fewer than that, since an unlisted round may then belong in it.
 */
export async function readBestScores(
  reader: ValueReader,
  changedRounds: ChangedRounds,
  requiredCount = REQUIRED_SCORE_COUNT,
): Promise<BestScores> {
  const rankings = Object.values(
    (await reader.readValue<BestScores>(STORAGE_KEY)) ?? {},
  );
  const isCurrent = (score: RankedScore) =>
    !changedRounds.has(score.id) ||
    isEqual(listScores([changedRounds.get(score.id)]), [score]);
  const needsHistory = rankings.some(
    ranking =>
      ranking.length === STORED_SCORE_COUNT &&
      ranking.filter(isCurrent).length < requiredCount,
  );
  const scores = needsHistory
    ? await readHistoryScores(reader)
    : rankings.flat();
  return rankScores(
    [
      ...scores.filter(score => !changedRounds.has(score.id)),
      ...listScores(changedRounds.values()),
    ],
    requiredCount,
  );
}

/** Call after `changedRounds` are staged in `batch`. */
export async function stageBestScores(
  batch: WriteBatch,
  changedRounds: ChangedRounds,
): Promise<void> {
  batch.stageValue(
    STORAGE_KEY,
    await readBestScores(batch, changedRounds, STORED_SCORE_COUNT),
  );
}
