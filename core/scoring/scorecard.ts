import { sumBy } from 'es-toolkit';
import {
  compareByIndexAndId,
  type Arrow,
  type End,
} from '../protocol/entities/end';
import { MAX_END_COUNT, type Stage } from '../protocol/entities/round';
import type { ArrowValue } from './scoringSystems';

export type ScoredEnd = Pick<End, 'id' | 'index' | 'arrows'>;

export interface ScorecardRow {
  /** Null for the next end to shoot, which has no record until its first arrow. */
  endId: string | null;
  endIndex: number;
  /** The 1-based position on the scorecard. */
  endNumber: number;
  stage: Stage;
  stageIndex: number;
  arrows: readonly Arrow[];
  total: number;
  runningTotal: number;
  /** Whether the end has too many arrows, or is a surplus end of its stage. */
  isOverfull: boolean;
}

export interface Scorecard {
  rows: ScorecardRow[];
  /** The row that takes the next arrow, or null when the round is full. */
  nextRow: ScorecardRow | null;
}

export function sumArrowValues(arrows: readonly ArrowValue[]): number {
  return sumBy(arrows, arrow => arrow.value);
}

/** The lowest index from `firstIndex` upward that none of `items` has. */
export function findUnusedIndex(
  items: readonly { index: number }[],
  firstIndex = 0,
): number {
  const usedIndexes = new Set(items.map(item => item.index));
  let index = firstIndex;
  while (usedIndexes.has(index)) index += 1;
  return index;
}

/**
 * Orders `ends` into rows and assigns each to its stage by index. Ends that share an
 * index are all kept, and a gap left by a removed end is the next one to be filled.
 */
export function buildScorecard(
  stages: readonly Stage[],
  ends: readonly ScoredEnd[],
): Scorecard {
  const rows: ScorecardRow[] = [];
  const hasFreeSlot = (row: ScorecardRow) =>
    row.arrows.length < row.stage.arrowsPerEnd && !row.isOverfull;
  let firstIndex = 0;
  let runningTotal = 0;

  stages.forEach((stage, stageIndex) => {
    const endCount = stage.endCount ?? MAX_END_COUNT;
    const indexLimit =
      stageIndex === stages.length - 1 ? Infinity : firstIndex + endCount;
    const stageEnds: (Omit<ScoredEnd, 'id'> & { id: string | null })[] = ends
      .filter(end => end.index >= firstIndex && end.index < indexLimit)
      .sort(compareByIndexAndId);

    const needsNewEnd =
      stageEnds.length < endCount &&
      !rows.some(hasFreeSlot) &&
      stageEnds.every(end => end.arrows.length >= stage.arrowsPerEnd);
    if (needsNewEnd) {
      const index = findUnusedIndex(stageEnds, firstIndex);
      const position = stageEnds.filter(end => end.index < index).length;
      stageEnds.splice(position, 0, { id: null, index, arrows: [] });
    }

    stageEnds.forEach(({ id, index, arrows }, position) => {
      const total = sumArrowValues(arrows);
      runningTotal += total;
      rows.push({
        endId: id,
        endIndex: index,
        endNumber: rows.length + 1,
        stage,
        stageIndex,
        arrows,
        total,
        runningTotal,
        isOverfull: arrows.length > stage.arrowsPerEnd || position >= endCount,
      });
    });
    firstIndex += endCount;
  });

  return { rows, nextRow: rows.find(hasFreeSlot) ?? null };
}
