import { groupBy, mapValues } from 'es-toolkit';
import type { Round } from '../protocol/entities/round';
import {
  compareNewestFirst,
  getFormatKey,
  getRoundCompletion,
} from '../scoring';

export interface RankedScore extends Pick<
  Round,
  'id' | 'startedAt' | 'total' | 'xCount'
> {
  formatKey: string;
}

/** Null for a round that cannot be a personal best: one not complete, or open practice. */
export function toRankedScore(round: Round): RankedScore | null {
  const { id, startedAt, total, xCount, stages } = round;
  return getRoundCompletion(round) === 'complete' && stages[0].endCount !== null
    ? { id, startedAt, total, xCount, formatKey: getFormatKey(stages) }
    : null;
}

/** Best first: by total, then by Xs. The earlier round wins a tie. */
export function compareBestFirst(
  a: Omit<RankedScore, 'formatKey'>,
  b: Omit<RankedScore, 'formatKey'>,
): number {
  return b.total - a.total || b.xCount - a.xCount || compareNewestFirst(b, a);
}

/** The best `maxCount` of `scores` for each format key, best first. */
export function rankScores(
  scores: readonly RankedScore[],
  maxCount: number,
): Record<string, RankedScore[]> {
  return mapValues(
    groupBy(scores, score => score.formatKey),
    formatScores => formatScores.sort(compareBestFirst).slice(0, maxCount),
  );
}

/**
 * The points by which the round with `roundId` leads `ranking`; 0 if it leads on Xs.
 * Null unless it has beaten another round.
 */
export function getPersonalBestMargin(
  [best, secondBest]: readonly RankedScore[],
  roundId: string,
): number | null {
  return best?.id === roundId && secondBest
    ? best.total - secondBest.total
    : null;
}
