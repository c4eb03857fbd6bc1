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
/** More than the two that a personal best needs, so that unsynced deletes leave enough. */
const SCORES_PER_FORMAT = 5;

/** The highest scores by format key, best first. Its size does not depend on the history's. */
export type BestScores = Record<string, RankedScore[]>;

async function readStoredScores(reader: ValueReader): Promise<RankedScore[]> {
  const stored = await reader.readValue<BestScores>(STORAGE_KEY);
  return Object.values(stored ?? {}).flat();
}

function listScores(records: Iterable<unknown>): RankedScore[] {
  return [...records].flatMap(record =>
    record ? (toRankedScore(record as Round) ?? []) : [],
  );
}

/** The stored scores with `changedRounds` applied on top. */
export async function readBestScores(
  reader: ValueReader,
  changedRounds: ChangedRounds,
): Promise<BestScores> {
  const storedScores = await readStoredScores(reader);
  return rankScores(
    [
      ...storedScores.filter(score => !changedRounds.has(score.id)),
      ...listScores(changedRounds.values()),
    ],
    SCORES_PER_FORMAT,
  );
}

async function rebuildBestScores(reader: ValueReader): Promise<BestScores> {
  const months = await readMonths(reader, 'round');
  const collections = await Promise.all(
    months.map(month => readCollection(reader, 'round', month)),
  );
  return rankScores(
    listScores(collections.flatMap(Object.values)),
    SCORES_PER_FORMAT,
  );
}

/**
 * Call after `changedRounds` are staged in `batch`. The history is read only when a
 * stored score was edited or deleted, since an unlisted round may then take its rank.
 */
export async function stageBestScores(
  batch: WriteBatch,
  changedRounds: ChangedRounds,
): Promise<void> {
  const isStale = (await readStoredScores(batch)).some(
    score =>
      changedRounds.has(score.id) &&
      !isEqual(listScores([changedRounds.get(score.id)]), [score]),
  );
  batch.stageValue(
    STORAGE_KEY,
    isStale
      ? await rebuildBestScores(batch)
      : await readBestScores(batch, changedRounds),
  );
}
