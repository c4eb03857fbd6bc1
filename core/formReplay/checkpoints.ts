import { minBy } from 'es-toolkit';
import {
  CHECKPOINTS,
  type Checkpoint,
  type CheckpointScores,
  type FormNote,
} from '../formAnalysis';

const MIN_GOOD_SCORE = 70;

export function isWeakScore(score: number | null): boolean {
  return score !== null && score < MIN_GOOD_SCORE;
}

/** The checkpoints whose score lacks some of their measures. */
export function listPartialCheckpoints(
  notes: readonly FormNote[],
): Checkpoint[] {
  return notes
    .filter(note => note.kind === 'partlyVisible')
    .map(note => note.checkpoint);
}

export function isSnapShotNote(note: FormNote): boolean {
  return note.kind === 'notVisible' && note.cause === 'noHold';
}

/** The checkpoints that have no score because no shot has a hold. */
export function listSnapShotCheckpoints(
  notes: readonly FormNote[],
): Checkpoint[] {
  return notes.filter(isSnapShotNote).map(note => note.checkpoint);
}

/** The weak checkpoint with the lowest score; on a tie, the earliest in the shot. */
export function findPriority(scores: CheckpointScores): Checkpoint | null {
  const weakCheckpoints = CHECKPOINTS.filter(name => isWeakScore(scores[name]));
  return minBy(weakCheckpoints, name => scores[name] ?? 0) ?? null;
}
