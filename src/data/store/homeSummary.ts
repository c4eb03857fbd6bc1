import { partition } from 'es-toolkit';
import type { SyncedRecord } from '../../../core/protocol/entities/registry';
import {
  RECENT_ROUND_COUNT,
  type Round,
} from '../../../core/protocol/entities/round';
import { compareNewestFirst } from '../../../core/scoring';
import type { ValueReader } from '../storage/cachedStorage';
import type { WriteBatch } from '../storage/writeBatch';
import { readCollection, readMonths } from './confirmedRecords';

const STORAGE_KEY = 'homeSummary';

/** The rounds that Home shows, newest first. Its size does not depend on the history's. */
export interface HomeSummary {
  openRounds: Round[];
  /** The latest closed rounds. */
  recentRounds: Round[];
}

/** Rounds by id; null marks a deleted one. */
export type ChangedRounds = ReadonlyMap<string, SyncedRecord | null>;

function summarizeRounds(
  records: (Round | SyncedRecord | null)[],
): HomeSummary {
  const rounds = records.filter(record => record !== null) as Round[];
  const [openRounds, closedRounds] = partition(
    rounds.sort(compareNewestFirst),
    round => round.status === 'inProgress',
  );
  return {
    openRounds,
    recentRounds: closedRounds.slice(0, RECENT_ROUND_COUNT),
  };
}

/** The stored summary with `changedRounds` applied on top. */
export async function readHomeSummary(
  reader: ValueReader,
  changedRounds: ChangedRounds,
): Promise<HomeSummary> {
  const stored = await reader.readValue<HomeSummary>(STORAGE_KEY);
  const storedRounds = stored
    ? [...stored.openRounds, ...stored.recentRounds]
    : [];
  return summarizeRounds([
    ...storedRounds.filter(round => !changedRounds.has(round.id)),
    ...changedRounds.values(),
  ]);
}

/** Call after `changedRounds` are staged in `batch`. */
export async function stageHomeSummary(
  batch: WriteBatch,
  changedRounds: ChangedRounds,
): Promise<void> {
  const { openRounds } = await readHomeSummary(batch, changedRounds);
  let recentRounds: Round[] = [];
  for (const month of await readMonths(batch, 'round')) {
    if (recentRounds.length === RECENT_ROUND_COUNT) break;
    const monthRounds = Object.values(
      await readCollection(batch, 'round', month),
    );
    ({ recentRounds } = summarizeRounds([...recentRounds, ...monthRounds]));
  }
  batch.stageValue(STORAGE_KEY, { openRounds, recentRounds });
}
