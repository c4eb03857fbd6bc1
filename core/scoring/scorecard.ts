import { groupBy, maxBy, sumBy } from 'es-toolkit';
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
  endNumber: number;
  /** The row's index in `rows`. It differs from `endIndex` after a gap or a duplicate. */
  rowIndex: number;
  stage: Stage;
  stageIndex: number;
  arrows: readonly Arrow[];
  total: number;
  runningTotal: number;
  /** Set if another end has the same index. `freeEndIndex` is where this one could move. */
  duplicate: { freeEndIndex: number | null } | null;
  /** Whether the end has too many arrows, or is a duplicate or surplus end. */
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
function findUnusedIndex(
  items: readonly { index: number }[],
  firstIndex: number,
): number {
  const usedIndexes = new Set(items.map(item => item.index));
  let index = firstIndex;
  while (usedIndexes.has(index)) index += 1;
  return index;
}

type StageEnd = Omit<ScoredEnd, 'id'> & { id: string | null };

/** The fullest end at the first index that has no full end, or else a new end at `freeIndex`. */
function findOpenEnd(
  endGroups: ScoredEnd[][],
  arrowsPerEnd: number,
  freeIndex: number | null,
): StageEnd | null {
  const unfinishedEnd = endGroups
    .map(group => maxBy(group, end => end.arrows.length))
    .find(end => end && end.arrows.length < arrowsPerEnd);
  if (unfinishedEnd) return unfinishedEnd;
  return freeIndex === null ? null : { id: null, index: freeIndex, arrows: [] };
}

/**
 * Orders `ends` into rows and assigns each to its stage by index. Ends that share an
 * index are all kept and flagged, and a gap left by a removed end is filled first.
 */
export function buildScorecard(
  stages: readonly Stage[],
  ends: readonly ScoredEnd[],
): Scorecard {
  const rows: ScorecardRow[] = [];
  let nextRow: ScorecardRow | null = null;
  let firstIndex = 0;
  let runningTotal = 0;

  stages.forEach((stage, stageIndex) => {
    const indexLimit = firstIndex + (stage.endCount ?? MAX_END_COUNT);
    const isLastStage = stageIndex === stages.length - 1;
    const scoredEnds = ends
      .filter(
        ({ index }) =>
          index >= firstIndex && (isLastStage || index < indexLimit),
      )
      .sort(compareByIndexAndId);
    const endsByIndex = groupBy(scoredEnds, end => end.index);
    const unusedIndex = findUnusedIndex(scoredEnds, firstIndex);
    const freeEndIndex = unusedIndex < indexLimit ? unusedIndex : null;

    const stageEnds: StageEnd[] = scoredEnds;
    const openEnd = nextRow
      ? null
      : findOpenEnd(
          Object.values(endsByIndex),
          stage.arrowsPerEnd,
          freeEndIndex,
        );
    if (openEnd?.id === null) {
      stageEnds.splice(
        stageEnds.filter(end => end.index < openEnd.index).length,
        0,
        openEnd,
      );
    }

    for (const end of stageEnds) {
      const { id, index, arrows } = end;
      const total = sumArrowValues(arrows);
      const isDuplicate = (endsByIndex[index]?.length ?? 0) > 1;
      runningTotal += total;
      const row = {
        endId: id,
        endIndex: index,
        endNumber: index + 1,
        rowIndex: rows.length,
        stage,
        stageIndex,
        arrows,
        total,
        runningTotal,
        duplicate: isDuplicate ? { freeEndIndex } : null,
        isOverfull:
          isDuplicate ||
          arrows.length > stage.arrowsPerEnd ||
          index >= indexLimit,
      };
      rows.push(row);
      if (end === openEnd) nextRow = row;
    }
    firstIndex = indexLimit;
  });

  return { rows, nextRow };
}
