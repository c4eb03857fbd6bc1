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

/** Open practice has no fixed length, so its totals do not compare. */
function isRankable(round: Round): boolean {
  return (
    getRoundCompletion(round) === 'complete' &&
    round.stages[0].endCount !== null
  );
}

/** Null for a round that cannot be a personal best. */
export function toRankedScore(round: Round): RankedScore | null {
  const { id, startedAt, total, xCount, stages } = round;
  return isRankable(round)
    ? { id, startedAt, total, xCount, formatKey: getFormatKey(stages) }
    : null;
}

/** Best first: by total, then by Xs. The earlier round wins a tie. */
function compareBestFirst(
  a: Omit<RankedScore, 'formatKey'>,
  b: Omit<RankedScore, 'formatKey'>,
): number {
  return b.total - a.total || b.xCount - a.xCount || compareNewestFirst(b, a);
}

/** The personal best among `rounds` of one format. */
export function findBestRound(rounds: readonly Round[]): Round | null {
  return rounds
    .filter(isRankable)
    .reduce<Round | null>(
      (best, round) =>
        best && compareBestFirst(best, round) < 0 ? best : round,
      null,
    );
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
