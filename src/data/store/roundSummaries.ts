import type { Change } from '../../../core/protocol/sync';
import type { WriteBatch } from '../storage/writeBatch';
import { stageBestScores } from './bestScores';
import { stageHomeSummary } from './homeSummary';

/** Updates the values derived from rounds. Call after `changes` are staged in `batch`. */
export async function stageRoundSummaries(
  batch: WriteBatch,
  changes: readonly Change[],
): Promise<void> {
  const changedRounds = new Map(
    changes
      .filter(change => change.entity === 'round')
      .map(change => [change.recordId, change.record]),
  );
  if (changedRounds.size === 0) return;
  await stageHomeSummary(batch, changedRounds);
  await stageBestScores(batch, changedRounds);
}
